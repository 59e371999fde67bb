import { WORD_VECTOR_LENGTH } from '@/lib/lexicon/lexicon';
import { addScaledVector, computeDotProduct, normalizeVector } from '@/lib/lexicon/vector';

import type { WordVectors } from './read-word-vectors';

// The vectors of rarer words are too noisy to estimate the distribution from.
const SAMPLE_WORD_COUNT = 30_000;

type Matrix = Float32Array[];

/**
 * Returns unit vectors with zero mean and uncorrelated components. Raw vectors share a few dominant
 * directions, which give any two averaged texts a high cosine.
 */
export function whitenVectors(wordVectors: WordVectors): WordVectors {
  const sample = [...wordVectors.values()].slice(0, SAMPLE_WORD_COUNT);
  const mean = new Float32Array(WORD_VECTOR_LENGTH);
  for (const vector of sample) addScaledVector(mean, vector, 1 / sample.length);

  const centerVector = (vector: Float32Array): Float32Array =>
    vector.map((component, index) => component - mean[index]);
  const factor = computeCholeskyFactor(computeCovariance(sample.map(centerVector)));
  return new Map(
    [...wordVectors].map(([word, vector]) => [
      word,
      normalizeVector(solveLowerTriangular(factor, centerVector(vector))),
    ]),
  );
}

function createZeroMatrix(): Matrix {
  return Array.from({ length: WORD_VECTOR_LENGTH }, () => new Float32Array(WORD_VECTOR_LENGTH));
}

function computeCovariance(centeredVectors: Float32Array[]): Matrix {
  const covariance = createZeroMatrix();
  for (const vector of centeredVectors) {
    covariance.forEach((row, rowIndex) =>
      addScaledVector(row, vector, vector[rowIndex] / centeredVectors.length),
    );
  }
  return covariance;
}

/** Returns the lower triangular L for which L × Lᵀ equals `matrix`. */
function computeCholeskyFactor(matrix: Matrix): Matrix {
  const factor = createZeroMatrix();
  for (let row = 0; row < matrix.length; row++) {
    for (let column = 0; column <= row; column++) {
      const remainder = matrix[row][column] - computeDotProduct(factor[row], factor[column]);
      factor[row][column] =
        row === column ? Math.sqrt(remainder) : remainder / factor[column][column];
    }
  }
  return factor;
}

function solveLowerTriangular(matrix: Matrix, vector: Float32Array): Float32Array {
  const solution = new Float32Array(vector.length);
  for (let row = 0; row < vector.length; row++) {
    solution[row] = (vector[row] - computeDotProduct(matrix[row], solution)) / matrix[row][row];
  }
  return solution;
}

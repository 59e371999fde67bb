import { isStopWord } from '@/lib/indexing/tokenize';
import { WORD_VECTOR_LENGTH } from '@/lib/lexicon/lexicon';
import { addScaledVector, computeDotProduct, normalizeVector } from '@/lib/lexicon/vector';

import type { WordVectors } from './read-word-vectors';

// The distance of an ordinary concrete noun, such as "dog" or "rent".
const UNIT_DISTANCE = 5;

/**
 * Returns each raw vector's distance from the direction that stop words share. A word that occurs
 * with every topic lies close to that direction.
 */
export function computeSpecificities(rawVectors: WordVectors): Map<string, number> {
  const stopWordSum = new Float32Array(WORD_VECTOR_LENGTH);
  for (const [word, vector] of rawVectors) {
    if (isStopWord(word)) addScaledVector(stopWordSum, vector, 1);
  }
  const stopWordDirection = normalizeVector(stopWordSum);

  return new Map(
    [...rawVectors].map(([word, vector]) => {
      const projection = computeDotProduct(vector, stopWordDirection);
      const distance = Math.sqrt(computeDotProduct(vector, vector) - projection ** 2);
      return [word, distance / UNIT_DISTANCE];
    }),
  );
}

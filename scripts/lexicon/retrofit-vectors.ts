import { addScaledVector, normalizeVector } from '@/lib/lexicon/vector';

import type { WordVectors } from './read-word-vectors';

const ITERATION_COUNT = 3;

/**
 * Moves each vector toward the mean of its WordNet neighbors, so that the nearest words share a
 * meaning and not only a topic.
 */
export function retrofitVectors(
  wordVectors: WordVectors,
  neighborsByWord: Map<string, string[]>,
): WordVectors {
  let currentVectors = wordVectors;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const nextVectors: WordVectors = new Map();
    for (const [word, originalVector] of wordVectors) {
      const neighborVectors = (neighborsByWord.get(word) ?? [])
        .map((neighbor) => currentVectors.get(neighbor))
        .filter((vector) => vector !== undefined);
      const sum = originalVector.slice();
      for (const vector of neighborVectors) {
        addScaledVector(sum, vector, 1 / neighborVectors.length);
      }
      nextVectors.set(word, normalizeVector(sum));
    }
    currentVectors = nextVectors;
  }
  return currentVectors;
}

import { stemWord } from '@/lib/indexing/tokenize';
import { WORD_VECTOR_LENGTH } from '@/lib/lexicon/lexicon';
import { addScaledVector, normalizeVector } from '@/lib/lexicon/vector';

import type { WordVectors } from './read-word-vectors';

export interface StemVector {
  stem: string;
  /** The stem's most frequent word, and its rank from 1. */
  word: string;
  rank: number;
  vector: Float32Array;
}

/** Averages the vectors of each stem's words by frequency, which is proportional to 1 / rank. */
export function listStemVectors(wordVectors: WordVectors): StemVector[] {
  const sums = new Map<string, StemVector>();
  [...wordVectors].forEach(([word, wordVector], index) => {
    const stem = stemWord(word);
    const rank = index + 1;
    const sum = sums.get(stem) ?? {
      stem,
      word,
      rank,
      vector: new Float32Array(WORD_VECTOR_LENGTH),
    };
    addScaledVector(sum.vector, wordVector, 1 / rank);
    sums.set(stem, sum);
  });
  return [...sums.values()].map((sum) => ({ ...sum, vector: normalizeVector(sum.vector) }));
}

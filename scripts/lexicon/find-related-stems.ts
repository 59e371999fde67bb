import { isStopWord } from '@/lib/indexing/tokenize';
import type { RelatedStem } from '@/lib/lexicon/lexicon';
import { computeDotProduct } from '@/lib/lexicon/vector';

import type { StemVector } from './list-stem-vectors';

const MAX_RELATED_STEM_COUNT = 12;
const MIN_SIMILARITY = 0.55;
// Rarer words are mostly names, which would displace the common words that documents use.
const MAX_RELATED_STEM_RANK = 30_000;

/** Returns the nearest stems of each stem, most similar first. */
export function findRelatedStems(stemVectors: StemVector[]): Map<string, RelatedStem[]> {
  const candidates = stemVectors.filter(
    ({ rank, word }) => rank <= MAX_RELATED_STEM_RANK && !isStopWord(word),
  );
  return new Map(stemVectors.map((source) => [source.stem, findNearestStems(source, candidates)]));
}

function findNearestStems(source: StemVector, candidates: StemVector[]): RelatedStem[] {
  const relatedStems: RelatedStem[] = [];
  for (const { stem, vector } of candidates) {
    const similarity = computeDotProduct(source.vector, vector);
    if (similarity >= MIN_SIMILARITY && stem !== source.stem) {
      relatedStems.push({ stem, similarity });
    }
  }
  return relatedStems
    .sort((first, second) => second.similarity - first.similarity)
    .slice(0, MAX_RELATED_STEM_COUNT);
}

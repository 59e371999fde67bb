import { UNKNOWN_STEM_ENTRY, type Lexicon } from '@/lib/lexicon/lexicon';
import { listSynonyms } from '@/lib/lexicon/synonyms';
import type { Term } from '@/lib/verification/parsing/statement';
import { areOpposites } from '@/lib/verification/parsing/word-relations';

// The frequency rank at which a word's weight is ln 2.
const RANK_SCALE = 30;
const VALUE_WEIGHT = 5;
const MIN_RELATED_SIMILARITY = 0.6;

/** The lexicon's data for the terms of one answer, for synchronous use. */
export interface Vocabulary {
  /** Rarer words weigh more. */
  getWeight(term: Term): number;
  listRelatedKeys(term: Term): string[];
  isKnownWord(term: Term): boolean;
}

export async function loadVocabulary(lexicon: Lexicon, terms: Term[]): Promise<Vocabulary> {
  const keys = new Set(terms.filter((term) => !term.value).map((term) => term.key));
  const [entries, relatedStems] = await Promise.all([
    lexicon.getEntries(keys),
    lexicon.getRelatedStems(keys),
  ]);

  const relatedKeys = new Map<string, string[]>();
  for (const [key, stems] of relatedStems) {
    const similarKeys = stems
      .filter(({ similarity }) => similarity >= MIN_RELATED_SIMILARITY)
      .map(({ stem }) => stem);
    const synonymKeys = [...similarKeys, ...listSynonyms(key)].filter(
      (other) => !areOpposites(key, other),
    );
    // "not refundable" restates "non-refundable". `checkAntonyms` rejects "refundable" alone.
    relatedKeys.set(key, [...synonymKeys, `non${key}`, `un${key}`, key.replace(/^(?:non|un)/, '')]);
  }

  function getRank(term: Term): number {
    return (entries.get(term.key) ?? UNKNOWN_STEM_ENTRY).stemRank;
  }
  return {
    getWeight: (term) => (term.value ? VALUE_WEIGHT : Math.log(1 + getRank(term) / RANK_SCALE)),
    listRelatedKeys: (term) => relatedKeys.get(term.key) ?? [],
    isKnownWord: (term) => getRank(term) < UNKNOWN_STEM_ENTRY.stemRank,
  };
}

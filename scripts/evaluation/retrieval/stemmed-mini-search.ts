import MiniSearch, { type Options } from 'minisearch';
import { stem } from 'porter2';

import { isStopWord } from '@/lib/indexing/tokenize';

export const MINI_SEARCH_OPTIONS: Options = {
  fields: ['text'],
  processTerm(term) {
    const word = term.toLowerCase();
    return isStopWord(word) ? null : stem(word);
  },
};

/** Indexes `texts` with Ibid's stemmer and English stop words. A text's id is its array index. */
export function buildStemmedMiniSearch(texts: string[]): MiniSearch {
  const miniSearch = new MiniSearch(MINI_SEARCH_OPTIONS);
  miniSearch.addAll(texts.map((text, id) => ({ id, text })));
  return miniSearch;
}

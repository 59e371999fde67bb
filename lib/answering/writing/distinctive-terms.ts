import { listSubjectTerms } from '@/lib/answering/requests/request-words';
import { listIndexTokens } from '@/lib/indexing/derived-tokens';
import { listSynonyms } from '@/lib/lexicon/synonyms';
import { isGenericStem } from '@/lib/retrieval/question-words';

export function listDistinctiveTerms(query: string): string[] {
  return listSubjectTerms(query).filter((term) => !isGenericStem(term));
}

/** True when `text` has each of `terms`, or a synonym of it. */
export function hasAllTerms(text: string, terms: string[]): boolean {
  const tokens = new Set(listIndexTokens(text));
  return terms.every((term) => [term, ...listSynonyms(term)].some((stem) => tokens.has(stem)));
}

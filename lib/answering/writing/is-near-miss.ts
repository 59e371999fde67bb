import { lacksRequiredValue } from '@/lib/answering/requests/requested-value';
import type { Passage } from '@/lib/retrieval/passage';

import { hasAllTerms, listDistinctiveTerms } from './distinctive-terms';

// A longer question usually has a word that its answer lacks.
const MAX_TERM_COUNT = 3;

/**
 * True when no passage has the required kind of value and every term of a short `query`. Such
 * passages can still score well: "pet deposit" matches the clause on the security deposit.
 */
export function isNearMiss(query: string, passages: Passage[]): boolean {
  const terms = listDistinctiveTerms(query);
  const requiredTerms = terms.length <= MAX_TERM_COUNT ? terms : [];
  return !passages.some(
    ({ fileName, heading, tableHeader, text }) =>
      hasAllTerms([fileName, heading, tableHeader, text].join('\n'), requiredTerms) &&
      !lacksRequiredValue(query, text),
  );
}

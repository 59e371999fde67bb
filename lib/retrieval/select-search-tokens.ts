import type { Query } from './query';
import { computeIdf, listTokenValues, type CorpusStatistics } from './term-values';

// FTS5 spends its time per matching chunk. A question has about ten alternatives for each term,
// and the frequent ones cost the most and tell the least.
const MAX_ALTERNATIVE_POSTING_COUNT = 500;

/**
 * Chooses the tokens that FTS5 searches for candidates: every term, and its most valuable
 * alternatives. Returns the factor that turns each token's FTS5 score into its value for `query`.
 */
export function selectSearchTokens(
  query: Query,
  statistics: CorpusStatistics,
): Map<string, number> {
  const tokenValues = listTokenValues(query, statistics, [...query.terms, ...query.contextTerms]);
  tokenValues.sort((first, second) => second.value - first.value);

  const factors = new Map<string, number>();
  let remainingPostingCount = MAX_ALTERNATIVE_POSTING_COUNT;
  for (const { token, term, value } of tokenValues) {
    const postingCount = token === term.stem ? 0 : (statistics.textFrequencies.get(token) ?? 0);
    if (factors.has(token) || postingCount > remainingPostingCount) continue;
    remainingPostingCount -= postingCount;
    factors.set(token, value / computeIdf(query, statistics, token));
  }
  return factors;
}

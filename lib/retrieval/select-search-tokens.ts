import type { Query } from './query';
import { listTokenValues, type CorpusStatistics, type TokenValue } from './term-values';

// FTS5 spends its time per posting, which is one token in one chunk. Frequent tokens cost the most
// and narrow the search the least. They still count when the candidates are scored.
const BASE_POSTING_BUDGET = 600;
const POSTING_BUDGET_PER_CHUNK = 0.03;
// Finding a token's postings costs as much as reading this many.
const LOOKUP_COST = 30;

// The candidate search adds up all matches, so several synonyms must not displace the word itself.
const ALTERNATIVE_FACTOR = 0.5;

/**
 * Chooses the tokens that FTS5 searches for candidates: the terms by value, then their
 * alternatives. Returns the value of each, in that order.
 */
export function selectSearchTokens(
  query: Query,
  statistics: CorpusStatistics,
): Map<string, number> {
  const isOwnTerm = ({ token, term }: TokenValue): boolean =>
    token === term.stem && query.terms.includes(term);
  const tokenValues = listTokenValues(query, statistics, [...query.terms, ...query.contextTerms]);
  tokenValues.sort(
    (first, second) =>
      Number(isOwnTerm(second)) - Number(isOwnTerm(first)) || second.value - first.value,
  );

  const valuesByToken = new Map<string, number>();
  let postingBudget = BASE_POSTING_BUDGET + POSTING_BUDGET_PER_CHUNK * statistics.textCount;
  for (const { token, term, value } of tokenValues) {
    // The first token is free, so that a question of frequent words still has candidates.
    const postingCount =
      valuesByToken.size === 0 ? 0 : (statistics.textFrequencies.get(token) ?? 0);
    if (valuesByToken.has(token) || postingCount > postingBudget) continue;
    postingBudget -= postingCount + LOOKUP_COST;
    valuesByToken.set(token, token === term.stem ? value : ALTERNATIVE_FACTOR * value);
  }
  return valuesByToken;
}

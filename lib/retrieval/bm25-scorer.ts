import { countOccurrences } from '@/lib/indexing/count-occurrences';

import type { Query, QueryTerm } from './query';
import { computeIdf, listTokenValues, type CorpusStatistics, type TokenValue } from './term-values';

const BM25_K1 = 1;
// Below the usual 0.75, because chunks are of similar length and a short one is only a remainder.
const BM25_B = 0.5;

// About one sentence of content words. Terms that stand together are more likely to state the fact.
const WINDOW_TOKEN_COUNT = 10;
const WINDOW_SHARE = 0.3;
const PHRASE_WEIGHT = 0.3;

interface Match {
  position: number;
  tokenValue: TokenValue;
}

/** Returns a function that scores a text's tokens by BM25, with credit for proximity and phrases. */
export function createBm25Scorer(
  query: Query,
  statistics: CorpusStatistics,
  terms: QueryTerm[],
): (tokens: string[]) => number {
  const valuesByToken = groupByToken(listTokenValues(query, statistics, terms));
  const phraseValues = listPhraseValues(query, statistics);
  const averageLength = statistics.tokenCount / statistics.textCount;
  return (tokens) => {
    const matches = findMatches(tokens, valuesByToken);
    if (matches.length === 0) return 0;
    return (
      (1 - WINDOW_SHARE) * scoreFrequencies(matches, tokens.length / averageLength) +
      WINDOW_SHARE * scoreBestWindow(matches) +
      scorePhrases(tokens, matches, phraseValues)
    );
  };
}

function groupByToken(tokenValues: TokenValue[]): Map<string, TokenValue[]> {
  const groups = new Map<string, TokenValue[]>();
  for (const tokenValue of tokenValues) {
    groups.set(tokenValue.token, [...(groups.get(tokenValue.token) ?? []), tokenValue]);
  }
  return groups;
}

/** Returns the value of each pair of adjacent question stems, keyed by the pair's text. */
function listPhraseValues(query: Query, statistics: CorpusStatistics): Map<string, number> {
  const idfs = query.stems.map((stem) => computeIdf(query, statistics, stem));
  return new Map(
    query.stems
      .slice(0, -1)
      .map((_, position) => [
        formatPair(query.stems, position),
        (PHRASE_WEIGHT * (idfs[position] + idfs[position + 1])) / 2,
      ]),
  );
}

function formatPair(tokens: string[], position: number): string {
  return `${tokens[position]} ${tokens[position + 1] ?? ''}`;
}

function findMatches(tokens: string[], valuesByToken: Map<string, TokenValue[]>): Match[] {
  const matches: Match[] = [];
  if (valuesByToken.size === 0) return matches;
  tokens.forEach((token, position) => {
    valuesByToken.get(token)?.forEach((tokenValue) => matches.push({ position, tokenValue }));
  });
  return matches;
}

function scoreFrequencies(matches: Match[], relativeLength: number): number {
  const counts = countOccurrences(matches.map((match) => match.tokenValue));
  const halfSaturationCount = BM25_K1 * (1 - BM25_B + BM25_B * relativeLength);
  return sumBestPerTerm(matches, (tokenValue) => {
    const count = counts.get(tokenValue) ?? 0;
    return (tokenValue.value * count * (BM25_K1 + 1)) / (count + halfSaturationCount);
  });
}

function scoreBestWindow(matches: Match[]): number {
  let bestScore = 0;
  let endIndex = 0;
  matches.forEach(({ position }, startIndex) => {
    const endPosition = position + WINDOW_TOKEN_COUNT;
    const previousEndIndex = endIndex;
    while (endIndex < matches.length && matches[endIndex].position < endPosition) endIndex++;
    // A window that gains no match is part of the previous one, and cannot score higher.
    if (endIndex === previousEndIndex) return;
    const score = sumBestPerTerm(matches.slice(startIndex, endIndex), ({ value }) => value);
    bestScore = Math.max(bestScore, score);
  });
  return bestScore;
}

function scorePhrases(tokens: string[], matches: Match[], values: Map<string, number>): number {
  const pairs = new Set(matches.map((match) => formatPair(tokens, match.position)));
  return [...pairs].reduce((sum, pair) => sum + (values.get(pair) ?? 0), 0);
}

/** A term counts once, by its best alternative, so a list of synonyms earns no more than one. */
function sumBestPerTerm(matches: Match[], scoreToken: (tokenValue: TokenValue) => number): number {
  const bestScores = new Map<QueryTerm, number>();
  for (const { tokenValue } of matches) {
    const { term } = tokenValue;
    bestScores.set(term, Math.max(bestScores.get(term) ?? 0, scoreToken(tokenValue)));
  }
  let sum = 0;
  bestScores.forEach((score) => (sum += score));
  return sum;
}

import { getStemEntry, type Query, type QueryTerm } from './query';

// A small library says little about how rare a word is. IDF therefore also counts an imaginary
// sample of English chunks, in which a word's frequency follows from its rank.
const PRIOR_TEXT_COUNT = 50;
const PRIOR_HALF_FREQUENCY_RANK = 30;
// Keeps a word that the library lacks from outweighing the rest of the question.
const MIN_TEXT_FREQUENCY = 2;

/** Describes the texts that a query is scored against: chunks, or the sentences of passages. */
export interface CorpusStatistics {
  textCount: number;
  tokenCount: number;
  /** The number of texts that contain each token of the query. */
  textFrequencies: Map<string, number>;
}

/** What one occurrence of `token` in a text of average length adds to the score of `term`. */
export interface TokenValue {
  token: string;
  term: QueryTerm;
  value: number;
}

export function computeIdf(query: Query, statistics: CorpusStatistics, token: string): number {
  const { stemRank } = getStemEntry(query, token);
  const priorFrequency = PRIOR_TEXT_COUNT / (1 + stemRank / PRIOR_HALF_FREQUENCY_RANK);
  const frequency = (statistics.textFrequencies.get(token) ?? 0) + priorFrequency;
  const textCount = statistics.textCount + PRIOR_TEXT_COUNT;
  return Math.log(textCount / Math.max(MIN_TEXT_FREQUENCY, frequency));
}

export function computeImportance(query: Query, term: QueryTerm): number {
  return term.weight * getStemEntry(query, term.stem).specificity;
}

/** Lists the alternatives of `terms` that occur in the corpus. */
export function listTokenValues(
  query: Query,
  statistics: CorpusStatistics,
  terms: QueryTerm[],
): TokenValue[] {
  return terms.flatMap((term) => {
    const termIdf = computeIdf(query, statistics, term.stem);
    return [...term.alternatives]
      .filter(([token]) => statistics.textFrequencies.get(token))
      .map(([token, weight]) => {
        // A rare synonym of a common word is no better evidence than the word itself.
        const idf = Math.min(termIdf, computeIdf(query, statistics, token));
        return { token, term, value: computeImportance(query, term) * weight * idf };
      });
  });
}

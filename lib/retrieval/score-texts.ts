import { computeCosine } from '@/lib/indexing/embed-stems';
import { isCjk } from '@/lib/indexing/tokenize';
import type { QuantizedVector } from '@/lib/lexicon/vector';

import { createBm25Scorer } from './bm25-scorer';
import type { PassageScores } from './passage';
import { getStemEntry, type Query, type QueryTerm } from './query';
import { computeIdf, computeImportance, type CorpusStatistics } from './term-values';

const KEYWORD_SHARE = 0.5;
const SEMANTIC_SHARE = 0.5;

// The best chance match grows with the corpus, and so does the share of the question that a text
// must match for a keyword score of 1: 0.46 among 10 chunks, 0.64 among 100, and at most 0.93.
// docs/retrieval.md has the abstention rates that these values give.
const REQUIRED_SHARE_FACTOR = 0.25;
const REQUIRED_SHARE_EXPONENT = 0.2;
const MIN_EFFECTIVE_TEXT_COUNT = 10;
const MAX_EFFECTIVE_TEXT_COUNT = 700;
// Steep, because keyword coverage tells off-topic questions apart better than the cosine does.
const COVERAGE_EXPONENT = 3;

// Half of a question's character pairs straddle two words, so they occur in no document.
const MISSING_CJK_TERM_FACTOR = 0.25;
// Outside English there are no synonyms, so a missing word is more often a paraphrase.
const MISSING_OTHER_LANGUAGE_TERM_FACTOR = 0.5;
// A name has no paraphrase: a lease that says "capital" does not cover the capital of France.
const MISSING_NAME_FACTOR = 3;

export interface ScorableText {
  tokens: string[];
  embedding: QuantizedVector;
}

/** Returns the hybrid score of each text, in the order of `texts`. */
export function scoreTexts(
  query: Query,
  statistics: CorpusStatistics,
  texts: ScorableText[],
): PassageScores[] {
  const keywordScores = computeKeywordScores(query, statistics, texts);
  return texts.map((text, index) => {
    const keywordScore = keywordScores[index];
    const semanticScore = computeCosine(query.embedding, text.embedding);
    const score = KEYWORD_SHARE * keywordScore + SEMANTIC_SHARE * semanticScore;
    return { score, keywordScore, semanticScore };
  });
}

/**
 * Normalizes BM25 to the range 0 to 1. Dividing by the best score alone would give 1 to the best of
 * several poor matches, so the best text gets the degree to which the corpus covers the question.
 */
function computeKeywordScores(
  query: Query,
  statistics: CorpusStatistics,
  texts: ScorableText[],
): number[] {
  const scoreTerms = createBm25Scorer(query, statistics, query.terms);
  const scoreContextTerms = createBm25Scorer(query, statistics, query.contextTerms);
  const termScores = texts.map((text) => scoreTerms(text.tokens));
  const bestTermScore = Math.max(0, ...termScores);
  if (bestTermScore === 0) return termScores;

  const coverage = Math.min(1, bestTermScore / computeRequiredScore(query, statistics));
  const scores = texts.map((text, index) => termScores[index] + scoreContextTerms(text.tokens));
  const bestScore = Math.max(...scores);
  return scores.map((score) => (score / bestScore) * coverage ** COVERAGE_EXPONENT);
}

function computeRequiredScore(query: Query, statistics: CorpusStatistics): number {
  let fullMatchScore = 0;
  for (const term of query.terms) {
    const value = computeImportance(query, term) * computeIdf(query, statistics, term.stem);
    fullMatchScore += value * getMissingTermFactor(query, statistics, term);
  }
  const effectiveTextCount = Math.min(
    MIN_EFFECTIVE_TEXT_COUNT + statistics.textCount,
    MAX_EFFECTIVE_TEXT_COUNT,
  );
  return fullMatchScore * REQUIRED_SHARE_FACTOR * effectiveTextCount ** REQUIRED_SHARE_EXPONENT;
}

function getMissingTermFactor(query: Query, statistics: CorpusStatistics, term: QueryTerm): number {
  const isInCorpus = (token: string): boolean => Boolean(statistics.textFrequencies.get(token));
  if (isInCorpus(term.stem)) return 1;
  if (isCjk(term.stem)) return MISSING_CJK_TERM_FACTOR;
  if (query.isOtherLanguage) return MISSING_OTHER_LANGUAGE_TERM_FACTOR;
  const hasAlternative = [...term.alternatives.keys()].some(isInCorpus);
  return getStemEntry(query, term.stem).isName && !hasAlternative ? MISSING_NAME_FACTOR : 1;
}

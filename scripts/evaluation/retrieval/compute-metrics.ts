import { gradeRetrieval } from '@/lib/retrieval/grade-retrieval';
import type { RetrievalQuality } from '@/lib/retrieval/passage';

import type { EvaluationQuestion } from './read-evaluation-set';

// A chunk boundary can cut the evidence, so either half of it counts if it is at least this long.
const MIN_EVIDENCE_LENGTH = 60;

export interface RetrievedText {
  documentName: string;
  text: string;
}

export interface QuestionOutcome {
  question: EvaluationQuestion;
  bestScore: number;
  /** Best first. */
  results: RetrievedText[];
}

/** Fractions by column title. A metric is NaN when the set has no question of its kind. */
export type Metrics = Record<string, number>;

export function computeRankingMetrics(outcomes: QuestionOutcome[]): Metrics {
  const answerable = filterByKind(outcomes, 'answerable');
  const offTopic = filterByKind(outcomes, 'offTopic');
  const unanswerable = offTopic.length > 0 ? offTopic : filterByKind(outcomes, 'nearMiss');
  const ranks = answerable.map(findFirstHitRank);
  const computeHitRate = (limit: number): number =>
    computeMean(ranks.map((rank) => Number(rank <= limit)));
  return {
    'hit@1': computeHitRate(1),
    'hit@6': computeHitRate(6),
    'hit@12': computeHitRate(12),
    'hit@24': computeHitRate(24),
    MRR: computeMean(ranks.map((rank) => 1 / rank)),
    AUC: computeAuc(answerable, unanswerable),
  };
}

export function computeAbstentionMetrics(outcomes: QuestionOutcome[]): Metrics {
  const computeRate = (kind: EvaluationQuestion['kind'], quality: RetrievalQuality): number =>
    computeMean(
      filterByKind(outcomes, kind).map(({ bestScore }) =>
        Number(gradeRetrieval(bestScore) === quality),
      ),
    );
  return {
    'offTopic abstained': computeRate('offTopic', 'none'),
    'answerable abstained': computeRate('answerable', 'none'),
    'answerable strong': computeRate('answerable', 'strong'),
    'nearMiss abstained': computeRate('nearMiss', 'none'),
  };
}

/** Returns the unweighted mean of each metric over the sets that have it. */
export function averageMetrics(metricsBySet: Metrics[]): Metrics {
  return Object.fromEntries(
    Object.keys(metricsBySet[0]).map((title) => [
      title,
      computeMean(metricsBySet.map((metrics) => metrics[title]).filter(Number.isFinite)),
    ]),
  );
}

function filterByKind(
  outcomes: QuestionOutcome[],
  kind: EvaluationQuestion['kind'],
): QuestionOutcome[] {
  return outcomes.filter(({ question }) => question.kind === kind);
}

/** Returns the 1-based rank of the first result that holds evidence, or Infinity. */
function findFirstHitRank({ question, results }: QuestionOutcome): number {
  const sources = [question, ...(question.additionalEvidence ?? [])];
  const hitIndex = results.findIndex((result) =>
    sources
      .filter((source) => source.documentName === result.documentName)
      .some((source) => source.evidence.some((text) => containsEvidence(result.text, text))),
  );
  return hitIndex < 0 ? Infinity : hitIndex + 1;
}

function containsEvidence(chunkText: string, evidenceText: string): boolean {
  const chunk = keepLettersAndDigits(chunkText);
  const evidence = keepLettersAndDigits(evidenceText);
  const length = Math.max(MIN_EVIDENCE_LENGTH, Math.ceil(evidence.length / 2));
  return chunk.includes(evidence.slice(0, length)) || chunk.includes(evidence.slice(-length));
}

function keepLettersAndDigits(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** The probability that a positive outscores a negative, with a tie counting half. */
function computeAuc(positives: QuestionOutcome[], negatives: QuestionOutcome[]): number {
  return computeMean(
    positives.flatMap((positive) =>
      negatives.map((negative) => (1 + Math.sign(positive.bestScore - negative.bestScore)) / 2),
    ),
  );
}

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

import {
  computeAbstentionMetrics,
  computeRankingMetrics,
  type QuestionOutcome,
} from '@/scripts/evaluation/retrieval/compute-metrics';

const HIT = { documentName: 'lease.md', text: 'Monthly RENT is $1,850.' };
const MISS = { documentName: 'lease.md', text: 'No pets.' };

function createOutcome(
  results: QuestionOutcome['results'],
  { bestScore = 1, kind = 'answerable' as QuestionOutcome['question']['kind'] } = {},
): QuestionOutcome {
  const evidence = ['rent is 1850'];
  const question = { id: '1', question: 'Rent?', kind, documentName: 'lease.md', evidence };
  return { question, bestScore, results };
}

it('averages the reciprocal rank of the first hit, ignoring case and punctuation', () => {
  const metrics = computeRankingMetrics([createOutcome([MISS, HIT]), createOutcome([MISS])]);

  expect(metrics).toMatchObject({ 'hit@1': 0, 'hit@6': 0.5, MRR: 0.25 });
});

it('counts no hit in another document', () => {
  const metrics = computeRankingMetrics([createOutcome([{ ...HIT, documentName: 'other.md' }])]);

  expect(metrics.MRR).toBe(0);
});

it('reports abstention for each kind of question', () => {
  const metrics = computeAbstentionMetrics([
    createOutcome([], { bestScore: 0.2, kind: 'offTopic' }),
    createOutcome([], { bestScore: 0.2 }),
    createOutcome([], { bestScore: 0.7 }),
  ]);

  expect(metrics).toMatchObject({ 'offTopic abstained': 1, 'answerable abstained': 0.5 });
});

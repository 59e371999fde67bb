import path from 'node:path';

import type { EvaluationOptions } from '@/scripts/evaluate';

import {
  averageMetrics,
  computeAbstentionMetrics,
  computeRankingMetrics,
  type Metrics,
} from './retrieval/compute-metrics';
import { readEvaluationSet } from './retrieval/read-evaluation-set';
import { runEvaluationSet, type SetOutcomes } from './retrieval/run-evaluation-set';

const REPORTS: Record<string, (outcomes: SetOutcomes) => Metrics> = {
  'Ranking, Ibid': ({ ibid }) => computeRankingMetrics(ibid),
  'Ranking, stemmed MiniSearch': ({ miniSearch }) => computeRankingMetrics(miniSearch),
  'Abstention, Ibid': ({ ibid }) => computeAbstentionMetrics(ibid),
};

export async function evaluateRetrieval(options: EvaluationOptions): Promise<void> {
  const outcomesBySet = new Map<string, SetOutcomes>();
  for (const setDirectory of options.inputPaths) {
    const outcomes = await runEvaluationSet(readEvaluationSet(setDirectory));
    if (options.shouldPrintJson) printJsonLines(outcomes);
    else outcomesBySet.set(path.basename(setDirectory), outcomes);
  }
  if (!options.shouldPrintJson) printReports(outcomesBySet);
}

function printJsonLines({ ibid }: SetOutcomes): void {
  for (const { question, bestScore, results } of ibid) {
    console.log(JSON.stringify({ id: question.id, bestScore, results }));
  }
}

function printReports(outcomesBySet: Map<string, SetOutcomes>): void {
  for (const [title, computeMetrics] of Object.entries(REPORTS)) {
    const rows = new Map<string, Metrics>();
    for (const [setName, outcomes] of outcomesBySet) rows.set(setName, computeMetrics(outcomes));
    if (rows.size > 1) rows.set('macro', averageMetrics([...rows.values()]));
    console.log(`${title} (%)`);
    console.table(Object.fromEntries([...rows].map(([name, row]) => [name, toPercentages(row)])));
  }
}

function toPercentages(metrics: Metrics): Metrics {
  return Object.fromEntries(
    Object.entries(metrics)
      .filter(([, fraction]) => Number.isFinite(fraction))
      .map(([title, fraction]) => [title, Number((100 * fraction).toFixed(1))]),
  );
}

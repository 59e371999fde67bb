import type { EvidencePassage } from '@/lib/answering/evidence/evidence';
import { mergeRankings } from '@/lib/answering/evidence/order-items';
import { getWritingCallLimit } from '@/lib/answering/mode-limits';
import { buildPrompt } from '@/lib/answering/prompts/build-prompt';
import { fitPrompts } from '@/lib/answering/prompts/fit-prompts';
import type { AnswerRun } from '@/lib/answering/run/answer-run';
import { generateText } from '@/lib/answering/run/generate-text';

import type { WritingJob } from './writing-job';

const OUTPUT_TOKEN_COUNT = 64;

/**
 * Has the model read the passages in batches and moves those that it chooses to the front, behind
 * each section's best search result. A failed or empty reply leaves the search order in force.
 */
export async function selectPassages(run: AnswerRun, job: WritingJob): Promise<EvidencePassage[]> {
  const { template, batches, maxOutputTokens } = await fitPrompts(
    run.context.services.localModel,
    { template: { ...job.template, kind: 'selection' }, passages: job.passages },
    { outputTokenCount: OUTPUT_TOKEN_COUNT, maxBatchCount: getWritingCallLimit(run.mode) - 1 },
  );
  const choices: EvidencePassage[][] = [];
  for (const [index, batch] of batches.entries()) {
    const reading = { batchNumber: index + 1, batchCount: batches.length };
    run.reportProgress({ stage: 'reading', reading });
    const prompt = buildPrompt(template, batch);
    const result = await generateText(run, { prompt, maxOutputTokens });
    if (result.kind === 'failure') break;
    const labels: string[] = result.value.toUpperCase().match(/\bS\d+\b/g) ?? [];
    choices.push(labels.flatMap((chosen) => batch.filter(({ label }) => label === chosen)));
  }
  const bestResults = job.evidence.sections.flatMap(({ passages }) => passages.slice(0, 1));
  return mergeRankings([[...bestResults, ...mergeRankings(choices), ...job.passages]]);
}

import type { TextBlock } from '@/lib/answer-text/text-block';
import type { EvidencePassage } from '@/lib/answering/evidence/evidence';
import { getWritingCallLimit, MODE_LIMITS } from '@/lib/answering/mode-limits';
import { buildPrompt, type PromptTemplate } from '@/lib/answering/prompts/build-prompt';
import { fitPrompts, type FittedPrompts } from '@/lib/answering/prompts/fit-prompts';
import type { AnswerRun } from '@/lib/answering/run/answer-run';
import { generateText } from '@/lib/answering/run/generate-text';

import { interpretReply, previewReply } from './interpret-reply';
import { selectPassages } from './select-passages';
import {
  reportWrittenText,
  type WritingFailureReason,
  type WritingJob,
  type WritingResult,
} from './writing-job';

interface Batch {
  template: PromptTemplate;
  passages: EvidencePassage[];
  maxOutputTokens: number;
  onBlocks: (blocks: TextBlock[]) => void;
}

type BatchResult = Omit<WritingResult, 'route'>;

// The usual window holds at least one passage for each of this many sections.
const SECTIONS_PER_BATCH = 6;

/** These depend on one batch's text, so the next batch may still succeed. */
const BATCH_SPECIFIC_FAILURES: WritingFailureReason[] = ['declined', 'refused', 'emptyOutput'];

/** True when one on-device prompt holds every passage. */
export async function fitsOnDevice(run: AnswerRun, job: WritingJob): Promise<boolean> {
  const { batches } = await fitJob(run, job, Infinity);
  return batches.length === 1 && batches[0].length === job.passages.length;
}

/**
 * An answer is written in one call, from the passages that fit. Sections are independent, so outside
 * Standard a summary, or a comparison of many documents, is written in several.
 */
export async function writeOnDevice(
  run: AnswerRun,
  job: WritingJob,
  { isOverWindow }: { isOverWindow: boolean },
): Promise<WritingResult> {
  const maxBatchCount = getMaxBatchCount(run, job);
  const shouldSelect = isOverWindow && maxBatchCount === 1 && run.mode !== 'standard';
  const passages = shouldSelect ? await selectPassages(run, job) : job.passages;
  const rankedJob = { ...job, passages };
  const prompts = await fitJob(run, rankedJob, maxBatchCount);
  if (prompts.batches.length === 0) {
    return { route: 'onDevice', blocks: [], readPassages: [], failureReason: 'overflow' };
  }
  return writeBatches(run, rankedJob, prompts);
}

function getMaxBatchCount({ mode }: AnswerRun, { evidence }: WritingJob): number {
  if (mode === 'standard') return 1;
  if (evidence.task === 'summary') return Infinity;
  const neededCount = Math.ceil(evidence.sections.length / SECTIONS_PER_BATCH);
  return Math.min(neededCount, getWritingCallLimit(mode));
}

function fitJob(
  run: AnswerRun,
  job: WritingJob,
  maxBatchCount: number,
): Promise<FittedPrompts<EvidencePassage>> {
  const { outputTokenCount } = MODE_LIMITS[run.mode];
  return fitPrompts(run.context.services.localModel, job, { outputTokenCount, maxBatchCount });
}

async function writeBatches(
  run: AnswerRun,
  job: WritingJob,
  { template, batches, maxOutputTokens }: FittedPrompts<EvidencePassage>,
): Promise<WritingResult> {
  const total: BatchResult = { blocks: [], readPassages: [], failureReason: null };
  const batchCount = batches.length;
  const passageCount = batches.flat().length;
  for (const [index, passages] of batches.entries()) {
    const reading = batchCount > 1 ? { batchNumber: index + 1, batchCount } : null;
    run.reportProgress({ stage: reading ? 'reading' : 'writing', route: 'onDevice', reading });
    const { blocks, readPassages, failureReason } = await writeBatchWithRetry(run, job, {
      template: scaleSentenceLimit(template, passages.length / passageCount),
      passages,
      maxOutputTokens,
      onBlocks: (newBlocks) => reportWrittenText(run, job, [...total.blocks, ...newBlocks]),
    });
    total.blocks.push(...blocks);
    total.readPassages.push(...readPassages);
    total.failureReason = failureReason ?? total.failureReason;
    if (failureReason && !BATCH_SPECIFIC_FAILURES.includes(failureReason)) break;
  }
  return { ...total, route: 'onDevice' };
}

function scaleSentenceLimit(template: PromptTemplate, share: number): PromptTemplate {
  const { sentenceLimit } = template;
  return { ...template, sentenceLimit: sentenceLimit && Math.ceil(sentenceLimit * share) };
}

/** The token estimate can be too low. After an overflow, the more important half is tried once. */
async function writeBatchWithRetry(
  run: AnswerRun,
  job: WritingJob,
  batch: Batch,
): Promise<BatchResult> {
  const result = await writeBatch(run, batch);
  if (result.failureReason !== 'overflow') return result;

  const keptPassages = job.passages
    .filter((passage) => batch.passages.includes(passage))
    .slice(0, Math.ceil(batch.passages.length / 2));
  const history = batch.template.history.map((turn) => ({ ...turn, answerText: '' }));
  return writeBatch(run, {
    ...batch,
    template: { ...batch.template, history, subQuestions: [] },
    passages: batch.passages.filter((passage) => keptPassages.includes(passage)),
  });
}

async function writeBatch(run: AnswerRun, batch: Batch): Promise<BatchResult> {
  const { template, passages, maxOutputTokens } = batch;
  const prompt = buildPrompt(template, passages);
  let partialBlocks: TextBlock[] = [];
  const generation = await generateText(run, {
    prompt,
    maxOutputTokens,
    onText(text) {
      partialBlocks = previewReply(text, { template, prompt, passages });
      batch.onBlocks(partialBlocks);
    },
  });
  const reply =
    generation.kind === 'success'
      ? interpretReply(generation.value, { template, prompt, passages })
      : generation;
  if (reply.kind === 'success') {
    return { blocks: reply.value, readPassages: passages, failureReason: null };
  }
  return {
    blocks: reply.reason === 'cancelled' ? partialBlocks : [],
    readPassages: reply.reason === 'declined' ? passages : [],
    failureReason: reply.reason,
  };
}

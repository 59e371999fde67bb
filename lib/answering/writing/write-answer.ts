import { writeInCloud } from '@/lib/answering/cloud/write-in-cloud';
import type { Evidence } from '@/lib/answering/evidence/evidence';
import { createDraft, type AnswerDraft } from '@/lib/answering/run/answer-draft';
import type { AnswerRun } from '@/lib/answering/run/answer-run';
import { listCitedLabels, listSentences } from '@/lib/threads/answer-blocks';
import { verifyAnswer } from '@/lib/verification/verify-answer';

import { completeSections } from './complete-sections';
import { listWrittenSections } from './group-by-section';
import { isNearMiss } from './is-near-miss';
import { applyCitedLocations } from './apply-cited-locations';
import { fitsOnDevice, writeOnDevice } from './write-on-device';
import {
  createWritingJob,
  reportWrittenText,
  type WritingJob,
  type WritingResult,
} from './writing-job';

type Outcome = Partial<AnswerDraft>;

/** Writes and verifies an answer. Without a model, or when it fails, the passages are quoted. */
export async function writeAnswer(run: AnswerRun, evidence: Evidence): Promise<AnswerDraft> {
  const job = createWritingJob(run, evidence);
  reportWrittenText(run, job, []);
  const canWrite = run.isModelReady && !evidence.isQuoteOnly;
  const outcome = canWrite
    ? await concludeWriting(run, job, await writeText(run, job))
    : await quoteEvidence(run, job);
  const { quality, isRankedByScore } = evidence;
  const passages = await applyCitedLocations(
    run.context.database,
    job.passages,
    outcome.blocks ?? [],
  );
  return createDraft({ passages, quality, isRankedByScore, ...outcome });
}

async function writeText(run: AnswerRun, job: WritingJob): Promise<WritingResult> {
  const isOverWindow = !(await fitsOnDevice(run, job));
  const cloudResult = await writeInCloud(run, job, { isOverWindow });
  return cloudResult ?? writeOnDevice(run, job, { isOverWindow });
}

async function concludeWriting(
  run: AnswerRun,
  job: WritingJob,
  result: WritingResult,
): Promise<Outcome> {
  const { route, blocks, failureReason } = result;
  if (failureReason === 'cancelled') {
    return { status: 'cancelled', route, blocks: listWrittenSections(job.evidence, blocks) };
  }
  if (failureReason !== null && failureReason !== 'declined') {
    run.warnings.push({ kind: 'modelFailed', reason: failureReason });
  }
  if (blocks.length > 0) return verifyText(run, job, result);
  return failureReason === 'declined' ? declineAnswer(run, job, result) : quoteEvidence(run, job);
}

async function verifyText(
  run: AnswerRun,
  job: WritingJob,
  result: WritingResult,
): Promise<Outcome> {
  const { evidence } = job;
  const { route, readPassages } = result;
  reportWrittenText(run, job, result.blocks);
  run.reportProgress({ stage: 'verifying', reading: null });
  const { blocks, status } = await verifyAnswer(run.context, {
    question: formatVerifiedQuestion(run, evidence),
    blocks: result.blocks,
    passages: readPassages,
    signal: run.abortController.signal,
  });
  // Text that neither the model nor the check can tie to a passage is a decline in other words or
  // another language, or a guess.
  if (listCitedLabels(blocks).length === 0) return declineAnswer(run, job, result);

  if (evidence.task !== 'summary' && readPassages.length < job.passages.length) {
    const counts = { usedCount: readPassages.length, retrievedCount: job.passages.length };
    run.warnings.push({ kind: 'fewerPassages', ...counts });
  }
  const answerBlocks = await completeSections(run, evidence, { blocks, readPassages });
  const hasUncheckedQuote = listSentences(answerBlocks).some(
    ({ check }) => check?.status === 'notChecked',
  );
  return {
    route,
    verification: status === 'verified' && hasUncheckedQuote ? 'notChecked' : status,
    blocks: answerBlocks,
    coverage: evidence.measureCoverage(readPassages),
  };
}

/** A summary has no question to be relevant to. A follow-up needs the questions before it. */
function formatVerifiedQuestion(run: AnswerRun, { task, history }: Evidence): string {
  if (task === 'summary') return '';
  const earlierTurns = new Set([...history.slice(0, 1), ...history.slice(-1)]);
  const questions = [...[...earlierTurns].map(({ question }) => question), run.question];
  return questions.map((question) => question.replace(/\s+/g, ' ')).join('\n');
}

/** A summary never abstains: its passages are its answer. */
async function declineAnswer(
  run: AnswerRun,
  job: WritingJob,
  { route }: WritingResult,
): Promise<Outcome> {
  if (job.evidence.task !== 'summary') return { route, abstentionReason: 'modelDeclined' };
  run.warnings.push({ kind: 'modelFailed', reason: 'emptyOutput' });
  return quoteEvidence(run, job);
}

async function quoteEvidence(run: AnswerRun, { evidence, passages }: WritingJob): Promise<Outcome> {
  // No model can decline a quote. Evidence of weak quality is flagged in any case.
  const { task, quality, query } = evidence;
  if (task === 'answer' && quality === 'strong' && isNearMiss(query ?? '', passages)) {
    run.warnings.push({ kind: 'weakSupport' });
  }
  return {
    blocks: await completeSections(run, evidence, { blocks: [], readPassages: [] }),
    coverage: evidence.measureCoverage(passages),
  };
}

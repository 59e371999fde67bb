import { updateDocumentStatus } from '@/lib/database/document-repository';
import { updateAttemptCount, type IndexJob } from '@/lib/database/index-job-repository';
import { getPageTotals } from '@/lib/database/page-repository';
import { isRevisionExtracted } from '@/lib/database/revision-repository';
import type { DocumentStatus } from '@/lib/documents/document';
import { isRecording } from '@/lib/extraction/file-format';
import { stageChunks } from '@/lib/indexing/stage-chunks';
import type { AppContext } from '@/lib/runtime/app-context';

import { assertFreeSpace } from './disk-space';
import { extractRevision } from './extract-revision';
import { completeJob, failJob } from './finish-index-job';
import { ImportError } from './import-error';

/** A file that ends the process this many times at one page fails with `repeatedCrash`. */
export const MAX_ATTEMPT_COUNT = 3;

/** The part of the progress bar that extraction fills, unless the pages are already stored. */
export const EXTRACTION_PROGRESS_SHARE = 0.8;

// An allowance for tokens, vectors and index entries, and for their second copy in the WAL.
const INDEX_BYTES_PER_CHARACTER = 6;

interface JobRun {
  job: IndexJob;
  signal: AbortSignal;
  onPageStored: () => Promise<void>;
}

/**
 * Ends with the document ready or failed, or, if `signal` aborts, with the job still queued.
 * Rejects only when the database cannot record the outcome.
 */
export async function runIndexJob(context: AppContext, run: JobRun): Promise<void> {
  const { job, signal } = run;
  try {
    if (job.byteCount === 0) throw new ImportError('noText');
    if (job.attemptCount >= MAX_ATTEMPT_COUNT) throw new ImportError('repeatedCrash');
    // Committed before the work starts, because a crash leaves no opportunity to count it.
    const isJobCurrent = await updateAttemptCount(context.database, job.id, job.attemptCount + 1);
    if (!isJobCurrent) return;

    const isExtracted = await isRevisionExtracted(context.database, job);
    if (!isExtracted) await runExtraction(context, run);
    await runIndexing(context, run, isExtracted ? 0 : EXTRACTION_PROGRESS_SHARE);
    await completeJob(context, job);
  } catch (error) {
    await (signal.aborted ? requeueJob(context, job) : failJob(context, job, error));
  }
}

async function runExtraction(context: AppContext, run: JobRun): Promise<void> {
  const { job, signal } = run;
  await showStatus(context, job, isRecording(job.format) ? 'transcribing' : 'extracting');
  await extractRevision(context, {
    job,
    signal,
    onPageStored(fraction) {
      showProgress(context, job, fraction * EXTRACTION_PROGRESS_SHARE);
      return run.onPageStored();
    },
  });
}

async function runIndexing(
  context: AppContext,
  { job, signal }: JobRun,
  startProgress: number,
): Promise<void> {
  await showStatus(context, job, 'indexing');
  showProgress(context, job, startProgress);
  const { nextOffset: characterCount } = await getPageTotals(context.database, job);
  await assertFreeSpace(context.services.fileStore, characterCount * INDEX_BYTES_PER_CHARACTER);

  const chunkCount = await stageChunks(context, {
    revision: { documentId: job.documentId, sha256: job.sha256 },
    fileName: job.fileName,
    signal,
    onProgress: (fraction) =>
      showProgress(context, job, startProgress + fraction * (1 - startProgress)),
  });
  if (chunkCount === 0) throw new ImportError('noText');
}

/** An orderly interruption is not a crash, so it clears the attempt count. */
async function requeueJob(context: AppContext, job: IndexJob): Promise<void> {
  const isJobCurrent = await updateAttemptCount(context.database, job.id, 0);
  if (isJobCurrent) await showStatus(context, job, 'queued');
}

async function showStatus(
  context: AppContext,
  job: IndexJob,
  status: DocumentStatus,
): Promise<void> {
  if (isSilentJob(job)) return;
  await updateDocumentStatus(context.database, job.documentId, status);
  context.events.emit('dataChanged', 'documents');
}

function showProgress(context: AppContext, job: IndexJob, progress: number): void {
  if (isSilentJob(job)) return;
  context.events.emit('importProgressed', { documentId: job.documentId, progress });
}

function isSilentJob(job: IndexJob): boolean {
  return job.documentStatus === 'ready';
}

import { markDocumentFailed, markDocumentReady } from '@/lib/database/document-repository';
import { deleteJob, type IndexJob } from '@/lib/database/index-job-repository';
import { discardRevision, markRevisionCitable } from '@/lib/database/revision-repository';
import type { ImportFailureReason } from '@/lib/documents/document';
import {
  discardStagedChunks,
  INDEX_VERSION,
  publishStagedChunks,
} from '@/lib/indexing/library-index';
import type { AppContext } from '@/lib/runtime/app-context';
import { reportBackgroundError } from '@/lib/runtime/report-background-error';

import { discardFiles } from './discard-files';
import { emitDocumentChange } from './emit-document-change';
import { getFailureReason } from './import-error';

/** After these failures the stored pages are kept, so Retry repeats no OCR or transcription. */
const RESUMABLE_REASONS: readonly ImportFailureReason[] = [
  'diskFull',
  'timeout',
  'repeatedCrash',
  'recognitionFailed',
  'speechUnavailable',
  'transcriptionFailed',
  'unknown',
];

/** The one transaction that makes a revision searchable. */
export async function completeJob(context: AppContext, job: IndexJob): Promise<void> {
  const { libraryId, documentId } = job;
  const completion = await context.database.runTransaction(async (transaction) => {
    if (!(await deleteJob(transaction, job.id))) return null;
    await publishStagedChunks(transaction, { libraryId, documentId });
    await markDocumentReady(transaction, documentId, job, INDEX_VERSION);
    return { isNewRevision: await markRevisionCitable(transaction, job) };
  });
  if (!completion) return;

  emitDocumentChange(context);
  if (completion.isNewRevision) context.events.emit('driveSourceChanged');
  if (job.filePath !== job.documentFilePath) await discardFiles(context, [job.documentFilePath]);
}

/** Leaves the document's searchable chunks, if it has any, as they were. */
export async function failJob(context: AppContext, job: IndexJob, error: unknown): Promise<void> {
  const reason = await getFailureReason(context.services.fileStore, error);
  const isJobCurrent = await context.database.runTransaction(async (transaction) => {
    if (!(await deleteJob(transaction, job.id))) return false;
    await discardStagedChunks(transaction, job.documentId);
    if (!RESUMABLE_REASONS.includes(reason)) await discardRevision(transaction, job);
    await markDocumentFailed(transaction, job.documentId, reason);
    return true;
  });
  if (!isJobCurrent) return;

  if (reason === 'unknown') reportBackgroundError(context, error);
  emitDocumentChange(context);
  if (job.filePath !== job.documentFilePath) await discardFiles(context, [job.filePath]);
}

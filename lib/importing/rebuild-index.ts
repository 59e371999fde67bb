import {
  getDocument,
  markDocumentFailed,
  updateDocumentStatus,
} from '@/lib/database/document-repository';
import { listEditedFileNames } from '@/lib/database/drive-original-repository';
import { insertJob, insertRebuildJobs } from '@/lib/database/index-job-repository';
import { isDriveLibrary } from '@/lib/database/library-repository';
import { downloadEdits, listEditFilePaths, type DownloadedEdit } from '@/lib/drive/download-edits';
import type { Runtime } from '@/lib/runtime/runtime';
import type { Result } from '@/lib/services/result';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import { discardFiles } from './discard-files';
import { isCausedByFullDisk } from './disk-space';
import { emitDocumentChange } from './emit-document-change';

type RebuildResult = Result<null, 'driveUnavailable' | 'diskFull'>;

/**
 * Resolves once the ready documents, and any that were edited in the drive, are queued. Each keeps
 * its searchable chunks until its new ones replace them.
 */
export async function rebuildIndex(runtime: Runtime, libraryId: string): Promise<RebuildResult> {
  try {
    if (await isDriveLibrary(runtime.database, libraryId)) {
      return await runtime.driveSync.runExclusive((signal) =>
        rebuildDriveLibrary(runtime, libraryId, signal),
      );
    }
    await queueRebuild(runtime, libraryId, []);
    return { kind: 'success', value: null };
  } catch (error) {
    if (!(await isCausedByFullDisk(runtime.services.fileStore, error))) throw error;
    return { kind: 'failure', reason: 'diskFull' };
  }
}

/** Without the drive, a library that has no known edits is rebuilt from the files on the phone. */
async function rebuildDriveLibrary(
  runtime: Runtime,
  libraryId: string,
  signal: AbortSignal,
): Promise<RebuildResult> {
  let edits: DownloadedEdit[] = [];
  try {
    edits = await downloadEdits(runtime, libraryId, signal);
  } catch (error) {
    if (await isCausedByFullDisk(runtime.services.fileStore, error)) throw error;
    const editedFileNames = await listEditedFileNames(runtime.database, libraryId);
    if (editedFileNames.length > 0) return { kind: 'failure', reason: 'driveUnavailable' };
  }
  await queueRebuild(runtime, libraryId, edits);
  return { kind: 'success', value: null };
}

async function queueRebuild(
  runtime: Runtime,
  libraryId: string,
  edits: DownloadedEdit[],
): Promise<void> {
  let unusedEdits = edits;
  try {
    unusedEdits = await runtime.database.runTransaction(async (transaction) => {
      const editedDocumentIds = edits.map((edit) => edit.documentId);
      await insertRebuildJobs(transaction, libraryId, editedDocumentIds);
      return queueEdits(transaction, edits);
    });
  } finally {
    await discardFiles(runtime, listEditFilePaths(unusedEdits));
  }
  emitDocumentChange(runtime);
  runtime.importQueue.requestRun();
}

/** Returns the edits whose document was deleted, or is already being indexed. */
async function queueEdits(
  transaction: SqlExecutor,
  edits: DownloadedEdit[],
): Promise<DownloadedEdit[]> {
  const unusedEdits: DownloadedEdit[] = [];
  for (const edit of edits) {
    const status = (await getDocument(transaction, edit.documentId))?.status;
    if (status !== 'ready' && status !== 'failed') {
      unusedEdits.push(edit);
    } else if (edit.file) {
      await insertJob(transaction, edit.documentId, edit.file);
      await updateDocumentStatus(transaction, edit.documentId, 'queued');
    } else {
      await markDocumentFailed(transaction, edit.documentId, 'editRefused');
    }
  }
  return unusedEdits;
}

import { deleteCloudRequests } from '@/lib/database/cloud-request-repository';
import { deleteDocumentRow, getDocument, listFilePaths } from '@/lib/database/document-repository';
import type { IndexJob } from '@/lib/database/index-job-repository';
import {
  deleteLibraryRow,
  getLibraryRow,
  listLibraryRows,
  setErasurePending,
} from '@/lib/database/library-repository';
import { dropLibraryIndex, removeDocumentFromIndex } from '@/lib/indexing/library-index';
import type { Runtime } from '@/lib/runtime/runtime';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';
import { resetSettings } from '@/lib/settings/settings';
import { clearTelemetry } from '@/lib/telemetry/clear-telemetry';

import { discardFiles } from './discard-files';
import { emitDocumentChange } from './emit-document-change';

export async function deleteDocument(runtime: Runtime, documentId: string): Promise<void> {
  const filePaths = await runtime.database.runTransaction((transaction) =>
    deleteDocumentRows(transaction, documentId),
  );
  await finishDeletion(runtime, filePaths, (job) => job.documentId === documentId);
}

export async function deleteLibrary(runtime: Runtime, libraryId: string): Promise<void> {
  const filePaths = await runtime.database.runTransaction((transaction) =>
    deleteLibraryRows(transaction, libraryId),
  );
  await finishDeletion(runtime, filePaths, (job) => job.libraryId === libraryId);
}

/** Keeps the purchased plan and today's Maximum count. */
export async function deleteAllData(runtime: Runtime): Promise<void> {
  const filePaths = await runtime.database.runTransaction(async (transaction) => {
    const allFilePaths = await listFilePaths(transaction);
    for (const library of await listLibraryRows(transaction)) {
      await deleteLibraryRows(transaction, library.id);
    }
    await deleteCloudRequests(transaction);
    return allFilePaths;
  });
  await finishDeletion(runtime, filePaths, () => true);
  await clearTelemetry(runtime);
  // Last, because cloudPolicy `never` must hold for as long as a thread with an approval exists.
  await resetSettings(runtime);
}

/** Returns the paths of the files that are no longer in use. */
async function deleteDocumentRows(transaction: SqlExecutor, documentId: string): Promise<string[]> {
  const document = await getDocument(transaction, documentId);
  if (!document) return [];
  const filePaths = await listFilePaths(transaction, { documentId });
  await removeDocumentFromIndex(transaction, { libraryId: document.libraryId, documentId });
  await deleteDocumentRow(transaction, documentId);
  await setErasurePending(transaction, document.libraryId, true);
  return filePaths;
}

/** Returns the paths of the files that are no longer in use. */
async function deleteLibraryRows(transaction: SqlExecutor, libraryId: string): Promise<string[]> {
  if (!(await getLibraryRow(transaction, libraryId))) return [];
  const filePaths = await listFilePaths(transaction, { libraryId });
  await dropLibraryIndex(transaction, libraryId);
  await deleteLibraryRow(transaction, libraryId);
  return filePaths;
}

/** Runs after the commit and never rejects. The next launch completes any step that fails. */
async function finishDeletion(
  runtime: Runtime,
  filePaths: string[],
  isJobDeleted: (job: IndexJob) => boolean,
): Promise<void> {
  emitDocumentChange(runtime);
  runtime.events.emit('dataChanged', 'threads');
  runtime.events.emit('dataChanged', 'cloudRequests');
  runtime.events.emit('driveSourceChanged');

  await runtime.importQueue.abortRunningJob(isJobDeleted);
  await discardFiles(runtime, filePaths);
  runtime.erasureTask.requestRun();
  await runtime.erasureTask.waitUntilIdle();
  // The queue stops when the disk is too full to record a failure, and this has freed space.
  runtime.importQueue.requestRun();
}

import { deleteCloudRequests } from '@/lib/database/cloud-request-repository';
import {
  deleteDocumentRow,
  getDocument,
  listFilePaths,
  type DocumentScope,
} from '@/lib/database/document-repository';
import type { IndexJob } from '@/lib/database/index-job-repository';
import {
  deleteLibraryRow,
  listLibraryRows,
  setErasurePending,
} from '@/lib/database/library-repository';
import { dropLibraryIndex, removeDocumentFromIndex } from '@/lib/indexing/library-index';
import { reportBackgroundError } from '@/lib/runtime/report-background-error';
import type { Runtime } from '@/lib/runtime/runtime';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';
import { resetSettings } from '@/lib/settings/settings';
import { clearTelemetry } from '@/lib/telemetry/clear-telemetry';

import { discardFiles } from './discard-files';
import { isBelowReservedSpace } from './disk-space';
import { emitDocumentChange } from './emit-document-change';

type RowDeletion = (transaction: SqlExecutor) => Promise<void>;

export function deleteDocument(runtime: Runtime, documentId: string): Promise<void> {
  return runDeletion(runtime, { documentId }, async (transaction) => {
    const document = await getDocument(transaction, documentId);
    if (!document) return;
    await removeDocumentFromIndex(transaction, { libraryId: document.libraryId, documentId });
    await deleteDocumentRow(transaction, documentId);
    await setErasurePending(transaction, document.libraryId, true);
  });
}

export function deleteLibrary(runtime: Runtime, libraryId: string): Promise<void> {
  return runDeletion(runtime, { libraryId }, (transaction) =>
    deleteLibraryRows(transaction, libraryId),
  );
}

/** Keeps the purchased plan and today's Maximum count. */
export async function deleteAllData(runtime: Runtime): Promise<void> {
  await runDeletion(runtime, {}, async (transaction) => {
    for (const library of await listLibraryRows(transaction)) {
      await deleteLibraryRows(transaction, library.id);
    }
    await deleteCloudRequests(transaction);
  });
  await discardTemporaryFiles(runtime);
  await clearTelemetry(runtime);
  // Last, because cloudPolicy `never` must hold for as long as a thread with an approval exists.
  await resetSettings(runtime);
}

/** Covers the copy of a document that was shared with another app. */
async function discardTemporaryFiles(runtime: Runtime): Promise<void> {
  await runtime.services.fileStore
    .deleteTemporaryFiles()
    .catch((error) => reportBackgroundError(runtime, error));
  // The drive sync reads through temporary files, so a removal that this interrupted is repeated.
  runtime.driveSync.requestRun();
}

async function deleteLibraryRows(transaction: SqlExecutor, libraryId: string): Promise<void> {
  await dropLibraryIndex(transaction, libraryId);
  await deleteLibraryRow(transaction, libraryId);
}

/** Rejects only if the rows remain. The next launch completes any later step that fails. */
async function runDeletion(
  runtime: Runtime,
  scope: DocumentScope,
  deleteRows: RowDeletion,
): Promise<void> {
  const filePaths = await commitDeletion(runtime, scope, deleteRows).catch(async (error) => {
    if (!(await isBelowReservedSpace(runtime.services.fileStore))) throw error;
    // The transaction needs space for its WAL frames, which only deleting the files can free.
    await discardFiles(runtime, await listFilePaths(runtime.database, scope));
    return commitDeletion(runtime, scope, deleteRows);
  });

  emitDocumentChange(runtime);
  runtime.events.emit('dataChanged', 'threads');
  runtime.events.emit('dataChanged', 'cloudRequests');
  runtime.events.emit('driveSourceChanged');

  await runtime.importQueue.abortRunningJob((job) => isJobInScope(job, scope));
  await discardFiles(runtime, filePaths);
  runtime.erasureTask.requestRun();
  await runtime.erasureTask.waitUntilIdle();
  // The queue stops when the disk is too full to record a failure, and this has freed space.
  runtime.importQueue.requestRun();
}

/** Returns the paths of the files that are no longer in use. */
function commitDeletion(
  { database }: Runtime,
  scope: DocumentScope,
  deleteRows: RowDeletion,
): Promise<string[]> {
  return database.runTransaction(async (transaction) => {
    const filePaths = await listFilePaths(transaction, scope);
    await deleteRows(transaction);
    return filePaths;
  });
}

function isJobInScope(job: IndexJob, { libraryId, documentId }: DocumentScope): boolean {
  if (documentId !== undefined) return job.documentId === documentId;
  return libraryId === undefined || job.libraryId === libraryId;
}

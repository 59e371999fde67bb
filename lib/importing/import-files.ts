import {
  findDocumentByHash,
  hasDocumentOfSize,
  insertDocument,
  type NewDocument,
} from '@/lib/database/document-repository';
import { insertJob } from '@/lib/database/index-job-repository';
import { createFilePath } from '@/lib/documents/file-names';
import { detectFormatByName } from '@/lib/extraction/detect-format';
import { INPUT_LIMITS } from '@/lib/extraction/input-limits';
import { canAddDocument } from '@/lib/plans/limit-checks';
import { reportBackgroundError } from '@/lib/runtime/report-background-error';
import type { Runtime } from '@/lib/runtime/runtime';
import type { IncomingFile } from '@/lib/services/file-store';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import { discardFiles } from './discard-files';
import { assertFreeSpace, isCausedByFullDisk } from './disk-space';
import { emitDocumentChange } from './emit-document-change';
import type { ImportOutcome, ImportResult } from './import-result';
import { inspectFile } from './inspect-file';

/** Resolves, with one result per file in order, once each file is queued or rejected. */
export async function importFiles(
  runtime: Runtime,
  libraryId: string,
  files: IncomingFile[],
): Promise<ImportResult[]> {
  const results: ImportResult[] = [];
  for (const file of files) {
    results.push({ ...(await importFile(runtime, libraryId, file)), fileName: file.fileName });
    await runtime.services.fileStore
      .releaseIncomingFile(file)
      .catch((error) => reportBackgroundError(runtime, error));
  }
  return results;
}

async function importFile(
  runtime: Runtime,
  libraryId: string,
  file: IncomingFile,
): Promise<ImportOutcome> {
  const filePath = createFilePath(runtime.services.createUuid(), file.fileName);
  const outcome = await copyAndQueueFile(runtime, libraryId, file, filePath).catch(
    async (error): Promise<ImportOutcome> => {
      if (await isCausedByFullDisk(runtime.services.fileStore, error)) return { kind: 'diskFull' };
      reportBackgroundError(runtime, error);
      return { kind: 'unreadable' };
    },
  );
  if (outcome.kind === 'queued') {
    emitDocumentChange(runtime);
    runtime.events.emit('driveSourceChanged');
    runtime.importQueue.requestRun();
  } else {
    await discardFiles(runtime, [filePath]);
  }
  return outcome;
}

async function copyAndQueueFile(
  { database, services }: Runtime,
  libraryId: string,
  file: IncomingFile,
  filePath: string,
): Promise<ImportOutcome> {
  const rejection = await findRejectionBeforeCopy(database, libraryId, file);
  if (rejection) return rejection;

  await assertFreeSpace(services.fileStore, file.byteCount ?? 0);
  await services.fileStore.copyIncomingFile(file, filePath);
  // iOS reports decomposed names, which would not equal the same name as the user types it.
  const fileName = file.fileName.normalize('NFC');
  const inspection = await inspectFile(services.fileStore, { filePath, fileName });
  if (inspection.kind !== 'accepted') return inspection;

  const document: NewDocument = {
    ...inspection.file,
    id: services.createUuid(),
    libraryId,
    fileName,
    importedAt: services.clock.getCurrentDate().toISOString(),
  };
  return database.runTransaction((transaction) => queueDocument(transaction, document));
}

/** Avoids copying a file whose name and size already decide its outcome. */
async function findRejectionBeforeCopy(
  executor: SqlExecutor,
  libraryId: string,
  { fileName, byteCount }: IncomingFile,
): Promise<ImportOutcome | null> {
  const detection = detectFormatByName(fileName);
  if (detection.kind === 'refused') return detection;
  if (byteCount === null) return null;

  const maxByteCount =
    detection.kind === 'supported' ? detection.maxByteCount : INPUT_LIMITS.maxRecordingBytes;
  if (byteCount > maxByteCount) return { kind: 'tooLarge', maxByteCount };

  if (await canAddDocument(executor)) return null;
  // A duplicate needs no larger plan, and only its hash identifies it.
  const isPossibleDuplicate = await hasDocumentOfSize(executor, libraryId, byteCount);
  return isPossibleDuplicate ? null : { kind: 'documentLimit' };
}

async function queueDocument(
  transaction: SqlExecutor,
  document: NewDocument,
): Promise<ImportOutcome> {
  const duplicate = await findDocumentByHash(transaction, document.libraryId, document.sha256);
  if (duplicate) return { kind: 'duplicate', existingFileName: duplicate.fileName };
  if (!(await canAddDocument(transaction))) return { kind: 'documentLimit' };

  await insertDocument(transaction, document);
  await insertJob(transaction, document.id, document);
  return { kind: 'queued', documentId: document.id };
}

import { insertDocument, type NewDocument } from '@/lib/database/document-repository';
import type { DriveCopy } from '@/lib/database/drive-copy-repository';
import { insertRestoredOriginal } from '@/lib/database/drive-original-repository';
import { insertJob } from '@/lib/database/index-job-repository';
import { discardFiles } from '@/lib/importing/discard-files';
import { emitDocumentChange } from '@/lib/importing/emit-document-change';
import { canAddDocument } from '@/lib/plans/limit-checks';
import type { DriveEntry } from '@/lib/services/drive-directory';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import type { DocumentRecord } from './data-files';
import { downloadOriginal } from './download-original';
import type { DriveContext } from './drive-context';
import { restorePageCopy } from './page-copies';

interface DocumentInDrive extends DocumentRecord {
  documentId: string;
  entry: DriveEntry;
  pageCopies: DriveCopy[];
}

/** Keeps `documentId`, to which citations refer. Returns false when the file cannot be imported. */
export async function restoreDocument(
  context: DriveContext,
  source: DocumentInDrive,
): Promise<boolean> {
  const { database, importQueue, libraryId } = context;
  const { documentId, fileName, importedAt } = source;
  const file = await downloadOriginal(context, source.entry, fileName);
  if (!file) return false;

  const document = { ...file, id: documentId, libraryId, fileName, importedAt };
  // The job is stored first, so that the file is extracted if its pages never arrive.
  await importQueue.deferDocument(documentId, async () => {
    try {
      await database.runTransaction((transaction) => addDocument(transaction, document, source));
    } catch (error) {
      await discardFiles(context, [file.filePath]);
      throw error;
    }
    emitDocumentChange(context);
    for (const copy of source.pageCopies) await restorePageCopy(context, copy);
  });
  return true;
}

async function addDocument(
  transaction: SqlExecutor,
  document: NewDocument,
  { documentId, driveName, entry }: DocumentInDrive,
): Promise<void> {
  if (!(await canAddDocument(transaction))) {
    throw new Error(`Restoring documentId ${documentId} would exceed maxDocumentCount`);
  }
  await insertDocument(transaction, document);
  await insertJob(transaction, document.id, document);
  await insertRestoredOriginal(transaction, {
    documentId,
    driveName,
    changeToken: entry.changeToken,
  });
}

import { AbortError, assertNotAborted } from '@/lib/async/abort';
import { getDocument } from '@/lib/database/document-repository';
import { saveCopy, type DriveCopy } from '@/lib/database/drive-copy-repository';
import { hasOriginalRow } from '@/lib/database/drive-original-repository';
import { hasLibraryRow, setLibraryRestoring } from '@/lib/database/library-repository';
import { isRevisionExtracted } from '@/lib/database/revision-repository';
import type { LibraryDocument } from '@/lib/documents/document';
import { importThreadArchive } from '@/lib/threads/thread-archive';
import { getThread } from '@/lib/threads/thread-operations';

import { readRecord } from './data-files';
import type { DriveContext } from './drive-context';
import { getDataPath } from './drive-layout';
import {
  findFileEntry,
  listCopiesInDrive,
  listOriginalEntries,
  listRecordedDocumentIds,
  listUnknownCopies,
} from './drive-listings';
import { filterByDocument, getCopiedRevision, restorePageCopy } from './page-copies';
import { restoreDocument } from './restore-document';

/** What was missing or damaged in the drive. Its files there are left untouched. */
export interface RestoreReport {
  skippedFileNames: string[];
  skippedThreadCount: number;
}

/** Adds whatever the library still lacks, so an interrupted restore continues where it stopped. */
export async function restoreContents(context: DriveContext): Promise<RestoreReport> {
  const skippedFileNames = await restoreDocuments(context);
  // Threads come last, because a citation is kept only if its document and pages exist.
  const skippedThreadCount = await restoreThreads(context);
  // The next sync replaces these manifests by one of this phone's own.
  for (const copy of await listUnknownCopies(context, 'manifest')) {
    await saveCopy(context.database, copy, 'outdated');
  }
  await setLibraryRestoring(context.database, context.libraryId, false);
  return { skippedFileNames, skippedThreadCount };
}

/** Returns the names of the skipped files. */
async function restoreDocuments(context: DriveContext): Promise<string[]> {
  const entries = await listOriginalEntries(context);
  const allPageCopies = await listCopiesInDrive(context, 'pages');
  const skippedFileNames: string[] = [];

  for (const documentId of await listRecordedDocumentIds(context)) {
    await assertRestoreActive(context);
    const pageCopies = filterByDocument(allPageCopies, documentId);
    const document = await getDocument(context.database, documentId);
    if (document) {
      await restoreEarlierRevisions(context, document, pageCopies);
      continue;
    }
    // A ledger row without a document: the user deleted it, and its removal is pending.
    if (await hasOriginalRow(context.database, documentId)) continue;

    const record = await readRecord(context, documentId);
    const entry = record && findFileEntry(entries, record.driveName);
    const isRestored =
      entry && (await restoreDocument(context, { ...record, documentId, entry, pageCopies }));
    if (!isRestored) skippedFileNames.push(record?.fileName ?? `${documentId}.json`);
  }
  return skippedFileNames;
}

/** The queue extracts the current revision from its file. Earlier ones exist only as page copies. */
async function restoreEarlierRevisions(
  context: DriveContext,
  document: LibraryDocument,
  pageCopies: DriveCopy[],
): Promise<void> {
  for (const copy of pageCopies) {
    const revision = getCopiedRevision(copy);
    if (revision.sha256 === document.sha256) continue;
    if (await isRevisionExtracted(context.database, revision)) continue;
    await restorePageCopy(context, copy);
  }
}

/** Returns the number of threads of which no copy was readable. */
async function restoreThreads(context: DriveContext): Promise<number> {
  const copies = await listUnknownCopies(context, 'thread');
  const skippedThreadIds = new Set(copies.map((copy) => copy.sourceId));

  for (const copy of copies) {
    await assertRestoreActive(context);
    if (await restoreThread(context, copy)) skippedThreadIds.delete(copy.sourceId);
  }
  return skippedThreadIds.size;
}

async function restoreThread(context: DriveContext, copy: DriveCopy): Promise<boolean> {
  const { database, services, libraryId } = context;
  const isMerge = (await getThread(context, copy.sourceId)) !== null;
  const archiveText = await services.driveDirectory.readText(getDataPath(context, copy.dataPath));
  const result = await importThreadArchive(context, libraryId, archiveText);
  if (result.kind === 'failure') return false;

  // A merged thread holds more than any one of its copies, so a new copy will replace them all.
  await saveCopy(database, { ...copy, sourceId: result.value }, isMerge ? 'outdated' : 'current');
  return true;
}

/** The user may delete the library while it is being restored. */
async function assertRestoreActive({ database, libraryId, signal }: DriveContext): Promise<void> {
  assertNotAborted(signal);
  if (!(await hasLibraryRow(database, libraryId))) throw new AbortError();
}

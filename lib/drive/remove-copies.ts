import { attemptEach } from '@/lib/async/attempt-each';
import { getDocument } from '@/lib/database/document-repository';
import {
  deleteCopyRow,
  listObsoleteCopies,
  type DriveCopy,
} from '@/lib/database/drive-copy-repository';
import {
  deleteOriginalRow,
  listObsoleteOriginals,
  type DriveOriginal,
} from '@/lib/database/drive-original-repository';
import type { DriveEntry } from '@/lib/services/drive-directory';

import { readRecord } from './data-files';
import type { DriveContext } from './drive-context';
import {
  COPY_DIRECTORIES,
  DATA_DIRECTORY_NAME,
  getDataPath,
  getOriginalPath,
  getRecordPath,
  RECORD_DIRECTORY,
} from './drive-layout';
import {
  findFileEntry,
  listCopiesInDrive,
  listOriginalEntries,
  listRecordedDocumentIds,
} from './drive-listings';
import { compareWithFile, getDriveSha256 } from './inspect-original';
import { deletePageParts, filterByDocument } from './page-copies';

/**
 * Removes the ledger's copies of deleted or Local Only data. A ledger row is deleted after its
 * file, so an interrupted removal is repeated.
 */
export async function removeObsoleteCopies(context: DriveContext): Promise<void> {
  const { database, libraryId, signal } = context;
  const copies = await listObsoleteCopies(database, libraryId);
  const contentCopies = copies.filter((copy) => copy.kind !== 'manifest');
  await attemptEach(contentCopies, signal, (copy) => removeCopy(context, copy));
  await removeObsoleteOriginals(context);

  const manifestCopies = copies.filter((copy) => copy.kind === 'manifest');
  if (manifestCopies.length > 0) await removeLibraryDirectory(context, manifestCopies);
}

export async function removeCopy(context: DriveContext, copy: DriveCopy): Promise<void> {
  const drivePath = getDataPath(context, copy.dataPath);
  if (copy.kind === 'pages') {
    await deletePageParts(context, copy);
    await deleteDirectoryIfEmpty(context, drivePath);
  } else {
    await context.services.driveDirectory.deleteEntry(drivePath);
  }
  await deleteCopyRow(context.database, copy);
}

async function removeObsoleteOriginals(context: DriveContext): Promise<void> {
  const { database, services, libraryId, signal } = context;
  const originals = await listObsoleteOriginals(database, libraryId);
  if (originals.length === 0) return;

  const recordedIds = await listRecordedDocumentIds(context);
  const entries = await listOriginalEntries(context);
  const pageCopies = await listCopiesInDrive(context, 'pages');
  await attemptEach(originals, signal, async (original) => {
    const { documentId } = original;
    // The pages that a restore skipped are not in the ledger, but hold the document's text.
    for (const copy of filterByDocument(pageCopies, documentId)) await removeCopy(context, copy);
    // Without its record, a file of that name may be another document's by now.
    const record = recordedIds.has(documentId) ? await readRecord(context, documentId) : null;
    const entry = record && findFileEntry(entries, original.driveName ?? record.driveName);
    if (entry && (await isUneditedCopy(context, original, entry))) {
      await services.driveDirectory.deleteEntry(getOriginalPath(context, entry.name));
    }
    await services.driveDirectory.deleteEntry(getRecordPath(context, documentId));
    await deleteOriginalRow(database, documentId);
  });
}

/** False for a file that holds an edit which this phone has not taken in. */
async function isUneditedCopy(
  context: DriveContext,
  original: DriveOriginal,
  entry: DriveEntry,
): Promise<boolean> {
  const document = await getDocument(context.database, original.documentId);
  if (document && original.driveSha256 === null) {
    return (await compareWithFile(context, entry, document)) !== 'different';
  }
  return (await getDriveSha256(context, original, entry)) === original.localSha256;
}

/** The manifest stays while another phone's documents or threads need it to be restored. */
async function removeLibraryDirectory(
  context: DriveContext,
  manifestCopies: DriveCopy[],
): Promise<void> {
  const recordedIds = await listRecordedDocumentIds(context);
  const threadCopies = await listCopiesInDrive(context, 'thread');
  if (recordedIds.size === 0 && threadCopies.length === 0) {
    for (const copy of manifestCopies) {
      await context.services.driveDirectory.deleteEntry(getDataPath(context, copy.dataPath));
    }
    for (const drivePath of listDirectoriesInsideOut(context)) {
      await deleteDirectoryIfEmpty(context, drivePath);
    }
  }
  for (const copy of manifestCopies) await deleteCopyRow(context.database, copy);
}

function listDirectoriesInsideOut(context: DriveContext): string[] {
  const dataSubdirectories = [RECORD_DIRECTORY, ...Object.values(COPY_DIRECTORIES)];
  return [
    ...dataSubdirectories.map((name) => getDataPath(context, name)),
    getDataPath(context),
    `${context.directory}/${DATA_DIRECTORY_NAME}`,
    context.directory,
  ];
}

async function deleteDirectoryIfEmpty(context: DriveContext, drivePath: string): Promise<void> {
  const drive = context.services.driveDirectory;
  if ((await drive.listEntries(drivePath)).length === 0) await drive.deleteEntry(drivePath);
}

import { attemptEach } from '@/lib/async/attempt-each';
import { deleteCopyRow, listCopies } from '@/lib/database/drive-copy-repository';
import { listUploadedOriginals, saveDriveContent } from '@/lib/database/drive-original-repository';

import type { DriveContext } from './drive-context';
import {
  findFileEntry,
  listCopiesInDrive,
  listOriginalEntries,
  listRecordedDocumentIds,
} from './drive-listings';
import { getDriveSha256 } from './inspect-original';

/** Records the hash of each original in the drive. One that is missing becomes pending again. */
export async function checkOriginals(context: DriveContext): Promise<void> {
  const { database, events, libraryId, signal } = context;
  const originals = await listUploadedOriginals(database, libraryId);
  const recordedIds = await listRecordedDocumentIds(context);
  const entries = await listOriginalEntries(context);

  await attemptEach(originals, signal, async (original) => {
    const { documentId, driveName } = original;
    // Without its record, a file of that name may be another document's, and is not an edit.
    const entry = recordedIds.has(documentId) ? findFileEntry(entries, driveName) : null;
    const driveSha256 = entry && (await getDriveSha256(context, original, entry));
    const changeToken = entry?.changeToken ?? null;
    const isContentChanged = driveSha256 !== original.driveSha256;
    if (isContentChanged || changeToken !== original.changeToken) {
      await saveDriveContent(database, documentId, { driveSha256, changeToken });
    }
    if (isContentChanged) events.emit('dataChanged', 'libraries');
  });
}

/** Drops the copies that are no longer in the drive from the ledger, so they are written again. */
export async function checkCopies(context: DriveContext): Promise<void> {
  const copiesInDrive = [
    ...(await listCopiesInDrive(context, 'manifest')),
    ...(await listCopiesInDrive(context, 'pages')),
    ...(await listCopiesInDrive(context, 'thread')),
  ];
  const presentPaths = new Set(copiesInDrive.map((copy) => copy.dataPath));
  for (const copy of await listCopies(context.database, context.libraryId)) {
    if (!presentPaths.has(copy.dataPath)) await deleteCopyRow(context.database, copy);
  }
}

import { attemptEach } from '@/lib/async/attempt-each';
import { getDocument } from '@/lib/database/document-repository';
import {
  claimDriveName,
  listClaimedNames,
  listPendingOriginals,
  saveDriveContent,
} from '@/lib/database/drive-original-repository';
import type { LibraryDocument } from '@/lib/documents/document';
import { findUnusedName } from '@/lib/documents/file-names';
import type { DriveDirectory, DriveEntry } from '@/lib/services/drive-directory';

import { readRecord, writeDataFile } from './data-files';
import type { DriveContext } from './drive-context';
import { DATA_DIRECTORY_NAME, getOriginalPath, getRecordPath } from './drive-layout';
import { findFileEntry, listOriginalEntries, listRecordedDocumentIds } from './drive-listings';
import { getNameKey, sanitizeDriveName } from './drive-names';
import { compareWithFile } from './inspect-original';

// A listing per file would be quadratic. An older one could miss a file that the user just added.
const MAX_LISTING_AGE_MS = 2_000;

interface Listing {
  entries: Map<string, DriveEntry>;
  entryKeys: Set<string>;
  /** The name keys of other documents' originals, including those that are not in the drive now. */
  claimedKeys: Set<string>;
  listedAtMs: number;
}

interface UploadTarget {
  driveName: string;
  /** The drive already holds the whole file under this name. */
  isUploaded: boolean;
}

/** Copies each document's file to the drive, and never over a file with other content. */
export async function uploadOriginals(context: DriveContext): Promise<void> {
  const { database, services, libraryId, signal } = context;
  const pendingOriginals = await listPendingOriginals(database, libraryId);
  if (pendingOriginals.length === 0) return;

  const recordedIds = await listRecordedDocumentIds(context);
  let listing = await readListing(context);
  await attemptEach(pendingOriginals, signal, async ({ documentId, driveName }) => {
    const document = await getDocument(database, documentId);
    if (!document) return;
    if (services.clock.getMonotonicMs() - listing.listedAtMs > MAX_LISTING_AGE_MS) {
      listing = await readListing(context);
    }
    // Another phone that has this library may have uploaded the document already.
    const record = recordedIds.has(documentId) ? await readRecord(context, documentId) : null;
    const earlierName = driveName ?? record?.driveName ?? null;
    const target = await chooseTarget(context, listing, document, earlierName);
    listing.entryKeys.add(getNameKey(target.driveName));
    await uploadOriginal(context, document, target);
  });
}

async function readListing(context: DriveContext): Promise<Listing> {
  const claimedNames = await listClaimedNames(context.database, context.libraryId);
  const entries = await listOriginalEntries(context);
  return {
    entries,
    entryKeys: new Set([DATA_DIRECTORY_NAME, ...entries.keys()].map(getNameKey)),
    claimedKeys: new Set(claimedNames.map(getNameKey)),
    listedAtMs: context.services.clock.getMonotonicMs(),
  };
}

/** Keeps `earlierName` while it is unused, or holds all or the beginning of this document. */
async function chooseTarget(
  context: DriveContext,
  { entries, entryKeys, claimedKeys }: Listing,
  document: LibraryDocument,
  earlierName: string | null,
): Promise<UploadTarget> {
  if (earlierName !== null) {
    const entry = findFileEntry(entries, earlierName);
    const comparison = entry && (await compareWithFile(context, entry, document));
    const isUnused = !entryKeys.has(getNameKey(earlierName));
    if (comparison === 'identical') return { driveName: earlierName, isUploaded: true };
    if (comparison === 'truncated' || isUnused) {
      return { driveName: earlierName, isUploaded: false };
    }
  }
  const driveName = await findUnusedName(sanitizeDriveName(document.fileName), (name) => {
    const key = getNameKey(name);
    return entryKeys.has(key) || claimedKeys.has(key);
  });
  return { driveName, isUploaded: false };
}

/** The ledger precedes the record, and the record the file, so a removal can find every write. */
async function uploadOriginal(
  context: DriveContext,
  { id, fileName, filePath, importedAt, sha256 }: LibraryDocument,
  { driveName, isUploaded }: UploadTarget,
): Promise<void> {
  const drive = context.services.driveDirectory;
  if (!(await claimDriveName(context.database, id, driveName))) return;
  await writeDataFile(drive, getRecordPath(context, id), { fileName, driveName, importedAt });
  if (!isUploaded) await uploadWholeFile(drive, filePath, getOriginalPath(context, driveName));
  await saveDriveContent(context.database, id, { driveSha256: sha256, changeToken: null });
}

async function uploadWholeFile(
  drive: DriveDirectory,
  filePath: string,
  drivePath: string,
): Promise<void> {
  try {
    await drive.uploadFile(filePath, drivePath);
  } catch (error) {
    // Once the document is deleted, nothing can tell a partial upload from the user's own file.
    await drive.deleteEntry(drivePath);
    throw error;
  }
}

import { AbortError, assertNotAborted } from '@/lib/async/abort';
import { saveCopy, type DriveCopy } from '@/lib/database/drive-copy-repository';
import { isDriveLibrary } from '@/lib/database/library-repository';
import { appendPage, getPageTotals, listPages } from '@/lib/database/page-repository';
import {
  discardRevision,
  getRevisionDuration,
  markRevisionCitable,
  markRevisionExtracted,
  saveRevisionDuration,
} from '@/lib/database/revision-repository';
import type { DocumentRevision } from '@/lib/documents/document';

import { readPagePart, writeDataFile } from './data-files';
import type { DriveContext } from './drive-context';
import { getDataPath } from './drive-layout';
import { listDataNames } from './drive-listings';

// Bounds the memory and the uninterrupted time that one JSON file needs.
export const PAGES_PER_PART = 20;

// A drive that resolves a conflict appends to the name, as in `0 2.json`.
const PART_NAME_PATTERN = /^\d.*\.json$/;

export function getCopiedRevision(copy: DriveCopy): DocumentRevision {
  const [documentId, sha256] = copy.sourceId.split('.');
  return { documentId, sha256 };
}

export function filterByDocument(pageCopies: DriveCopy[], documentId: string): DriveCopy[] {
  return pageCopies.filter((copy) => getCopiedRevision(copy).documentId === documentId);
}

/** With these pages a restore repeats no OCR or transcription, and citation offsets stay exact. */
export async function writePageCopy(context: DriveContext, copy: DriveCopy): Promise<void> {
  const { database, services, libraryId, signal } = context;
  const revision = getCopiedRevision(copy);
  const { pageCount } = await getPageTotals(database, revision);
  const durationSec = await getRevisionDuration(database, revision);
  for (let partIndex = 0; partIndex * PAGES_PER_PART < pageCount; partIndex++) {
    assertNotAborted(signal);
    // The library may have returned to Local Only since the previous part.
    if (!(await isDriveLibrary(database, libraryId))) throw new AbortError();
    const range = { startPageIndex: partIndex * PAGES_PER_PART, pageCount: PAGES_PER_PART };
    const pages = await listPages(database, revision, range);
    const drivePath = getDataPath(context, copy.dataPath, `${partIndex}.json`);
    await writeDataFile(services.driveDirectory, drivePath, { pageCount, durationSec, pages });
  }
}

/** Stores the revision whole, or not at all when a part is missing or damaged. */
export async function restorePageCopy(context: DriveContext, copy: DriveCopy): Promise<void> {
  const { database } = context;
  const revision = getCopiedRevision(copy);
  // An interrupted restore may have stored some of the pages.
  await database.runTransaction((transaction) => discardRevision(transaction, revision));
  const isComplete = await appendParts(context, copy);
  await database.runTransaction(async (transaction) => {
    if (isComplete) {
      await markRevisionExtracted(transaction, revision);
      await markRevisionCitable(transaction, revision);
      await saveCopy(transaction, copy, 'current');
    } else {
      await discardRevision(transaction, revision);
    }
  });
}

export async function deletePageParts(context: DriveContext, copy: DriveCopy): Promise<void> {
  for (const name of await listDataNames(context, copy.dataPath)) {
    if (!PART_NAME_PATTERN.test(name)) continue;
    await context.services.driveDirectory.deleteEntry(getDataPath(context, copy.dataPath, name));
  }
}

/** Returns whether the parts held every page. */
async function appendParts(context: DriveContext, copy: DriveCopy): Promise<boolean> {
  const revision = getCopiedRevision(copy);
  const partNames = new Set(await listDataNames(context, copy.dataPath));
  let storedPageCount = 0;
  for (let partIndex = 0; partNames.has(`${partIndex}.json`); partIndex++) {
    assertNotAborted(context.signal);
    const part = await readPagePart(context, `${copy.dataPath}/${partIndex}.json`);
    if (!part) return false;
    await context.database.runTransaction(async (transaction) => {
      for (const page of part.pages) await appendPage(transaction, revision, page);
      await saveRevisionDuration(transaction, revision, part.durationSec);
    });
    storedPageCount += part.pages.length;
    if (storedPageCount === part.pageCount) return true;
  }
  return false;
}

import { listDocuments } from '@/lib/database/document-repository';
import { getLibraryRow } from '@/lib/database/library-repository';

import { readLatestManifest } from './data-files';
import type { LocatedContext } from './drive-context';
import { listRecordedDocumentIds, listUnknownCopies } from './drive-listings';
import { hasObsoleteCopies } from './pending-work';

export interface RestorableLibrary {
  id: string;
  name: string;
  createdAt: string;
  /** The phone has the library, and the drive has further documents or threads of it. */
  isOnPhone: boolean;
  /** Both counts cover only what the restore would add or extend. */
  documentCount: number;
  threadCount: number;
}

/** Returns null when the library has nothing to add, is leaving the drive, or has no valid manifest. */
export async function readRestorableLibrary(
  context: LocatedContext,
): Promise<RestorableLibrary | null> {
  const { database, libraryId } = context;
  const localLibrary = await getLibraryRow(database, libraryId);
  if (localLibrary?.storageMode === 'local') return null;
  if (await hasObsoleteCopies(database, libraryId)) return null;
  const description = localLibrary ?? (await readLatestManifest(context));
  if (!description) return null;

  const documentCount = await countNewDocuments(context);
  const threadCount = await countNewThreads(context);
  const isOnPhone = localLibrary !== null;
  if (isOnPhone && documentCount + threadCount === 0) return null;

  const { name, createdAt } = description;
  return { id: libraryId, name, createdAt, isOnPhone, documentCount, threadCount };
}

async function countNewDocuments(context: LocatedContext): Promise<number> {
  const documentIds = await listRecordedDocumentIds(context);
  for (const { id } of await listDocuments(context.database, context.libraryId)) {
    documentIds.delete(id);
  }
  return documentIds.size;
}

async function countNewThreads(context: LocatedContext): Promise<number> {
  const copies = await listUnknownCopies(context, 'thread');
  return new Set(copies.map((copy) => copy.sourceId)).size;
}

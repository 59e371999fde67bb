import { listSearchableDocumentIds } from '@/lib/database/chunk-repository';
import { listDocuments } from '@/lib/database/document-repository';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import type { LibraryDocument } from './document';

export interface ListedDocument extends LibraryDocument {
  /** Also true during a rebuild, while the document's old index still serves. */
  isSearchable: boolean;
}

/** Returns the library's documents in import order. */
export async function listLibraryDocuments(
  executor: SqlExecutor,
  libraryId: string,
): Promise<ListedDocument[]> {
  const documents = await listDocuments(executor, libraryId);
  const searchableIds = new Set(await listSearchableDocumentIds(executor, libraryId));
  return documents.map((document) => ({
    ...document,
    isSearchable: searchableIds.has(document.id),
  }));
}

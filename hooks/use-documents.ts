import { listSearchableDocumentIds } from '@/lib/database/chunk-repository';
import { listDocuments } from '@/lib/database/document-repository';
import type { LibraryDocument } from '@/lib/documents/document';

import { useLiveQuery, type LiveQuery } from './use-live-query';

export interface ListedDocument extends LibraryDocument {
  /** Also true during a rebuild, while the document's old index still serves. */
  isSearchable: boolean;
}

/** Newest first, so that a running import is at the top of the list. */
export function useDocuments(libraryId: string): LiveQuery<ListedDocument[]> {
  return useLiveQuery({
    key: ['documents', libraryId],
    topics: ['documents'],
    async load({ database }) {
      const documents = await listDocuments(database, libraryId);
      const searchableIds = new Set(await listSearchableDocumentIds(database, libraryId));
      return documents
        .reverse()
        .map((document) => ({ ...document, isSearchable: searchableIds.has(document.id) }));
    },
  });
}

import { listSearchableDocumentIds } from '@/lib/database/chunk-repository';
import { listDocuments } from '@/lib/database/document-repository';
import type { LibraryDocument } from '@/lib/documents/document';

import { useLiveQuery, type LiveQuery } from './use-live-query';

/** Newest first, so that a running import is at the top of the list. */
export function useDocuments(libraryId: string): LiveQuery<LibraryDocument[]> {
  return useLiveQuery({
    key: ['documents', libraryId],
    topics: ['documents'],
    load: async ({ database }) => (await listDocuments(database, libraryId)).reverse(),
  });
}

/** The documents that questions can use, including those whose old index serves during a rebuild. */
export function useSearchableDocuments(libraryId: string): LiveQuery<LibraryDocument[]> {
  return useLiveQuery({
    key: ['searchableDocuments', libraryId],
    topics: ['documents'],
    async load({ database }) {
      const searchableIds = new Set(await listSearchableDocumentIds(database, libraryId));
      const documents = await listDocuments(database, libraryId);
      return documents.filter((document) => searchableIds.has(document.id));
    },
  });
}

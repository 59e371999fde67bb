import { listLibraryDocuments, type ListedDocument } from '@/lib/documents/list-library-documents';

import { useLiveQuery, type LiveQuery } from './use-live-query';

/** Newest first, so that a running import is at the top of the list. */
export function useDocuments(libraryId: string): LiveQuery<ListedDocument[]> {
  return useLiveQuery({
    key: ['documents', libraryId],
    topics: ['documents'],
    load: async ({ database }) => (await listLibraryDocuments(database, libraryId)).reverse(),
  });
}

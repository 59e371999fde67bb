import type { LibraryDocument } from '@/lib/documents/document';
import type { Library } from '@/lib/libraries/library';

import { useDocuments } from './use-documents';
import { useLibrary } from './use-libraries';
import type { QueryState } from './use-live-query';
import { useConversation, type Conversation } from './use-threads';

export interface ChatData extends Conversation {
  library: Library;
  /** Only those that questions can use. */
  documents: LibraryDocument[];
}

/** Combines the three queries of the Chat screen, which reload independently. */
export function useChatData(libraryId: string, threadId: string): QueryState<ChatData> {
  const library = useLibrary(libraryId);
  const documents = useDocuments(libraryId);
  const conversation = useConversation(threadId);
  const queries = [library, documents, conversation];
  return {
    data:
      library.data && documents.data && conversation.data
        ? {
            ...conversation.data,
            library: library.data,
            documents: documents.data.filter((document) => document.isSearchable),
          }
        : undefined,
    isError: library.data === null || queries.some((query) => query.isError),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

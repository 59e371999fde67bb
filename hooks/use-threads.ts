import { listMessages } from '@/lib/threads/list-messages';
import type { Message } from '@/lib/threads/message';
import type { Thread } from '@/lib/threads/thread';
import { getLatestThread, getThread, listThreads } from '@/lib/threads/thread-operations';

import { useLiveQuery, type LiveQuery } from './use-live-query';

export interface Conversation {
  /** Null until the first question is sent. */
  thread: Thread | null;
  messages: Message[];
}

export function useThreads(libraryId: string): LiveQuery<Thread[]> {
  return useLiveQuery({
    key: ['threads', libraryId],
    topics: ['threads'],
    load: (runtime) => listThreads(runtime, libraryId),
  });
}

export function useLatestThread(): LiveQuery<Thread | null> {
  return useLiveQuery({
    key: ['latestThread'],
    topics: ['threads', 'libraries'],
    load: getLatestThread,
  });
}

export function useConversation(threadId: string): LiveQuery<Conversation> {
  return useLiveQuery({
    key: ['conversation', threadId],
    topics: ['threads', 'documents'],
    load: async (runtime) => ({
      thread: await getThread(runtime, threadId),
      messages: await listMessages(runtime, threadId),
    }),
  });
}

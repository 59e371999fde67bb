import { findMessage, listThreadMessages } from '@/lib/database/message-repository';
import type { AppContext } from '@/lib/runtime/app-context';

import { getActiveAnswerId } from './active-answers';
import type { AnswerMessage, Message } from './message';
import { resolveMessages } from './resolve-messages';
import type { StoredMessage } from './stored-answer';

/** Oldest first. An answer is `pending` exactly while it is being written or retried. */
export async function listMessages(context: AppContext, threadId: string): Promise<Message[]> {
  const { database } = context;
  // Read on both sides of the query, because a run can start or end while the query waits.
  const earlierActiveId = getActiveAnswerId(database, threadId);
  const storedMessages = await listThreadMessages(database, threadId);
  const activeId = getActiveAnswerId(database, threadId) ?? earlierActiveId;
  const messages = storedMessages.map((message) => applyLiveStatus(message, activeId));
  return resolveMessages(database, messages);
}

/** Returns the answer as it was last saved. */
export async function getAnswer(
  context: AppContext,
  messageId: string,
): Promise<AnswerMessage | null> {
  const storedMessage = await findMessage(context.database, messageId);
  if (!storedMessage) return null;
  const [message] = await resolveMessages(context.database, [storedMessage]);
  return message.role === 'assistant' ? message : null;
}

function applyLiveStatus(message: StoredMessage, activeAnswerId: string | null): StoredMessage {
  if (message.id === activeAnswerId) return { ...message, status: 'pending' };
  // A row stays pending with no run when even its failure could not be saved, as on a full disk.
  return message.status === 'pending' ? { ...message, status: 'failed' } : message;
}

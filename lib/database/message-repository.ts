import type { SqlExecutor, SqlValue } from '@/lib/services/sqlite-driver';
import type { StoredMessage } from '@/lib/threads/stored-answer';

/** Inserts `message`, or replaces the message with its identifier where it stands. */
export async function upsertMessage(executor: SqlExecutor, message: StoredMessage): Promise<void> {
  await executor.runStatement(
    `INSERT INTO messages (id, thread_id, role, text, mode, status, route, verification, abstained,
       content_json, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET text = excluded.text, status = excluded.status,
       route = excluded.route, verification = excluded.verification,
       abstained = excluded.abstained, content_json = excluded.content_json`,
    [
      message.id,
      message.threadId,
      message.role,
      message.text,
      message.mode,
      message.status,
      message.route,
      message.verification,
      Number(message.content.abstention !== null),
      JSON.stringify(message.content),
      message.createdAt,
    ],
  );
}

export async function findMessage(
  executor: SqlExecutor,
  messageId: string,
): Promise<StoredMessage | null> {
  const [message] = await selectMessages(executor, 'id = ?', [messageId]);
  return message ?? null;
}

/** Oldest first. */
export function listThreadMessages(
  executor: SqlExecutor,
  threadId: string,
): Promise<StoredMessage[]> {
  return selectMessages(executor, 'thread_id = ? ORDER BY created_at, sequence_number', [threadId]);
}

/** The `limit` messages that directly precede `message` in its thread, oldest first. */
export async function listPrecedingMessages(
  executor: SqlExecutor,
  message: Pick<StoredMessage, 'id' | 'threadId'>,
  limit: number,
): Promise<StoredMessage[]> {
  const messages = await selectMessages(
    executor,
    `thread_id = ? AND (created_at, sequence_number) <
       (SELECT created_at, sequence_number FROM messages WHERE id = ?)
     ORDER BY created_at DESC, sequence_number DESC LIMIT CAST(? AS INTEGER)`,
    [message.threadId, message.id, limit],
  );
  return messages.reverse();
}

/** Returns the number of messages that were pending. */
export function markPendingMessagesFailed(executor: SqlExecutor): Promise<number> {
  return executor.runStatement(`UPDATE messages SET status = 'failed' WHERE status = 'pending'`);
}

async function selectMessages(
  executor: SqlExecutor,
  condition: string,
  parameters: SqlValue[],
): Promise<StoredMessage[]> {
  const rows = await executor.selectRows<Omit<StoredMessage, 'content'> & { contentJson: string }>(
    `SELECT id, thread_id AS threadId, role, text, mode, status, route, verification,
       content_json AS contentJson, created_at AS createdAt
     FROM messages WHERE ${condition}`,
    parameters,
  );
  return rows.map(({ contentJson, ...message }) => ({
    ...message,
    content: JSON.parse(contentJson),
  }));
}

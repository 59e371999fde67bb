import type { Database } from '@/lib/database/database';

// Held in memory, so that neither a crash nor a failed write can leave a thread busy.
const answerIdsByDatabase = new WeakMap<Database, Map<string, string>>();

/**
 * Marks `answerId` as being written in its thread. Returns the function that releases the thread,
 * or null when the thread is busy. It is synchronous, so a double tap cannot claim twice.
 */
export function claimThread(
  database: Database,
  { threadId, answerId }: { threadId: string; answerId: string },
): (() => void) | null {
  const answerIds = answerIdsByDatabase.get(database) ?? new Map<string, string>();
  if (answerIds.has(threadId)) return null;
  answerIdsByDatabase.set(database, answerIds.set(threadId, answerId));
  return () => void answerIds.delete(threadId);
}

export function getActiveAnswerId(database: Database, threadId: string): string | null {
  return answerIdsByDatabase.get(database)?.get(threadId) ?? null;
}

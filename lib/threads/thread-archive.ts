import { listCitations } from '@/lib/database/citation-repository';
import { listThreadMessages } from '@/lib/database/message-repository';
import { listRunDetails } from '@/lib/database/run-detail-repository';
import {
  findThread,
  insertThread,
  updateThread,
  updateThreadDocuments,
} from '@/lib/database/thread-repository';
import type { AppContext } from '@/lib/runtime/app-context';
import type { Result } from '@/lib/services/result';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import { storeMessage } from './store-message';
import {
  archiveVersionSchema,
  THREAD_ARCHIVE_VERSION,
  threadArchiveSchema,
  type ThreadArchive,
} from './thread-archive-schema';

type ArchiveFailureReason = 'invalidArchive' | 'newerVersion' | 'wrongLibrary';

/** Returns JSON without the thread's cloud approval, file names, headings or quoted text. */
export function exportThreadArchive(context: AppContext, threadId: string): Promise<string> {
  return context.database.runTransaction(async (transaction) => {
    const thread = await findThread(transaction, threadId);
    if (!thread) throw new Error(`threadId ${threadId} names no thread`);

    const { id, title, documentIds, updatedAt } = thread;
    const messages = await listThreadMessages(transaction, threadId);
    const messageIds = messages.map((message) => message.id);
    const archive: ThreadArchive = {
      version: THREAD_ARCHIVE_VERSION,
      thread: { id, title, documentIds, updatedAt },
      messages: messages.map((message) =>
        message.status === 'pending' ? { ...message, status: 'failed' } : message,
      ),
      citations: await listCitations(transaction, messageIds),
      runDetails: await listRunDetails(transaction, messageIds),
    };
    return JSON.stringify(archive, (key, value) => (key === 'heading' ? undefined : value));
  });
}

/**
 * Merges an archive into the library and returns its thread's identifier. Two phones can continue
 * one thread, so new messages are added, and the more recently active copy wins any conflict.
 */
export async function importThreadArchive(
  context: AppContext,
  libraryId: string,
  archiveText: string,
): Promise<Result<string, ArchiveFailureReason>> {
  const parsed = parseArchive(archiveText);
  if (parsed.kind === 'failure') return parsed;

  const isMerged = await context.database.runTransaction((transaction) =>
    mergeArchive(transaction, libraryId, parsed.value),
  );
  if (!isMerged) return { kind: 'failure', reason: 'wrongLibrary' };
  context.events.emit('dataChanged', 'threads');
  return { kind: 'success', value: parsed.value.thread.id };
}

function parseArchive(archiveText: string): Result<ThreadArchive, ArchiveFailureReason> {
  try {
    const json: unknown = JSON.parse(archiveText);
    const { version } = archiveVersionSchema.parse(json);
    if (version > THREAD_ARCHIVE_VERSION) return { kind: 'failure', reason: 'newerVersion' };
    return { kind: 'success', value: threadArchiveSchema.parse(json) };
  } catch {
    return { kind: 'failure', reason: 'invalidArchive' };
  }
}

/** Returns false when the library is missing, or another library holds the thread. */
async function mergeArchive(
  transaction: SqlExecutor,
  libraryId: string,
  archive: ThreadArchive,
): Promise<boolean> {
  const { thread } = archive;
  const localThread = await findThread(transaction, thread.id);
  const isInLibrary = localThread
    ? localThread.libraryId === libraryId
    : await insertThread(transaction, { ...thread, libraryId, cloudAlways: false });
  if (!isInLibrary) return false;

  const isArchiveNewer = localThread !== null && thread.updatedAt > localThread.updatedAt;
  if (isArchiveNewer) {
    await updateThread(transaction, thread.id, thread);
    await updateThreadDocuments(transaction, thread.id, thread.documentIds);
  }
  const localIds = new Set((await listThreadMessages(transaction, thread.id)).map(({ id }) => id));
  const messages = archive.messages.filter(({ id }) => isArchiveNewer || !localIds.has(id));
  for (const message of messages) {
    await storeMessage(transaction, {
      message: { ...message, threadId: thread.id },
      citations: archive.citations.filter(({ messageId }) => messageId === message.id),
      runDetail: archive.runDetails.find(({ messageId }) => messageId === message.id) ?? null,
    });
  }
  return true;
}

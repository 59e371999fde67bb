import { markPendingMessagesFailed } from '@/lib/database/message-repository';
import {
  deleteThreadRow,
  findLatestThread,
  findThread,
  listLibraryThreads,
  updateThread,
  updateThreadDocuments,
} from '@/lib/database/thread-repository';
import { truncateWal } from '@/lib/database/truncate-wal';
import type { AppContext } from '@/lib/runtime/app-context';

import type { Thread } from './thread';
import { normalizeThreadTitle } from './thread-title';

export function getThread(context: AppContext, threadId: string): Promise<Thread | null> {
  return findThread(context.database, threadId);
}

/** Most recently active first. */
export function listThreads(context: AppContext, libraryId: string): Promise<Thread[]> {
  return listLibraryThreads(context.database, libraryId);
}

/** The most recently active thread of any library. */
export function getLatestThread(context: AppContext): Promise<Thread | null> {
  return findLatestThread(context.database);
}

/** A blank `title` keeps the current one. */
export async function renameThread(
  context: AppContext,
  threadId: string,
  title: string,
): Promise<void> {
  const normalizedTitle = normalizeThreadTitle(title);
  if (normalizedTitle === '') return;
  await updateThread(context.database, threadId, { title: normalizedTitle });
  context.events.emit('dataChanged', 'threads');
  context.events.emit('dataChanged', 'cloudRequests');
}

export async function deleteThread(context: AppContext, threadId: string): Promise<void> {
  await deleteThreadRow(context.database, threadId);
  context.events.emit('dataChanged', 'threads');
  context.events.emit('dataChanged', 'cloudRequests');
  // Last, because it throws on a full disk.
  await truncateWal(context.database);
}

/** Null selects every document of the library, including later imports. */
export async function setThreadDocuments(
  context: AppContext,
  threadId: string,
  documentIds: string[] | null,
): Promise<void> {
  await context.database.runTransaction((transaction) =>
    updateThreadDocuments(transaction, threadId, documentIds),
  );
  context.events.emit('dataChanged', 'threads');
}

export async function withdrawCloudApproval(context: AppContext, threadId: string): Promise<void> {
  await updateThread(context.database, threadId, { cloudAlways: false });
  context.events.emit('dataChanged', 'threads');
}

/** Called at launch: an answer that is still pending was interrupted, and gets Retry. */
export async function failPendingMessages(context: AppContext): Promise<void> {
  const failedCount = await markPendingMessagesFailed(context.database);
  if (failedCount > 0) context.events.emit('dataChanged', 'threads');
}

import type { SqlExecutor, SqlValue } from '@/lib/services/sqlite-driver';
import type { Thread } from '@/lib/threads/thread';

interface ThreadRow extends Omit<Thread, 'cloudAlways' | 'documentIds'> {
  cloudAlways: number;
  documentIdsJson: string | null;
}

const NEWEST_FIRST = 'ORDER BY updated_at DESC, rowid DESC';

export async function findThread(executor: SqlExecutor, threadId: string): Promise<Thread | null> {
  const [thread] = await selectThreads(executor, 'WHERE id = ?', [threadId]);
  return thread ?? null;
}

export async function findLatestThread(executor: SqlExecutor): Promise<Thread | null> {
  const [thread] = await selectThreads(executor, `${NEWEST_FIRST} LIMIT 1`, []);
  return thread ?? null;
}

export function listLibraryThreads(executor: SqlExecutor, libraryId: string): Promise<Thread[]> {
  return selectThreads(executor, `WHERE library_id = ? ${NEWEST_FIRST}`, [libraryId]);
}

/** Returns false when the library no longer exists. */
export async function insertThread(executor: SqlExecutor, thread: Thread): Promise<boolean> {
  const insertedCount = await executor.runStatement(
    `INSERT INTO threads (id, library_id, title, cloud_always, has_document_selection, updated_at)
     SELECT ?, id, ?, ?, 0, ? FROM libraries WHERE id = ?`,
    [thread.id, thread.title, Number(thread.cloudAlways), thread.updatedAt, thread.libraryId],
  );
  if (insertedCount === 0) return false;
  await updateThreadDocuments(executor, thread.id, thread.documentIds);
  return true;
}

/** Returns false when the thread no longer exists. */
export async function updateThread(
  executor: SqlExecutor,
  threadId: string,
  changes: Partial<Pick<Thread, 'title' | 'cloudAlways' | 'updatedAt'>>,
): Promise<boolean> {
  const cloudAlways = changes.cloudAlways === undefined ? null : Number(changes.cloudAlways);
  const updatedCount = await executor.runStatement(
    `UPDATE threads SET title = coalesce(?, title), cloud_always = coalesce(?, cloud_always),
       updated_at = coalesce(?, updated_at)
     WHERE id = ?`,
    [changes.title ?? null, cloudAlways, changes.updatedAt ?? null, threadId],
  );
  return updatedCount > 0;
}

/** Ignores identifiers that name no document of the thread's library. */
export async function updateThreadDocuments(
  executor: SqlExecutor,
  threadId: string,
  documentIds: string[] | null,
): Promise<void> {
  await executor.runStatement('UPDATE threads SET has_document_selection = ? WHERE id = ?', [
    Number(documentIds !== null),
    threadId,
  ]);
  await executor.runStatement('DELETE FROM thread_documents WHERE thread_id = ?', [threadId]);
  await executor.runStatement(
    `INSERT INTO thread_documents (thread_id, document_id)
     SELECT threads.id, documents.id FROM threads JOIN documents USING (library_id)
     WHERE threads.id = ? AND documents.id IN (SELECT value FROM json_each(?))`,
    [threadId, JSON.stringify(documentIds ?? [])],
  );
}

export async function deleteThreadRow(executor: SqlExecutor, threadId: string): Promise<void> {
  await executor.runStatement('DELETE FROM threads WHERE id = ?', [threadId]);
}

async function selectThreads(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<Thread[]> {
  const rows = await executor.selectRows<ThreadRow>(
    `SELECT id, library_id AS libraryId, title, cloud_always AS cloudAlways,
       updated_at AS updatedAt,
       CASE WHEN has_document_selection THEN
         (SELECT json_group_array(document_id) FROM thread_documents WHERE thread_id = threads.id)
       END AS documentIdsJson
     FROM threads ${clauses}`,
    parameters,
  );
  return rows.map(({ cloudAlways, documentIdsJson, ...thread }) => ({
    ...thread,
    cloudAlways: cloudAlways === 1,
    documentIds: documentIdsJson === null ? null : JSON.parse(documentIdsJson),
  }));
}

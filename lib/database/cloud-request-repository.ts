import type { SqlExecutor } from '@/lib/services/sqlite-driver';

interface CloudRequestFacts {
  id: string;
  /** ISO 8601. */
  sentAt: string;
  passageCount: number;
  characterCount: number;
}

/** A request that left the phone. The text itself is not kept. */
export interface CloudRequest extends CloudRequestFacts {
  /** Null after the thread was deleted. */
  threadTitle: string | null;
  /** The documents that passages came from, except those deleted since. */
  fileNames: string[];
}

export async function insertCloudRequest(
  executor: SqlExecutor,
  request: CloudRequestFacts & { threadId: string; documentIds: string[] },
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO cloud_requests (id, thread_id, sent_at, passage_count, character_count)
     VALUES (?, ?, ?, ?, ?)`,
    [request.id, request.threadId, request.sentAt, request.passageCount, request.characterCount],
  );
  await executor.runStatement(
    `INSERT INTO cloud_request_documents (request_id, document_id)
     SELECT DISTINCT ?, value FROM json_each(?)`,
    [request.id, JSON.stringify(request.documentIds)],
  );
}

/** Newest first. */
export async function listCloudRequests(executor: SqlExecutor): Promise<CloudRequest[]> {
  const rows = await executor.selectRows<Omit<CloudRequest, 'fileNames'> & { namesJson: string }>(
    `SELECT cloud_requests.id, sent_at AS sentAt, passage_count AS passageCount,
       character_count AS characterCount, threads.title AS threadTitle,
       (SELECT json_group_array(file_name)
        FROM cloud_request_documents JOIN documents ON documents.id = document_id
        WHERE request_id = cloud_requests.id) AS namesJson
     FROM cloud_requests LEFT JOIN threads ON threads.id = thread_id
     ORDER BY sent_at DESC, cloud_requests.rowid DESC`,
  );
  return rows.map(({ namesJson, ...request }) => ({
    ...request,
    fileNames: JSON.parse(namesJson).sort(),
  }));
}

export async function deleteCloudRequests(executor: SqlExecutor): Promise<void> {
  await executor.runStatement('DELETE FROM cloud_requests');
}

import type { SqlExecutor } from '@/lib/services/sqlite-driver';
import type { StoredCitation } from '@/lib/threads/stored-answer';

import { SOURCE_COLUMN_NAMES, SOURCE_EXISTS, SOURCE_JSON, SOURCE_VALUES } from './source-columns';

export async function insertCitations(
  executor: SqlExecutor,
  citations: StoredCitation[],
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO citations (id, message_id, label, chunk_id, score, ${SOURCE_COLUMN_NAMES})
     SELECT value ->> 'id', value ->> 'messageId', value ->> 'label', value ->> 'chunkId',
       value ->> 'score', ${SOURCE_VALUES}
     FROM json_each(?) WHERE ${SOURCE_EXISTS}`,
    [JSON.stringify(citations)],
  );
}

/** A citation of a deleted document has no row. */
export async function listCitations(
  executor: SqlExecutor,
  messageIds: string[],
): Promise<StoredCitation[]> {
  const rows = await executor.selectRows<Omit<StoredCitation, 'source'> & { sourceJson: string }>(
    `SELECT id, message_id AS messageId, label, chunk_id AS chunkId, score,
       ${SOURCE_JSON} AS sourceJson
     FROM citations WHERE message_id IN (SELECT value FROM json_each(?)) ORDER BY rowid`,
    [JSON.stringify(messageIds)],
  );
  return rows.map(({ sourceJson, ...citation }) => ({
    ...citation,
    source: JSON.parse(sourceJson),
  }));
}

export async function deleteCitations(executor: SqlExecutor, messageId: string): Promise<void> {
  await executor.runStatement('DELETE FROM citations WHERE message_id = ?', [messageId]);
}

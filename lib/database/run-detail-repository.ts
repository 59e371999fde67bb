import type { SqlExecutor } from '@/lib/services/sqlite-driver';
import type { StoredRunDetail, StoredSource, StoredWarning } from '@/lib/threads/stored-answer';

import { SOURCE_COLUMN_NAMES, SOURCE_EXISTS, SOURCE_JSON, SOURCE_VALUES } from './source-columns';

type ScalarField = 'messageId' | 'retrievalQuality' | 'sentChars' | 'modelCallCount';

interface RunDetailRow extends Pick<StoredRunDetail, ScalarField> {
  isRankedByScore: number;
  warningsJson: string;
  timingsJson: string;
  scoresJson: string;
  /** Sources by passage index. A passage of a deleted document has none. */
  sourcesJson: string;
}

const HAS_LISTED_MESSAGE_ID = 'message_id IN (SELECT value FROM json_each(?))';

export async function insertRunDetail(
  executor: SqlExecutor,
  detail: StoredRunDetail,
): Promise<void> {
  const scores = detail.passages.map(({ label, score, keywordScore, semanticScore }) => ({
    label,
    score,
    keywordScore,
    semanticScore,
  }));
  await executor.runStatement(
    `INSERT INTO run_details (message_id, retrieval_quality, is_ranked_by_score, warnings_json,
       timings_ms_json, sent_chars, model_call_count, passage_scores_json)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      detail.messageId,
      detail.retrievalQuality,
      Number(detail.isRankedByScore),
      JSON.stringify(detail.warnings),
      JSON.stringify(detail.timingsMs),
      detail.sentChars,
      detail.modelCallCount,
      JSON.stringify(scores),
    ],
  );
  await executor.runStatement(
    `INSERT INTO run_sources (message_id, passage_index, ${SOURCE_COLUMN_NAMES})
     SELECT ?, key, ${SOURCE_VALUES} FROM json_each(?) WHERE ${SOURCE_EXISTS}`,
    [detail.messageId, JSON.stringify(detail.passages)],
  );
}

export async function listRunDetails(
  executor: SqlExecutor,
  messageIds: string[],
): Promise<StoredRunDetail[]> {
  const rows = await executor.selectRows<RunDetailRow>(
    `SELECT message_id AS messageId, retrieval_quality AS retrievalQuality,
       is_ranked_by_score AS isRankedByScore, warnings_json AS warningsJson,
       timings_ms_json AS timingsJson, sent_chars AS sentChars,
       model_call_count AS modelCallCount, passage_scores_json AS scoresJson,
       (SELECT json_group_object(CAST(passage_index AS TEXT), ${SOURCE_JSON}) FROM run_sources
        WHERE run_sources.message_id = run_details.message_id) AS sourcesJson
     FROM run_details WHERE ${HAS_LISTED_MESSAGE_ID} ORDER BY message_id`,
    [JSON.stringify(messageIds)],
  );
  return rows.map(parseRunDetailRow);
}

/** Returns the warnings by message identifier, without loading each run's passages. */
export async function listRunWarnings(
  executor: SqlExecutor,
  messageIds: string[],
): Promise<Map<string, StoredWarning[]>> {
  const rows = await executor.selectRows<Pick<RunDetailRow, 'messageId' | 'warningsJson'>>(
    `SELECT message_id AS messageId, warnings_json AS warningsJson FROM run_details
     WHERE ${HAS_LISTED_MESSAGE_ID}`,
    [JSON.stringify(messageIds)],
  );
  return new Map(rows.map((row) => [row.messageId, JSON.parse(row.warningsJson)]));
}

export async function deleteRunDetail(executor: SqlExecutor, messageId: string): Promise<void> {
  await executor.runStatement('DELETE FROM run_details WHERE message_id = ?', [messageId]);
}

function parseRunDetailRow(row: RunDetailRow): StoredRunDetail {
  const { isRankedByScore, warningsJson, timingsJson, scoresJson, sourcesJson, ...detail } = row;
  const scores: Omit<StoredRunDetail['passages'][number], 'source'>[] = JSON.parse(scoresJson);
  const sources: Record<number, StoredSource | undefined> = JSON.parse(sourcesJson);
  return {
    ...detail,
    isRankedByScore: isRankedByScore === 1,
    warnings: JSON.parse(warningsJson),
    timingsMs: JSON.parse(timingsJson),
    passages: scores.map((entry, index) => ({ ...entry, source: sources[index] ?? null })),
  };
}

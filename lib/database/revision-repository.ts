import type { DocumentRevision } from '@/lib/documents/document';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import { hasRows, selectFirstRow } from './database';

export function isRevisionExtracted(
  executor: SqlExecutor,
  { documentId, sha256 }: DocumentRevision,
): Promise<boolean> {
  return hasRows(
    executor,
    'SELECT 1 FROM revisions WHERE document_id = ? AND sha256 = ? AND is_extracted',
    [documentId, sha256],
  );
}

export async function markRevisionExtracted(
  executor: SqlExecutor,
  { documentId, sha256 }: DocumentRevision,
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO revisions (document_id, sha256, is_extracted) VALUES (?, ?, 1)
     ON CONFLICT DO UPDATE SET is_extracted = 1`,
    [documentId, sha256],
  );
}

/**
 * Citations can refer to a citable revision, so its pages last as long as its document. Returns
 * false when it was citable already.
 */
export async function markRevisionCitable(
  executor: SqlExecutor,
  { documentId, sha256 }: DocumentRevision,
): Promise<boolean> {
  const rowCount = await executor.runStatement(
    'UPDATE revisions SET is_citable = 1 WHERE document_id = ? AND sha256 = ? AND NOT is_citable',
    [documentId, sha256],
  );
  return rowCount > 0;
}

export async function getRevisionDuration(
  executor: SqlExecutor,
  { documentId, sha256 }: DocumentRevision,
): Promise<number | null> {
  const row = await selectFirstRow<{ durationSec: number | null }>(
    executor,
    'SELECT duration_sec AS durationSec FROM revisions WHERE document_id = ? AND sha256 = ?',
    [documentId, sha256],
  );
  return row?.durationSec ?? null;
}

export async function saveRevisionDuration(
  executor: SqlExecutor,
  { documentId, sha256 }: DocumentRevision,
  durationSec: number | null,
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO revisions (document_id, sha256, duration_sec) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET duration_sec = excluded.duration_sec`,
    [documentId, sha256, durationSec],
  );
}

/** Deletes the revision and its pages, unless it is citable. */
export async function discardRevision(
  transaction: SqlExecutor,
  { documentId, sha256 }: DocumentRevision,
): Promise<void> {
  const condition = 'document_id = ? AND sha256 = ?';
  const parameters = [documentId, sha256];
  const citableSql = `SELECT 1 FROM revisions WHERE ${condition} AND is_citable`;
  if (await hasRows(transaction, citableSql, parameters)) return;
  await transaction.runStatement(`DELETE FROM revisions WHERE ${condition}`, parameters);
  await transaction.runStatement(`DELETE FROM pages WHERE ${condition}`, parameters);
}

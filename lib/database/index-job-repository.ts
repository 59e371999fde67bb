import type { DocumentRevision, DocumentStatus } from '@/lib/documents/document';
import type { StoredFile } from '@/lib/documents/stored-file';
import { isRecording } from '@/lib/extraction/file-format';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import { selectFirstRow } from './database';

/** A request to extract and index one revision. It is deleted when it succeeds or fails. */
export interface IndexJob extends StoredFile, DocumentRevision {
  id: number;
  libraryId: string;
  fileName: string;
  /** `ready` during a reindex, which the user does not see. */
  documentStatus: DocumentStatus;
  /** Differs from `filePath` when the job takes in an edit. */
  documentFilePath: string;
  attemptCount: number;
}

/** Lower values run first. A transcription can take hours, so other visible work precedes it. */
const JOB_PRIORITY = { document: 0, rebuild: 1, recording: 2, reindex: 3 };

const FILE_COLUMNS = 'file_path, format, mime_type, byte_count, sha256';

/** Replaces the document's existing job, if it has one. */
export async function insertJob(
  transaction: SqlExecutor,
  documentId: string,
  file: StoredFile,
): Promise<void> {
  const priority = isRecording(file.format) ? JOB_PRIORITY.recording : JOB_PRIORITY.document;
  await transaction.runStatement(
    `REPLACE INTO index_jobs (document_id, priority, ${FILE_COLUMNS}) VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [documentId, priority, file.filePath, file.format, file.mimeType, file.byteCount, file.sha256],
  );
}

/** Queues the library's ready documents, other than `excludedDocumentIds`. */
export async function insertRebuildJobs(
  transaction: SqlExecutor,
  libraryId: string,
  excludedDocumentIds: readonly string[],
): Promise<void> {
  const condition = `library_id = ? AND status = 'ready'
    AND id NOT IN (SELECT value FROM json_each(?))`;
  const parameters = [libraryId, JSON.stringify(excludedDocumentIds)];
  await transaction.runStatement(
    `REPLACE INTO index_jobs (document_id, priority, ${FILE_COLUMNS})
     SELECT id, ${JOB_PRIORITY.rebuild}, ${FILE_COLUMNS} FROM documents
     WHERE ${condition} ORDER BY rowid`,
    parameters,
  );
  await transaction.runStatement(
    `UPDATE documents SET status = 'queued', error = NULL WHERE ${condition}`,
    parameters,
  );
}

/** Skips documents with an `error`, so a reindex that crashes is not repeated at every launch. */
export async function insertReindexJobs(
  executor: SqlExecutor,
  indexVersion: number,
): Promise<void> {
  await executor.runStatement(
    `INSERT OR IGNORE INTO index_jobs (document_id, priority, ${FILE_COLUMNS})
     SELECT id, ${JOB_PRIORITY.reindex}, ${FILE_COLUMNS} FROM documents
     WHERE index_version != ? AND error IS NULL`,
    [indexVersion],
  );
}

export function getNextJob(
  executor: SqlExecutor,
  excludedDocumentIds: readonly string[],
): Promise<IndexJob | null> {
  return selectFirstRow(
    executor,
    `SELECT job.id, job.document_id AS documentId, job.attempt_count AS attemptCount,
       job.file_path AS filePath, job.format, job.mime_type AS mimeType,
       job.byte_count AS byteCount, job.sha256, documents.library_id AS libraryId,
       documents.file_name AS fileName, documents.status AS documentStatus,
       documents.file_path AS documentFilePath
     FROM index_jobs AS job JOIN documents ON documents.id = job.document_id
     WHERE job.document_id NOT IN (SELECT value FROM json_each(?))
     ORDER BY job.priority, job.id LIMIT 1`,
    [JSON.stringify(excludedDocumentIds)],
  );
}

/** Returns false when the job no longer exists. */
export async function updateAttemptCount(
  executor: SqlExecutor,
  jobId: number,
  attemptCount: number,
): Promise<boolean> {
  const sql = 'UPDATE index_jobs SET attempt_count = ? WHERE id = ?';
  return (await executor.runStatement(sql, [attemptCount, jobId])) > 0;
}

export async function clearAttemptCounts(executor: SqlExecutor): Promise<void> {
  await executor.runStatement('UPDATE index_jobs SET attempt_count = 0 WHERE attempt_count > 0');
}

/** Returns false when the job was replaced, or deleted with its document. */
export async function deleteJob(transaction: SqlExecutor, jobId: number): Promise<boolean> {
  return (await transaction.runStatement('DELETE FROM index_jobs WHERE id = ?', [jobId])) > 0;
}

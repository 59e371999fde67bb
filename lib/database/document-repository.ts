import type {
  DocumentStatus,
  ImportFailureReason,
  LibraryDocument,
} from '@/lib/documents/document';
import { findUnusedName } from '@/lib/documents/file-names';
import type { StoredFile } from '@/lib/documents/stored-file';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import { hasRows, selectFirstRow } from './database';

export type NewDocument = StoredFile &
  Pick<LibraryDocument, 'id' | 'libraryId' | 'fileName' | 'importedAt'>;

/** One document, the documents of one library or, with neither field, every document. */
export interface DocumentScope {
  libraryId?: string;
  documentId?: string;
}

const SELECT_DOCUMENTS = `
  SELECT id, library_id AS libraryId, file_name AS fileName, file_path AS filePath, format,
    mime_type AS mimeType, byte_count AS byteCount, sha256, status, error,
    page_count AS pageCount, duration_sec AS durationSec, imported_at AS importedAt
  FROM documents`;

/** In import order. */
export function listDocuments(
  executor: SqlExecutor,
  libraryId: string,
): Promise<LibraryDocument[]> {
  return executor.selectRows(
    `${SELECT_DOCUMENTS} WHERE library_id = ? ORDER BY imported_at, rowid`,
    [libraryId],
  );
}

export function getDocument(
  executor: SqlExecutor,
  documentId: string,
): Promise<LibraryDocument | null> {
  return selectFirstRow(executor, `${SELECT_DOCUMENTS} WHERE id = ?`, [documentId]);
}

export function findDocumentByHash(
  executor: SqlExecutor,
  libraryId: string,
  sha256: string,
): Promise<LibraryDocument | null> {
  return selectFirstRow(executor, `${SELECT_DOCUMENTS} WHERE library_id = ? AND sha256 = ?`, [
    libraryId,
    sha256,
  ]);
}

export function hasDocumentOfSize(
  executor: SqlExecutor,
  libraryId: string,
  byteCount: number,
): Promise<boolean> {
  return hasRows(executor, 'SELECT 1 FROM documents WHERE library_id = ? AND byte_count = ?', [
    libraryId,
    byteCount,
  ]);
}

/** Inserts a queued document. Its `fileName` is numbered if the library already has that name. */
export async function insertDocument(
  transaction: SqlExecutor,
  document: NewDocument,
): Promise<void> {
  const { id, libraryId, filePath, format, mimeType, byteCount, sha256, importedAt } = document;
  const fileName = await findUnusedName(document.fileName, (candidateName) =>
    hasRows(
      transaction,
      'SELECT 1 FROM documents WHERE library_id = ? AND file_name = ? COLLATE NOCASE',
      [libraryId, candidateName],
    ),
  );
  await transaction.runStatement(
    `INSERT INTO documents (id, library_id, file_name, file_path, format, mime_type, byte_count,
       sha256, imported_at, status)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, 'queued')`,
    [id, libraryId, fileName, filePath, format, mimeType, byteCount, sha256, importedAt],
  );
}

export async function updateDocumentStatus(
  executor: SqlExecutor,
  documentId: string,
  status: DocumentStatus,
): Promise<void> {
  await executor.runStatement('UPDATE documents SET status = ?, error = NULL WHERE id = ?', [
    status,
    documentId,
  ]);
}

/** Makes `file` the document's current revision. */
export async function markDocumentReady(
  transaction: SqlExecutor,
  documentId: string,
  file: StoredFile,
  indexVersion: number,
): Promise<void> {
  const { sha256, filePath, format, mimeType, byteCount } = file;
  await transaction.runStatement(
    `UPDATE documents SET status = 'ready', error = NULL, sha256 = ?2, file_path = ?3, format = ?4,
       mime_type = ?5, byte_count = ?6, index_version = ?7,
       page_count = (SELECT MAX(page_number) FROM pages WHERE document_id = ?1 AND sha256 = ?2),
       duration_sec = (SELECT duration_sec FROM revisions WHERE document_id = ?1 AND sha256 = ?2)
     WHERE id = ?1`,
    [documentId, sha256, filePath, format, mimeType, byteCount, indexVersion],
  );
}

/** A document whose earlier chunks are still searchable stays ready, with `error` set. */
export async function markDocumentFailed(
  transaction: SqlExecutor,
  documentId: string,
  reason: ImportFailureReason,
): Promise<void> {
  await transaction.runStatement(
    `UPDATE documents SET status = IIF(index_version IS NULL, 'failed', 'ready'), error = ?
     WHERE id = ?`,
    [reason, documentId],
  );
}

export async function deleteDocumentRow(
  transaction: SqlExecutor,
  documentId: string,
): Promise<void> {
  await transaction.runStatement('DELETE FROM documents WHERE id = ?', [documentId]);
}

/** The files of documents and of their pending edits. */
export async function listFilePaths(
  executor: SqlExecutor,
  scope: DocumentScope = {},
): Promise<string[]> {
  const rows = await executor.selectRows<{ filePath: string; editFilePath: string | null }>(
    `SELECT documents.file_path AS filePath,
       NULLIF(index_jobs.file_path, documents.file_path) AS editFilePath
     FROM documents LEFT JOIN index_jobs ON index_jobs.document_id = documents.id
     WHERE (?1 IS NULL OR library_id = ?1) AND (?2 IS NULL OR documents.id = ?2)`,
    [scope.libraryId ?? null, scope.documentId ?? null],
  );
  return rows.flatMap((row) =>
    row.editFilePath ? [row.filePath, row.editFilePath] : row.filePath,
  );
}

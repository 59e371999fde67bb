import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import { hasRows } from './database';

/** The drive copy of a document's file. */
export interface DriveOriginal {
  documentId: string;
  /** Null once the document is deleted. */
  driveName: string | null;
  localSha256: string;
  /** Null until the upload is known to be complete. */
  driveSha256: string | null;
  changeToken: string | null;
}

interface UploadedOriginal extends DriveOriginal {
  driveName: string;
  driveSha256: string;
}

/** `driveName` is set when an earlier upload was interrupted, or its file has disappeared. */
type PendingOriginal = Pick<DriveOriginal, 'documentId' | 'driveName'>;

const SELECT_ORIGINALS = `
  SELECT document_id AS documentId, drive_name AS driveName, local_sha256 AS localSha256,
    drive_sha256 AS driveSha256, change_token AS changeToken
  FROM drive_originals WHERE library_id = ?`;
const HAS_DRIVE_DOCUMENT = 'EXISTS (SELECT 1 FROM drive_documents WHERE id = document_id)';

export function listPendingOriginals(
  executor: SqlExecutor,
  libraryId: string,
): Promise<PendingOriginal[]> {
  return executor.selectRows(
    `SELECT id AS documentId, drive_name AS driveName
     FROM drive_documents LEFT JOIN drive_originals ON document_id = id
     WHERE drive_documents.library_id = ? AND drive_sha256 IS NULL ORDER BY byte_count`,
    [libraryId],
  );
}

export function listUploadedOriginals(
  executor: SqlExecutor,
  libraryId: string,
): Promise<UploadedOriginal[]> {
  return executor.selectRows(
    `${SELECT_ORIGINALS} AND drive_sha256 IS NOT NULL AND ${HAS_DRIVE_DOCUMENT}`,
    [libraryId],
  );
}

/** The originals whose document was deleted or has returned to Local Only. */
export function listObsoleteOriginals(
  executor: SqlExecutor,
  libraryId: string,
): Promise<DriveOriginal[]> {
  return executor.selectRows(`${SELECT_ORIGINALS} AND NOT ${HAS_DRIVE_DOCUMENT}`, [libraryId]);
}

export async function listClaimedNames(
  executor: SqlExecutor,
  libraryId: string,
): Promise<string[]> {
  const originals = await executor.selectRows<DriveOriginal>(SELECT_ORIGINALS, [libraryId]);
  return originals.flatMap((original) => original.driveName ?? []);
}

/** Precedes the upload. Returns false when the document no longer belongs in the drive. */
export async function claimDriveName(
  executor: SqlExecutor,
  documentId: string,
  driveName: string,
): Promise<boolean> {
  const rowCount = await executor.runStatement(
    `REPLACE INTO drive_originals (document_id, library_id, drive_name, local_sha256)
     SELECT id, library_id, ?, sha256 FROM drive_documents WHERE id = ?`,
    [driveName, documentId],
  );
  return rowCount > 0;
}

/** Records that the document's file was downloaded from `driveName`. */
export async function insertRestoredOriginal(
  executor: SqlExecutor,
  {
    documentId,
    driveName,
    changeToken,
  }: Pick<UploadedOriginal, 'documentId' | 'driveName' | 'changeToken'>,
): Promise<void> {
  await executor.runStatement(
    `REPLACE INTO drive_originals
       (document_id, library_id, drive_name, local_sha256, drive_sha256, change_token)
     SELECT id, library_id, ?, sha256, sha256, ? FROM documents WHERE id = ?`,
    [driveName, changeToken, documentId],
  );
}

export async function saveDriveContent(
  executor: SqlExecutor,
  documentId: string,
  { driveSha256, changeToken }: Pick<DriveOriginal, 'driveSha256' | 'changeToken'>,
): Promise<void> {
  await executor.runStatement(
    'UPDATE drive_originals SET drive_sha256 = ?, change_token = ? WHERE document_id = ?',
    [driveSha256, changeToken, documentId],
  );
}

export async function listEditedFileNames(
  executor: SqlExecutor,
  libraryId: string,
): Promise<string[]> {
  const rows = await executor.selectRows<{ fileName: string }>(
    'SELECT file_name AS fileName FROM edited_documents WHERE library_id = ? ORDER BY file_name',
    [libraryId],
  );
  return rows.map((row) => row.fileName);
}

export function hasOriginalRow(executor: SqlExecutor, documentId: string): Promise<boolean> {
  return hasRows(executor, 'SELECT 1 FROM drive_originals WHERE document_id = ?', [documentId]);
}

export async function deleteOriginalRow(executor: SqlExecutor, documentId: string): Promise<void> {
  await executor.runStatement('DELETE FROM drive_originals WHERE document_id = ?', [documentId]);
}

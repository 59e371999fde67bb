import { getIndexState, type IndexCounts } from '@/lib/libraries/index-state';
import type { Library, StorageMode } from '@/lib/libraries/library';
import type { SqlExecutor, SqlValue } from '@/lib/services/sqlite-driver';

import { hasRows } from './database';

export type NewLibrary = Pick<Library, 'id' | 'name' | 'storageMode' | 'createdAt'>;

/** In creation order. */
export function listLibraryRows(executor: SqlExecutor): Promise<Library[]> {
  return selectLibraries(executor, 'TRUE', []);
}

export async function getLibraryRow(
  executor: SqlExecutor,
  libraryId: string,
): Promise<Library | null> {
  const libraries = await selectLibraries(executor, 'libraries.id = ?', [libraryId]);
  return libraries[0] ?? null;
}

export function hasLibraryRow(executor: SqlExecutor, libraryId: string): Promise<boolean> {
  return hasRows(executor, 'SELECT 1 FROM libraries WHERE id = ?', [libraryId]);
}

export async function insertLibrary(transaction: SqlExecutor, library: NewLibrary): Promise<void> {
  await transaction.runStatement(
    'INSERT INTO libraries (id, name, storage_mode, created_at) VALUES (?, ?, ?, ?)',
    [library.id, library.name, library.storageMode, library.createdAt],
  );
}

export async function updateLibraryName(
  executor: SqlExecutor,
  libraryId: string,
  name: string,
): Promise<void> {
  await executor.runStatement('UPDATE libraries SET name = ? WHERE id = ?', [name, libraryId]);
}

export async function updateStorageMode(
  executor: SqlExecutor,
  libraryId: string,
  storageMode: StorageMode,
): Promise<void> {
  await executor.runStatement('UPDATE libraries SET storage_mode = ? WHERE id = ?', [
    storageMode,
    libraryId,
  ]);
}

export function isDriveLibrary(executor: SqlExecutor, libraryId: string): Promise<boolean> {
  return hasRows(executor, 'SELECT 1 FROM drive_libraries WHERE id = ?', [libraryId]);
}

export async function setLibraryRestoring(
  executor: SqlExecutor,
  libraryId: string,
  isRestoring: boolean,
): Promise<void> {
  await executor.runStatement('UPDATE libraries SET is_restoring = ? WHERE id = ?', [
    Number(isRestoring),
    libraryId,
  ]);
}

export function isLibraryRestoring(executor: SqlExecutor, libraryId: string): Promise<boolean> {
  return hasRows(executor, 'SELECT 1 FROM libraries WHERE id = ? AND is_restoring', [libraryId]);
}

export async function deleteLibraryRow(transaction: SqlExecutor, libraryId: string): Promise<void> {
  await transaction.runStatement('DELETE FROM libraries WHERE id = ?', [libraryId]);
}

export async function listUnerasedLibraryIds(executor: SqlExecutor): Promise<string[]> {
  const sql = 'SELECT id FROM libraries WHERE is_erasure_pending';
  return (await executor.selectRows<{ id: string }>(sql)).map((row) => row.id);
}

export async function setErasurePending(
  executor: SqlExecutor,
  libraryId: string,
  isErasurePending: boolean,
): Promise<void> {
  await executor.runStatement('UPDATE libraries SET is_erasure_pending = ? WHERE id = ?', [
    Number(isErasurePending),
    libraryId,
  ]);
}

async function selectLibraries(
  executor: SqlExecutor,
  condition: string,
  parameters: SqlValue[],
): Promise<Library[]> {
  const rows = await executor.selectRows<NewLibrary & IndexCounts>(
    `SELECT libraries.id, name, storage_mode AS storageMode, created_at AS createdAt,
       COUNT(documents.id) AS documentCount,
       COUNT(index_version) AS readyDocumentCount,
       COUNT(*) FILTER (WHERE status NOT IN ('ready', 'failed')) AS pendingDocumentCount,
       COUNT(error) FILTER (WHERE status = 'ready') AS failedRebuildCount,
       (SELECT COUNT(*) FROM edited_documents WHERE library_id = libraries.id)
         AS editedDocumentCount
     FROM libraries LEFT JOIN documents ON documents.library_id = libraries.id
     WHERE ${condition} GROUP BY libraries.id ORDER BY created_at, libraries.rowid`,
    parameters,
  );
  return rows.map((row) => {
    const { failedRebuildCount, editedDocumentCount, ...library } = row;
    return { ...library, indexState: getIndexState(row) };
  });
}

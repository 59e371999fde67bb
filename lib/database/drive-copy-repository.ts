import type { SqlExecutor } from '@/lib/services/sqlite-driver';

export type DriveCopyKind = 'manifest' | 'pages' | 'thread';

/** A library's manifest, a revision's pages or a thread. */
export interface DriveSource {
  libraryId: string;
  kind: DriveCopyKind;
  sourceId: string;
}

export interface DriveCopy extends DriveSource {
  /** Relative to the library's data directory. */
  dataPath: string;
}

const SOURCE_COLUMNS = 'library_id AS libraryId, kind, source_id AS sourceId';
const SELECT_COPIES = `SELECT ${SOURCE_COLUMNS}, data_path AS dataPath FROM drive_copies`;

/** The sources that have no copy, or a copy that is incomplete or outdated. */
export function listPendingSources(
  executor: SqlExecutor,
  libraryId: string,
): Promise<DriveSource[]> {
  return executor.selectRows(
    `SELECT ${SOURCE_COLUMNS} FROM drive_sources AS source
     WHERE library_id = ? AND
       (SELECT MIN(state = 'current') FROM drive_copies WHERE source_id = source.source_id) IS NOT 1`,
    [libraryId],
  );
}

export function listCopies(executor: SqlExecutor, libraryId: string): Promise<DriveCopy[]> {
  return executor.selectRows(`${SELECT_COPIES} WHERE library_id = ?`, [libraryId]);
}

export function listCopiesOfSource(executor: SqlExecutor, sourceId: string): Promise<DriveCopy[]> {
  return executor.selectRows(`${SELECT_COPIES} WHERE source_id = ?`, [sourceId]);
}

/** The copies whose source was deleted or has returned to Local Only. */
export function listObsoleteCopies(executor: SqlExecutor, libraryId: string): Promise<DriveCopy[]> {
  return executor.selectRows(
    `${SELECT_COPIES} WHERE library_id = ?1
       AND source_id NOT IN (SELECT source_id FROM drive_sources WHERE library_id = ?1)`,
    [libraryId],
  );
}

export async function saveCopy(
  executor: SqlExecutor,
  copy: DriveCopy,
  state: 'writing' | 'current' | 'outdated',
): Promise<void> {
  await executor.runStatement(
    'REPLACE INTO drive_copies (data_path, library_id, kind, source_id, state) VALUES (?, ?, ?, ?, ?)',
    [copy.dataPath, copy.libraryId, copy.kind, copy.sourceId, state],
  );
}

/** Leaves the copy outdated if its source changed while it was being written. */
export async function markCopyWritten(executor: SqlExecutor, copy: DriveCopy): Promise<void> {
  await executor.runStatement(
    `UPDATE drive_copies SET state = 'current' WHERE data_path = ? AND state = 'writing'`,
    [copy.dataPath],
  );
}

export async function deleteCopyRow(executor: SqlExecutor, copy: DriveCopy): Promise<void> {
  await executor.runStatement('DELETE FROM drive_copies WHERE data_path = ?', [copy.dataPath]);
}

/** The libraries in the drive, and those, deleted or local by now, that still have copies there. */
export async function listSyncedLibraryIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.selectRows<{ id: string }>(
    `SELECT id FROM drive_libraries
     UNION SELECT id FROM libraries WHERE is_restoring
     UNION SELECT library_id FROM drive_copies
     UNION SELECT library_id FROM drive_originals`,
  );
  return rows.map((row) => row.id);
}

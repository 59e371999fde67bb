import type { Database } from './database';

/** Empties the write-ahead log, whose older frames hold deleted rows. Call it after the commit. */
export function truncateWal(database: Database): Promise<void> {
  return database.executeScript('PRAGMA wal_checkpoint(TRUNCATE)');
}

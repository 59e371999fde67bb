import { DRIVE_TABLES } from './001-initial/drive-tables';
import { INDEX_TABLES } from './001-initial/index-tables';
import { LIBRARY_TABLES } from './001-initial/library-tables';
import { THREAD_TABLES } from './001-initial/thread-tables';
import { USAGE_TABLES } from './001-initial/usage-tables';

/**
 * Entry n takes the database from format version n to n + 1. A released entry is never edited:
 * a schema change appends one.
 */
export const MIGRATIONS: readonly string[] = [
  [LIBRARY_TABLES, INDEX_TABLES, THREAD_TABLES, USAGE_TABLES, DRIVE_TABLES].join('\n'),
];

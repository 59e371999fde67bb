import { copyFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import type { SqlConnection, SqliteDriver, SqlValue } from '@/lib/services/sqlite-driver';

const LEXICON_PATH = path.resolve(__dirname, '../../assets/lexicon/lexicon.db');

export const USER_DATABASE_FILE_NAME = 'ibid.db';

export function createNodeSqliteDriver(databaseDirectory: string): SqliteDriver {
  return {
    openUserDatabase: async () =>
      openNodeConnection(path.join(databaseDirectory, USER_DATABASE_FILE_NAME)),
    async openLexiconDatabase() {
      // This engine locks a file even for reading, so each process needs its own copy.
      const copyPath = path.join(databaseDirectory, 'lexicon.db');
      copyFileSync(LEXICON_PATH, copyPath);
      return openNodeConnection(copyPath);
    },
  };
}

export function openNodeConnection(databasePath: string): SqlConnection {
  // The engine's lock is a directory, which outlives a killed process.
  rmSync(`${databasePath}.lock`, { recursive: true, force: true });
  const database = new Database(databasePath);
  // WebAssembly has no shared memory, so WAL requires exclusive locking.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    executeScript: async (sql) => database.exec(sql),
    runStatement: async (sql, parameters = []) => database.run(sql, [...parameters]).changes,
    selectRows: async <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      database.all(sql, [...parameters]) as Row[],
    async closeConnection() {
      if (database.isOpen) database.close();
    },
  };
}

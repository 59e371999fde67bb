import type { SqliteDriver } from '@/lib/services/sqlite-driver';

import { createDatabase, selectFirstRow, type Database } from './database';
import { MIGRATIONS } from './migrations/migrations';

// secure_delete must be on from the first insert, or page rebalancing leaves copies of old text.
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
`;

export class NewerDatabaseError extends Error {
  constructor(formatVersion: number) {
    super(`Database formatVersion ${formatVersion} exceeds supported ${MIGRATIONS.length}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Opens and migrates the user's database. An unreadable or newer file is left unmodified. */
export async function openDatabase(driver: SqliteDriver): Promise<Database> {
  const database = createDatabase(await driver.openUserDatabase());
  try {
    const formatVersion = await getFormatVersion(database);
    if (formatVersion > MIGRATIONS.length) throw new NewerDatabaseError(formatVersion);
    await database.executeScript(CONNECTION_PRAGMAS);
    await applyMigrations(database, formatVersion);
    return database;
  } catch (error) {
    await database.closeConnection();
    throw error;
  }
}

async function getFormatVersion(database: Database): Promise<number> {
  const row = await selectFirstRow<{ user_version: number }>(database, 'PRAGMA user_version');
  return row?.user_version ?? 0;
}

async function applyMigrations(database: Database, formatVersion: number): Promise<void> {
  for (let index = formatVersion; index < MIGRATIONS.length; index++) {
    await database.runTransaction((transaction) =>
      transaction.executeScript(`${MIGRATIONS[index]}; PRAGMA user_version = ${index + 1};`),
    );
  }
}

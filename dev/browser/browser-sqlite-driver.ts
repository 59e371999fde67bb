import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { Mutex } from 'async-mutex';
import { Asset } from 'expo-asset';

import type { SqlConnection, SqliteDriver, SqlValue } from '@/lib/services/sqlite-driver';

import { ignoreNotFound, readFile, writeFile } from './opfs';

const DATABASE_PATH = 'ibid.db';

// Each save writes the whole database, so a large one is saved less often.
const MAX_SAVED_BYTES_PER_MS = 5_000;

// Metro cannot bundle this package, and would rewrite a literal `import()`.
const importModule = new Function('url', 'return import(url)');

/** The phone's SQLite version in WebAssembly. It runs in memory and is saved after each write. */
export function createBrowserSqliteDriver(): SqliteDriver {
  const pendingSqlite = loadSqlite();
  return {
    async openUserDatabase() {
      const sqlite = await pendingSqlite;
      const savedFile = await readFile(DATABASE_PATH).catch(ignoreNotFound);
      const database = openMemoryDatabase(sqlite, await savedFile?.arrayBuffer());
      return createConnection(database, createSaver(sqlite, database));
    },
    async openLexiconDatabase() {
      const response = await fetch(Asset.fromModule(require('@/assets/lexicon/lexicon.db')).uri);
      return createConnection(
        openMemoryDatabase(await pendingSqlite, await response.arrayBuffer()),
      );
    },
  };
}

async function loadSqlite(): Promise<Sqlite3Static> {
  // The library's own OPFS backend needs a worker and is not used, so its warning is noise.
  Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });
  const { default: initializeSqlite } = await importModule('/vendor/sqlite/sqlite3.mjs');
  return initializeSqlite();
}

function openMemoryDatabase(
  { oo1, capi, wasm }: Sqlite3Static,
  content: ArrayBuffer | undefined,
): Database {
  const database = new oo1.DB();
  if (!content?.byteLength) return database;
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  const pointer = wasm.allocFromTypedArray(content);
  database.checkRc(
    capi.sqlite3_deserialize(
      database,
      'main',
      pointer,
      content.byteLength,
      content.byteLength,
      flags,
    ),
  );
  return database;
}

/** Returns a function that saves the database, coalescing the calls made during a save. */
function createSaver({ capi }: Sqlite3Static, database: Database): () => void {
  const mutex = new Mutex();
  let hasUnsavedWrites = false;
  return () => {
    hasUnsavedWrites = true;
    void mutex.runExclusive(async () => {
      // Inside a transaction, the statement that ends it triggers the save.
      if (
        !hasUnsavedWrites ||
        !database.isOpen() ||
        capi.sqlite3_txn_state(database, 'main') === capi.SQLITE_TXN_WRITE
      )
        return;
      hasUnsavedWrites = false;
      const bytes = capi.sqlite3_js_db_export(database).slice();
      await writeFile(DATABASE_PATH, bytes);
      await new Promise((resolve) => setTimeout(resolve, bytes.length / MAX_SAVED_BYTES_PER_MS));
    });
  };
}

function createConnection(database: Database, saveDatabase?: () => void): SqlConnection {
  const toBinding = (parameters: readonly SqlValue[]): SqlValue[] | undefined =>
    parameters.length > 0 ? [...parameters] : undefined;
  return {
    async executeScript(sql) {
      database.exec(sql);
      saveDatabase?.();
    },
    async runStatement(sql, parameters = []) {
      database.exec(sql, { bind: toBinding(parameters) });
      saveDatabase?.();
      return database.changes();
    },
    selectRows: async <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      database.selectObjects(sql, toBinding(parameters)) as Row[],
    closeConnection: async () => database.close(),
  };
}

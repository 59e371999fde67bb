import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { openNodeConnection, USER_DATABASE_FILE_NAME } from '@/dev/node/node-sqlite-driver';
import { MIGRATIONS } from '@/lib/database/migrations/migrations';
import { NewerDatabaseError, openDatabase } from '@/lib/database/open-database';
import { startRuntime, stopRuntime } from '@/lib/runtime/runtime';
import { FaultInjector } from '@/test/faults/fault-injector';
import { createTestServices } from '@/test/support/create-test-context';
import { createLibraryRuntime } from '@/test/support/library-runtime';

async function setNewerFormatVersion(databasePath: string) {
  const connection = openNodeConnection(databasePath);
  await connection.executeScript(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  await connection.closeConnection();
}

/** Keeps the 100-byte header, which is all that the version check reads. */
function overwriteAfterHeader(databasePath: string) {
  writeFileSync(databasePath, readFileSync(databasePath).fill(0xff, 100));
}

it.each<[string, (databasePath: string) => unknown, RegExp | typeof NewerDatabaseError]>([
  ['from a newer version', setNewerFormatVersion, NewerDatabaseError],
  ['not a database', (filePath) => writeFileSync(filePath, 'x'.repeat(8_192)), /not a database/],
  ['truncated', (filePath) => truncateSync(filePath, 8_192), /malformed/],
  ['damaged after its header', overwriteAfterHeader, /malformed/],
])('refuses a file that is %s, and changes nothing', async (_, damageDatabase, expectedError) => {
  const files = { 'a.txt': 'A note.' };
  const { runtime, services, rootDirectory } = await createLibraryRuntime({ files });
  await stopRuntime(runtime);
  const databasePath = path.join(rootDirectory, USER_DATABASE_FILE_NAME);
  await damageDatabase(databasePath);
  const expectedBytes = readFileSync(databasePath);

  await expect(startRuntime(services)).rejects.toThrow(expectedError);

  expect(readFileSync(databasePath).equals(expectedBytes)).toBe(true);
  expect(await services.fileStore.listFiles()).toHaveLength(1);
});

it.each([0, 1, 2, 3])('migrates after a first launch that crashed at write %d', async (index) => {
  const { services } = createTestServices();
  const injector = new FaultInjector('crash');
  injector.failAfter(index);
  await expect(openDatabase(injector.wrapServices(services).sqliteDriver)).rejects.toThrow();

  const database = await openDatabase(services.sqliteDriver);

  const expectedRows = [{ user_version: MIGRATIONS.length }];
  expect(await database.selectRows('PRAGMA user_version')).toEqual(expectedRows);
  await database.closeConnection();
});

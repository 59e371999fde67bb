import path from 'node:path';

import { openNodeConnection } from '@/dev/node/node-sqlite-driver';
import { createDatabase } from '@/lib/database/database';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';
import { registerCleanup } from '@/test/support/test-cleanup';

async function createNoteDatabase() {
  const database = createDatabase(
    openNodeConnection(path.join(createTemporaryDirectory(), 'a.db')),
  );
  registerCleanup(() => database.closeConnection());
  await database.executeScript('CREATE TABLE notes (text)');
  return database;
}

it('keeps a concurrent statement out of a transaction that rolls back', async () => {
  const database = await createNoteDatabase();

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.runStatement(`INSERT INTO notes VALUES ('rolled back')`);
      throw new Error('Injected failure');
    }),
    database.runStatement(`INSERT INTO notes VALUES ('concurrent')`),
  ]);

  expect(await database.selectRows('SELECT text FROM notes')).toEqual([{ text: 'concurrent' }]);
});

it('rejects with the disk-full error, not with that of the ROLLBACK after it', async () => {
  const database = await createNoteDatabase();
  await database.executeScript('PRAGMA max_page_count = 3');

  const transactionResult = database.runTransaction((transaction) =>
    transaction.runStatement('INSERT INTO notes VALUES (?)', ['x'.repeat(100_000)]),
  );

  await expect(transactionResult).rejects.toThrow('disk is full');
});

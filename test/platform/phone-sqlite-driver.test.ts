import { phone } from '@/test/platform/mocks/mock-phone';

import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { openNodeConnection } from '@/dev/node/node-sqlite-driver';
import { DATABASE_DIRECTORY } from '@/platform/files/paths';
import { phoneSqliteDriver } from '@/platform/phone-sqlite-driver';

import {
  backupExcludedPaths,
  listSandboxFiles,
  reactNativeFs,
  writeSandboxFile,
} from './mocks/mock-file-system';

/** Returns the asset's download mock. */
async function bundleLexicon(version: number) {
  const assetPath = writeSandboxFile(`App Bundle/${version}.db`, '');
  const connection = openNodeConnection(assetPath);
  await connection.executeScript(`PRAGMA user_version = ${version}`);
  await connection.closeConnection();
  const downloadAsync = jest.fn(async () => ({ localUri: pathToFileURL(assetPath).href }));
  phone.asset.fromModule.mockReturnValue({ hash: `hash${version}`, downloadAsync });
  return downloadAsync;
}

async function readLexiconVersion() {
  const connection = await phoneSqliteDriver.openLexiconDatabase();
  const [row] = await connection.selectRows<{ user_version: number }>('PRAGMA user_version');
  await connection.closeConnection();
  return row.user_version;
}

describe('openUserDatabase', () => {
  test('runs statements with parameters', async () => {
    const connection = await phoneSqliteDriver.openUserDatabase();
    await connection.executeScript('CREATE TABLE notes (text)');

    expect(await connection.runStatement('INSERT INTO notes VALUES (?), (?)', ['a', 'b'])).toBe(2);
    expect(await connection.selectRows('SELECT text FROM notes WHERE text > ?', ['a'])).toEqual([
      { text: 'b' },
    ]);
  });

  test('excludes the database directory from backup', async () => {
    await phoneSqliteDriver.openUserDatabase();

    expect(backupExcludedPaths).toContain(DATABASE_DIRECTORY);
  });

  test('opens a connection that is safe to close after FTS5 use', async () => {
    await phoneSqliteDriver.openUserDatabase();

    expect(phone.sqlite.openDatabaseAsync).toHaveBeenCalledWith(
      'ibid.db',
      expect.objectContaining({ finalizeUnusedStatementsBeforeClosing: false }),
      DATABASE_DIRECTORY,
    );
  });
});

describe('openLexiconDatabase', () => {
  test('copies the asset only at the first launch', async () => {
    const downloadAsync = await bundleLexicon(1);
    await readLexiconVersion();

    expect(await readLexiconVersion()).toBe(1);
    expect(downloadAsync).toHaveBeenCalledTimes(1);
  });

  test('replaces the copy when the asset changes', async () => {
    await bundleLexicon(1);
    await readLexiconVersion();
    await bundleLexicon(2);

    expect(await readLexiconVersion()).toBe(2);
    expect(listSandboxFiles('Documents/lexicon')).toEqual(['hash2.db']);
  });

  test('repeats a copy that was interrupted', async () => {
    await bundleLexicon(1);
    jest.spyOn(reactNativeFs, 'copyFile').mockImplementationOnce(async (_sourcePath, path) => {
      writeFileSync(path, 'truncated');
      throw new Error('ENOSPC');
    });
    await expect(readLexiconVersion()).rejects.toThrow('ENOSPC');

    expect(await readLexiconVersion()).toBe(1);
  });
});

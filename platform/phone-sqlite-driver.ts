import { copyFile, exists, moveFile } from '@dr.pogodin/react-native-fs';
import { Asset } from 'expo-asset';
import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqliteDriver, SqlValue } from '@/lib/services/sqlite-driver';

import { createPrivateDirectory, deletePath } from './files/file-system';
import { convertUriToPath, DATABASE_DIRECTORY, LEXICON_DIRECTORY } from './files/paths';

const USER_DATABASE_FILE_NAME = 'ibid.db';

const OPEN_OPTIONS = {
  // With the default, closing a connection that has used FTS5 is a use-after-free.
  finalizeUnusedStatementsBeforeClosing: false,
  // A recreated Android activity must not join a transaction that the old one left open.
  useNewConnection: true,
};

export const phoneSqliteDriver: SqliteDriver = {
  async openUserDatabase() {
    await createPrivateDirectory(DATABASE_DIRECTORY);
    return openConnection(DATABASE_DIRECTORY, USER_DATABASE_FILE_NAME);
  },

  async openLexiconDatabase() {
    const asset = Asset.fromModule(require('@/assets/lexicon/lexicon.db'));
    // The name changes with the content, so only a new lexicon is copied.
    const fileName = `${asset.hash}.db`;
    const lexiconPath = `${LEXICON_DIRECTORY}/${fileName}`;
    if (!(await exists(lexiconPath))) await installLexicon(asset, lexiconPath);
    return openConnection(LEXICON_DIRECTORY, fileName);
  },
};

async function installLexicon(asset: Asset, lexiconPath: string): Promise<void> {
  // In a release build this reads the app bundle, not the network.
  const { localUri } = await asset.downloadAsync();
  if (localUri === null) throw new Error(`Asset ${asset.name} has no localUri after its download`);

  await deletePath(LEXICON_DIRECTORY);
  await createPrivateDirectory(LEXICON_DIRECTORY);
  // An interrupted copy must not leave a truncated file at lexiconPath.
  const partialPath = `${lexiconPath}.partial`;
  await copyFile(convertUriToPath(localUri), partialPath);
  await moveFile(partialPath, lexiconPath);
}

async function openConnection(directory: string, fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName, OPEN_OPTIONS, directory);
  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters = []) =>
      (await database.runAsync(sql, [...parameters])).changes,
    selectRows: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      database.getAllAsync<Row>(sql, [...parameters]),
    closeConnection: () => database.closeAsync(),
  };
}

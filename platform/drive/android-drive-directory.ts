import { Mutex } from 'async-mutex';
import { Directory, File } from 'expo-file-system';

import { getNameKey } from '@/lib/drive/drive-names';
import type { TimerSource } from '@/lib/services/clock';
import type { DriveDirectory, DriveEntry, DriveStatus } from '@/lib/services/drive-directory';
import type { KeyValueStore } from '@/lib/services/key-value-store';
import {
  DIRECTORY_MIME_TYPE,
  getContentResolverModule,
  type ContentDescription,
} from '@/modules/content-resolver';
import { prepareStorePath, runWithTemporaryFile } from '@/platform/files/file-system';
import { convertPathToUri, resolveStorePath } from '@/platform/files/paths';
import { getErrorCode } from '@/platform/get-error-code';

import { DocumentTree } from './document-tree';

const TREE_URI_KEY = 'driveTreeUri';
const APP_DIRECTORY_NAME = 'Ibid';
const TEXT_FILE_NAME = 'drive-text';

/** An `Ibid` directory inside the directory that the user grants in the system picker. */
export function createAndroidDriveDirectory(
  keyValueStore: KeyValueStore,
  clock: TimerSource,
): DriveDirectory {
  // Two concurrent writes would each create the missing parent directory.
  const mutex = new Mutex();

  async function describeRoot(): Promise<ContentDescription | null> {
    const treeUri = await keyValueStore.getItem(TREE_URI_KEY);
    return treeUri === null ? null : getContentResolverModule().describeTreeRoot(treeUri);
  }

  async function getStatus(): Promise<DriveStatus> {
    try {
      return (await describeRoot()) ? 'available' : 'notConnected';
    } catch {
      return 'unavailable';
    }
  }

  function runAtPath<Value>(
    drivePath: string,
    operation: (tree: DocumentTree, path: string) => Promise<Value>,
  ): Promise<Value> {
    return mutex.runExclusive(async () => {
      const root = await describeRoot();
      if (!root) throw new Error(`${TREE_URI_KEY} is not set: connectDrive has not succeeded`);
      // On a new phone, the user may pick either the Ibid directory or its parent.
      const isAppDirectory = getNameKey(root.name) === getNameKey(APP_DIRECTORY_NAME);
      const prefix = isAppDirectory ? '' : `${APP_DIRECTORY_NAME}/`;
      return operation(new DocumentTree(root.uri, clock), prefix + drivePath);
    });
  }

  function copyToDrive(localPath: string, drivePath: string): Promise<void> {
    return runAtPath(drivePath, (tree, path) => tree.writeFile(path, convertPathToUri(localPath)));
  }

  function copyFromDrive(drivePath: string, localPath: string): Promise<void> {
    return runAtPath(drivePath, (tree, path) => tree.readFile(path, convertPathToUri(localPath)));
  }

  return {
    getStatus,
    async connectDrive() {
      if ((await getStatus()) === 'available') return 'available';
      const treeUri = await pickTreeUri();
      if (treeUri !== null) await keyValueStore.setItem(TREE_URI_KEY, treeUri);
      return getStatus();
    },
    listEntries: (drivePath) =>
      runAtPath(drivePath, async (tree, path) => (await tree.listDocuments(path)).map(createEntry)),
    uploadFile: async (filePath, drivePath) => copyToDrive(resolveStorePath(filePath), drivePath),
    downloadFile: async (drivePath, filePath) =>
      copyFromDrive(drivePath, await prepareStorePath(filePath)),
    readText: (drivePath) =>
      runWithTemporaryFile(TEXT_FILE_NAME, async (localPath) => {
        await copyFromDrive(drivePath, localPath);
        return new File(convertPathToUri(localPath)).text();
      }),
    writeText: (drivePath, text) =>
      runWithTemporaryFile(TEXT_FILE_NAME, (localPath) => {
        new File(convertPathToUri(localPath)).write(text);
        return copyToDrive(localPath, drivePath);
      }),
    deleteEntry: (drivePath) => runAtPath(drivePath, (tree, path) => tree.deleteDocument(path)),
  };
}

/** Returns null when the user cancels. The picker persists the permission grant. */
async function pickTreeUri(): Promise<string | null> {
  try {
    return (await Directory.pickDirectoryAsync()).uri;
  } catch (error) {
    if (getErrorCode(error) === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

function createEntry({ name, mimeType, byteCount, modifiedAtMs }: ContentDescription): DriveEntry {
  return {
    name,
    isDirectory: mimeType === DIRECTORY_MIME_TYPE,
    changeToken: modifiedAtMs ? `${byteCount}:${modifiedAtMs}` : null,
  };
}

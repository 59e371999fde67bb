import { exists, mkdir, readDir, unlink, type ReadDirResItemT } from '@dr.pogodin/react-native-fs';

import { resolveStorePath, splitPath, TEMPORARY_DIRECTORY } from './paths';

let temporaryDirectoryCount = 0;

/** Creates `path` if it is missing, and excludes it and its content from iCloud backup. */
export function createPrivateDirectory(path: string): Promise<void> {
  return mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

/** Returns no entries when `path` does not exist. */
export async function listDirectory(path: string): Promise<ReadDirResItemT[]> {
  return (await exists(path)) ? readDir(path) : [];
}

/** Deletes a file, or a directory recursively. Succeeds when `path` does not exist. */
export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

/** Returns the absolute path of `filePath`, free for a copy: iOS never copies over a file. */
export async function prepareStorePath(filePath: string): Promise<string> {
  const path = resolveStorePath(filePath);
  await createPrivateDirectory(splitPath(path).directory);
  await deletePath(path);
  return path;
}

/** Returns an empty directory. If the caller does not delete it, the next launch does. */
export async function createTemporaryDirectory(): Promise<string> {
  temporaryDirectoryCount += 1;
  const directory = `${TEMPORARY_DIRECTORY}/${Date.now()}-${temporaryDirectoryCount}`;
  await createPrivateDirectory(directory);
  return directory;
}

/** Calls `operation` with an unused path that ends in `fileName`, and then deletes the file. */
export async function runWithTemporaryFile<Value>(
  fileName: string,
  operation: (path: string) => Promise<Value>,
): Promise<Value> {
  const directory = await createTemporaryDirectory();
  try {
    return await operation(`${directory}/${fileName}`);
  } finally {
    await deletePath(directory);
  }
}

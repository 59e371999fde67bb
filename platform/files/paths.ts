import { CachesDirectoryPath, DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';

const FILE_URI_PREFIX = 'file://';

export const STORE_DIRECTORY = `${DocumentDirectoryPath}/imported-files`;
export const DATABASE_DIRECTORY = `${DocumentDirectoryPath}/database`;
export const LEXICON_DIRECTORY = `${DocumentDirectoryPath}/lexicon`;
export const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/temporary-files`;

/** Returns the absolute path of a FileStore's `filePath`. */
export function resolveStorePath(filePath: string): string {
  if (filePath.split('/').some((segment) => ['', '.', '..'].includes(segment))) {
    throw new Error(`filePath "${filePath}" does not name a file inside STORE_DIRECTORY`);
  }
  return `${STORE_DIRECTORY}/${filePath}`;
}

/** `directory` is empty when `path` has one segment. */
export function splitPath(path: string): { directory: string; name: string } {
  const segments = path.split('/');
  return { directory: segments.slice(0, -1).join('/'), name: segments[segments.length - 1] };
}

export function convertPathToUri(path: string): string {
  return FILE_URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_URI_PREFIX.length));
}

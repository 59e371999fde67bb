import { hash, stat } from '@dr.pogodin/react-native-fs';
import { File, FileMode } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';

import type { ByteRange, FileStore } from '@/lib/services/file-store';

import { deletePath, listDirectory, prepareStorePath } from './file-system';
import type { IncomingFiles } from './incoming-files';
import { convertPathToUri, resolveStorePath, STORE_DIRECTORY, TEMPORARY_DIRECTORY } from './paths';

export function createPhoneFileStore(incomingFiles: IncomingFiles): FileStore {
  return {
    copyIncomingFile: async (file, filePath) =>
      incomingFiles.copyToPath(file, await prepareStorePath(filePath)),
    releaseIncomingFile: (file) => incomingFiles.releaseFile(file),
    async deleteTemporaryFiles() {
      await deletePath(TEMPORARY_DIRECTORY);
      await incomingFiles.deleteAbandonedCopies();
    },
    // react-native-fs returns Base64, and decoding it would block the JavaScript thread.
    async readBytes(filePath, range) {
      const file = new File(convertPathToUri(resolveStorePath(filePath)));
      return range ? readRange(file, range) : file.bytes();
    },
    getByteCount: async (filePath) => (await stat(resolveStorePath(filePath))).size,
    hashFile: async (filePath) => hash(resolveStorePath(filePath), 'sha256'),
    listFiles: () => listRelativePaths(STORE_DIRECTORY),
    deleteFile: async (filePath) => deletePath(resolveStorePath(filePath)),
    // getFSInfo and Paths.availableDiskSpace include the blocks that Android reserves for the
    // system, so a full disk would not read as full, and omit the space that iOS purges on demand.
    getFreeByteCount: getFreeDiskStorageAsync,
    getFileUri: async (filePath) => convertPathToUri(resolveStorePath(filePath)),
  };
}

function readRange(file: File, { startByte, endByte }: ByteRange): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    const byteCount = Math.min(endByte, file.size) - startByte;
    if (byteCount <= 0) return new Uint8Array();
    handle.offset = startByte;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

async function listRelativePaths(directory: string): Promise<string[]> {
  const paths: string[] = [];
  for (const entry of await listDirectory(directory)) {
    if (entry.isDirectory()) {
      for (const path of await listRelativePaths(entry.path)) paths.push(`${entry.name}/${path}`);
    } else {
      paths.push(entry.name);
    }
  }
  return paths;
}

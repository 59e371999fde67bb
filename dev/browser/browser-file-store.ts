import type { FileStore } from '@/lib/services/file-store';

import { deleteEntry, listHandles, readFile, writeFile } from './opfs';

const ROOT_DIRECTORY = 'files';

export async function hashBlob(blob: Blob): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', await blob.arrayBuffer());
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function createBrowserFileStore(): FileStore {
  const objectUrls = new Map<string, string>();
  const readStoredFile = (filePath: string): Promise<File> =>
    readFile(`${ROOT_DIRECTORY}/${filePath}`);
  return {
    copyIncomingFile: async (file, filePath) =>
      writeFile(`${ROOT_DIRECTORY}/${filePath}`, await (await fetch(file.uri)).blob()),
    releaseIncomingFile: async (file) => URL.revokeObjectURL(file.uri),
    // A browser's picker makes no temporary copies.
    deleteTemporaryFiles: async () => {},
    async readBytes(filePath, range) {
      const file = await readStoredFile(filePath);
      return new Uint8Array(await file.slice(range?.startByte, range?.endByte).arrayBuffer());
    },
    getByteCount: async (filePath) => (await readStoredFile(filePath)).size,
    hashFile: async (filePath) => hashBlob(await readStoredFile(filePath)),
    listFiles: () => listFilePaths(''),
    deleteFile: (filePath) => deleteEntry(`${ROOT_DIRECTORY}/${filePath}`),
    async getFreeByteCount() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    async getFileUri(filePath) {
      const objectUrl =
        objectUrls.get(filePath) ?? URL.createObjectURL(await readStoredFile(filePath));
      objectUrls.set(filePath, objectUrl);
      return objectUrl;
    },
  };
}

async function listFilePaths(prefix: string): Promise<string[]> {
  const handles = await listHandles(`${ROOT_DIRECTORY}/${prefix}`);
  const paths = handles.map(({ kind, name }) =>
    kind === 'file' ? [prefix + name] : listFilePaths(`${prefix}${name}/`),
  );
  return (await Promise.all(paths)).flat();
}

import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

import type { FileStore, IncomingFile } from '@/lib/services/file-store';

/** In Node, every `uri` is an absolute path. */
export function createIncomingFile(sourcePath: string): IncomingFile {
  return {
    uri: path.resolve(sourcePath),
    fileName: path.basename(sourcePath),
    byteCount: statSync(sourcePath).size,
  };
}

export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (filePath: string): string => path.join(rootDirectory, filePath);
  return {
    async copyIncomingFile(file, filePath) {
      await fs.mkdir(path.dirname(resolvePath(filePath)), { recursive: true });
      await fs.copyFile(file.uri, resolvePath(filePath));
    },
    // Incoming files are originals, and this store creates no temporary files.
    releaseIncomingFile: async () => {},
    deleteTemporaryFiles: async () => {},
    async readBytes(filePath, range) {
      const handle = await fs.open(resolvePath(filePath));
      try {
        const { size } = await handle.stat();
        const startByte = Math.min(range?.startByte ?? 0, size);
        const bytes = new Uint8Array(Math.min(range?.endByte ?? size, size) - startByte);
        await handle.read(bytes, 0, bytes.length, startByte);
        return bytes;
      } finally {
        await handle.close();
      }
    },
    getByteCount: async (filePath) => (await fs.stat(resolvePath(filePath))).size,
    hashFile: async (filePath) =>
      createHash('sha256')
        .update(await fs.readFile(resolvePath(filePath)))
        .digest('hex'),
    async listFiles() {
      const entries = await fs.readdir(rootDirectory, { recursive: true, withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => path.relative(rootDirectory, path.join(entry.parentPath, entry.name)));
    },
    deleteFile: (filePath) => fs.rm(resolvePath(filePath), { force: true }),
    async getFreeByteCount() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    getFileUri: async (filePath) => resolvePath(filePath),
  };
}

import { createTimeSlicer } from '@/lib/async/time-slicer';
import type { DriveOriginal } from '@/lib/database/drive-original-repository';
import type { StoredFile } from '@/lib/documents/stored-file';
import { discardFiles } from '@/lib/importing/discard-files';
import type { DriveEntry } from '@/lib/services/drive-directory';
import type { FileStore } from '@/lib/services/file-store';

import type { DriveContext } from './drive-context';
import { getOriginalPath } from './drive-layout';

const COMPARISON_BYTE_COUNT = 256 * 1024;

/** Downloads the file only if the ledger has no hash for its current changeToken. */
export async function getDriveSha256(
  context: DriveContext,
  original: DriveOriginal,
  entry: DriveEntry,
): Promise<string> {
  const isUnchanged = entry.changeToken !== null && entry.changeToken === original.changeToken;
  if (isUnchanged && original.driveSha256 !== null) return original.driveSha256;
  return inspectDownload(context, entry, (filePath) =>
    context.services.fileStore.hashFile(filePath),
  );
}

/** `truncated`: `entry` holds only the beginning of `file`, as after an interrupted upload. */
export function compareWithFile(
  context: DriveContext,
  entry: DriveEntry,
  file: StoredFile,
): Promise<'identical' | 'truncated' | 'different'> {
  const { fileStore } = context.services;
  return inspectDownload(context, entry, async (downloadPath) => {
    if ((await fileStore.hashFile(downloadPath)) === file.sha256) return 'identical';
    return (await isFilePrefix(fileStore, downloadPath, file.filePath)) ? 'truncated' : 'different';
  });
}

async function isFilePrefix(
  fileStore: FileStore,
  prefixPath: string,
  filePath: string,
): Promise<boolean> {
  const byteCount = await fileStore.getByteCount(prefixPath);
  const timeSlicer = createTimeSlicer();
  for (let startByte = 0; startByte < byteCount; startByte += COMPARISON_BYTE_COUNT) {
    const range = { startByte, endByte: startByte + COMPARISON_BYTE_COUNT };
    const prefixBytes = await fileStore.readBytes(prefixPath, range);
    const fileBytes = await fileStore.readBytes(filePath, range);
    if (prefixBytes.some((byte, index) => byte !== fileBytes[index])) return false;
    await timeSlicer.yieldIfDue();
  }
  return true;
}

async function inspectDownload<Value>(
  context: DriveContext,
  entry: DriveEntry,
  inspectFile: (filePath: string) => Promise<Value>,
): Promise<Value> {
  const { createUuid, driveDirectory } = context.services;
  const filePath = createUuid();
  try {
    await driveDirectory.downloadFile(getOriginalPath(context, entry.name), filePath);
    return await inspectFile(filePath);
  } finally {
    await discardFiles(context, [filePath]);
  }
}

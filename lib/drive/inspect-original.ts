import type { DriveOriginal } from '@/lib/database/drive-original-repository';
import type { StoredFile } from '@/lib/documents/stored-file';
import { discardFiles } from '@/lib/importing/discard-files';
import type { DriveEntry } from '@/lib/services/drive-directory';

import { getOriginalPath, type DriveContext } from './drive-layout';

const COMPARISON_BYTE_COUNT = 256 * 1024;

/** Downloads the file only if its change token does not vouch for the hash in the ledger. */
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

/** True when `entry` holds all of `file` or, as after an interrupted upload, its beginning. */
export function isUploadOfFile(
  context: DriveContext,
  entry: DriveEntry,
  file: StoredFile,
): Promise<boolean> {
  const { fileStore } = context.services;
  return inspectDownload(context, entry, async (downloadPath) => {
    const byteCount = await fileStore.getByteCount(downloadPath);
    if (byteCount >= file.byteCount)
      return (await fileStore.hashFile(downloadPath)) === file.sha256;

    for (let startByte = 0; startByte < byteCount; startByte += COMPARISON_BYTE_COUNT) {
      const range = { startByte, endByte: startByte + COMPARISON_BYTE_COUNT };
      const driveBytes = await fileStore.readBytes(downloadPath, range);
      const localBytes = await fileStore.readBytes(file.filePath, range);
      if (driveBytes.some((byte, index) => byte !== localBytes[index])) return false;
    }
    return true;
  });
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

import { createFilePath } from '@/lib/documents/file-names';
import type { StoredFile } from '@/lib/documents/stored-file';
import { discardFiles } from '@/lib/importing/discard-files';
import { assertFreeSpace } from '@/lib/importing/disk-space';
import { inspectFile } from '@/lib/importing/inspect-file';
import type { DriveEntry } from '@/lib/services/drive-directory';

import type { DriveContext } from './drive-context';
import { getOriginalPath } from './drive-layout';

/** Copies `entry` into the FileStore. Returns null if an import would refuse its format or size. */
export async function downloadOriginal(
  context: DriveContext,
  entry: DriveEntry,
  fileName: string,
): Promise<StoredFile | null> {
  const { createUuid, driveDirectory, fileStore } = context.services;
  const filePath = createFilePath(createUuid(), fileName);
  let file: StoredFile | null = null;
  try {
    await assertFreeSpace(fileStore, 0);
    await driveDirectory.downloadFile(getOriginalPath(context, entry.name), filePath);
    const inspection = await inspectFile(fileStore, { filePath, fileName });
    if (inspection.kind === 'accepted') file = inspection.file;
    return file;
  } finally {
    if (!file) await discardFiles(context, [filePath]);
  }
}

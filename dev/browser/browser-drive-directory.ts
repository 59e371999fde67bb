import { createStandInDriveStatus } from '@/dev/stand-ins/stand-in-drive-status';
import type { StandInOptionsStore } from '@/dev/stand-ins/stand-in-options';
import type { DriveDirectory, DriveEntry } from '@/lib/services/drive-directory';

import { deleteEntry, listHandles, readFile, writeFile } from './opfs';

const DRIVE_DIRECTORY = 'drive';
const FILE_STORE_DIRECTORY = 'files';

/** A directory of the origin private file system stands in for the drive. */
export function createBrowserDriveDirectory(options: StandInOptionsStore): DriveDirectory {
  const { assertAvailable, ...statusMethods } = createStandInDriveStatus(options);
  function resolvePath(drivePath: string): string {
    assertAvailable();
    return `${DRIVE_DIRECTORY}/${drivePath}`;
  }

  return {
    ...statusMethods,
    async listEntries(drivePath) {
      const directoryPath = resolvePath(drivePath);
      const handles = (await hasEntry(directoryPath)) ? await listHandles(directoryPath) : [];
      return Promise.all(handles.map(readEntry));
    },
    uploadFile: async (filePath, drivePath) =>
      writeFile(resolvePath(drivePath), await readFile(`${FILE_STORE_DIRECTORY}/${filePath}`)),
    downloadFile: async (drivePath, filePath) =>
      writeFile(`${FILE_STORE_DIRECTORY}/${filePath}`, await readFile(resolvePath(drivePath))),
    readText: async (drivePath) => (await readFile(resolvePath(drivePath))).text(),
    writeText: async (drivePath, text) => writeFile(resolvePath(drivePath), text),
    async deleteEntry(drivePath) {
      if (await hasEntry(resolvePath(drivePath))) await deleteEntry(resolvePath(drivePath));
    },
  };
}

/** The opfs functions create missing directories, which a listing or a deletion must not do. */
async function hasEntry(entryPath: string): Promise<boolean> {
  let parentPath = '';
  for (const name of entryPath.split('/').filter(Boolean)) {
    if (!(await listHandles(parentPath)).some((handle) => handle.name === name)) return false;
    parentPath += `/${name}`;
  }
  return true;
}

async function readEntry(handle: FileSystemHandle): Promise<DriveEntry> {
  const { name } = handle;
  if (!(handle instanceof FileSystemFileHandle)) {
    return { name, isDirectory: true, changeToken: null };
  }
  const { lastModified, size } = await handle.getFile();
  return { name, isDirectory: false, changeToken: `${lastModified}:${size}` };
}

import { findUnusedName } from '@/lib/documents/file-names';
import type { DriveDirectory } from '@/lib/services/drive-directory';

import { DATA_DIRECTORY_NAME, LIBRARY_ID_PATTERN } from './drive-layout';
import { getNameKey, sanitizeDriveName } from './drive-names';

/**
 * Maps each libraryId in the drive to its directory. The name is looked up and not stored, so the
 * user can rename the directory, and the database keeps no name of a deleted library.
 */
export async function locateLibraries(drive: DriveDirectory): Promise<Map<string, string>> {
  const directories = (await drive.listEntries(''))
    .filter((entry) => entry.isDirectory)
    .map((entry) => entry.name)
    // A duplicate that the user made, such as `Lease copy`, has the longer name, and is left alone.
    .sort((first, second) => first.length - second.length || first.localeCompare(second));

  const directoriesByLibraryId = new Map<string, string>();
  for (const directory of directories) {
    for (const { name } of await drive.listEntries(`${directory}/${DATA_DIRECTORY_NAME}`)) {
      if (LIBRARY_ID_PATTERN.test(name) && !directoriesByLibraryId.has(name)) {
        directoriesByLibraryId.set(name, directory);
      }
    }
  }
  return directoriesByLibraryId;
}

export async function chooseDirectoryName(
  drive: DriveDirectory,
  libraryName: string,
): Promise<string> {
  const takenKeys = new Set((await drive.listEntries('')).map((entry) => getNameKey(entry.name)));
  return findUnusedName(sanitizeDriveName(libraryName), (name) => takenKeys.has(getNameKey(name)));
}

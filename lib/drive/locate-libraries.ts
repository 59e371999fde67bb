import { findUnusedName } from '@/lib/documents/file-names';
import type { AppContext } from '@/lib/runtime/app-context';
import type { DriveDirectory } from '@/lib/services/drive-directory';

import { readLatestManifest } from './data-files';
import type { LocatedContext } from './drive-context';
import { listLibraryIds } from './drive-listings';
import { getNameKey, sanitizeDriveName } from './drive-names';

/**
 * Maps each libraryId in the drive to its directory. The name is looked up and not stored, so the
 * user can rename the directory, and the database keeps no name of a deleted library.
 */
export async function locateLibraries(context: AppContext): Promise<Map<string, string>> {
  const drive = context.services.driveDirectory;
  const directories = (await drive.listEntries(''))
    .filter((entry) => entry.isDirectory)
    .map((entry) => entry.name)
    // Of a renamed directory and its duplicate, such as `Lease copy`, the shorter name is used.
    .sort((first, second) => first.length - second.length || first.localeCompare(second));

  const directoriesByLibraryId = new Map<string, string>();
  for (const directory of directories) {
    for (const libraryId of await listLibraryIds(drive, directory)) {
      const isFirstMatch = !directoriesByLibraryId.has(libraryId);
      if (isFirstMatch || (await isNamedInManifest({ ...context, libraryId, directory }))) {
        directoriesByLibraryId.set(libraryId, directory);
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

/** False for a duplicate that the user made, which Ibid must neither change nor remove. */
async function isNamedInManifest(context: LocatedContext): Promise<boolean> {
  const manifest = await readLatestManifest(context);
  return manifest !== null && getNameKey(manifest.directory) === getNameKey(context.directory);
}

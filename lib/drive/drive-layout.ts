import type { DriveCopy, DriveCopyKind, DriveSource } from '@/lib/database/drive-copy-repository';

import type { DriveLocation } from './drive-context';

// docs/storage.md shows the resulting directory tree.
export const DATA_DIRECTORY_NAME = 'Ibid data';
export const RECORD_DIRECTORY = 'documents';
export const COPY_DIRECTORIES: Record<DriveCopyKind, string> = {
  manifest: 'library',
  pages: 'pages',
  thread: 'threads',
};

export function getOriginalPath({ directory }: DriveLocation, driveName: string): string {
  return `${directory}/${driveName}`;
}

export function getDataPath(location: DriveLocation, ...segments: string[]): string {
  return [location.directory, DATA_DIRECTORY_NAME, location.libraryId, ...segments].join('/');
}

export function getRecordPath(location: DriveLocation, documentId: string): string {
  return getDataPath(location, RECORD_DIRECTORY, `${documentId}.json`);
}

/** A changeable source gets a new file for each write, so two phones never write the same one. */
export function createCopy(source: DriveSource, copyId: string): DriveCopy {
  const name = source.kind === 'pages' ? source.sourceId : `${source.sourceId}.${copyId}.json`;
  return { ...source, dataPath: `${COPY_DIRECTORIES[source.kind]}/${name}` };
}

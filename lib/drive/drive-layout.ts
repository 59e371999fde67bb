import type { DriveCopy, DriveCopyKind, DriveSource } from '@/lib/database/drive-copy-repository';
import type { ImportQueue } from '@/lib/importing/import-queue';
import type { AppContext } from '@/lib/runtime/app-context';
import type { DriveEntry } from '@/lib/services/drive-directory';

// docs/storage.md shows the resulting directory tree.
export const DATA_DIRECTORY_NAME = 'Ibid data';
export const RECORD_DIRECTORY = 'documents';
export const COPY_DIRECTORIES: Record<DriveCopyKind, string> = {
  manifest: 'library',
  pages: 'pages',
  thread: 'threads',
};

const UUID = '[0-9a-f-]{36}';
export const LIBRARY_ID_PATTERN = new RegExp(`^${UUID}$`);
const RECORD_NAME_PATTERN = new RegExp(`^(${UUID})\\.json$`);
// A drive that resolves a conflict appends to the name, as in `a 2.json`.
const JSON_COPY_NAME_PATTERN = new RegExp(`^(${UUID})\\.${UUID}[^/]*\\.json$`);
const PAGES_COPY_NAME_PATTERN = new RegExp(`^(${UUID}\\.[0-9a-f]{64})$`);

interface DriveLocation {
  libraryId: string;
  /** The directory of the originals, in the drive's root. The user may rename it. */
  directory: string;
}

export interface LocatedContext extends AppContext, DriveLocation {}

/** The first parameter of the long operations on one library's directory. */
export interface DriveContext extends LocatedContext {
  importQueue: ImportQueue;
  signal: AbortSignal;
}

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

/** The entries beside the data directory, by their composed (NFC) name. */
export async function listOriginalEntries(
  context: LocatedContext,
): Promise<Map<string, DriveEntry>> {
  const entries = await context.services.driveDirectory.listEntries(context.directory);
  return new Map(entries.map((entry) => [entry.name.normalize('NFC'), entry]));
}

/** Returns null when the file is missing or a directory has taken its name. */
export function findFileEntry(
  entries: Map<string, DriveEntry>,
  driveName: string,
): DriveEntry | null {
  const entry = entries.get(driveName);
  return entry && !entry.isDirectory ? entry : null;
}

/** The documents that have a record in the drive, from any phone. */
export async function listRecordedDocumentIds(context: LocatedContext): Promise<Set<string>> {
  const names = await listDataNames(context, RECORD_DIRECTORY);
  return new Set(names.flatMap((name) => RECORD_NAME_PATTERN.exec(name)?.[1] ?? []));
}

/** The copies of one kind that are in the drive, from any phone. */
export async function listCopiesInDrive(
  context: LocatedContext,
  kind: DriveCopyKind,
): Promise<DriveCopy[]> {
  const pattern = kind === 'pages' ? PAGES_COPY_NAME_PATTERN : JSON_COPY_NAME_PATTERN;
  const names = await listDataNames(context, COPY_DIRECTORIES[kind]);
  return names.flatMap((name) => {
    const sourceId = pattern.exec(name)?.[1];
    const dataPath = `${COPY_DIRECTORIES[kind]}/${name}`;
    return sourceId ? { libraryId: context.libraryId, kind, sourceId, dataPath } : [];
  });
}

export async function listDataNames(context: LocatedContext, dataPath: string): Promise<string[]> {
  const entries = await context.services.driveDirectory.listEntries(getDataPath(context, dataPath));
  return entries.map((entry) => entry.name);
}

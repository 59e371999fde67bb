import {
  listCopies,
  type DriveCopy,
  type DriveCopyKind,
} from '@/lib/database/drive-copy-repository';
import type { DriveDirectory, DriveEntry } from '@/lib/services/drive-directory';

import type { LocatedContext } from './drive-context';
import {
  COPY_DIRECTORIES,
  DATA_DIRECTORY_NAME,
  getDataPath,
  RECORD_DIRECTORY,
} from './drive-layout';

const UUID = '[0-9a-f-]{36}';
const LIBRARY_ID_PATTERN = new RegExp(`^${UUID}$`);
const RECORD_NAME_PATTERN = new RegExp(`^(${UUID})\\.json$`);
// A drive that resolves a conflict appends to the name, as in `a 2.json`.
const JSON_COPY_NAME_PATTERN = new RegExp(`^(${UUID})\\.${UUID}[^/]*\\.json$`);
const PAGES_COPY_NAME_PATTERN = new RegExp(`^(${UUID}\\.[0-9a-f]{64})$`);

/** The libraries that have a data directory in `directory`. */
export async function listLibraryIds(drive: DriveDirectory, directory: string): Promise<string[]> {
  const entries = await drive.listEntries(`${directory}/${DATA_DIRECTORY_NAME}`);
  return entries.map((entry) => entry.name).filter((name) => LIBRARY_ID_PATTERN.test(name));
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

/** The copies in the drive that this phone has neither written nor restored. */
export async function listUnknownCopies(
  context: LocatedContext,
  kind: DriveCopyKind,
): Promise<DriveCopy[]> {
  const knownCopies = await listCopies(context.database, context.libraryId);
  const knownPaths = new Set(knownCopies.map((copy) => copy.dataPath));
  return (await listCopiesInDrive(context, kind)).filter((copy) => !knownPaths.has(copy.dataPath));
}

export async function listDataNames(context: LocatedContext, dataPath: string): Promise<string[]> {
  const entries = await context.services.driveDirectory.listEntries(getDataPath(context, dataPath));
  return entries.map((entry) => entry.name);
}

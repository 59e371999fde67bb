import { attemptEach } from '@/lib/async/attempt-each';
import {
  listCopiesOfSource,
  listPendingSources,
  markCopyWritten,
  saveCopy,
  type DriveCopy,
  type DriveCopyKind,
  type DriveSource,
} from '@/lib/database/drive-copy-repository';
import { getLibraryRow, isDriveLibrary } from '@/lib/database/library-repository';
import { exportThreadArchive } from '@/lib/threads/thread-archive';
import { getThread } from '@/lib/threads/thread-operations';

import { writeDataFile } from './data-files';
import type { DriveContext } from './drive-context';
import { createCopy, getDataPath } from './drive-layout';
import { writePageCopy } from './page-copies';
import { removeCopy } from './remove-copies';

type CopyWriter = (context: DriveContext, copy: DriveCopy) => Promise<void>;

const COPY_WRITERS: Record<DriveCopyKind, CopyWriter> = {
  manifest: writeManifestCopy,
  pages: writePageCopy,
  thread: writeThreadCopy,
};

/** Writes a copy of each source of that kind that has no current one. */
export async function uploadCopies(context: DriveContext, kind: DriveCopyKind): Promise<void> {
  const sources = await listPendingSources(context.database, context.libraryId);
  const sourcesOfKind = sources.filter((source) => source.kind === kind);
  await attemptEach(sourcesOfKind, context.signal, (source) => uploadCopy(context, source));
}

/** Earlier copies are removed only once the new one is complete. */
async function uploadCopy(context: DriveContext, source: DriveSource): Promise<void> {
  const { database, services, libraryId } = context;
  // The library may have returned to Local Only since the sources were listed.
  if (!(await isDriveLibrary(database, libraryId))) return;

  const copy = createCopy(source, services.createUuid());
  await saveCopy(database, copy, 'writing');
  await COPY_WRITERS[copy.kind](context, copy);
  await markCopyWritten(database, copy);

  for (const earlierCopy of await listCopiesOfSource(database, source.sourceId)) {
    if (earlierCopy.dataPath !== copy.dataPath) await removeCopy(context, earlierCopy);
  }
}

async function writeManifestCopy(context: DriveContext, copy: DriveCopy): Promise<void> {
  const { clock, driveDirectory } = context.services;
  const library = await getLibraryRow(context.database, copy.sourceId);
  if (!library) return;
  await writeDataFile(driveDirectory, getDataPath(context, copy.dataPath), {
    name: library.name,
    directory: context.directory,
    createdAt: library.createdAt,
    savedAt: clock.getCurrentDate().toISOString(),
  });
}

async function writeThreadCopy(context: DriveContext, copy: DriveCopy): Promise<void> {
  if (!(await getThread(context, copy.sourceId))) return;
  const archiveText = await exportThreadArchive(context, copy.sourceId);
  await context.services.driveDirectory.writeText(getDataPath(context, copy.dataPath), archiveText);
}

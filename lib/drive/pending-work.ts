import {
  listCopies,
  listObsoleteCopies,
  listPendingSources,
  type DriveCopy,
  type DriveCopyKind,
} from '@/lib/database/drive-copy-repository';
import {
  listObsoleteOriginals,
  listPendingOriginals,
} from '@/lib/database/drive-original-repository';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import { listCopiesInDrive, type LocatedContext } from './drive-layout';

export async function hasPendingUploads(
  executor: SqlExecutor,
  libraryId: string,
): Promise<boolean> {
  return (
    (await listPendingOriginals(executor, libraryId)).length > 0 ||
    (await listPendingSources(executor, libraryId)).length > 0
  );
}

export async function hasObsoleteCopies(
  executor: SqlExecutor,
  libraryId: string,
): Promise<boolean> {
  return (
    (await listObsoleteOriginals(executor, libraryId)).length > 0 ||
    (await listObsoleteCopies(executor, libraryId)).length > 0
  );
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

import {
  getLibraryRow,
  insertLibrary,
  listLibraryRows,
  updateLibraryName,
  type NewLibrary,
} from '@/lib/database/library-repository';
import { requestDriveAccess, type DriveAccessFailureReason } from '@/lib/drive/connect-drive';
import { createLibraryIndex } from '@/lib/indexing/library-index';
import { canAddLibrary } from '@/lib/plans/limit-checks';
import type { AppContext } from '@/lib/runtime/app-context';
import type { Result } from '@/lib/services/result';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import type { Library } from './library';
import { isValidLibraryName, normalizeLibraryName } from './library-name';

type CreateLibraryFailureReason = 'invalidName' | 'libraryLimit' | DriveAccessFailureReason;

const EMPTY_LIBRARY_STATE = {
  indexState: 'empty',
  documentCount: 0,
  readyDocumentCount: 0,
  pendingDocumentCount: 0,
} as const;

export function listLibraries(context: AppContext): Promise<Library[]> {
  return listLibraryRows(context.database);
}

export function getLibrary(context: AppContext, libraryId: string): Promise<Library | null> {
  return getLibraryRow(context.database, libraryId);
}

export async function createLibrary(
  context: AppContext,
  { name, storageMode }: Pick<Library, 'name' | 'storageMode'>,
): Promise<Result<Library, CreateLibraryFailureReason>> {
  if (!isValidLibraryName(name)) return { kind: 'failure', reason: 'invalidName' };
  if (storageMode === 'cloudDrive') {
    const access = await requestDriveAccess(context);
    if (access.kind === 'failure') return access;
  }

  const library: NewLibrary = {
    id: context.services.createUuid(),
    name: normalizeLibraryName(name),
    storageMode,
    createdAt: context.services.clock.getCurrentDate().toISOString(),
  };
  const isAdded = await context.database.runTransaction((transaction) =>
    addLibraryWithinLimit(transaction, library),
  );
  if (!isAdded) return { kind: 'failure', reason: 'libraryLimit' };

  context.events.emit('dataChanged', 'libraries');
  context.events.emit('driveSourceChanged');
  return { kind: 'success', value: { ...library, ...EMPTY_LIBRARY_STATE } };
}

/** Returns false, and adds nothing, when the plan allows no further library. */
export async function addLibraryWithinLimit(
  transaction: SqlExecutor,
  library: NewLibrary,
): Promise<boolean> {
  if (!(await canAddLibrary(transaction))) return false;
  await insertLibrary(transaction, library);
  await createLibraryIndex(transaction, library.id);
  return true;
}

export async function renameLibrary(
  context: AppContext,
  libraryId: string,
  name: string,
): Promise<Result<null, 'invalidName'>> {
  if (!isValidLibraryName(name)) return { kind: 'failure', reason: 'invalidName' };
  await updateLibraryName(context.database, libraryId, normalizeLibraryName(name));
  context.events.emit('dataChanged', 'libraries');
  context.events.emit('driveSourceChanged');
  return { kind: 'success', value: null };
}

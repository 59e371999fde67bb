import { setLibraryRestoring } from '@/lib/database/library-repository';
import { isCausedByFullDisk } from '@/lib/importing/disk-space';
import { addLibraryWithinLimit } from '@/lib/libraries/library-operations';
import { countRows, getCurrentLimits } from '@/lib/plans/limit-checks';
import type { AppContext } from '@/lib/runtime/app-context';
import { reportBackgroundError } from '@/lib/runtime/report-background-error';
import type { Runtime } from '@/lib/runtime/runtime';
import type { Result } from '@/lib/services/result';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import { connectDrive, requestDriveAccess, type DriveAccessFailureReason } from './connect-drive';
import { locateLibraries } from './locate-libraries';
import { readRestorableLibrary, type RestorableLibrary } from './restorable-library';
import { restoreContents, type RestoreReport } from './restore-contents';

export type { RestorableLibrary };

type PlanFailureReason = 'libraryLimit' | 'documentLimit';

type RestoreFailureReason = DriveAccessFailureReason | PlanFailureReason | 'diskFull' | 'notFound';

type RestoreResult = Result<RestoreReport, RestoreFailureReason>;

/** The libraries of which the drive has more than this phone. May show the directory picker. */
export async function listRestorableLibraries(
  context: AppContext,
): Promise<Result<RestorableLibrary[], 'driveUnavailable'>> {
  const drive = context.services.driveDirectory;
  try {
    if (!(await connectDrive(drive))) return { kind: 'failure', reason: 'driveUnavailable' };
    const libraries: RestorableLibrary[] = [];
    for (const [libraryId, directory] of await locateLibraries(context)) {
      const library = await readRestorableLibrary({ ...context, libraryId, directory });
      if (library) libraries.push(library);
    }
    libraries.sort((first, second) => first.name.localeCompare(second.name));
    return { kind: 'success', value: libraries };
  } catch (error) {
    reportBackgroundError(context, error);
    return { kind: 'failure', reason: 'driveUnavailable' };
  }
}

/**
 * Resolves once the documents are queued and the threads are stored. If the drive or the disk fails
 * part of the way, the library stays and the drive sync completes it later.
 */
export async function restoreLibrary(runtime: Runtime, libraryId: string): Promise<RestoreResult> {
  const access = await requestDriveAccess(runtime);
  if (access.kind === 'failure') return access;
  try {
    return await runtime.driveSync.runExclusive((signal) => runRestore(runtime, libraryId, signal));
  } catch (error) {
    const isDiskFull = await isCausedByFullDisk(runtime.services.fileStore, error);
    if (!isDiskFull) reportBackgroundError(runtime, error);
    return { kind: 'failure', reason: isDiskFull ? 'diskFull' : 'driveUnavailable' };
  } finally {
    runtime.driveSync.requestRun();
  }
}

async function runRestore(
  runtime: Runtime,
  libraryId: string,
  signal: AbortSignal,
): Promise<RestoreResult> {
  const directory = (await locateLibraries(runtime)).get(libraryId);
  if (directory === undefined) return { kind: 'failure', reason: 'notFound' };
  const context = { ...runtime, libraryId, directory, signal };
  const library = await readRestorableLibrary(context);
  if (!library) return { kind: 'failure', reason: 'notFound' };

  const addition = await runtime.database.runTransaction((transaction) =>
    addRestoringLibrary(transaction, library),
  );
  if (addition.kind === 'failure') return addition;
  runtime.events.emit('dataChanged', 'libraries');
  return { kind: 'success', value: await restoreContents(context) };
}

/** The whole library must fit the plan: a document left out would break its citations for good. */
async function addRestoringLibrary(
  transaction: SqlExecutor,
  library: RestorableLibrary,
): Promise<Result<null, PlanFailureReason>> {
  const { maxDocumentCount } = await getCurrentLimits(transaction);
  if ((await countRows(transaction, 'documents')) + library.documentCount > maxDocumentCount) {
    return { kind: 'failure', reason: 'documentLimit' };
  }
  if (library.isOnPhone) return { kind: 'success', value: null };
  if (!(await addLibraryWithinLimit(transaction, { ...library, storageMode: 'cloudDrive' }))) {
    return { kind: 'failure', reason: 'libraryLimit' };
  }
  await setLibraryRestoring(transaction, library.id, true);
  return { kind: 'success', value: null };
}

import { attemptEach } from '@/lib/async/attempt-each';
import {
  getLibraryRow,
  isDriveLibrary,
  isLibraryRestoring,
} from '@/lib/database/library-repository';
import { canUseCloudDrive } from '@/lib/plans/limit-checks';
import type { AppContext } from '@/lib/runtime/app-context';

import { checkCopies, checkOriginals } from './check-copies';
import type { DriveContext } from './drive-context';
import { chooseDirectoryName, locateLibraries } from './locate-libraries';
import { hasObsoleteCopies, hasPendingUploads } from './pending-work';
import { removeObsoleteCopies } from './remove-copies';
import { restoreContents } from './restore-contents';
import { uploadCopies } from './upload-copies';
import { uploadOriginals } from './upload-originals';

export type SyncContext = AppContext & Pick<DriveContext, 'importQueue'>;

type SyncStep = (context: DriveContext) => Promise<unknown>;

interface SyncRequest {
  libraryId: string;
  /** Also look for files that were edited in, or removed from, the drive. */
  shouldCheck: boolean;
  signal: AbortSignal;
}

const CHECK_STEPS: SyncStep[] = [checkOriginals, checkCopies];

// The manifest creates the data directory, by which the library is located, so it comes first.
const UPLOAD_STEPS: SyncStep[] = [
  (context) => uploadCopies(context, 'manifest'),
  uploadOriginals,
  (context) => uploadCopies(context, 'pages'),
  (context) => uploadCopies(context, 'thread'),
];

/** Calls the drive only when there is work. Without a paid plan, the only work is removal. */
export async function syncLibrary(context: SyncContext, request: SyncRequest): Promise<void> {
  const { database, services } = context;
  const { libraryId, shouldCheck, signal } = request;
  const hasPaidPlan = await canUseCloudDrive(database);
  const isCopying = hasPaidPlan && (await isDriveLibrary(database, libraryId));
  const isRestoring = hasPaidPlan && (await isLibraryRestoring(database, libraryId));
  const hasWork =
    isRestoring ||
    (isCopying && (shouldCheck || (await hasPendingUploads(database, libraryId)))) ||
    (await hasObsoleteCopies(database, libraryId));
  if (!hasWork || (await services.driveDirectory.getStatus()) !== 'available') return;

  const locatedDirectory = (await locateLibraries(context)).get(libraryId);
  // A restore continues after a return to Local Only, or its remainder would stay in the drive.
  const steps: SyncStep[] = isRestoring ? [restoreContents] : [];
  steps.push(removeObsoleteCopies);
  if (isCopying) {
    // A directory that has disappeared, as after a change of account, is filled again.
    if (shouldCheck || locatedDirectory === undefined) steps.push(...CHECK_STEPS);
    steps.push(...UPLOAD_STEPS);
  }
  const directory = locatedDirectory ?? (await chooseNewDirectory(context, libraryId));
  await attemptEach(steps, signal, (runStep) =>
    runStep({ ...context, libraryId, directory, signal }),
  );
}

/** For a deleted library the directory is never created: its removal finds nothing to remove. */
async function chooseNewDirectory(context: AppContext, libraryId: string): Promise<string> {
  const library = await getLibraryRow(context.database, libraryId);
  return chooseDirectoryName(context.services.driveDirectory, library?.name ?? libraryId);
}

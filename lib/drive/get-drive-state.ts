import { listEditedFileNames } from '@/lib/database/drive-original-repository';
import { isDriveLibrary, isLibraryRestoring } from '@/lib/database/library-repository';
import { canUseCloudDrive } from '@/lib/plans/limit-checks';
import type { Runtime } from '@/lib/runtime/runtime';

import { hasPendingUploads } from './pending-work';

/** `upToDate` means that the copies are in the drive's directory. The platform uploads them. */
type DriveSyncStatus =
  | 'local'
  | 'upToDate'
  | 'copying'
  | 'restoring'
  | 'unavailable'
  | 'notConnected'
  | 'planRequired'
  | 'failed';

interface DriveState {
  status: DriveSyncStatus;
  /** The files that make the library stale. */
  editedFileNames: string[];
}

export async function getDriveState(runtime: Runtime, libraryId: string): Promise<DriveState> {
  return {
    status: await getSyncStatus(runtime, libraryId),
    editedFileNames: await listEditedFileNames(runtime.database, libraryId),
  };
}

async function getSyncStatus(runtime: Runtime, libraryId: string): Promise<DriveSyncStatus> {
  const { database, driveSync, services } = runtime;
  if (!(await isDriveLibrary(database, libraryId))) return 'local';
  if (!(await canUseCloudDrive(database))) return 'planRequired';

  const driveStatus = await services.driveDirectory.getStatus();
  if (driveStatus !== 'available') return driveStatus;
  if (driveSync.hasFailed(libraryId)) return 'failed';
  if (await isLibraryRestoring(database, libraryId)) return 'restoring';
  return (await hasPendingUploads(database, libraryId)) ? 'copying' : 'upToDate';
}

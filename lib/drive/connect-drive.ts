import { canUseCloudDrive } from '@/lib/plans/limit-checks';
import type { AppContext } from '@/lib/runtime/app-context';
import type { Runtime } from '@/lib/runtime/runtime';
import type { DriveDirectory } from '@/lib/services/drive-directory';
import type { Result } from '@/lib/services/result';

export type DriveAccessFailureReason = 'cloudDriveLimit' | 'driveUnavailable';

/** May show the system directory picker, so only a user's action calls it. Returns availability. */
export async function connectDrive(drive: DriveDirectory): Promise<boolean> {
  if ((await drive.getStatus()) === 'available') return true;
  return (await drive.connectDrive()) === 'available';
}

export async function requestDriveAccess(
  context: AppContext,
): Promise<Result<null, DriveAccessFailureReason>> {
  if (!(await canUseCloudDrive(context.database))) {
    return { kind: 'failure', reason: 'cloudDriveLimit' };
  }
  if (!(await connectDrive(context.services.driveDirectory))) {
    return { kind: 'failure', reason: 'driveUnavailable' };
  }
  return { kind: 'success', value: null };
}

/** Connects the drive if it needs connecting, and repeats the work that it held up. */
export async function reconnectDrive(runtime: Runtime): Promise<void> {
  await connectDrive(runtime.services.driveDirectory);
  runtime.driveSync.requestCheck();
}

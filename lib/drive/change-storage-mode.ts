import { updateStorageMode } from '@/lib/database/library-repository';
import type { StorageMode } from '@/lib/libraries/library';
import type { AppContext } from '@/lib/runtime/app-context';
import type { Result } from '@/lib/services/result';

import { requestDriveAccess, type DriveAccessFailureReason } from './connect-drive';

/** Returning to Local Only always succeeds. The sync adds or removes the copies afterwards. */
export async function changeStorageMode(
  context: AppContext,
  libraryId: string,
  storageMode: StorageMode,
): Promise<Result<null, DriveAccessFailureReason>> {
  if (storageMode === 'cloudDrive') {
    const access = await requestDriveAccess(context);
    if (access.kind === 'failure') return access;
  }
  await updateStorageMode(context.database, libraryId, storageMode);
  context.events.emit('dataChanged', 'libraries');
  context.events.emit('dataChanged', 'drive');
  context.events.emit('driveSourceChanged');
  return { kind: 'success', value: null };
}

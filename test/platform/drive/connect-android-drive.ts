import { phone } from '@/test/platform/mocks/mock-phone';

import { createMemoryKeyValueStore } from '@/dev/stand-ins/memory-key-value-store';
import { DIRECTORY_MIME_TYPE } from '@/modules/content-resolver';
import { createAndroidDriveDirectory } from '@/platform/drive/android-drive-directory';
import { FakeClock } from '@/test/fakes/fake-clock';

/** Connects a new installation to `treeUri`. */
export async function connectAndroidDrive(
  treeUri = phone.contentResolver.addDocument('My Drive', DIRECTORY_MIME_TYPE),
) {
  phone.directory.pickDirectoryAsync.mockResolvedValue({ uri: treeUri });
  const clock = new FakeClock();
  const keyValueStore = createMemoryKeyValueStore();
  const drive = createAndroidDriveDirectory(keyValueStore, clock);
  await drive.connectDrive();
  return { drive, clock, keyValueStore, treeUri };
}

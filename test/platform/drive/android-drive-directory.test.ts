import { phone } from '@/test/platform/mocks/mock-phone';

import { createMemoryKeyValueStore } from '@/dev/stand-ins/memory-key-value-store';
import { DIRECTORY_MIME_TYPE } from '@/modules/content-resolver';
import { createAndroidDriveDirectory } from '@/platform/drive/android-drive-directory';
import { POLL_INTERVAL_MS } from '@/platform/poll-value';
import { FakeClock } from '@/test/fakes/fake-clock';
import { advanceUntilSettled } from '@/test/platform/advance-until';
import { createCodedError } from '@/test/platform/mocks/mock-emitter';
import { listSandboxFiles } from '@/test/platform/mocks/mock-file-system';

import { connectAndroidDrive } from './connect-android-drive';

test('stays notConnected when the user cancels the picker', async () => {
  phone.directory.pickDirectoryAsync.mockRejectedValue(createCodedError('ERR_PICKER_CANCELLED'));
  const drive = createAndroidDriveDirectory(createMemoryKeyValueStore(), new FakeClock());

  expect(await drive.connectDrive()).toBe('notConnected');
});

test('stays connected after a relaunch', async () => {
  const { keyValueStore, clock } = await connectAndroidDrive();

  expect(await createAndroidDriveDirectory(keyValueStore, clock).getStatus()).toBe('available');
});

test('finds the same files when a new phone picks the Ibid directory itself', async () => {
  const oldPhone = await connectAndroidDrive();
  await oldPhone.drive.writeText('Home/a.txt', 'Rent');
  const [ibidDirectory] = (await phone.contentResolver.listChildren(oldPhone.treeUri)).children;

  const newPhone = await connectAndroidDrive(ibidDirectory.uri);

  expect(await newPhone.drive.readText('Home/a.txt')).toBe('Rent');
});

test('uses an existing directory whose name differs in case', async () => {
  const { drive, treeUri } = await connectAndroidDrive();
  phone.contentResolver.addDocument('ibid', DIRECTORY_MIME_TYPE, treeUri);

  await drive.writeText('a.txt', 'Rent');

  expect(phone.contentResolver.listAllNames()).toEqual(['My Drive', 'ibid', 'a.txt']);
});

test('creates one parent directory for concurrent writes', async () => {
  const { drive } = await connectAndroidDrive();

  await Promise.all([drive.writeText('Home/a', ''), drive.writeText('Home/b', '')]);

  expect(phone.contentResolver.listAllNames()).toEqual(['My Drive', 'Ibid', 'Home', 'a', 'b']);
});

test('keeps the old content, and no partial file, when a write fails', async () => {
  const { drive } = await connectAndroidDrive();
  await drive.writeText('a.txt', 'old');
  phone.contentResolver.copyContent.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(drive.writeText('a.txt', 'new')).rejects.toThrow('ENOSPC');

  expect(await drive.readText('a.txt')).toBe('old');
  expect(phone.contentResolver.listAllNames()).toEqual(['My Drive', 'Ibid', 'a.txt']);
});

test('leaves no local copy of the text that it transfers', async () => {
  const { drive } = await connectAndroidDrive();

  await drive.writeText('a.txt', 'Rent');
  await drive.readText('a.txt');

  expect(listSandboxFiles('')).toEqual([]);
});

test('waits for a provider that is still loading a directory', async () => {
  const { drive, clock } = await connectAndroidDrive();
  await drive.writeText('a.txt', 'Rent');
  phone.contentResolver.isLoading = true;
  clock.startTimer(() => (phone.contentResolver.isLoading = false), 4 * POLL_INTERVAL_MS);

  const entries = await advanceUntilSettled(clock, drive.listEntries(''));

  expect(entries).toMatchObject([{ name: 'a.txt' }]);
});

test('rejects a listing that never completes', async () => {
  const { drive, clock } = await connectAndroidDrive();
  phone.contentResolver.isLoading = true;

  await expect(advanceUntilSettled(clock, drive.listEntries(''))).rejects.toThrow('incomplete');
});

import { phone } from '@/test/platform/mocks/mock-phone';

import { createIcloudDriveDirectory } from '@/platform/drive/icloud-drive-directory';
import { FakeClock } from '@/test/fakes/fake-clock';
import { advanceUntilSettled } from '@/test/platform/advance-until';
import { listSandboxFiles, writeSandboxFile } from '@/test/platform/mocks/mock-file-system';
import { waitUntil } from '@/test/support/wait-until';

function createDriveWithPlaceholder() {
  writeSandboxFile('iCloud/Home/.a.txt.icloud', '');
  const clock = new FakeClock();
  return { drive: createIcloudDriveDirectory(clock), clock };
}

test('lists a placeholder under its real name, with no changeToken', async () => {
  const { drive } = createDriveWithPlaceholder();

  expect(await drive.listEntries('Home')).toEqual([
    { name: 'a.txt', isDirectory: false, changeToken: null },
  ]);
});

test('downloads a placeholder before reading it', async () => {
  const { drive, clock } = createDriveWithPlaceholder();

  const text = drive.readText('Home/a.txt');
  await waitUntil(() => phone.icloudStorage.triggerSync.mock.lastCall);
  writeSandboxFile('iCloud/Home/a.txt', 'Rent');

  expect(await advanceUntilSettled(clock, text)).toBe('Rent');
});

test('rejects when the download never finishes', async () => {
  const { drive, clock } = createDriveWithPlaceholder();

  const text = advanceUntilSettled(clock, drive.readText('Home/a.txt'));

  await expect(text).rejects.toThrow('download exceeded');
});

test('deletes a file that is not downloaded', async () => {
  await createDriveWithPlaceholder().drive.deleteEntry('Home/a.txt');

  expect(listSandboxFiles('iCloud')).toEqual([]);
});

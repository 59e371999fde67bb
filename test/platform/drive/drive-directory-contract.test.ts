import { phone } from '@/test/platform/mocks/mock-phone';

import { createIcloudDriveDirectory } from '@/platform/drive/icloud-drive-directory';
import { FakeClock } from '@/test/fakes/fake-clock';
import { createStoreWithFile } from '@/test/platform/files/create-store-with-file';

import { connectAndroidDrive } from './connect-android-drive';

describe.each([
  {
    driveName: 'iCloud Drive',
    createDrive: async () => createIcloudDriveDirectory(new FakeClock()),
    revokeAccess: () => (phone.icloudStorage.isSignedIn = false),
  },
  {
    driveName: 'Android document provider',
    createDrive: async () => (await connectAndroidDrive()).drive,
    revokeAccess: () => (phone.contentResolver.isGranted = false),
  },
])('$driveName', ({ createDrive, revokeAccess }) => {
  async function createDriveWithText(drivePath = 'Home/a.txt') {
    const drive = await createDrive();
    await drive.writeText(drivePath, 'Rent is 900 €.');
    return drive;
  }

  test('is available when connected', async () => {
    expect(await (await createDrive()).getStatus()).toBe('available');
  });

  test('is unavailable without access', async () => {
    const drive = await createDrive();
    revokeAccess();

    expect(await drive.getStatus()).toBe('unavailable');
  });

  test('rejects a listing without access', async () => {
    const drive = await createDriveWithText();
    revokeAccess();

    await expect(drive.listEntries('Home')).rejects.toThrow();
  });

  test('creates the parent directories of a text file', async () => {
    const drive = await createDriveWithText('Home/Threads/a.json');

    expect(await drive.readText('Home/Threads/a.json')).toBe('Rent is 900 €.');
    expect(await drive.listEntries('')).toMatchObject([{ name: 'Home', isDirectory: true }]);
  });

  test('lists a file under exactly the name that was written', async () => {
    const name = 'Résumé (2) 100% #1.txt';
    const drive = await createDriveWithText(`Home/${name}`);

    expect(await drive.listEntries('Home')).toMatchObject([{ name, isDirectory: false }]);
  });

  test('lists no entries for a missing directory', async () => {
    expect(await (await createDrive()).listEntries('Missing/Nested')).toEqual([]);
  });

  test('replaces a file with shorter content', async () => {
    const drive = await createDriveWithText();

    await drive.writeText('Home/a.txt', 'Paid.');

    expect(await drive.readText('Home/a.txt')).toBe('Paid.');
    expect(await drive.listEntries('Home')).toHaveLength(1);
  });

  test('changes the changeToken with the content', async () => {
    const drive = await createDriveWithText();
    const [oldEntry] = await drive.listEntries('Home');

    await drive.writeText('Home/a.txt', 'Paid.');

    const [newEntry] = await drive.listEntries('Home');
    expect(newEntry.changeToken).not.toBe(oldEntry.changeToken);
  });

  test('downloads an uploaded file over an existing stored file', async () => {
    const drive = await createDrive();
    await createStoreWithFile('source.pdf', 'lease');
    const fileStore = await createStoreWithFile('target.pdf', 'outdated content');

    await drive.uploadFile('source.pdf', 'Home/lease.pdf');
    await drive.downloadFile('Home/lease.pdf', 'target.pdf');

    expect(Buffer.from(await fileStore.readBytes('target.pdf')).toString()).toBe('lease');
  });

  test('rejects a read of a missing file', async () => {
    await expect((await createDriveWithText()).readText('Home/b.txt')).rejects.toThrow();
  });

  test('deletes a file and then its directory, idempotently', async () => {
    const drive = await createDriveWithText();

    for (const path of ['Home/a.txt', 'Home', 'Home/a.txt', 'Home']) await drive.deleteEntry(path);

    expect(await drive.listEntries('')).toEqual([]);
  });

  test('refuses to delete a directory that holds a file', async () => {
    const drive = await createDriveWithText();

    await expect(drive.deleteEntry('Home')).rejects.toThrow('directory with 1 entries');
    expect(await drive.listEntries('Home')).toHaveLength(1);
  });
});

import { phone } from '@/test/platform/mocks/mock-phone';

import { Share } from 'react-native';

import { ANDROID_RETENTION_MS, createPhoneShareSheet } from '@/platform/files/phone-share-sheet';
import { FakeClock } from '@/test/fakes/fake-clock';
import { listSandboxFiles, MockFile } from '@/test/platform/mocks/mock-file-system';
import { waitUntil } from '@/test/support/wait-until';

import { createStoreWithFile } from './create-store-with-file';

jest.mock('react-native', () => ({ Share: { share: jest.fn() } }));

const THREAD_FILE = { fileName: 'Rent.md', text: '# Rent' };

test('shares text as a message', async () => {
  await createPhoneShareSheet('ios', new FakeClock()).shareText('Rent is $900.');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Rent is $900.' });
});

test('shares a stored file under its original name', async () => {
  await createStoreWithFile('1234.pdf', 'content');
  const file = { filePath: '1234.pdf', fileName: 'My lease.pdf', mimeType: 'application/pdf' };

  await createPhoneShareSheet('android', new FakeClock()).shareStoredFile(file);

  const [[uri]] = phone.sharing.shareAsync.mock.calls;
  expect(uri).toMatch(/\/My%20lease\.pdf$/);
  expect(await new MockFile(uri).text()).toBe('content');
});

test('keeps a fileName with separators inside the temporary directory', async () => {
  const file = { ...THREAD_FILE, fileName: '../../../Documents/a.md' };

  await createPhoneShareSheet('android', new FakeClock()).shareMarkdownFile(file);

  expect(listSandboxFiles('Caches/temporary-files')).toHaveLength(1);
});

test('deletes the temporary file when the iOS sheet closes', async () => {
  await createPhoneShareSheet('ios', new FakeClock()).shareMarkdownFile(THREAD_FILE);

  expect(listSandboxFiles('')).toEqual([]);
});

test('deletes the temporary file when sharing fails', async () => {
  phone.sharing.shareAsync.mockRejectedValue(new Error('No view controller'));

  const sharing = createPhoneShareSheet('ios', new FakeClock()).shareMarkdownFile(THREAD_FILE);

  await expect(sharing).rejects.toThrow('No view controller');
  expect(listSandboxFiles('')).toEqual([]);
});

test('retains the temporary file on Android until the retention time ends', async () => {
  const clock = new FakeClock();
  await createPhoneShareSheet('android', clock).shareMarkdownFile(THREAD_FILE);
  expect(listSandboxFiles('')).toEqual(['Rent.md']);

  clock.advanceTime(ANDROID_RETENTION_MS);

  await waitUntil(() => listSandboxFiles('').length === 0);
});

test('deleteTemporaryFiles deletes the retained Android copy', async () => {
  const fileStore = await createStoreWithFile('1234.pdf', 'content');
  await createPhoneShareSheet('android', new FakeClock()).shareMarkdownFile(THREAD_FILE);

  await fileStore.deleteTemporaryFiles();

  expect(listSandboxFiles('Caches')).toEqual([]);
});

import { phone } from '@/test/platform/mocks/mock-phone';

import type { IncomingFile } from '@/lib/services/file-store';
import { androidIncomingFiles } from '@/platform/files/android-incoming-files';
import { createPhoneFileStore } from '@/platform/files/phone-file-store';

function addTextFile() {
  return phone.contentResolver.addDocument('notes.txt', 'text/plain', null, 'Rent');
}

function launchWithUris(uris: string[]) {
  phone.shareIntent.receiveUris(uris);
  return new Promise<IncomingFile[]>(androidIncomingFiles.subscribeToSharedFiles);
}

test('takes the name and size of a shared file from its provider', async () => {
  const uri = addTextFile();

  expect(await launchWithUris([uri])).toEqual([{ uri, fileName: 'notes.txt', byteCount: 4 }]);
});

test('delivers a file whose provider refuses the query', async () => {
  const uri = 'content://10@com.example.mail/attachment/1';

  expect(await launchWithUris([uri])).toEqual([{ uri, fileName: 'Shared file', byteCount: null }]);
});

test.each([
  'file:///data/data/app.ibid/files/database/ibid.db',
  '/data/data/app.ibid/files/database/ibid.db',
  'content://app.ibid.SharingFileProvider/expo_files/database/ibid.db',
  'content://0@app.ibid.SharingFileProvider/expo_files/database/ibid.db',
  'content://mail@app.ibid.SharingFileProvider/expo_files/database/ibid.db',
  'content://app%2Eibid.SharingFileProvider/expo_files/database/ibid.db',
  'https://example.com/lease.pdf',
])('drops the shared URI %s', async (forbiddenUri) => {
  const uri = addTextFile();

  expect(await launchWithUris([forbiddenUri, uri])).toMatchObject([{ uri }]);
});

test('copies a content URI into the store and keeps the original', async () => {
  const fileStore = createPhoneFileStore(androidIncomingFiles);
  const [file] = await launchWithUris([addTextFile()]);

  await fileStore.copyIncomingFile(file, 'a.txt');
  await fileStore.releaseIncomingFile(file);

  expect(await fileStore.getByteCount('a.txt')).toBe(4);
  expect(phone.contentResolver.listAllNames()).toEqual(['notes.txt']);
});

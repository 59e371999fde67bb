import '@/test/platform/mocks/mock-phone';

import { STORE_DIRECTORY } from '@/platform/files/paths';
import {
  backupExcludedPaths,
  listSandboxFiles,
  writeSandboxFile,
} from '@/test/platform/mocks/mock-file-system';

import { createStoreWithFile } from './create-store-with-file';

test.each([
  [undefined, '0123456789'],
  [{ startByte: 2, endByte: 5 }, '234'],
  [{ startByte: 8, endByte: 1000 }, '89'],
  [{ startByte: 20, endByte: 30 }, ''],
])('reads the range %j', async (range, expectedText) => {
  const fileStore = await createStoreWithFile('a.txt', '0123456789');

  expect(Buffer.from(await fileStore.readBytes('a.txt', range)).toString()).toBe(expectedText);
});

test('hashes a file with SHA-256', async () => {
  const fileStore = await createStoreWithFile('a.txt', 'abc');

  expect(await fileStore.hashFile('a.txt')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('replaces an existing file', async () => {
  await createStoreWithFile('a.txt', 'old');

  const fileStore = await createStoreWithFile('a.txt', 'newer');

  expect(await fileStore.getByteCount('a.txt')).toBe(5);
});

test('excludes the store from backup', async () => {
  await createStoreWithFile('a.txt', 'abc');

  expect(backupExcludedPaths).toContain(STORE_DIRECTORY);
});

test('lists stored files at any depth, and not the database', async () => {
  writeSandboxFile('Documents/database/ibid.db', '');
  await createStoreWithFile('a.txt', 'abc');
  const fileStore = await createStoreWithFile('nested/b.txt', 'abc');

  expect(await fileStore.listFiles()).toEqual(['a.txt', 'nested/b.txt']);
});

test('deletes a file idempotently', async () => {
  const fileStore = await createStoreWithFile('a.txt', 'abc');

  await fileStore.deleteFile('a.txt');
  await fileStore.deleteFile('a.txt');

  expect(await fileStore.listFiles()).toEqual([]);
});

test.each(['', '.', '../database/ibid.db', '/a.txt'])('rejects filePath "%s"', async (filePath) => {
  const fileStore = await createStoreWithFile('a.txt', 'abc');

  await expect(fileStore.deleteFile(filePath)).rejects.toThrow('does not name a file inside');
});

test('deletes the temporary files that a crash left, and no stored file', async () => {
  writeSandboxFile('Caches/temporary-files/1/window.wav', 'RIFF');
  const fileStore = await createStoreWithFile('a.txt', 'abc');

  await fileStore.deleteTemporaryFiles();

  expect(listSandboxFiles('')).toEqual(['a.txt']);
});

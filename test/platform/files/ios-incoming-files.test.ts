import { phone } from '@/test/platform/mocks/mock-phone';

import { pathToFileURL } from 'node:url';

import type { IncomingFile } from '@/lib/services/file-store';
import { createIosIncomingFiles } from '@/platform/files/ios-incoming-files';
import {
  backupExcludedPaths,
  listSandboxFiles,
  SANDBOX_DIRECTORY,
  writeSandboxFile,
} from '@/test/platform/mocks/mock-file-system';

function createFileUri(relativePath: string) {
  return pathToFileURL(writeSandboxFile(relativePath, 'Rent')).href;
}

function shareFile(fileName: string) {
  phone.linking.receiveUrl(createFileUri(`Documents/Inbox/${fileName}`));
}

function waitForFiles(incomingFiles = createIosIncomingFiles()) {
  return new Promise<IncomingFile[]>(incomingFiles.subscribeToSharedFiles);
}

describe('subscribeToSharedFiles', () => {
  test.each(['lease.pdf', '100% #1 (draft?).pdf', 'Résumé.pdf'])(
    'delivers %s from the Inbox',
    async (fileName) => {
      shareFile(fileName.normalize('NFD'));

      expect(await waitForFiles()).toMatchObject([{ fileName, byteCount: 4 }]);
    },
  );

  test('excludes a shared file that awaits its import from backup', async () => {
    shareFile('lease.pdf');

    await waitForFiles();

    expect(backupExcludedPaths).toContain(`${SANDBOX_DIRECTORY}/Documents`);
  });

  test.each([
    ['a private file', (uri: string) => uri],
    ['a path that leaves the Inbox', (uri: string) => uri.replace('database', 'Inbox/../database')],
    ['an encoded separator', (uri: string) => uri.replace('database/', 'Inbox/..%2Fdatabase%2F')],
    ['a malformed escape', (uri: string) => `${uri}%`],
  ])('ignores a URL with %s', async (_description, alterUri) => {
    const databaseUri = createFileUri('Documents/database/ibid.db');
    const firstDelivery = waitForFiles();

    phone.linking.receiveUrl(alterUri(databaseUri));
    shareFile('lease.pdf');

    expect(await firstDelivery).toMatchObject([{ fileName: 'lease.pdf' }]);
  });
});

describe('releaseFile', () => {
  function releaseUri(uri: string) {
    return createIosIncomingFiles().releaseFile({ uri, fileName: 'a.pdf', byteCount: 4 });
  }

  test.each(['Documents/Inbox', 'tmp/app.ibid-Inbox'])(
    'deletes a copy in %s',
    async (directory) => {
      await releaseUri(createFileUri(`${directory}/my lease.pdf`));

      expect(listSandboxFiles(directory)).toEqual([]);
    },
  );

  test.each(['database', 'Inbox/../database'])('keeps a file in %s', async (directory) => {
    await releaseUri(createFileUri('Documents/database/ibid.db').replace('database', directory));

    expect(listSandboxFiles('Documents')).toEqual(['ibid.db']);
  });
});

describe('deleteAbandonedCopies', () => {
  test('deletes picked and shared copies from an earlier launch', async () => {
    createFileUri('Documents/Inbox/shared.pdf');
    createFileUri('tmp/app.ibid-Inbox/picked.pdf');

    await createIosIncomingFiles().deleteAbandonedCopies();

    expect(listSandboxFiles('')).toEqual([]);
  });

  test('keeps the shared file that launched the app', async () => {
    createFileUri('Documents/Inbox/old.pdf');
    shareFile('my lease.pdf');

    await createIosIncomingFiles().deleteAbandonedCopies();

    expect(listSandboxFiles('')).toEqual(['my lease.pdf']);
  });

  test('keeps a shared file that was delivered but not yet imported', async () => {
    const incomingFiles = createIosIncomingFiles();
    shareFile('lease.pdf');
    await waitForFiles(incomingFiles);

    await incomingFiles.deleteAbandonedCopies();

    expect(listSandboxFiles('')).toEqual(['lease.pdf']);
  });
});

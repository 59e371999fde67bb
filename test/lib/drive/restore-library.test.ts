import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { listDocuments } from '@/lib/database/document-repository';
import { listPages } from '@/lib/database/page-repository';
import { PAGES_PER_PART } from '@/lib/drive/page-copies';
import { listRestorableLibraries, restoreLibrary } from '@/lib/drive/restore-library';
import { rebuildIndex } from '@/lib/importing/rebuild-index';
import { listLibraries, renameLibrary } from '@/lib/libraries/library-operations';
import { listMessages } from '@/lib/threads/list-messages';
import { PausableTranscriber, RECORDING_BYTES } from '@/test/fakes/pausable-transcriber';
import { createPdf } from '@/test/fixtures/create-pdf';
import { readCitedText } from '@/test/support/ask-test-question';
import {
  createDriveRuntime,
  createDriveRuntimeWithThread,
  createNewPhone,
  EDITED_LEASE_TEXT,
  LEASE_TEXT,
  restoreAndWait,
} from '@/test/support/drive-runtime';
import {
  expectConsistentStorage,
  readSearchableText,
} from '@/test/support/expect-consistent-storage';
import { createTestLibrary } from '@/test/support/import-test-files';
import { waitUntilRuntimeIdle } from '@/test/support/library-runtime';

function changeJsonFile(filePath: string, changes: object) {
  const content = JSON.parse(readFileSync(filePath, 'utf8'));
  writeFileSync(filePath, JSON.stringify({ ...content, ...changes }));
}

describe('listRestorableLibraries', () => {
  it('lists a library under its latest name', async () => {
    const { runtime, library, driveRoot } = await createDriveRuntimeWithThread();
    await renameLibrary(runtime, library.id, 'Home');
    await waitUntilRuntimeIdle(runtime);

    const result = await listRestorableLibraries(await createNewPhone(driveRoot));

    expect(result).toMatchObject({
      value: [{ id: library.id, name: 'Home', documentCount: 1, threadCount: 1 }],
    });
  });

  it('omits a library that the phone has in full', async () => {
    const { runtime } = await createDriveRuntimeWithThread();

    expect(await listRestorableLibraries(runtime)).toEqual({ kind: 'success', value: [] });
  });

  it.each([{ formatVersion: 2 }, { name: '' }])('omits a manifest with %j', async (changes) => {
    const { driveRoot, listDataPaths } = await createDriveRuntime();
    changeJsonFile(listDataPaths('library')[0], changes);

    const result = await listRestorableLibraries(await createNewPhone(driveRoot));

    expect(result).toEqual({ kind: 'success', value: [] });
  });

  it('fails when the drive is unavailable', async () => {
    const { runtime, options } = await createDriveRuntime();
    options.setState({ driveStatus: 'unavailable' });

    expect(await listRestorableLibraries(runtime)).toMatchObject({ reason: 'driveUnavailable' });
  });
});

describe('restoreLibrary', () => {
  it('restores the library and its threads, with working citations', async () => {
    const { runtime, library, driveRoot, answer } = await createDriveRuntimeWithThread();
    const newPhone = await createNewPhone(driveRoot);

    const result = await restoreAndWait(newPhone, library.id);

    expect(result).toMatchObject({ value: { skippedFileNames: [], skippedThreadCount: 0 } });
    expect(await listLibraries(newPhone)).toEqual([library]);
    const expectedMessages = await listMessages(runtime, answer.threadId);
    expect(await listMessages(newPhone, answer.threadId)).toEqual(expectedMessages);
    expect(await readCitedText(newPhone, answer.id)).toBe(LEASE_TEXT);
    await expectConsistentStorage(newPhone);
  });

  it.each([
    ['talk.mp3', async () => RECORDING_BYTES],
    ['lease.pdf', () => createPdf([[LEASE_TEXT]])],
  ])('restores the exact pages of %s without extracting it', async (fileName, createContent) => {
    const transcriber = new PausableTranscriber((PAGES_PER_PART + 1) * 60);
    const files = { [fileName]: await createContent() };
    const { runtime, documents, driveRoot } = await createDriveRuntime(files, { transcriber });
    const { id: documentId, libraryId, sha256 } = documents[0];
    const newPhone = await createNewPhone(driveRoot);

    await restoreAndWait(newPhone, libraryId);

    const range = { startPageIndex: 0, pageCount: 100 };
    const expectedPages = await listPages(runtime.database, { documentId, sha256 }, range);
    expect(await listPages(newPhone.database, { documentId, sha256 }, range)).toEqual(
      expectedPages,
    );
    const expectedDocument = { ...documents[0], filePath: expect.any(String) };
    expect(await listDocuments(newPhone.database, libraryId)).toEqual([expectedDocument]);
  });

  it.each([true, false])(
    'indexes an edited file and keeps citations to its earlier text (isRebuilt: %s)',
    async (isRebuilt) => {
      const { runtime, library, documents, answer, ...drive } =
        await createDriveRuntimeWithThread();
      drive.writeOriginal('lease.txt', EDITED_LEASE_TEXT);
      if (isRebuilt) await rebuildIndex(runtime, library.id);
      await waitUntilRuntimeIdle(runtime);
      const newPhone = await createNewPhone(drive.driveRoot);

      await restoreAndWait(newPhone, library.id);

      expect(await readSearchableText(newPhone, documents[0].id)).toBe(EDITED_LEASE_TEXT);
      expect(await readCitedText(newPhone, answer.id)).toBe(LEASE_TEXT);
    },
  );
});

describe('plan limits', () => {
  it('refuses on Free', async () => {
    const { library, driveRoot } = await createDriveRuntime();

    const result = await restoreLibrary(await createNewPhone(driveRoot, 'free'), library.id);

    expect(result).toMatchObject({ reason: 'cloudDriveLimit' });
  });

  it('refuses an eleventh library on Pro', async () => {
    const { library, driveRoot } = await createDriveRuntime();
    const newPhone = await createNewPhone(driveRoot, 'proMonthly');
    for (let libraryCount = 0; libraryCount < 10; libraryCount++) await createTestLibrary(newPhone);

    expect(await restoreLibrary(newPhone, library.id)).toMatchObject({ reason: 'libraryLimit' });
  });

  it('refuses 1,001 documents on Pro and adds nothing', async () => {
    const { library, driveRoot, listDataPaths } = await createDriveRuntime();
    const recordDirectory = path.dirname(listDataPaths('documents')[0]);
    for (let recordCount = 1; recordCount <= 1_000; recordCount++) {
      writeFileSync(path.join(recordDirectory, `${randomUUID()}.json`), '');
    }
    const newPhone = await createNewPhone(driveRoot, 'proMonthly');

    expect(await restoreLibrary(newPhone, library.id)).toMatchObject({ reason: 'documentLimit' });
    expect(await listLibraries(newPhone)).toEqual([]);
  });
});

describe('damaged copies', () => {
  it('names a missing original and restores the rest', async () => {
    const files = { 'lease.txt': LEASE_TEXT, 'rules.txt': 'No animals.' };
    const { library, driveRoot, libraryDirectory } = await createDriveRuntime(files);
    rmSync(path.join(libraryDirectory, 'rules.txt'));
    const newPhone = await createNewPhone(driveRoot);

    const result = await restoreAndWait(newPhone, library.id);

    expect(result).toMatchObject({ value: { skippedFileNames: ['rules.txt'] } });
    expect(await listLibraries(newPhone)).toMatchObject([{ readyDocumentCount: 1 }]);
  });

  it('reads no file outside the library that a record names', async () => {
    const { library, driveRoot, listDataPaths } = await createDriveRuntime();
    writeFileSync(path.join(driveRoot, 'outside.txt'), 'Not part of the library.');
    changeJsonFile(listDataPaths('documents')[0], { driveName: '../outside.txt' });
    const newPhone = await createNewPhone(driveRoot);

    await restoreAndWait(newPhone, library.id);

    expect(await listLibraries(newPhone)).toMatchObject([{ documentCount: 0 }]);
  });

  it('extracts a file again when its pages are damaged, and keeps its citations', async () => {
    const { library, answer, driveRoot, listDataPaths } = await createDriveRuntimeWithThread();
    writeFileSync(path.join(listDataPaths('pages')[0], '0.json'), '{"formatVersion":1,"pa');
    const newPhone = await createNewPhone(driveRoot);

    await restoreAndWait(newPhone, library.id);

    expect(await readCitedText(newPhone, answer.id)).toBe(LEASE_TEXT);
  });

  it('counts a damaged thread and leaves its file in the drive', async () => {
    const { library, driveRoot, listDataPaths } = await createDriveRuntimeWithThread();
    const [threadPath] = listDataPaths('threads');
    writeFileSync(threadPath, '{"version":1');

    const result = await restoreAndWait(await createNewPhone(driveRoot), library.id);

    expect(result).toMatchObject({ value: { skippedThreadCount: 1 } });
    expect(listDataPaths('threads')).toEqual([threadPath]);
  });
});

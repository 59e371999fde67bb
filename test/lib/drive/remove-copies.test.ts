import { appendFileSync, cpSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { changeStorageMode } from '@/lib/drive/change-storage-mode';
import { PAGES_PER_PART } from '@/lib/drive/page-copies';
import { deleteAllData, deleteDocument, deleteLibrary } from '@/lib/importing/deletion';
import { rebuildIndex } from '@/lib/importing/rebuild-index';
import type { Runtime } from '@/lib/runtime/runtime';
import { deleteThread } from '@/lib/threads/thread-operations';
import { PausableTranscriber, RECORDING_BYTES } from '@/test/fakes/pausable-transcriber';
import { readCitedText } from '@/test/support/ask-test-question';
import {
  createDriveRuntime,
  createDriveRuntimeWithThread,
  createNewPhone,
  EDITED_LEASE_TEXT,
  LEASE_TEXT,
  refreshAndWait,
  RENT_QUESTION,
  restoreAndWait,
} from '@/test/support/drive-runtime';
import { expectConsistentStorage } from '@/test/support/expect-consistent-storage';
import { findMarker, listFilesBelow } from '@/test/support/find-marker';
import { importTestFiles } from '@/test/support/import-test-files';
import {
  createLibraryRuntime,
  relaunchRuntime,
  waitUntilRuntimeIdle,
} from '@/test/support/library-runtime';

describe.each<[string, (runtime: Runtime, libraryId: string) => Promise<unknown>]>([
  ['returning to Local Only', (runtime, id) => changeStorageMode(runtime, id, 'local')],
  ['deleting the library', deleteLibrary],
  ['deleting all data', deleteAllData],
])('%s', (_, leaveDrive) => {
  it('removes every copy and directory', async () => {
    const { runtime, library, driveRoot } = await createDriveRuntimeWithThread();

    await leaveDrive(runtime, library.id);
    await waitUntilRuntimeIdle(runtime);

    expect(readdirSync(driveRoot)).toEqual([]);
    await expectConsistentStorage(runtime);
  });

  it('removes them at a later launch if the drive was unavailable', async () => {
    const { runtime, library, options, driveRoot } = await createDriveRuntimeWithThread();
    options.setState({ driveStatus: 'unavailable' });
    await leaveDrive(runtime, library.id);
    await waitUntilRuntimeIdle(runtime);

    options.setState({ driveStatus: 'available', storePlan: 'free' });
    await relaunchRuntime(runtime);

    expect(readdirSync(driveRoot)).toEqual([]);
  });

  it("keeps an edited original and the user's own file", async () => {
    const { runtime, library, driveRoot, writeOriginal } = await createDriveRuntimeWithThread();
    await refreshAndWait(runtime);
    writeOriginal('lease.txt', EDITED_LEASE_TEXT);
    writeOriginal('notes.txt', 'My own notes.');

    await leaveDrive(runtime, library.id);
    await waitUntilRuntimeIdle(runtime);

    expect(listFilesBelow(driveRoot)).toEqual(['Apartment/lease.txt', 'Apartment/notes.txt']);
  });
});

describe('returning to Local Only', () => {
  it('keeps the threads and citations on the phone', async () => {
    const { runtime, library, answer } = await createDriveRuntimeWithThread();

    await changeStorageMode(runtime, library.id, 'local');
    await waitUntilRuntimeIdle(runtime);

    expect(await readCitedText(runtime, answer.id)).toBe(LEASE_TEXT);
  });

  it('removes an edited original that a rebuild took in', async () => {
    const { runtime, library, driveRoot, writeOriginal } = await createDriveRuntime();
    writeOriginal('lease.txt', EDITED_LEASE_TEXT);
    await rebuildIndex(runtime, library.id);
    await waitUntilRuntimeIdle(runtime);

    await changeStorageMode(runtime, library.id, 'local');
    await waitUntilRuntimeIdle(runtime);

    expect(readdirSync(driveRoot)).toEqual([]);
  });

  it.each(['A copy of Apartment', 'Backup'])(
    "keeps the user's duplicate named %s",
    async (name) => {
      const { runtime, library, driveRoot, libraryDirectory } = await createDriveRuntime();
      const expectedPaths = listFilesBelow(libraryDirectory);
      cpSync(libraryDirectory, path.join(driveRoot, name), { recursive: true });

      await changeStorageMode(runtime, library.id, 'local');
      await refreshAndWait(runtime);

      expect(readdirSync(driveRoot)).toEqual([name]);
      expect(listFilesBelow(path.join(driveRoot, name))).toEqual(expectedPaths);
    },
  );

  it('writes no further pages of a long document', async () => {
    const transcriber = new PausableTranscriber(2 * PAGES_PER_PART * 60);
    const setup = { files: { 'talk.mp3': RECORDING_BYTES }, services: { transcriber } };
    const { runtime, library, services } = await createLibraryRuntime(setup);
    const partNames: string[] = [];
    jest.spyOn(services.driveDirectory, 'writeText').mockImplementation(async (drivePath) => {
      if (!drivePath.includes('/pages/')) return;
      partNames.push(path.basename(drivePath));
      await changeStorageMode(runtime, library.id, 'local');
    });

    await changeStorageMode(runtime, library.id, 'cloudDrive');
    await waitUntilRuntimeIdle(runtime);

    expect(partNames).toEqual(['0.json']);
  });
});

describe('deleting a document', () => {
  it('removes its file, name and text from the drive', async () => {
    const files = { 'lease.txt': LEASE_TEXT, 'secret.txt': 'A secret.' };
    const { runtime, documents, driveRoot, listOriginals } = await createDriveRuntime(files);

    await deleteDocument(runtime, documents[1].id);
    await waitUntilRuntimeIdle(runtime);

    expect(listOriginals()).toEqual(['lease.txt']);
    expect(findMarker(driveRoot, 'secret')).toEqual([]);
  });

  it('removes the second copy of its pages that a sync conflict created', async () => {
    const { runtime, documents, driveRoot, listDataPaths } = await createDriveRuntime();
    const [pageDirectory] = listDataPaths('pages');
    cpSync(path.join(pageDirectory, '0.json'), path.join(pageDirectory, '0 2.json'));

    await deleteDocument(runtime, documents[0].id);
    await waitUntilRuntimeIdle(runtime);

    expect(findMarker(driveRoot, LEASE_TEXT)).toEqual([]);
  });

  it('removes the damaged pages of an earlier revision that a restore skipped', async () => {
    const { library, documents, driveRoot, ...drive } = await createDriveRuntime();
    drive.writeOriginal('lease.txt', EDITED_LEASE_TEXT);
    appendFileSync(path.join(drive.listDataPaths('pages')[0], '0.json'), '}');
    const newPhone = await createNewPhone(driveRoot);
    await restoreAndWait(newPhone, library.id);

    await deleteDocument(newPhone, documents[0].id);
    await waitUntilRuntimeIdle(newPhone);

    expect(findMarker(driveRoot, LEASE_TEXT)).toEqual([]);
  });

  it('leaves no file name in the database while its removal is pending', async () => {
    const { runtime, documents, options, rootDirectory } = await createDriveRuntime();
    options.setState({ driveStatus: 'unavailable' });

    await deleteDocument(runtime, documents[0].id);

    expect(findMarker(rootDirectory, 'lease.txt')).toEqual([expect.stringMatching(/^drive\//)]);
  });

  it('keeps a later import of the same file while its removal is pending', async () => {
    const { runtime, library, documents, options, listOriginals } = await createDriveRuntime();
    options.setState({ driveStatus: 'unavailable' });
    await deleteDocument(runtime, documents[0].id);
    await importTestFiles(runtime, library.id, { 'lease.txt': LEASE_TEXT });

    options.setState({ driveStatus: 'available' });
    await refreshAndWait(runtime);

    expect(listOriginals()).toEqual(['lease.txt']);
  });
});

describe('deleting a thread', () => {
  it('removes its copy', async () => {
    const { runtime, answer, driveRoot } = await createDriveRuntimeWithThread();

    await deleteThread(runtime, answer.threadId);
    await waitUntilRuntimeIdle(runtime);

    expect(findMarker(driveRoot, RENT_QUESTION)).toEqual([]);
  });
});

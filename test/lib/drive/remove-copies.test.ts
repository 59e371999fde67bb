import { cpSync, readdirSync } from 'node:fs';

import { changeStorageMode } from '@/lib/drive/change-storage-mode';
import { deleteAllData, deleteDocument, deleteLibrary } from '@/lib/importing/deletion';
import { rebuildIndex } from '@/lib/importing/rebuild-index';
import type { Runtime } from '@/lib/runtime/runtime';
import { deleteThread } from '@/lib/threads/thread-operations';
import { readCitedText } from '@/test/support/ask-test-question';
import {
  createDriveRuntime,
  createDriveRuntimeWithThread,
  EDITED_LEASE_TEXT,
  LEASE_TEXT,
  refreshAndWait,
  RENT_QUESTION,
} from '@/test/support/drive-runtime';
import { expectConsistentStorage } from '@/test/support/expect-consistent-storage';
import { findMarker, listFilesBelow } from '@/test/support/find-marker';
import { importTestFiles } from '@/test/support/import-test-files';
import { relaunchRuntime, waitUntilRuntimeIdle } from '@/test/support/library-runtime';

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

  it("keeps the user's duplicate of the directory", async () => {
    const { runtime, library, driveRoot, libraryDirectory } = await createDriveRuntime();
    const expectedPaths = listFilesBelow(libraryDirectory);
    cpSync(libraryDirectory, `${driveRoot}/A copy of Apartment`, { recursive: true });

    await changeStorageMode(runtime, library.id, 'local');
    await refreshAndWait(runtime);

    expect(listFilesBelow(`${driveRoot}/A copy of Apartment`)).toEqual(expectedPaths);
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

  it('leaves no file name in the database while its removal is pending', async () => {
    const { runtime, documents, options, rootDirectory } = await createDriveRuntime();
    options.setState({ driveStatus: 'unavailable' });

    await deleteDocument(runtime, documents[0].id);

    expect(findMarker(rootDirectory, 'lease.txt')).toEqual([expect.stringMatching(/^drive\//)]);
  });

  it('spares a later import of the same file while its removal is pending', async () => {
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

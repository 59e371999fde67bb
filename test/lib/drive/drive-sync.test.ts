import { readdirSync, renameSync, rmSync, truncateSync } from 'node:fs';
import path from 'node:path';

import { changeStorageMode } from '@/lib/drive/change-storage-mode';
import { reconnectDrive } from '@/lib/drive/connect-drive';
import { getDriveState } from '@/lib/drive/get-drive-state';
import { deleteAllData, deleteDocument } from '@/lib/importing/deletion';
import { rebuildIndex } from '@/lib/importing/rebuild-index';
import { getLibrary } from '@/lib/libraries/library-operations';
import type { DriveDirectory } from '@/lib/services/drive-directory';
import { askTestQuestion } from '@/test/support/ask-test-question';
import {
  createDriveRuntime,
  LEASE_TEXT,
  refreshAndWait,
  RENT_QUESTION,
} from '@/test/support/drive-runtime';
import { findMarker, listFilesBelow } from '@/test/support/find-marker';
import { createTestLibrary, importTestFiles } from '@/test/support/import-test-files';
import {
  createLibraryRuntime,
  createNumberedFiles,
  relaunchRuntime,
  waitUntilRuntimeIdle,
} from '@/test/support/library-runtime';

const RULES_FILE = { 'rules.txt': 'No animals are allowed.' };

describe('a Local Only library', () => {
  it('causes no call to the drive', async () => {
    const driveMethod = jest.fn();
    const driveDirectory = new Proxy({} as DriveDirectory, { get: () => driveMethod });
    const setup = { files: { 'lease.txt': LEASE_TEXT }, services: { driveDirectory } };
    const { runtime, library, documents } = await createLibraryRuntime(setup);

    await askTestQuestion(runtime, library.id, RENT_QUESTION);
    await rebuildIndex(runtime, library.id);
    await getDriveState(runtime, library.id);
    await refreshAndWait(runtime);
    await deleteDocument(runtime, documents[0].id);
    await deleteAllData(runtime);
    await relaunchRuntime(runtime);

    expect(driveMethod).not.toHaveBeenCalled();
  });

  it('stays out of the drive beside a cloud drive library', async () => {
    const { runtime, driveRoot } = await createDriveRuntime();
    const expectedPaths = listFilesBelow(driveRoot);

    const { library } = await createTestLibrary(runtime, RULES_FILE);
    await askTestQuestion(runtime, library.id, 'Are animals allowed?');
    await refreshAndWait(runtime);

    expect(listFilesBelow(driveRoot)).toEqual(expectedPaths);
  });
});

describe('a cloud drive library', () => {
  it('keeps its originals under their own names', async () => {
    const { runtime, library, readOriginal } = await createDriveRuntime();

    expect(readOriginal('lease.txt')).toBe(LEASE_TEXT);
    expect(await getDriveState(runtime, library.id)).toMatchObject({ status: 'upToDate' });
  });

  it('keeps one copy of a thread, with its latest question', async () => {
    const { runtime, library, driveRoot, listDataPaths } = await createDriveRuntime();
    const { threadId } = await askTestQuestion(runtime, library.id, RENT_QUESTION);
    await waitUntilRuntimeIdle(runtime);

    await askTestQuestion(runtime, library.id, 'Is it weekly?', threadId);
    await waitUntilRuntimeIdle(runtime);

    expect(listDataPaths('threads')).toHaveLength(1);
    expect(findMarker(driveRoot, 'Is it weekly?')).toHaveLength(1);
  });

  it('transfers nothing when nothing has changed', async () => {
    const { runtime, services } = await createDriveRuntime();
    await refreshAndWait(runtime);
    const methods = ['uploadFile', 'downloadFile', 'writeText', 'deleteEntry'] as const;
    const spies = methods.map((method) => jest.spyOn(services.driveDirectory, method));

    await relaunchRuntime(runtime);

    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  it('starts no sync for the status changes of a rebuild', async () => {
    const { runtime, library } = await createDriveRuntime();
    const changedTopics: string[] = [];
    runtime.events.on('dataChanged', (topic) => changedTopics.push(topic));

    await rebuildIndex(runtime, library.id);
    await waitUntilRuntimeIdle(runtime);

    expect(new Set(changedTopics)).toEqual(new Set(['documents', 'libraries']));
  });

  it("does not overwrite the user's own file of the same name", async () => {
    const { runtime, library, writeOriginal, readOriginal } = await createDriveRuntime();
    writeOriginal('Rules.txt', 'My own notes.');

    await importTestFiles(runtime, library.id, RULES_FILE);
    await waitUntilRuntimeIdle(runtime);

    expect(readOriginal('Rules.txt')).toBe('My own notes.');
    expect(readOriginal('rules (2).txt')).toBe(RULES_FILE['rules.txt']);
  });

  it('gets its own directory beside a library of the same name', async () => {
    const { runtime, driveRoot } = await createDriveRuntime();

    await createTestLibrary(runtime, RULES_FILE, { name: 'apartment', storageMode: 'cloudDrive' });
    await waitUntilRuntimeIdle(runtime);

    expect(readdirSync(driveRoot)).toEqual(['Apartment', 'apartment (2)']);
  });

  it('follows its directory when the user renames it', async () => {
    const { runtime, library, driveRoot, libraryDirectory } = await createDriveRuntime();
    renameSync(libraryDirectory, path.join(driveRoot, 'Home'));

    await importTestFiles(runtime, library.id, RULES_FILE);
    await refreshAndWait(runtime);

    expect(readdirSync(driveRoot)).toEqual(['Home']);
    expect(listFilesBelow(driveRoot)).toContain('Home/rules.txt');
  });

  it.each(['Apartment', 'Apartment/lease.txt'])('rewrites a removed %s', async (removedPath) => {
    const { runtime, driveRoot, readOriginal } = await createDriveRuntime();
    const expectedFileCount = listFilesBelow(driveRoot).length;
    rmSync(path.join(driveRoot, removedPath), { recursive: true });

    await refreshAndWait(runtime);

    expect(readOriginal('lease.txt')).toBe(LEASE_TEXT);
    expect(listFilesBelow(driveRoot)).toHaveLength(expectedFileCount);
  });

  it('completes an interrupted upload, without marking the library stale', async () => {
    const { runtime, library, services, options, ...drive } = await createDriveRuntime();
    const { uploadFile } = services.driveDirectory;
    jest.spyOn(services.driveDirectory, 'uploadFile').mockImplementationOnce(async (...paths) => {
      await uploadFile(...paths);
      truncateSync(path.join(drive.libraryDirectory, 'rules.txt'), 5);
      options.setState({ driveStatus: 'unavailable' });
      throw new Error('The drive was disconnected');
    });
    await importTestFiles(runtime, library.id, RULES_FILE);
    await waitUntilRuntimeIdle(runtime);

    options.setState({ driveStatus: 'available' });
    await refreshAndWait(runtime);

    expect(drive.readOriginal('rules.txt')).toBe(RULES_FILE['rules.txt']);
    expect(await getLibrary(runtime, library.id)).toMatchObject({ indexState: 'ready' });
  });

  it('reports a failing upload and still copies the threads', async () => {
    const { runtime, library, services, driveRoot } = await createDriveRuntime();
    jest.spyOn(services.driveDirectory, 'uploadFile').mockRejectedValue(new Error('Over quota'));

    await importTestFiles(runtime, library.id, RULES_FILE);
    await askTestQuestion(runtime, library.id, RENT_QUESTION);
    await waitUntilRuntimeIdle(runtime);

    expect(await getDriveState(runtime, library.id)).toMatchObject({ status: 'failed' });
    expect(findMarker(driveRoot, RENT_QUESTION)).toHaveLength(1);
  });

  it('uploads no further file once it returns to Local Only', async () => {
    const files = createNumberedFiles(3);
    const { runtime, library, services } = await createLibraryRuntime({ files });
    const uploadSpy = jest
      .spyOn(services.driveDirectory, 'uploadFile')
      .mockImplementation(async () => void (await changeStorageMode(runtime, library.id, 'local')));

    await changeStorageMode(runtime, library.id, 'cloudDrive');
    await waitUntilRuntimeIdle(runtime);

    expect(uploadSpy).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  {
    status: 'unavailable',
    state: { driveStatus: 'unavailable' },
    fix: { driveStatus: 'available' },
  },
  { status: 'notConnected', state: { driveStatus: 'notConnected' }, fix: {} },
  { status: 'planRequired', state: { storePlan: 'free' }, fix: { storePlan: 'proYearly' } },
] as const)('drive status $status', ({ status, state, fix }) => {
  async function importWithoutDrive() {
    const environment = await createDriveRuntime();
    const { runtime, library, options } = environment;
    options.setState(state);
    await refreshAndWait(runtime);
    await importTestFiles(runtime, library.id, RULES_FILE);
    await waitUntilRuntimeIdle(runtime);
    return environment;
  }

  it('is shown while imports continue on the phone', async () => {
    const { runtime, library, listOriginals } = await importWithoutDrive();

    expect(await getDriveState(runtime, library.id)).toMatchObject({ status });
    expect(await getLibrary(runtime, library.id)).toMatchObject({ readyDocumentCount: 2 });
    expect(listOriginals()).toEqual(['lease.txt']);
  });

  it('ends with the missed files copied', async () => {
    const { runtime, options, listOriginals } = await importWithoutDrive();

    options.setState(fix);
    await reconnectDrive(runtime);
    await refreshAndWait(runtime);

    expect(listOriginals()).toEqual(['lease.txt', 'rules.txt']);
  });
});

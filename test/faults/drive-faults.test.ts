import { cpSync } from 'node:fs';
import path from 'node:path';

import { changeStorageMode } from '@/lib/drive/change-storage-mode';
import { getDriveState } from '@/lib/drive/get-drive-state';
import { restoreLibrary } from '@/lib/drive/restore-library';
import { deleteLibrary } from '@/lib/importing/deletion';
import { rebuildIndex } from '@/lib/importing/rebuild-index';
import { retryImport } from '@/lib/importing/retry-import';
import { askTestQuestion, readCitedText } from '@/test/support/ask-test-question';
import {
  createDriveRuntimeWithThread,
  EDITED_LEASE_TEXT,
  LEASE_TEXT,
  RENT_QUESTION,
  restoreAndWait,
} from '@/test/support/drive-runtime';
import { readSearchableText } from '@/test/support/expect-consistent-storage';
import { findMarker, listFilesBelow } from '@/test/support/find-marker';
import { createLibraryRuntime, waitUntilRuntimeIdle } from '@/test/support/library-runtime';

import { sweepFaults } from './sweep-faults';

describe.each(['failure', 'crash'] as const)('a %s at any operation', (faultKind) => {
  it('of copying to the drive ends with one copy of everything', async () => {
    const environment = await createLibraryRuntime({ files: { 'lease.txt': LEASE_TEXT } });
    const { library, rootDirectory } = environment;
    const driveRoot = path.join(rootDirectory, 'drive');
    await askTestQuestion(environment.runtime, library.id, RENT_QUESTION);

    await sweepFaults({
      faultKind,
      environment,
      runAction: (runtime) => changeStorageMode(runtime, library.id, 'cloudDrive'),
      async checkAfterRelaunch(runtime, outcome) {
        if (outcome === 'rejected') return;
        const expectedState = { status: 'upToDate', editedFileNames: [] };
        expect(await getDriveState(runtime, library.id)).toEqual(expectedState);
        // The original, its record, its pages, the manifest and the thread.
        expect(listFilesBelow(driveRoot)).toHaveLength(5);
        expect(findMarker(driveRoot, LEASE_TEXT)).toContain('Apartment/lease.txt');
      },
    });
  });

  it('of deleting a library ends with no copy in the drive', async () => {
    const environment = await createDriveRuntimeWithThread();
    const { library, driveRoot } = environment;
    const initialPaths = listFilesBelow(driveRoot);

    await sweepFaults({
      faultKind,
      environment,
      runAction: (runtime) => deleteLibrary(runtime, library.id),
      async checkAfterRelaunch(_, outcome) {
        expect(listFilesBelow(driveRoot)).toEqual(outcome === 'rejected' ? initialPaths : []);
      },
    });
  });

  it('of taking in an edit loses neither revision', async () => {
    const environment = await createDriveRuntimeWithThread();
    const { library, documents, answer } = environment;
    environment.writeOriginal('lease.txt', EDITED_LEASE_TEXT);

    await sweepFaults({
      faultKind,
      environment,
      runAction: (runtime) => rebuildIndex(runtime, library.id),
      async checkAfterRelaunch(runtime) {
        await rebuildIndex(runtime, library.id);
        await waitUntilRuntimeIdle(runtime);
        expect(await readSearchableText(runtime, documents[0].id)).toBe(EDITED_LEASE_TEXT);
        expect(await readCitedText(runtime, answer.id)).toBe(LEASE_TEXT);
        expect(environment.listOriginals()).toEqual(['lease.txt']);
      },
    });
  });

  it('of a restore leaves it completable by Retry and another restore', async () => {
    const { library, documents, answer, driveRoot } = await createDriveRuntimeWithThread();
    const environment = await createLibraryRuntime();
    cpSync(driveRoot, path.join(environment.rootDirectory, 'drive'), { recursive: true });

    await sweepFaults({
      faultKind,
      environment,
      runAction: (runtime) => restoreLibrary(runtime, library.id),
      async checkAfterRelaunch(runtime) {
        await retryImport(runtime, documents[0].id);
        await restoreAndWait(runtime, library.id);
        expect(await readSearchableText(runtime, documents[0].id)).toBe(LEASE_TEXT);
        expect(await readCitedText(runtime, answer.id)).toBe(LEASE_TEXT);
      },
    });
  });
});

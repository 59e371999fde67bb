import { listDocuments } from '@/lib/database/document-repository';
import { getDriveState } from '@/lib/drive/get-drive-state';
import { rebuildIndex } from '@/lib/importing/rebuild-index';
import { getLibrary } from '@/lib/libraries/library-operations';
import { askTestQuestion, readCitedText } from '@/test/support/ask-test-question';
import {
  createDriveRuntime,
  EDITED_LEASE_TEXT,
  LEASE_TEXT,
  refreshAndWait,
  RENT_QUESTION,
} from '@/test/support/drive-runtime';
import {
  expectConsistentStorage,
  readSearchableText,
} from '@/test/support/expect-consistent-storage';

describe('a file that is saved in the drive', () => {
  it('makes the library stale when its content changed', async () => {
    const { runtime, library, writeOriginal } = await createDriveRuntime();

    writeOriginal('lease.txt', EDITED_LEASE_TEXT);
    await refreshAndWait(runtime);

    expect(await getLibrary(runtime, library.id)).toMatchObject({ indexState: 'stale' });
    expect((await getDriveState(runtime, library.id)).editedFileNames).toEqual(['lease.txt']);
  });

  it('leaves the library ready when its content is back to what was indexed', async () => {
    const { runtime, library, writeOriginal } = await createDriveRuntime();
    writeOriginal('lease.txt', EDITED_LEASE_TEXT);
    await refreshAndWait(runtime);

    writeOriginal('lease.txt', LEASE_TEXT);
    await refreshAndWait(runtime);

    expect(await getLibrary(runtime, library.id)).toMatchObject({ indexState: 'ready' });
  });
});

describe('a rebuild', () => {
  it('takes in the edit, and the library does not become stale again', async () => {
    const { runtime, library, documents, writeOriginal } = await createDriveRuntime();
    writeOriginal('lease.txt', EDITED_LEASE_TEXT);

    await rebuildIndex(runtime, library.id);
    await runtime.importQueue.waitUntilIdle();
    await refreshAndWait(runtime);

    expect(await readSearchableText(runtime, documents[0].id)).toBe(EDITED_LEASE_TEXT);
    expect(await getLibrary(runtime, library.id)).toMatchObject({ indexState: 'ready' });
    await expectConsistentStorage(runtime);
  });

  it('leaves earlier citations on the text that they cited', async () => {
    const { runtime, library, writeOriginal } = await createDriveRuntime();
    const oldAnswer = await askTestQuestion(runtime, library.id, RENT_QUESTION);
    writeOriginal('lease.txt', EDITED_LEASE_TEXT);

    await rebuildIndex(runtime, library.id);
    await runtime.importQueue.waitUntilIdle();
    const newAnswer = await askTestQuestion(runtime, library.id, RENT_QUESTION, oldAnswer.threadId);

    expect(await readCitedText(runtime, oldAnswer.id)).toBe(LEASE_TEXT);
    expect(await readCitedText(runtime, newAnswer.id)).toBe(EDITED_LEASE_TEXT);
  });

  it('returns to an earlier revision when the edit is undone', async () => {
    const { runtime, library, documents, writeOriginal } = await createDriveRuntime();

    for (const text of [EDITED_LEASE_TEXT, LEASE_TEXT]) {
      writeOriginal('lease.txt', text);
      await rebuildIndex(runtime, library.id);
      await refreshAndWait(runtime);
    }

    expect(await readSearchableText(runtime, documents[0].id)).toBe(LEASE_TEXT);
    await expectConsistentStorage(runtime);
  });

  it('leaves no orphan file when it is requested twice at once', async () => {
    const { runtime, library, writeOriginal } = await createDriveRuntime();
    writeOriginal('lease.txt', EDITED_LEASE_TEXT);

    await Promise.all([rebuildIndex(runtime, library.id), rebuildIndex(runtime, library.id)]);
    await refreshAndWait(runtime);

    await expectConsistentStorage(runtime);
  });

  it.each([
    ['noText', ''],
    ['editRefused', new Uint8Array([0, 1, 2, 0, 0, 3, 0, 0])],
  ])('keeps the old file and index when the edit fails with %s', async (error, content) => {
    const { runtime, library, documents, writeOriginal } = await createDriveRuntime();
    writeOriginal('lease.txt', content);

    await rebuildIndex(runtime, library.id);
    await refreshAndWait(runtime);

    expect(await listDocuments(runtime.database, library.id)).toEqual([{ ...documents[0], error }]);
    expect(await readSearchableText(runtime, documents[0].id)).toBe(LEASE_TEXT);
    expect(await getLibrary(runtime, library.id)).toMatchObject({ indexState: 'error' });
    await expectConsistentStorage(runtime);
  });

  it('imports a failed document whose drive copy was repaired', async () => {
    const { runtime, library, writeOriginal } = await createDriveRuntime({ 'lease.txt': '' });
    writeOriginal('lease.txt', LEASE_TEXT);

    await rebuildIndex(runtime, library.id);
    await refreshAndWait(runtime);

    expect(await listDocuments(runtime.database, library.id)).toMatchObject([{ status: 'ready' }]);
  });

  it('fails with driveUnavailable when it cannot read a known edit', async () => {
    const { runtime, library, options, writeOriginal } = await createDriveRuntime();
    writeOriginal('lease.txt', EDITED_LEASE_TEXT);
    await refreshAndWait(runtime);
    options.setState({ driveStatus: 'unavailable' });

    const result = await rebuildIndex(runtime, library.id);

    expect(result).toEqual({ kind: 'failure', reason: 'driveUnavailable' });
    expect(await getLibrary(runtime, library.id)).toMatchObject({ indexState: 'stale' });
  });

  it('succeeds without the drive when no edit is known', async () => {
    const { runtime, library, options } = await createDriveRuntime();
    options.setState({ driveStatus: 'unavailable' });

    expect(await rebuildIndex(runtime, library.id)).toMatchObject({ kind: 'success' });
  });
});

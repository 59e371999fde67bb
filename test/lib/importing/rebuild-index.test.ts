import { listDocuments } from '@/lib/database/document-repository';
import { rebuildIndex } from '@/lib/importing/rebuild-index';
import { getLibrary } from '@/lib/libraries/library-operations';
import { stopRuntime, type Runtime } from '@/lib/runtime/runtime';
import type { FileStore } from '@/lib/services/file-store';
import { PausableTranscriber, RECORDING_BYTES } from '@/test/fakes/pausable-transcriber';
import { askTestQuestion, readCitedText } from '@/test/support/ask-test-question';
import { launchRuntime } from '@/test/support/create-test-context';
import { LEASE_TEXT, RENT_QUESTION } from '@/test/support/drive-runtime';
import { expectConsistentStorage } from '@/test/support/expect-consistent-storage';
import { createLibraryRuntime, relaunchRuntime } from '@/test/support/library-runtime';
import { waitUntil } from '@/test/support/wait-until';

const files = { 'lease.txt': LEASE_TEXT };

async function rebuildAndWait(runtime: Runtime, libraryId: string) {
  await rebuildIndex(runtime, libraryId);
  await runtime.importQueue.waitUntilIdle();
}

function listChunkIds(runtime: Runtime) {
  return runtime.database.selectRows('SELECT id FROM live_chunks');
}

/** Blocks the next job at the free-space check that precedes its indexing. */
function pauseNextIndexing(fileStore: FileStore) {
  let resolveCheck: ((freeByteCount: number) => void) | undefined;
  jest
    .spyOn(fileStore, 'getFreeByteCount')
    .mockImplementationOnce(() => new Promise((resolve) => (resolveCheck = resolve)));
  return {
    waitUntilPaused: () => waitUntil(() => resolveCheck),
    resumeIndexing: () => resolveCheck!(Infinity),
  };
}

describe('rebuildIndex', () => {
  it('replaces the chunks and ends with the library ready', async () => {
    const { runtime, library } = await createLibraryRuntime({ files });
    const oldChunkIds = await listChunkIds(runtime);

    await rebuildAndWait(runtime, library.id);

    expect(await listChunkIds(runtime)).not.toEqual(oldChunkIds);
    expect(await getLibrary(runtime, library.id)).toEqual(library);
    await expectConsistentStorage(runtime);
  });

  it('answers from the old index while the library is building', async () => {
    const { runtime, library, services } = await createLibraryRuntime({ files });
    const { waitUntilPaused, resumeIndexing } = pauseNextIndexing(services.fileStore);
    await rebuildIndex(runtime, library.id);
    await waitUntilPaused();

    const answer = await askTestQuestion(runtime, library.id, RENT_QUESTION);
    const buildingLibrary = await getLibrary(runtime, library.id);
    resumeIndexing();

    expect(buildingLibrary).toMatchObject({ indexState: 'building', readyDocumentCount: 1 });
    expect(answer).toMatchObject({ text: expect.stringContaining('$1,800'), warnings: [] });
  });

  it('repeats no transcription', async () => {
    const transcriber = new PausableTranscriber();
    const setup = { files: { 'talk.mp3': RECORDING_BYTES }, services: { transcriber } };
    const { runtime, library, documents } = await createLibraryRuntime(setup);
    transcriber.requestedStartSecs.length = 0;

    await rebuildAndWait(runtime, library.id);

    expect(transcriber.requestedStartSecs).toEqual([]);
    expect(await listDocuments(runtime.database, library.id)).toEqual(documents);
  });

  it('keeps the first citation of a 20-answer thread across a rebuild and a restart', async () => {
    const { runtime, library } = await createLibraryRuntime({ files });
    const firstAnswer = await askTestQuestion(runtime, library.id, RENT_QUESTION);
    for (let answerCount = 1; answerCount < 20; answerCount++) {
      await askTestQuestion(runtime, library.id, RENT_QUESTION, firstAnswer.threadId);
    }

    await rebuildAndWait(runtime, library.id);
    const nextRuntime = await relaunchRuntime(runtime);

    expect(await readCitedText(nextRuntime, firstAnswer.id)).toBe(LEASE_TEXT);
  });
});

describe('a failed rebuild', () => {
  async function failRebuild() {
    const environment = await createLibraryRuntime({ files });
    jest.spyOn(environment.services.fileStore, 'getFreeByteCount').mockResolvedValueOnce(0);
    await rebuildAndWait(environment.runtime, environment.library.id);
    return environment;
  }

  it('sets the index state to error and keeps the old index', async () => {
    const { runtime, library } = await failRebuild();

    const documents = await listDocuments(runtime.database, library.id);
    expect(documents).toMatchObject([{ status: 'ready', error: 'diskFull' }]);
    expect(await getLibrary(runtime, library.id)).toMatchObject({ indexState: 'error' });
    await expectConsistentStorage(runtime);
  });

  it('is cleared by the next rebuild', async () => {
    const { runtime, library } = await failRebuild();

    await rebuildAndWait(runtime, library.id);

    expect(await getLibrary(runtime, library.id)).toMatchObject({ indexState: 'ready' });
  });
});

describe('a launch', () => {
  it('reindexes chunks of another INDEX_VERSION while the library stays ready', async () => {
    const { runtime, library, services } = await createLibraryRuntime({ files });
    const oldChunkIds = await listChunkIds(runtime);
    await runtime.database.runStatement('UPDATE documents SET index_version = 0');
    await stopRuntime(runtime);
    const { waitUntilPaused, resumeIndexing } = pauseNextIndexing(services.fileStore);

    const nextRuntime = await launchRuntime(services);
    await waitUntilPaused();
    const reindexingLibrary = await getLibrary(nextRuntime, library.id);
    resumeIndexing();
    await nextRuntime.importQueue.waitUntilIdle();

    expect(reindexingLibrary).toEqual(library);
    expect(await listChunkIds(nextRuntime)).not.toEqual(oldChunkIds);
  });

  it('keeps chunks of the current INDEX_VERSION', async () => {
    const { runtime } = await createLibraryRuntime({ files });
    const oldChunkIds = await listChunkIds(runtime);

    expect(await listChunkIds(await relaunchRuntime(runtime))).toEqual(oldChunkIds);
  });
});

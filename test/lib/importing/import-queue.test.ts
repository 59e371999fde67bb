import { ACTIVE_TICK_MS } from '@/lib/async/active-time-clock';
import { getDocument, listDocuments } from '@/lib/database/document-repository';
import { deleteDocument } from '@/lib/importing/deletion';
import { STEP_TIMEOUT_MS } from '@/lib/importing/extract-revision';
import { importFiles } from '@/lib/importing/import-files';
import { retryImport } from '@/lib/importing/retry-import';
import { MAX_ATTEMPT_COUNT } from '@/lib/importing/run-index-job';
import { stopRuntime, suspendRuntime, type Runtime } from '@/lib/runtime/runtime';
import { PausableTranscriber, RECORDING_BYTES } from '@/test/fakes/pausable-transcriber';
import { launchRuntime } from '@/test/support/create-test-context';
import {
  expectConsistentStorage,
  readSearchableText,
} from '@/test/support/expect-consistent-storage';
import { createIncomingTestFile } from '@/test/support/import-test-files';
import {
  crashRuntime,
  createLibraryRuntime,
  relaunchRuntime,
} from '@/test/support/library-runtime';

const PAUSE_SEC = 150;

/** Imports a five-minute recording, and returns once its transcription blocks halfway. */
async function startPausedImport() {
  const transcriber = new PausableTranscriber();
  transcriber.pauseAtSec = PAUSE_SEC;
  const environment = await createLibraryRuntime({ services: { transcriber } });
  const { runtime, library } = environment;
  await importFiles(runtime, library.id, [createIncomingTestFile('talk.mp3', RECORDING_BYTES)]);
  await transcriber.waitUntilPaused();
  transcriber.requestedStartSecs.length = 0;
  const [document] = await listDocuments(runtime.database, library.id);
  return { ...environment, transcriber, document };
}

function queueNote(runtime: Runtime, libraryId: string) {
  return importFiles(runtime, libraryId, [createIncomingTestFile('note.txt', 'A short note.')]);
}

async function terminateInBackground(runtime: Runtime) {
  await suspendRuntime(runtime);
  await crashRuntime(runtime);
}

describe('a running import', () => {
  it('is transcribing, with nothing searchable', async () => {
    const { runtime, document } = await startPausedImport();

    expect(document.status).toBe('transcribing');
    expect(await readSearchableText(runtime, document.id)).toBe('');
  });

  it('records the duration of a recording', async () => {
    const { runtime, transcriber, document } = await startPausedImport();

    transcriber.resumeTranscription();
    await runtime.importQueue.waitUntilIdle();

    const expectedFields = { status: 'ready', durationSec: 300, pageCount: null };
    expect(await getDocument(runtime.database, document.id)).toMatchObject(expectedFields);
  });

  it('lets a later document preempt a recording', async () => {
    const { runtime, library, transcriber } = await startPausedImport();
    await queueNote(runtime, library.id);

    transcriber.resumeTranscription();
    transcriber.pauseAtSec = 240;
    await transcriber.waitUntilPaused();

    const documents = await listDocuments(runtime.database, library.id);
    expect(documents.map((document) => document.status)).toEqual(['transcribing', 'ready']);
  });

  it('leaves no row or file when its document is deleted, and the queue continues', async () => {
    const { runtime, library, document } = await startPausedImport();
    await queueNote(runtime, library.id);

    await deleteDocument(runtime, document.id);
    await runtime.importQueue.waitUntilIdle();

    const documents = await listDocuments(runtime.database, library.id);
    expect(documents).toMatchObject([{ fileName: 'note.txt', status: 'ready' }]);
    await expectConsistentStorage(runtime);
  });

  it('fails with diskFull, and no chunks, when the disk fills up', async () => {
    const { runtime, services, transcriber, document } = await startPausedImport();

    jest.spyOn(services.fileStore, 'getFreeByteCount').mockResolvedValue(1_000_000);
    transcriber.resumeTranscription();
    await runtime.importQueue.waitUntilIdle();

    expect(await getDocument(runtime.database, document.id)).toMatchObject({ error: 'diskFull' });
    await expectConsistentStorage(runtime);
  });
});

describe('an extractor that never returns', () => {
  it('times out, and the queue continues', async () => {
    const { runtime, library, clock } = await startPausedImport();
    await queueNote(runtime, library.id);

    for (let elapsedMs = 0; elapsedMs < STEP_TIMEOUT_MS; elapsedMs += ACTIVE_TICK_MS) {
      clock.advanceTime(ACTIVE_TICK_MS);
    }
    await runtime.importQueue.waitUntilIdle();

    expect(await listDocuments(runtime.database, library.id)).toMatchObject([
      { status: 'failed', error: 'timeout' },
      { status: 'ready' },
    ]);
  });

  it('is not confused with an app that was suspended for a day', async () => {
    const { runtime, clock, transcriber, document } = await startPausedImport();

    clock.advanceTime(24 * 60 * 60_000);
    transcriber.resumeTranscription();
    await runtime.importQueue.waitUntilIdle();

    expect(await getDocument(runtime.database, document.id)).toMatchObject({ status: 'ready' });
  });
});

describe('a relaunch', () => {
  it('resumes after the stored pages', async () => {
    const { runtime, transcriber, document } = await startPausedImport();
    await crashRuntime(runtime);

    transcriber.resumeTranscription();
    const nextRuntime = await relaunchRuntime(runtime);

    expect(transcriber.requestedStartSecs).not.toContain(0);
    expect(await getDocument(nextRuntime.database, document.id)).toMatchObject({ status: 'ready' });
    await expectConsistentStorage(nextRuntime);
  });

  it('stops retrying a file that crashes the app at the same page', async () => {
    const { runtime, services, transcriber, document } = await startPausedImport();
    await crashRuntime(runtime);
    for (let crashCount = 1; crashCount < MAX_ATTEMPT_COUNT; crashCount++) {
      const crashingRuntime = await launchRuntime(services);
      await transcriber.waitUntilPaused();
      await crashRuntime(crashingRuntime);
    }

    const { database } = await relaunchRuntime(runtime);

    const expectedFields = { status: 'failed', error: 'repeatedCrash' };
    expect(await getDocument(database, document.id)).toMatchObject(expectedFields);
  });

  it.each([
    { cause: 'crashes that each follow progress', endRuntime: crashRuntime, progressSec: 45 },
    { cause: 'orderly stops', endRuntime: stopRuntime, progressSec: 0 },
    { cause: 'terminations in the background', endRuntime: terminateInBackground, progressSec: 0 },
  ])('keeps retrying after $cause', async ({ endRuntime, progressSec }) => {
    const { runtime, services, transcriber, document } = await startPausedImport();
    await endRuntime(runtime);
    for (let endCount = 1; endCount < MAX_ATTEMPT_COUNT; endCount++) {
      transcriber.pauseAtSec += progressSec;
      const endingRuntime = await launchRuntime(services);
      await transcriber.waitUntilPaused();
      await endRuntime(endingRuntime);
    }

    transcriber.resumeTranscription();
    const { database } = await relaunchRuntime(runtime);

    expect(await getDocument(database, document.id)).toMatchObject({ status: 'ready' });
  });
});

describe('retryImport', () => {
  it('continues a failed transcription from the stored pages', async () => {
    const { runtime, transcriber, document } = await startPausedImport();
    transcriber.failAtSec = PAUSE_SEC;
    transcriber.resumeTranscription();
    await runtime.importQueue.waitUntilIdle();
    const failedDocument = await getDocument(runtime.database, document.id);

    transcriber.failAtSec = Infinity;
    await retryImport(runtime, document.id);
    await runtime.importQueue.waitUntilIdle();

    expect(failedDocument).toMatchObject({ status: 'failed', error: 'transcriptionFailed' });
    expect(await getDocument(runtime.database, document.id)).toMatchObject({ status: 'ready' });
    expect(transcriber.requestedStartSecs).not.toContain(0);
  });

  it('does not restart a running import', async () => {
    const { runtime, document } = await startPausedImport();

    await retryImport(runtime, document.id);

    expect(await getDocument(runtime.database, document.id)).toEqual(document);
  });
});

import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import fc from 'fast-check';

import { askQuestion } from '@/lib/answering/ask-question';
import { listDocuments } from '@/lib/database/document-repository';
import { changeStorageMode } from '@/lib/drive/change-storage-mode';
import { deleteDocument } from '@/lib/importing/deletion';
import { importFiles } from '@/lib/importing/import-files';
import { rebuildIndex } from '@/lib/importing/rebuild-index';
import type { StorageMode } from '@/lib/libraries/library';
import { stopRuntime, type Runtime } from '@/lib/runtime/runtime';
import type { SqliteDriver } from '@/lib/services/sqlite-driver';
import {
  expectConsistentStorage,
  readSearchableText,
} from '@/test/support/expect-consistent-storage';
import { listFilesBelow } from '@/test/support/find-marker';
import { createIncomingTestFile } from '@/test/support/import-test-files';
import {
  createLibraryRuntime,
  relaunchRuntime,
  waitUntilRuntimeIdle,
} from '@/test/support/library-runtime';

const SEED = 8;
const RUN_COUNT = 25;

const TEXTS = {
  rent: 'The rent is $1,800.',
  deposit: 'The deposit is $2,700.',
  parking: 'The parking is $95.',
};
type Topic = keyof typeof TEXTS;
const TOPICS = Object.keys(TEXTS) as Topic[];

const commandArbitrary = fc.record({
  action: fc.constantFrom(
    ...(['importTopic', 'importTopic', 'deleteTopic', 'rebuildLibrary'] as const),
    ...(['askAboutTopic', 'cancelQuestion', 'toggleStorageMode'] as const),
  ),
  topic: fc.constantFrom(...TOPICS),
  /** The event loop turns that the background work gets before the next command. */
  turnCount: fc.nat(30),
});

/** Applies each command to the app and to a model of what the app should then hold. */
class LibraryModel {
  readonly documentIds = new Map<Topic, string>();
  readonly errors: unknown[] = [];
  readonly questions: Promise<unknown>[] = [];
  storageMode: StorageMode = 'local';
  private questionController = new AbortController();

  constructor(
    private readonly runtime: Runtime,
    private readonly libraryId: string,
  ) {
    runtime.events.on('backgroundTaskFailed', ({ error }) => this.errors.push(error));
  }

  async importTopic(topic: Topic) {
    const file = createIncomingTestFile(`${topic}.txt`, TEXTS[topic]);
    const [result] = await importFiles(this.runtime, this.libraryId, [file]);
    expect(result.kind).toBe(this.documentIds.has(topic) ? 'duplicate' : 'queued');
    if (result.kind === 'queued') this.documentIds.set(topic, result.documentId);
  }

  async deleteTopic(topic: Topic) {
    await deleteDocument(this.runtime, this.documentIds.get(topic) ?? randomUUID());
    this.documentIds.delete(topic);
  }

  async rebuildLibrary() {
    expect(await rebuildIndex(this.runtime, this.libraryId)).toMatchObject({ kind: 'success' });
  }

  /** Does not wait for the answer, so later commands overlap with it. */
  askAboutTopic(topic: Topic) {
    this.questionController = new AbortController();
    const { runtime, libraryId, questionController } = this;
    const request = { libraryId, threadId: randomUUID(), question: `How much is the ${topic}?` };
    const question = askQuestion(
      runtime,
      { ...request, mode: 'standard' },
      { signal: questionController.signal },
    )
      .then((result) => expect(result).not.toMatchObject({ message: { status: 'failed' } }))
      .catch((error) => this.errors.push(error));
    this.questions.push(question);
  }

  cancelQuestion() {
    this.questionController.abort();
  }

  async toggleStorageMode() {
    this.storageMode = this.storageMode === 'local' ? 'cloudDrive' : 'local';
    await changeStorageMode(this.runtime, this.libraryId, this.storageMode);
  }
}

/** As on a phone, each statement takes an event loop turn, in which other work can overtake. */
function delayStatements(driver: SqliteDriver): SqliteDriver {
  return {
    ...driver,
    async openUserDatabase() {
      const connection = await driver.openUserDatabase();
      return {
        ...connection,
        runStatement: (...args) => setImmediate().then(() => connection.runStatement(...args)),
        selectRows: (...args) => setImmediate().then(() => connection.selectRows(...args)),
      };
    },
  };
}

it('ends with exactly the documents of the model after any sequence of commands', async () => {
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 30, size: 'max' });
  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    const { library, services, rootDirectory, ...environment } = await createLibraryRuntime();
    const sqliteDriver = delayStatements(services.sqliteDriver);
    const runtime = await relaunchRuntime(environment.runtime, { ...services, sqliteDriver });
    const model = new LibraryModel(runtime, library.id);

    for (const { action, topic, turnCount } of commands) {
      await model[action](topic);
      for (let turn = 0; turn < turnCount; turn++) await setImmediate();
    }
    await Promise.all(model.questions);
    await waitUntilRuntimeIdle(runtime);

    expect(model.errors).toEqual([]);
    await expectConsistentStorage(runtime);
    expect(await listDocuments(runtime.database, library.id)).toHaveLength(model.documentIds.size);
    for (const [topic, documentId] of model.documentIds) {
      expect(await readSearchableText(runtime, documentId)).toBe(TEXTS[topic]);
    }
    const driveTopics = model.storageMode === 'cloudDrive' ? [...model.documentIds.keys()] : [];
    const originalPaths = listFilesBelow(`${rootDirectory}/drive`).filter((name) =>
      name.endsWith('.txt'),
    );
    expect(originalPaths).toEqual(driveTopics.map((topic) => `Apartment/${topic}.txt`).sort());
    await stopRuntime(runtime);
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});

import { askQuestion } from '@/lib/answering/ask-question';
import { getDocument, listDocuments } from '@/lib/database/document-repository';
import { deleteDocument, deleteLibrary } from '@/lib/importing/deletion';
import { importFiles } from '@/lib/importing/import-files';
import { rebuildIndex } from '@/lib/importing/rebuild-index';
import { retryImport } from '@/lib/importing/retry-import';
import { getAnswer, listMessages } from '@/lib/threads/list-messages';
import { createPdf } from '@/test/fixtures/create-pdf';
import { askTestQuestion, readCitedText } from '@/test/support/ask-test-question';
import { LEASE_TEXT, RENT_QUESTION } from '@/test/support/drive-runtime';
import { readSearchableText } from '@/test/support/expect-consistent-storage';
import { findMarker } from '@/test/support/find-marker';
import { createIncomingTestFile } from '@/test/support/import-test-files';
import { createLibraryRuntime } from '@/test/support/library-runtime';

import { sweepFaults } from './sweep-faults';

const MARKER = 'zqxjkvbw';
const SECRET_TEXT = `The door code is ${MARKER}.`;

async function createEnvironment() {
  const files = { 'lease.txt': LEASE_TEXT, 'secret.txt': SECRET_TEXT };
  const environment = await createLibraryRuntime({ files });
  const answer = await askTestQuestion(environment.runtime, environment.library.id, RENT_QUESTION);
  return { ...environment, answer };
}

describe.each(['failure', 'fullDisk', 'crash'] as const)('a %s at any operation', (faultKind) => {
  it('of an import leaves an accepted file ready, at the latest after Retry', async () => {
    const environment = await createLibraryRuntime();
    const { library } = environment;
    const file = createIncomingTestFile(
      'a.pdf',
      await createPdf([['No animals.'], ['No smoking.']]),
    );

    await sweepFaults({
      faultKind,
      environment,
      runAction: async (runtime) => (await importFiles(runtime, library.id, [file]))[0].kind,
      async checkAfterRelaunch(runtime, outcome) {
        const documents = await listDocuments(runtime.database, library.id);
        expect(['queued', faultKind === 'fullDisk' ? 'diskFull' : 'unreadable']).toContain(outcome);
        expect(documents).toHaveLength(outcome === 'queued' ? 1 : 0);
        for (const { id } of documents) {
          await retryImport(runtime, id);
          await runtime.importQueue.waitUntilIdle();
          expect(await readSearchableText(runtime, id)).toBe('No animals.\nNo smoking.');
        }
      },
    });
  });

  it('of a rebuild leaves every document searchable and its citations working', async () => {
    const environment = await createEnvironment();
    const { library, documents, answer } = environment;

    await sweepFaults({
      faultKind,
      environment,
      runAction: (runtime) => rebuildIndex(runtime, library.id),
      async checkAfterRelaunch(runtime) {
        expect(await readSearchableText(runtime, documents[0].id)).toBe(LEASE_TEXT);
        expect(await readSearchableText(runtime, documents[1].id)).toBe(SECRET_TEXT);
        expect(await readCitedText(runtime, answer.id)).toBe(LEASE_TEXT);
      },
    });
  });

  it.each(['document', 'library'])(
    'of a %s deletion either rejects and keeps everything, or erases everything',
    async (target) => {
      const environment = await createEnvironment();
      const { id: documentId, libraryId } = environment.documents[1];

      await sweepFaults({
        faultKind,
        environment,
        runAction: (runtime) =>
          target === 'library'
            ? deleteLibrary(runtime, libraryId)
            : deleteDocument(runtime, documentId),
        async checkAfterRelaunch(runtime, outcome) {
          if (outcome === 'rejected') {
            expect(await readSearchableText(runtime, documentId)).toBe(SECRET_TEXT);
          } else {
            expect(await getDocument(runtime.database, documentId)).toBeNull();
            expect(findMarker(environment.rootDirectory, MARKER)).toEqual([]);
          }
        },
      });
    },
  );

  it('of saving an answer leaves it whole or failed, and earlier answers unchanged', async () => {
    const environment = await createEnvironment();
    const { library, answer } = environment;
    const { threadId, mode } = answer;

    await sweepFaults({
      faultKind,
      environment,
      runAction: (runtime) =>
        askQuestion(runtime, { libraryId: library.id, threadId, question: RENT_QUESTION, mode }),
      async checkAfterRelaunch(runtime, outcome) {
        const [, earlierAnswer, , newAnswer] = await listMessages(runtime, threadId);
        expect(earlierAnswer).toEqual(answer);
        if (newAnswer?.role === 'assistant' && newAnswer.status !== 'failed') {
          expect(await readCitedText(runtime, newAnswer.id)).toBe(LEASE_TEXT);
        }
        const shownAnswer =
          outcome !== 'rejected' && outcome.kind === 'answered' && outcome.message;
        if (shownAnswer && shownAnswer.status === 'complete') {
          expect(await getAnswer(runtime, shownAnswer.id)).toEqual(shownAnswer);
        }
      },
    });
  });
});

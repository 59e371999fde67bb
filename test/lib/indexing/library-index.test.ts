import { AbortError } from '@/lib/async/abort';
import {
  listChunkOutlines,
  listPassagesByOrdinal,
  listPassagesInSpan,
  listSearchableDocumentIds,
} from '@/lib/database/chunk-repository';
import {
  discardStagedChunks,
  publishStagedChunks,
  removeDocumentFromIndex,
} from '@/lib/indexing/library-index';
import { stageChunks } from '@/lib/indexing/stage-chunks';
import { createSearchableLibrary } from '@/test/lib/retrieval/create-searchable-library';

const LONG_TEXT = 'The rent is due on the first day of the month.\n\n'.repeat(1000);

/** The file name is indexed, so live chunks are found by "walrus" and restaged ones by "zebra". */
async function createIndexedDocument(text = 'The rent is due monthly.') {
  const { runtime, libraryId, documents, runRetrieval } = await createSearchableLibrary({
    'walrus.txt': text,
  });
  const [{ id: documentId, sha256 }] = documents;
  const revision = { documentId, sha256 };
  return {
    database: runtime.database,
    document: { libraryId, documentId },
    revision,
    stageAgain: (options = {}) =>
      stageChunks(runtime, { revision, fileName: 'zebra.txt', ...options }),
    isFoundBy: async (word: string) => (await runRetrieval(word)).quality !== 'none',
    countRows: async () => (await runtime.database.selectRows('SELECT id FROM chunks')).length,
  };
}

describe('staging', () => {
  it('keeps serving the live chunks and hides the staged ones', async () => {
    const { stageAgain, isFoundBy } = await createIndexedDocument();

    await stageAgain();

    expect([await isFoundBy('walrus'), await isFoundBy('zebra')]).toEqual([true, false]);
  });

  it('replaces the live chunks when it is published', async () => {
    const { database, document, stageAgain, isFoundBy } = await createIndexedDocument();
    await stageAgain();

    await database.runTransaction((transaction) => publishStagedChunks(transaction, document));

    expect([await isFoundBy('walrus'), await isFoundBy('zebra')]).toEqual([false, true]);
  });

  it('replaces the chunks of an interrupted attempt', async () => {
    const { stageAgain, countRows } = await createIndexedDocument();
    await stageAgain();

    await stageAgain();

    expect(await countRows()).toBe(2);
  });

  it('leaves only the live chunks when it is discarded', async () => {
    const { database, document, stageAgain, isFoundBy, countRows } = await createIndexedDocument();
    await stageAgain();

    await discardStagedChunks(database, document.documentId);

    expect([await countRows(), await isFoundBy('walrus')]).toEqual([1, true]);
  });

  it('reports progress after each page', async () => {
    const { stageAgain } = await createIndexedDocument(LONG_TEXT);
    const onProgress = jest.fn();

    await stageAgain({ onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
  });

  it('stops when its signal aborts', async () => {
    const { stageAgain } = await createIndexedDocument(LONG_TEXT);
    const controller = new AbortController();

    const staging = stageAgain({ signal: controller.signal, onProgress: () => controller.abort() });

    await expect(staging).rejects.toThrow(AbortError);
  });
});

it('removes both the live and the staged chunks of a document', async () => {
  const { database, document, stageAgain, countRows } = await createIndexedDocument();
  await stageAgain();

  await database.runTransaction((transaction) => removeDocumentFromIndex(transaction, document));

  expect(await countRows()).toBe(0);
  expect(await listSearchableDocumentIds(database, document.libraryId)).toEqual([]);
});

describe('reading chunks', () => {
  it('numbers them in document order across batches', async () => {
    const { database, document } = await createIndexedDocument(LONG_TEXT);

    const outlines = await listChunkOutlines(database, document.documentId);

    expect(outlines.length).toBeGreaterThan(50);
    expect(outlines.map((outline) => outline.ordinal)).toEqual([...outlines.keys()]);
  });

  it('lists the passages that overlap a span', async () => {
    const { database, document } = await createIndexedDocument(LONG_TEXT);
    const [span] = await listPassagesByOrdinal(database, document.documentId, [5]);

    const passages = await listPassagesInSpan(database, span);

    expect(passages.map((passage) => passage.ordinal)).toEqual([4, 5, 6]);
  });

  it('lists no passage for a span of another revision', async () => {
    const { database, revision } = await createIndexedDocument();
    const span = { ...revision, sha256: 'other', startOffset: 0, endOffset: 10 };

    expect(await listPassagesInSpan(database, span)).toEqual([]);
  });
});

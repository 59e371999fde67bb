import { getDocument, listDocuments } from '@/lib/database/document-repository';
import { importFiles } from '@/lib/importing/import-files';
import { retryImport } from '@/lib/importing/retry-import';
import { refreshRuntime } from '@/lib/runtime/runtime';
import { createPasswordProtectedPdf, createPdf } from '@/test/fixtures/create-pdf';
import { expectConsistentStorage } from '@/test/support/expect-consistent-storage';
import { createIncomingTestFile, importTestFiles } from '@/test/support/import-test-files';
import { createLibraryRuntime } from '@/test/support/library-runtime';

const createLease = () => createPdf([['The rent is due.'], ['No animals.'], ['Give notice.']]);

it('announces the statuses queued, extracting, indexing and ready in order', async () => {
  const { runtime, library } = await createLibraryRuntime();
  const snapshots: ReturnType<typeof listDocuments>[] = [];
  runtime.events.on('dataChanged', (topic) => {
    if (topic === 'documents') snapshots.push(listDocuments(runtime.database, library.id));
  });

  await importTestFiles(runtime, library.id, { 'lease.pdf': await createLease() });

  const statuses = (await Promise.all(snapshots)).map(([document]) => document.status);
  expect(statuses).toEqual(['queued', 'extracting', 'indexing', 'ready']);
});

it('reports progress that rises with each page and ends at 1', async () => {
  const { runtime, library } = await createLibraryRuntime();
  const values: number[] = [];
  runtime.events.on('importProgressed', ({ progress }) => values.push(progress));

  await importTestFiles(runtime, library.id, { 'lease.pdf': await createLease() });

  expect(new Set(values).size).toBeGreaterThan(3);
  expect(values).toEqual([...values].sort((first, second) => first - second));
  expect(values.at(-1)).toBe(1);
});

it('records the page count of a PDF and none for plain text', async () => {
  const files = { 'lease.pdf': await createLease(), 'note.txt': 'A note.' };

  const { documents } = await createLibraryRuntime({ files });

  expect(documents.map((document) => document.pageCount)).toEqual([3, null]);
});

it.each([
  ['empty.txt', '', 'noText'],
  ['empty.pdf', '', 'noText'],
  ['blank.md', ' \n\n\t\n', 'noText'],
  ['damaged.pdf', '%PDF-1.7\nnothing else', 'corrupted'],
])('fails %s with its reason and no chunks', async (fileName, content, expectedReason) => {
  const { runtime, documents } = await createLibraryRuntime({ files: { [fileName]: content } });

  expect(documents).toMatchObject([{ status: 'failed', error: expectedReason }]);
  await expectConsistentStorage(runtime);
});

it('fails a password-protected PDF with its reason', async () => {
  const files = { 'locked.pdf': await createPasswordProtectedPdf() };

  const { documents } = await createLibraryRuntime({ files });

  expect(documents).toMatchObject([{ status: 'failed', error: 'passwordProtected' }]);
});

describe('a database that cannot grow', () => {
  async function importIntoFullDatabase() {
    const { runtime, library } = await createLibraryRuntime();
    const [{ page_count }] = await runtime.database.selectRows<{ page_count: number }>(
      'PRAGMA page_count',
    );
    await runtime.database.executeScript(`PRAGMA max_page_count = ${page_count + 100}`);
    const text = 'The tenant pays the rent on the first day of each month. '.repeat(4_000);
    await importTestFiles(runtime, library.id, { 'long.txt': text });
    const [document] = await listDocuments(runtime.database, library.id);
    return { runtime, document };
  }

  it('fails the import with diskFull and leaves nothing indexed', async () => {
    const { runtime, document } = await importIntoFullDatabase();

    expect(document).toMatchObject({ status: 'failed', error: 'diskFull' });
    await expectConsistentStorage(runtime);
  });

  it('completes the import on Retry once there is space', async () => {
    const { runtime, document } = await importIntoFullDatabase();
    await runtime.database.executeScript('PRAGMA max_page_count = 1000000');

    await retryImport(runtime, document.id);
    await runtime.importQueue.waitUntilIdle();

    expect(await getDocument(runtime.database, document.id)).toMatchObject({ status: 'ready' });
    await expectConsistentStorage(runtime);
  });
});

it('reports a disk too full to record a failure, and resumes in the foreground', async () => {
  const { runtime, library } = await createLibraryRuntime();
  const onFailure = jest.fn();
  runtime.events.on('backgroundTaskFailed', onFailure);
  await importFiles(runtime, library.id, [createIncomingTestFile('a.txt', 'A note.')]);
  const transactionSpy = jest
    .spyOn(runtime.database, 'runTransaction')
    .mockRejectedValue(new Error('database or disk is full'));
  await runtime.importQueue.waitUntilIdle();

  transactionSpy.mockRestore();
  await refreshRuntime(runtime);
  await runtime.importQueue.waitUntilIdle();

  expect(onFailure.mock.calls).toMatchObject([[{ isDiskFull: true }]]);
  expect(await listDocuments(runtime.database, library.id)).toMatchObject([{ status: 'ready' }]);
});

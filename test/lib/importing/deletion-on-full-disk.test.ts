import { getDocument } from '@/lib/database/document-repository';
import type { LibraryDocument } from '@/lib/documents/document';
import { deleteAllData, deleteDocument, deleteLibrary } from '@/lib/importing/deletion';
import type { Runtime } from '@/lib/runtime/runtime';
import { expectConsistentStorage } from '@/test/support/expect-consistent-storage';
import { createTestLibrary } from '@/test/support/import-test-files';
import { createLibraryRuntime, createNumberedFiles } from '@/test/support/library-runtime';

/** No space is free, and every transaction fails, until the file at `filePath` is deleted. */
function fillDisk({ database, services: { fileStore } }: Runtime, filePath: string) {
  const isDiskFull = async () => (await fileStore.listFiles()).includes(filePath);
  const { runTransaction } = database;
  jest
    .spyOn(fileStore, 'getFreeByteCount')
    .mockImplementation(async () => ((await isDiskFull()) ? 0 : Infinity));
  jest.spyOn(database, 'runTransaction').mockImplementation(async (operation) => {
    if (await isDiskFull()) throw new Error('database or disk is full');
    return runTransaction(operation);
  });
}

it.each<[string, (runtime: Runtime, document: LibraryDocument) => Promise<void>]>([
  ['a document', (runtime, { id }) => deleteDocument(runtime, id)],
  ['a library', (runtime, { libraryId }) => deleteLibrary(runtime, libraryId)],
  ['all data', deleteAllData],
])('deletes %s with the space that its own files free', async (_, runDeletion) => {
  const { runtime, documents } = await createLibraryRuntime({ files: createNumberedFiles(2) });
  await createTestLibrary(runtime, createNumberedFiles(1));
  fillDisk(runtime, documents[0].filePath);

  await runDeletion(runtime, documents[0]);

  expect(await getDocument(runtime.database, documents[0].id)).toBeNull();
  await expectConsistentStorage(runtime);
});

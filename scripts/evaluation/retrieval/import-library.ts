import { createIncomingFile } from '@/dev/node/node-file-store';
import { listPassagesInSpan } from '@/lib/database/chunk-repository';
import { listDocuments } from '@/lib/database/document-repository';
import { importFiles } from '@/lib/importing/import-files';
import { createLibrary } from '@/lib/libraries/library-operations';
import type { Passage } from '@/lib/retrieval/passage';
import type { Runtime } from '@/lib/runtime/runtime';

/** Imports the files into a new library and returns its id. Reports each skipped file on stderr. */
export async function importLibrary(runtime: Runtime, filePaths: string[]): Promise<string> {
  const creation = await createLibrary(runtime, { name: 'Evaluation', storageMode: 'local' });
  if (creation.kind === 'failure') throw new Error(`createLibrary failed: ${creation.reason}`);
  const libraryId = creation.value.id;

  const results = await importFiles(runtime, libraryId, filePaths.map(createIncomingFile));
  await runtime.importQueue.waitUntilIdle();
  for (const { kind, fileName } of results) {
    if (kind !== 'queued') console.error(`Skipped ${fileName}: ${kind}`);
  }
  for (const { error, fileName } of await listDocuments(runtime.database, libraryId)) {
    if (error) console.error(`Skipped ${fileName}: ${error}`);
  }
  return libraryId;
}

export async function listLibraryPassages(runtime: Runtime, libraryId: string): Promise<Passage[]> {
  const documents = await listDocuments(runtime.database, libraryId);
  const wholeText = { startOffset: 0, endOffset: Number.MAX_SAFE_INTEGER };
  const passageLists = await Promise.all(
    documents.map(({ id, sha256 }) =>
      listPassagesInSpan(runtime.database, { documentId: id, sha256, ...wholeText }),
    ),
  );
  return passageLists.flat();
}

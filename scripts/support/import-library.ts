import { createIncomingFile } from '@/dev/node/node-file-store';
import { listDocuments } from '@/lib/database/document-repository';
import { importFiles } from '@/lib/importing/import-files';
import { createLibrary } from '@/lib/libraries/library-operations';
import type { Runtime } from '@/lib/runtime/runtime';

/** Imports the files into a new library and returns its id. Reports each skipped file on stderr. */
export async function importLibrary(runtime: Runtime, filePaths: string[]): Promise<string> {
  const creation = await createLibrary(runtime, { name: 'Temporary', storageMode: 'local' });
  if (creation.kind === 'failure') throw new Error(`createLibrary failed: ${creation.reason}`);
  const libraryId = creation.value.id;

  const results = await importFiles(runtime, libraryId, filePaths.map(createIncomingFile));
  await runtime.importQueue.waitUntilIdle();
  for (const result of results) {
    const reason = result.kind === 'refused' ? result.reason : result.kind;
    if (reason !== 'queued') console.error(`Skipped ${result.fileName}: ${reason}`);
  }
  for (const { error, fileName } of await listDocuments(runtime.database, libraryId)) {
    if (error) console.error(`Skipped ${fileName}: ${error}`);
  }
  return libraryId;
}

import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createIncomingFile } from '@/dev/node/node-file-store';
import { listDocuments } from '@/lib/database/document-repository';
import { importFiles } from '@/lib/importing/import-files';
import type { StorageMode } from '@/lib/libraries/library';
import { createLibrary, getLibrary } from '@/lib/libraries/library-operations';
import type { Runtime } from '@/lib/runtime/runtime';

import { createTemporaryDirectory } from './temporary-directory';

export type TestFiles = Record<string, string | Uint8Array>;

/** Writes `content` to a temporary file, as the picker would hand it over. */
export function createIncomingTestFile(fileName: string, content: string | Uint8Array) {
  const sourcePath = path.join(createTemporaryDirectory(), 'picked-file');
  writeFileSync(sourcePath, content);
  return { ...createIncomingFile(sourcePath), fileName };
}

/** Resolves with one ImportResult per file once the queue is idle. */
export async function importTestFiles(runtime: Runtime, libraryId: string, files: TestFiles) {
  const incomingFiles = Object.entries(files).map((entry) => createIncomingTestFile(...entry));
  const results = await importFiles(runtime, libraryId, incomingFiles);
  await runtime.importQueue.waitUntilIdle();
  return results;
}

/** `documents` is in the order of `files`. Rethrows an exception that occurs during the import. */
export async function createTestLibrary(
  runtime: Runtime,
  files: TestFiles = {},
  { name = 'Test library', storageMode = 'local' as StorageMode } = {},
) {
  const result = await createLibrary(runtime, { name, storageMode });
  if (result.kind === 'failure') throw new Error(`createLibrary failed with ${result.reason}`);
  const libraryId = result.value.id;

  const errors: unknown[] = [];
  const recordError = ({ error }: { error: unknown }) => errors.push(error);
  runtime.events.on('backgroundTaskFailed', recordError);
  await importTestFiles(runtime, libraryId, files);
  runtime.events.off('backgroundTaskFailed', recordError);
  if (errors.length > 0) throw errors[0];

  return {
    library: (await getLibrary(runtime, libraryId))!,
    documents: await listDocuments(runtime.database, libraryId),
  };
}

import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createNodeServices } from '@/dev/node/create-node-services';
import { createIncomingFile } from '@/dev/node/node-file-store';
import { createStandInOptionsStore } from '@/dev/stand-ins/stand-in-options';
import { askQuestion } from '@/lib/answering/ask-question';
import { MIGRATIONS } from '@/lib/database/migrations/migrations';
import { importFiles } from '@/lib/importing/import-files';
import type { StorageMode } from '@/lib/libraries/library';
import { createLibrary } from '@/lib/libraries/library-operations';
import { refreshEntitlement } from '@/lib/plans/entitlement';
import { startRuntime, stopRuntime, type Runtime } from '@/lib/runtime/runtime';
import { createPdf } from '@/test/fixtures/create-pdf';

import { runScript, UsageError } from './support/run-script';

const OUTPUT_DIRECTORY = path.resolve(
  __dirname,
  `../test/fixtures/databases/format-${MIGRATIONS.length}`,
);
const INPUT_DIRECTORY_NAME = 'input';

async function addLibrary(
  runtime: Runtime,
  name: string,
  storageMode: StorageMode,
): Promise<string> {
  const result = await createLibrary(runtime, { name, storageMode });
  if (result.kind === 'failure') throw new Error(`createLibrary failed with ${result.reason}`);
  return result.value.id;
}

async function addFile(
  runtime: Runtime,
  libraryId: string,
  fileName: string,
  content: string | Uint8Array,
): Promise<void> {
  const sourcePath = path.join(OUTPUT_DIRECTORY, INPUT_DIRECTORY_NAME, fileName);
  await mkdir(path.dirname(sourcePath), { recursive: true });
  await writeFile(sourcePath, content);
  await importFiles(runtime, libraryId, [createIncomingFile(sourcePath)]);
  await runtime.importQueue.waitUntilIdle();
}

/** test/lib/database/migrations.test.ts expects this content in the fixture of every version. */
async function addContent(runtime: Runtime): Promise<void> {
  await refreshEntitlement(runtime);
  const libraryId = await addLibrary(runtime, 'Apartment', 'cloudDrive');
  const lease = await createPdf([['No animals are allowed.'], ['The monthly rent is $1,800.']]);
  await addFile(runtime, libraryId, 'lease.pdf', lease);
  await addFile(runtime, libraryId, 'empty.txt', '');
  await askQuestion(runtime, {
    libraryId,
    threadId: runtime.services.createUuid(),
    question: 'What is the monthly rent?',
    mode: 'standard',
  });
  await runtime.driveSync.waitUntilIdle();

  // With the queue stopped, this import stays queued.
  await runtime.importQueue.stopTask();
  await addFile(runtime, await addLibrary(runtime, 'Car', 'local'), 'tires.txt', 'Use 35 psi.');
}

runScript(async () => {
  if (existsSync(OUTPUT_DIRECTORY)) {
    throw new UsageError(
      `${OUTPUT_DIRECTORY} exists. Delete it only if its version is unreleased.`,
    );
  }
  const options = createStandInOptionsStore({ storePlan: 'lifetime' });
  const runtime = await startRuntime(createNodeServices(OUTPUT_DIRECTORY, options));
  try {
    await addContent(runtime);
  } finally {
    await stopRuntime(runtime);
  }
  for (const name of [INPUT_DIRECTORY_NAME, 'drive', 'lexicon.db']) {
    await rm(path.join(OUTPUT_DIRECTORY, name), { recursive: true });
  }
});

import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { listDocuments } from '@/lib/database/document-repository';
import { getPageTotals } from '@/lib/database/page-repository';
import { EXTRACTION_PROGRESS_SHARE } from '@/lib/importing/run-index-job';
import { closeAppContext, openAppContext } from '@/lib/runtime/open-app-context';
import { stopRuntime } from '@/lib/runtime/runtime';
import type { Services } from '@/lib/services/services';
import { createPdf } from '@/test/fixtures/create-pdf';
import {
  expectConsistentStorage,
  readSearchableText,
} from '@/test/support/expect-consistent-storage';
import { createIncomingTestFile } from '@/test/support/import-test-files';
import { createLibraryRuntime, relaunchRuntime } from '@/test/support/library-runtime';

const CHILD_PATH = path.join(__dirname, 'import-until-killed.ts');

const ROOMS = 'attic cellar garage garden hall kitchen loft porch shed study'.split(' ');
// Lines that differed only in a number would be taken for running headers.
const PAGE_TEXTS = ROOMS.flatMap((first) => ROOMS.map((second) => `From ${first} to ${second}.`));

/** Reads the state that the killed process left, without resuming its work. */
async function inspectOnlyDocument(services: Services, libraryId: string) {
  const context = await openAppContext(services);
  const [{ id: documentId, sha256 }] = await listDocuments(context.database, libraryId);
  const { pageCount } = await getPageTotals(context.database, { documentId, sha256 });
  const searchableText = await readSearchableText(context, documentId);
  await closeAppContext(context);
  return { documentId, pageCount, searchableText };
}

it.each([
  { stage: 'at page 40 of 100', progress: 0.395 * EXTRACTION_PROGRESS_SHARE, pageCount: 40 },
  { stage: 'while indexing', progress: (1 + EXTRACTION_PROGRESS_SHARE) / 2, pageCount: 100 },
])('resumes an import killed $stage, with nothing searchable before', async (testCase) => {
  const { runtime, library, services, rootDirectory } = await createLibraryRuntime();
  await stopRuntime(runtime);
  const file = createIncomingTestFile('a.pdf', await createPdf(PAGE_TEXTS.map((text) => [text])));
  const childArguments = [CHILD_PATH, rootDirectory, file.uri, String(testCase.progress)];

  const child = spawnSync(process.execPath, ['--import', 'tsx', ...childArguments]);
  expect(child.signal ?? String(child.stderr)).toBe('SIGKILL');
  const killedState = await inspectOnlyDocument(services, library.id);
  const nextRuntime = await relaunchRuntime(runtime);

  expect(killedState).toMatchObject({ pageCount: testCase.pageCount, searchableText: '' });
  expect(await readSearchableText(nextRuntime, killedState.documentId)).toBe(PAGE_TEXTS.join('\n'));
  await expectConsistentStorage(nextRuntime);
});

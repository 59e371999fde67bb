import { cpSync } from 'node:fs';
import path from 'node:path';

import { listDocuments } from '@/lib/database/document-repository';
import { MIGRATIONS } from '@/lib/database/migrations/migrations';
import { listLibraries } from '@/lib/libraries/library-operations';
import type { AppContext } from '@/lib/runtime/app-context';
import { listMessages } from '@/lib/threads/list-messages';
import { listThreads } from '@/lib/threads/thread-operations';
import { askTestQuestion, readCitedText } from '@/test/support/ask-test-question';
import {
  createTestContext,
  createTestServices,
  launchRuntime,
} from '@/test/support/create-test-context';
import { expectConsistentStorage } from '@/test/support/expect-consistent-storage';
import { waitUntilRuntimeIdle } from '@/test/support/library-runtime';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../../fixtures/databases');
const FORMAT_VERSIONS = MIGRATIONS.map((_, index) => index + 1);

/** Leaves out comments, layout, and the full-text tables, which exist once per library. */
async function readSchema({ database }: AppContext) {
  const rows = await database.selectRows<{ sql: string }>(
    `SELECT sql FROM sqlite_schema WHERE sql NOT NULL AND name NOT LIKE 'chunk_index%' ORDER BY name`,
  );
  return rows.map(({ sql }) => sql.replace(/--.*/g, '').replace(/\s+/g, ' '));
}

describe.each(FORMAT_VERSIONS)('a database of format version %d', (formatVersion) => {
  async function launchFixture() {
    const { services, rootDirectory } = createTestServices({ options: { storePlan: 'lifetime' } });
    const fixturePath = path.join(FIXTURE_DIRECTORY, `format-${formatVersion}`);
    cpSync(fixturePath, rootDirectory, { recursive: true });
    const runtime = await launchRuntime(services);
    await waitUntilRuntimeIdle(runtime);
    return { runtime, libraries: await listLibraries(runtime) };
  }

  it('migrates to the schema of a new database', async () => {
    const { runtime } = await launchFixture();
    const { context } = await createTestContext();

    expect(await readSchema(runtime)).toEqual(await readSchema(context));
  });

  it('keeps its libraries and documents, and finishes its queued import', async () => {
    const { runtime, libraries } = await launchFixture();

    expect(libraries).toMatchObject([
      { name: 'Apartment', storageMode: 'cloudDrive', indexState: 'ready' },
      { name: 'Car', storageMode: 'local', indexState: 'ready' },
    ]);
    expect(await listDocuments(runtime.database, libraries[0].id)).toMatchObject([
      { fileName: 'lease.pdf', status: 'ready', pageCount: 2 },
      { fileName: 'empty.txt', status: 'failed', error: 'noText' },
    ]);
    await expectConsistentStorage(runtime);
  });

  it('keeps its thread, whose citation opens', async () => {
    const { runtime, libraries } = await launchFixture();

    const [thread] = await listThreads(runtime, libraries[0].id);
    const [question, answer] = await listMessages(runtime, thread.id);

    expect(question.text).toBe('What is the monthly rent?');
    expect(answer).toMatchObject({ status: 'complete', verification: 'verified' });
    expect(await readCitedText(runtime, answer.id)).toContain('The monthly rent is $1,800.');
  });

  it('answers a new question', async () => {
    const { runtime, libraries } = await launchFixture();

    const answer = await askTestQuestion(runtime, libraries[0].id, 'Are animals allowed?');

    expect(await readCitedText(runtime, answer.id)).toContain('No animals are allowed.');
  });
});

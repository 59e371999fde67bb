import { listCloudRequests } from '@/lib/database/cloud-request-repository';
import { deleteAllData, deleteDocument, deleteLibrary } from '@/lib/importing/deletion';
import { rebuildIndex } from '@/lib/importing/rebuild-index';
import { getLibrary, listLibraries, renameLibrary } from '@/lib/libraries/library-operations';
import { getEntitlement } from '@/lib/plans/entitlement';
import { getRemainingMaximumUses, spendMaximumUse } from '@/lib/plans/maximum-usage';
import { getSettings, updateSettings } from '@/lib/settings/settings';
import { deleteThread } from '@/lib/threads/thread-operations';
import { askTestQuestion, readCitedText } from '@/test/support/ask-test-question';
import { expectConsistentStorage } from '@/test/support/expect-consistent-storage';
import { findMarker } from '@/test/support/find-marker';
import { createTestLibrary, importTestFiles } from '@/test/support/import-test-files';
import { createLibraryRuntime, relaunchRuntime } from '@/test/support/library-runtime';

// FTS5 stores a term without the prefix that it shares with the previous one. This one shares none.
const MARKER = 'zqxjkvbw';
const VAULT_QUESTION = 'What is the vault password?';

function repeatLine(createLine: (index: number) => string) {
  return Array.from({ length: 400 }, (_, index) => createLine(index)).join('\n\n');
}

/** The marked document lies between two others, so they share database pages and index segments. */
async function createMarkedLibrary() {
  const environment = await createLibraryRuntime({
    files: {
      'before.txt': repeatLine((index) => `The vault of building ${index} needs a password.`),
      [`${MARKER}.md`]: `# ${MARKER}\n\n${repeatLine((index) => `The vault password ${index} is ${MARKER}.`)}`,
      'after.txt': repeatLine((index) => `Clause ${index} concerns the rent.`),
    },
  });
  expect(findMarker(environment.rootDirectory, MARKER)).toContain('ibid.db-wal');
  return { ...environment, markedDocumentId: environment.documents[1].id };
}

describe('deleteDocument', () => {
  it('erases the file, its name, its text and its index terms', async () => {
    const { runtime, rootDirectory, markedDocumentId } = await createMarkedLibrary();

    await deleteDocument(runtime, markedDocumentId);

    expect(findMarker(rootDirectory, MARKER)).toEqual([]);
    await expectConsistentStorage(runtime);
  });

  it('erases the chunks that an earlier rebuild replaced', async () => {
    const { runtime, library, rootDirectory, markedDocumentId } = await createMarkedLibrary();
    await rebuildIndex(runtime, library.id);
    const nextRuntime = await relaunchRuntime(runtime);

    await deleteDocument(nextRuntime, markedDocumentId);

    expect(findMarker(rootDirectory, MARKER)).toEqual([]);
  });

  it('erases the sentences that an answer quoted without a model', async () => {
    const { runtime, library, options, rootDirectory, documents } = await createLibraryRuntime({
      files: { [`${MARKER}.md`]: `# ${MARKER}\n\nThe vault password is ${MARKER}.` },
    });
    options.setState({ modelStatus: 'notSupported' });
    const answer = await askTestQuestion(runtime, library.id, VAULT_QUESTION);

    await deleteDocument(runtime, documents[0].id);

    expect(answer.text).toContain(MARKER);
    expect(findMarker(rootDirectory, MARKER)).toEqual([]);
  });

  it('completes an interrupted erasure at the next launch', async () => {
    const { runtime, rootDirectory, services, markedDocumentId } = await createMarkedLibrary();
    await runtime.erasureTask.stopTask();
    jest.spyOn(services.fileStore, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
    await deleteDocument(runtime, markedDocumentId);

    await relaunchRuntime(runtime);

    expect(findMarker(rootDirectory, MARKER)).toEqual([]);
  });

  it('marks its citations as deleted and keeps its text out of later prompts', async () => {
    const { runtime, library, services, documents } = await createLibraryRuntime({
      files: { 'secret.txt': `The vault password is ${MARKER}.` },
    });
    const firstAnswer = await askTestQuestion(runtime, library.id, VAULT_QUESTION);
    await importTestFiles(runtime, library.id, { 'rules.txt': 'The vault password is private.' });
    await deleteDocument(runtime, documents[0].id);
    const generateSpy = jest.spyOn(services.localModel, 'generateText');

    const answer = await askTestQuestion(runtime, library.id, VAULT_QUESTION, firstAnswer.threadId);

    expect(await readCitedText(runtime, firstAnswer.id)).toBeNull();
    expect(generateSpy).toHaveBeenCalled();
    expect(JSON.stringify([answer, generateSpy.mock.calls])).not.toContain(MARKER);
  });

  it('returns the library to empty, also when called twice at once', async () => {
    const { runtime, library, documents } = await createLibraryRuntime({
      files: { 'a.txt': 'A.' },
    });
    const { id } = documents[0];

    await Promise.all([deleteDocument(runtime, id), deleteDocument(runtime, id)]);

    expect(await getLibrary(runtime, library.id)).toMatchObject({ indexState: 'empty' });
  });
});

describe('deleteThread', () => {
  it('erases its questions and title', async () => {
    const { runtime, library, rootDirectory } = await createLibraryRuntime({
      files: { 'lease.txt': 'The rent is $1,800.' },
    });
    const answer = await askTestQuestion(runtime, library.id, `Is the rent ${MARKER}?`);

    await deleteThread(runtime, answer.threadId);

    expect(findMarker(rootDirectory, MARKER)).toEqual([]);
  });
});

describe('deleteLibrary', () => {
  it('erases its name, documents and threads', async () => {
    const { runtime, library, rootDirectory } = await createMarkedLibrary();
    await renameLibrary(runtime, library.id, MARKER);
    await askTestQuestion(runtime, library.id, `Is the vault password ${MARKER}?`);

    await deleteLibrary(runtime, library.id);

    expect(findMarker(rootDirectory, MARKER)).toEqual([]);
  });

  it('leaves other libraries whole', async () => {
    const { runtime, library } = await createLibraryRuntime({ files: { 'a.txt': 'A note.' } });
    const other = await createTestLibrary(runtime, { 'a.txt': 'A note.' });

    await deleteLibrary(runtime, library.id);

    expect(await listLibraries(runtime)).toEqual([other.library]);
    await expectConsistentStorage(runtime);
  });
});

describe('deleteAllData', () => {
  it('erases every library', async () => {
    const { runtime, library, rootDirectory } = await createMarkedLibrary();
    await createTestLibrary(runtime, { 'other.txt': `Another ${MARKER}.` }, { name: MARKER });
    await askTestQuestion(runtime, library.id, `Is the vault password ${MARKER}?`);

    await deleteAllData(runtime);

    expect(await listLibraries(runtime)).toEqual([]);
    expect(findMarker(rootDirectory, MARKER)).toEqual([]);
  });

  it('resets the settings', async () => {
    const { runtime } = await createLibraryRuntime();
    await updateSettings(runtime, { telemetryOn: true });

    await deleteAllData(runtime);

    expect(await getSettings(runtime)).toMatchObject({ telemetryOn: false });
  });

  it('clears the log of cloud requests', async () => {
    const { runtime } = await createLibraryRuntime();
    await runtime.database.runStatement(
      `INSERT INTO cloud_requests (id, sent_at, passage_count, character_count)
       VALUES ('request', '2027-01-15T12:00:00.000Z', 12, 9000)`,
    );

    await deleteAllData(runtime);

    expect(await listCloudRequests(runtime.database)).toEqual([]);
  });

  it('deletes the temporary files', async () => {
    const { runtime, services } = await createLibraryRuntime();
    const deletionSpy = jest.spyOn(services.fileStore, 'deleteTemporaryFiles');

    await deleteAllData(runtime);

    expect(deletionSpy).toHaveBeenCalledTimes(1);
  });

  it('keeps the purchased plan', async () => {
    const { runtime } = await createLibraryRuntime({ plan: 'proYearly' });

    await deleteAllData(runtime);

    expect(await getEntitlement(runtime.database)).toMatchObject({ plan: 'proYearly' });
  });

  it("keeps today's Maximum count", async () => {
    const { runtime } = await createLibraryRuntime({ plan: 'free' });
    await spendMaximumUse(runtime);

    await deleteAllData(runtime);

    expect(await getRemainingMaximumUses(runtime)).toBe(2);
  });
});

import { readdirSync } from 'node:fs';

import { listRestorableLibraries } from '@/lib/drive/restore-library';
import { deleteDocument, deleteLibrary } from '@/lib/importing/deletion';
import { getLibrary } from '@/lib/libraries/library-operations';
import type { Runtime } from '@/lib/runtime/runtime';
import { listMessages } from '@/lib/threads/list-messages';
import { askTestQuestion } from '@/test/support/ask-test-question';
import {
  createDriveRuntimeWithThread,
  createNewPhone,
  LEASE_TEXT,
  refreshAndWait,
  RENT_QUESTION,
  restoreAndWait,
} from '@/test/support/drive-runtime';
import { importTestFiles } from '@/test/support/import-test-files';

async function createTwoPhones() {
  const { runtime: oldPhone, ...environment } = await createDriveRuntimeWithThread();
  const newPhone = await createNewPhone(environment.driveRoot);
  await restoreAndWait(newPhone, environment.library.id);
  return { ...environment, oldPhone, newPhone };
}

async function listQuestions(runtime: Runtime, threadId: string) {
  const messages = await listMessages(runtime, threadId);
  return messages.flatMap((message) => (message.role === 'user' ? message.text : [])).sort();
}

it('keeps the questions of both phones when both continue one thread', async () => {
  const { oldPhone, newPhone, library, answer, driveRoot } = await createTwoPhones();
  await askTestQuestion(oldPhone, library.id, 'Old phone: the rent?', answer.threadId);
  await refreshAndWait(oldPhone);
  await askTestQuestion(newPhone, library.id, 'New phone: the rent?', answer.threadId);
  await refreshAndWait(newPhone);
  // This restore merges the two copies into one, which the last phone then reads.
  await restoreAndWait(await createNewPhone(driveRoot), library.id);
  const lastPhone = await createNewPhone(driveRoot);

  await restoreAndWait(lastPhone, library.id);

  expect(await listQuestions(lastPhone, answer.threadId)).toEqual([
    'New phone: the rent?',
    'Old phone: the rent?',
    RENT_QUESTION,
  ]);
});

it("keeps the other phone's later thread restorable when one phone deletes the library", async () => {
  const { oldPhone, newPhone, library, driveRoot } = await createTwoPhones();
  const { threadId } = await askTestQuestion(oldPhone, library.id, 'Is the rent monthly?');
  await oldPhone.driveSync.waitUntilIdle();

  await deleteLibrary(newPhone, library.id);
  await refreshAndWait(newPhone);

  const lastPhone = await createNewPhone(driveRoot);
  await restoreAndWait(lastPhone, library.id);
  expect(await listQuestions(lastPhone, threadId)).toEqual(['Is the rent monthly?']);
});

it('refills the drive from the new phone after the old phone deletes the library', async () => {
  const { oldPhone, newPhone, library, driveRoot } = await createTwoPhones();
  await deleteLibrary(oldPhone, library.id);
  await refreshAndWait(oldPhone);

  await refreshAndWait(newPhone);

  const result = await listRestorableLibraries(await createNewPhone(driveRoot));
  expect(result).toMatchObject({ value: [{ documentCount: 1, threadCount: 1 }] });
});

it('removes the restored copies when the new phone deletes the library', async () => {
  const { newPhone, library, driveRoot } = await createTwoPhones();

  await deleteLibrary(newPhone, library.id);
  await refreshAndWait(newPhone);

  expect(readdirSync(driveRoot)).toEqual([]);
});

it('adds what the other phone has added when the library is restored again', async () => {
  const { oldPhone, newPhone, library } = await createTwoPhones();
  await importTestFiles(oldPhone, library.id, { 'rules.txt': 'No animals are allowed.' });
  const { threadId } = await askTestQuestion(oldPhone, library.id, 'Are animals allowed?');
  await refreshAndWait(oldPhone);

  const listing = await listRestorableLibraries(newPhone);
  await restoreAndWait(newPhone, library.id);

  expect(listing).toMatchObject({ value: [{ isOnPhone: true, documentCount: 1, threadCount: 1 }] });
  expect(await getLibrary(newPhone, library.id)).toMatchObject({ readyDocumentCount: 2 });
  expect(await listQuestions(newPhone, threadId)).toEqual(['Are animals allowed?']);
});

it("does not take the other phone's different file of the same name for an edit", async () => {
  const { oldPhone, newPhone, library, documents, readOriginal } = await createTwoPhones();
  await deleteDocument(newPhone, documents[0].id);
  await importTestFiles(newPhone, library.id, { 'lease.txt': 'The lease of a car.' });
  await refreshAndWait(newPhone);

  await refreshAndWait(oldPhone);

  expect(await getLibrary(oldPhone, library.id)).toMatchObject({ indexState: 'ready' });
  expect(readOriginal('lease.txt')).toBe('The lease of a car.');
  expect(readOriginal('lease (2).txt')).toBe(LEASE_TEXT);
});

import { updateThread } from '@/lib/database/thread-repository';
import { deleteDocument } from '@/lib/importing/deletion';
import { getAnswer, listMessages } from '@/lib/threads/list-messages';
import { exportThreadArchive, importThreadArchive } from '@/lib/threads/thread-archive';
import { deleteThread, getThread, listThreads } from '@/lib/threads/thread-operations';
import { createChat } from '@/test/lib/answering/create-chat';
import { createOrdersCsv, LEASE, PARKING_RULES } from '@/test/lib/answering/test-documents';

const FILES = { 'Lease.md': LEASE, 'Xylophone.md': PARKING_RULES, 'A.csv': createOrdersCsv(5) };

/** A chat whose thread was exported after `questions`, then deleted. */
async function createArchivedChat(questions: string[]) {
  const chat = await createChat(FILES);
  const { runtime, threadId } = chat;
  for (const question of questions) await chat.getAnswerTo(question);
  await updateThread(runtime.database, threadId, { cloudAlways: true });
  const messages = await listMessages(runtime, threadId);
  const archiveText = await exportThreadArchive(runtime, threadId);
  await deleteThread(runtime, threadId);
  const importArchive = (text = archiveText) => importThreadArchive(runtime, chat.library.id, text);
  return { ...chat, messages, archiveText, importArchive };
}

function removeHeadings(value: unknown) {
  return JSON.parse(JSON.stringify(value, (key, field) => (key === 'heading' ? null : field)));
}

it('restores every kind of answer once, however often it is imported', async () => {
  const { runtime, threadId, messages, importArchive } = await createArchivedChat([
    'What is the rent?',
    'Who won the World Cup?',
    'Summarize this library',
    'Compare the parking',
    'How many rows?',
  ]);

  await importArchive();
  await importArchive();

  expect(await listMessages(runtime, threadId)).toEqual(removeHeadings(messages));
});

it('does not restore the cloud approval', async () => {
  const { runtime, threadId, importArchive } = await createArchivedChat(['What is the rent?']);

  await importArchive();

  expect(await getThread(runtime, threadId)).toMatchObject({ title: 'Rent', cloudAlways: false });
});

it('merges the turns of two phones in time order', async () => {
  const chat = await createArchivedChat(['What is the rent?']);
  chat.clock.advanceTime(1000);
  await chat.getAnswerTo('What is the late fee?');

  await chat.importArchive();

  expect(await listMessages(chat.runtime, chat.threadId)).toMatchObject([
    { text: 'What is the rent?' },
    { role: 'assistant' },
    { text: 'What is the late fee?' },
    { role: 'assistant' },
  ]);
});

it('restores a citation of a missing document without a source', async () => {
  const chat = await createArchivedChat(['Where can guests park?']);
  await deleteDocument(chat.runtime, chat.documents[1].id);

  await chat.importArchive();

  const answer = await getAnswer(chat.runtime, chat.messages[1].id);
  expect(answer?.citations).toEqual([{ label: 'S1', source: null }]);
});

it('exports no quoted text, heading or file name', async () => {
  const { getAnswerTo, model, runtime, threadId } = await createChat(FILES);
  model.status = 'notSupported';
  expect((await getAnswerTo('Compare the parking')).text).toContain('Zanzibar');

  expect(await exportThreadArchive(runtime, threadId)).not.toMatch(/Zanzibar|Quokka|Xylophone/);
});

it.each([
  ['invalidArchive', (text: string) => text.slice(0, 100)],
  ['invalidArchive', (text: string) => text.replace('"paragraph"', '"script"')],
  ['newerVersion', (text: string) => text.replace('"version":1', '"version":2')],
])('imports nothing and reports %s for damaged archive %#', async (reason, damageArchive) => {
  const { runtime, library, archiveText, importArchive } = await createArchivedChat(['rent']);

  expect(await importArchive(damageArchive(archiveText))).toEqual({ kind: 'failure', reason });
  expect(await listThreads(runtime, library.id)).toEqual([]);
});

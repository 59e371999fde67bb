import { deleteDocument } from '@/lib/importing/deletion';
import { listMessages } from '@/lib/threads/list-messages';
import {
  deleteThread,
  getLatestThread,
  getThread,
  listThreads,
  renameThread,
} from '@/lib/threads/thread-operations';
import { createThreadTitle, MAX_THREAD_TITLE_LENGTH } from '@/lib/threads/thread-title';
import { createChat } from '@/test/lib/answering/create-chat';
import { LEASE, PARKING_RULES } from '@/test/lib/answering/test-documents';
import { findMarker } from '@/test/support/find-marker';

describe('createThreadTitle', () => {
  it.each([
    ['What is the termination notice period?', 'Termination notice period'],
    ['What does “Lease” say about repairs?', 'Repairs'],
    ['Summarize Lecture 4.m4a', 'Summary of Lecture 4'],
    ['Compare the pumps.', 'Comparing the pumps'],
    ['can guests\npark overnight??', 'Can guests park overnight'],
    ['What is the lease about?', 'What is the lease about'],
    ["what's the pH of the pool", 'pH of the pool'],
    ['?', '?'],
  ])('turns %j into %j', (question, expectedTitle) => {
    expect(createThreadTitle(question)).toBe(expectedTitle);
  });

  it('shortens a long question at a word boundary', () => {
    const title = createThreadTitle('Can my visitors '.repeat(20));

    expect(title).toMatch(/(?:Can|my|visitors)…$/);
    expect(title.length).toBeLessThanOrEqual(MAX_THREAD_TITLE_LENGTH);
  });
});

it('lists the most recently active thread first', async () => {
  const { getAnswerTo, runtime, library, clock } = await createChat();
  for (const threadId of ['first', 'second', 'first']) {
    clock.advanceTime(1000);
    await getAnswerTo('What is the rent?', { threadId });
  }

  expect(await listThreads(runtime, library.id)).toMatchObject([{ id: 'first' }, { id: 'second' }]);
  expect((await getLatestThread(runtime))?.id).toBe('first');
});

it('keeps messages in order when the clock is set back', async () => {
  const { getAnswerTo, runtime, threadId, clock } = await createChat();
  await getAnswerTo('What is the rent?');
  clock.setCurrentDate(new Date(2020, 0, 1));

  await getAnswerTo('What is the late fee?');

  expect((await listMessages(runtime, threadId))[2].text).toBe('What is the late fee?');
});

it.each([
  ['  My   rent ', 'My rent'],
  [' ', 'Rent'],
])('renames a thread with %j to %j, which later questions keep', async (title, expectedTitle) => {
  const { getAnswerTo, runtime, threadId } = await createChat();
  await getAnswerTo('What is the rent?');

  await renameThread(runtime, threadId, title);
  await getAnswerTo('What is the late fee?');

  expect((await getThread(runtime, threadId))?.title).toBe(expectedTitle);
});

it('does not widen to the whole library when its only document is deleted', async () => {
  const chat = await createChat({ 'Lease.md': LEASE, 'Rules.md': PARKING_RULES });
  await chat.getAnswerTo('Where can guests park?', { documentIds: [chat.documents[1].id] });

  await deleteDocument(chat.runtime, chat.documents[1].id);

  expect((await getThread(chat.runtime, chat.threadId))?.documentIds).toEqual([]);
});

it('erases the questions of a deleted thread from the disk', async () => {
  const { getAnswerTo, runtime, threadId, rootDirectory } = await createChat();
  await getAnswerTo('What is the rent of Quokkaville?');
  expect(findMarker(rootDirectory, 'Quokkaville')).not.toEqual([]);

  await deleteThread(runtime, threadId);

  expect(findMarker(rootDirectory, 'Quokkaville')).toEqual([]);
});

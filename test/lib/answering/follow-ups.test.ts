import { deleteDocument } from '@/lib/importing/deletion';
import { setThreadDocuments } from '@/lib/threads/thread-operations';

import { createChat, listCitedFileNames } from './create-chat';
import { LATE_FEE_CLAUSE, LEASE, PARKING_RULES } from './test-documents';

const FILES = { 'Lease.md': LEASE, 'Rules.md': PARKING_RULES };

async function createChatAfter(question: string) {
  const chat = await createChat(FILES);
  await chat.getAnswerTo(question);
  chat.model.takeInputs();
  return chat;
}

describe('a follow-up', () => {
  it('keeps the topic that its pronoun refers to', async () => {
    const { getAnswerTo } = await createChatAfter('What is the late fee?');

    expect((await getAnswerTo('When does it start?')).text).toMatch(/^The late fee starts/);
  });

  it.each(['Why?', 'Explain that more simply', 'Tell me more', 'are you sure', 'Warum?'])(
    'keeps the sources and the thread for %s',
    async (question) => {
      const { getAnswerTo, model } = await createChatAfter('What is the late fee?');

      const answer = await getAnswerTo(question);

      expect(listCitedFileNames(answer)).toEqual(['Lease.md']);
      expect(model.takeInputs('answer')[0]).toContain(
        `Earlier question: What is the late fee?\nEarlier answer: ${LATE_FEE_CLAUSE}`,
      );
    },
  );

  it('keeps the topic through a chain of follow-ups', async () => {
    const { getAnswerTo } = await createChatAfter('What is the late fee?');
    for (const question of ['Why?', 'Tell me more', 'Who invented it?'])
      await getAnswerTo(question);

    expect((await getAnswerTo('When does it start?')).text).toMatch(/^The late fee starts/);
  });

  it('refers to the latest topic only', async () => {
    const { getAnswerTo, model } = await createChatAfter('What is the late fee?');
    await getAnswerTo('Where can guests park?');
    model.takeInputs();

    const answer = await getAnswerTo('For how long?');

    expect(listCitedFileNames(answer)).toEqual(['Rules.md']);
    expect(model.takeInputs('answer')[0]).not.toContain('Earlier question: What is the late fee?');
  });

  it('abstains as the first question of a thread', async () => {
    const { getAnswerTo } = await createChat(FILES);

    expect((await getAnswerTo('Why?')).abstention?.reason).toBe('noMatch');
  });

  it('leaves an unsupported sentence out of the history', async () => {
    const { getAnswerTo, model } = await createChat(FILES);
    model.queueReplies('answer', `${LATE_FEE_CLAUSE} [S1] It doubles after 973 days. [S1]`);
    await getAnswerTo('What is the late fee?');
    model.takeInputs();

    await getAnswerTo('Why?');

    expect(model.takeInputs('answer')[0]).not.toContain('973');
  });
});

describe('an unrelated question', () => {
  it('gets no history in its prompt', async () => {
    const { getAnswerTo, model } = await createChatAfter('What is the late fee?');

    await getAnswerTo('Is there a rule that bans animals?');

    expect(model.takeInputs('answer')[0]).not.toContain('Earlier');
  });

  it.each([
    'Who won the 2018 World Cup?',
    'Is it going to rain in Paris tomorrow?',
    'What about Napoleon?',
  ])('still abstains: %s', async (question) => {
    const { getAnswerTo } = await createChatAfter('What is the late fee?');

    expect(await getAnswerTo(question)).toMatchObject({
      route: 'none',
      abstention: { reason: 'noMatch' },
    });
  });
});

describe.each(['Why?', 'Can it be terminated?', 'What about the rent?', 'Summarize it'])(
  'the prompts for "%s"',
  (question) => {
    it('hold no text of a deleted document', async () => {
      const chat = await createChatAfter('Who may use the Zanzibar garage?');
      await deleteDocument(chat.runtime, chat.documents[1].id);

      await chat.getAnswerTo(question, { mode: 'deepThink' });

      expect(chat.model.takeInputs().join()).not.toContain('Zanzibar');
    });

    it('hold no text of a deselected document', async () => {
      const chat = await createChatAfter('Who may use the Zanzibar garage?');
      await setThreadDocuments(chat.runtime, chat.threadId, [chat.documents[0].id]);

      await chat.getAnswerTo(question, { mode: 'deepThink' });

      expect(chat.model.takeInputs().join()).not.toContain('Zanzibar');
    });
  },
);

it('makes no further model call after a source is deleted during the run', async () => {
  const { getAnswerTo, model, runtime, documents } = await createChat(FILES);
  model.queueReplies('answer', async (reply) => {
    await deleteDocument(runtime, documents[1].id);
    return reply;
  });

  const { citations } = await getAnswerTo('Where can guests park?');

  expect(model.requests.map(({ kind }) => kind)).toEqual(['answer']);
  expect(citations).toEqual([{ label: 'S1', source: null }]);
});

describe('small talk', () => {
  it.each(['thanks', 'OK, thank you so much! 👍', 'Hi! What can you do?'])(
    'gets no answer from the files for "%s"',
    async (message) => {
      const { getAnswerTo } = await createChatAfter('What is the late fee?');

      expect(await getAnswerTo(message)).toMatchObject({
        abstention: { reason: 'noQuestion' },
        route: 'none',
      });
    },
  );

  it('keeps the topic for the next follow-up', async () => {
    const { getAnswerTo } = await createChatAfter('What is the late fee?');
    await getAnswerTo('Great, thank you');

    expect((await getAnswerTo('When does it start?')).text).toMatch(/^The late fee starts/);
  });

  it('does not hide a question in the same message', async () => {
    const { getAnswerTo } = await createChat();

    expect((await getAnswerTo('Hi, what is the late fee?')).text).toContain('$75.00');
  });
});

it('sends no history to the split prompt once its document is deselected mid-run', async () => {
  const { getAnswerTo, model, runtime, threadId } = await createChatAfter('What is the late fee?');
  // The run reads the model status after it has listed the thread's documents.
  jest.spyOn(model, 'getStatus').mockImplementationOnce(async () => {
    await setThreadDocuments(runtime, threadId, []);
    return 'ready';
  });

  await getAnswerTo('When does it start?', { mode: 'deepThink' });

  expect(model.takeInputs()).toHaveLength(0);
});

it('does not continue an earlier answer after an abstention', async () => {
  const { getAnswerTo } = await createChatAfter('What is the late fee?');
  await getAnswerTo('What about volcanoes?');

  expect((await getAnswerTo('Why?')).abstention).not.toBeNull();
});

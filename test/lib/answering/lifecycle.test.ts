import { retryAnswer } from '@/lib/answering/retry-answer';
import { deleteLibrary } from '@/lib/importing/deletion';
import { updateSettings } from '@/lib/settings/settings';
import { getAnswer, listMessages } from '@/lib/threads/list-messages';
import { deleteThread, failPendingMessages, getThread } from '@/lib/threads/thread-operations';
import { createFailure, createStalledReply } from '@/test/fakes/fake-local-model';
import { waitUntil } from '@/test/support/wait-until';

import { createChat } from './create-chat';
import { LATE_FEE_CLAUSE } from './test-documents';

const QUESTION = 'What is the late fee?';
const ANSWER_TEXT = `${LATE_FEE_CLAUSE} [S1]`;

/** Returns once the model request of `kind` is waiting. */
async function startStalledAnswer(kind: 'answer' | 'entailment', partialText = '') {
  const chat = await createChat();
  const controller = new AbortController();
  chat.model.queueReplies(kind, createStalledReply(partialText));
  const result = chat.submitQuestion(QUESTION, { signal: controller.signal });
  await waitUntil(() => chat.model.requests.some((request) => request.kind === kind));
  function stopAnswer() {
    controller.abort();
    return result;
  }
  return { ...chat, stopAnswer };
}

function createFailingTrigger(event: string) {
  return `CREATE TRIGGER failing BEFORE ${event} BEGIN SELECT RAISE(ABORT, 'disk is full'); END`;
}

describe('a running answer', () => {
  it('is listed as pending after its saved question', async () => {
    const { runtime, threadId, stopAnswer } = await startStalledAnswer('answer');

    expect(await listMessages(runtime, threadId)).toMatchObject([
      { role: 'user', text: QUESTION },
      { role: 'assistant', status: 'pending' },
    ]);
    await stopAnswer();
  });

  it('keeps its partial text when stopped while writing', async () => {
    const { stopAnswer } = await startStalledAnswer('answer', `${ANSWER_TEXT} `);

    expect(await stopAnswer()).toMatchObject({
      message: { status: 'cancelled', verification: 'notChecked', text: ANSWER_TEXT },
    });
  });

  it('is complete and Not Checked when stopped while verifying', async () => {
    const { stopAnswer } = await startStalledAnswer('entailment');

    expect(await stopAnswer()).toMatchObject({
      message: { status: 'complete', verification: 'notChecked', text: ANSWER_TEXT },
    });
  });

  it('is marked failed by the next launch', async () => {
    const { runtime, threadId, stopAnswer } = await startStalledAnswer('answer');
    const [, { id }] = await listMessages(runtime, threadId);

    await failPendingMessages(runtime);

    expect((await getAnswer(runtime, id))?.status).toBe('failed');
    await stopAnswer();
  });

  it('does not bring back a thread that was deleted meanwhile', async () => {
    const { runtime, threadId, stopAnswer } = await startStalledAnswer('answer');

    await deleteThread(runtime, threadId);

    expect(await stopAnswer()).toEqual({ kind: 'rejected', reason: 'threadDeleted' });
    expect(await getThread(runtime, threadId)).toBeNull();
  });
});

it('rejects a question to a deleted library', async () => {
  const { submitQuestion, runtime, library } = await createChat();
  await deleteLibrary(runtime, library.id);

  expect(await submitQuestion(QUESTION)).toEqual({ kind: 'rejected', reason: 'threadDeleted' });
});

it.each([true, false])('records a run when telemetryOn is %s', async (telemetryOn) => {
  const { getAnswerTo, runtime } = await createChat();
  await updateSettings(runtime, { telemetryOn });
  const topics: string[] = [];
  runtime.events.on('dataChanged', (topic) => topics.push(topic));

  await getAnswerTo(QUESTION);

  expect(topics.includes('telemetry')).toBe(telemetryOn);
});

describe('a failed save', () => {
  it('leaves a failed answer', async () => {
    const { submitQuestion, runtime } = await createChat();
    await runtime.database.executeScript(createFailingTrigger('INSERT ON citations'));

    expect(await submitQuestion(QUESTION)).toMatchObject({
      message: { status: 'failed', blocks: [] },
    });
  });

  it('leaves the thread usable when even the failure cannot be saved', async () => {
    const { submitQuestion, runtime, threadId } = await createChat();
    await runtime.database.executeScript(createFailingTrigger('UPDATE ON messages'));
    await expect(submitQuestion(QUESTION)).rejects.toThrow('disk is full');
    await runtime.database.executeScript('DROP TRIGGER failing');

    await submitQuestion(QUESTION);

    const [, first, , second] = await listMessages(runtime, threadId);
    expect([first, second]).toMatchObject([{ status: 'failed' }, { status: 'complete' }]);
  });
});

describe('retryAnswer', () => {
  it('replaces an answer in place, as after the app was in the background', async () => {
    const { getAnswerTo, model, runtime, threadId } = await createChat();
    model.queueReplies('answer', createFailure('unavailable'));
    const { id } = await getAnswerTo(QUESTION);
    await getAnswerTo('What is the security deposit?');

    await retryAnswer(runtime, { threadId, messageId: id });

    const messages = await listMessages(runtime, threadId);
    expect(messages).toHaveLength(4);
    expect(messages[1]).toMatchObject({ id, text: ANSWER_TEXT, warnings: [] });
  });

  it('uses the history before the answer, not the turns after it', async () => {
    const { getAnswerTo, runtime, threadId } = await createChat();
    await getAnswerTo(QUESTION);
    const { id, text } = await getAnswerTo('Why?');
    await getAnswerTo('Can I have a dog?');

    const result = await retryAnswer(runtime, { threadId, messageId: id });

    expect(result).toMatchObject({ message: { text } });
  });

  it.each(['timeout', 'cancelled'] as const)(
    'keeps the earlier answer after %s',
    async (reason) => {
      const { getAnswerTo, model, runtime, threadId } = await createChat();
      const { id } = await getAnswerTo(QUESTION);
      const expectedMessages = await listMessages(runtime, threadId);
      model.queueReplies('answer', createFailure(reason));

      const result = await retryAnswer(runtime, { threadId, messageId: id });

      expect(result).toEqual({ kind: 'rejected', reason: 'retryFailed' });
      expect(await listMessages(runtime, threadId)).toEqual(expectedMessages);
    },
  );

  it('keeps the earlier answer when the new one cannot be saved', async () => {
    const { getAnswerTo, runtime, threadId } = await createChat();
    const { id } = await getAnswerTo(QUESTION);
    const expectedMessages = await listMessages(runtime, threadId);
    await runtime.database.executeScript(createFailingTrigger('INSERT ON run_details'));

    await expect(retryAnswer(runtime, { threadId, messageId: id })).rejects.toThrow('disk is full');

    expect(await listMessages(runtime, threadId)).toEqual(expectedMessages);
  });
});

import type { AnswerProgress } from '@/lib/answering/question-request';
import { getRemainingMaximumUses, spendMaximumUse } from '@/lib/plans/maximum-usage';
import { createFailure } from '@/test/fakes/fake-local-model';

import { createChat } from './create-chat';
import { createManual, LEASE, listNumbers, MANUAL_QUESTION } from './test-documents';

const MANUAL_FILES = { 'Manual.txt': createManual(30) };

describe.each([
  ['standard', 6, 2],
  ['deepThink', 12, 5],
  ['maximum', 24, 8],
] as const)('mode %s', (mode, passageCount, maxCallCount) => {
  it.each([2048, 4096, 8192])(
    `reads ${passageCount} passages in at most ${maxCallCount} calls with a window of %i`,
    async (contextSize) => {
      const { getAnswerTo, model } = await createChat(MANUAL_FILES);
      model.contextSize = contextSize;

      const { detail, verification } = await getAnswerTo(MANUAL_QUESTION, { mode });

      expect(verification).toBe('verified');
      expect(detail.passages).toHaveLength(passageCount);
      expect(detail.modelCallCount).toBe(model.requests.length);
      expect(detail.modelCallCount).toBeLessThanOrEqual(maxCallCount);
    },
  );
});

describe('Deep Think', () => {
  it('adds the passages of a sub-question', async () => {
    const { getAnswerTo, model } = await createChat({ ...MANUAL_FILES, 'Lease.md': LEASE });
    model.queueReplies('split', 'What is the security deposit?');

    const { detail } = await getAnswerTo(MANUAL_QUESTION, { mode: 'deepThink' });

    expect(detail.passages[1].source?.text).toContain('$2,400.00');
  });

  it('keeps at most three questions of a reply with a preamble and list markers', async () => {
    const { getAnswerTo, model } = await createChat();
    model.queueReplies('split', 'Sure:\n1. **Who pays?**\n- Who pays?\n2) When?\n* How?\nWhy?');
    let progress: AnswerProgress | undefined;

    await getAnswerTo('late fee', { mode: 'deepThink', onProgress: (next) => (progress = next) });

    expect(progress?.subQuestions).toEqual(['Who pays?', 'When?', 'How?']);
  });

  it.each(['split', 'selection'] as const)('still answers when the %s call fails', async (kind) => {
    const { getAnswerTo, model } = await createChat(MANUAL_FILES);
    model.queueReplies(kind, createFailure('refused'));

    expect((await getAnswerTo(MANUAL_QUESTION, { mode: 'deepThink' })).route).toBe('onDevice');
  });
});

describe('Maximum', () => {
  it('writes from a low-ranked passage that the model selects', async () => {
    const { getAnswerTo, model } = await createChat(MANUAL_FILES);
    model.queueReplies('selection', 'S24', 'S24', 'S24');

    await getAnswerTo(MANUAL_QUESTION, { mode: 'maximum' });

    expect(model.takeInputs('answer')[0]).toContain('[S24] File: Manual.txt');
  });

  it('fits 24 passages and a long thread into the window without an overflow', async () => {
    const { getAnswerTo, model } = await createChat(MANUAL_FILES);
    await getAnswerTo(MANUAL_QUESTION);
    for (const question of listNumbers(15).map(() => 'Tell me more')) await getAnswerTo(question);
    model.takeInputs();

    const { route } = await getAnswerTo('Who records it?', { mode: 'maximum' });

    expect(route).toBe('onDevice');
    expect(model.takeInputs('answer')).toHaveLength(1);
  });
});

describe('Maximum uses on Free', () => {
  const QUESTION = 'What is the late fee?';
  const createFreeChat = () => createChat(undefined, { plan: 'free' });

  it.each([
    ['a written answer', QUESTION, undefined, 2],
    ['an abstention', 'Who won the World Cup?', undefined, 3],
    ['a decline', QUESTION, 'NOT_FOUND', 3],
    ['a model failure', QUESTION, createFailure('timeout'), 3],
    ['a stopped run', QUESTION, createFailure('cancelled'), 3],
  ])('after %s', async (_outcome, question, reply, expectedCount) => {
    const { getAnswerTo, model, runtime } = await createFreeChat();
    if (reply) model.queueReplies('answer', reply);

    await getAnswerTo(question, { mode: 'maximum' });

    expect(await getRemainingMaximumUses(runtime)).toBe(expectedCount);
  });

  it('rejects a fourth run', async () => {
    const { getAnswerTo, submitQuestion } = await createFreeChat();
    for (let count = 0; count < 3; count++) await getAnswerTo(QUESTION, { mode: 'maximum' });

    expect(await submitQuestion(QUESTION, { mode: 'maximum' })).toEqual({
      kind: 'rejected',
      reason: 'maximumLimitReached',
    });
  });

  it('gives the last use to only one of two threads', async () => {
    const { submitQuestion, runtime } = await createFreeChat();
    await spendMaximumUse(runtime);
    await spendMaximumUse(runtime);

    const results = await Promise.all(
      ['first', 'second'].map((threadId) =>
        submitQuestion(QUESTION, { mode: 'maximum', threadId }),
      ),
    );

    expect(results).toMatchObject([{ kind: 'answered' }, { reason: 'maximumLimitReached' }]);
  });

  it('spends one use on a double tap', async () => {
    const { submitQuestion, runtime } = await createFreeChat();

    const results = await Promise.all(
      [1, 2].map(() => submitQuestion(QUESTION, { mode: 'maximum' })),
    );

    expect(results).toMatchObject([{ kind: 'answered' }, { reason: 'threadBusy' }]);
    expect(await getRemainingMaximumUses(runtime)).toBe(2);
  });
});

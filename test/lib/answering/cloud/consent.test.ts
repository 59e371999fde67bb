import fc from 'fast-check';

import { listCloudRequests } from '@/lib/database/cloud-request-repository';
import { deleteDocument } from '@/lib/importing/deletion';
import { updateSettings } from '@/lib/settings/settings';
import { ANSWER_MODES } from '@/lib/threads/message';
import { deleteThread, withdrawCloudApproval } from '@/lib/threads/thread-operations';
import { MANUAL_QUESTION } from '@/test/lib/answering/test-documents';

import { createCloudChat } from './create-cloud-chat';

describe('an approved request', () => {
  it('sends exactly the text that the sheet showed', async () => {
    const { askWithChoice, consentRequests, writeAnswer } = await createCloudChat();

    const { detail } = await askWithChoice('justOnce');

    const [[{ instructions, input }]] = writeAnswer.mock.calls;
    const sentText = `${instructions}\n\n${input}`;
    expect(consentRequests).toEqual([
      { passageCount: 12, characterCount: sentText.length, sentText },
    ]);
    expect(detail.sentChars).toBe(sentText.length);
  });

  it('is verified on the device', async () => {
    const { askWithChoice, model } = await createCloudChat();

    expect(await askWithChoice('justOnce')).toMatchObject({
      route: 'cloud',
      verification: 'verified',
    });
    expect(model.requests.map(({ kind }) => kind)).toEqual(['split', 'entailment']);
  });

  it('is logged before it is sent', async () => {
    const { askWithChoice, runtime, writeAnswer } = await createCloudChat();
    let logAtSendTime: unknown;
    writeAnswer.mockImplementation(async () => {
      logAtSendTime = await listCloudRequests(runtime.database);
      return { kind: 'failure', reason: 'unreachable' };
    });

    await askWithChoice('justOnce');

    expect(logAtSendTime).toMatchObject([{ passageCount: 12, fileNames: ['Manual.txt'] }]);
  });

  it('stays in the log, without names, after its thread and document are deleted', async () => {
    const { askWithChoice, runtime, threadId, documents } = await createCloudChat();
    await askWithChoice('justOnce');

    await deleteThread(runtime, threadId);
    await deleteDocument(runtime, documents[0].id);

    expect(await listCloudRequests(runtime.database)).toMatchObject([
      { passageCount: 12, threadTitle: null, fileNames: [] },
    ]);
  });
});

describe('the consent sheet', () => {
  it.each([
    ['justOnce', 2],
    ['alwaysForThread', 1],
  ] as const)('after %s has appeared %i times for two questions', async (choice, expectedCount) => {
    const { askWithChoice, consentRequests } = await createCloudChat();

    await askWithChoice(choice);
    await askWithChoice(choice);

    expect(consentRequests).toHaveLength(expectedCount);
  });

  it('does not count toward the writing time', async () => {
    const { askWithChoice, clock } = await createCloudChat();

    const { detail } = await askWithChoice(async () => {
      clock.advanceTime(60_000);
      return 'justOnce';
    });

    expect(detail.timingsMs.generate).toBe(0);
  });

  it('ends the run on Stop, without waiting for a choice', async () => {
    const { askWithChoice, writeAnswer } = await createCloudChat();
    const controller = new AbortController();

    const { status } = await askWithChoice(
      () => new Promise(() => controller.abort()),
      controller.signal,
    );

    expect(status).toBe('cancelled');
    expect(writeAnswer).not.toHaveBeenCalled();
  });

  type CloudChat = Awaited<ReturnType<typeof createCloudChat>>;

  it.each<[string, (chat: CloudChat) => unknown]>([
    ['the policy became never', ({ runtime }) => updateSettings(runtime, { cloudPolicy: 'never' })],
    ['the phone went offline', ({ options }) => options.setState({ isOffline: true })],
    ['a source was deleted', ({ runtime, documents }) => deleteDocument(runtime, documents[0].id)],
  ])('sends nothing when %s while it was open', async (_change, applyChange) => {
    const chat = await createCloudChat();

    await chat.askWithChoice(async () => {
      await applyChange(chat);
      return 'justOnce';
    });

    expect(chat.consentRequests).toHaveLength(1);
    expect(chat.writeAnswer).not.toHaveBeenCalled();
  });
});

it('sends a request exactly when that question has consent, in any sequence', async () => {
  const { getAnswerTo, runtime, options, writeAnswer } = await createCloudChat();
  const rareFlag = fc.constantFrom(false, false, false, true);
  const step = fc.record({
    threadIndex: fc.constantFrom(0, 1),
    mode: fc.constantFrom(...ANSWER_MODES),
    choice: fc.constantFrom('justOnce', 'alwaysForThread', 'notNow'),
    isNever: rareFlag,
    isOffline: rareFlag,
    isFromLink: rareFlag,
    withdrawsApproval: rareFlag,
  });

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 3, maxLength: 6 }),
    async (steps) => {
      const threadIds = [runtime.services.createUuid(), runtime.services.createUuid()];
      const approvedIds = new Set<string>();
      for (const { threadIndex, mode, choice, isNever, isOffline, isFromLink, ...step } of steps) {
        const threadId = threadIds[threadIndex];
        if (step.withdrawsApproval) {
          await withdrawCloudApproval(runtime, threadId);
          approvedIds.delete(threadId);
        }
        await updateSettings(runtime, { cloudPolicy: isNever ? 'never' : 'ask' });
        options.setState({ isOffline });
        writeAnswer.mockClear();

        const requestCloudConsent = isFromLink ? undefined : async () => choice;
        await getAnswerTo(MANUAL_QUESTION, { threadId, mode, requestCloudConsent });

        const isEligible = mode !== 'standard' && !isNever && !isOffline && !isFromLink;
        if (isEligible && choice === 'alwaysForThread') approvedIds.add(threadId);
        const hasConsent = isEligible && (choice === 'justOnce' || approvedIds.has(threadId));
        expect(writeAnswer).toHaveBeenCalledTimes(hasConsent ? 1 : 0);
      }
    },
  );
  await fc.assert(property, { numRuns: 15 });
});

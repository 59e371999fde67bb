import { getAnswer } from '@/lib/threads/list-messages';
import { waitUntil } from '@/test/support/wait-until';

import { createCloudChat } from './create-cloud-chat';

function createExpectedFallback(reason: string) {
  return {
    route: 'onDevice',
    verification: 'verified',
    warnings: [
      { kind: 'cloudNotUsed', reason },
      { kind: 'fewerPassages', retrievedCount: 12 },
    ],
  };
}

it('writes on the device with fewer passages after Not now', async () => {
  const { askWithChoice, writeAnswer } = await createCloudChat();

  expect(await askWithChoice('notNow')).toMatchObject(createExpectedFallback('declined'));
  expect(writeAnswer).not.toHaveBeenCalled();
});

it('does not offer the cloud offline', async () => {
  const { askWithChoice, consentRequests, options } = await createCloudChat();
  options.setState({ isOffline: true });

  expect(await askWithChoice('justOnce')).toMatchObject(createExpectedFallback('offline'));
  expect(consentRequests).toEqual([]);
});

it.each(['unreachable', 'refused', 'quotaReached'] as const)(
  'falls back after one request that fails with %s',
  async (reason) => {
    const { askWithChoice, writeAnswer } = await createCloudChat();
    writeAnswer.mockResolvedValue({ kind: 'failure', reason });

    expect(await askWithChoice('justOnce')).toMatchObject(createExpectedFallback(reason));
    expect(writeAnswer).toHaveBeenCalledTimes(1);
  },
);

it('falls back when the cloud refuses in ordinary words', async () => {
  const { askWithChoice, writeAnswer } = await createCloudChat();
  writeAnswer.mockResolvedValue({ kind: 'success', value: "I can't help with that." });

  expect(await askWithChoice('justOnce')).toMatchObject(createExpectedFallback('refused'));
});

describe('a slow cloud', () => {
  const REPLY = 'The technician inspects valve 973. [S1]';

  async function answerAfter(delayMs: number) {
    const { askWithChoice, writeAnswer, clock, runtime } = await createCloudChat();
    let sendReply: (() => void) | undefined;
    writeAnswer.mockImplementation(
      () =>
        new Promise((resolve) => (sendReply = () => resolve({ kind: 'success', value: REPLY }))),
    );
    const answer = askWithChoice('justOnce');
    await waitUntil(() => sendReply);
    clock.advanceTime(delayMs);
    sendReply!();
    return getAnswer(runtime, (await answer).id);
  }

  it('is used when it replies within 20 seconds', async () => {
    expect(await answerAfter(19_999)).toMatchObject({ route: 'cloud', text: REPLY });
  });

  it('is ignored when it replies after its timeout', async () => {
    const answer = await answerAfter(20_000);

    expect(answer).toMatchObject(createExpectedFallback('timeout'));
    expect(answer?.text).not.toContain('973');
  });
});

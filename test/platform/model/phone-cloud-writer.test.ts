import { phone } from '@/test/platform/mocks/mock-phone';

import { getPhoneCloudWriter } from '@/platform/model/phone-cloud-writer';
import { createCodedError } from '@/test/platform/mocks/mock-emitter';

const PROMPT = { instructions: 'Answer briefly.', input: 'What is the rent?' };

function writeAnswer(signal = new AbortController().signal) {
  return getPhoneCloudWriter('ios').writeAnswer(PROMPT, signal);
}

test('reports the native availability on iOS', async () => {
  phone.localModel.getCloudAvailability.mockResolvedValue('quotaReached');

  expect(await getPhoneCloudWriter('ios').getAvailability()).toBe('quotaReached');
});

test('is unsupported on Android', async () => {
  expect(await getPhoneCloudWriter('android').getAvailability()).toBe('unsupported');
});

test('sends exactly the prompt and returns the reply', async () => {
  phone.localModel.generateCloudText.mockResolvedValue('Rent is $900.');

  expect(await writeAnswer()).toEqual({ kind: 'success', value: 'Rent is $900.' });
  expect(phone.localModel.generateCloudText.mock.calls).toEqual([
    [expect.any(String), PROMPT.instructions, PROMPT.input],
  ]);
});

test.each([
  ['ERR_QUOTA_REACHED', 'quotaReached'],
  ['ERR_REFUSED', 'refused'],
  ['ERR_OVERFLOW', 'refused'],
  ['ERR_UNSUPPORTED_LANGUAGE', 'refused'],
  ['ERR_RATE_LIMITED', 'unreachable'],
  ['ERR_BUSY', 'unreachable'],
  ['ERR_UNAVAILABLE', 'unreachable'],
])('maps %s to %s without sending again', async (code, reason) => {
  phone.localModel.generateCloudText.mockRejectedValue(createCodedError(code));

  expect(await writeAnswer()).toEqual({ kind: 'failure', reason });
  expect(phone.localModel.generateCloudText).toHaveBeenCalledTimes(1);
});

test('sends nothing when the signal is already aborted', async () => {
  expect(await writeAnswer(AbortSignal.abort())).toEqual({ kind: 'failure', reason: 'cancelled' });
  expect(phone.localModel.generateCloudText).not.toHaveBeenCalled();
});

test('discards a reply that arrives after the abort', async () => {
  const controller = new AbortController();
  const result = writeAnswer(controller.signal);
  const request = await phone.localModel.waitForRequest();

  controller.abort();
  request.resolveText('Late reply.');

  expect(await result).toEqual({ kind: 'failure', reason: 'cancelled' });
});

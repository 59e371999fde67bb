import { phone } from '@/test/platform/mocks/mock-phone';

import type { PlatformName } from '@/lib/services/interface-services';
import { createPhoneLocalModel } from '@/platform/model/phone-local-model';
import { FakeClock } from '@/test/fakes/fake-clock';
import { advanceUntil, advanceUntilSettled } from '@/test/platform/advance-until';
import { createCodedError } from '@/test/platform/mocks/mock-emitter';

jest.mock('react-native', () => ({ AppState: {} }));

const REQUEST = {
  prompt: { instructions: 'Answer briefly.', input: 'What is the rent?' },
  maxOutputTokens: 400,
  timeoutMs: 30_000,
};

function createModel(platform: PlatformName = 'ios') {
  const clock = new FakeClock();
  return { model: createPhoneLocalModel(platform, clock), clock };
}

test('passes the prompt and the output limit to the native module', async () => {
  void createModel().model.generateText(REQUEST);

  const { requestId } = await phone.localModel.waitForRequest();

  expect(phone.localModel.generateText.mock.calls).toEqual([
    [requestId, 'Answer briefly.', 'What is the rent?', 400],
  ]);
});

test.each([
  ['ios', ['Rent', 'Rent is $900.']],
  ['android', ['Rent', ' is $900.']],
] as const)('streams cumulative text on %s', async (platform, eventTexts) => {
  const onText = jest.fn();
  void createModel(platform).model.generateText({ ...REQUEST, onText });

  const request = await phone.localModel.waitForRequest();
  eventTexts.forEach((text) => request.emitText(text));

  expect(onText.mock.calls).toEqual([['Rent'], ['Rent is $900.']]);
});

test('resolves with the whole text when the last event has not arrived', async () => {
  const result = createModel('android').model.generateText(REQUEST);

  const request = await phone.localModel.waitForRequest();
  request.emitText('Rent');
  request.resolveText('Rent is $900.');

  expect(await result).toEqual({ kind: 'success', value: 'Rent is $900.' });
});

test.each([
  ['ERR_OVERFLOW', 'overflow'],
  ['ERR_REFUSED', 'refused'],
  ['ERR_RATE_LIMITED', 'rateLimited'],
  ['ERR_UNAVAILABLE', 'unavailable'],
  ['ERR_UNSUPPORTED_LANGUAGE', 'unsupportedLanguage'],
  ['ERR_GENERATION_FAILED', 'unknown'],
])('maps %s to %s', async (code, reason) => {
  phone.localModel.generateText.mockRejectedValue(createCodedError(code));

  expect(await createModel().model.generateText(REQUEST)).toEqual({ kind: 'failure', reason });
});

test('retries while the model is busy', async () => {
  const { model, clock } = createModel();
  phone.localModel.generateText
    .mockRejectedValueOnce(createCodedError('ERR_BUSY'))
    .mockResolvedValueOnce('Done.');

  const result = await advanceUntilSettled(clock, model.generateText(REQUEST));

  expect(result).toEqual({ kind: 'success', value: 'Done.' });
});

test('fails with rateLimited when the model stays busy', async () => {
  const { model, clock } = createModel();
  phone.localModel.generateText.mockRejectedValue(createCodedError('ERR_BUSY'));

  const result = await advanceUntilSettled(clock, model.generateText(REQUEST));

  expect(result).toEqual({ kind: 'failure', reason: 'rateLimited' });
});

test('runs one request at a time', async () => {
  const { model } = createModel();
  void model.generateText(REQUEST);
  void model.generateText(REQUEST);

  await phone.localModel.waitForRequest();

  expect(phone.localModel.requests).toHaveLength(1);
});

test('does not count time in the queue toward the timeout', async () => {
  const { model, clock } = createModel();
  void model.generateText(REQUEST);
  const queuedResult = model.generateText({ ...REQUEST, timeoutMs: 10_000 });

  await advanceUntil(clock, () => phone.localModel.requests[1]);
  phone.localModel.requests[1].resolveText('Done.');

  expect(await queuedResult).toEqual({ kind: 'success', value: 'Done.' });
});

test('cancels the native request on timeout', async () => {
  const { model, clock } = createModel();
  const result = model.generateText(REQUEST);
  const { requestId } = await phone.localModel.waitForRequest();

  clock.advanceTime(REQUEST.timeoutMs);

  expect(await result).toEqual({ kind: 'failure', reason: 'timeout' });
  expect(phone.localModel.cancelRequest).toHaveBeenCalledWith(requestId);
});

test('cancels the native request on abort', async () => {
  const controller = new AbortController();
  const result = createModel().model.generateText({ ...REQUEST, signal: controller.signal });
  const { requestId } = await phone.localModel.waitForRequest();

  controller.abort();

  expect(await result).toEqual({ kind: 'failure', reason: 'cancelled' });
  expect(phone.localModel.cancelRequest).toHaveBeenCalledWith(requestId);
});

test('resolves a queued request on abort without waiting for the running one', async () => {
  const { model } = createModel();
  const controller = new AbortController();
  void model.generateText(REQUEST);
  const queuedResult = model.generateText({ ...REQUEST, signal: controller.signal });

  controller.abort();

  expect(await queuedResult).toEqual({ kind: 'failure', reason: 'cancelled' });
});

test('delivers the late text of a timed-out request to no listener', async () => {
  const { model, clock } = createModel();
  const onText = jest.fn();
  void model.generateText({ ...REQUEST, onText });
  void model.generateText({ ...REQUEST, onText });
  await advanceUntil(clock, () => phone.localModel.requests[1]);

  phone.localModel.requests[0].emitText('Late text');

  expect(onText).not.toHaveBeenCalled();
});

test('removes its event listener after a failure', async () => {
  const result = createModel().model.generateText(REQUEST);

  (await phone.localModel.waitForRequest()).rejectWithCode('ERR_REFUSED');
  await result;

  expect(phone.localModel.events.listenerCount('onText')).toBe(0);
});

import { phone } from '@/test/platform/mocks/mock-phone';

import { AppState } from 'react-native';

import type { PlatformName } from '@/lib/services/interface-services';
import { createPhoneLocalModel, QUERY_TIMEOUT_MS } from '@/platform/model/phone-local-model';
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
  AppState.currentState = 'active';
  const clock = new FakeClock();
  return { model: createPhoneLocalModel(platform, clock), clock };
}

describe('generateText', () => {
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
});

describe('getStatus', () => {
  test.each(['notSupported', 'disabled', 'downloading'])(
    'reports a change to %s in the foreground',
    async (status) => {
      const { model } = createModel();
      await model.getStatus();
      phone.localModel.getStatus.mockResolvedValue(status);

      expect(await model.getStatus()).toBe(status);
    },
  );

  test('keeps the last status while the app is in the background', async () => {
    const { model } = createModel();
    await model.getStatus();
    AppState.currentState = 'background';
    phone.localModel.getStatus.mockResolvedValue('downloading');

    expect(await model.getStatus()).toBe('ready');
  });

  test('returns notSupported when the first query rejects', async () => {
    phone.localModel.getStatus.mockRejectedValue(createCodedError('ERR_UNEXPECTED'));

    expect(await createModel('android').model.getStatus()).toBe('notSupported');
  });

  test('keeps the last status when a query never returns', async () => {
    const { model, clock } = createModel('android');
    await model.getStatus();
    phone.localModel.getStatus.mockReturnValue(new Promise(() => {}));

    const status = model.getStatus();
    clock.advanceTime(QUERY_TIMEOUT_MS);

    expect(await status).toBe('ready');
  });
});

describe('enableModel', () => {
  test('opens Settings on iOS', async () => {
    await createModel('ios').model.enableModel();

    expect(phone.linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('reports downloading as soon as the Android download starts', async () => {
    const { model } = createModel('android');
    phone.localModel.getStatus.mockResolvedValue('disabled');

    await model.enableModel();

    expect(await model.getStatus()).toBe('downloading');
  });

  test('reports disabled again after the Android download fails', async () => {
    const { model } = createModel('android');
    phone.localModel.getStatus.mockResolvedValue('disabled');
    phone.localModel.downloadModel.mockRejectedValue(createCodedError('ERR_UNEXPECTED'));

    await model.enableModel();

    expect(await model.getStatus()).toBe('disabled');
  });
});

describe('getContextSize', () => {
  test('keeps the last positive size when the model reports 0', async () => {
    const { model } = createModel();
    phone.localModel.getContextSize.mockResolvedValueOnce(8192).mockResolvedValueOnce(0);
    await model.getContextSize();

    expect(await model.getContextSize()).toBe(8192);
  });

  test('returns the smallest documented size when the first report is 0', async () => {
    phone.localModel.getContextSize.mockResolvedValue(0);

    expect(await createModel().model.getContextSize()).toBe(4000);
  });
});

describe('countTokens', () => {
  test('returns the native count', async () => {
    expect(await createModel().model.countTokens('Rent is $900.')).toBe(7);
  });

  test('returns null when the tokenizer rejects', async () => {
    phone.localModel.countTokens.mockRejectedValue(createCodedError('ERR_UNEXPECTED'));

    expect(await createModel().model.countTokens('Rent is $900.')).toBeNull();
  });
});

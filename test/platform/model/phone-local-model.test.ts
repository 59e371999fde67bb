import { phone } from '@/test/platform/mocks/mock-phone';

import { AppState } from 'react-native';

import type { PlatformName } from '@/lib/services/interface-services';
import { createPhoneLocalModel, QUERY_TIMEOUT_MS } from '@/platform/model/phone-local-model';
import { FakeClock } from '@/test/fakes/fake-clock';
import { createCodedError } from '@/test/platform/mocks/mock-emitter';

jest.mock('react-native', () => ({ AppState: {} }));

function createModel(platform: PlatformName = 'ios') {
  AppState.currentState = 'active';
  const clock = new FakeClock();
  return { model: createPhoneLocalModel(platform, clock), clock };
}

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

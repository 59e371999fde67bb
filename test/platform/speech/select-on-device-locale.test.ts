import { phone } from '@/test/platform/mocks/mock-phone';

import { selectOnDeviceLocale } from '@/platform/speech/select-on-device-locale';

const IOS = { platform: 'ios', majorVersion: 26 } as const;
const ANDROID = { platform: 'android', majorVersion: 33 } as const;

function setUserLocale(languageCode: string, languageRegionCode: string) {
  phone.localization.getLocales.mockReturnValue([{ languageCode, languageRegionCode }]);
}

describe.each([IOS, ANDROID])('$platform', (system) => {
  test("prefers the user's own region", async () => {
    expect(await selectOnDeviceLocale(system)).toEqual({ kind: 'success', value: 'en-US' });
  });

  test("falls back to another region of the user's language", async () => {
    setUserLocale('en', 'DE');

    expect(await selectOnDeviceLocale(system)).toEqual({ kind: 'success', value: 'en-GB' });
  });

  test('fails with speechUnavailable for an unsupported language', async () => {
    setUserLocale('is', 'IS');

    expect(await selectOnDeviceLocale(system)).toMatchObject({ reason: 'speechUnavailable' });
  });
});

test('skips an iOS locale that needs a server', async () => {
  phone.speechSupport.supportsOnDeviceRecognition.mockImplementation(
    async (tag) => tag === 'en-GB',
  );

  expect(await selectOnDeviceLocale(IOS)).toEqual({ kind: 'success', value: 'en-GB' });
});

test('fails with speechUnavailable below Android API level 33', async () => {
  const result = await selectOnDeviceLocale({ ...ANDROID, majorVersion: 32 });

  expect(result).toMatchObject({ reason: 'speechUnavailable' });
});

test('starts the download of a missing Android language without waiting for it', async () => {
  setUserLocale('de', 'AT');

  expect(await selectOnDeviceLocale(ANDROID)).toMatchObject({ reason: 'speechLanguageMissing' });
  expect(phone.speechRecognizer.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({
    locale: 'de-DE',
  });
});

import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';

import type { PlatformName } from '@/lib/services/interface-services';
import type { Result } from '@/lib/services/result';
import { getSpeechSupportModule } from '@/modules/speech-support';

// Below this level, requiresOnDeviceRecognition is only a preference.
const MIN_ANDROID_API_LEVEL = 33;

export interface OperatingSystem {
  platform: PlatformName;
  /** The API level on Android. */
  majorVersion: number;
}

type LocaleResult = Result<string, 'speechUnavailable' | 'speechLanguageMissing'>;

/** Returns a locale of the user's language in which recognition is certain to stay on the device. */
export async function selectOnDeviceLocale(system: OperatingSystem): Promise<LocaleResult> {
  if (system.platform === 'ios') return selectIosLocale();
  if (system.majorVersion >= MIN_ANDROID_API_LEVEL) return selectAndroidLocale();
  return { kind: 'failure', reason: 'speechUnavailable' };
}

async function selectIosLocale(): Promise<LocaleResult> {
  const localeTags = listUserLocales((await recognizer.getSupportedLocales({})).locales);
  for (const localeTag of localeTags) {
    if (await getSpeechSupportModule().supportsOnDeviceRecognition(localeTag)) {
      return { kind: 'success', value: localeTag };
    }
  }
  const isLanguageSupported = localeTags.length > 0;
  return {
    kind: 'failure',
    reason: isLanguageSupported ? 'speechLanguageMissing' : 'speechUnavailable',
  };
}

async function selectAndroidLocale(): Promise<LocaleResult> {
  const { locales, installedLocales } = await recognizer.getSupportedLocales({});
  const [installedTag] = listUserLocales(installedLocales);
  if (installedTag) return { kind: 'success', value: installedTag };

  const [downloadableTag] = listUserLocales(locales);
  if (!downloadableTag) return { kind: 'failure', reason: 'speechUnavailable' };
  // The system's download can take minutes. If it fails, the user's retry starts it again.
  recognizer.androidTriggerOfflineModelDownload({ locale: downloadableTag }).catch(() => undefined);
  return { kind: 'failure', reason: 'speechLanguageMissing' };
}

/** Returns the `localeTags` in the user's language, with the user's own region first. */
function listUserLocales(localeTags: string[]): string[] {
  const [{ languageCode, languageRegionCode }] = getLocales();
  const regionalTag = `${languageCode}-${languageRegionCode}`;
  return localeTags
    .filter((tag) => tag.split('-')[0] === languageCode)
    .sort((first, second) => Number(second === regionalTag) - Number(first === regionalTag));
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { AppServices } from '@/contexts/app-services';
import { createActiveTimeClock } from '@/lib/async/active-time-clock';
import { systemClock } from '@/lib/services/clock';

import { createAndroidDriveDirectory } from './drive/android-drive-directory';
import { createIcloudDriveDirectory } from './drive/icloud-drive-directory';
import { androidIncomingFiles } from './files/android-incoming-files';
import { createIosIncomingFiles } from './files/ios-incoming-files';
import { phoneFilePicker } from './files/phone-file-picker';
import { createPhoneFileStore } from './files/phone-file-store';
import { createPhoneShareSheet } from './files/phone-share-sheet';
import { getPhoneCloudWriter } from './model/phone-cloud-writer';
import { createPhoneLocalModel } from './model/phone-local-model';
import { createPhoneBilling } from './phone-billing';
import { createPhoneExternalRequests } from './phone-external-requests';
import { createPhoneNetworkMonitor } from './phone-network-monitor';
import { PhonePdfPageView } from './phone-pdf-page-view';
import { phoneSqliteDriver } from './phone-sqlite-driver';
import { phoneTextRecognizer } from './phone-text-recognizer';
import { createPhoneWakeLock } from './phone-wake-lock';
import { createPhoneTranscriber } from './speech/phone-transcriber';

export function createPhoneServices(): AppServices {
  const isIos = Platform.OS === 'ios';
  const platform = isIos ? 'ios' : 'android';
  const majorVersion = Number.parseInt(String(Platform.Version), 10);
  const incomingFiles = isIos ? createIosIncomingFiles() : androidIncomingFiles;
  // Time in which the app is suspended must not use up a request's timeout.
  const activeTimeClock = createActiveTimeClock(systemClock);

  return {
    appInfo: { platform, version: Constants.expoConfig?.version ?? '' },
    billing: createPhoneBilling(platform),
    clock: systemClock,
    cloudWriter: getPhoneCloudWriter(platform),
    createUuid: randomUUID,
    driveDirectory: isIos
      ? createIcloudDriveDirectory(systemClock)
      : createAndroidDriveDirectory(AsyncStorage, systemClock),
    externalRequests: createPhoneExternalRequests(incomingFiles),
    filePicker: phoneFilePicker,
    fileStore: createPhoneFileStore(incomingFiles),
    keyValueStore: AsyncStorage,
    localModel: createPhoneLocalModel(platform, activeTimeClock),
    networkMonitor: createPhoneNetworkMonitor(),
    openAppSettings: openSettings,
    PdfPageView: PhonePdfPageView,
    shareSheet: createPhoneShareSheet(platform, systemClock),
    sqliteDriver: phoneSqliteDriver,
    textRecognizer: phoneTextRecognizer,
    transcriber: createPhoneTranscriber({ platform, majorVersion }, activeTimeClock),
    wakeLock: createPhoneWakeLock(),
  };
}

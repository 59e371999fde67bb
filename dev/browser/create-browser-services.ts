import AsyncStorage from '@react-native-async-storage/async-storage';

import appConfig from '@/app.json';
import type { AppServices } from '@/contexts/app-services';
import type { createSimulatedServices } from '@/dev/stand-ins/simulated-services';
import type { StandInOptionsStore } from '@/dev/stand-ins/stand-in-options';
import { createStandInTranscriber } from '@/dev/stand-ins/stand-in-transcriber';
import { systemClock } from '@/lib/services/clock';

import { createBrowserDriveDirectory } from './browser-drive-directory';
import { browserExternalRequests } from './browser-external-requests';
import { browserFilePicker } from './browser-file-picker';
import { createBrowserFileStore, hashBlob } from './browser-file-store';
import { BrowserPdfPageView } from './browser-pdf-page-view';
import { createBrowserShareSheet } from './browser-share-sheet';
import { createBrowserSqliteDriver } from './browser-sqlite-driver';
import { createBrowserTextRecognizer } from './browser-text-recognizer';

type BrowserServices = Omit<AppServices, keyof ReturnType<typeof createSimulatedServices>>;

export function createBrowserServices(options: StandInOptionsStore): BrowserServices {
  const fileStore = createBrowserFileStore();
  return {
    appInfo: { platform: 'ios', version: appConfig.expo.version },
    clock: systemClock,
    createUuid: () => crypto.randomUUID(),
    driveDirectory: createBrowserDriveDirectory(options),
    externalRequests: browserExternalRequests,
    filePicker: browserFilePicker,
    fileStore,
    keyValueStore: AsyncStorage,
    openAppSettings: async () => alert('On a phone, this opens the system settings.'),
    PdfPageView: BrowserPdfPageView,
    shareSheet: createBrowserShareSheet(fileStore),
    sqliteDriver: createBrowserSqliteDriver(),
    textRecognizer: createBrowserTextRecognizer(),
    transcriber: createStandInTranscriber(async (fileUri) =>
      hashBlob(await (await fetch(fileUri)).blob()),
    ),
    // A browser keeps running scripts while the display sleeps.
    wakeLock: { acquireLock: () => () => {} },
  };
}

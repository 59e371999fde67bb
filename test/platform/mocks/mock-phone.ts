// Import this file before any adapter: it replaces every native package with a mock.
import fs from 'node:fs';
import path from 'node:path';

import { openNodeConnection } from '@/dev/node/node-sqlite-driver';
import type { SqlValue } from '@/lib/services/sqlite-driver';
import { registerCleanup } from '@/test/support/test-cleanup';

import { MockContentResolver } from './mock-content-resolver';
import { MockEmitter } from './mock-emitter';
import { MockFile, reactNativeFs } from './mock-file-system';
import { MockIcloudStorage } from './mock-icloud-storage';
import { MockLinking } from './mock-linking';
import { MockLocalModel } from './mock-local-model';
import { MockShareIntent } from './mock-share-intent';
import { MockSpeechRecognizer } from './mock-speech-recognizer';

/** expo-sqlite's interface, over real SQLite. */
async function openDatabaseAsync(fileName: string, _options: object, directory: string) {
  fs.mkdirSync(directory, { recursive: true });
  const connection = openNodeConnection(path.join(directory, fileName));
  registerCleanup(connection.closeConnection);
  return {
    execAsync: connection.executeScript,
    runAsync: async (sql: string, parameters: SqlValue[]) => ({
      changes: await connection.runStatement(sql, parameters),
    }),
    getAllAsync: connection.selectRows,
    closeAsync: connection.closeConnection,
  };
}

function createMocks() {
  return {
    audioDecoder: {
      getDurationSec: jest.fn(async () => 90),
      decodeToWav: jest.fn(async (_fileUri: string, wavUri: string) => {
        new MockFile(wavUri).write('RIFF');
        return 16_000;
      }),
    },
    contentResolver: new MockContentResolver(),
    localModel: new MockLocalModel(),
    shareIntent: new MockShareIntent(),
    speechSupport: { supportsOnDeviceRecognition: jest.fn(async (_localeTag: string) => true) },
    storeBilling: Object.assign(new MockEmitter(), {
      listProducts: jest.fn(),
      purchaseProduct: jest.fn(),
      listPurchases: jest.fn().mockResolvedValue([]),
      syncPurchases: jest.fn(async () => {}),
    }),
    textRecognizer: { recognizeImage: jest.fn(), recognizePdfPage: jest.fn() },

    asset: { fromModule: jest.fn() },
    directory: { pickDirectoryAsync: jest.fn() },
    documentPicker: { getDocumentAsync: jest.fn() },
    icloudStorage: new MockIcloudStorage(),
    keepAwake: {
      activateKeepAwakeAsync: jest.fn(async (_tag: string) => {}),
      deactivateKeepAwake: jest.fn(async (_tag: string) => {}),
    },
    linking: new MockLinking(),
    localization: { getLocales: jest.fn(() => [{ languageCode: 'en', languageRegionCode: 'US' }]) },
    netInfo: { configure: jest.fn(), refresh: jest.fn().mockResolvedValue({ isConnected: true }) },
    sharing: { shareAsync: jest.fn(async (_uri: string) => {}) },
    speechRecognizer: new MockSpeechRecognizer(),
    sqlite: { openDatabaseAsync: jest.fn(openDatabaseAsync) },
  };
}

/** Every mock is replaced before each test. */
export const phone = createMocks();
beforeEach(() => void Object.assign(phone, createMocks()));

/** Returns an object that forwards to the current test's mock. */
function forwardTo(mockName: keyof typeof phone) {
  return new Proxy({}, { get: (_target, key) => Reflect.get(phone[mockName], key) });
}

/** Returns `phone.localModel` for `IbidLocalModel`, and likewise for the other local modules. */
function requireNativeModule(moduleName: string) {
  if (!moduleName.startsWith('Ibid'))
    return jest.requireActual('expo').requireNativeModule(moduleName);
  const mockName = moduleName.replace(/^Ibid(.)/, (_match, initial) => initial.toLowerCase());
  return phone[mockName as keyof typeof phone];
}

// Everything else in `expo` loads on first use, and only the React Native runtime uses it.
const expoOverrides = { __esModule: true, requireNativeModule, registerRootComponent: jest.fn() };
jest.doMock(
  'expo',
  () =>
    new Proxy(expoOverrides, {
      get: (overrides, key) => Reflect.get(overrides, key) ?? jest.requireActual('expo')[key],
    }),
);
jest.doMock('@/assets/lexicon/lexicon.db', () => 1);
jest.doMock('@dr.pogodin/react-native-fs', () => reactNativeFs);
jest.doMock('@react-native-community/netinfo', () => forwardTo('netInfo'));
jest.doMock('expo-asset', () => ({ Asset: forwardTo('asset') }));
jest.doMock('expo-document-picker', () => forwardTo('documentPicker'));
jest.doMock('expo-file-system', () => ({
  Directory: forwardTo('directory'),
  File: MockFile,
  FileMode: { ReadOnly: 'r' },
}));
jest.doMock('expo-file-system/legacy', () => ({ getFreeDiskStorageAsync: async () => 64e9 }));
jest.doMock('expo-keep-awake', () => forwardTo('keepAwake'));
jest.doMock('expo-linking', () => forwardTo('linking'));
jest.doMock('expo-localization', () => forwardTo('localization'));
jest.doMock('expo-sharing', () => forwardTo('sharing'));
jest.doMock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: forwardTo('speechRecognizer'),
}));
jest.doMock('expo-sqlite', () => forwardTo('sqlite'));
jest.doMock('react-native-cloud-storage', () => ({
  CloudStorage: jest.fn(() => phone.icloudStorage),
  CloudStorageProvider: { ICloud: 'icloud' },
  CloudStorageScope: { Documents: 'documents' },
}));
jest.doMock('react-native-pdf', () => 'Pdf');

require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Metro bundles this package's source. Its CommonJS build has worklets that cannot run.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));
// The test renderer has no native view handles.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
jest.mock('expo-video', () => require('../fakes/fake-expo-video'));

// Libraries that find Node's Buffer also expect Node's TextDecoder, which Expo's preset replaces.
// The Hermes check covers the phone's own combination of globals.
globalThis.TextDecoder = require('node:util').TextDecoder;

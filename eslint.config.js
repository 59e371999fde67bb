const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TOOLING_LAYERS = ['dev', 'scripts', 'test'];

/** The top-level directories that each shipping layer may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'stores', 'contexts', 'constants', 'lib'],
  components: ['hooks', 'stores', 'contexts', 'constants', 'lib'],
  hooks: ['stores', 'contexts', 'constants', 'lib'],
  stores: ['lib'],
  contexts: ['lib'],
  constants: ['lib'],
  platform: ['modules', 'contexts', 'lib'],
  modules: [],
  lib: [],
};
const SHIPPING_LAYERS = Object.keys(ALLOWED_IMPORTS);
const SHIPPING_FILES = ['index.tsx', ...SHIPPING_LAYERS.map((layer) => `${layer}/**`)];

const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'expo-document-picker',
  'expo-file-system',
  'expo-sharing',
  'expo-speech-recognition',
  'expo-sqlite',
  'react-native-cloud-storage',
  'react-native-pdf',
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'Shipping code makes no network request.';

const MISSING_HERMES_GLOBALS = [
  'Buffer',
  'crypto',
  'DecompressionStream',
  'DOMMatrix',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'WebAssembly',
];
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'signal', property: 'reason' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Uint8Array', property: 'fromBase64' },
  ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
];
const HERMES_MESSAGE = 'Hermes does not implement this built-in.';

function createLayerConfig(layer) {
  const forbiddenLayers = [...SHIPPING_LAYERS, ...TOOLING_LAYERS].filter(
    (other) => other !== layer && !ALLOWED_IMPORTS[layer].includes(other),
  );
  const patterns = [
    { regex: `^@/(${forbiddenLayers.join('|')})/`, message: `${layer}/ cannot import this layer.` },
    { regex: '^\\.\\./', message: 'Import parent directories through the @/ alias.' },
  ];
  if (layer === 'lib') {
    patterns.push({ regex: '^@?(react|expo)', message: 'lib/ is independent of React and Expo.' });
  }
  if (layer !== 'platform') {
    patterns.push({ group: NATIVE_ONLY_PACKAGES, message: 'Only platform/ imports this package.' });
  }
  return { files: [`${layer}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['android', 'ios', 'dist', 'dev/dist', 'dev/public', '**/.expo', 'test-results'] },
  expoConfig,
  {
    rules: {
      // TypeScript and the tests cover these, and they parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  {
    files: SHIPPING_FILES,
    rules: {
      // A log line could hold document text or a question.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...MISSING_HERMES_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
        { name: '__DEV__', message: 'Development behavior belongs in dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['globalThis', 'global', 'window'].flatMap((object) =>
          NETWORK_GLOBALS.map((property) => ({ object, property, message: NETWORK_MESSAGE })),
        ),
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
      ],
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: `^[@.]/(${TOOLING_LAYERS.join('|')})/` }] },
      ],
    },
  },
  ...SHIPPING_LAYERS.map(createLayerConfig),
]);

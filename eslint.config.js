const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** A layer may import only the layers after it. */
const LAYERS = [
  'src/bootstrap',
  'app',
  'src/components',
  'src/state',
  'src/services',
  'src/report',
  'src/database',
  'src/device',
  'src/domain',
  'src/constants',
  'src/i18n',
  'src/types',
];

const IO_MODULES = [
  '@react-native-community/datetimepicker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-linking',
  'expo-mail-composer',
  'expo-notifications',
  'expo-print',
  'expo-sharing',
  'expo-sqlite',
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_MESSAGE = 'The app must not use the network.';
const HERMES_MESSAGE = 'Hermes does not implement this API.';

const RESTRICTED_IMPORTS = [
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  {
    name: 'expo-file-system/legacy',
    allowImportNames: ['copyAsync', 'deleteAsync', 'readDirectoryAsync'],
    message: NETWORK_MESSAGE,
  },
  { name: 'date-fns', message: 'Import each function from its subpath to keep the bundle small.' },
  { name: '@expo/vector-icons', message: 'Import the Ionicons subpath so that one font ships.' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['test/**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
  },
  {
    files: ['*.ts', '{app,src,plugins,dev,scripts,bench,test/fakes}/**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.map((layer, index) => ({
              target: layer,
              from: ['dev', 'test', 'bench', ...LAYERS.slice(0, index)],
            })),
            { target: 'src/components/ui', from: 'src/components', except: ['./ui'] },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        { name: 'Intl', message: 'Hermes implements only part of Intl. Format with date-fns.' },
        { name: '__DEV__', message: 'Pass development behaviour in from dev/entry.tsx.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, 'downloadFileAsync', 'createDownloadTask', 'createUploadTask'].map(
          (property) => ({ property, message: NETWORK_MESSAGE }),
        ),
        {
          object: 'router',
          property: 'push',
          message: 'Use navigate: push repeats on a double tap.',
        },
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: RESTRICTED_IMPORTS,
          patterns: [{ group: IO_MODULES, message: 'Only src/device may import an I/O module.' }],
        },
      ],
    },
  },
  {
    files: ['src/device/**/*.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }] },
  },
]);

const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const APP = ['src/**', 'App.tsx', 'index.ts'];
const PREVIEW = ['index.web.ts', 'dev/preview/**', 'dev/demo/**'];
const DEVICE_CODE = [
  'src/services/device/**',
  'src/notifications/expo*',
  'src/notifications/expo/**',
];
const VIEWS = ['art', 'components', 'hooks', 'navigation', 'screens', 'theme'];

const typeScriptIn = (patterns) => patterns.map((pattern) => [pattern, '**/*.{ts,tsx}']);
const inSource = (folders) => folders.map((folder) => `src/${folder}`);

const IMPORT_DIRECTIONS = [
  {
    target: ['src', 'App.tsx', 'index.ts'],
    from: ['dev', 'test'],
    message: 'Nothing in dev/ or test/ ships.',
  },
  {
    target: 'src/domain',
    from: '.',
    except: ['src/domain'],
    message: 'The domain imports nothing but itself.',
  },
  {
    target: inSource(['services', 'notifications']),
    from: 'src/application',
    message: 'The application calls services, never the reverse.',
  },
  {
    target: inSource(['application', 'services', 'notifications']),
    from: [...inSource(VIEWS), 'node_modules/react'],
    message: 'The runtime works without screens.',
  },
  {
    target: inSource(['application', 'services/storage', 'services/types']),
    from: 'node_modules/react-native',
    message: 'Reach the phone through Services.',
  },
  {
    target: ['App.tsx', ...inSource([...VIEWS, 'application', 'i18n', 'services/storage'])],
    from: inSource(['services/device', 'notifications/expo', 'notifications/expoNotifier.ts']),
    message: 'Only an entry point chooses the services.',
  },
  {
    target: inSource(['art', 'components', 'hooks', 'i18n', 'theme']),
    from: 'src/screens',
    message: 'Shared parts know no screen.',
  },
];

const HEAVY_ROOTS = ['@expo-google-fonts/inter', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'The package root ships every font. Import one by its path.',
}));

const DEVICE_LIBRARIES = [
  { name: '@react-native-async-storage/async-storage' },
  { name: 'expo-audio' },
  { name: 'expo-crypto' },
  { name: 'expo-document-picker' },
  { name: 'expo-file-system' },
  { name: 'expo-keep-awake' },
  { name: 'expo-localization' },
  { name: 'expo-notifications' },
  { name: 'expo-sensors' },
  { name: 'react-native', importNames: ['AppState', 'Linking', 'Vibration'] },
].map((library) => ({ ...library, message: 'Reach the phone through Services.' }));

const ban = (message, object, properties) =>
  properties.map((property) => ({ ...(object && { object }), property, message }));

const LOCAL_DATE_PARTS = ['FullYear', 'Month', 'Date', 'Day', 'Hours', 'Minutes', 'Seconds'];
const STALE_ZONE = 'Date keeps the zone that the app started in. Use domain/time.';
const NOT_IN_HERMES = 'Hermes may lack it.';

const UNSAFE_ON_HERMES = [
  ...ban(NOT_IN_HERMES, null, ['toSorted', 'toReversed', 'toSpliced']),
  ...ban(NOT_IN_HERMES, 'Array', ['fromAsync']),
  ...ban(NOT_IN_HERMES, 'Object', ['groupBy']),
  ...ban(NOT_IN_HERMES, 'Map', ['groupBy']),
  ...ban(NOT_IN_HERMES, 'Intl', ['PluralRules', 'RelativeTimeFormat', 'ListFormat']),
  ...ban(NOT_IN_HERMES, 'Intl', ['DisplayNames', 'DurationFormat', 'Locale', 'Segmenter']),
  ...ban(STALE_ZONE, null, [
    ...LOCAL_DATE_PARTS.map((part) => `get${part}`),
    'getTimezoneOffset',
    'toDateString',
    'toTimeString',
    'toLocaleDateString',
    'toLocaleTimeString',
  ]),
];

const LOCAL_DATE_CONSTRUCTOR = {
  selector: 'NewExpression[callee.name="Date"][arguments.length>1]',
  message: STALE_ZONE,
};

module.exports = defineConfig([
  globalIgnores([
    '.expo',
    'android',
    'build',
    'coverage',
    'dist',
    'ios',
    'playwright-report',
    'test-results',
  ]),
  expo,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_DIRECTIONS }],
    },
    // Without this, the import rules parse every library that a file names.
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    ignores: [...APP, ...PREVIEW],
    languageOptions: { globals: globals.node },
  },
  {
    files: typeScriptIn([...APP, ...PREVIEW]),
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    // Tables of drawings, each typed as a whole, which the rule cannot see through an array.
    files: ['src/art/{badges,species}/*.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  {
    files: typeScriptIn(APP),
    rules: {
      'no-restricted-imports': ['error', ...HEAVY_ROOTS, ...DEVICE_LIBRARIES],
      'no-restricted-properties': [
        'error',
        ...UNSAFE_ON_HERMES,
        ...ban('Use services.clock.', 'Date', ['now']),
        ...ban('Use services.random.', 'Math', ['random']),
      ],
      'no-restricted-syntax': [
        'error',
        LOCAL_DATE_CONSTRUCTOR,
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Use services.clock.',
        },
      ],
    },
  },
  {
    files: typeScriptIn(DEVICE_CODE),
    rules: {
      'no-restricted-imports': ['error', ...HEAVY_ROOTS],
      'no-restricted-properties': ['error', ...UNSAFE_ON_HERMES],
      'no-restricted-syntax': ['error', LOCAL_DATE_CONSTRUCTOR],
    },
  },
]);

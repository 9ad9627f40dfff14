import { fileURLToPath } from 'node:url';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js', '**/test/**'];

const HERMES_MESSAGE = 'Hermes does not implement this API on every platform.';
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'DisplayNames',
    'ListFormat',
    'Segmenter',
    'Locale',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
];

const CLIENT_SOURCE = 'client/src';

/**
 * What each directory of the client may import besides itself, from the highest layer to the
 * lowest. An entry for a subdirectory narrows that of its parent.
 */
const CLIENT_IMPORTS = {
  navigation: ['screens', 'components', 'hooks', 'store', 'constants'],
  screens: ['components', 'hooks', 'store', 'constants'],
  components: ['hooks', 'store', 'constants'],
  'components/common': ['hooks/common', 'store', 'constants'],
  hooks: ['session', 'sync', 'database', 'services', 'store', 'constants'],
  'hooks/common': ['database/core', 'store', 'constants'],
  session: ['sync', 'database', 'services', 'constants'],
  sync: ['database', 'services', 'constants'],
  database: ['constants'],
  // openDatabase fails the AI jobs that a restart has interrupted.
  'database/core': ['database/ai/aiJobs.js', 'constants'],
  // openSharedDatabase passes the SQLite connection to openDatabase.
  services: ['database/core/openDatabase.js', 'constants'],
  store: ['constants'],
  locales: [],
  constants: [],
};

const BACKEND_FORBIDDEN_IMPORTS = {
  routes: ['repositories'],
  services: ['routes', 'ai'],
  ai: ['routes', 'services', 'repositories'],
  repositories: ['routes', 'services', 'ai'],
};

/** In each zone, the files in `target` cannot import those in `from`. */
const IMPORT_ZONES = [
  ...Object.entries(CLIENT_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `${CLIENT_SOURCE}/${directory}`,
    from: CLIENT_SOURCE,
    except: [directory, ...allowedDirectories],
  })),
  ...Object.entries(BACKEND_FORBIDDEN_IMPORTS).map(([directory, forbiddenDirectories]) => ({
    target: `backend/src/${directory}`,
    from: forbiddenDirectories.map((name) => `backend/src/${name}`),
  })),
  { target: 'client', from: ['backend', 'client/test'] },
  { target: 'backend', from: ['client', 'backend/test'] },
  { target: 'common', from: ['client', 'backend', 'common/test'] },
  { target: ['client', 'backend', 'common'], from: ['dev', 'integration', 'e2e', 'benchmarks'] },
].map((zone) => ({ ...zone, message: 'Imports go one way: see docs/architecture.md.' }));

const WORKSPACE_PACKAGES = {
  group: ['@tallybag/*', '!@tallybag/common'],
  message: 'Of the workspaces, production code imports only common.',
};
const REACT_PACKAGES = {
  group: ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo/*'],
  message: 'This directory must load in plain Node.',
};
const NODE_MODULES = { group: ['node:*'], message: 'This directory must load in the app.' };
const DEVICE_MESSAGE = 'Reach the device through useServices(): see docs/architecture.md.';
const DRAWING_PACKAGES = ['expo-blur', 'expo-image', 'expo-linear-gradient', 'expo-status-bar'];
const DEVICE_PACKAGES = {
  group: [
    'axios',
    '@react-native-community/*',
    'expo-*',
    ...DRAWING_PACKAGES.map((name) => `!${name}`),
  ],
  message: DEVICE_MESSAGE,
};
const DEVICE_MODULES = {
  regex: '^react-native$',
  importNames: ['AppState', 'Clipboard', 'Linking', 'PermissionsAndroid', 'Share', 'Vibration'],
  message: DEVICE_MESSAGE,
};
const DEV_GLOBAL = { name: '__DEV__', message: 'Pass a service from the entry point.' };
const DEVICE_GLOBALS = ['fetch', 'localStorage', 'navigator', 'WebSocket'].map((name) => ({
  name,
  message: DEVICE_MESSAGE,
}));

/** For one file, only the last of these configs applies. */
function restrictPackages(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [WORKSPACE_PACKAGES, ...patterns] }] },
  };
}

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'screenshots/', 'test-results/'] },
  js.configs.recommended,
  expoConfig,
  prettierConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These rules parse every imported package, and the resolver does not support `exports`.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: [
      '*.js',
      '**/*.cjs',
      '{backend,benchmarks,dev,e2e,integration,.ci}/**',
      'client/scripts/**',
      ...TEST_FILES,
    ],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.vitest } } },
  {
    files: ['client/**', 'common/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', DEV_GLOBAL],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="signDisplay"]', message: HERMES_MESSAGE },
        { selector: 'Property[key.name="notation"]', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['client/src/**'],
    ignores: [...TEST_FILES, 'client/src/services/**'],
    rules: { 'no-restricted-globals': ['error', DEV_GLOBAL, ...DEVICE_GLOBALS] },
  },
  {
    files: ['{client,backend,common}/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: fileURLToPath(new URL('.', import.meta.url)), zones: IMPORT_ZONES },
      ],
    },
  },
  restrictPackages(['{client,backend}/**'], []),
  restrictPackages(['client/src/**'], [DEVICE_PACKAGES, DEVICE_MODULES]),
  restrictPackages(['client/src/services/**'], []),
  restrictPackages(['client/src/{session,sync,database}/**'], [REACT_PACKAGES, DEVICE_PACKAGES]),
  restrictPackages(['common/**'], [REACT_PACKAGES, NODE_MODULES]),
]);

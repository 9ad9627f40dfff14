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

/** Returns a config in which `files` cannot import development code or the given directories. */
function restrictImports(files, forbiddenDirectories, forbiddenPackages = []) {
  const directoryPatterns = ['dev', 'test', ...forbiddenDirectories].map((name) => `(^|/)${name}/`);
  const patterns = [
    {
      regex: `^\\.(.*)(${directoryPatterns.join('|')})`,
      message: 'Imports go one way: see docs/architecture.md.',
    },
    {
      group: ['@tallybag/dev', ...forbiddenPackages],
      message: 'This layer cannot depend on that package.',
    },
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const UI_DIRECTORIES = ['screens', 'components', 'navigation'];
const NATIVE_PACKAGES = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*'];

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
    files: ['*.js', '**/*.cjs', '{backend,benchmarks,dev,e2e,integration,.ci}/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.vitest } } },
  {
    files: ['client/**', 'common/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass a service from the entry point.' },
      ],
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
  restrictImports(['client/**', 'backend/**'], []),
  restrictImports(['client/src/{screens,components,navigation}/**'], ['database', 'services']),
  restrictImports(['client/src/{hooks,store}/**'], UI_DIRECTORIES),
  restrictImports(['client/src/services/**'], [...UI_DIRECTORIES, 'hooks', 'store']),
  restrictImports(
    ['client/src/{database,sync}/**'],
    [...UI_DIRECTORIES, 'hooks', 'store'],
    NATIVE_PACKAGES,
  ),
  restrictImports(['common/**'], ['client', 'backend'], [...NATIVE_PACKAGES, 'node:*']),
  restrictImports(['backend/src/routes/**'], ['repositories']),
  restrictImports(['backend/src/{services,ai}/**'], ['routes']),
  restrictImports(['backend/src/repositories/**'], ['routes', 'services']),
]);

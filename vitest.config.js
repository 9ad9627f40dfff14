import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig } from 'vitest/config';
import { getMiddayTimeZone } from './integration/test/getMiddayTimeZone.js';
import { SlowFirstSequencer } from './integration/test/SlowFirstSequencer.js';

// Vitest runs the code that loads in plain Node. Jest runs the code that imports React Native.
const TEST_PATTERNS = [
  '{common,backend,dev,integration}/**/*.test.js',
  'client/src/{database,sync}/**/*.test.js',
];
// `vi.mock` needs an empty module cache, so a file that depends on it must be listed here.
const MODULE_MOCK_PATTERNS = [
  'backend/src/routes/accountRoutes.test.js',
  'integration/releases/later*.test.js',
];
const PROJECT_OPTIONS = {
  globals: true,
  env: { TZ: getMiddayTimeZone() },
  setupFiles: ['integration/test/setUpVitest.js'],
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

export default defineConfig({
  test: {
    // More workers would exceed PostgreSQL's default connection limit.
    maxWorkers: Math.min(4, availableParallelism()),
    sequence: { sequencer: SlowFirstSequencer },
    projects: [
      {
        test: {
          ...PROJECT_OPTIONS,
          name: 'shared',
          include: TEST_PATTERNS,
          exclude: [...defaultExclude, ...MODULE_MOCK_PATTERNS],
          // A worker loads each module, the catalog's indexes and the classifier once.
          isolate: false,
        },
      },
      { test: { ...PROJECT_OPTIONS, name: 'isolated', include: MODULE_MOCK_PATTERNS } },
    ],
  },
});

const { availableParallelism } = require('node:os');

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  'uuid',
  'marked',
  'country-to-currency',
  'react-error-boundary',
  '@lobehub',
];

// Otherwise `waitFor` advances the clock inside `act`, which outlasts an asynchronous expectation.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch,
    // Vitest runs these directories, which load in plain Node.
    testPathIgnorePatterns: ['<rootDir>/src/(database|sync)/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpJest.js'],
    // The clock starts at a fixed local time and advances at most 20 ms per turn of the event loop,
    // so a slow render expires no timer.
    fakeTimers: {
      enableGlobally: true,
      advanceTimers: true,
      now: Date.parse('2027-01-12T13:00'),
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      // Jest's resolver cannot match this package's two export patterns.
      '^chrono-node/en$': require.resolve('chrono-node/en'),
      // Metro bundles these from source; their compiled builds contain no worklets.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src/index.ts',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
    },
  };
}

module.exports = {
  maxWorkers: Math.min(4, availableParallelism()),
  // With a cold cache, the first test of a worker also compiles the modules that it loads.
  testTimeout: 300_000,
  projects: [
    createProject('ios', ['<rootDir>/src/**/*.test.js']),
    createProject('android', ['<rootDir>/src/**/*.acceptance.test.js']),
  ],
};

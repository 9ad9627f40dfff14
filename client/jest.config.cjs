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
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['<rootDir>/src/**/*.test.js']),
    createProject('android', ['<rootDir>/src/**/*.acceptance.test.js']),
  ],
};

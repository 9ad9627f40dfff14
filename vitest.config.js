import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// Vitest runs the code that loads in plain Node. Jest runs the code that imports React Native.
export default defineConfig({
  test: {
    globals: true,
    // More workers would exceed PostgreSQL's default connection limit.
    maxWorkers: Math.min(4, availableParallelism()),
    include: [
      '{common,backend,dev,integration}/**/*.test.js',
      'client/src/{database,sync}/**/*.test.js',
    ],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

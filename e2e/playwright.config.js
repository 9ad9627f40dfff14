import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getMiddayTimeZone } from '../integration/test/getMiddayTimeZone.js';
import { findChromium } from './support/findChromium.js';

// The workers, the backend and Chromium inherit this variable.
process.env.TZ = getMiddayTimeZone();

export default defineConfig({
  globalSetup: './support/globalSetup.js',
  outputDir: `../test-results/${process.env.E2E_OUTPUT_NAME ?? 'e2e'}`,
  reporter: 'list',
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: './journeys' },
    { name: 'screenshots', testDir: './screenshots' },
  ],
});

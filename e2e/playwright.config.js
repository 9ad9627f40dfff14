import { defineConfig } from '@playwright/test';
import { findChromium } from './support/findChromium.js';

export default defineConfig({
  globalSetup: './support/globalSetup.js',
  outputDir: `../test-results/${process.env.E2E_OUTPUT_NAME ?? 'e2e'}`,
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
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

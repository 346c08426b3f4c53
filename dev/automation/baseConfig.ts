import { availableParallelism } from 'node:os';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './chromium';

/** The workers share one login, and the server allows it 10 sign-ins in progress. */
const MAX_WORKER_COUNT = 6;

// Playwright empties its output directory at the start, so concurrent runs need one each.
process.env.E2E_RUN_ID ??= String(process.pid);

/** The Playwright settings that the tests and the screenshots share. */
export const baseConfig = defineConfig({
  globalSetup: path.join(__dirname, 'globalSetup.ts'),
  outputDir: path.resolve(__dirname, '../../test-results', process.env.E2E_RUN_ID),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: Math.min(Math.ceil(availableParallelism() / 2), MAX_WORKER_COUNT),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getLaunchOptions(),
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
  },
});

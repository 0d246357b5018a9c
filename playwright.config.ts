import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/scripts/chromium';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: Math.min(availableParallelism(), 4),
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { launchOptions: getChromiumOptions(), actionTimeout: 15_000 },
  projects: [
    { name: 'browser', testDir: 'test/browser', testMatch: '*.test.ts' },
    { name: 'screenshots', testDir: 'test/browser/tour', testMatch: 'screenshots.ts' },
    { name: 'bench', testDir: 'test/bench', testMatch: 'screens.ts', workers: 1, timeout: 600_000 },
  ],
});

import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {launchOptions, windowOf} from './support/browser';

export default defineConfig({
  testDir: 'tests',
  outputDir: 'test-results',
  workers: Math.min(availableParallelism(), 4),
  retries: process.env.CI ? 2 : 0,
  timeout: 180_000,
  expect: {timeout: 20_000},
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions,
    locale: 'en-GB',
    timezoneId: 'Asia/Shanghai',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Each test has a new profile, and would fetch the whole app again for it.
    serviceWorkers: 'block',
  },
  projects: [
    {name: 'phone', use: windowOf(390)},
    {name: 'desktop', use: windowOf(1280)},
  ],
});

import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/support/find-chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.flow.ts',
  globalSetup: './test/browser/global-setup.ts',
  // The first flow includes Metro's cold build of the app and its parsers.
  timeout: 900_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: process.env.IBID_DEV_URL,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
});

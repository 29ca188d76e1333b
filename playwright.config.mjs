import { defineConfig } from '@playwright/test';

import { CHROMIUM_OPTIONS } from './e2e/support/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.test.js',
  outputDir: 'output/e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: CHROMIUM_OPTIONS,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    screenshot: 'only-on-failure',
  },
});

import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config.mjs';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.screens.js',
  outputDir: '../../output/e2e',
  timeout: 300_000,
  projects: [
    { name: 'pt-BR', use: { locale: 'pt-BR' } },
    { name: 'en', use: { locale: 'en-US' } },
  ],
});

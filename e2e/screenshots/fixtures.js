import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { I18n } from 'i18n-js';

import { test as baseTest } from '../support/fixtures.js';

export const SCREENSHOT_DIRECTORY = path.join(import.meta.dirname, '../../output/screenshots');

const LOCALE_DIRECTORY = path.join(import.meta.dirname, '../../src/i18n/locales');
const LAYOUT_DELAY_MS = 350;

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } };

// The last variant is the one that the scenario continues in.
const VARIANTS = [
  { ...LARGE_PHONE, colorScheme: 'dark' },
  { ...SMALL_PHONE, colorScheme: 'dark' },
  { ...SMALL_PHONE, colorScheme: 'light' },
  { ...LARGE_PHONE, colorScheme: 'light' },
];

function loadTranslations(language) {
  const directory = path.join(LOCALE_DIRECTORY, language);
  const readNamespace = (fileName) => [
    path.parse(fileName).name,
    JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
  ];
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return Object.fromEntries(fileNames.map(readNamespace));
}

function rotateVariant({ viewport, insets, colorScheme }) {
  return {
    viewport: { width: viewport.height, height: viewport.width },
    insets: { left: insets.top, right: insets.top, bottom: insets.bottom / 2 },
    colorScheme,
  };
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern. */
export const test = baseTest.extend({
  /** The app's translator for the project's language. */
  async t({}, provide, { project }) {
    const i18n = new I18n(
      { [project.name]: loadTranslations(project.name) },
      { locale: project.name },
    );
    await provide((key, options) => i18n.t(key, options));
  },

  /** Saves the current screen in both themes and at both sizes. */
  async captureScreen({ page }, provide, { project }) {
    const devTools = await page.context().newCDPSession(page);
    await provide(async (name, { isLandscape = false } = {}) => {
      for (const { viewport, insets, colorScheme } of isLandscape
        ? VARIANTS.map(rotateVariant)
        : VARIANTS) {
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        const fileName = `${name}.${project.name}.${colorScheme}.${viewport.width}x${viewport.height}.png`;
        await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, 'app', fileName) });
      }
    });
  },
});

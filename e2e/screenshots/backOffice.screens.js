import path from 'node:path';

import { visitBackOfficePages } from '../support/backOfficePages.js';
import { SCREENSHOT_DIRECTORY, test } from './fixtures.js';

test('back office', async ({ page, server }, { project }) => {
  await visitBackOfficePages(page, server, async (name) => {
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      const fileName = `${name}.${project.name}.${colorScheme}.png`;
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, 'back-office', fileName),
        fullPage: true,
        animations: 'disabled',
      });
    }
  });
});

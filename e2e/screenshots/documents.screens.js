import path from 'node:path';

import { buildSampleDocuments, printPdf } from '../support/documents.js';
import { SCREENSHOT_DIRECTORY, test } from './fixtures.js';

test('documents', async ({ page }, { project }) => {
  for (const [name, html] of Object.entries(buildSampleDocuments(project.name))) {
    await page.setContent(html);
    await printPdf(
      page,
      path.join(SCREENSHOT_DIRECTORY, 'documents', `${name}.${project.name}.pdf`),
    );
  }
});

import { LANGUAGES } from '@soleira/domain';

import { buildSampleDocuments, listPageSizes, printPdf } from './support/documents.js';
import { expect, test } from './support/fixtures.js';

for (const language of LANGUAGES) {
  test(`a comparison of 3 plans for 11 people is one A4 page in ${language}`, async ({ page }) => {
    await page.setContent(buildSampleDocuments(language).comparison);

    const pdf = await printPdf(page);

    expect(listPageSizes(pdf)).toEqual(['595x842']);
  });
}

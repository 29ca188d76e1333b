import { AxeBuilder } from '@axe-core/playwright';

import { visitBackOfficePages } from './support/backOfficePages.js';
import { expect, test } from './support/fixtures.js';

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious in the ${colorScheme} back office`, async ({ page, server }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    const findings = [];

    await visitBackOfficePages(page, server, async (name) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const seriousViolations = violations.filter(({ impact }) =>
        ['serious', 'critical'].includes(impact),
      );
      findings.push(
        ...seriousViolations.map(({ id, nodes }) => `${name}: ${id} at ${nodes[0].target}`),
      );
    });

    expect(findings).toEqual([]);
  });
}

test('no back-office page or table scrolls sideways at 1024 px', async ({ page, server }) => {
  test.slow();
  // Portuguese has the longer texts.
  await page.goto(`${server.url}/admin?language=pt-BR`);
  const overflowingPages = [];

  await visitBackOfficePages(page, server, async (name) => {
    await page.setViewportSize({ width: 1024, height: 768 });
    const hasOverflow = await page
      .locator('html, .table-scroll')
      .evaluateAll((elements) =>
        elements.some((element) => element.scrollWidth > element.clientWidth),
      );
    if (hasOverflow) overflowingPages.push(name);
  });

  expect(overflowingPages).toEqual([]);
});

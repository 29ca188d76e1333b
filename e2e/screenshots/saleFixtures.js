import { signIn } from '../support/signIn.js';
import { test as baseTest } from './fixtures.js';

export const test = baseTest.extend({
  async captureScreen({ page, captureScreen }, provide) {
    await provide(async (name, options) => {
      await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
      await captureScreen(name, options);
    });
  },

  async sales({ page, openApp, t }, provide) {
    const clickButton = (name) => page.getByRole('button', { name }).last().click();
    const clickOption = (name) => page.getByRole('radio', { name, exact: true }).click();
    await provide({
      clickButton,
      clickOption,
      async openList(account) {
        await openApp();
        await signIn(page, account);
        await page.getByRole('tab', { name: t('common.tabs.sales') }).click();
      },
      /** Waits until the toast has appeared and disappeared. */
      async waitForToast(text) {
        await page.getByText(text).waitFor();
        await page.getByText(text).waitFor({ state: 'hidden' });
      },
      openSale: (text) => page.getByRole('button', { name: text }).first().click(),
      scrollTo: (text) =>
        page
          .getByText(text, { exact: true })
          .last()
          .evaluate((element) => element.scrollIntoView()),
    });
  },
});

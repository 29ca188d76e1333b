import { DEV_ACCOUNTS } from '../dev/server/accounts.mjs';
import { importFlatPrice, signInToBackOffice, submitFormOf } from './support/backOffice.js';
import { expect, test as baseTest } from './support/fixtures.js';
import { registerClient, saveForm, openClient } from './support/flows/clients.js';
import { openSyncCenter, waitForSync } from './support/flows/home.js';
import { signContract } from './support/flows/sales.js';
import {
  comparePlans,
  getPlanCard,
  proposePlan,
  startSimulation,
} from './support/flows/simulation.js';
import { restartApp, signIn } from './support/signIn.js';

const CLIENT_NAME = 'Zuleica Prado';

const test = baseTest.extend({
  /** A clerk's signed-in desktop browser, which stays online when the phone goes offline. */
  async officePage({ browser, server }, provide) {
    const context = await browser.newContext({ viewport: { width: 1440, height: 900 } });
    const officePage = await context.newPage();
    await signInToBackOffice(officePage, server);
    await provide(officePage);
    await context.close();
  },
});

async function openOfficeRecord(officePage, sectionName) {
  await officePage
    .getByRole('navigation')
    .getByRole('link', { name: sectionName, exact: true })
    .click();
  await officePage.getByLabel('Search', { exact: true }).fill(CLIENT_NAME);
  await officePage.keyboard.press('Enter');
  await officePage.waitForURL(/Zuleica/);
  await officePage.getByRole('link', { name: CLIENT_NAME }).click();
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await signIn(page, DEV_ACCOUNTS.newRep);
  await waitForSync(page);
  await registerClient(page, { name: CLIENT_NAME });
});

test('a published price reaches the phone and outdates its simulation', async ({
  page,
  officePage,
  server,
}) => {
  await startSimulation(page);
  await comparePlans(page, 'Vida Plena');
  await page.getByRole('button', { name: 'Save simulation' }).click();

  await importFlatPrice(officePage, server, '777,70');
  await officePage.getByRole('link', { name: 'Review and publish' }).click();
  await officePage.getByRole('button', { name: 'Publish', exact: true }).click();
  await restartApp(page);
  await openClient(page, CLIENT_NAME);

  await expect(page.getByText('Outdated')).toBeVisible();
  await startSimulation(page);
  await expect(getPlanCard(page, 'Vida Plena')).toContainText('777,70');
});

test("the rep sees the back office's reason for a rejection", async ({ page, officePage }) => {
  const reason = 'The signature differs from the ID card.';
  await proposePlan(page);
  await signContract(page);
  await page.getByText(/\d{4}-\d{8}/).waitFor();

  await openOfficeRecord(officePage, 'Sales');
  await officePage.getByRole('button', { name: 'Reject', exact: true }).click();
  await officePage.getByLabel('Reason for rejection').fill(reason);
  await submitFormOf(officePage, 'reason');
  await restartApp(page);
  await page.getByRole('button', { name: new RegExp(`${CLIENT_NAME}.*Rejected`) }).click();

  await expect(page.getByRole('alert')).toContainText(reason);
});

test('a client edited in the back office and offline shows a conflict', async ({
  page,
  officePage,
}) => {
  await expect(page.getByText('Pending', { exact: true })).toHaveCount(0);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: /^Edit/ }).click();
  await page.getByRole('textbox', { name: 'Phone' }).fill('19900000177');
  await saveForm(page);
  await openOfficeRecord(officePage, 'Clients');
  await officePage.getByRole('link', { name: 'Edit' }).click();
  await officePage.locator('[name=phone]').fill('19900000123');
  await submitFormOf(officePage, 'phone');

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await openSyncCenter(page);

  await expect(page.getByRole('button', { name: 'Keep mine' })).toBeVisible();
  await expect(page.getByText('(19) 90000-0177')).toBeVisible();
  await expect(page.getByText('(19) 90000-0123')).toBeVisible();
});

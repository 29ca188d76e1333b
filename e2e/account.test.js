import { DEV_ACCOUNTS } from '../dev/server/accounts.mjs';
import { submitFormOf } from './support/backOffice.js';
import { expect, test } from './support/fixtures.js';
import { openClientsTab } from './support/flows/clients.js';
import { waitForSync } from './support/flows/home.js';
import { signIn, submitCredentials } from './support/signIn.js';

const NEW_PASSWORD = 'uma senha bem nova';

function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

async function setPasswordFromMail(page, server) {
  const { messages } = server.context.mailer;
  await expect.poll(() => messages.length).toBe(1);
  const mailPage = await page.context().newPage();
  await mailPage.goto(messages[0].text.match(/http\S+/)[0]);
  await mailPage.locator('[name=password]').fill(NEW_PASSWORD);
  await mailPage.locator('[name=confirmation]').fill(NEW_PASSWORD);
  await submitFormOf(mailPage, 'password');
  await mailPage.close();
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await signIn(page, DEV_ACCOUNTS.rep);
  await waitForSync(page);
});

test('a rep without PIN and password gets back in by mail', async ({ page, server }) => {
  await page.reload();
  await clickButton(page, 'Forgot PIN');
  await clickButton(page, 'Forgot your password?');
  await clickButton(page, 'Send link');
  await setPasswordFromMail(page, server);
  await page.reload();
  await page.getByText('Your session has ended').waitFor();

  await submitCredentials(page, { ...DEV_ACCOUNTS.rep, password: NEW_PASSWORD });

  await expect(page.getByText('Create your PIN')).toBeVisible();
});

test("the next user of a phone sees none of the first one's clients", async ({ page }) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, 'Sign out');
  await clickButton(page, 'Sign out of this phone');

  await signIn(page, DEV_ACCOUNTS.newRep);
  await waitForSync(page);
  await openClientsTab(page);

  await expect(page.getByText('No clients yet — add your first')).toBeVisible();
});

import { DEV_ACCOUNTS } from '../dev/server/accounts.mjs';
import { expect, test } from './support/fixtures.js';
import {
  acceptTerms,
  confirmSignature,
  drawSignature,
  generateProposal,
  getSignatureArea,
  openTerms,
} from './support/flows/sales.js';
import { signIn } from './support/signIn.js';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await signIn(page, DEV_ACCOUNTS.rep);
  await page.getByRole('tab', { name: 'Sales' }).click();
  await page.getByRole('button', { name: /a month.*Draft/ }).click();
  await page.getByRole('button', { name: 'Continue sale' }).click();
  await generateProposal(page);
  await openTerms(page);
  await page.setViewportSize({ width: 844, height: 390 });
  await acceptTerms(page);
});

test('Clear removes the ink from the canvas', async ({ page }) => {
  // The toast lies over the canvas and would be part of the blank image.
  await page.getByText('The proposal is ready to sign').waitFor({ state: 'hidden' });
  const blankImage = await getSignatureArea(page).screenshot();
  const isBlank = async () => blankImage.equals(await getSignatureArea(page).screenshot());
  await drawSignature(page);
  await expect.poll(isBlank).toBe(false);

  await page.getByRole('button', { name: 'Clear' }).click();

  await expect.poll(isBlank).toBe(true);
});

test('the drawn signature is embedded in the contract', async ({ page }) => {
  await drawSignature(page);
  await confirmSignature(page);

  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Preview contract' }).click();

  const signatureImage = (await popupPromise).getByRole('img', { name: /signature/i });
  await expect(signatureImage).toHaveJSProperty('naturalWidth', 900);
});

test('the Sign button stays visible in a split-screen window', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 380 });

  await expect(page.getByRole('button', { name: 'Sign contract' })).toBeInViewport({ ratio: 1 });
});

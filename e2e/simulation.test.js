import { DEV_ACCOUNTS } from '../dev/server/accounts.mjs';
import { countTaps } from './support/countTaps.js';
import { expect, test } from './support/fixtures.js';
import { openClient } from './support/flows/clients.js';
import { enterAges, getPlanCard, proposePlan } from './support/flows/simulation.js';
import { signIn } from './support/signIn.js';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await signIn(page, DEV_ACCOUNTS.rep);
});

test('prices for a family of three are at most 5 taps from Home', async ({ page }) => {
  const tapCount = await countTaps(page, async () => {
    await page.getByRole('button', { name: 'Simulate', exact: true }).click();
    await enterAges(page, [38, 41, 7]);
  });

  await expect(getPlanCard(page, 'Consulta Já')).toContainText('556,48');
  await expect(getPlanCard(page, 'Consulta Já')).toBeInViewport();
  expect(tapCount).toBeLessThanOrEqual(5);
});

test('a draft proposal is 4 taps from Client detail', async ({ page }) => {
  await openClient(page, 'Adriana Furtado');

  const tapCount = await countTaps(page, () => proposePlan(page, 'Consulta Já'));

  await expect(page.getByRole('heading', { name: 'Proposal', exact: true })).toBeVisible();
  expect(tapCount).toBe(4);
});

import { DEV_ACCOUNTS } from '../dev/server/accounts.mjs';
import { countTaps } from './support/countTaps.js';
import { expect, test } from './support/fixtures.js';
import { openClient } from './support/flows/clients.js';
import { signContract } from './support/flows/sales.js';
import { proposePlan } from './support/flows/simulation.js';
import { signIn } from './support/signIn.js';

const SIGNATURE_STROKE_COUNT = 1;

test('a signed contract is at most 8 taps from Client detail', async ({ page, openApp }) => {
  await openApp();
  await signIn(page, DEV_ACCOUNTS.rep);
  await openClient(page, 'Débora Macedo');

  const touchCount = await countTaps(page, async () => {
    await proposePlan(page);
    await signContract(page);
  });

  expect(touchCount - SIGNATURE_STROKE_COUNT).toBeLessThanOrEqual(8);
});

import { DEV_ACCOUNTS } from '../../dev/server/accounts.mjs';
import { waitForSync } from '../support/flows/home.js';
import { signIn } from '../support/signIn.js';
import { test } from './fixtures.js';

test("a rep's Home and follow-ups", async ({ page, openApp, captureScreen, t }) => {
  await openApp();
  await signIn(page, DEV_ACCOUNTS.rep);
  await waitForSync(page);
  await captureScreen('home-decisions');

  await page.getByRole('button', { name: t('home.decisions.markSeen') }).click();
  await page.context().setOffline(true);
  await captureScreen('home-offline');

  await page.getByRole('button', { name: t('home.followUps.seeAll', { count: 4 }) }).click();
  await captureScreen('follow-ups');
});

test('an empty follow-up group', async ({ page, openApp, captureScreen, t }) => {
  await openApp();
  await signIn(page, DEV_ACCOUNTS.teammate);
  await page.getByRole('button', { name: t('home.followUps.seeAll', { count: 1 }) }).click();
  await page.getByRole('radio', { name: t('home.followUps.groups.overdue', { count: 0 }) }).click();
  await captureScreen('follow-ups-empty');
});

test("a new rep's Home", async ({ page, server, openApp, captureScreen, t }) => {
  await page.route('**/changes*', (route) => route.abort());
  await openApp();
  await signIn(page, DEV_ACCOUNTS.newRep);
  await page.getByText(t('home.firstSync.interrupted.title')).waitFor();
  await captureScreen('home-first-sync-interrupted');

  await page.unrouteAll();
  server.setMode('slow');
  await page.getByRole('button', { name: t('common.actions.syncNow'), exact: true }).click();
  await captureScreen('home-first-sync');

  server.setMode('normal');
  await waitForSync(page);
  await captureScreen('home-first-steps');
});

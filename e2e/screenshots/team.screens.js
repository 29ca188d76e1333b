import { DEV_ACCOUNTS } from '../../dev/server/accounts.mjs';
import { findUserByEmail } from '../../server/src/repositories/users.js';
import { deactivateAccount } from '../../server/src/services/backOffice/accounts.js';
import { waitForSync } from '../support/flows/home.js';
import { signIn } from '../support/signIn.js';
import { test } from './fixtures.js';

test("a supervisor's Home and team", async ({ page, openApp, captureScreen, t }) => {
  const clickButton = (name) => page.getByRole('button', { name }).click();
  await openApp();
  await signIn(page, DEV_ACCOUNTS.supervisor);
  await waitForSync(page);
  await captureScreen('home-supervisor');

  await clickButton(t('team.title'));
  await page.getByRole('button', { name: DEV_ACCOUNTS.rep.name }).waitFor();
  await captureScreen('team');

  await clickButton(t('team.idle.definition'));
  await captureScreen('team-idle-proposals');

  await clickButton(new RegExp(`^${t('common.actions.back')}$`));
  await clickButton(DEV_ACCOUNTS.teammate.name);
  await page.getByRole('button', { name: t('team.reassign.action') }).waitFor();
  await captureScreen('team-member');

  await clickButton(t('team.reassign.action'));
  await captureScreen('team-reassign');

  await clickButton(DEV_ACCOUNTS.newRep.name);
  await captureScreen('team-reassign-confirmation');
});

test('a team offline, with a deactivated rep', async ({
  page,
  server,
  openApp,
  captureScreen,
  t,
}) => {
  const { context } = server;
  const [admin, rep] = [DEV_ACCOUNTS.admin, DEV_ACCOUNTS.rep].map(({ email }) =>
    findUserByEmail(context.database, email),
  );
  deactivateAccount(context, admin, rep.id);
  await openApp();
  await signIn(page, DEV_ACCOUNTS.supervisor);
  await waitForSync(page);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: t('team.title') }).click();
  await page.getByText(t('team.deactivated')).waitFor();
  await captureScreen('team-offline');
});

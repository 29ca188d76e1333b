import { DEV_ACCOUNTS } from '../../dev/server/accounts.mjs';
import { findUserById } from '../../server/src/repositories/users.js';
import {
  applyOperation,
  buildDeleteOperation,
  updateRecord,
} from '../../server/test/support/operations.js';
import { logContact, openClient, registerClient, saveForm } from '../support/flows/clients.js';
import { openSyncCenter, waitForSync } from '../support/flows/home.js';
import { acceptTerms, confirmSignature, drawSignature, openTerms } from '../support/flows/sales.js';
import { signIn } from '../support/signIn.js';
import { test } from './fixtures.js';

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

/** Returns the seeded rep's latest proposal, with its client and owner. */
function findLatestProposal({ database }) {
  const sale = database
    .prepare(
      `SELECT * FROM sales WHERE status = 'proposal'
         AND ownerId = (SELECT id FROM users WHERE email = ?) ORDER BY createdAt DESC`,
    )
    .get(DEV_ACCOUNTS.rep.email);
  const client = database.prepare('SELECT * FROM clients WHERE id = ?').get(sale.clientId);
  return { sale, client, owner: findUserById(database, sale.ownerId) };
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await signIn(page, DEV_ACCOUNTS.rep);
  await waitForSync(page);
});

test('queued and refused items', async ({ page, server, captureScreen, t }) => {
  await openSyncCenter(page);
  await captureScreen('sync-empty');

  await clickButton(page, t('common.actions.back'));
  await page.context().setOffline(true);
  await registerClient(page, {
    name: 'Maria Aparecida de Albuquerque Cavalcanti dos Santos Valadão',
  });
  await logContact(page);
  await clickButton(page, t('common.actions.back'));
  await openSyncCenter(page);
  await captureScreen('sync-offline');

  server.setMode('failing');
  await page.context().setOffline(false);
  await page.getByText(t('errors.internal_error')).waitFor();
  await captureScreen('sync-backoff');

  for (let attempt = 2; attempt <= 5; attempt++) {
    await clickButton(page, t('common.actions.syncNow'));
  }
  await page.getByText(t('sync.failure.attemptCount', { count: 5 })).waitFor();
  await captureScreen('sync-failed');

  server.setMode('refusing');
  await clickButton(page, t('common.actions.syncNow'));
  await page.getByRole('button', { name: t('sync.failure.correct') }).waitFor();
  await captureScreen('sync-refused');

  await clickButton(page, t('common.actions.discard'));
  await captureScreen('sync-discard');
});

test('a conflict and a superseded contract', async ({ page, server, captureScreen, t }) => {
  const { sale, client, owner } = findLatestProposal(server.context);
  await page.route(`${server.url}/**`, (route) => route.abort());
  await openClient(page, client.name);
  await page.getByRole('button', { name: t('common.status.proposal') }).click();
  await clickButton(page, t('sales.detail.continue'));
  await openTerms(page);
  await acceptTerms(page);
  await drawSignature(page);
  await confirmSignature(page);
  await clickButton(page, t('common.actions.done'));
  await clickButton(page, t('common.actions.edit'));
  await page.getByRole('textbox', { name: t('common.fields.phone') }).fill('11900000177');
  await saveForm(page);
  await clickButton(page, t('common.actions.back'));
  updateRecord(server.context, owner, 'client', client, {
    phone: '11900000123',
    complement: 'Casa 2',
  });
  updateRecord(server.context, owner, 'sale', sale, { status: 'cancelled' });

  await page.unrouteAll();
  await openSyncCenter(page);
  await clickButton(page, t('common.actions.syncNow'));
  await waitForSync(page);
  await page.getByRole('button', { name: t('sync.catalog.refresh') }).scrollIntoViewIfNeeded();
  await captureScreen('sync-conflict');

  await clickButton(page, t('common.actions.back'));
  await captureScreen('home-sync-problems');

  await openSyncCenter(page);
  await clickButton(page, t('sync.conflict.choose.server'));
  await page.getByText(t('sync.conflict.changedOnBoth')).waitFor({ state: 'detached' });
  await captureScreen('sync-contract');
});

test('a client deleted on the server', async ({ page, server, captureScreen, t }) => {
  const { client, owner } = findLatestProposal(server.context);
  await openClient(page, client.name);
  await clickButton(page, t('common.actions.edit'));
  await page.getByRole('textbox', { name: t('common.fields.phone') }).fill('11900000177');
  applyOperation(server.context, owner, buildDeleteOperation('client', client));
  await saveForm(page);
  await clickButton(page, t('common.actions.back'));
  await openSyncCenter(page);
  await page.getByText(t('sync.conflict.deletedOnServer')).waitFor();
  await captureScreen('sync-conflict-deleted');
});

import { DEV_ACCOUNTS } from '../../dev/server/accounts.mjs';
import { buildSale, buildSaleSnapshot } from '../../domain/test/builders.js';
import { getCurrentCatalog } from '../../server/src/repositories/catalogVersions.js';
import { insertClient, insertSubmittedSale } from '../../server/test/support/operations.js';
import { approveAllSales, findUser, LONG_NAME } from '../support/serverRecords.js';
import { test } from './saleFixtures.js';

function insertMispricedSale(server) {
  const { context } = server;
  const user = findUser(server, 'rep');
  const client = insertClient(context, user, { name: LONG_NAME });
  const sale = buildSale({ clientId: client.id, planId: 'plan-5' });
  const snapshot = buildSaleSnapshot({
    client,
    sale,
    catalog: getCurrentCatalog(context.database),
  });
  insertSubmittedSale(context, user, {
    client,
    sale,
    snapshot: { ...snapshot, monthlyTotalCents: 29900 },
    signedAt: new Date().toISOString(),
  });
}

test("supervisor's decisions", async ({ page, server, sales, captureScreen, t }) => {
  insertMispricedSale(server);
  await sales.openList(DEV_ACCOUNTS.supervisor);
  await captureScreen('sales-list-supervisor');
  await sales.clickButton(t('sales.queue.oldest', { time: '' }));
  await captureScreen('decision-queue');
  await sales.openSale(LONG_NAME);
  await page.getByText(t('sales.review.signedTotal')).waitFor();
  await captureScreen('sale-review-flagged');
  await sales.clickButton(t('sales.review.reject'));
  await sales.clickButton(t('sales.review.confirmReject'));
  await captureScreen('sale-review-reject');
  await page.getByLabel(t('sales.detail.rejectReason')).fill('O total não confere.');
  await sales.clickButton(t('sales.review.confirmReject'));
  await sales.waitForToast(t('common.statusChange.rejected'));
  await sales.clickButton(t('common.actions.back'));
  await sales.openSale(t('common.status.submitted'));
  await captureScreen('sale-review');
  await sales.clickButton(t('sales.review.approve'));
  await captureScreen('sale-review-approve');
  await sales.clickButton(t('common.actions.cancel'));
  await page.context().setOffline(true);
  await captureScreen('sale-review-offline');

  approveAllSales(server);
  await page.context().setOffline(false);
  await page.getByText(t('sales.detail.awaitingDecision')).last().waitFor({ state: 'hidden' });
  await captureScreen('sale-approved');
  await sales.clickButton(t('common.actions.back'));
  await page.getByText(t('sales.queue.empty.title')).waitFor();
  await captureScreen('decision-queue-empty');
});

test("supervisor's own sale", async ({ server, sales, captureScreen }) => {
  const user = findUser(server, 'supervisor');
  const client = insertClient(server.context, user);
  const sale = buildSale({ clientId: client.id, planId: 'plan-5' });
  insertSubmittedSale(server.context, user, { client, sale, signedAt: new Date().toISOString() });
  await sales.openList(DEV_ACCOUNTS.supervisor);
  await sales.openSale(client.name);
  await captureScreen('sale-review-own');
});

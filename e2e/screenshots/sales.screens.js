import { DEV_ACCOUNTS } from '../../dev/server/accounts.mjs';
import { buildSale } from '../../domain/test/builders.js';
import { insertClient, insertRecord } from '../../server/test/support/operations.js';
import {
  findUser,
  insertLargeProposal,
  LONG_NAME,
  publishScaledPrices,
  republishCatalog,
} from '../support/serverRecords.js';
import { test } from './saleFixtures.js';

test('sales list', async ({ page, sales, captureScreen, t }) => {
  await sales.openList(DEV_ACCOUNTS.rep);
  await captureScreen('sales-list');
  await sales.clickButton(t('sales.period.title'));
  await captureScreen('sales-list-periods');
  await sales.clickOption(t('sales.period.custom'));
  await captureScreen('sales-list-date-range');
  await sales.clickButton(t('sales.period.apply'));
  await page.getByRole('searchbox').fill('zzz');
  await page.context().setOffline(true);
  await captureScreen('sales-list-no-results');
});

test('empty sales list', async ({ sales, captureScreen }) => {
  await sales.openList(DEV_ACCOUNTS.newRep);
  await captureScreen('sales-list-empty');
});

test('rejected sale', async ({ page, sales, captureScreen, t }) => {
  await sales.openList(DEV_ACCOUNTS.rep);
  await sales.openSale(t('common.status.rejected'));
  await page.getByLabel(t('sales.documents.contract.preview')).waitFor();
  await captureScreen('sale-rejected');
  await page.context().setOffline(true);
  await sales.clickButton(t('sales.detail.proposeAgain'));
  await captureScreen('proposal-correction');
  await sales.clickButton(t('common.actions.back'));
  await sales.clickButton(t('sales.detail.replacementSale'));
  await captureScreen('sale-pending');
});

test('proposal for a large family', async ({ server, sales, captureScreen, t }) => {
  insertLargeProposal(server);
  publishScaledPrices(server, 1.08);
  await sales.openList(DEV_ACCOUNTS.rep);
  await sales.openSale(LONG_NAME);
  await captureScreen('sale-outdated');
  await sales.clickButton(t('sales.detail.continue'));
  await captureScreen('proposal-outdated');
  await sales.scrollTo(t('sales.monthlyTotal'));
  await captureScreen('proposal-band-change');
});

test('proposal without a price', async ({ server, sales, captureScreen, t }) => {
  insertLargeProposal(server);
  republishCatalog(server, ({ priceBands }) => ({
    priceBands: priceBands.filter(({ minAge }) => minAge > 0),
  }));
  await sales.openList(DEV_ACCOUNTS.rep);
  await sales.openSale(LONG_NAME);
  await sales.clickButton(t('sales.detail.continue'));
  await captureScreen('proposal-unpriced');
});

test('contract that is not on the phone', async ({ page, sales, captureScreen, t }) => {
  await page.route('**/sales/*/document', (route) => route.abort());
  await sales.openList(DEV_ACCOUNTS.rep);
  await sales.openSale(t('common.status.approved'));
  await captureScreen('sale-contract-missing');
});

test('draft whose start date has passed', async ({ server, sales, captureScreen, t }) => {
  const user = findUser(server, 'newRep');
  const { id: clientId } = insertClient(server.context, user);
  const sale = buildSale({ clientId, planId: 'plan-5', startDate: '2026-12-01' });
  insertRecord(server.context, user, 'sale', sale);
  await sales.openList(DEV_ACCOUNTS.newRep);
  await sales.openSale(sale.planName);
  await sales.clickButton(t('sales.detail.continue'));
  await captureScreen('proposal-start-date-past');
  await sales.clickButton(t('common.actions.back'));
  await sales.clickButton(t('sales.cancel.action'));
  await captureScreen('sale-cancel');
  await sales.clickButton(t('sales.cancel.action'));
  await captureScreen('sale-cancelled');
});

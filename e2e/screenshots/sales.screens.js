import { addCalendarDays, getBirthday, toCalendarDate } from '@soleira/domain';

import { DEV_ACCOUNTS } from '../../dev/server/accounts.mjs';
import { seedSale } from '../../dev/server/seed/seedSale.mjs';
import { buildDependent, buildSale, buildSaleSnapshot } from '../../domain/test/builders.js';
import { getCurrentCatalog } from '../../server/src/repositories/catalogVersions.js';
import { findUserByEmail } from '../../server/src/repositories/users.js';
import { publishCatalog } from '../../server/src/services/catalog/publish.js';
import {
  insertClient,
  insertRecord,
  insertSubmittedSale,
} from '../../server/test/support/operations.js';
import {
  acceptTerms,
  confirmSignature,
  drawSignature,
  generateProposal,
  openTerms,
} from '../support/flows/sales.js';
import { signIn } from '../support/signIn.js';
import { test as baseTest } from './fixtures.js';

const LONG_NAME = 'Maria Aparecida de Albuquerque Vasconcelos Figueiredo Júnior';

const test = baseTest.extend({
  async captureScreen({ page, captureScreen }, provide) {
    await provide(async (name, options) => {
      await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
      await captureScreen(name, options);
    });
  },

  async sales({ page, openApp, t }, provide) {
    const clickButton = (name) => page.getByRole('button', { name }).last().click();
    const clickOption = (name) => page.getByRole('radio', { name, exact: true }).click();
    await provide({
      clickButton,
      clickOption,
      async openList(account) {
        await openApp();
        await signIn(page, account);
        await page.getByRole('tab', { name: t('common.tabs.sales') }).click();
      },
      openSale: (text) => page.getByRole('button', { name: text }).first().click(),
      scrollTo: (text) =>
        page
          .getByText(text, { exact: true })
          .last()
          .evaluate((element) => element.scrollIntoView()),
    });
  },
});

function findAccountUser({ database }, accountName) {
  return findUserByEmail(database, DEV_ACCOUNTS[accountName].email);
}

/** A proposal for 11 people, one of whom changes age band in a month. */
function insertLargeProposal({ context }) {
  const user = findAccountUser(context, 'rep');
  const client = insertClient(context, user, { name: LONG_NAME });
  const nextMonth = addCalendarDays(toCalendarDate(new Date()), 30);
  const names = 'Ana Bento Clara Davi Elisa Felipe Gabi Heitor Iara João'.split(' ');
  const dependents = names.map((name, index) =>
    buildDependent({
      clientId: client.id,
      name: `${name} Figueiredo`,
      birthDate: getBirthday(nextMonth, index - 19),
      taxId: '52998224725',
    }),
  );
  for (const dependent of dependents) insertRecord(context, user, 'dependent', dependent);
  seedSale(
    { ...context, clock: { ...context.clock, advance() {} } },
    {
      user,
      catalog: getCurrentCatalog(context.database),
      family: { client, dependents, region: 'campinas' },
      status: 'proposal',
    },
  );
}

function insertMispricedSale({ context }) {
  const user = findAccountUser(context, 'rep');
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

function republishCatalog({ context }, changeBands) {
  const catalog = getCurrentCatalog(context.database);
  publishCatalog(context, null, { ...catalog, priceBands: changeBands(catalog.priceBands) });
}

function raisePrices(bands) {
  return bands.map((band) => ({ ...band, monthlyCents: band.monthlyCents + 1500 }));
}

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

test('draft to numbered contract', async ({ page, sales, captureScreen, t }) => {
  await sales.openList(DEV_ACCOUNTS.rep);
  await sales.openSale(t('common.status.draft'));
  await captureScreen('sale-draft');
  await page.context().setOffline(true);
  await sales.clickButton(t('sales.detail.continue'));
  await captureScreen('proposal-draft');
  await sales.clickButton(t('common.fields.paymentDay'));
  await captureScreen('proposal-payment-day');
  await sales.clickOption(t('sales.paymentDay', { day: 5 }));
  await generateProposal(page);
  await page.getByText(t('sales.proposal.generated')).waitFor();
  await page.getByText(t('sales.proposal.generated')).waitFor({ state: 'hidden' });
  await captureScreen('proposal');
  await openTerms(page);
  await captureScreen('proposal-terms');

  await acceptTerms(page);
  await sales.clickButton(t('sales.signature.sign'));
  await captureScreen('signature-required', { isLandscape: true });
  await drawSignature(page);
  await captureScreen('signature', { isLandscape: true });
  await sales.clickButton(t('common.actions.close'));
  await captureScreen('signature-discard', { isLandscape: true });
  await sales.clickButton(t('sales.signature.discard.keep'));
  await confirmSignature(page);
  await captureScreen('signed-offline');
  await page.context().setOffline(false);
  await page.getByText(t('sales.signed.submitted.title')).waitFor();
  await captureScreen('signed-numbered');
  await sales.clickButton(t('sales.viewSale'));
  await captureScreen('sale-submitted');
  await sales.scrollTo(t('sales.detail.signature'));
  await captureScreen('sale-submitted-contract');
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
  republishCatalog(server, raisePrices);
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
  republishCatalog(server, (bands) => bands.filter(({ minAge }) => minAge > 0));
  await sales.openList(DEV_ACCOUNTS.rep);
  await sales.openSale(LONG_NAME);
  await sales.clickButton(t('sales.detail.continue'));
  await captureScreen('proposal-unpriced');
});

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
  await sales.clickButton(t('common.actions.close'));
  await sales.clickButton(t('common.actions.back'));
  await sales.openSale(t('common.status.submitted'));
  await captureScreen('sale-review');
  await page.context().setOffline(true);
  await captureScreen('sale-review-offline');
});

test('contract that is not on the phone', async ({ page, sales, captureScreen, t }) => {
  await page.route('**/sales/*/document', (route) => route.abort());
  await sales.openList(DEV_ACCOUNTS.rep);
  await sales.openSale(t('common.status.approved'));
  await captureScreen('sale-contract-missing');
});

test('draft whose start date has passed', async ({ server, sales, captureScreen, t }) => {
  const user = findAccountUser(server.context, 'newRep');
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

test("supervisor's own sale", async ({ server, sales, captureScreen }) => {
  const user = findAccountUser(server.context, 'supervisor');
  const client = insertClient(server.context, user);
  const sale = buildSale({ clientId: client.id, planId: 'plan-5' });
  insertSubmittedSale(server.context, user, { client, sale, signedAt: new Date().toISOString() });
  await sales.openList(DEV_ACCOUNTS.supervisor);
  await sales.openSale(client.name);
  await captureScreen('sale-review-own');
});

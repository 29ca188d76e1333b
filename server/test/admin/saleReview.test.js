import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatVerificationCode } from '@soleira/domain';
import {
  buildCatalog,
  buildPlan,
  buildPriceBands,
  buildSale,
  buildSaleSnapshot,
  SIGNATURE_PNG_BASE64,
} from '../../../domain/test/builders.js';
import { publishCatalog } from '../../src/services/catalog/publish.js';
import { decideSale } from '../../src/services/sales.js';
import { insertClient, insertRecord, insertSubmittedSale } from '../support/operations.js';
import { openBackOffice } from './browser.js';

const STATUS_CHIP = '.page-header .chip';

async function openBackOfficeWithSale() {
  const backOffice = await openBackOffice();
  const sale = insertSubmittedSale(backOffice.context, backOffice.users.rep);
  return { ...backOffice, sale, saleUrl: `/admin/sales/${sale.id}` };
}

function buildFlatPrices(monthlyCents) {
  return buildPriceBands().map((band) => ({ ...band, monthlyCents }));
}

function insertMispricedSale({ context, users, catalog }) {
  return insertSubmittedSale(context, users.rep, {
    catalog: { ...catalog, priceBands: buildFlatPrices(100) },
  });
}

test("adds an approval to the timeline under the admin's name", async () => {
  const { browser, saleUrl } = await openBackOfficeWithSale();

  const page = await browser.submit(`${saleUrl}/decision`, { decision: 'approve' });

  assert.deepEqual(page.listTexts('.timeline li'), [
    'Submitted 19 Jan 2027, 12:00 · Renata Campos',
    'Approved 19 Jan 2027, 12:00 · Alice Duarte',
  ]);
});

test('rejects a sale with a reason', async () => {
  const { browser, saleUrl } = await openBackOfficeWithSale();

  const page = await browser.submit(`${saleUrl}/decision`, {
    decision: 'reject',
    reason: 'Wrong CPF',
  });

  assert.equal(page.getText(STATUS_CHIP), 'Rejected');
  assert.equal(page.getText('[role=alert]'), 'Reason for rejection Wrong CPF');
});

test('refuses a rejection without a reason', async () => {
  const { browser, saleUrl } = await openBackOfficeWithSale();

  const page = await browser.submit(`${saleUrl}/decision`, { decision: 'reject', reason: ' ' });

  assert.equal(page.getText(STATUS_CHIP), 'Submitted');
  assert.equal(page.getFieldError('reason'), 'Fill in this field.');
});

test('keeps a reason that exceeds the limit in the form', async () => {
  const { browser, saleUrl } = await openBackOfficeWithSale();
  const reason = 'x'.repeat(5001);

  const page = await browser.submit(`${saleUrl}/decision`, { decision: 'reject', reason });

  assert.equal(page.getFieldError('reason'), 'Use at most 5,000 characters.');
  assert.equal(page.getValue('reason'), reason);
});

test("keeps a supervisor's earlier decision", async () => {
  const { browser, context, users, sale, saleUrl } = await openBackOfficeWithSale();
  decideSale(context, users.supervisor, { saleId: sale.id, decision: 'approve' });

  const page = await browser.submit(`${saleUrl}/decision`, { decision: 'reject', reason: 'Late' });

  assert.equal(page.getText(STATUS_CHIP), 'Approved');
  assert.match(page.getText('[role=alert]'), /already been decided/);
});

test('shows the correct total beside a mispriced one', async () => {
  const backOffice = await openBackOffice();
  const sale = insertMispricedSale(backOffice);

  const page = await backOffice.browser.open(`/admin/sales/${sale.id}`);

  assert.equal(page.getText('.total-comparison'), 'Signed total R$ 1,00 Correct total R$ 220,00');
});

test('refuses to approve a mispriced sale', async () => {
  const backOffice = await openBackOffice();
  const sale = insertMispricedSale(backOffice);

  const page = await backOffice.browser.submit(`/admin/sales/${sale.id}/decision`, {
    decision: 'approve',
  });

  assert.equal(page.getText(STATUS_CHIP), 'Submitted');
});

for (const [change, overrides, expectedTotal] of [
  ['a price change', { priceBands: buildFlatPrices(25000) }, 'R$ 250,00'],
  ['a withdrawal', { plans: [buildPlan({ active: false })] }, 'Not on sale'],
]) {
  test(`shows today's total beside the signed one after ${change}`, async () => {
    const { browser, context, users, catalog } = await openBackOffice();
    publishCatalog(context, null, buildCatalog(overrides));
    const sale = insertSubmittedSale(context, users.rep, { catalog });

    const page = await browser.open(`/admin/sales/${sale.id}`);

    assert.deepEqual(page.listTexts('.total-comparison dd'), ['R$ 220,00', expectedTotal]);
  });
}

test("lists a draft's beneficiaries from the client's records", async () => {
  const { browser, context, users } = await openBackOffice();
  const client = insertClient(context, users.rep);
  const sale = insertRecord(context, users.rep, 'sale', buildSale({ clientId: client.id }));

  const page = await browser.open(`/admin/sales/${sale.id}`);

  assert.deepEqual(page.listTexts('#beneficiaries strong'), [client.name]);
});

test('serves the contract with its number and signature', async () => {
  const { browser, sale, saleUrl } = await openBackOfficeWithSale();

  const page = await browser.open(`${saleUrl}/document`);

  assert.ok(page.getText('header').includes(sale.proposalNo));
  assert.equal(page.$('img').attr('src'), `data:image/png;base64,${SIGNATURE_PNG_BASE64}`);
});

test('serves the proposal of an unsigned sale', async () => {
  const { browser, context, users } = await openBackOffice();
  const client = insertClient(context, users.rep);
  const snapshot = JSON.stringify(buildSaleSnapshot({ client }));
  const proposal = buildSale({ clientId: client.id, status: 'proposal', snapshot });
  insertRecord(context, users.rep, 'sale', proposal);

  const page = await browser.open(`/admin/sales/${proposal.id}/document`);

  assert.match(page.getText('header'), /Pending number/);
});

test('verifies a code typed in lower case with spaces', async () => {
  const { browser, sale } = await openBackOfficeWithSale();
  const code = formatVerificationCode(sale.contentHash).toLowerCase().replaceAll('-', ' ');

  const page = await browser.open(`/admin/sales/verify?${new URLSearchParams({ code })}`);

  assert.equal(page.getText('.banner strong'), 'The stored contract is intact');
});

for (const [part, sql] of [
  ['snapshot', "UPDATE sale_documents SET snapshot = replace(snapshot, '22000', '11000')"],
  ['signature', "UPDATE sale_documents SET signature = 'AAAA'"],
  ['signing time', "UPDATE sales SET signedAt = '2027-01-01T12:00:00.000Z'"],
]) {
  test(`detects an altered ${part}`, async () => {
    const { browser, context, sale } = await openBackOfficeWithSale();
    context.database.exec(sql);

    const page = await browser.open(`/admin/sales/verify?code=${sale.contentHash}`);

    assert.equal(page.getText('.banner strong'), 'The stored contract was altered');
  });
}

test('reports a verification code that no contract has', async () => {
  const { browser } = await openBackOfficeWithSale();

  const page = await browser.open('/admin/sales/verify?code=0000-0000-0000');

  assert.equal(page.getText('.banner strong'), 'No contract has this code');
});

test('refuses an incomplete verification code', async () => {
  const { browser, sale } = await openBackOfficeWithSale();

  const page = await browser.open(`/admin/sales/verify?code=${sale.contentHash.slice(0, 11)}`);

  assert.match(page.getFieldError('code'), /12 characters/);
});

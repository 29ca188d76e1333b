import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDependent } from '../../../domain/test/builders.js';
import { updateLastSyncAt } from '../../src/repositories/users.js';
import { deactivateAccount } from '../../src/services/backOffice/accounts.js';
import { decideSale } from '../../src/services/sales.js';
import { insertClient, insertSubmittedSale } from '../support/operations.js';
import { openBackOffice } from './browser.js';

const LAST_MINUTE_OF_2026_IN_SAO_PAULO = '2027-01-01T02:59:00.000Z';

async function openBackOfficeWithSales() {
  const backOffice = await openBackOffice();
  const { context, users } = backOffice;
  insertSubmittedSale(context, users.rep);
  const approvedSale = insertSubmittedSale(context, users.teammate, {
    dependents: [buildDependent()],
  });
  decideSale(context, users.admin, { saleId: approvedSale.id, decision: 'approve' });
  const rejectedSale = insertSubmittedSale(context, users.rep);
  decideSale(context, users.admin, { saleId: rejectedSale.id, decision: 'reject', reason: 'CPF' });
  return backOffice;
}

test("totals the month's value, sales and beneficiaries without rejected sales", async () => {
  const { browser } = await openBackOfficeWithSales();

  const page = await browser.open('/admin');

  assert.deepEqual(page.listTexts('.month-totals dd'), ['R$ 540,00', '2', '3']);
});

test('ranks reps by value', async () => {
  const { browser } = await openBackOfficeWithSales();

  const page = await browser.open('/admin');

  assert.deepEqual(page.listTexts('#by-rep tbody tr'), [
    'Tiago Moura 1 2 R$ 320,00',
    'Renata Campos 1 1 R$ 220,00',
  ]);
});

test('totals each plan', async () => {
  const { browser } = await openBackOfficeWithSales();

  const page = await browser.open('/admin');

  assert.deepEqual(page.listTexts('#by-plan tbody tr'), ['Vida Plena 2 3 R$ 540,00']);
});

test('lists only undecided sales as awaiting a decision', async () => {
  const { browser } = await openBackOfficeWithSales();

  const page = await browser.open('/admin');

  assert.equal(page.$('#awaiting tbody tr').length, 1);
});

test('assigns a sale to its month in São Paulo time', async () => {
  const { browser, context, users } = await openBackOffice();
  insertSubmittedSale(context, users.rep, { signedAt: LAST_MINUTE_OF_2026_IN_SAO_PAULO });

  const january = await browser.open('/admin');
  const december = await browser.open('/admin?month=2026-12');

  assert.deepEqual(january.listTexts('.month-totals dd'), ['R$ 0,00', '0', '0']);
  assert.equal(december.listTexts('.day-chart title').at(-1), '31 Dec 2026: 1 sale · R$ 220,00');
});

test('lists the reps with no sync in the last three days', async () => {
  const { browser, context, users } = await openBackOffice();
  updateLastSyncAt(context.database, users.rep.id, '2027-01-16T15:01:00.000Z');
  updateLastSyncAt(context.database, users.teammate.id, '2027-01-16T14:59:00.000Z');

  const page = await browser.open('/admin');

  assert.deepEqual(page.listTexts('#unsynced tbody tr'), [
    'Tiago Moura Campinas 16 Jan 2027',
    'Otávio Reis Santos Never',
  ]);
});

test('warns while a deactivated user owns clients', async () => {
  const { browser, context, users } = await openBackOffice();
  insertClient(context, users.rep);
  deactivateAccount(context, users.admin, users.rep.id);

  const page = await browser.open('/admin');

  assert.match(page.getText('.banner'), /1 deactivated user still has clients/);
});

test('asks for an import while no catalogue is published', async () => {
  const { browser } = await openBackOffice({ catalog: null });

  const page = await browser.open('/admin');

  assert.match(page.getText('.banner'), /No prices are published yet/);
});

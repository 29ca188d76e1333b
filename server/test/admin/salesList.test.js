import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { saveRecord } from '../../src/repositories/records.js';
import { decideSale } from '../../src/services/sales.js';
import { createUser } from '../../src/services/users.js';
import { insertClient, insertSubmittedSale } from '../support/operations.js';
import { openBackOffice } from './browser.js';

/** João's sale differs from the second sale in everything that the list can filter by. */
async function openBackOfficeWithSales() {
  const backOffice = await openBackOffice();
  const { context, users } = backOffice;
  const client = insertClient(context, users.otherRep, {
    name: 'João da Silva',
    taxId: '01234567890',
  });
  const { id } = insertSubmittedSale(context, users.otherRep, {
    client,
    signedAt: '2027-01-11T02:30:00.000Z',
  });
  const sale = decideSale(context, users.admin, { saleId: id, decision: 'approve' });
  insertSubmittedSale(context, users.rep);
  return { ...backOffice, sale };
}

function insertSaleCopies({ database }, sale, copyCount) {
  for (let index = 0; index < copyCount; index += 1) {
    saveRecord(database, 'sale', { ...sale, id: randomUUID(), proposalNo: null });
  }
}

for (const [filter, parameters] of [
  ['name, ignoring accents and word order', { query: 'silva joao' }],
  ['punctuated CPF', { query: '012.345.678-90' }],
  ['status', { status: 'approved' }],
  ["part of a rep's name", { user: 'otavio' }],
  ["a picker's suggestion", { user: 'Otávio Reis (otherrep@example.com)' }],
  ['date in São Paulo time', { from: '2027-01-10', to: '2027-01-10' }],
]) {
  test(`filters sales by ${filter}`, async () => {
    const { browser } = await openBackOfficeWithSales();

    const page = await browser.open(`/admin/sales?${new URLSearchParams(parameters)}`);

    assert.deepEqual(page.listTexts('.row-link'), ['João da Silva']);
  });
}

test('finds a sale by its proposal number', async () => {
  const { browser, sale } = await openBackOfficeWithSales();

  const page = await browser.open(`/admin/sales?query=${sale.proposalNo}`);

  assert.deepEqual(page.listTexts('.row-link'), ['João da Silva']);
});

test('finds a sale by a proposal number that was copied with its label', async () => {
  const { browser, sale } = await openBackOfficeWithSales();

  const page = await browser.open(`/admin/sales?query=No.+${sale.proposalNo}`);

  assert.deepEqual(page.listTexts('.row-link'), ['João da Silva']);
});

test('lists the newest sale first', async () => {
  const { browser } = await openBackOfficeWithSales();

  const page = await browser.open('/admin/sales');

  assert.deepEqual(page.listTexts('.row-link'), ['Marina Albuquerque', 'João da Silva']);
});

test('applies a search that matches thousands of sales', async () => {
  const { browser, context, sale } = await openBackOfficeWithSales();
  insertSaleCopies(context, sale, 2500);

  const page = await browser.open('/admin/sales?query=joao');

  assert.deepEqual(page.listTexts('.row-link'), Array(25).fill('João da Silva'));
});

test('keeps the filters on the next page', async () => {
  const { browser, context, sale } = await openBackOfficeWithSales();
  insertSaleCopies(context, sale, 25);
  const { $ } = await browser.open('/admin/sales?status=approved');

  const page = await browser.open($('.pager a:contains("Next")').attr('href'));

  assert.deepEqual(page.listTexts('.row-link'), ['João da Silva']);
});

test('asks which rep is meant when two have the same name', async () => {
  const { browser, context, users } = await openBackOfficeWithSales();
  createUser(context, null, { ...users.rep, email: 'renata@example.com', teamName: 'Santos' });

  const page = await browser.open('/admin/sales?user=Renata+Campos');

  assert.equal(page.getFieldError('user'), 'Several people match. Pick one from the list.');
});

for (const [queryString, field, expectedError] of [
  ['user=nobody', 'user', 'Nobody matches this name or e-mail.'],
  ['from=2027-02-30', 'from', 'Enter a valid date.'],
  ['from=2027-01-10&to=2027-01-09', 'to', 'The end is before the start.'],
]) {
  test(`shows an error in place of sales for ${queryString}`, async () => {
    const { browser } = await openBackOfficeWithSales();

    const page = await browser.open(`/admin/sales?${queryString}`);

    assert.equal(page.getFieldError(field), expectedError);
    assert.deepEqual(page.listTexts('.row-link'), []);
  });
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deactivateAccount, updateAccount } from '../../src/services/backOffice/accounts.js';
import { editClient } from '../../src/services/backOffice/clients.js';
import { reassignClient } from '../../src/services/backOffice/reassignment.js';
import { decideSale } from '../../src/services/sales.js';
import { insertClient, insertSubmittedSale } from '../support/operations.js';
import { openBackOffice } from './browser.js';

const DAY_MS = 24 * 60 * 60 * 1000;

async function readLatestEntry(browser) {
  const page = await browser.open('/admin/audit');
  const [event, actor, time] = page.listTexts('tbody tr:first-child td');
  return { event, actor, time };
}

test('shows who decided a sale, when and why', async () => {
  const { browser, context, users } = await openBackOffice();
  const sale = insertSubmittedSale(context, users.rep);
  decideSale(context, users.supervisor, {
    saleId: sale.id,
    decision: 'reject',
    reason: 'Wrong CPF',
  });

  const entry = await readLatestEntry(browser);

  assert.deepEqual(entry, {
    event: `Rejected sale ${sale.proposalNo} Wrong CPF`,
    actor: 'Sandra Vieira',
    time: '19 Jan 2027, 12:00',
  });
});

test('attributes a publication without a user to the command line', async () => {
  const { browser } = await openBackOffice();

  const { event, actor } = await readLatestEntry(browser);

  assert.deepEqual([event, actor], ['Published a catalogue version 1 plan', 'Command line']);
});

test('names both reps of a reassignment', async () => {
  const { browser, context, users } = await openBackOffice();
  reassignClient(context, users.admin, insertClient(context, users.rep), users.teammate.id);

  const { event } = await readLatestEntry(browser);

  assert.equal(event, 'Reassigned client Marina Albuquerque From Renata Campos to Tiago Moura');
});

test('names the edited fields of a client', async () => {
  const { browser, context, users } = await openBackOffice();
  const { id, version } = insertClient(context, users.rep);
  const changes = { postalCode: '01310100', city: 'São Paulo' };
  editClient(context, users.admin, { clientId: id, baseVersion: version, changes });

  const { event } = await readLatestEntry(browser);

  assert.equal(event, 'Edited client Marina Albuquerque CEP · City');
});

test("records an export's filters", async () => {
  const { browser } = await openBackOffice();
  await browser.submit('/admin/sales/export?status=approved&from=2027-01-01');

  const { event } = await readLatestEntry(browser);

  assert.equal(event, 'Exported sales Status: Approved · From 01 Jan 2027');
});

test("shows an account's former and new values", async () => {
  const { browser, context, users } = await openBackOffice();
  updateAccount(context, users.admin, { ...users.rep, role: 'admin', teamName: '' });

  const { event } = await readLatestEntry(browser);

  assert.equal(
    event,
    'Changed user Renata Campos Role: Rep → Administrator · Team: Campinas → no team',
  );
});

for (const queryString of ['action=user_deactivated', 'user=alice', 'from=2027-01-20']) {
  test(`filters entries by ${queryString}`, async () => {
    const { browser, context, users } = await openBackOffice();
    context.clock.advance(DAY_MS);
    deactivateAccount(context, users.admin, users.rep.id);

    const page = await browser.open(`/admin/audit?${queryString}`);

    assert.deepEqual(page.listTexts('tbody td:first-child'), ['Deactivated Renata Campos']);
  });
}

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildDependent, buildTaxId } from '../../../domain/test/builders.js';
import { findRecord } from '../../src/repositories/records.js';
import { deactivateAccount } from '../../src/services/backOffice/accounts.js';
import { reassignClient } from '../../src/services/backOffice/reassignment.js';
import {
  applyOperation,
  buildDeleteOperation,
  insertClient,
  insertRecord,
} from '../support/operations.js';
import { openBackOffice } from './browser.js';

async function openBackOfficeWithClient() {
  const backOffice = await openBackOffice();
  const { browser, context, users } = backOffice;
  const client = insertClient(context, users.rep);
  const clientUrl = `/admin/clients/${client.id}`;
  return {
    ...backOffice,
    client,
    clientUrl,
    submitReassignment: (newOwner) =>
      browser.submit(`${clientUrl}/reassign`, { newOwner, formerOwnerId: client.ownerId }),
    getOwnerId: () => findRecord(context.database, 'client', client.id).ownerId,
  };
}

test('sorts clients by name, ignoring accents', async () => {
  const { browser, context, users } = await openBackOffice();
  for (const name of ['Fábio', 'Érico', 'Daniel']) insertClient(context, users.rep, { name });

  const page = await browser.open('/admin/clients');

  assert.deepEqual(page.listTexts('.row-link'), ['Daniel', 'Érico', 'Fábio']);
});

for (const queryString of ['query=SILVA+joao', 'query=012.345.678-90', 'user=tiago']) {
  test(`filters clients by ${queryString}`, async () => {
    const { browser, context, users } = await openBackOfficeWithClient();
    insertClient(context, users.teammate, { name: 'João da Silva', taxId: '01234567890' });

    const page = await browser.open(`/admin/clients?${queryString}`);

    assert.deepEqual(page.listTexts('.row-link'), ['João da Silva']);
  });
}

test('treats a SQL wildcard in the search as text', async () => {
  const { browser } = await openBackOfficeWithClient();

  const page = await browser.open('/admin/clients?query=%25');

  assert.deepEqual(page.listTexts('.row-link'), []);
});

test('omits deleted clients', async () => {
  const { browser, context, users, client } = await openBackOfficeWithClient();
  applyOperation(context, users.rep, buildDeleteOperation('client', client));

  const page = await browser.open('/admin/clients');

  assert.deepEqual(page.listTexts('.row-link'), []);
});

test('lists only the clients who share a CPF as duplicates', async () => {
  const { browser, context, users, client } = await openBackOfficeWithClient();
  insertClient(context, users.otherRep, { name: 'Marina A.', taxId: client.taxId });
  insertClient(context, users.otherRep, { name: 'João da Silva', taxId: buildTaxId(1) });

  const page = await browser.open('/admin/clients/duplicates');

  assert.deepEqual(page.listTexts('.row-link'), ['Marina Albuquerque', 'Marina A.']);
});

test("shows a client's dependents with their ages", async () => {
  const { browser, context, users, client, clientUrl } = await openBackOfficeWithClient();
  insertRecord(context, users.rep, 'dependent', buildDependent({ clientId: client.id }));

  const page = await browser.open(clientUrl);

  assert.match(page.getText('#dependents tbody'), /Davi Albuquerque Child — 7 years/);
});

test("shows a contact in words on the client's timeline", async () => {
  const { browser, context, users, client, clientUrl } = await openBackOfficeWithClient();
  insertRecord(context, users.rep, 'historyEntry', {
    id: randomUUID(),
    clientId: client.id,
    type: 'visit',
    outcome: 'not_home',
    text: 'Left a leaflet',
    at: '2027-01-18T13:00:00.000Z',
  });

  const page = await browser.open(clientUrl);

  assert.equal(
    page.getText('.timeline'),
    'Visit · Not home 18 Jan 2027, 10:00 · Renata Campos Left a leaflet',
  );
});

test('reassigns a client to a rep of another team', async () => {
  const { users, submitReassignment, getOwnerId } = await openBackOfficeWithClient();

  await submitReassignment('Otávio');

  assert.equal(getOwnerId(), users.otherRep.id);
});

test('refuses a fragment of a name as the new owner', async () => {
  const { submitReassignment } = await openBackOfficeWithClient();

  const page = await submitReassignment('Iago');

  assert.equal(page.getFieldError('newOwner'), 'Nobody matches this name or e-mail.');
});

test('refuses an admin as the new owner', async () => {
  const { users, submitReassignment } = await openBackOfficeWithClient();

  const page = await submitReassignment(users.admin.email);

  assert.equal(page.getFieldError('newOwner'), 'Choose an active rep or supervisor.');
});

test('refuses a deactivated rep as the new owner', async () => {
  const { context, users, submitReassignment } = await openBackOfficeWithClient();
  deactivateAccount(context, users.admin, users.teammate.id);

  const page = await submitReassignment(users.teammate.email);

  assert.equal(page.getFieldError('newOwner'), 'Choose an active rep or supervisor.');
});

test("keeps a supervisor's concurrent reassignment", async () => {
  const { context, users, client, submitReassignment, getOwnerId } =
    await openBackOfficeWithClient();
  reassignClient(context, users.supervisor, client, users.teammate.id);

  const page = await submitReassignment('Otávio');

  assert.match(page.getText('.banner'), /Someone else reassigned/);
  assert.equal(getOwnerId(), users.teammate.id);
});

test('suggests only active reps and supervisors as owners', async () => {
  const { browser, context, users } = await openBackOffice();
  deactivateAccount(context, users.admin, users.otherRep.id);

  const { body } = await browser.agent.get('/admin/suggestions/owners?query=other');

  assert.deepEqual(body, ['Olga Prado (othersupervisor@example.com)']);
});

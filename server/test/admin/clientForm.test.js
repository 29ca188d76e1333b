import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findRecord } from '../../src/repositories/records.js';
import {
  applyOperation,
  buildDeleteOperation,
  insertClient,
  updateRecord,
} from '../support/operations.js';
import { openBackOffice } from './browser.js';

async function openClientForm(clientValues) {
  const { browser, context, users } = await openBackOffice();
  const client = insertClient(context, users.rep, clientValues);
  let page = await browser.open(`/admin/clients/${client.id}/edit`);
  return {
    client,
    getStoredClient: () => findRecord(context.database, 'client', client.id),
    editAsRep: (changes) => updateRecord(context, users.rep, 'client', client, changes),
    deleteAsRep: () => applyOperation(context, users.rep, buildDeleteOperation('client', client)),
    async submitForm(changes) {
      page = await browser.submitEditForm(page, changes);
      return page;
    },
  };
}

test('changes only the edited field', async () => {
  const { client, submitForm, getStoredClient } = await openClientForm({ lat: -22.9, lng: -47.06 });

  await submitForm({ phone: '+55 (11) 98888-7777' });

  assert.deepEqual(getStoredClient(), { ...client, phone: '11988887777', version: 2 });
});

test('creates no version when nothing changed', async () => {
  const { submitForm, getStoredClient } = await openClientForm({ notes: 'Blue gate\nRing twice' });

  await submitForm();

  assert.equal(getStoredClient().version, 1);
});

test('keeps what was typed when a field is invalid', async () => {
  const { submitForm } = await openClientForm();

  const page = await submitForm({ name: 'Marina Lima', taxId: '111.111.111-11' });

  assert.equal(page.getFieldError('taxId'), 'This CPF is not valid. Check the digits.');
  assert.deepEqual(['name', 'taxId'].map(page.getValue), ['Marina Lima', '111.111.111-11']);
});

test("does not overwrite a rep's concurrent edit", async () => {
  const { submitForm, editAsRep, getStoredClient } = await openClientForm();
  const editedClient = editAsRep({ city: 'Valinhos' });

  await submitForm({ city: 'Vinhedo' });

  assert.deepEqual(getStoredClient(), editedClient);
});

test("shows the rep's value beside the typed one after a conflict", async () => {
  const { submitForm, editAsRep } = await openClientForm();
  editAsRep({ city: 'Valinhos' });

  const page = await submitForm({ city: 'Vinhedo' });

  assert.deepEqual(page.listTexts('#concurrent-changes tbody tr'), ['City Valinhos Vinhedo']);
  assert.equal(page.getValue('city'), 'Vinhedo');
});

test("keeps both users' changes when saved again after a conflict", async () => {
  const { submitForm, editAsRep, getStoredClient } = await openClientForm();
  editAsRep({ street: 'Rua Nova' });
  await submitForm({ city: 'Vinhedo' });

  await submitForm();

  const { street, city } = getStoredClient();
  assert.deepEqual({ street, city }, { street: 'Rua Nova', city: 'Vinhedo' });
});

test('still detects a conflict after a validation error', async () => {
  const { submitForm, editAsRep } = await openClientForm();
  editAsRep({ city: 'Valinhos' });
  await submitForm({ city: '' });

  const page = await submitForm({ city: 'Vinhedo' });

  assert.equal(page.status, 409);
});

test('asks before restoring a client that the rep deleted meanwhile', async () => {
  const { submitForm, deleteAsRep, getStoredClient } = await openClientForm();
  deleteAsRep();

  const page = await submitForm({ city: 'Vinhedo' });

  assert.match(page.getText('.banner'), /Saving again restores the client/);
  assert.equal(getStoredClient().deleted, true);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildClient, buildDependent } from '../../../domain/test/builders.js';
import { findRecord } from '../../src/repositories/records.js';
import { startApi, startApiWithClient } from '../support/apiClient.js';
import {
  applyOperation,
  buildCreateOperation,
  buildDeleteOperation,
  buildUpdateOperation,
  insertRecord,
  insertSubmittedSale,
  reassignClient,
  updateRecord,
} from '../support/operations.js';
import { buildHistoryEntry, buildSimulation, listIds } from '../support/records.js';

test('delivers a created client to the next pull, owned by the caller', async (t) => {
  const { context, users, rep } = await startApi(t);
  const client = buildClient({
    createdAt: '2027-01-10T12:00:00.000Z',
    lat: -22.905561234567891,
    lng: -47.06,
  });
  const operation = buildCreateOperation('client', { ...client, ownerId: users.teammate.id });

  const result = await rep.pushOperation(operation);

  assert.deepEqual(result, { opId: operation.id, status: 'ok', version: 1 });
  const updatedAt = context.clock.getNow().toISOString();
  assert.deepEqual((await rep.pullPage()).clients, [
    { ...client, ownerId: users.rep.id, updatedAt, deleted: false, version: 1 },
  ]);
});

test('changes only the fields that an update carries', async (t) => {
  const { rep, client } = await startApiWithClient(t);
  const notes = `"D'Ávila" <b>\\ 😀\n=1+1`;

  await rep.pushOperation(buildUpdateOperation('client', client, { notes }));

  assert.deepEqual((await rep.pullPage()).clients, [{ ...client, notes, version: 2 }]);
});

test('returns the receipt of a repeated operation without applying it again', async (t) => {
  const { rep, client } = await startApiWithClient(t);
  const operation = buildUpdateOperation('client', client, { name: 'Primeiro Nome' });
  const firstResult = await rep.pushOperation(operation);
  await rep.pushOperation(
    buildUpdateOperation('client', { ...client, version: 2 }, { name: 'Segundo Nome' }),
  );

  const secondResult = await rep.pushOperation(operation);

  assert.deepEqual(secondResult, firstResult);
  assert.equal((await rep.pullPage()).clients[0].name, 'Segundo Nome');
});

test('returns a receipt even after the client left the scope', async (t) => {
  const { context, users, rep } = await startApi(t);
  const operation = buildCreateOperation('client', buildClient());
  const client = applyOperation(context, users.rep, operation);
  reassignClient(context, users.supervisor, client, users.teammate);

  assert.equal((await rep.pushOperation(operation)).status, 'ok');
});

test('stores no receipt for a refusal, so that a retry can succeed', async (t) => {
  const { rep } = await startApi(t);
  const client = buildClient();
  const operation = buildCreateOperation('dependent', buildDependent({ clientId: client.id }));

  const results = await rep.pushBatch([
    operation,
    buildCreateOperation('client', client),
    operation,
  ]);

  assert.deepEqual(
    results.map(({ code, status }) => code ?? status),
    ['client_not_found', 'ok', 'ok'],
  );
});

test('applies the rest of a batch around an invalid operation', async (t) => {
  const { rep } = await startApi(t);
  const clients = [buildClient(), buildClient({ taxId: '11111111111' }), buildClient()];

  const results = await rep.pushBatch(
    clients.map((client) => buildCreateOperation('client', client)),
  );

  assert.deepEqual(
    results.map((result) => result.status),
    ['ok', 'error', 'ok'],
  );
  assert.deepEqual(listIds((await rep.pullPage()).clients), [clients[0].id, clients[2].id]);
});

for (const [description, buildOperation] of [
  ['an update', (client) => buildUpdateOperation('client', client, { phone: '19911112222' })],
  ['a delete', (client) => buildDeleteOperation('client', client)],
  ['a second create', (client) => buildCreateOperation('client', client)],
]) {
  test(`answers ${description} on an outdated version with the unchanged server record`, async (t) => {
    const { context, users, rep, client } = await startApiWithClient(t);
    const serverRecord = updateRecord(context, users.admin, 'client', client, { city: 'Santos' });
    const operation = buildOperation(client);

    const result = await rep.pushOperation(operation);

    assert.deepEqual(result, { opId: operation.id, status: 'conflict', serverRecord });
    assert.deepEqual((await rep.pullPage()).clients, [serverRecord]);
  });
}

test('checks the scope before the payload', async (t) => {
  const { teammate, client } = await startApiWithClient(t);

  const result = await teammate.pushOperation(buildUpdateOperation('client', client, { name: 5 }));

  assert.equal(result.code, 'out_of_scope');
});

test('checks the payload before the version', async (t) => {
  const { rep, client } = await startApiWithClient(t);
  const operation = buildUpdateOperation('client', { ...client, version: 9 }, { name: 5 });

  assert.equal((await rep.pushOperation(operation)).code, 'invalid_payload');
});

test('refuses to delete a client with a signed sale', async (t) => {
  const { context, users, rep, client } = await startApiWithClient(t);
  insertSubmittedSale(context, users.rep, { client });

  const result = await rep.pushOperation(buildDeleteOperation('client', client));

  assert.equal(result.code, 'client_has_signed_sale');
});

test('refuses an update of a record that does not exist', async (t) => {
  const { rep } = await startApi(t);
  const operation = buildUpdateOperation('client', buildClient({ version: 1 }), { city: 'Santos' });

  assert.equal((await rep.pushOperation(operation)).code, 'not_found');
});

test('sets the author of a history entry from the token', async (t) => {
  const { users, rep, client } = await startApiWithClient(t);
  const entry = buildHistoryEntry({ clientId: client.id, authorId: users.supervisor.id });

  await rep.pushOperation(buildCreateOperation('historyEntry', entry));

  assert.equal((await rep.pullPage()).historyEntries[0].authorId, users.rep.id);
});

for (const [entity, buildRecord, changes] of [
  ['simulation', (clientId) => buildSimulation({ clientId }), { region: 'santos' }],
  ['historyEntry', (clientId) => buildHistoryEntry({ clientId }), { text: 'Outro texto' }],
]) {
  test(`never updates or deletes a ${entity}`, async (t) => {
    const { context, users, rep, client } = await startApiWithClient(t);
    const record = insertRecord(context, users.rep, entity, buildRecord(client.id));

    const results = await rep.pushBatch([
      buildUpdateOperation(entity, record, changes),
      buildDeleteOperation(entity, record),
    ]);

    assert.deepEqual(
      results.map((result) => result.status),
      ['conflict', 'error'],
    );
    assert.deepEqual(findRecord(context.database, entity, record.id), record);
  });
}

test("records the time of the user's last sync", async (t) => {
  const { context, rep } = await startApi(t);

  await rep.pushBatch([]);

  assert.equal((await rep.get('/me')).body.user.lastSyncAt, context.clock.getNow().toISOString());
});

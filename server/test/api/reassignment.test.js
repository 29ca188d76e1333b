import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDependent, buildSale } from '../../../domain/test/builders.js';
import { startApiWithClient } from '../support/apiClient.js';
import {
  buildDeleteOperation,
  buildSigningOperation,
  buildUpdateOperation,
  insertRecord,
  reassignClient,
  updateRecord,
} from '../support/operations.js';
import { buildChildOperations, deactivateUser } from '../support/records.js';

const ALL_RECORDS = { recordCount: 5, removedClientIds: [] };

/** The rep's client has one record of each entity. */
async function startApiWithRecords(t) {
  const api = await startApiWithClient(t);
  await api.rep.pushBatch(buildChildOperations(api.client));
  return api;
}

/** Reassigns the client to each of `ownerKeys` in turn, and summarizes the observer's next page. */
async function observeReassignments(api, observerKey, ownerKeys) {
  const { cursor } = await api[observerKey].pullPage();
  let { client } = api;
  for (const ownerKey of ownerKeys) {
    client = reassignClient(api.context, api.users.admin, client, api.users[ownerKey]);
  }
  const page = await api[observerKey].pullPage(cursor);
  const { clients, dependents, simulations, sales, historyEntries, removedClientIds } = page;
  const recordCount = [clients, dependents, simulations, sales, historyEntries].flat().length;
  return { recordCount, removedClientIds };
}

for (const [description, observerKey, ownerKeys] of [
  ['the new owner', 'teammate', ['teammate']],
  ['an owner who lost and regained the client', 'rep', ['teammate', 'rep']],
  ['the supervisor of both owners', 'supervisor', ['teammate']],
  ["the new team's supervisor", 'otherSupervisor', ['otherRep']],
  ['a supervisor whose team lost and regained the client', 'supervisor', ['otherRep', 'teammate']],
]) {
  test(`sends all records and no removal to ${description}`, async (t) => {
    const api = await startApiWithRecords(t);

    assert.deepEqual(await observeReassignments(api, observerKey, ownerKeys), ALL_RECORDS);
  });
}

for (const [description, observerKey, ownerKeys] of [
  ['the former owner', 'rep', ['teammate']],
  ['the first of three owners', 'rep', ['teammate', 'otherRep']],
  ['an owner who lost the client twice', 'rep', ['teammate', 'rep', 'teammate']],
  ["the former team's supervisor", 'supervisor', ['teammate', 'otherRep']],
]) {
  test(`sends only a removal to ${description}`, async (t) => {
    const api = await startApiWithRecords(t);

    const summary = await observeReassignments(api, observerKey, ownerKeys);

    assert.deepEqual(summary, { recordCount: 0, removedClientIds: [api.client.id] });
  });
}

test("reassigns a client by a supervisor's update of ownerId", async (t) => {
  const { users, supervisor, teammate, client } = await startApiWithClient(t);
  const ownerId = users.teammate.id;

  await supervisor.pushOperation(buildUpdateOperation('client', client, { ownerId }));

  assert.deepEqual((await teammate.pullPage()).clients, [{ ...client, ownerId, version: 2 }]);
});

test('refuses a reassignment by a rep', async (t) => {
  const { users, rep, client } = await startApiWithClient(t);
  const operation = buildUpdateOperation('client', client, { ownerId: users.teammate.id });

  assert.equal((await rep.pushOperation(operation)).code, 'forbidden');
});

test('refuses a new owner who is not an active member of the team', async (t) => {
  const { context, users, supervisor, client } = await startApiWithClient(t);
  deactivateUser(context.database, users.teammate);
  const ownerIds = [users.teammate.id, users.otherRep.id, users.admin.id, 'unknown', '', null, {}];

  const results = await supervisor.pushBatch(
    ownerIds.map((ownerId) => buildUpdateOperation('client', client, { ownerId })),
  );

  assert.deepEqual(
    results.map((result) => result.code),
    Array(ownerIds.length).fill('invalid_owner'),
  );
});

test("delivers a former owner's new records to the new owner only", async (t) => {
  const { context, users, rep, teammate, client } = await startApiWithClient(t);
  reassignClient(context, users.supervisor, client, users.teammate);
  const formerOwnerPage = await rep.pullPage();

  await rep.pushBatch(buildChildOperations(client));

  const { dependents, simulations, sales, historyEntries } = await teammate.pullPage();
  assert.equal([dependents, simulations, sales, historyEntries].flat().length, 4);
  assert.deepEqual(await rep.pullPage(), formerOwnerPage);
});

test('keeps a former owner as the owner of the sale that they signed', async (t) => {
  const { context, users, rep, teammate, client, catalog } = await startApiWithClient(t);
  reassignClient(context, users.supervisor, client, users.teammate);

  await rep.pushOperation(buildSigningOperation({ client, catalog }));

  assert.equal((await teammate.pullPage()).sales[0].ownerId, users.rep.id);
});

test('accepts a sale that a supervisor signed before the client left the team', async (t) => {
  const { context, users, supervisor, client, catalog } = await startApiWithClient(t);
  await supervisor.pullPage();
  reassignClient(context, users.admin, client, users.otherRep);

  const result = await supervisor.pushOperation(buildSigningOperation({ client, catalog }));

  assert.equal(result.status, 'ok');
});

test("refuses a former owner's edits of the client and its dependents", async (t) => {
  const { context, users, rep, client } = await startApiWithClient(t);
  const dependent = insertRecord(
    context,
    users.rep,
    'dependent',
    buildDependent({ clientId: client.id }),
  );
  const reassignedClient = reassignClient(context, users.supervisor, client, users.teammate);

  const results = await rep.pushBatch([
    buildUpdateOperation('client', reassignedClient, { city: 'Santos' }),
    buildDeleteOperation('dependent', dependent),
  ]);

  assert.deepEqual(
    results.map((result) => result.code),
    ['out_of_scope', 'out_of_scope'],
  );
});

test("answers a former owner's conflicting operation without the server record", async (t) => {
  const { context, users, rep, client } = await startApiWithClient(t);
  const draft = insertRecord(context, users.rep, 'sale', buildSale({ clientId: client.id }));
  reassignClient(context, users.supervisor, client, users.teammate);
  updateRecord(context, users.teammate, 'sale', draft, { paymentDay: 5 });

  const result = await rep.pushOperation(buildUpdateOperation('sale', draft, { paymentDay: 20 }));

  assert.deepEqual([result.code, result.serverRecord], ['out_of_scope', undefined]);
});

import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { buildClient } from '../../../domain/test/builders.js';
import { writeBackup } from '../../src/database/backup.js';
import { createUser } from '../../src/services/users.js';
import {
  describeRefusal,
  serveContext,
  startApi,
  startApiWithClient,
} from '../support/apiClient.js';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.js';
import { createTestContext } from '../support/createTestContext.js';
import {
  buildCreateOperation,
  buildDeleteOperation,
  buildSigningOperation,
  buildUpdateOperation,
} from '../support/operations.js';

/** Backs up a server that has one client. `startRestoredApi` serves that backup. */
async function startBackedUpApi(t) {
  const api = await startApiWithClient(t);
  const databasePath = path.join(createTemporaryDirectory(t), 'backup.db');
  writeBackup(api.context.database, databasePath);

  async function startRestoredApi() {
    const { signInAs } = await serveContext(t, createTestContext({ databasePath }));
    return signInAs(api.users.rep);
  }
  return { ...api, databasePath, startRestoredApi };
}

async function getEpoch(caller) {
  return (await caller.get('/changes')).get('Server-Epoch');
}

function markAsReplay(operation, payloadChanges) {
  return { ...operation, isReplay: true, payload: { ...operation.payload, ...payloadChanges } };
}

test('accepts the current epoch and returns it', async (t) => {
  const { rep } = await startApi(t);
  const epoch = await getEpoch(rep);

  const response = await rep.post('/sync', { ops: [] }).set('Server-Epoch', epoch);

  assert.deepEqual([response.status, response.get('Server-Epoch')], [200, epoch]);
});

test('keeps the epoch across a restart', async (t) => {
  const { context, users, rep } = await startApi(t);

  const { signInAs } = await serveContext(t, context);

  assert.equal(await getEpoch(signInAs(users.rep)), await getEpoch(rep));
});

test('answers a pull from the previous epoch with server_restored and the new epoch', async (t) => {
  const { rep, startRestoredApi } = await startBackedUpApi(t);
  const restoredRep = await startRestoredApi();

  const response = await restoredRep.get('/changes').set('Server-Epoch', await getEpoch(rep));

  assert.equal(describeRefusal(response), '410 server_restored');
  assert.equal(response.get('Server-Epoch'), await getEpoch(restoredRep));
});

test('applies nothing from a push of the previous epoch', async (t) => {
  const { rep, client, startRestoredApi } = await startBackedUpApi(t);
  const restoredRep = await startRestoredApi();
  const ops = [buildDeleteOperation('client', client)];

  const response = await restoredRep
    .post('/sync', { ops })
    .set('Server-Epoch', await getEpoch(rep));

  assert.equal(describeRefusal(response), '410 server_restored');
  assert.deepEqual((await restoredRep.pullPage()).clients, [client]);
});

test('answers a replayed update from its receipt', async (t) => {
  const { rep, client } = await startApiWithClient(t);
  const operation = buildUpdateOperation('client', client, { city: 'Santos' });
  const firstResult = await rep.pushOperation(operation);

  assert.deepEqual(await rep.pushOperation(markAsReplay(operation)), firstResult);
});

test('recovers a client and a sale made after the backup, with the same number', async (t) => {
  const { rep, catalog, startRestoredApi } = await startBackedUpApi(t);
  const client = buildClient();
  const creation = buildCreateOperation('client', client);
  const signing = buildSigningOperation({ client, catalog });
  const [, { proposalNo }] = await rep.pushBatch([creation, signing]);
  const restoredRep = await startRestoredApi();

  await restoredRep.pushBatch([markAsReplay(creation), markAsReplay(signing, { proposalNo })]);

  const { sales } = await restoredRep.pullPage();
  assert.equal(sales[0].proposalNo, proposalNo);
  assert.deepEqual(sales, (await rep.pullPage()).sales);
});

test('makes a replayed update without a receipt a conflict, even on an equal version', async (t) => {
  const { rep, client, startRestoredApi } = await startBackedUpApi(t);
  const operation = buildUpdateOperation('client', client, { city: 'Santos' });
  await rep.pushOperation(operation);
  const restoredRep = await startRestoredApi();

  const result = await restoredRep.pushOperation(markAsReplay(operation));

  assert.deepEqual(result, { opId: operation.id, status: 'conflict', serverRecord: client });
});

test('gives the same id to a user who is created again after a restore', async (t) => {
  const { context, databasePath } = await startBackedUpApi(t);
  const values = { name: 'Bruna Dias', role: 'rep', teamName: 'Norte' };
  const { id } = createUser(context, null, { ...values, email: 'bruna@example.com' });
  const restoredContext = createTestContext({ databasePath });

  const user = createUser(restoredContext, null, { ...values, email: 'Bruna@example.com' });

  assert.equal(user.id, id);
});

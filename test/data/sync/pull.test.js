import { deleteClient } from '@repositories/clients';
import { getFamily } from '@repositories/dependents';
import { findRecord } from '@repositories/records';
import { findServerCopy, storeServerRecords } from '@repositories/serverCopies';
import { saveSettings } from '@repositories/settings';
import { listTeamMembers } from '@repositories/team';
import { runTransaction } from '@repositories/transaction';

import { buildDependent } from '../../../domain/test/builders';
import { addClient, addDependent } from '../../support/localRecords';
import {
  limitToPath,
  loseResponse,
  respondWith,
  runDuringRequest,
} from '../../support/serverFaults';
import {
  arrangePhone,
  arrangeSubmittedSale,
  arrangeSyncedClient,
  captureRequests,
  changeOnOtherPhone,
  countPhoneRows,
  countRecords,
  editClient,
  openPhone,
  restartPhone,
  syncWithFault,
} from '../../support/syncScenarios';

function insertClients(server, clientCount) {
  for (let index = 0; index < clientCount; index += 1) server.insertClient();
}

test('follows the cursor through pages of 1,000 records', async () => {
  const { server, store } = await arrangePhone();
  insertClients(server, 1001);

  const requests = await captureRequests(server, store.syncEngine.syncNow);

  expect(requests).toEqual(['GET /changes', 'GET /changes', 'GET /catalog']);
  expect(await countPhoneRows(store, 'clients')).toBe(1001);
});

test('stores a record that arrives a page before its client', async () => {
  const { server, store } = await arrangePhone();
  const client = server.insertClient();
  const dependent = server.insertRecord('dependent', buildDependent({ clientId: client.id }));
  insertClients(server, 1000);
  server.updateClient(client.id, { notes: 'Edited last' });

  await store.syncEngine.syncNow();

  expect((await getFamily(store, client.id)).dependents).toEqual([dependent]);
});

test('applies a tombstone', async () => {
  const { server, store, client } = await arrangeSyncedClient();
  await changeOnOtherPhone(server, 'supervisor', (store) => deleteClient(store, client.id));

  await store.syncEngine.syncNow();

  expect(await findRecord(store, 'client', client.id)).toMatchObject({ deleted: true });
});

test("stores the server's copy beside a record with a queued operation", async () => {
  const { server, store, client } = await arrangeSyncedClient();
  await editClient(store, client, { notes: 'Mine' });
  const serverClient = server.updateClient(client.id, { notes: 'Theirs' });

  await syncWithFault(server, store, limitToPath('/sync', respondWith(503)));

  expect(await findRecord(store, 'client', client.id)).toMatchObject({ notes: 'Mine' });
  expect(await findServerCopy(store, client.id)).toEqual(serverClient);
});

test('applies the stored copy when an older receipt empties the outbox', async () => {
  const { server, store, client } = await arrangeSyncedClient();
  await editClient(store, client, { notes: 'Mine' });
  await syncWithFault(server, store, loseResponse);
  const serverClient = server.updateClient(client.id, { notes: 'Later' });
  await store.syncEngine.syncIfOnline();

  await store.syncEngine.syncNow();

  expect(await findRecord(store, 'client', client.id)).toEqual(serverClient);
  expect(await countPhoneRows(store, 'server_copies')).toBe(0);
});

test('a page in flight does not lower the version of a record', async () => {
  const { server, store } = await arrangePhone();
  const sale = server.insertSubmittedSale();
  const storeDecision = () =>
    runTransaction(store, (store) =>
      storeServerRecords(store, {
        sale: [server.decideSale({ saleId: sale.id, decision: 'approve' })],
      }),
    );

  await syncWithFault(server, store, runDuringRequest('/changes', storeDecision));

  expect(await findRecord(store, 'sale', sale.id)).toMatchObject({ status: 'approved' });
});

test('pulls from the beginning when the server rejects the cursor', async () => {
  const { server, store } = await arrangePhone();
  const client = server.insertClient();
  await saveSettings(store, { cursor: 'older-format' });

  await store.syncEngine.syncNow();

  expect(await findRecord(store, 'client', client.id)).toEqual(client);
});

describe('a full pull after a scope change', () => {
  function updateUser(server, userName, column, value) {
    const sql = `UPDATE users SET ${column} = ? WHERE id = ?`;
    server.context.database.prepare(sql).run(value, server.users[userName].id);
  }

  function moveRepToOtherTeam(server) {
    updateUser(server, 'rep', 'teamId', server.users.otherRep.teamId);
  }

  async function arrangeSupervisor() {
    const { server, client } = await arrangeSubmittedSale();
    return { server, client, store: await openPhone(server, 'supervisor') };
  }

  test('deletes the records and documents that are absent', async () => {
    const { server, store } = await arrangeSupervisor();
    moveRepToOtherTeam(server);

    await store.syncEngine.syncNow();

    expect(await countRecords(store)).toBe(0);
  });

  test('delivers older records that entered the scope', async () => {
    const { server, client } = await arrangeSyncedClient();
    server.insertClient({}, server.users.otherRep);
    const store = await openPhone(server, 'otherSupervisor');
    moveRepToOtherTeam(server);

    await store.syncEngine.syncNow();

    expect(await findRecord(store, 'client', client.id)).not.toBeNull();
  });

  test("refreshes the user's role and team", async () => {
    const { server, store } = await arrangePhone();
    updateUser(server, 'rep', 'role', 'supervisor');

    await store.syncEngine.syncNow();

    expect(store.user.role).toBe('supervisor');
    expect(await listTeamMembers(store)).toHaveLength(3);
  });

  test('keeps an absent record that has a queued operation', async () => {
    const { server, store } = await arrangeSupervisor();
    const newClient = await addClient(store);
    moveRepToOtherTeam(server);

    await syncWithFault(server, store, limitToPath('/sync', respondWith(503)));

    expect(await findRecord(store, 'client', newClient.id)).toEqual(newClient);
  });

  test('deletes an absent record once its operation is acknowledged', async () => {
    const { server, store, client } = await arrangeSupervisor();
    const dependent = await addDependent(store, client);
    moveRepToOtherTeam(server);
    await syncWithFault(server, store, limitToPath('/sync', respondWith(503)));

    await store.syncEngine.syncNow();

    expect(server.findRecord('dependent', dependent.id)).not.toBeNull();
    expect(await countRecords(store)).toBe(0);
  });

  test('deletes nothing before its last page, and resumes after a restart', async () => {
    const { server, store, client } = await arrangeSupervisor();
    for (let index = 0; index < 1001; index += 1) server.insertClient({}, server.users.teammate);
    moveRepToOtherTeam(server);
    let pullCount = 0;
    const failLastPage = (request, response, next) =>
      ++pullCount === 3 ? respondWith(503)(request, response) : next();
    await syncWithFault(server, store, limitToPath('/changes', failLastPage));
    const interruptedCount = await countPhoneRows(store, 'clients');

    const restartedStore = await restartPhone(server, store);
    await restartedStore.syncEngine.syncNow();

    expect(interruptedCount).toBe(1 + 1000);
    expect(await findRecord(restartedStore, 'client', client.id)).toBeNull();
    expect(await countPhoneRows(restartedStore, 'clients')).toBe(1001);
  });
});

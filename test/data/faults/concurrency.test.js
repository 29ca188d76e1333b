import { setImmediate } from 'node:timers/promises';

import { deleteClient } from '@repositories/clients';
import { getFamily } from '@repositories/dependents';
import { countUnsyncedRecords } from '@repositories/outbox';
import { findRecord } from '@repositories/records';
import { findSaleDocument } from '@repositories/saleDocuments';
import { pullChanges } from '@sync/pull';
import { pushOutbox } from '@sync/push';

import { addClient, addDependent, addSignedSale } from '../../support/localRecords';
import { limitToPath, respondWith, runDuringRequest } from '../../support/serverFaults';
import {
  arrangePhone,
  arrangeSyncedClient,
  countPhoneRows,
  countRecords,
  editClient,
  listOperations,
  openPhone,
  syncWithFault,
} from '../../support/syncScenarios';

test('a client edited while its previous edit is in flight stays pending until both arrive', async () => {
  const { server, store, client } = await arrangeSyncedClient();
  await editClient(store, client, { notes: 'First' });
  async function editAndDisconnect() {
    await editClient(store, client, { notes: 'Second' });
    server.setMode(limitToPath('/sync', respondWith(503)));
  }
  const getState = async () => ({
    phoneNotes: (await findRecord(store, 'client', client.id)).notes,
    serverNotes: server.findRecord('client', client.id).notes,
    pendingCount: (await countUnsyncedRecords(store)).pendingCount,
  });

  await syncWithFault(server, store, runDuringRequest('/sync', editAndDisconnect));
  const stateAfterFirstEdit = await getState();
  await store.syncEngine.syncNow();

  expect(stateAfterFirstEdit).toEqual({
    phoneNotes: 'Second',
    serverNotes: 'First',
    pendingCount: 1,
  });
  expect(await getState()).toEqual({
    phoneNotes: 'Second',
    serverNotes: 'Second',
    pendingCount: 0,
  });
});

describe('a client created and edited twice offline, with a signed sale', () => {
  async function arrangeOfflineWork() {
    const { server, store } = await arrangePhone();
    const client = await addClient(store);
    await editClient(store, client, { notes: 'First' });
    await editClient(store, client, { notes: 'Second' });
    return { server, store, client, sale: await addSignedSale(store, client) };
  }

  test('syncs without a conflict', async () => {
    const { server, store, client, sale } = await arrangeOfflineWork();

    await store.syncEngine.syncNow();

    expect(await listOperations(store)).toEqual([]);
    expect(server.findRecord('client', client.id)).toMatchObject({ notes: 'Second', version: 3 });
    expect(server.findRecord('sale', sale.id).status).toBe('submitted');
  });

  test('conflicts with a server edit in between, and overwrites nothing', async () => {
    const { server, store, client, sale } = await arrangeOfflineWork();
    const editOnServer = () => server.updateClient(client.id, { notes: 'Theirs' });

    await syncWithFault(server, store, runDuringRequest('/sync', editOnServer));

    expect(await countUnsyncedRecords(store)).toMatchObject({ totalCount: 1, conflictCount: 1 });
    expect(server.findRecord('client', client.id).notes).toBe('Theirs');
    expect((await findRecord(store, 'client', client.id)).notes).toBe('Second');
    expect(server.findRecord('sale', sale.id).status).toBe('submitted');
  });
});

test('a client deleted between its push and the next pull stays deleted', async () => {
  const { store } = await arrangePhone();
  const client = await addClient(store);
  await pushOutbox(store, () => {});
  await deleteClient(store, client.id);

  await pullChanges(store, () => {});
  const pulledClient = await findRecord(store, 'client', client.id);
  await store.syncEngine.syncNow();

  expect(pulledClient.deleted).toBe(true);
  expect(await findRecord(store, 'client', client.id)).toMatchObject({ deleted: true, version: 2 });
});

test('a client saved while a pull transaction is open commits, and so does the page', async () => {
  const { server, store } = await arrangePhone();
  const pulledClient = server.insertClient();
  let save;
  store.services.sqlite.setStatementHook(async (sql) => {
    if (save || !sql.includes('INTO clients')) return;
    save = addClient(store);
    await setImmediate();
  });

  await store.syncEngine.syncNow();

  expect(await findRecord(store, 'client', pulledClient.id)).toEqual(pulledClient);
  expect(await findRecord(store, 'client', (await save).id)).not.toBeNull();
});

describe('a client reassigned while the rep signs a sale offline', () => {
  async function arrangeReassignedSale() {
    const { server, store, client } = await arrangeSyncedClient();
    const newOwnerStore = await openPhone(server, 'teammate');
    const dependent = await addDependent(store, client);
    const sale = await addSignedSale(store, client);
    server.updateClient(client.id, { ownerId: newOwnerStore.user.id });
    await store.syncEngine.syncNow();
    await newOwnerStore.syncEngine.syncNow();
    return { server, store, newOwnerStore, dependent, sale };
  }

  test("gets the sale, as the signing rep's and with a review flag", async () => {
    const { server, store, sale } = await arrangeReassignedSale();

    expect(server.findRecord('sale', sale.id)).toMatchObject({
      status: 'submitted',
      ownerId: store.user.id,
      reviewFlags: ['client_reassigned'],
    });
  });

  test('reaches the new owner with every record', async () => {
    const { newOwnerStore: store, dependent, sale } = await arrangeReassignedSale();

    expect((await getFamily(store, sale.clientId)).dependents).toMatchObject([
      { id: dependent.id },
    ]);
    expect(await findRecord(store, 'simulation', sale.simulationId)).not.toBeNull();
    expect(await findRecord(store, 'sale', sale.id)).toMatchObject({ status: 'submitted' });
    expect(await findSaleDocument(store, sale.contentHash)).not.toBeNull();
    expect(await countPhoneRows(store, 'history_entries')).toBe(4);
  });

  test("leaves nothing on the former owner's screens", async () => {
    const { store } = await arrangeReassignedSale();

    expect(await countRecords(store)).toBe(0);
    expect(await listOperations(store)).toEqual([]);
  });
});

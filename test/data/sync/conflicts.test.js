import { deleteClient } from '@repositories/clients';
import { findRecord } from '@repositories/records';
import { cancelSale, updateSaleSchedule } from '@repositories/sales';
import { discardChanges, keepLocalChanges } from '@repositories/syncResolution';

import { addDependent, addSignedSale, signProposal } from '../../support/localRecords';
import {
  arrangeSyncedClient,
  arrangeSyncedSale,
  changeOnOtherPhone,
  editClient,
  listOperations,
} from '../../support/syncScenarios';

async function arrangeConflict() {
  const { server, store, client } = await arrangeSyncedClient();
  server.updateClient(client.id, { notes: 'Theirs', city: 'Santos' });
  await editClient(store, client, { notes: 'Mine' });
  await editClient(store, client, { number: '7' });
  await store.syncEngine.syncNow();
  return { server, store, client };
}

test('a conflict overwrites neither side', async () => {
  const { server, store, client } = await arrangeConflict();

  expect(await listOperations(store)).toMatchObject([{ state: 'conflict' }, { state: 'pending' }]);
  expect(await findRecord(store, 'client', client.id)).toMatchObject({ notes: 'Mine' });
  expect(server.findRecord('client', client.id)).toMatchObject({ notes: 'Theirs', version: 2 });
});

test('the same change on both sides needs no choice', async () => {
  const { server, store, client } = await arrangeSyncedClient();
  const serverClient = server.updateClient(client.id, { notes: 'Same', city: 'Santos' });
  await editClient(store, client, { notes: 'Same' });

  await store.syncEngine.syncNow();

  expect(await listOperations(store)).toEqual([]);
  expect(await findRecord(store, 'client', client.id)).toEqual(serverClient);
});

describe('keep mine', () => {
  test("resends only the fields changed here, on the server's version", async () => {
    const { server, store, client } = await arrangeConflict();

    await keepLocalChanges(store, { entityId: client.id, serverVersion: 2 });
    await store.syncEngine.syncNow();

    const serverClient = server.findRecord('client', client.id);
    expect(serverClient).toMatchObject({ notes: 'Mine', number: '7', city: 'Santos', version: 3 });
    expect(await findRecord(store, 'client', client.id)).toEqual(serverClient);
  });

  test('conflicts again with a version that the user has not seen', async () => {
    const { server, store, client } = await arrangeConflict();
    server.updateClient(client.id, { notes: 'Newer' });
    await store.syncEngine.syncNow();

    await keepLocalChanges(store, { entityId: client.id, serverVersion: 2 });
    await store.syncEngine.syncNow();

    expect(server.findRecord('client', client.id).notes).toBe('Newer');
    expect(await listOperations(store)).toMatchObject([{ state: 'conflict' }]);
  });

  test('deletes a client that was edited on the server', async () => {
    const { server, store, client } = await arrangeConflict();
    await deleteClient(store, client.id);

    await keepLocalChanges(store, { entityId: client.id, serverVersion: 2 });
    await store.syncEngine.syncNow();

    expect(server.findRecord('client', client.id).deleted).toBe(true);
  });

  test('restores an edited client that was deleted on the server', async () => {
    const { server, store, client } = await arrangeSyncedClient();
    await changeOnOtherPhone(server, 'supervisor', (store) => deleteClient(store, client.id));
    await editClient(store, client, { notes: 'Mine' });
    await store.syncEngine.syncNow();

    await keepLocalChanges(store, { entityId: client.id, serverVersion: 2 });
    await store.syncEngine.syncNow();

    expect(server.findRecord('client', client.id)).toMatchObject({ notes: 'Mine', deleted: false });
  });
});

describe('take server', () => {
  test("drops all of the record's operations and shows the server's copy", async () => {
    const { server, store, client } = await arrangeConflict();

    await discardChanges(store, client.id);

    expect(await listOperations(store)).toEqual([]);
    expect(await findRecord(store, 'client', client.id)).toEqual(
      server.findRecord('client', client.id),
    );
  });

  test('shows a copy that was pulled after the conflict', async () => {
    const { server, store, client } = await arrangeConflict();
    const newerClient = server.updateClient(client.id, { notes: 'Newer' });
    await store.syncEngine.syncNow();

    await discardChanges(store, client.id);

    expect(await findRecord(store, 'client', client.id)).toEqual(newerClient);
  });

  test("keeps the operations of the client's other records", async () => {
    const { server, store, client } = await arrangeConflict();
    const dependent = await addDependent(store, client);
    const sale = await addSignedSale(store, client);

    await discardChanges(store, client.id);
    await store.syncEngine.syncNow();

    expect(server.findRecord('dependent', dependent.id)).not.toBeNull();
    expect(server.findRecord('sale', sale.id).status).toBe('submitted');
  });
});

describe('on a sale', () => {
  const setPaymentDay = (store, sale, paymentDay) =>
    updateSaleSchedule(store, { saleId: sale.id, schedule: { paymentDay } });

  test.each([
    ['cancelled', (store, sale) => cancelSale(store, sale.id)],
    ['submitted', signProposal],
  ])("takes the server's status %s without asking", async (status, changeStatus) => {
    const { server, store, sale } = await arrangeSyncedSale();
    await changeOnOtherPhone(server, 'supervisor', (store) => changeStatus(store, sale));
    await setPaymentDay(store, sale, 5);

    await store.syncEngine.syncNow();

    expect(await listOperations(store)).toEqual([]);
    expect(await findRecord(store, 'sale', sale.id)).toMatchObject({ status, paymentDay: 10 });
  });

  test('asks when only other fields differ', async () => {
    const { server, store, sale } = await arrangeSyncedSale();
    await changeOnOtherPhone(server, 'supervisor', (store) => setPaymentDay(store, sale, 20));
    await setPaymentDay(store, sale, 5);

    await store.syncEngine.syncNow();

    expect(await listOperations(store)).toMatchObject([{ entity: 'sale', state: 'conflict' }]);
  });
});

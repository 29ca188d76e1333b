import { deleteClient } from '@repositories/clients';
import { cancelSale } from '@repositories/sales';
import { listSyncItems, previewDiscard } from '@repositories/syncItems';

import { SIGNATURE_PNG_BASE64 } from '../../../domain/test/builders';
import {
  addClient,
  addDependent,
  addDraft,
  addSignedSale,
  signProposal,
} from '../../support/localRecords';
import { limitToPath, respondWith } from '../../support/serverFaults';
import {
  arrangePhone,
  arrangeSyncedClient,
  arrangeSyncedSale,
  changeOnOtherPhone,
  editClient,
  exhaustAttempts,
  syncWithFault,
} from '../../support/syncScenarios';

function listItems(store, page) {
  return listSyncItems(store, { limit: 40, offset: 0, ...page });
}

describe('items', () => {
  test('a record with several operations is one item, under its current name', async () => {
    const { store } = await arrangePhone();
    const client = await addClient(store);
    await editClient(store, client, { name: 'Helena Prado' });

    expect(await listItems(store)).toMatchObject([
      { id: client.id, kind: 'create', clientName: 'Helena Prado' },
    ]);
  });

  test('an edit followed by a deletion is a deletion', async () => {
    const { store, client } = await arrangeSyncedClient();
    await editClient(store, client, { number: '7' });
    await deleteClient(store, client.id);

    expect(await listItems(store)).toMatchObject([{ kind: 'delete' }]);
  });

  test('conflicts come before failures, and failures before the queue', async () => {
    const { server, store, client } = await arrangeSyncedClient();
    await addClient(store);
    await syncWithFault(server, store, 'refusing');
    await editClient(store, client, { number: '7' });
    server.updateClient(client.id, { number: '8' });
    await store.syncEngine.syncNow();
    await addClient(store);

    const items = await listItems(store);

    expect(items.map(({ state }) => state)).toEqual(['conflict', 'refused', 'pending']);
  });

  test('a page starts at its offset', async () => {
    const { store } = await arrangePhone();
    const clients = [await addClient(store), await addClient(store), await addClient(store)];

    expect(await listItems(store, { limit: 1, offset: 1 })).toMatchObject([{ id: clients[1].id }]);
  });

  test('a dependent of a refused new client is blocked by it', async () => {
    const { server, store } = await arrangePhone();
    await addDependent(store, await addClient(store));
    await syncWithFault(server, store, 'refusing');

    expect(await listItems(store)).toMatchObject([
      { entity: 'client', isCorrectable: true },
      { entity: 'dependent', isBlockedByClient: true },
    ]);
  });

  test('an edit of a client that has left the phone is listed, and is not correctable', async () => {
    const { server, store, client } = await arrangeSyncedClient();
    await editClient(store, client, { number: '7' });
    server.updateClient(client.id, { ownerId: server.users.teammate.id });
    await store.syncEngine.syncNow();

    expect(await listItems(store)).toMatchObject([
      { clientName: null, lastError: 'out_of_scope', isCorrectable: false },
    ]);
  });
});

test('a conflict separates the fields changed here from those changed only on the server', async () => {
  const { server, store, client } = await arrangeSyncedClient();
  await editClient(store, client, { number: '7', city: 'Valinhos' });
  server.updateClient(client.id, { district: 'Centro', city: 'Valinhos' });
  await store.syncEngine.syncNow();

  const [{ conflict }] = await listItems(store);

  expect(conflict).toMatchObject({ disputedFields: ['number'], serverOnlyFields: ['district'] });
});

describe('signed contracts', () => {
  test('listing one reads no signature from the database', async () => {
    const { server, store, sale } = await arrangeSyncedSale();
    await changeOnOtherPhone(server, 'supervisor', (store) => cancelSale(store, sale.id));
    await signProposal(store, sale);
    await store.syncEngine.syncNow();
    const spies = ['selectAll', 'selectOne'].map((method) => jest.spyOn(store.database, method));

    await listItems(store);

    const results = await Promise.all(
      spies.flatMap(({ mock }) => mock.results.map(({ value }) => value)),
    );
    expect(JSON.stringify(results)).toContain(sale.planName);
    expect(JSON.stringify(results)).not.toContain(SIGNATURE_PNG_BASE64);
  });

  test("one whose client has left the phone keeps its holder's name", async () => {
    const { server, store, client, sale } = await arrangeSyncedSale();
    await signProposal(store, sale);
    server.updateClient(client.id, { ownerId: server.users.teammate.id });
    await syncWithFault(server, store, limitToPath('/sync', respondWith(503)));

    expect(await listItems(store)).toMatchObject([
      { kind: 'sign', clientName: client.name },
      { entity: 'historyEntry', clientName: null },
    ]);
  });

  test('one that the server may have received cannot become a new sale', async () => {
    const { server, store, sale } = await arrangeSyncedSale();
    await signProposal(store, sale);
    await exhaustAttempts(server, store);

    const [{ contract }] = await listItems(store);

    expect(contract.isResubmittable).toBe(false);
  });
});

describe('previewDiscard', () => {
  test("counts a new client's other records", async () => {
    const { store } = await arrangePhone();
    const client = await addClient(store);
    await addDependent(store, client);
    await addDraft(store, client);

    expect(await previewDiscard(store, client.id)).toEqual({
      isProtected: false,
      countsByEntity: { dependent: 1, simulation: 1, sale: 1, historyEntry: 1 },
    });
  });

  test('protects a new client that has a signed sale', async () => {
    const { store } = await arrangePhone();
    const client = await addClient(store);
    await addSignedSale(store, client);

    expect(await previewDiscard(store, client.id)).toMatchObject({ isProtected: true });
  });
});

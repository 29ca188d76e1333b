import { normalizeClient } from '@soleira/domain';

import { createRecord } from '@repositories/localWrites';
import { findRecord } from '@repositories/records';

import { buildBirthDate, buildClient } from '../../../domain/test/builders';
import { addClient, addDependent, addSignedSale } from '../../support/localRecords';
import { limitToPath, respondWith } from '../../support/serverFaults';
import {
  arrangePhone,
  arrangeSyncedClient,
  editClient,
  exhaustAttempts,
  listOperations,
  recordBatches,
  syncWithFault,
} from '../../support/syncScenarios';

async function addClients(store, clientCount) {
  const clientIds = [];
  while (clientIds.length < clientCount) clientIds.push((await addClient(store)).id);
  return clientIds;
}

/** Answers with `status` every push that carries one of `recordIds`. */
function failBatchesWith(server, store, { recordIds, status }) {
  const listBatches = recordBatches(store);
  const failBatch = (request, response, next) => {
    const isAffected = listBatches()
      .at(-1)
      .some(({ entityId }) => recordIds.includes(entityId));
    if (isAffected) respondWith(status)(request, response);
    else next();
  };
  server.setMode(limitToPath('/sync', failBatch));
}

test('sends operations in creation order, in batches of 50', async () => {
  const { store } = await arrangePhone();
  const listBatches = recordBatches(store);
  const clientIds = await addClients(store, 120);

  await store.syncEngine.syncNow();

  expect(listBatches().map((batch) => batch.length)).toEqual([50, 50, 20]);
  expect(
    listBatches()
      .flat()
      .map(({ entityId }) => entityId),
  ).toEqual(clientIds);
});

test("ends a batch before a record's second operation, which takes the version of the ok", async () => {
  const { store } = await arrangePhone();
  const listBatches = recordBatches(store);
  const client = await addClient(store);
  await editClient(store, client, { notes: 'Edited' });
  const laterClient = await addClient(store);

  await store.syncEngine.syncNow();

  expect(listBatches()).toMatchObject([
    [{ entityId: client.id, baseVersion: 0 }],
    [{ entityId: client.id, baseVersion: 1 }, { entityId: laterClient.id }],
  ]);
});

test('finds the operation that got a batch refused by sending each one alone', async () => {
  const { server, store } = await arrangePhone();
  const [, refusedId] = await addClients(store, 3);
  failBatchesWith(server, store, { recordIds: [refusedId], status: 413 });

  await store.syncEngine.syncNow();

  expect(await listOperations(store)).toMatchObject([{ entityId: refusedId, state: 'refused' }]);
});

test('operations that always fail do not starve later ones', async () => {
  const { server, store } = await arrangePhone();
  const failingIds = await addClients(store, 4);
  const client = await addClient(store);
  failBatchesWith(server, store, { recordIds: failingIds, status: 500 });
  await store.syncEngine.syncNow();

  await store.syncEngine.syncNow();

  expect(server.findRecord('client', client.id)).not.toBeNull();
  expect((await listOperations(store)).map(({ attempts }) => attempts)).toEqual([2, 2, 2, 2]);
});

test('stops sending single operations when the server is unreachable', async () => {
  const { server, store } = await arrangePhone();
  await addClients(store, 20);
  await syncWithFault(server, store, 'offline');
  const listBatches = recordBatches(store);

  await syncWithFault(server, store, 'offline');

  expect(listBatches().map((batch) => batch.length)).toEqual([1, 1, 1]);
});

test('pulls even when the push failed', async () => {
  const { server, store } = await arrangePhone();
  await addClient(store);
  const serverClient = server.insertClient();

  await syncWithFault(server, store, limitToPath('/sync', respondWith(500)));

  expect(await findRecord(store, 'client', serverClient.id)).not.toBeNull();
});

describe('holding back', () => {
  const TRANSIENT_FAULTS = [
    ['backing off', (server, store) => syncWithFault(server, store, 'failing')],
    ['failed', exhaustAttempts],
  ];
  const REFUSAL = ['refused', (server, store) => syncWithFault(server, store, 'refusing')];

  test.each([...TRANSIENT_FAULTS, REFUSAL])(
    "a client's create that is %s holds back only that client's records",
    async (_state, blockOutbox) => {
      const { server, store } = await arrangePhone();
      const client = await addClient(store);
      await blockOutbox(server, store);
      await addSignedSale(store, client);
      const otherClient = await addClient(store);
      const listBatches = recordBatches(store);

      await store.syncEngine.syncIfOnline();

      expect(listBatches()).toMatchObject([[{ entityId: otherClient.id }]]);
    },
  );

  test.each(TRANSIENT_FAULTS)(
    "a client's update that is %s holds back only its later updates",
    async (_state, blockOutbox) => {
      const { server, store, client } = await arrangeSyncedClient();
      await editClient(store, client, { notes: 'First' });
      await blockOutbox(server, store);
      await editClient(store, client, { notes: 'Second' });
      const dependent = await addDependent(store, client);
      const listBatches = recordBatches(store);

      await store.syncEngine.syncIfOnline();

      expect(listBatches()).toMatchObject([[{ entityId: dependent.id }]]);
    },
  );

  test("a conflict on a client does not delay that client's sale", async () => {
    const { server, store, client } = await arrangeSyncedClient();
    server.updateClient(client.id, { notes: 'Theirs' });
    await editClient(store, client, { notes: 'Mine' });
    await store.syncEngine.syncNow();
    const sale = await addSignedSale(store, client);

    await store.syncEngine.syncNow();

    expect(server.findRecord('sale', sale.id).status).toBe('submitted');
  });

  test("a record sent in the batch of its client's refused create stays pending", async () => {
    const { store } = await arrangePhone();
    const invalidFields = normalizeClient(buildClient({ birthDate: buildBirthDate(17) }));
    await addDependent(store, await createRecord(store, 'client', invalidFields));

    await store.syncEngine.syncNow();

    expect(await listOperations(store)).toMatchObject([
      { entity: 'client', state: 'refused', lastError: 'invalid_payload' },
      { entity: 'dependent', state: 'pending' },
    ]);
  });
});

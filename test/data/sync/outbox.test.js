import { CLIENT_FIELDS, pickFields } from '@soleira/domain';

import { updateClient } from '@repositories/clients';
import { countUnsyncedRecords } from '@repositories/outbox';
import { findRecord } from '@repositories/records';

import { addClient, signProposal } from '../../support/localRecords';
import {
  arrangePhone,
  arrangeSyncedClient,
  arrangeSyncedSale,
  editClient,
  listOperations,
  recordBatches,
} from '../../support/syncScenarios';

test('sends a create with base version 0 and all fields', async () => {
  const { store } = await arrangePhone();
  const listBatches = recordBatches(store);
  const client = await addClient(store);

  await store.syncEngine.syncNow();

  expect(listBatches().flat()).toEqual([
    {
      id: expect.any(String),
      entity: 'client',
      entityId: client.id,
      op: 'upsert',
      baseVersion: 0,
      payload: pickFields(client, [...CLIENT_FIELDS, 'createdAt']),
    },
  ]);
});

test('queues only the fields changed in the form, with the version at Save', async () => {
  const { server, store, client } = await arrangeSyncedClient();
  server.updateClient(client.id, { city: 'Santos' });
  await store.syncEngine.syncNow();

  const values = { ...client, notes: 'Mine' };
  await updateClient(store, { clientId: client.id, initialValues: client, values });

  const [{ baseVersion, payload }] = await listOperations(store);
  expect({ baseVersion, payload }).toEqual({ baseVersion: 2, payload: { notes: 'Mine' } });
});

test('asks the user when a pull changed an edited field while the form was open', async () => {
  const { server, store, client } = await arrangeSyncedClient();
  server.updateClient(client.id, { notes: 'Theirs' });
  await store.syncEngine.syncNow();

  const values = { ...client, notes: 'Mine' };
  const save = updateClient(store, { clientId: client.id, initialValues: client, values });

  await expect(save).rejects.toMatchObject({ code: 'concurrent_edit' });
});

test('rolls back the row and its operation when the history entry cannot be written', async () => {
  const { store, sale } = await arrangeSyncedSale();
  store.services.sqlite.setStatementHook((sql) => {
    if (sql.includes('INTO history_entries')) throw new Error('database or disk is full');
  });

  await expect(signProposal(store, sale)).rejects.toThrow('disk is full');

  expect(await findRecord(store, 'sale', sale.id)).toEqual(sale);
  expect(await listOperations(store)).toEqual([]);
});

test('counts each unsynced record once, under the state of its first operation', async () => {
  const { server, store, client } = await arrangeSyncedClient();
  server.updateClient(client.id, { notes: 'Theirs' });
  await editClient(store, client, { notes: 'Mine' });
  await store.syncEngine.syncNow();
  await editClient(store, client, { city: 'Santos' });
  await addClient(store);

  const counts = await countUnsyncedRecords(store);

  expect(counts).toEqual({ totalCount: 2, pendingCount: 1, failedCount: 0, conflictCount: 1 });
});

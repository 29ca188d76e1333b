import { reassignClients } from '@repositories/clients';
import { getClientDirectory } from '@repositories/documentFiles';
import { findServerCopy } from '@repositories/serverCopies';

import { addDependent, addSignedSale } from '../../support/localRecords';
import { limitToPath, respondWith } from '../../support/serverFaults';
import {
  arrangeSubmittedSale,
  arrangeSyncedClient,
  changeOnOtherPhone,
  countRecords,
  editClient,
  listOperations,
  openPhone,
  syncWithFault,
} from '../../support/syncScenarios';

function reassignOnServer(server, client, userName = 'teammate') {
  server.updateClient(client.id, { ownerId: server.users[userName].id });
}

test("a supervisor's offline reassignment gives the new owner every record", async () => {
  const { server, store, client } = await arrangeSubmittedSale();
  const newOwnerStore = await openPhone(server, 'teammate');
  const reassignment = { clientIds: [client.id], ownerId: newOwnerStore.user.id };

  await changeOnOtherPhone(server, 'supervisor', (store) => reassignClients(store, reassignment));
  await newOwnerStore.syncEngine.syncNow();

  expect(await countRecords(newOwnerStore)).toBe(await countRecords(store));
});

test("the former owner's phone deletes the client's rows, documents and files", async () => {
  const { server, store, client } = await arrangeSubmittedSale();
  const { files } = store.services;
  const pdfPath = `${getClientDirectory(store, client.id)}/contract.pdf`;
  await files.moveFile(files.writeCacheFile('contract.pdf', '%PDF'), pdfPath);
  reassignOnServer(server, client);

  await store.syncEngine.syncNow();

  expect(await countRecords(store)).toBe(0);
  expect(await files.hasFile(pdfPath)).toBe(false);
});

test('a removal deletes no operation', async () => {
  const { server, store, client } = await arrangeSyncedClient();
  await addSignedSale(store, client);
  const operationIds = (await listOperations(store)).map(({ id }) => ({ id }));
  reassignOnServer(server, client);

  await syncWithFault(server, store, limitToPath('/sync', respondWith(503)));

  expect(await countRecords(store)).toBe(0);
  expect(await listOperations(store)).toMatchObject(operationIds);
});

test('an ok for a removed record does not bring its row back', async () => {
  const { server, store, client } = await arrangeSyncedClient();
  const dependent = await addDependent(store, client);
  reassignOnServer(server, client);
  await syncWithFault(server, store, limitToPath('/sync', respondWith(503)));

  await store.syncEngine.syncNow();

  expect(server.findRecord('dependent', dependent.id)).not.toBeNull();
  expect(await countRecords(store)).toBe(0);
});

test("a conflict on a removed client becomes a refusal, without the server's copy", async () => {
  const { server, store, client } = await arrangeSyncedClient();
  server.updateClient(client.id, { notes: 'Theirs' });
  await editClient(store, client, { notes: 'Mine' });
  await store.syncEngine.syncNow();
  reassignOnServer(server, client);

  await store.syncEngine.syncNow();

  expect(await listOperations(store)).toMatchObject([
    { state: 'refused', lastError: 'out_of_scope' },
  ]);
  expect(await findServerCopy(store, client.id)).toBeNull();
});

test('a refused edit becomes a choice when the client returns', async () => {
  const { server, store, client } = await arrangeSyncedClient();
  await editClient(store, client, { notes: 'Mine' });
  reassignOnServer(server, client);
  await store.syncEngine.syncNow();
  reassignOnServer(server, client, 'rep');

  await store.syncEngine.syncIfOnline();

  expect(await listOperations(store)).toMatchObject([{ state: 'conflict' }]);
});

test('the supervisor keeps a client that moves within the team', async () => {
  const { server, client } = await arrangeSubmittedSale();
  const store = await openPhone(server, 'supervisor');
  const recordCount = await countRecords(store);
  reassignOnServer(server, client);

  await store.syncEngine.syncNow();

  expect(await countRecords(store)).toBe(recordCount);
});

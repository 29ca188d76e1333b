import { listRecordOperations } from '@repositories/outbox';
import { findRecord } from '@repositories/records';
import { resubmitSignedSale } from '@repositories/signedSales';

import { addClient, addProposal, addSignedSale, signProposal } from '../../support/localRecords';
import { limitToPath, loseResponse } from '../../support/serverFaults';
import {
  arrangePhone,
  arrangeSubmittedSale,
  arrangeSyncedClient,
  arrangeSyncedSale,
  captureRequests,
  countServerRows,
  listOperations,
  MINUTE_MS,
  openPhone,
  syncWithFault,
} from '../../support/syncScenarios';

async function submitSale(store, client) {
  const { id } = await addSignedSale(store, client);
  await store.syncEngine.syncNow();
  return findRecord(store, 'sale', id);
}

function expectSubmittedContract(server, saleId, { contentHash, proposalNo, ownerId }) {
  const expectedSale = { status: 'submitted', contentHash, proposalNo, ownerId };
  expect(server.findRecord('sale', saleId)).toMatchObject(expectedSale);
}

test('a sale whose acknowledgement was lost keeps the number that a pull delivered', async () => {
  const { server, store, sale } = await arrangeSyncedSale();
  const backup = server.createBackup();
  await signProposal(store, sale);
  await syncWithFault(server, store, limitToPath('/sync', loseResponse));
  const submittedSale = server.findRecord('sale', sale.id);
  server.restoreBackup(backup);

  await store.syncEngine.syncNow();

  expectSubmittedContract(server, sale.id, submittedSale);
});

test("a former owner's phone replays a sale that it no longer shows", async () => {
  const { server, store, client } = await arrangeSyncedClient();
  const backup = server.createBackup();
  const sale = await submitSale(store, client);
  server.updateClient(client.id, { ownerId: server.users.teammate.id });
  await store.syncEngine.syncNow();
  server.restoreBackup(backup);

  await store.syncEngine.syncNow();

  expectSubmittedContract(server, sale.id, sale);
});

describe("a rep's new phone, which has the contract but no operation", () => {
  test.each([
    ['lacks', () => {}],
    ['has as a proposal', (store) => store.syncEngine.syncNow()],
  ])('resends a sale that the backup %s', async (_description, syncBeforeBackup) => {
    const { server, store: oldStore, client } = await arrangeSyncedClient();
    const store = await openPhone(server);
    const proposal = await addProposal(oldStore, client);
    await syncBeforeBackup(oldStore);
    const backup = server.createBackup();
    await signProposal(oldStore, proposal);
    await oldStore.syncEngine.syncNow();
    const sale = server.decideSale({ saleId: proposal.id, decision: 'approve' });
    await store.syncEngine.syncNow();
    server.restoreBackup(backup);

    await store.syncEngine.syncNow();

    expectSubmittedContract(server, sale.id, sale);
    expect(await findRecord(store, 'sale', sale.id)).toMatchObject({ status: 'submitted' });
  });

  test('uploads no contract that the backup has', async () => {
    const { server } = await arrangeSubmittedSale();
    const store = await openPhone(server);
    server.restoreBackup(server.createBackup());

    const requests = await captureRequests(server, store.syncEngine.syncNow);

    expect(requests).toEqual(['GET /changes', 'GET /changes', 'GET /me', 'GET /catalog']);
  });
});

test("a supervisor's phone does not resend a rep's sale as its own", async () => {
  const { server, store: repStore, client } = await arrangeSyncedClient();
  const store = await openPhone(server, 'supervisor');
  const backup = server.createBackup();
  const sale = await submitSale(repStore, client);
  await store.syncEngine.syncNow();
  server.restoreBackup(backup);

  await store.syncEngine.syncNow();
  await repStore.syncEngine.syncNow();

  expectSubmittedContract(server, sale.id, sale);
});

describe('a sale signed for a client that was created and reassigned after the backup', () => {
  async function arrangeLostClient() {
    const { server, store: creatorStore } = await arrangePhone();
    const store = await openPhone(server, 'teammate');
    const backup = server.createBackup();
    const client = await addClient(creatorStore);
    await creatorStore.syncEngine.syncNow();
    server.updateClient(client.id, { ownerId: store.user.id });
    await store.syncEngine.syncNow();
    const sale = await submitSale(store, client);
    store.services.clock.advance(MINUTE_MS);
    const secondSale = await submitSale(store, client);
    server.restoreBackup(backup);
    await store.syncEngine.syncNow();
    return { server, store, creatorStore, client, sale, secondSale };
  }

  test('stays in the outbox while the server lacks the client', async () => {
    const { store, sale } = await arrangeLostClient();

    expect(await listRecordOperations(store, sale.id)).toMatchObject([
      { kind: 'sign', state: 'refused', lastError: 'client_not_found' },
    ]);
  });

  test('is resent without user action once the reassignment is redone', async () => {
    const { server, store, creatorStore, client, sale } = await arrangeLostClient();
    await creatorStore.syncEngine.syncNow();
    server.updateClient(client.id, { ownerId: store.user.id });

    await store.syncEngine.syncIfOnline();

    expectSubmittedContract(server, sale.id, sale);
    expect(await listOperations(store)).toEqual([]);
  });

  test.each([
    ['lacks the client', () => {}],
    ['has the client under its creator', (creatorStore) => creatorStore.syncEngine.syncNow()],
  ])('can be resubmitted with its holder when the server %s', async (_description, syncCreator) => {
    const { server, store, creatorStore, client, sale } = await arrangeLostClient();
    await syncCreator(creatorStore);
    await store.syncEngine.syncNow();

    const newSaleId = await resubmitSignedSale(store, sale.id);
    await store.syncEngine.syncNow();

    expectSubmittedContract(server, newSaleId, sale);
    const { clientId } = server.findRecord('sale', newSaleId);
    expect(server.findRecord('client', clientId)).toMatchObject({
      taxId: client.taxId,
      ownerId: store.user.id,
    });
  });

  test("shares one new client with the holder's other resubmitted sale", async () => {
    const { server, store, sale, secondSale } = await arrangeLostClient();

    await resubmitSignedSale(store, sale.id);
    await resubmitSignedSale(store, secondSale.id);
    await store.syncEngine.syncNow();

    expect(countServerRows(server, 'clients')).toBe(1);
    expect(countServerRows(server, 'sale_documents')).toBe(2);
  });
});

import { deleteClient } from '@repositories/clients';
import { listRecordOperations } from '@repositories/outbox';
import { findRecord } from '@repositories/records';
import { cancelSale, updateSaleSchedule } from '@repositories/sales';
import { resubmitSignedSale, signSale } from '@repositories/signedSales';
import { discardChanges } from '@repositories/syncResolution';

import { SIGNATURE_PNG_BASE64 } from '../../../domain/test/builders';
import { addProposal, addSignedSale, signProposal } from '../../support/localRecords';
import {
  limitToPath,
  loseResponse,
  respondWith,
  runDuringRequest,
} from '../../support/serverFaults';
import {
  arrangeSyncedClient,
  arrangeSyncedSale,
  changeOnOtherPhone,
  countRecords,
  countServerRows,
  listOperations,
  syncWithFault,
} from '../../support/syncScenarios';

const OTHER_SIGNATURE = 'iVBORw0KGgoOTHER';

const SERVER_OUTCOMES = [
  ['cancelled', (store, sale) => cancelSale(store, sale.id)],
  ['submitted', (store, sale) => signProposal(store, sale, OTHER_SIGNATURE)],
];

async function arrangeSigningConflict(changeOnServer) {
  const { server, store, client, sale } = await arrangeSyncedSale();
  await changeOnOtherPhone(server, 'supervisor', (store) => changeOnServer(store, sale));
  const signedSale = await signProposal(store, sale);
  await store.syncEngine.syncNow();
  return { server, store, client, sale: signedSale };
}

test("signing replaces the sale's other queued operations", async () => {
  const { store, client } = await arrangeSyncedClient();

  const sale = await addSignedSale(store, client);

  expect(await listRecordOperations(store, sale.id)).toMatchObject([
    { kind: 'sign', payload: { clientId: client.id, signature: SIGNATURE_PNG_BASE64 } },
  ]);
});

test('a sale signed while its draft is in flight is submitted', async () => {
  const { server, store, client } = await arrangeSyncedClient();
  const sale = await addProposal(store, client);
  server.setMode(runDuringRequest('/sync', () => signProposal(store, sale)));

  await store.syncEngine.syncNow();

  expect(await findRecord(store, 'sale', sale.id)).toMatchObject({ status: 'submitted' });
});

test.each([
  ['queued', () => {}],
  ['submitted', (store) => store.syncEngine.syncNow()],
])("refuses a second signature when the user's first is %s", async (_state, syncSignature) => {
  const { store, sale } = await arrangeSyncedSale();
  await signProposal(store, sale);
  await syncSignature(store);

  const signing = signProposal(store, sale, OTHER_SIGNATURE);

  await expect(signing).rejects.toMatchObject({ code: 'sale_read_only' });
});

test('a signature wins over a newer version of the proposal', async () => {
  const { server, sale } = await arrangeSigningConflict((store, { id }) =>
    updateSaleSchedule(store, { saleId: id, schedule: { paymentDay: 20 } }),
  );

  expect(server.findRecord('sale', sale.id)).toMatchObject({ status: 'submitted', paymentDay: 10 });
});

test('a signature restores a client deleted in the meantime', async () => {
  const { store, client } = await arrangeSigningConflict((store, { clientId }) =>
    deleteClient(store, clientId),
  );

  expect(await findRecord(store, 'client', client.id)).toMatchObject({
    deleted: false,
    version: 3,
  });
});

test('a signature is submitted when a pull removed the client while the pad was open', async () => {
  const { server, store, client, sale } = await arrangeSyncedSale();
  server.updateClient(client.id, { ownerId: server.users.teammate.id });
  await store.syncEngine.syncNow();

  await signSale(store, { sale, signature: SIGNATURE_PNG_BASE64 });
  await store.syncEngine.syncNow();

  expect(server.findRecord('sale', sale.id).status).toBe('submitted');
  expect(await countRecords(store)).toBe(0);
});

describe.each(SERVER_OUTCOMES)(
  'when the sale is already %s on the server',
  (status, changeOnServer) => {
    test("the server's status wins and the contract stays in the outbox", async () => {
      const { store, sale } = await arrangeSigningConflict(changeOnServer);

      expect(await findRecord(store, 'sale', sale.id)).toMatchObject({ status });
      expect(await listOperations(store)).toMatchObject([
        { state: 'conflict', payload: { signature: SIGNATURE_PNG_BASE64 } },
      ]);
    });

    test('the contract cannot be discarded', async () => {
      const { store, sale } = await arrangeSigningConflict(changeOnServer);

      const discard = discardChanges(store, sale.id);

      await expect(discard).rejects.toMatchObject({ code: 'signed_sale_protected' });
    });

    test('the contract can be submitted as a new sale', async () => {
      const { server, store, sale } = await arrangeSigningConflict(changeOnServer);

      const newSaleId = await resubmitSignedSale(store, sale.id);
      await store.syncEngine.syncNow();

      const { contentHash } = sale;
      expect(server.findRecord('sale', newSaleId)).toMatchObject({
        status: 'submitted',
        previousSaleId: sale.id,
        contentHash,
      });
      expect(server.findRecord('sale', sale.id).status).toBe(status);
      expect(await listOperations(store)).toEqual([]);
    });

    test("the client's former owner can submit the contract as a new sale", async () => {
      const { server, store, client, sale } = await arrangeSigningConflict(changeOnServer);
      server.updateClient(client.id, { ownerId: server.users.teammate.id });
      await store.syncEngine.syncNow();

      const newSaleId = await resubmitSignedSale(store, sale.id);
      await store.syncEngine.syncNow();

      expect(server.findRecord('sale', newSaleId)).toMatchObject({
        status: 'submitted',
        clientId: client.id,
      });
    });
  },
);

test('resubmitting a contract that the server may have accepted makes no second sale', async () => {
  const { server, store, sale } = await arrangeSyncedSale();
  await signProposal(store, sale);
  await syncWithFault(server, store, loseResponse);
  await syncWithFault(server, store, 'refusing');

  await resubmitSignedSale(store, sale.id);
  await store.syncEngine.syncIfOnline();

  expect(countServerRows(server, 'sales')).toBe(1);
  expect(await findRecord(store, 'sale', sale.id)).toMatchObject({ status: 'submitted' });
});

test("an edit cannot replace a refused signature when the row shows the server's proposal", async () => {
  const { server, store, client, sale } = await arrangeSyncedSale();
  await signProposal(store, sale);
  for (const owner of [server.users.teammate, server.users.rep]) {
    server.updateClient(client.id, { ownerId: owner.id });
    await syncWithFault(server, store, limitToPath('/sync', respondWith(400)));
  }

  const cancellation = cancelSale(store, sale.id);

  await expect(cancellation).rejects.toThrow('already signed');
  expect(await listRecordOperations(store, sale.id)).toMatchObject([{ kind: 'sign' }]);
});

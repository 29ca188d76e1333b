import { countUnsyncedRecords } from '@repositories/outbox';
import { getRecord } from '@repositories/records';

import { addClient, addDependent, addSignedSale } from '../support/localRecords';
import { openTestStore } from '../support/testPhone';
import { startTestServer } from '../support/testServer';

async function arrangeOfflineSale() {
  const server = await startTestServer();
  const store = await openTestStore(server);
  const client = await addClient(store);
  await addDependent(store, client);
  return { server, store, sale: await addSignedSale(store, client) };
}

test("a sale signed offline becomes submitted with the server's number", async () => {
  const { server, store, sale } = await arrangeOfflineSale();

  await store.syncEngine.syncNow();

  const { proposalNo } = server.findRecord('sale', sale.id);
  expect(proposalNo).toMatch(/^2027-\d{8}$/);
  expect(await getRecord(store, 'sale', sale.id)).toMatchObject({
    status: 'submitted',
    proposalNo,
    monthlyTotalCents: 32000,
  });
});

test('one sync empties the outbox of a whole offline sale', async () => {
  const { store } = await arrangeOfflineSale();

  const { errorCode } = await store.syncEngine.syncNow();

  expect(errorCode).toBeNull();
  expect(await countUnsyncedRecords(store)).toMatchObject({ totalCount: 0 });
});

import { createHistoryEntry } from '@repositories/historyEntries';
import { getRecord } from '@repositories/records';
import { cancelSale } from '@repositories/sales';
import { getSaleTimeline } from '@repositories/saleTimeline';
import { generateProposal } from '@services/documents/salePdfs';

import { addDraft, signProposal } from '../../support/localRecords';
import {
  arrangeSubmittedSale,
  arrangeSyncedClient,
  arrangeSyncedSale,
  changeOnOtherPhone,
  MINUTE_MS,
} from '../../support/syncScenarios';

async function getTimeline(store, { id }) {
  return getSaleTimeline(store, await getRecord(store, 'sale', id));
}

async function listStatusesAfterSync(store, sale) {
  await store.syncEngine.syncNow();
  return (await getTimeline(store, sale)).statusSteps.map((step) => step.status);
}

async function logCall(store, client, fields) {
  store.services.clock.advance(MINUTE_MS);
  await createHistoryEntry(store, { clientId: client.id, type: 'call', ...fields });
  store.services.clock.advance(MINUTE_MS);
}

test('lists each status that a decided sale went through', async () => {
  const { server, store, sale } = await arrangeSubmittedSale();

  server.decideSale({ saleId: sale.id, decision: 'approve' });

  expect(await listStatusesAfterSync(store, sale)).toEqual([
    'draft',
    'proposal',
    'signed',
    'submitted',
    'approved',
  ]);
});

test('names who decided a sale, and when', async () => {
  const { server, store, sale } = await arrangeSubmittedSale();
  const { decidedAt } = server.decideSale({ saleId: sale.id, decision: 'approve' });

  await store.syncEngine.syncNow();

  const { statusSteps } = await getTimeline(store, sale);
  expect(statusSteps.at(-1)).toMatchObject({ at: decidedAt, authorName: 'Alice Duarte' });
});

test('omits a cancellation that the server overruled', async () => {
  const { server, store, sale } = await arrangeSyncedSale();
  await changeOnOtherPhone(server, 'supervisor', (other) => signProposal(other, sale));

  await cancelSale(store, sale.id);

  expect(await listStatusesAfterSync(store, sale)).toEqual([
    'draft',
    'proposal',
    'signed',
    'submitted',
  ]);
});

test('omits a signature that the server overruled', async () => {
  const { server, store, sale } = await arrangeSyncedSale();
  await changeOnOtherPhone(server, 'supervisor', (other) => cancelSale(other, sale.id));

  await signProposal(store, sale);

  expect(await listStatusesAfterSync(store, sale)).toEqual(['draft', 'proposal', 'cancelled']);
});

test('omits a proposal generated after its draft was cancelled elsewhere', async () => {
  const { server, store, sale } = await arrangeSyncedSale(addDraft);
  await changeOnOtherPhone(server, 'supervisor', (other) => cancelSale(other, sale.id));
  store.services.clock.advance(MINUTE_MS);

  await generateProposal(store, { saleId: sale.id, language: 'en' });

  expect(await listStatusesAfterSync(store, sale)).toEqual(['draft', 'cancelled']);
});

test("lists the client's contacts from while the sale was under way", async () => {
  const { store, client } = await arrangeSyncedClient();
  await logCall(store, client, { text: 'before' });
  const sale = await addDraft(store, client);
  await logCall(store, client, { text: 'during' });
  await cancelSale(store, sale.id);
  await logCall(store, client, { text: 'after' });

  expect((await getTimeline(store, sale)).contacts).toMatchObject([{ text: 'during' }]);
});

test('lists a contact that names a sale only on that sale', async () => {
  const { store, client, sale } = await arrangeSyncedSale();
  const otherSale = await addDraft(store, client);

  await logCall(store, client, { saleId: sale.id });

  expect((await getTimeline(store, sale)).contacts).toHaveLength(1);
  expect((await getTimeline(store, otherSale)).contacts).toEqual([]);
});

import { saveCatalog } from '@repositories/catalog';
import { getRecord } from '@repositories/records';
import { cancelSale, findOrCreateReplacementSale } from '@repositories/sales';

import { buildSale } from '../../../domain/test/builders';
import { buildCatalogWithoutPlan, buildRaisedCatalog } from '../../support/catalogChanges';
import { arrangeSubmittedSale, listOperations, openPhone } from '../../support/syncScenarios';
import { startTestServer } from '../../support/testServer';

async function arrangeRejectedSale() {
  const server = await startTestServer();
  const client = server.insertClient();
  const sale = buildSale({ clientId: client.id, paymentDay: 5 });
  const { id: saleId } = server.insertSubmittedSale({ client, sale });
  server.decideSale({ saleId, decision: 'reject', reason: 'Wrong birth date.' });
  return { store: await openPhone(server), saleId };
}

test("drafts an unsigned, linked sale at today's prices", async () => {
  const { store, saleId } = await arrangeRejectedSale();
  await saveCatalog(store, buildRaisedCatalog());

  expect(await findOrCreateReplacementSale(store, saleId)).toMatchObject({
    status: 'draft',
    previousSaleId: saleId,
    monthlyTotalCents: 23000,
    contentHash: null,
    proposalNo: null,
  });
});

test('keeps the payment day that the client chose', async () => {
  const { store, saleId } = await arrangeRejectedSale();

  expect(await findOrCreateReplacementSale(store, saleId)).toMatchObject({ paymentDay: 5 });
});

test('leaves the rejected sale unchanged', async () => {
  const { store, saleId } = await arrangeRejectedSale();
  const rejectedSale = await getRecord(store, 'sale', saleId);

  await findOrCreateReplacementSale(store, saleId);

  expect(await getRecord(store, 'sale', saleId)).toEqual(rejectedSale);
});

test('a second request returns the same draft', async () => {
  const { store, saleId } = await arrangeRejectedSale();
  const draft = await findOrCreateReplacementSale(store, saleId);

  expect(await findOrCreateReplacementSale(store, saleId)).toEqual(draft);
});

test('drafts again after the first replacement is cancelled', async () => {
  const { store, saleId } = await arrangeRejectedSale();

  await cancelSale(store, (await findOrCreateReplacementSale(store, saleId)).id);

  expect(await findOrCreateReplacementSale(store, saleId)).toMatchObject({ status: 'draft' });
});

test('saves nothing when the plan has no price', async () => {
  const { store, saleId } = await arrangeRejectedSale();
  await saveCatalog(store, buildCatalogWithoutPlan());

  await expect(findOrCreateReplacementSale(store, saleId)).rejects.toMatchObject({
    code: 'plan_unavailable',
  });

  expect(await listOperations(store)).toEqual([]);
});

test('refuses to replace a sale that is not rejected', async () => {
  const { store, sale } = await arrangeSubmittedSale();

  await expect(findOrCreateReplacementSale(store, sale.id)).rejects.toMatchObject({
    code: 'invalid_transition',
  });
});

import { saveCatalog } from '@repositories/catalog';
import { deleteDependent } from '@repositories/dependents';
import { getProposal } from '@repositories/proposals';
import { getRecord } from '@repositories/records';
import { cancelSale, updateSaleSchedule } from '@repositories/sales';
import { generateProposal } from '@services/documents/salePdfs';

import { buildCatalog, buildPlan, buildPriceBands, TODAY } from '../../../domain/test/builders';
import { buildCatalogWithoutPlan, buildRaisedCatalog } from '../../support/catalogChanges';
import {
  addClient,
  addDependent,
  addDraft,
  addProposal,
  addSignedSale,
} from '../../support/localRecords';
import { arrangePhone, DAY_MS, editClient } from '../../support/syncScenarios';

async function arrangeSale(addSale) {
  const { store } = await arrangePhone();
  const client = await addClient(store);
  const dependent = await addDependent(store, client);
  const sale = await addSale(store, client);
  return { store, client, dependent, saleId: sale.id, input: { saleId: sale.id, language: 'en' } };
}

const changeSchedule =
  (schedule) =>
  ({ store, saleId }) =>
    updateSaleSchedule(store, { saleId, schedule });

test('generating the PDF makes a draft a signable proposal', async () => {
  const { store, input } = await arrangeSale(addDraft);

  await generateProposal(store, input);

  expect(await getProposal(store, input)).toMatchObject({
    sale: { status: 'proposal', monthlyTotalCents: 32000 },
    isSignable: true,
  });
});

test('a draft stays a draft when its PDF cannot be created', async () => {
  const { store, saleId, input } = await arrangeSale(addDraft);
  jest.spyOn(store.services.printer, 'createPdf').mockRejectedValue(new Error('disk is full'));

  await expect(generateProposal(store, input)).rejects.toThrow('disk is full');

  expect(await getRecord(store, 'sale', saleId)).toMatchObject({ status: 'draft', snapshot: null });
});

test('a draft is not signable', async () => {
  const { store, input } = await arrangeSale(addDraft);

  expect(await getProposal(store, input)).toMatchObject({ state: 'draft', isSignable: false });
});

test.each([
  ['prices', ({ store }) => saveCatalog(store, buildRaisedCatalog())],
  [
    'terms',
    ({ store }) =>
      saveCatalog(store, buildCatalog({ plans: [buildPlan({ terms: 'Novas condições.' })] })),
  ],
  ["holder's name", ({ store, client }) => editClient(store, client, { name: 'Marina Prado' })],
  ['beneficiaries', ({ store, dependent }) => deleteDependent(store, dependent.id)],
  ['start date', changeSchedule({ startDate: '2027-03-01' })],
  ['payment day', changeSchedule({ paymentDay: 5 })],
])('a change to the %s makes a proposal outdated', async (_subject, applyChange) => {
  const arranged = await arrangeSale(addProposal);

  await applyChange(arranged);

  expect(await getProposal(arranged.store, arranged.input)).toMatchObject({
    state: 'outdated',
    isSignable: false,
  });
});

test('a new catalogue with the same plan leaves a proposal signable', async () => {
  const { store, input } = await arrangeSale(addProposal);

  await saveCatalog(store, buildCatalog({ catalogVersion: 1_900_000_000 }));

  expect(await getProposal(store, input)).toMatchObject({ isSignable: true });
});

test('a price change after the simulation makes a draft outdated', async () => {
  const { store, input } = await arrangeSale(addDraft);

  await saveCatalog(store, buildRaisedCatalog());

  expect(await getProposal(store, input)).toMatchObject({
    isOutdated: true,
    sale: { monthlyTotalCents: 32000 },
    currentSnapshot: { monthlyTotalCents: 34000 },
  });
});

test("regenerating a proposal stores today's total", async () => {
  const { store, input } = await arrangeSale(addProposal);
  await saveCatalog(store, buildRaisedCatalog());

  await generateProposal(store, input);

  expect(await getProposal(store, input)).toMatchObject({
    sale: { monthlyTotalCents: 34000 },
    issuedSnapshot: { monthlyTotalCents: 34000 },
    isSignable: true,
  });
});

test.each([
  ['was withdrawn', buildCatalogWithoutPlan(), []],
  ['lost a band', buildCatalog({ priceBands: buildPriceBands().slice(1) }), [7]],
])('a proposal whose plan %s is unpriced', async (_change, catalog, missingAges) => {
  const { store, input } = await arrangeSale(addProposal);

  await saveCatalog(store, catalog);

  expect(await getProposal(store, input)).toMatchObject({
    state: 'unpriced',
    missingAges,
    isSignable: false,
  });
});

test('a proposal is not signable after its start date', async () => {
  const { store, input } = await arrangeSale(addProposal);

  store.services.clock.advance(15 * DAY_MS);

  expect(await getProposal(store, input)).toMatchObject({
    isStartDatePast: true,
    isSignable: false,
  });
});

test('refuses to generate a proposal after its start date', async () => {
  const { store, input } = await arrangeSale(addDraft);

  store.services.clock.advance(15 * DAY_MS);

  await expect(generateProposal(store, input)).rejects.toMatchObject({ code: 'start_date_past' });
});

test('accepts today as the start date', async () => {
  const arranged = await arrangeSale(addDraft);

  const sale = await changeSchedule({ startDate: TODAY })(arranged);

  expect(sale.startDate).toBe(TODAY);
});

test.each([
  [{ startDate: '2027-01-18' }, 'start_date_past'],
  [{ paymentDay: 29 }, 'invalid_payload'],
])('refuses the schedule %j with %s', async (schedule, code) => {
  const arranged = await arrangeSale(addDraft);

  await expect(changeSchedule(schedule)(arranged)).rejects.toMatchObject({ code });
});

test.each([
  ['rescheduled', changeSchedule({ paymentDay: 5 })],
  ['regenerated', ({ store, input }) => generateProposal(store, input)],
  ['cancelled', ({ store, saleId }) => cancelSale(store, saleId)],
])('a signed sale cannot be %s', async (_action, applyChange) => {
  const arranged = await arrangeSale(addSignedSale);

  await expect(applyChange(arranged)).rejects.toMatchObject({ code: 'sale_read_only' });
});

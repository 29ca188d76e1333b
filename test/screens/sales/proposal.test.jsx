import { listContractClauses } from '@soleira/domain/documents';
import { screen, waitFor } from '@testing-library/react-native';

import { buildSale, buildTaxId } from '../../../domain/test/builders';
import { pickDate } from '../../fakes/pickDate';
import { buildCatalogWithoutPlan, buildRaisedCatalog } from '../../support/catalogChanges';
import { generateProposal, openProposal } from '../../support/flows/sales';
import { findPlanCard } from '../../support/flows/simulation';
import { pressButton, pressControl, pressText } from '../../support/interactions';
import { addDependent, addDraft, addProposal } from '../../support/localRecords';
import { renderSignedInApp } from '../../support/renderApp';
import { syncApp } from '../../support/saleScenarios';
import { startTestServer } from '../../support/testServer';
import { renderProposal } from './support';

async function publishAndSync(app, catalog) {
  app.server.publishCatalog(catalog);
  await syncApp(app);
}

test('generates the proposal with the chosen start date and payment day', async () => {
  const { selectRows } = await renderProposal(addDraft);
  await pressText('Start date');
  await pickDate('2027-03-15');
  await pressText('Payment day');
  await pressControl('radio', 'Day 28 of each month');
  await screen.findByText('Day 28 of each month');

  await generateProposal();

  const [{ snapshot }] = selectRows("SELECT snapshot FROM sales WHERE status = 'proposal'");
  expect(JSON.parse(snapshot)).toMatchObject({ startDate: '2027-03-15', paymentDay: 28 });
});

test('replaces a start date that has passed with one no earlier than today', async () => {
  const server = await startTestServer();
  const clientId = server.insertClient().id;
  server.insertRecord('sale', buildSale({ clientId, startDate: '2027-01-01' }));
  await renderSignedInApp({ server });
  await openProposal();

  await pressButton('Choose a new start date');
  await pickDate('2027-01-05');

  expect(await screen.findByText('19 January 2027')).toBeOnTheScreen();
});

test('shares the proposal under a readable file name', async () => {
  const { services } = await renderProposal(addProposal);

  await pressButton('Share proposal');

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  expect(services.sharing.sharedFiles[0].uri).toMatch(/\/proposal-marina-albuquerque\.pdf$/);
});

test('says so when the PDF cannot be opened', async () => {
  const { services } = await renderProposal(addProposal);
  jest.spyOn(services.printer, 'createPdf').mockRejectedValue(new Error('disk is full'));

  await pressButton('Preview proposal');

  expect(await screen.findByText(/^The PDF could not be opened/)).toBeOnTheScreen();
});

test('announces a band change within 90 days', async () => {
  await renderProposal(addDraft, {
    dependent: { birthDate: '2008-03-01', taxId: buildTaxId(900) },
  });

  expect(await screen.findByText(/Davi turns 19 on 1 March 2027.*R\$\s370,00/)).toBeOnTheScreen();
});

test('names a dependent who is not part of the sale', async () => {
  await renderProposal(async (store, client) => {
    await addDraft(store, client);
    await addDependent(store, client, { name: 'Lia Albuquerque' });
  });

  expect(await screen.findByText('Not included: Lia')).toBeOnTheScreen();
});

test('shows the old and new totals instead of the signature after a price change', async () => {
  const app = await renderProposal(addProposal);

  await publishAndSync(app, buildRaisedCatalog());

  expect(await screen.findByLabelText('Previous total: R$ 320,00')).toBeOnTheScreen();
  expect(screen.getByLabelText('New total: R$ 340,00')).toBeOnTheScreen();
  expect(screen.queryByText('Capture signature')).not.toBeOnTheScreen();
});

test('offers the new total for signing once the PDF is updated', async () => {
  await publishAndSync(await renderProposal(addProposal), buildRaisedCatalog());

  await pressButton('Update proposal PDF');
  await pressButton('Capture signature');

  expect(await screen.findByText(/R\$\s340,00 a month from 1 February 2027/)).toBeOnTheScreen();
});

test('leads to a new simulation when the plan has lost its price', async () => {
  await publishAndSync(await renderProposal(addProposal), buildCatalogWithoutPlan());
  await screen.findByText('Vida Plena no longer has a price for this family');

  await pressButton('New simulation');

  expect(await findPlanCard('Vida Leve')).toBeOnTheScreen();
});

test("shows the plan's terms and the contract's clauses before the pad", async () => {
  await renderProposal(addProposal);

  await pressButton('Capture signature');

  expect(await screen.findByText(/A cobertura segue o rol da ANS/)).toBeOnTheScreen();
  for (const { text } of listContractClauses('en'))
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('the second half of a double tap cannot accept the terms', async () => {
  const { services } = await renderProposal(addProposal);
  jest.spyOn(services.clock, 'setTimeout').mockReturnValue(0);

  await pressButton('Capture signature');

  expect(await screen.findByRole('button', { name: 'Agree and sign' })).toBeDisabled();
});

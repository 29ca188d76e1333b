import { screen, waitFor } from '@testing-library/react-native';

import { SIGNATURE_PNG_BASE64 } from '../../../domain/test/builders';
import { buildCatalogWithoutPlan, buildRaisedCatalog } from '../../support/catalogChanges';
import { logContact } from '../../support/flows/clients';
import { openProposal, openSale, signContract } from '../../support/flows/sales';
import { comparePlans } from '../../support/flows/simulation';
import { answerDialog, pressButton, pressText } from '../../support/interactions';
import { addDraft, addProposal, addSignedSale } from '../../support/localRecords';
import { renderSignedInApp, restartApp } from '../../support/renderApp';
import { renderAppWithSale, startServerWithSale, syncApp } from '../../support/saleScenarios';
import { limitToPath, respondWith } from '../../support/serverFaults';

async function renderRejectedSale(catalog = buildRaisedCatalog()) {
  const { server, sale } = await startServerWithSale(addSignedSale);
  server.decideSale({ saleId: sale.id, decision: 'reject', reason: 'Wrong birth date.' });
  server.publishCatalog(catalog);
  const app = await renderSignedInApp({ server });
  await openSale();
  return { ...app, sale };
}

async function renderOfflineWithoutContract() {
  const { server } = await startServerWithSale(addSignedSale);
  server.setMode(limitToPath('/sales/', respondWith(503)));
  const app = await renderSignedInApp({ server });
  await app.setOnline(false);
  await openSale();
  return app;
}

test.each([
  ['draft', addDraft],
  ['proposal', addProposal],
])('cancels a %s after confirmation', async (_status, addSale) => {
  const { selectRows } = await renderAppWithSale(addSale);
  await openSale();

  await pressButton('Cancel sale');
  await answerDialog('Cancel sale');

  await screen.findByText('Sale cancelled');
  expect(selectRows('SELECT status FROM sales')).toEqual([{ status: 'cancelled' }]);
});

test('leads from an unsent change to the Sync center', async () => {
  const { setOnline } = await renderAppWithSale(addDraft);
  await setOnline(false);
  await openSale();
  await pressButton('Cancel sale');
  await answerDialog('Cancel sale');

  await pressButton('Open Sync center');

  expect(await screen.findByRole('heading', { name: 'Sync center' })).toBeOnTheScreen();
});

test('withholds the PDF of a proposal whose price has changed', async () => {
  const app = await renderAppWithSale(addProposal);
  await openSale();

  app.server.publishCatalog(buildRaisedCatalog());
  await syncApp(app);

  expect(await screen.findByText(/Continue the sale to see today's total/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Share proposal')).not.toBeOnTheScreen();
});

test("shows a contact logged on the sale's timeline", async () => {
  await renderRejectedSale();

  await logContact({ note: 'Will send the document.' });

  expect(await screen.findByText('Will send the document.')).toBeOnTheScreen();
});

test('says that a contract not on the phone needs a connection', async () => {
  await renderOfflineWithoutContract();

  expect(screen.getByText(/Downloading it needs a connection/)).toBeOnTheScreen();
});

test('downloads a contract on request', async () => {
  const { server } = await renderOfflineWithoutContract();
  server.setMode('normal');

  await pressButton('Download contract');

  expect(await screen.findByLabelText('Preview contract')).toBeOnTheScreen();
});

test('opens the signature and the PDFs after the document root changes', async () => {
  const { services, setOnline } = await renderAppWithSale(addDraft);
  await setOnline(false);
  await openProposal();
  await signContract();
  await pressButton('Preview contract');
  await waitFor(() => expect(services.printer.previews).toHaveLength(1));

  services.files.setRoot('file:///updated/');
  await restartApp(services);
  await openSale();
  await pressButton('Preview contract');
  await pressButton('Preview proposal');

  const uri = expect.stringContaining('file:///updated/');
  await waitFor(() => expect(services.printer.previews.slice(1)).toMatchObject([{ uri }, { uri }]));
  const signatureImage = screen.getByLabelText('Signature of Marina Albuquerque');
  expect(signatureImage.props.source.uri).toContain(SIGNATURE_PNG_BASE64);
});

test('opening a decided sale marks its decision as seen', async () => {
  const { sale, selectRows } = await renderRejectedSale();

  await waitFor(() =>
    expect(selectRows('SELECT saleId FROM seen_decisions')).toEqual([{ saleId: sale.id }]),
  );
});

test("proposes a rejected sale again at today's prices, with the reason in view", async () => {
  await renderRejectedSale();

  await pressButton('Fix and propose again');

  expect(await screen.findByText('R$ 340,00')).toBeOnTheScreen();
  expect(screen.getByText('Wrong birth date.')).toBeOnTheScreen();
  expect(screen.getByText('Generate proposal PDF')).toBeOnTheScreen();
});

test('links a rejected sale and its replacement both ways', async () => {
  await renderRejectedSale();
  await pressButton('Fix and propose again');
  await screen.findByText('Generate proposal PDF');
  await pressButton('Back');

  await pressText('Proposed again');
  await pressText('Previous sale');

  expect(await screen.findByText('Reason for rejection')).toBeOnTheScreen();
  expect(screen.queryByText('Fix and propose again')).not.toBeOnTheScreen();
});

test('replaces a rejected sale through a simulation when its plan has no price', async () => {
  const { sale, selectRows } = await renderRejectedSale(buildCatalogWithoutPlan());

  await pressButton('Fix and propose again');
  await comparePlans('Vida Leve');
  await pressButton('Create proposal');

  await screen.findByText('Generate proposal PDF');
  expect(selectRows("SELECT previousSaleId FROM sales WHERE status = 'draft'")).toEqual([
    { previousSaleId: sale.id },
  ]);
});

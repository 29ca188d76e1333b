import { screen } from '@testing-library/react-native';

import { buildSaleSnapshot } from '../../../domain/test/builders';
import { buildRaisedCatalog } from '../../support/catalogChanges';
import { openSale, rejectSale } from '../../support/flows/sales';
import { answerDialog, fillField, pressButton } from '../../support/interactions';
import { renderSignedInApp } from '../../support/renderApp';
import { limitToPath, respondWith } from '../../support/serverFaults';
import { startTestServer } from '../../support/testServer';

async function renderReview(
  insertSale = (server) => server.insertSubmittedSale(),
  userName = 'supervisor',
) {
  const server = await startTestServer();
  const sale = insertSale(server);
  const app = await renderSignedInApp({ server, user: server.users[userName] });
  await openSale();
  return { ...app, sale };
}

async function approveSale() {
  await pressButton('Approve');
  await answerDialog('Approve sale');
}

function listDecisionLabels() {
  return screen.queryAllByText(/^(Approve|Reject)$/).map((text) => text.props.children);
}

test('shows an approval at once, even when the next pull fails', async () => {
  const { server, sale } = await renderReview();
  server.setMode(limitToPath('/changes', respondWith(503)));

  await approveSale();

  await screen.findAllByText('Approved');
  expect(server.findRecord('sale', sale.id).status).toBe('approved');
});

test('downloads the signature of a sale too old to be prefetched', async () => {
  await renderReview((server) =>
    server.insertSubmittedSale({ signedAt: '2026-06-01T15:00:00.000Z' }),
  );

  expect(await screen.findByLabelText('Signature of Marina Albuquerque')).toBeOnTheScreen();
});

test('disables both decisions offline, and says why', async () => {
  const { setOnline } = await renderReview();

  await setOnline(false);

  expect(await screen.findByText(/Deciding a sale needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Approve')).toBeDisabled();
  expect(screen.getByLabelText('Reject')).toBeDisabled();
});

test('offers a rep no decision', async () => {
  await renderReview(undefined, 'rep');

  expect(listDecisionLabels()).toEqual([]);
});

test("offers no decision on the supervisor's own sale", async () => {
  await renderReview((server) => server.insertSubmittedSale({}, server.users.supervisor));

  expect(screen.getByText(/^This is your own sale/)).toBeOnTheScreen();
  expect(listDecisionLabels()).toEqual([]);
});

test('offers only Reject for a wrong total', async () => {
  await renderReview((server) => {
    const snapshot = buildSaleSnapshot({ catalog: server.catalog });
    return server.insertSubmittedSale({ snapshot: { ...snapshot, monthlyTotalCents: 9900 } });
  });

  expect(screen.getByText('The total is wrong')).toBeOnTheScreen();
  expect(listDecisionLabels()).toEqual(['Reject']);
});

test("shows today's total beside one signed on an old catalogue", async () => {
  await renderReview((server) => {
    server.publishCatalog(buildRaisedCatalog());
    return server.insertSubmittedSale({ catalog: server.catalog });
  });

  expect(await screen.findByLabelText('Signed total: R$ 220,00')).toBeOnTheScreen();
  expect(screen.getByLabelText("Today's total: R$ 230,00")).toBeOnTheScreen();
});

test('warns about a duplicate CPF', async () => {
  await renderReview((server) => {
    server.insertClient({}, server.users.otherRep);
    return server.insertSubmittedSale();
  });

  expect(screen.getByText(/^Another client has the same CPF/)).toBeOnTheScreen();
});

test('keeps the typed reason after a failed rejection', async () => {
  const { server, sale } = await renderReview();
  server.setMode('failing');
  await rejectSale('Wrong birth date.');
  await screen.findByText(/^The server had a problem/);

  server.setMode('normal');
  await pressButton('Reject sale');

  await screen.findByText('Sale rejected');
  expect(server.findRecord('sale', sale.id).rejectReason).toBe('Wrong birth date.');
});

test('shows the decision that someone else made first', async () => {
  const { server, sale } = await renderReview();
  server.decideSale({ saleId: sale.id, decision: 'reject', reason: 'Missing document.' });

  await approveSale();

  expect(await screen.findByText('Someone has already decided this sale.')).toBeOnTheScreen();
  expect(await screen.findByText('Missing document.')).toBeOnTheScreen();
});

test('asks before leaving with a typed reason', async () => {
  await renderReview();
  await pressButton('Reject');
  await fillField('Reason for rejection', 'Wrong birth date.');
  await pressButton('Close');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { logContact, openClient } from '../../support/flows/clients';
import { syncNow } from '../../support/flows/home';
import { waitForSaleDetail } from '../../support/flows/sales';
import { openTab, pressButton, pressText, waitUntilAbsent } from '../../support/interactions';
import { renderSignedInApp, renderSignedOutApp, restartApp, signIn } from '../../support/renderApp';
import { syncApp } from '../../support/saleScenarios';
import { limitToPath, respondWith } from '../../support/serverFaults';
import { startTestServer } from '../../support/testServer';

const LAST_SYNC_PATTERN = /^Synced \d\d:\d\d$/;

function stallRequest() {}

/** Each decision is `approve`, `reject` or null. Their clients are "Client A", "Client B" and so on. */
async function renderWithSales(decisions, userName = 'rep') {
  const server = await startTestServer();
  for (const [index, decision] of decisions.entries()) {
    const client = server.insertClient({ name: `Client ${'ABC'[index]}` });
    const saleId = server.insertSubmittedSale({ client }).id;
    if (decision) server.decideSale({ saleId, decision, reason: 'Missing document' });
  }
  return renderSignedInApp({ server, user: server.users[userName] });
}

async function signInWithFault(middleware) {
  const { server } = await renderSignedOutApp();
  server.insertClient();
  server.setMode(middleware);
  await signIn(server.users.rep);
}

describe('figures', () => {
  test("shows the month's closed sales with their value, lives and chart", async () => {
    await renderWithSales(['approve', 'reject', null]);

    expect(await screen.findByText('2 sales')).toBeVisible();
    expect(screen.getByText('R$ 440,00 a month · 2 lives')).toBeVisible();
    expect(screen.getByLabelText('Sales over 6 weeks: 0, 0, 0, 0, 0, 2')).toBeVisible();
  });

  test('are current on return from another tab', async () => {
    const app = await renderWithSales([null]);
    await openTab('Settings');
    app.server.insertSubmittedSale();
    await syncApp(app);

    await openTab('Home');

    expect(await screen.findByText('2 sales')).toBeVisible();
  });

  test('a status count opens the sales with that status', async () => {
    await renderWithSales(['approve', null]);

    await pressButton('Submitted: 1');

    expect(await screen.findByText('Client B')).toBeVisible();
    expect(screen.queryAllByText('Client A')).toHaveLength(0);
  });

  test('a supervisor sees how many sales await a decision', async () => {
    await renderWithSales([null, null, 'approve'], 'supervisor');

    expect(await screen.findByText(/^2 sales await/)).toBeVisible();
  });
});

describe('first steps', () => {
  test('lead a rep without clients to the client form', async () => {
    await renderSignedInApp();

    await pressText('Register the family');

    expect(await screen.findByLabelText('Full name')).toBeVisible();
  });

  test('give way to the follow-ups once the rep has a client', async () => {
    await renderWithSales([null]);

    expect(await screen.findByText('No open follow-ups')).toBeVisible();
    expect(screen.queryAllByText('Your first sale')).toHaveLength(0);
  });
});

test.each([
  ['New client', 'Full name'],
  ['Simulate', "Holder's age"],
])('"%s" opens its screen', async (actionLabel, fieldLabel) => {
  await renderSignedInApp();

  await pressButton(actionLabel);

  expect(await screen.findByLabelText(fieldLabel)).toBeVisible();
});

describe('sync state', () => {
  test('the offline banner keeps the time of the last sync', async () => {
    const { setOnline } = await renderSignedInApp();

    await setOnline(false);

    expect(await screen.findByText('Offline.')).toBeVisible();
    expect(await screen.findByText(LAST_SYNC_PATTERN)).toBeVisible();
  });

  test('counts a contact saved offline as pending', async () => {
    const { setOnline } = await renderWithSales([null]);
    await setOnline(false);
    await openClient('Client A');
    await logContact();
    await pressButton('Back');

    await openTab('Home');

    expect(await screen.findByText('1 pending')).toBeVisible();
  });

  test('"Sync now" brings in what the server has', async () => {
    const { server } = await renderSignedInApp();
    server.insertSubmittedSale();

    await syncNow();

    expect(await screen.findByText('1 sale')).toBeVisible();
  });

  test('the first sync shows its progress', async () => {
    await signInWithFault(limitToPath('/catalog', stallRequest));

    expect(await screen.findByText('Setting up this phone')).toBeVisible();
    expect(await screen.findByText('Syncing…')).toBeVisible();
  });

  test('an interrupted first sync says that data may be missing', async () => {
    await signInWithFault(limitToPath('/changes', respondWith(503)));

    expect(await screen.findByText('The first sync has not finished')).toBeVisible();
    expect(screen.queryAllByText('Your first sale')).toHaveLength(0);
  });

  test('a long sync counts what it has downloaded', async () => {
    const { server } = await renderSignedInApp();
    server.insertSubmittedSale();
    server.insertSubmittedSale();
    let requestCount = 0;
    server.setMode(
      limitToPath('/sales/', (_request, _response, next) => requestCount++ === 0 && next()),
    );

    await pressButton('Sync now');

    expect(await screen.findByText('Contracts: 1 of 2')).toBeVisible();
  });

  test('warns about a catalogue older than 30 days', async () => {
    const { services, setOnline, selectRows } = await renderSignedInApp();
    await setOnline(false);
    selectRows(`UPDATE settings SET value = json_set(value, '$.checkedAt', '2026-12-01T15:00:00.000Z')
      WHERE key = 'catalogSummary' RETURNING key`);

    await restartApp(services);

    expect(await screen.findByText('Prices may be out of date')).toBeVisible();
  });
});

describe('unseen decisions', () => {
  test('a rejection is listed with its reason ahead of approvals', async () => {
    await renderWithSales(['approve', 'reject', 'approve']);

    const names = await screen.findAllByText(/^Client [ABC]$/);

    expect(names[0]).toHaveTextContent('Client B');
    expect(screen.getByText('Missing document')).toBeVisible();
  });

  test('"Show more" lists the rest', async () => {
    await renderWithSales(['approve', 'approve', 'approve']);

    await pressButton('Show 1 more');

    expect(screen.getAllByText(/^Client [ABC]$/)).toHaveLength(3);
  });

  test('a decision leaves Home once its sale was opened', async () => {
    await renderWithSales(['approve']);

    await pressText('Client A');
    await waitForSaleDetail();
    await pressButton('Back');

    await screen.findByText('Sales by status');
    await waitUntilAbsent(() => screen.queryByText('New decisions'));
  });

  test('"Mark as seen" removes them all', async () => {
    await renderWithSales(['approve', 'reject']);

    await pressButton('Mark as seen');

    await waitUntilAbsent(() => screen.queryByText('New decisions'));
  });
});

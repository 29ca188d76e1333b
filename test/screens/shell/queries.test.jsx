import { screen } from '@testing-library/react-native';

import * as clientSearch from '@repositories/clientSearch';

import { syncNow } from '../../support/flows/home';
import { findPlanCard, quoteAges } from '../../support/flows/simulation';
import { openTab } from '../../support/interactions';
import { buildPlanCatalog } from '../../support/planCatalog';
import { renderSignedInApp } from '../../support/renderApp';
import { renderFamily } from '../../support/renderFamily';

afterEach(() => jest.restoreAllMocks());

describe('a screen without the focus', () => {
  let server;

  beforeEach(async () => {
    ({ server } = await renderSignedInApp());
    await openTab('Clients');
    await screen.findByText('No clients yet — add your first');
    await openTab('Home');
    server.insertClient({ name: 'Helena Prado' });
  });

  test('runs no query after a commit', async () => {
    const searchClients = jest.spyOn(clientSearch, 'searchClients');

    await syncNow();

    expect(searchClients).not.toHaveBeenCalled();
  });

  test('shows what changed when it regains the focus', async () => {
    await syncNow();

    await openTab('Clients');

    expect(await screen.findByText('Helena Prado')).toBeOnTheScreen();
  });
});

test('a quote shows the prices that were published while it had no focus', async () => {
  const { server } = await renderFamily();
  await quoteAges(38, 7);
  await openTab('Home');
  server.publishCatalog(buildPlanCatalog({ 'vida-plena': { priceFactor: 2 } }));
  await syncNow();

  await openTab('Simulate');

  expect(await findPlanCard('Vida Plena')).toHaveTextContent(/R\$ 640,00/);
});

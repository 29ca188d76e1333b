import { screen, waitFor } from '@testing-library/react-native';

import { pickDate } from '../../fakes/pickDate';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressText,
} from '../../support/interactions';
import { renderSignedInApp } from '../../support/renderApp';
import { startTestServer } from '../../support/testServer';

async function renderTeamSales(userName = 'supervisor') {
  const server = await startTestServer();
  const { rep, teammate } = server.users;
  const insertSale = (user, name, date) =>
    server.insertSubmittedSale(
      { client: server.insertClient({ name }, user), signedAt: `${date}T12:00:00.000Z` },
      user,
    );
  insertSale(teammate, 'Ana Lima', '2026-12-20');
  insertSale(rep, 'Bruno Lima', '2027-01-05');
  server.decideSale({
    saleId: insertSale(rep, 'Carla Lima', '2027-01-18').id,
    decision: 'approve',
  });
  await renderSignedInApp({ server, user: server.users[userName] });
  await openTab('Sales');
}

function waitForClientNames(expectedNames) {
  const listNames = () => screen.queryAllByText(/ Lima$/).map((text) => text.props.children);
  return waitFor(() => expect(listNames()).toEqual(expectedNames));
}

async function chooseFilter(label, optionLabel) {
  await pressButton(label);
  await pressControl('radio', optionLabel);
}

test('tells a rep with no sales how to start', async () => {
  await renderSignedInApp();

  await openTab('Sales');

  expect(await screen.findByText('No sales yet')).toBeOnTheScreen();
});

test.each([
  ['Status', 'Approved', ['Carla Lima']],
  ['Date', 'This month', ['Carla Lima', 'Bruno Lima']],
  ['Rep', 'Tiago Moura', ['Ana Lima']],
])('filters by %s', async (label, optionLabel, expectedNames) => {
  await renderTeamSales();

  await chooseFilter(label, optionLabel);

  await waitForClientNames(expectedNames);
});

test('filters by a custom date range', async () => {
  await renderTeamSales();

  await chooseFilter('Date', 'Choose dates');
  await pressText('First day');
  await pickDate('2026-12-20');
  await pressText('Last day');
  await pickDate('2027-01-06');
  await pressButton('Apply');

  await waitForClientNames(['Bruno Lima', 'Ana Lima']);
});

test('clears a search that has no results', async () => {
  await renderTeamSales('rep');
  await fillField('Search by client or number', 'zzz');

  await pressButton('Clear filters');

  await waitForClientNames(['Carla Lima', 'Bruno Lima']);
});

test("a status chosen on Home replaces the list's filters", async () => {
  await renderTeamSales('rep');
  await fillField('Search by client or number', 'carla');
  await openTab('Home');

  await pressText('Submitted');

  await waitForClientNames(['Bruno Lima']);
});

test("opens a supervisor's queue with the oldest sale first", async () => {
  await renderTeamSales();

  await pressText('2 sales await your decision');

  await waitForClientNames(['Ana Lima', 'Bruno Lima']);
});

test('shows a rep neither the queue nor the filter by rep', async () => {
  await renderTeamSales('rep');

  await waitForClientNames(['Carla Lima', 'Bruno Lima']);

  expect(screen.queryByText(/your decision|^Rep$/)).not.toBeOnTheScreen();
});

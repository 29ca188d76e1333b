import { screen } from '@testing-library/react-native';

import { buildDependent, buildTaxId } from '../../../domain/test/builders';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  waitUntilAbsent,
} from '../../support/interactions';
import { renderSignedInApp } from '../../support/renderApp';
import { syncApp } from '../../support/saleScenarios';
import { startTestServer } from '../../support/testServer';

const SEARCH_LABEL = 'Name, CPF, phone or address';

async function renderClientList({ role = 'rep' } = {}) {
  const server = await startTestServer();
  const client = server.insertClient({ name: 'João da Silva', city: 'Jundiaí' });
  server.insertRecord('dependent', buildDependent({ clientId: client.id }));
  server.insertSubmittedSale({ client });
  server.insertClient({ name: 'Vera Prado', taxId: buildTaxId(1) });
  server.insertClient({ name: 'Bruno Toledo', taxId: buildTaxId(2) }, server.users.teammate);
  const app = await renderSignedInApp({ server, user: server.users[role] });
  await openTab('Clients');
  await screen.findByText('Vera Prado');
  return app;
}

test('a row shows the dependent count, the city and the latest sale status', async () => {
  await renderClientList();

  expect(screen.getByRole('button', { name: /João da Silva/ })).toHaveTextContent(
    /Submitted1 dependent · Jundiaí$/,
  );
});

test('a search narrows the rows and the count', async () => {
  await renderClientList();

  await fillField(SEARCH_LABEL, 'silva joao');

  expect(await screen.findByText('1 client')).toBeOnTheScreen();
  await waitUntilAbsent(() => screen.queryByText('Vera Prado'));
});

test('a city chip narrows the rows', async () => {
  await renderClientList();

  await pressControl('radio', 'Jundiaí');

  await waitUntilAbsent(() => screen.queryByText('Vera Prado'));
  expect(screen.getByText('João da Silva')).toBeOnTheScreen();
});

test('"Clear filters" restores the list after a search with no results', async () => {
  await renderClientList();
  await fillField(SEARCH_LABEL, 'zuleica');

  await pressButton('Clear filters');

  expect(await screen.findByText('Vera Prado')).toBeOnTheScreen();
});

test('a supervisor filters by rep', async () => {
  await renderClientList({ role: 'supervisor' });

  await pressButton('Rep');
  await pressControl('radio', 'Tiago Moura');

  await waitUntilAbsent(() => screen.queryByText('Vera Prado'));
  expect(screen.getByText('Bruno Toledo')).toBeOnTheScreen();
});

test('a supervisor who becomes a rep loses the filter by rep', async () => {
  const app = await renderClientList({ role: 'supervisor' });
  const { server, user } = app;
  await pressButton('Rep');
  await pressControl('radio', 'Tiago Moura');
  server.insertClient({ name: 'Zuleica Prado', taxId: buildTaxId(3) }, user);
  server.context.database.prepare("UPDATE users SET role = 'rep' WHERE id = ?").run(user.id);

  await syncApp(app);

  expect(await screen.findByText('Zuleica Prado')).toBeOnTheScreen();
});

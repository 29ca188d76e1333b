import { screen } from '@testing-library/react-native';

import * as clientSearch from '@repositories/clientSearch';

import { submitCredentials } from '../../support/flows/session';
import { openTab, pressButton, pressControl } from '../../support/interactions';
import { coldStartApp, renderSignedInApp, renderSignedOutApp } from '../../support/renderApp';

const error = new Error('injected fault');

afterEach(() => jest.restoreAllMocks());

test('logs an unexpected error in a user action', async () => {
  const { services } = await renderSignedInApp();
  jest.spyOn(services.preferences, 'setItem').mockRejectedValue(error);
  await openTab('Settings');
  await pressButton(/Theme/);

  await pressControl('radio', 'Dark');

  expect(services.logger.entries).toEqual([{ message: 'user action failed', error }]);
});

test('logs an unexpected error in a query', async () => {
  const { services } = await renderSignedInApp();
  jest.spyOn(clientSearch, 'searchClients').mockRejectedValue(error);

  await openTab('Clients');

  await screen.findByText('This could not be loaded');
  expect(services.logger.entries).toContainEqual({ message: 'query clients failed', error });
});

test('logs why the database could not be opened', async () => {
  const { services } = await renderSignedInApp();
  jest.spyOn(services.sqlite, 'openDatabase').mockRejectedValue(error);

  await coldStartApp(services);

  await screen.findByText('Your data could not be opened');
  expect(services.logger.entries).toEqual([{ message: 'session step failed', error }]);
});

test('does not log an expected failure', async () => {
  const { server, services } = await renderSignedOutApp();

  await submitCredentials({ email: server.users.rep.email, password: 'wrong password' });

  await screen.findByText('Wrong e-mail or password.');
  expect(services.logger.entries).toEqual([]);
});

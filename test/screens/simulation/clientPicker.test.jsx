import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton, pressText } from '../../support/interactions';
import { renderSignedInApp } from '../../support/renderApp';
import { renderFamily } from '../../support/renderFamily';

async function openClientPicker() {
  await openTab('Simulate');
  await pressButton('Simulate for a registered client');
}

test('picking a client pre-fills the beneficiaries and their ages', async () => {
  await renderFamily();
  await openClientPicker();

  await fillField('Name, CPF, phone or address', 'albuquerque marina');
  await pressText('Marina Albuquerque');

  expect(await screen.findByRole('checkbox', { name: 'Marina, 38' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Davi, 7' })).toBeChecked();
});

test('says when the search matches no client', async () => {
  await renderFamily();
  await openClientPicker();

  await fillField('Name, CPF, phone or address', 'zuleica');

  expect(await screen.findByText('No clients found')).toBeOnTheScreen();
});

test('says when no client is registered', async () => {
  await renderSignedInApp();

  await openClientPicker();

  expect(await screen.findByText('No registered clients')).toBeOnTheScreen();
});

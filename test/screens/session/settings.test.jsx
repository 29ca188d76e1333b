import { screen } from '@testing-library/react-native';

import { darkColors } from '@themes/colors';

import { createPin, enterPin } from '../../support/flows/session';
import { openTab, pressButton, pressControl } from '../../support/interactions';
import { addClient } from '../../support/localRecords';
import { coldStartApp, renderSignedInApp, unlock } from '../../support/renderApp';
import { PIN, WRONG_PIN } from '../../support/testSession';
import { renderLockedAppWithWork } from './arrangements';

async function renderSettings() {
  const app = await renderSignedInApp();
  await openTab('Settings');
  return app;
}

test('shows the profile and the app version', async () => {
  const { user } = await renderSettings();

  expect(screen.getByText(user.name)).toBeOnTheScreen();
  expect(screen.getByText(user.email)).toBeOnTheScreen();
  expect(screen.getByText('Sales rep')).toBeOnTheScreen();
  expect(screen.getByText(/version 1\.0\.0/)).toBeOnTheScreen();
});

test('the Sync center row shows the unsynced count and opens the Sync center', async () => {
  await renderLockedAppWithWork(addClient);
  await unlock();
  await openTab('Settings');

  await pressButton(/1 item not synced/);

  expect(await screen.findByRole('heading', { name: 'Sync center' })).toBeOnTheScreen();
});

test('keeps the chosen language after a restart', async () => {
  const { services } = await renderSettings();
  await pressButton(/Language/);
  await pressControl('radio', 'Português (Brasil)');

  await coldStartApp(services);

  expect(await screen.findByText('Digite seu PIN para continuar.')).toBeOnTheScreen();
});

test('applies the chosen theme', async () => {
  await renderSettings();

  await pressButton(/Theme/);
  await pressControl('radio', 'Dark');

  expect(screen.getByText('Language')).toHaveStyle({ color: darkColors.onSurface });
});

describe('Change PIN', () => {
  test('the new PIN unlocks the app', async () => {
    const { services } = await renderSettings();
    await pressButton(/Change PIN/);
    await enterPin(PIN);
    await createPin('731905');
    await screen.findByText('PIN changed');
    await coldStartApp(services);

    await unlock('731905');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('a wrong current PIN uses an attempt', async () => {
    await renderSettings();
    await pressButton(/Change PIN/);

    await enterPin(WRONG_PIN);

    expect(await screen.findByText('4 attempts left')).toBeOnTheScreen();
    expect(screen.getByText('Enter your current PIN.')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import {
  createPin,
  enterPin,
  submitCredentials,
  waitUntilUnlocked,
} from '../../support/flows/session';
import { pressButton } from '../../support/interactions';
import { addClient } from '../../support/localRecords';
import { coldStartApp, renderSignedOutApp, unlock } from '../../support/renderApp';
import { PIN, WRONG_PIN } from '../../support/testSession';
import { renderLockedAppWithWork } from './arrangements';

describe('PIN set-up', () => {
  beforeEach(async () => {
    const { server } = await renderSignedOutApp();
    await submitCredentials(server.users.rep);
    await screen.findByText('Create your PIN');
  });

  test('hides the app until the PIN exists', () => {
    expect(screen.queryAllByRole('tab')).toHaveLength(0);
  });

  test('starts again when the confirmation differs', async () => {
    await enterPin(PIN);
    await enterPin(WRONG_PIN);

    expect(await screen.findByText(/two PINs were different/)).toBeOnTheScreen();
    expect(screen.getByText('Create your PIN')).toBeOnTheScreen();
  });

  test('the delete key removes the last digit', async () => {
    await enterPin('123');

    await pressButton('Delete last digit');

    expect(screen.getByLabelText('2 of 6 digits entered')).toBeOnTheScreen();
  });
});

describe('Forgot PIN', () => {
  let app;

  beforeEach(async () => {
    app = await renderLockedAppWithWork(addClient);
    // The server answers a sign-in, while the phone still starts no sync.
    app.server.setMode('normal');
    await pressButton('Forgot PIN');
  });

  test('replaces the PIN and keeps unsynced work', async () => {
    await submitCredentials(app.user);
    await createPin('731905');
    await waitUntilUnlocked();
    await coldStartApp(app.services);

    await unlock('731905');

    expect(app.selectRows('SELECT entityId FROM outbox')).toEqual([{ entityId: app.work.id }]);
  });

  test('stays locked after a wrong password', async () => {
    await submitCredentials({ email: app.user.email, password: 'wrong password' });

    expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
    expect(screen.queryAllByRole('tab')).toHaveLength(0);
  });

  test('can be cancelled', async () => {
    await pressButton('Back');

    await unlock();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('offers the password reset', async () => {
    await pressButton('Forgot your password?');
    await pressButton('Send link');

    expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  });
});

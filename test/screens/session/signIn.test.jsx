import { screen, waitFor } from '@testing-library/react-native';

import { submitCredentials } from '../../support/flows/session';
import { fillField, pressButton } from '../../support/interactions';
import { renderSignedOutApp, signIn } from '../../support/renderApp';
import { respondWith } from '../../support/serverFaults';

describe('sign-in', () => {
  test('leads to Home after the PIN is created', async () => {
    const { server } = await renderSignedOutApp();

    await signIn(server.users.rep);

    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  test('accepts an e-mail typed with capitals and spaces', async () => {
    await renderSignedOutApp();

    await submitCredentials({ email: ' Rep@Example.com ' });

    expect(await screen.findByText('Create your PIN')).toBeOnTheScreen();
  });

  test('shows each validation error at its field and sends nothing', async () => {
    const { server } = await renderSignedOutApp();

    await submitCredentials({ email: 'renata', password: '' });

    expect(await screen.findByText('Enter an e-mail such as name@example.com.')).toBeOnTheScreen();
    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
    expect(server.requestLog).toEqual([]);
  });

  test('keeps the typed values after a wrong password', async () => {
    const { server } = await renderSignedOutApp();

    await submitCredentials({ email: server.users.rep.email, password: 'wrong password' });

    expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(server.users.rep.email);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong password');
  });

  test.each([
    ['an unreachable server', 'offline', /could not be reached/],
    ['a captive portal', respondWith(200, '<html>Welcome</html>'), /public Wi-Fi/],
  ])('creates no session behind %s', async (_name, mode, expectedMessage) => {
    const { server, services } = await renderSignedOutApp();
    server.setMode(mode);

    await submitCredentials(server.users.rep);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(services.secureStore.listKeys()).toEqual([]);
  });

  test('times out after 10 seconds', async () => {
    const { server, services } = await renderSignedOutApp();
    server.setMode(() => services.clock.advance(10_000));

    await submitCredentials(server.users.rep);

    expect(await screen.findByText(/took too long to answer/)).toBeOnTheScreen();
    expect(services.secureStore.listKeys()).toEqual([]);
  });

  test('sends an admin to the back office without a session', async () => {
    const { server, services } = await renderSignedOutApp();

    await submitCredentials(server.users.admin);

    expect(await screen.findByText(/in the back office: http.*\/admin$/)).toBeOnTheScreen();
    expect(services.secureStore.listKeys()).toEqual([]);
    await waitFor(() => expect(server.requestLog).toContain('POST /auth/logout'));
  });

  test('reveals the password on request', async () => {
    await renderSignedOutApp();

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('password reset', () => {
  async function requestReset(email) {
    await fillField('E-mail', email);
    await pressButton('Forgot your password?');
    await pressButton('Send link');
  }

  test('mails a link to the address typed at sign-in', async () => {
    const { server } = await renderSignedOutApp();

    await requestReset(server.users.rep.email);

    expect(await screen.findByText(/If rep@example.com has an account/)).toBeOnTheScreen();
    expect(server.context.mailer.messages).toHaveLength(1);
  });

  test('shows the error when the server is unreachable', async () => {
    const { server } = await renderSignedOutApp();
    server.setMode('offline');

    await requestReset(server.users.rep.email);

    expect(await screen.findByText(/could not be reached/)).toBeOnTheScreen();
  });
});

import { act, screen } from '@testing-library/react-native';

import { createFakeBiometrics } from '../../fakes/createFakeBiometrics';
import {
  createPin,
  enterPin,
  submitCredentials,
  waitUntilUnlocked,
} from '../../support/flows/session';
import { openTab, pressButton, pressControl } from '../../support/interactions';
import { coldStartApp, renderSignedOutApp, restartApp } from '../../support/renderApp';
import { WRONG_PIN } from '../../support/testSession';

/** Signs in on a phone with a sensor, and answers the offer that follows the PIN. */
async function signInWithSensor(offerAnswer) {
  const biometrics = createFakeBiometrics({ isAvailable: true });
  const { server, services } = await renderSignedOutApp({ services: { biometrics } });
  await submitCredentials(server.users.rep);
  await createPin();
  await pressButton(offerAnswer);
  await waitUntilUnlocked();
  biometrics.prompts.length = 0;
  return services;
}

test('unlocks a cold start without the PIN', async () => {
  const services = await signInWithSensor('Use biometrics');

  await coldStartApp(services);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('opens no prompt for a user who declined', async () => {
  const services = await signInWithSensor('Not now');

  await restartApp(services);

  expect(services.biometrics.prompts).toEqual([]);
});

test('opens no prompt when the app starts in the background', async () => {
  const services = await signInWithSensor('Use biometrics');
  await act(async () => services.appState.setState('background'));

  await coldStartApp(services);

  await screen.findByRole('button', { name: 'Use biometrics' });
  expect(services.biometrics.prompts).toEqual([]);
});

test('a failed prompt counts once and leaves only the PIN, also after a restart', async () => {
  const services = await signInWithSensor('Use biometrics');
  services.biometrics.setResult('failed');
  await coldStartApp(services);
  await screen.findByText('Biometrics not recognised. Enter your PIN.');

  await coldStartApp(services);

  expect(await screen.findByText('4 attempts left')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: 'Use biometrics' })).toHaveLength(0);
  expect(services.biometrics.prompts).toHaveLength(1);
});

test('after a wrong PIN the prompt opens only from its key', async () => {
  const services = await signInWithSensor('Use biometrics');
  services.biometrics.setResult('cancelled');
  await coldStartApp(services);
  await enterPin(WRONG_PIN);
  services.biometrics.setResult('success');
  await coldStartApp(services);

  await pressButton('Use biometrics');

  await waitUntilUnlocked();
  expect(services.biometrics.prompts).toHaveLength(2);
});

test.each([
  ['on', 'Not now', true],
  ['off', 'Use biometrics', false],
])('the Settings switch turns biometrics %s', async (_name, offerAnswer, checked) => {
  await signInWithSensor(offerAnswer);
  await openTab('Settings');

  await pressControl('switch', 'Unlock with biometrics');

  expect(await screen.findByRole('switch', { checked })).toBeOnTheScreen();
});

test('the Settings switch stays off when its prompt fails', async () => {
  const services = await signInWithSensor('Not now');
  services.biometrics.setResult('failed');
  await openTab('Settings');

  await pressControl('switch', 'Unlock with biometrics');

  await screen.findByText('Biometrics not recognised. Try again.');
  expect(screen.getByRole('switch', { checked: false })).toBeOnTheScreen();
});

import { act, screen, within } from '@testing-library/react-native';

import { fillField, openTab, pressButton, pressElement } from '../interactions';
import { PASSWORD } from '../testServer';
import { PIN } from '../testSession';

export async function enterPin(pin) {
  await screen.findByLabelText('0 of 6 digits entered');
  const keypad = within(screen.getByTestId('keypad'));
  for (const digit of pin) await pressElement(keypad.getByLabelText(digit));
}

export async function createPin(pin = PIN) {
  await enterPin(pin);
  await enterPin(pin);
}

export async function submitCredentials({ email, password = PASSWORD }) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export function waitUntilUnlocked() {
  return screen.findByTestId('signed-in-app');
}

export async function leaveAppFor({ appState, clock }, durationMs) {
  await act(async () => appState.setState('background'));
  await act(async () => clock.advance(durationMs));
  await act(async () => appState.setState('active'));
}

export async function openSignOut() {
  await openTab('Settings');
  await pressButton(/Sign out/);
}

/** Signs out a user who has no unsynced items. */
export async function signOut() {
  await openSignOut();
  await pressButton('Sign out of this phone');
  await screen.findByLabelText('Password');
}

import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';

import { installBackButton } from '../../support/backButton';
import { enterPin, leaveAppFor, openSignOut } from '../../support/flows/session';
import { fillField, openTab, pressButton, pressControl } from '../../support/interactions';
import { addClient } from '../../support/localRecords';
import {
  coldStartApp,
  renderSignedInApp,
  renderSignedOutApp,
  unlock,
} from '../../support/renderApp';
import { MINUTE_MS } from '../../support/syncScenarios';
import { WRONG_PIN } from '../../support/testSession';
import { renderLockedAppWithWork } from './arrangements';

describe('lock', () => {
  afterEach(() => jest.restoreAllMocks());

  test('protects the app switcher from the start', async () => {
    const { services } = await renderSignedOutApp();

    await waitFor(() => expect(services.screenPrivacy.calls).toEqual(['enable']));
  });

  test('hides the app from screen readers', async () => {
    const { services } = await renderSignedInApp();

    await coldStartApp(services);

    expect(await screen.findByText('Enter your PIN to continue.')).toBeOnTheScreen();
    expect(screen.queryAllByRole('tab')).toHaveLength(0);
  });

  test('returns to the same screen with its unsaved input', async () => {
    const { services } = await renderSignedInApp();
    await openTab('Clients');
    await pressButton('New client');
    await fillField('Full name', 'Helena Prado');
    await leaveAppFor(services, 5 * MINUTE_MS);

    await unlock();

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Helena Prado');
  });

  test('dismisses the keyboard', async () => {
    const { services } = await renderSignedInApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await leaveAppFor(services, 5 * MINUTE_MS);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test("keeps Android's back button from the screen behind it", async () => {
    const pressBackButton = installBackButton();
    const { services } = await renderSignedInApp();
    await openSignOut();
    await leaveAppFor(services, 5 * MINUTE_MS);

    await pressBackButton();
    await unlock();

    expect(screen.getByRole('button', { name: 'Sign out of this phone' })).toBeOnTheScreen();
  });

  test("lets Android's back button leave the app", async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    const pressBackButton = installBackButton();
    const { services } = await renderSignedInApp();
    await leaveAppFor(services, 5 * MINUTE_MS);

    await pressBackButton();

    expect(exitApp).toHaveBeenCalled();
  });

  test('covers the app in the background, before it knows whether to lock', async () => {
    const { services } = await renderSignedInApp();

    await act(async () => services.appState.setState('background'));

    expect(screen.getByTestId('background-cover')).toBeOnTheScreen();
  });

  test('uncovers the app after a short absence', async () => {
    const { services } = await renderSignedInApp();

    await leaveAppFor(services, MINUTE_MS);

    expect(screen.queryAllByTestId(/^(background-cover|keypad)$/)).toHaveLength(0);
  });

  test.each([
    ['date picker', ['button', 'Open calendar'], 'date-picker'],
    ['option picker', ['combobox', 'Sex'], 'ios_picker'],
  ])('closes a native %s, which it cannot cover', async (_name, control, testId) => {
    const { services } = await renderSignedInApp();
    await pressButton('New client');
    await pressControl(...control);
    await screen.findByTestId(testId);

    await leaveAppFor(services, 5 * MINUTE_MS);

    expect(screen.queryAllByTestId(testId, { includeHiddenElements: true })).toHaveLength(0);
  });

  test('lets sync run', async () => {
    const { server, setOnline, work: client } = await renderLockedAppWithWork(addClient);
    await screen.findByText('Enter your PIN to continue.');

    await setOnline(true);

    await waitFor(() => expect(server.findRecord('client', client.id)).toBeTruthy());
  });

  test('shows the attempts left and the unsynced items after a wrong PIN', async () => {
    await renderLockedAppWithWork(addClient);

    await enterPin(WRONG_PIN);

    expect(await screen.findByText('4 attempts left')).toBeOnTheScreen();
    expect(await screen.findByText(/including 1 unsynced item/)).toBeOnTheScreen();
  });

  test('says what was lost after the fifth wrong PIN', async () => {
    await renderLockedAppWithWork(addClient);

    for (const pin of Array(5).fill(WRONG_PIN)) await enterPin(pin);

    expect(await screen.findByText('Data deleted after 5 failed unlocks')).toBeOnTheScreen();
    expect(screen.getByText(/1 item could not be sent and was lost/)).toBeOnTheScreen();
  });
});

import { act, configure, renderAsync, screen, waitFor } from '@testing-library/react-native';

import App from '../../src/App';
import { createFakeServices } from '../fakes/createFakeServices';
import { registerCleanup } from './cleanup';
import { createPin, enterPin, submitCredentials, waitUntilUnlocked } from './flows/session';
import { buildServiceOverrides } from './testPhone';
import { startTestServer } from './testServer';
import { PIN } from './testSession';

configure({ asyncUtilTimeout: 20_000 });

// The app updates itself from real timers and real HTTP responses, which no `act` scope can cover.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Mounts the whole app. Mounting again with the same `services` is an app restart. */
export async function renderApp(services) {
  const app = await renderAsync(<App services={services} />);
  registerCleanup(() => services.clock.clearAllTimers());
  return app;
}

/** Signs in, and creates the PIN if the user has none on this phone. */
export async function signIn(user) {
  await submitCredentials(user);
  await screen.findByTestId(/^(keypad|signed-in-app)$/);
  if (screen.queryByTestId('keypad')) await createPin();
  await waitUntilUnlocked();
}

export async function unlock(pin = PIN) {
  await enterPin(pin);
  await waitUntilUnlocked();
}

export async function terminateApp(services) {
  await screen.unmountAsync();
  services.clock.clearAllTimers();
}

/** Terminates the app and starts it again, which leaves a signed-in user at the lock screen. */
export async function coldStartApp(services) {
  await terminateApp(services);
  await renderApp(services);
}

export async function restartApp(services) {
  await coldStartApp(services);
  await unlock();
}

export async function renderSignedOutApp(options = {}) {
  const server = options.server ?? (await startTestServer());
  const services = createFakeServices({ ...buildServiceOverrides(server), ...options.services });
  await renderApp(services);
  return { server, services };
}

/** Mounts the app against the real server, signs in, and waits for the first sync. */
export async function renderSignedInApp(options = {}) {
  const { server, services } = await renderSignedOutApp(options);
  const user = options.user ?? server.users.rep;
  await signIn(user);

  const selectRows = (sql) =>
    services.sqlite.getRawDatabase(`soleira-${user.id}.db`).prepare(sql).all();
  await waitFor(() =>
    expect(selectRows("SELECT 1 FROM settings WHERE key = 'lastSyncAt'")).toHaveLength(1),
  );

  async function setOnline(isOnline) {
    server.setMode(isOnline ? 'normal' : 'offline');
    await act(async () => services.network.setConnected(isOnline));
  }

  return { server, services, user, setOnline, selectRows };
}

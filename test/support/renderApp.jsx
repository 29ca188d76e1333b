import { act, configure, renderAsync, screen, waitFor } from '@testing-library/react-native';

import App from '../../src/App';
import { createFakeServices } from '../fakes/createFakeServices';
import { registerCleanup } from './cleanup';
import { fillField, pressButton } from './interactions';
import { buildServiceOverrides } from './testPhone';
import { PASSWORD, startTestServer } from './testServer';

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

export async function signIn(user) {
  await fillField('E-mail', user.email);
  await fillField('Password', PASSWORD);
  await pressButton('Sign in');
  await screen.findByRole('tab', { name: 'Home' });
}

/** Mounts the app against the real server, signs in, and waits for the first sync. */
export async function renderSignedInApp(options = {}) {
  const server = options.server ?? (await startTestServer());
  const services = createFakeServices({ ...buildServiceOverrides(server), ...options.services });
  const user = options.user ?? server.users.rep;
  await renderApp(services);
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

import { openUserStore } from '@services/userStore';

import { createFakeClock } from '../fakes/createFakeClock';
import { createHeadlessServices } from '../fakes/createHeadlessServices';
import { registerCleanup } from './cleanup';

export const DATABASE_KEY = 'ab'.repeat(32);

/** The overrides that point a phone's services at `server` and give them its date. */
export function buildServiceOverrides(server) {
  return {
    config: { apiUrl: server.url, appVersion: '1.0.0' },
    clock: createFakeClock({ now: server.context.clock.getNow().getTime() }),
  };
}

/**
 * Opens a store without screens and syncs it once. Its engine is not started, so it syncs only when
 * the test asks. Passing the `services` of an earlier store is an app restart.
 */
export async function openTestStore(server, options = {}) {
  const {
    user = server.users.rep,
    services = createHeadlessServices(buildServiceOverrides(server)),
    syncOnOpen = true,
  } = options;
  const store = await openUserStore(services, {
    user,
    token: server.createToken(user),
    databaseKey: DATABASE_KEY,
    onAuthenticated: () => {},
    onUnauthorized: () => {},
    onUserChanged: () => {},
  });
  registerCleanup(store.close);
  if (syncOnOpen) await store.syncEngine.syncNow();
  return store;
}

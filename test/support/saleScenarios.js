// Arranges sales for screen tests.
import { waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { addClient, addDependent } from './localRecords';
import { renderSignedInApp } from './renderApp';
import { buildServiceOverrides, openTestStore } from './testPhone';
import { startTestServer } from './testServer';

/** Runs `change` on a phone without screens, and syncs it. */
export async function runOnSecondPhone(server, userName, change) {
  const services = createFakeServices(buildServiceOverrides(server));
  const store = await openTestStore(server, { user: server.users[userName], services });
  const result = await change(store);
  await store.syncEngine.syncNow();
  return result;
}

/** Returns a server on which the rep has a sale of R$ 320,00 to Marina and Davi Albuquerque. */
export async function startServerWithSale(addSale, dependentOverrides) {
  const server = await startTestServer();
  const sale = await runOnSecondPhone(server, 'rep', async (store) => {
    const client = await addClient(store);
    await addDependent(store, client, dependentOverrides);
    return addSale(store, client);
  });
  return { server, sale };
}

/** @param {Function} addSale A function of `localRecords`, such as `addDraft`. */
export async function renderAppWithSale(addSale, { userName = 'rep', dependent, services } = {}) {
  const { server, sale } = await startServerWithSale(addSale, dependent);
  return { sale, ...(await renderSignedInApp({ server, services, user: server.users[userName] })) };
}

/** Reconnects the app and waits until the sync that this starts has stored its changes. */
export async function syncApp({ setOnline, selectRows }) {
  const getLastSync = () => selectRows("SELECT value FROM settings WHERE key = 'lastSyncAt'");
  await setOnline(false);
  const previousSync = getLastSync();
  await setOnline(true);
  await waitFor(() => expect(getLastSync()).not.toEqual(previousSync));
}

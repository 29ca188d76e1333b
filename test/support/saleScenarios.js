// Arranges sales for screen tests.
import { waitFor } from '@testing-library/react-native';

import { addClient, addDependent } from './localRecords';
import { renderSignedInApp } from './renderApp';
import { changeOnOtherPhone } from './syncScenarios';
import { startTestServer } from './testServer';

/** Returns a server on which the rep has a sale of R$ 320,00 to Marina and Davi Albuquerque. */
export async function startServerWithSale(addSale, dependentOverrides) {
  const server = await startTestServer();
  const sale = await changeOnOtherPhone(server, 'rep', async (store) => {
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

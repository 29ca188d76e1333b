import { LIMITS } from '@soleira/domain';

import { findRecord } from '@repositories/records';
import { requestSession } from '@services/api/accountApi';
import { createDataApi } from '@services/api/dataApi';

import { addClient, addProposal, signProposal } from '../../support/localRecords';
import { limitToPath, loseResponse, respondWith } from '../../support/serverFaults';
import {
  advanceTime,
  arrangePhone,
  arrangeSyncedClient,
  arrangeSyncedSale,
  countServerRows,
  listOperations,
  MINUTE_MS,
  recordBatches,
  SECOND_MS,
  syncWithFault,
} from '../../support/syncScenarios';
import { PASSWORD } from '../../support/testServer';

const CAPTIVE_PORTAL = respondWith(200, '<html>Sign in to use this Wi-Fi</html>');

test('a signed sale whose response is lost becomes one sale with one number and history entry', async () => {
  const { server, store, sale } = await arrangeSyncedSale();
  await signProposal(store, sale);
  await syncWithFault(server, store, loseResponse);
  const { proposalNo } = server.findRecord('sale', sale.id);

  await store.syncEngine.syncNow();

  expect(proposalNo).toMatch(/^2027-\d{8}$/);
  expect(await findRecord(store, 'sale', sale.id)).toMatchObject({
    status: 'submitted',
    proposalNo,
  });
  expect(countServerRows(server, 'sales')).toBe(1);
  expect(countServerRows(server, "history_entries WHERE outcome = 'submitted'")).toBe(1);
  expect(await listOperations(store)).toEqual([]);
});

test('50 signed sales with large signatures are sent in batches under 1 MB', async () => {
  const { server, store, client } = await arrangeSyncedClient();
  const largeSignature = 'iVBORw0KGgo'.padEnd(Math.floor(LIMITS.signatureBytes / 3) * 4, 'A');
  for (let index = 0; index < 50; index += 1) {
    store.services.clock.advance(MINUTE_MS);
    await signProposal(store, await addProposal(store, client), largeSignature);
  }
  const listBatches = recordBatches(store);

  await store.syncEngine.syncNow();

  const byteCounts = listBatches().map((ops) => Buffer.byteLength(JSON.stringify({ ops })));
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(1_000_000);
  expect(countServerRows(server, "sales WHERE status = 'submitted'")).toBe(50);
  expect(await listOperations(store)).toEqual([]);
});

test('resends 30 s after one 503, with no user action', async () => {
  const { server, store } = await arrangePhone();
  const client = await addClient(store);
  server.setMode(limitToPath('/sync', respondWith(503), 1));
  const { errorCode } = await store.syncEngine.start();

  await advanceTime(store, 30 * SECOND_MS);

  expect(errorCode).toBe('injected_fault');
  expect(server.findRecord('client', client.id)).not.toBeNull();
});

test.each([
  ['before its headers', (_response, onStalled) => onStalled()],
  ['in the middle of its body', (response, onStalled) => response.write('{"results":[', onStalled)],
])(
  'a response that stalls %s times out, and the next sync works',
  async (_position, stallResponse) => {
    const { server, store } = await arrangePhone();
    const client = await addClient(store);
    const expireRequest = () => store.services.clock.advance(MINUTE_MS);

    const stalledStatus = await syncWithFault(server, store, (_request, response) =>
      // The delay lets the phone read what was written before its timeout expires.
      stallResponse(response, () => setTimeout(expireRequest, 20)),
    );
    const nextStatus = await store.syncEngine.syncNow();

    expect([stalledStatus.errorCode, nextStatus.errorCode]).toEqual(['timeout', null]);
    expect(server.findRecord('client', client.id)).not.toBeNull();
  },
);

describe('a captive portal that answers 200 with HTML', () => {
  test('creates no session', async () => {
    const { server, store } = await arrangePhone();
    server.setMode(CAPTIVE_PORTAL);

    const signIn = requestSession(store.services, { email: store.user.email, password: PASSWORD });

    await expect(signIn).rejects.toMatchObject({ code: 'invalid_response' });
  });

  test('does not count as an authenticated response', async () => {
    const { server, store } = await arrangePhone();
    const onAuthenticated = jest.fn();
    const api = createDataApi(store.services, { token: 'token', onAuthenticated });
    server.setMode(CAPTIVE_PORTAL);

    await expect(api.getChanges({})).rejects.toMatchObject({ code: 'invalid_response' });

    expect(onAuthenticated).not.toHaveBeenCalled();
  });

  test('acknowledges no operation', async () => {
    const { server, store } = await arrangePhone();
    await addClient(store);

    await syncWithFault(server, store, CAPTIVE_PORTAL);

    expect(await listOperations(store)).toMatchObject([{ state: 'pending', attempts: 1 }]);
  });

  test.each(['/changes', '/catalog'])(
    'on %s changes neither cursor nor catalogue',
    async (path) => {
      const { server, store } = await arrangeSyncedClient();
      const listSettings = () => store.database.selectAll('SELECT * FROM settings ORDER BY key');
      const settings = await listSettings();
      store.services.clock.advance(MINUTE_MS);

      const { errorCode } = await syncWithFault(server, store, limitToPath(path, CAPTIVE_PORTAL));

      expect(errorCode).toBe('invalid_response');
      expect(await listSettings()).toEqual(settings);
    },
  );
});

test('"Sync now" succeeds when the phone wrongly reports no connection', async () => {
  const { server, store } = await arrangePhone();
  store.services.network.setConnected(false);
  const client = await addClient(store);

  const status = await store.syncEngine.syncNow();

  expect(status).toMatchObject({ errorCode: null, isOnline: true });
  expect(server.findRecord('client', client.id)).not.toBeNull();
});

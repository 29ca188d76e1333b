import { findRecord } from '@repositories/records';
import { retryAllRecords, retryRecord } from '@repositories/syncResolution';

import { addClient } from '../../support/localRecords';
import { limitToPath, respondWith } from '../../support/serverFaults';
import {
  advanceTime,
  arrangePhone,
  captureRequests,
  DAY_MS,
  exhaustAttempts,
  listOperations,
  MINUTE_MS,
  recordBatches,
  SECOND_MS,
  syncWithFault,
} from '../../support/syncScenarios';

const UNAUTHORIZED = respondWith(401, { code: 'unauthorized', message: 'token expired' });

async function arrangeQueuedClient() {
  const { server, store } = await arrangePhone();
  return { server, store, client: await addClient(store) };
}

test('retries after 30 s, 2 min, 10 min and 10 min, then stops', async () => {
  const { server, store } = await arrangeQueuedClient();
  const listBatches = recordBatches(store);
  server.setMode('failing');
  await store.syncEngine.start();
  const attemptCounts = [];

  for (const delayMs of [30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS, 10 * MINUTE_MS, DAY_MS]) {
    await advanceTime(store, delayMs - 1);
    const countBeforeDelay = listBatches().length;
    await advanceTime(store, 1);
    attemptCounts.push(`${countBeforeDelay} to ${listBatches().length}`);
  }

  expect(attemptCounts).toEqual(['1 to 2', '2 to 3', '3 to 4', '4 to 5', '5 to 5']);
});

test('marks an operation failed after five attempts', async () => {
  const { server, store } = await arrangeQueuedClient();

  await exhaustAttempts(server, store);

  expect(await listOperations(store)).toMatchObject([
    { state: 'failed', attempts: 5, lastError: 'internal_error' },
  ]);
});

test.each([
  ['a network error', 'offline'],
  ['a 500', respondWith(500)],
  ['a 502 from a proxy', respondWith(502, '<html>Bad Gateway</html>')],
  ['a 408', respondWith(408)],
  ['a 429', respondWith(429)],
  ['a 200 without results', respondWith(200, {})],
  [
    "another operation's ok",
    respondWith(200, { results: [{ opId: 'other', status: 'ok', version: 1 }] }),
  ],
])('counts %s as an attempt', async (_description, mode) => {
  const { server, store } = await arrangeQueuedClient();

  await syncWithFault(server, store, mode);

  expect(await listOperations(store)).toMatchObject([{ state: 'pending', attempts: 1 }]);
});

test.each([
  ['conflict', 'a 409', respondWith(409)],
  ['refused', 'a 400', respondWith(400)],
  ['failed', 'a 413 from a proxy', respondWith(413, '<html>Too large</html>')],
])('marks a single operation %s after %s', async (state, _description, mode) => {
  const { server, store } = await arrangeQueuedClient();

  await syncWithFault(server, store, mode);

  expect(await listOperations(store)).toMatchObject([{ state }]);
});

test('does not count a 401 as an attempt', async () => {
  const { server, store } = await arrangeQueuedClient();

  const { errorCode } = await syncWithFault(server, store, UNAUTHORIZED);

  expect(errorCode).toBe('unauthorized');
  expect(await listOperations(store)).toMatchObject([{ state: 'pending', attempts: 0 }]);
});

test('pauses automatic syncs after a 401', async () => {
  const { server, store } = await arrangeQueuedClient();
  server.setMode(UNAUTHORIZED);
  await store.syncEngine.start();

  const requests = await captureRequests(server, () => advanceTime(store, 15 * MINUTE_MS));

  expect(requests).toEqual([]);
});

test('an automatic sync leaves an operation that is backing off', async () => {
  const { server, store } = await arrangeQueuedClient();
  await syncWithFault(server, store, 'failing');

  const requests = await captureRequests(server, store.syncEngine.syncIfOnline);

  expect(requests).toEqual(['GET /changes', 'GET /catalog']);
});

test('"Sync now" sends an operation that is backing off', async () => {
  const { server, store } = await arrangeQueuedClient();
  await syncWithFault(server, store, 'failing');

  await store.syncEngine.syncNow();

  expect(await listOperations(store)).toEqual([]);
});

test('setting the clock back does not extend a backoff', async () => {
  const { server, store } = await arrangeQueuedClient();
  server.setMode(limitToPath('/sync', respondWith(503), 1));
  await store.syncEngine.start();
  store.services.clock.shiftDate(-DAY_MS);

  await advanceTime(store, 30 * SECOND_MS);

  expect(await listOperations(store)).toEqual([]);
});

test('retries a failed pull after 30 s', async () => {
  const { server, store } = await arrangePhone();
  const client = server.insertClient();
  server.setMode(limitToPath('/changes', respondWith(503), 1));
  await store.syncEngine.start();

  await advanceTime(store, 30 * SECOND_MS);

  expect(await findRecord(store, 'client', client.id)).not.toBeNull();
});

test.each([
  ['Retry', retryRecord],
  ['Retry all', retryAllRecords],
])('"%s" resends a failed operation', async (_label, retryOperations) => {
  const { server, store } = await arrangePhone();
  await store.syncEngine.start();
  const client = await addClient(store);
  await exhaustAttempts(server, store);

  await retryOperations(store, client.id);
  await advanceTime(store, SECOND_MS);

  expect(server.findRecord('client', client.id)).not.toBeNull();
});

import { findRecord } from '@repositories/records';
import { getSetting } from '@repositories/settings';

import { addClient } from '../../support/localRecords';
import { runDuringRequest } from '../../support/serverFaults';
import {
  advanceTime,
  arrangePhone,
  arrangeSubmittedSale,
  captureRequests,
  exhaustAttempts,
  listOperations,
  MINUTE_MS,
  openPhone,
  restartPhone,
  SECOND_MS,
  syncWithFault,
  waitUntilIdle,
} from '../../support/syncScenarios';

async function arrangeStartedEngine() {
  const { server, store } = await arrangePhone();
  await store.syncEngine.start();
  server.requestLog.length = 0;
  return { server, store };
}

async function setConnected(store, isConnected) {
  store.services.network.setConnected(isConnected);
  await waitUntilIdle(store);
}

test('syncs on app start', async () => {
  const { server, store } = await arrangePhone();
  const client = await addClient(store);

  await store.syncEngine.start();

  expect(server.findRecord('client', client.id)).not.toBeNull();
});

test('pushes, pulls and checks the catalogue one second after a write', async () => {
  const { server, store } = await arrangeStartedEngine();
  await addClient(store);
  await addClient(store);

  await advanceTime(store, SECOND_MS);

  expect(server.requestLog).toEqual(['POST /sync', 'GET /changes', 'GET /catalog']);
});

test('needs two requests when there is nothing to do', async () => {
  const { server } = await arrangeSubmittedSale();
  const store = await openPhone(server, 'supervisor');

  const requests = await captureRequests(server, store.syncEngine.syncNow);

  expect(requests).toEqual(['GET /changes', 'GET /catalog']);
});

test('syncs every 15 minutes in the foreground', async () => {
  const { server, store } = await arrangeStartedEngine();
  const requestCounts = [];

  for (const durationMs of [15 * MINUTE_MS - 1, 1, 15 * MINUTE_MS]) {
    await advanceTime(store, durationMs);
    requestCounts.push(server.requestLog.length);
  }

  expect(requestCounts).toEqual([0, 2, 4]);
});

test('skips the periodic sync in the background', async () => {
  const { server, store } = await arrangeStartedEngine();
  store.services.appState.setState('background');

  await advanceTime(store, 15 * MINUTE_MS);

  expect(server.requestLog).toEqual([]);
});

test('syncs on return to the foreground', async () => {
  const { server, store } = await arrangeStartedEngine();
  store.services.appState.setState('background');
  const client = server.insertClient();

  store.services.appState.setState('active');
  await waitUntilIdle(store);

  expect(await findRecord(store, 'client', client.id)).not.toBeNull();
});

test('makes no automatic attempt without a connection', async () => {
  const { server, store } = await arrangeStartedEngine();
  await setConnected(store, false);
  await addClient(store);

  await advanceTime(store, 15 * MINUTE_MS);

  expect(server.requestLog).toEqual([]);
  expect(await listOperations(store)).toMatchObject([{ state: 'pending', attempts: 0 }]);
});

test('resends failed operations on reconnect', async () => {
  const { server, store } = await arrangeStartedEngine();
  const client = await addClient(store);
  await exhaustAttempts(server, store);
  await setConnected(store, false);

  await setConnected(store, true);

  expect(server.findRecord('client', client.id)).not.toBeNull();
});

test('resends failed operations on app start', async () => {
  const { server, store } = await arrangePhone();
  const client = await addClient(store);
  await exhaustAttempts(server, store);

  await (await restartPhone(server, store)).syncEngine.start();

  expect(server.findRecord('client', client.id)).not.toBeNull();
});

test('does not resend a refused operation on app start', async () => {
  const { server, store } = await arrangePhone();
  await addClient(store);
  await syncWithFault(server, store, 'refusing');

  await store.syncEngine.start();

  expect(await listOperations(store)).toMatchObject([{ state: 'refused' }]);
});

test('runs one more sync for all the requests made during a sync', async () => {
  const { server, store } = await arrangeStartedEngine();
  const { syncNow } = store.syncEngine;
  const laterRuns = [];
  server.setMode(runDuringRequest('/changes', () => laterRuns.push(syncNow(), syncNow())));

  await syncNow();
  await Promise.all(laterRuns);

  expect(server.requestLog).toEqual([
    'GET /changes',
    'GET /catalog',
    'GET /changes',
    'GET /catalog',
  ]);
});

test('ignores every trigger after stop', async () => {
  const { server, store } = await arrangeStartedEngine();
  store.syncEngine.stop();

  await addClient(store);
  await setConnected(store, false);
  await setConnected(store, true);
  store.services.appState.setState('active');
  await advanceTime(store, 15 * MINUTE_MS);

  expect(server.requestLog).toEqual([]);
});

test('publishes each phase of a sync', async () => {
  const { server, store } = await arrangePhone();
  await addClient(store);
  server.insertSubmittedSale();
  const phases = new Set();
  store.syncEngine.subscribe(({ progress }) => progress && phases.add(progress.phase));

  const status = await store.syncEngine.syncNow();

  expect([...phases]).toEqual(['push', 'pull', 'catalog', 'documents']);
  expect(status).toEqual({ isOnline: true, isSyncing: false, progress: null, errorCode: null });
});

test('keeps the last sync time when a sync fails', async () => {
  const { server, store } = await arrangePhone();
  const lastSyncAt = store.services.clock.getNow().toISOString();
  store.services.clock.advance(MINUTE_MS);

  await syncWithFault(server, store, 'failing');

  expect(await getSetting(store, 'lastSyncAt')).toBe(lastSyncAt);
});

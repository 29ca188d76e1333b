// Arranges and inspects a phone in sync tests.
import { setImmediate } from 'node:timers/promises';

import { ENTITIES } from '@soleira/domain';

import { updateRecord } from '@repositories/localWrites';
import { selectOperations } from '@repositories/outbox';
import { findRecord } from '@repositories/records';

import { createHeadlessServices } from '../fakes/createHeadlessServices';
import { createFaultySqlite } from './faultySqlite';
import { addClient, addProposal, addSignedSale } from './localRecords';
import { createManualClock } from './manualClock';
import { buildServiceOverrides, openTestStore } from './testPhone';
import { startTestServer } from './testServer';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** @param {string} userName A key of `server.users`. */
export function openPhone(server, userName = 'rep', options = {}) {
  const services = createHeadlessServices({
    ...buildServiceOverrides(server),
    clock: createManualClock(server.context.clock.getNow()),
    sqlite: createFaultySqlite(),
  });
  return openTestStore(server, { user: server.users[userName], services, ...options });
}

export function restartPhone(server, { user, services }) {
  return openTestStore(server, { user, services, syncOnOpen: false });
}

/** Returns a server and a rep's phone that has synced once. */
export async function arrangePhone() {
  const server = await startTestServer();
  return { server, store: await openPhone(server) };
}

export async function arrangeSyncedClient() {
  const { server, store } = await arrangePhone();
  const client = await addClient(store);
  await store.syncEngine.syncNow();
  return { server, store, client };
}

export async function arrangeSyncedSale(addSale = addProposal) {
  const { server, store, client } = await arrangeSyncedClient();
  const { id } = await addSale(store, client);
  await store.syncEngine.syncNow();
  return { server, store, client, sale: await findRecord(store, 'sale', id) };
}

export const arrangeSubmittedSale = () => arrangeSyncedSale(addSignedSale);

export function editClient(store, client, changes) {
  return updateRecord(store, 'client', client.id, changes);
}

/** Runs `change` on another user's phone and syncs it. */
export async function changeOnOtherPhone(server, userName, change) {
  const store = await openPhone(server, userName);
  const result = await change(store);
  const { errorCode } = await store.syncEngine.syncNow();
  if (errorCode) throw new Error(`sync of ${userName}'s phone failed with ${errorCode}`);
  return result;
}

/** Syncs once with the server in `mode`, and returns the SyncStatus. */
export async function syncWithFault(server, store, mode) {
  server.setMode(mode);
  const status = await store.syncEngine.syncNow();
  server.setMode('normal');
  return status;
}

export async function exhaustAttempts(server, store) {
  for (let attempt = 0; attempt < 5; attempt += 1) await syncWithFault(server, store, 'failing');
}

export function listOperations(store) {
  return selectOperations(store, 'true');
}

export async function countPhoneRows({ database }, source) {
  return (await database.selectOne(`SELECT count(*) AS rowCount FROM ${source}`)).rowCount;
}

/** Counts the phone's records of every entity, and its signed documents. */
export function countRecords(store) {
  const tables = [...Object.values(ENTITIES).map(({ table }) => table), 'sale_documents'];
  const selects = tables.map((table) => `SELECT 1 FROM ${table}`);
  return countPhoneRows(store, `(${selects.join(' UNION ALL ')})`);
}

export function countServerRows({ context }, source) {
  return context.database.prepare(`SELECT count(*) FROM ${source}`).pluck().get();
}

/** Returns a function that lists the batches that the phone has sent since this call. */
export function recordBatches(store) {
  const { mock } = jest.spyOn(store.api, 'pushOperations');
  return () => mock.calls.map(([{ ops }]) => ops);
}

/** Resolves when a sync that a trigger has just started, if any, has finished. */
export async function waitUntilIdle({ syncEngine }) {
  do await setImmediate();
  while (syncEngine.getStatus().isSyncing);
}

export function advanceTime(store, durationMs) {
  store.services.clock.advance(durationMs);
  return waitUntilIdle(store);
}

/** Returns the requests that the server receives while `action` runs. */
export async function captureRequests({ requestLog }, action) {
  const startIndex = requestLog.length;
  await action();
  return requestLog.slice(startIndex);
}

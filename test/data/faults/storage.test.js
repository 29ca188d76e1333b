import { findRecord } from '@repositories/records';
import { getSetting } from '@repositories/settings';
import { MIGRATIONS } from '@services/database/migrations';
import { openDatabase } from '@services/database/openDatabase';
import { getDatabaseName } from '@services/userStore';

import { addClient, addSignedSale } from '../../support/localRecords';
import { runDuringRequest } from '../../support/serverFaults';
import {
  arrangePhone,
  countPhoneRows,
  countRecords,
  countServerRows,
  editClient,
  listOperations,
  openPhone,
  restartPhone,
  syncWithFault,
} from '../../support/syncScenarios';
import { DATABASE_KEY } from '../../support/testPhone';
import { startTestServer } from '../../support/testServer';

test('each operation is applied once, at whichever statement of a sync the app is terminated', async () => {
  const server = await startTestServer();
  let store = await openPhone(server);
  let runCount = 0;
  let wasTerminated = true;

  while (wasTerminated) {
    const client = await addClient(store);
    await editClient(store, client, { notes: 'Edited' });
    await addSignedSale(store, client);
    store.services.sqlite.terminateAfter(runCount);
    wasTerminated = (await store.syncEngine.syncNow()).errorCode === 'storage_error';
    store = await restartPhone(server, store);
    await store.syncEngine.syncIfOnline();
    runCount += 1;
  }

  expect(runCount).toBeGreaterThan(20);
  expect(await listOperations(store)).toEqual([]);
  expect(countServerRows(server, "clients WHERE notes = 'Edited' AND version = 2")).toBe(runCount);
  expect(countServerRows(server, 'sales')).toBe(runCount);
  expect(countServerRows(server, 'history_entries')).toBe(4 * runCount);
  expect(await countPhoneRows(store, "sales WHERE status = 'submitted'")).toBe(runCount);
});

test('20 queued operations sync after a schema migration', async () => {
  const { server, store } = await arrangePhone();
  for (let index = 0; index < 20; index += 1) await addClient(store);
  await store.database.close();

  store.database = await openDatabase({
    sqlite: store.services.sqlite,
    name: getDatabaseName(store.user.id),
    key: DATABASE_KEY,
    migrations: [
      ...MIGRATIONS,
      'ALTER TABLE clients ADD nickname TEXT; ALTER TABLE outbox ADD priority INTEGER',
    ],
  });
  await store.syncEngine.syncNow();

  expect(countServerRows(server, 'clients')).toBe(20);
  expect(await listOperations(store)).toEqual([]);
});

describe('a local write that fails in the middle of a pulled page', () => {
  async function arrangeFailedPage() {
    const { server, store } = await arrangePhone();
    const cursor = await getSetting(store, 'cursor');
    const sale = server.insertSubmittedSale();
    store.services.sqlite.setStatementHook((sql) => {
      if (sql.includes('INTO history_entries')) throw new Error('database or disk is full');
    });
    const { errorCode } = await store.syncEngine.syncNow();
    store.services.sqlite.setStatementHook(null);
    return { store, cursor, sale, errorCode };
  }

  test('logs the cause', async () => {
    const { store } = await arrangeFailedPage();

    const messages = store.services.logger.entries.map(({ error }) => error.message);
    expect(messages).toEqual(['database or disk is full']);
  });

  test('rolls back the cursor with the rows', async () => {
    const { store, cursor, errorCode } = await arrangeFailedPage();

    expect(errorCode).toBe('storage_error');
    expect(await getSetting(store, 'cursor')).toBe(cursor);
    expect(await countRecords(store)).toBe(0);
  });

  test('is repaired by the next sync', async () => {
    const { store, sale } = await arrangeFailedPage();

    await store.syncEngine.syncNow();

    expect(await findRecord(store, 'sale', sale.id)).toMatchObject({ status: 'submitted' });
  });
});

test.each([
  ['/sync', 'acknowledged_operations'],
  ['/changes', 'sales'],
  ['/catalog', "settings WHERE key = 'catalog'"],
  ['/sales', 'sale_documents'],
])(
  'a response from %s that arrives after the store is closed stores nothing',
  async (path, source) => {
    const server = await startTestServer();
    const store = await openPhone(server, 'rep', { syncOnOpen: false });
    server.insertSubmittedSale();
    await addClient(store);

    await syncWithFault(server, store, runDuringRequest(path, store.close));

    expect(server.requestLog.at(-1)).toContain(path);
    expect(await countPhoneRows(await restartPhone(server, store), source)).toBe(0);
  },
);

test('after a restore from an older backup, every sale is back with its own number', async () => {
  const server = await startTestServer();
  const stores = [await openPhone(server, 'rep'), await openPhone(server, 'teammate')];
  const listSales = () =>
    server.context.database.prepare('SELECT id, proposalNo, contentHash FROM sales').all();
  async function sellOnEachPhone() {
    for (const store of stores) {
      await addSignedSale(store, await addClient(store));
      await store.syncEngine.syncNow();
    }
  }
  await sellOnEachPhone();
  const backup = server.createBackup();
  await sellOnEachPhone();
  const salesBeforeRestore = listSales();

  server.restoreBackup(backup);
  await sellOnEachPhone();

  expect(listSales()).toEqual(expect.arrayContaining(salesBeforeRestore));
  expect(new Set(listSales().map(({ proposalNo }) => proposalNo)).size).toBe(6);
});

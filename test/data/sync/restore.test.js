import { findRecord } from '@repositories/records';
import { keepLocalChanges } from '@repositories/syncResolution';

import { addClient, addDependent } from '../../support/localRecords';
import { limitToPath, respondWith } from '../../support/serverFaults';
import {
  arrangePhone,
  arrangeSyncedClient,
  countPhoneRows,
  DAY_MS,
  editClient,
  listOperations,
  recordBatches,
  restartPhone,
  syncWithFault,
} from '../../support/syncScenarios';

async function arrangeBackup() {
  const { server, store, client } = await arrangeSyncedClient();
  return { server, store, client, backup: server.createBackup() };
}

async function restoreAndSync(server, store, backup) {
  server.restoreBackup(backup);
  await store.syncEngine.syncNow();
}

test('replays acknowledged operations in their original order, before queued ones', async () => {
  const { server, store, client, backup } = await arrangeBackup();
  const dependent = await addDependent(store, client);
  await store.syncEngine.syncNow();
  const queuedClient = await addClient(store);
  const listBatches = recordBatches(store);

  await restoreAndSync(server, store, backup);

  expect(listBatches().at(-1)).toMatchObject(
    [client, dependent, queuedClient].map(({ id }) => ({ entityId: id, isReplay: true })),
  );
});

test('receipts absorb what the backup already has', async () => {
  const { server, store, client, backup } = await arrangeBackup();

  await restoreAndSync(server, store, backup);

  expect(await listOperations(store)).toEqual([]);
  expect(await findRecord(store, 'client', client.id)).toMatchObject({ version: 1 });
});

test("the user's own consecutive edits replay without a conflict", async () => {
  const { server, store, client, backup } = await arrangeBackup();
  await editClient(store, client, { notes: 'First' });
  await editClient(store, client, { city: 'Santos' });
  await store.syncEngine.syncNow();

  await restoreAndSync(server, store, backup);

  expect(server.findRecord('client', client.id)).toMatchObject({ notes: 'First', city: 'Santos' });
});

test('the phone goes back to the restored version of a record', async () => {
  const { server, store, client, backup } = await arrangeBackup();
  server.updateClient(client.id, { notes: 'Lost in the restore' });
  await store.syncEngine.syncNow();

  await restoreAndSync(server, store, backup);

  expect(await findRecord(store, 'client', client.id)).toMatchObject({ notes: null, version: 1 });
});

test('replays an edit that the back office had also made', async () => {
  const { server, store, client, backup } = await arrangeBackup();
  server.updateClient(client.id, { notes: 'Same' });
  await editClient(store, client, { notes: 'Same' });
  await store.syncEngine.syncNow();

  await restoreAndSync(server, store, backup);

  expect(server.findRecord('client', client.id).notes).toBe('Same');
});

describe('when the restored server has reused the base version of an edit', () => {
  async function arrangeReusedVersion() {
    const { server, store } = await arrangePhone();
    const client = server.insertClient();
    const backup = server.createBackup();
    server.updateClient(client.id, { notes: 'Lost in the restore' });
    await store.syncEngine.syncNow();
    await editClient(store, client, { notes: 'Mine' });
    server.restoreBackup(backup);
    server.updateClient(client.id, { notes: 'After the restore' });
    return { server, store, client };
  }

  test('the edit is a conflict', async () => {
    const { server, store, client } = await arrangeReusedVersion();

    await store.syncEngine.syncNow();

    expect(await listOperations(store)).toMatchObject([{ state: 'conflict' }]);
    expect(server.findRecord('client', client.id).notes).toBe('After the restore');
  });

  test('its correction is a conflict too', async () => {
    const { server, store, client } = await arrangeReusedVersion();
    await syncWithFault(server, store, limitToPath('/sync', respondWith(400)));
    await editClient(store, client, { notes: 'Corrected' });

    await store.syncEngine.syncNow();

    expect(server.findRecord('client', client.id).notes).toBe('After the restore');
  });

  test('"keep mine" applies it', async () => {
    const { server, store, client } = await arrangeReusedVersion();
    await store.syncEngine.syncNow();

    await keepLocalChanges(store, { entityId: client.id, serverVersion: 2 });
    await store.syncEngine.syncNow();

    expect(server.findRecord('client', client.id).notes).toBe('Mine');
  });
});

describe('acknowledged operations', () => {
  test.each([
    [1, 30],
    [0, 31],
  ])('%i is kept after %i days on the server', async (expectedCount, dayCount) => {
    const { server, store: previousStore } = await arrangeSyncedClient();
    server.context.clock.advance(dayCount * DAY_MS);
    const store = await restartPhone(server, previousStore);

    await store.syncEngine.syncNow();

    expect(await countPhoneRows(store, 'acknowledged_operations')).toBe(expectedCount);
  });

  test("survive a forward jump of the phone's clock", async () => {
    const { server, store, client, backup } = await arrangeBackup();
    const dependent = await addDependent(store, client);
    await store.syncEngine.syncNow();
    store.services.clock.shiftDate(365 * DAY_MS);
    await store.syncEngine.syncNow();

    await restoreAndSync(server, store, backup);

    expect(server.findRecord('dependent', dependent.id)).not.toBeNull();
  });
});

import { deleteClient } from '@repositories/clients';
import {
  countFollowUps,
  listFollowUpPreview,
  listFollowUps,
  listReminderFollowUps,
} from '@repositories/followUps';
import { createHistoryEntry } from '@repositories/historyEntries';
import { discardChanges } from '@repositories/syncResolution';

import { addProposal } from '../../support/localRecords';
import { getServerInstant, insertContact, insertFollowUp } from '../../support/serverHistory';
import { DAY_MS, MINUTE_MS, openPhone, syncWithFault } from '../../support/syncScenarios';
import { startTestServer } from '../../support/testServer';

async function arrangeFollowUp(followUpInMs = DAY_MS) {
  const server = await startTestServer();
  const client = insertFollowUp(server, { followUpInMs });
  return { server, client, store: await openPhone(server) };
}

async function arrangeFollowUps(offsetsMs) {
  const server = await startTestServer();
  for (const followUpInMs of offsetsMs) insertFollowUp(server, { followUpInMs });
  return { server, store: await openPhone(server) };
}

function listAllFollowUps(store) {
  return listFollowUps(store, { limit: 100 });
}

function logCall(store, client) {
  return createHistoryEntry(store, { clientId: client.id, type: 'call', outcome: 'interested' });
}

describe('groups', () => {
  test('lists overdue, then today, then upcoming', async () => {
    const { store } = await arrangeFollowUps([DAY_MS, -MINUTE_MS, MINUTE_MS]);

    const followUps = await listAllFollowUps(store);

    expect(followUps.map(({ group }) => group)).toEqual(['overdue', 'today', 'upcoming']);
  });

  test('counts each group', async () => {
    const { store } = await arrangeFollowUps([-DAY_MS, 0, MINUTE_MS]);

    expect(await countFollowUps(store)).toEqual({ all: 3, overdue: 2, today: 1, upcoming: 0 });
  });

  test('a page starts at its offset within the group', async () => {
    const { server, store } = await arrangeFollowUps([-DAY_MS, DAY_MS, 2 * DAY_MS, 3 * DAY_MS]);

    const page = await listFollowUps(store, { group: 'upcoming', limit: 1, offset: 1 });

    expect(page).toMatchObject([{ followUpAt: getServerInstant(server, 2 * DAY_MS) }]);
  });

  test("many overdue follow-ups do not hide today's in the preview", async () => {
    const { store } = await arrangeFollowUps([...Array(8).fill(-DAY_MS), MINUTE_MS]);

    const preview = await listFollowUpPreview(store);

    expect(preview.map(({ group }) => group)).toEqual(['overdue', 'overdue', 'today']);
  });
});

describe('completion', () => {
  test('the next contact completes a follow-up', async () => {
    const { store, client } = await arrangeFollowUp();

    await logCall(store, client);

    expect(await listAllFollowUps(store)).toEqual([]);
  });

  test("a sale's status change leaves it open", async () => {
    const { store, client } = await arrangeFollowUp();

    await addProposal(store, client);

    expect(await listAllFollowUps(store)).toHaveLength(1);
  });

  test('an earlier contact that arrives later leaves it open', async () => {
    const { server, store, client } = await arrangeFollowUp();
    insertContact(server, client, { at: getServerInstant(server, -DAY_MS) });

    await store.syncEngine.syncNow();

    expect(await listAllFollowUps(store)).toHaveLength(1);
  });

  test('discarding the next contact reopens it', async () => {
    const { server, store, client } = await arrangeFollowUp();
    const contact = await logCall(store, client);
    await syncWithFault(server, store, 'refusing');

    await discardChanges(store, contact.id);

    expect(await listAllFollowUps(store)).toMatchObject([{ clientId: client.id, type: 'visit' }]);
  });

  test('a deleted client has none', async () => {
    const { store, client } = await arrangeFollowUp();

    await deleteClient(store, client.id);

    expect(await listAllFollowUps(store)).toEqual([]);
  });
});

describe('ownership', () => {
  test("a supervisor does not get a rep's follow-up", async () => {
    const { server } = await arrangeFollowUp();

    expect(await listAllFollowUps(await openPhone(server, 'supervisor'))).toEqual([]);
  });

  test.each(['rep', 'supervisor'])(
    'the %s gets one that the supervisor wrote',
    async (userName) => {
      const server = await startTestServer();
      insertFollowUp(server, { followUpInMs: DAY_MS, author: server.users.supervisor });

      expect(await listAllFollowUps(await openPhone(server, userName))).toHaveLength(1);
    },
  );

  test('a reassignment moves it to the new owner', async () => {
    const { server, store, client } = await arrangeFollowUp();

    server.updateClient(client.id, { ownerId: server.users.teammate.id });
    await store.syncEngine.syncNow();

    expect(await listAllFollowUps(store)).toEqual([]);
    expect(await listAllFollowUps(await openPhone(server, 'teammate'))).toHaveLength(1);
  });
});

describe('reminders', () => {
  test('are limited to the 64 nearest', async () => {
    const offsetsMs = Array.from({ length: 70 }, (_value, index) => (70 - index) * DAY_MS);
    const { server, store } = await arrangeFollowUps(offsetsMs);

    const followUps = await listReminderFollowUps(store);

    expect(followUps).toHaveLength(64);
    expect(followUps.at(-1).followUpAt).toBe(getServerInstant(server, 64 * DAY_MS));
  });

  test('include a due follow-up for one day only', async () => {
    const { server, store } = await arrangeFollowUps([-2 * DAY_MS, -MINUTE_MS]);

    expect(await listReminderFollowUps(store)).toMatchObject([
      { followUpAt: getServerInstant(server, -MINUTE_MS) },
    ]);
  });
});

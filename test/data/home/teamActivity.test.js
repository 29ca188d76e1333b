import { countIdleProposals, listIdleProposals } from '@repositories/idleProposals';
import { getMemberActivity, getTeamActivity, reassignAllClients } from '@repositories/teamActivity';

import { TODAY } from '../../../domain/test/builders';
import { addDependent, addDraft, addProposal, addSignedSale } from '../../support/localRecords';
import { getServerInstant, insertContact } from '../../support/serverHistory';
import {
  arrangeSyncedClient,
  arrangeSyncedSale,
  DAY_MS,
  openPhone,
} from '../../support/syncScenarios';
import { startTestServer } from '../../support/testServer';

const FIRST_PAGE = { limit: 10, offset: 0 };

async function getRepActivity(server, month = TODAY) {
  const store = await openPhone(server, 'supervisor');
  return (await getMemberActivity(store, { memberId: server.users.rep.id, month })).member;
}

async function listMemberNames(server) {
  const { members } = await getTeamActivity(await openPhone(server, 'supervisor'), TODAY);
  return members.map(({ name }) => name);
}

describe('figures', () => {
  test("count a rep's contacts, proposals, sales, beneficiaries and value", async () => {
    const { server, store, client } = await arrangeSyncedClient();
    insertContact(server, client);
    await addDependent(store, client);
    await addProposal(store, client);
    const { monthlyTotalCents } = await addSignedSale(store, client);
    await store.syncEngine.syncNow();

    expect(await getRepActivity(server)).toMatchObject({
      contactCount: 1,
      proposalCount: 2,
      saleCount: 1,
      beneficiaryCount: 2,
      monthlyTotalCents,
    });
  });

  test('belong to the month in which the work was done', async () => {
    const server = await startTestServer();
    const client = server.insertClient();
    const lastMonth = getServerInstant(server, -30 * DAY_MS);
    insertContact(server, client, { at: lastMonth });
    server.insertSubmittedSale({ client, signedAt: lastMonth });

    expect(await getRepActivity(server)).toMatchObject({ contactCount: 0, saleCount: 0 });
    expect(await getRepActivity(server, '2026-12-01')).toMatchObject({
      contactCount: 1,
      saleCount: 1,
    });
  });

  test.each([
    [3, false],
    [4, true],
  ])('%i days after the last sync, isSyncStale is %s', async (dayCount, isSyncStale) => {
    const { server } = await arrangeSyncedClient();

    server.context.clock.advance(dayCount * DAY_MS);

    expect(await getRepActivity(server)).toMatchObject({ isSyncStale });
  });
});

describe('members', () => {
  test('are sorted by value', async () => {
    const server = await startTestServer();
    server.insertSubmittedSale({}, server.users.teammate);

    expect(await listMemberNames(server)).toEqual(['Tiago Moura', 'Renata Campos']);
  });

  test('include a deactivated rep only while that rep has clients', async () => {
    const server = await startTestServer();
    server.insertClient();
    server.context.database.exec("UPDATE users SET active = 0 WHERE role = 'rep'");

    expect(await listMemberNames(server)).toEqual(['Renata Campos']);
  });
});

describe('idle proposals', () => {
  async function arrangeAgedSale(ageMs, addSale) {
    const scenario = await arrangeSyncedSale(addSale);
    scenario.server.context.clock.advance(ageMs);
    return scenario;
  }

  test('list a proposal after 8 days, with its owner', async () => {
    const { server, sale } = await arrangeAgedSale(8 * DAY_MS);

    const proposals = await listIdleProposals(await openPhone(server, 'supervisor'), FIRST_PAGE);

    expect(proposals).toMatchObject([
      { id: sale.id, idleDays: 8, clientOwnerId: server.users.rep.id },
    ]);
  });

  test('omit a proposal after exactly 7 days', async () => {
    const { server } = await arrangeAgedSale(7 * DAY_MS);

    expect(await countIdleProposals(await openPhone(server, 'supervisor'))).toBe(0);
  });

  test('omit a proposal whose client was contacted recently', async () => {
    const { server, client } = await arrangeAgedSale(8 * DAY_MS);
    insertContact(server, client);

    expect(await countIdleProposals(await openPhone(server, 'supervisor'))).toBe(0);
  });

  test('omit a draft', async () => {
    const { server } = await arrangeAgedSale(8 * DAY_MS, addDraft);

    expect(await countIdleProposals(await openPhone(server, 'supervisor'))).toBe(0);
  });
});

test("reassigning all of a rep's clients leaves other owners' clients alone", async () => {
  const server = await startTestServer();
  const { rep, teammate, supervisor } = server.users;
  const clients = [rep, rep, supervisor].map((owner) => server.insertClient({}, owner));
  const store = await openPhone(server, 'supervisor');

  await reassignAllClients(store, { formerOwnerId: rep.id, ownerId: teammate.id });
  await store.syncEngine.syncNow();

  const ownerIds = clients.map(({ id }) => server.findRecord('client', id).ownerId);
  expect(ownerIds).toEqual([teammate.id, teammate.id, supervisor.id]);
});

import { deleteClient } from '@repositories/clients';
import { getHomeSummary } from '@repositories/homeSummary';

import { addDependent, addDraft, addProposal, addSignedSale } from '../../support/localRecords';
import { getServerInstant } from '../../support/serverHistory';
import { arrangeSyncedClient, DAY_MS, openPhone } from '../../support/syncScenarios';
import { startTestServer } from '../../support/testServer';

async function getSummaryAfterSync(server, userName) {
  return getHomeSummary(await openPhone(server, userName));
}

describe('closed this month', () => {
  test('sums the value and beneficiaries of a signed sale before it syncs', async () => {
    const { store, client } = await arrangeSyncedClient();
    await addDependent(store, client);
    await addProposal(store, client);
    const { monthlyTotalCents } = await addSignedSale(store, client);

    const { monthTotals } = await getHomeSummary(store);

    expect(monthTotals).toEqual({ saleCount: 1, beneficiaryCount: 2, monthlyTotalCents });
  });

  test.each([
    ['approve', 1],
    ['reject', 0],
  ])('after the decision to %s, counts %i sale', async (decision, expectedCount) => {
    const server = await startTestServer();
    server.decideSale({ saleId: server.insertSubmittedSale().id, decision, reason: 'No document' });

    const { monthTotals } = await getSummaryAfterSync(server);

    expect(monthTotals.saleCount).toBe(expectedCount);
  });

  test('starts at local midnight on the first day', async () => {
    const server = await startTestServer();
    server.insertSubmittedSale({ signedAt: new Date(2026, 11, 31, 23, 59).toISOString() });
    server.insertSubmittedSale({ signedAt: new Date(2027, 0, 1).toISOString() });

    const { monthTotals } = await getSummaryAfterSync(server);

    expect(monthTotals.saleCount).toBe(1);
  });

  test("omits a sale that came with another rep's client", async () => {
    const server = await startTestServer();
    const { clientId } = server.insertSubmittedSale({}, server.users.teammate);
    server.updateClient(clientId, { ownerId: server.users.rep.id });

    const { monthTotals } = await getSummaryAfterSync(server);

    expect(monthTotals.saleCount).toBe(0);
  });

  test("covers a supervisor's whole team", async () => {
    const server = await startTestServer();
    server.insertSubmittedSale();
    server.insertSubmittedSale({}, server.users.teammate);

    const { monthTotals } = await getSummaryAfterSync(server, 'supervisor');

    expect(monthTotals.saleCount).toBe(2);
  });
});

test('the trend has six weeks and ends with the current one', async () => {
  const server = await startTestServer();
  for (const weeksAgo of [0, 2, 2, 6]) {
    server.insertSubmittedSale({ signedAt: getServerInstant(server, -weeksAgo * 7 * DAY_MS) });
  }

  const { weeklyTrend } = await getSummaryAfterSync(server);

  expect(weeklyTrend.map(({ saleCount }) => saleCount)).toEqual([0, 0, 0, 2, 0, 1]);
});

test("status counts omit a deleted client's sales", async () => {
  const { store, client } = await arrangeSyncedClient();
  await addDraft(store, client);
  await deleteClient(store, client.id);

  const { statusCounts } = await getHomeSummary(store);

  expect(statusCounts).toContainEqual({ status: 'draft', saleCount: 0 });
});

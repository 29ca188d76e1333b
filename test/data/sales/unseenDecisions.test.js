import { listUnseenDecisions, markDecisionsSeen } from '@repositories/unseenDecisions';

import { DAY_MS, openPhone } from '../../support/syncScenarios';
import { startTestServer } from '../../support/testServer';

function insertApprovedSale(server, name) {
  const { id: saleId } = server.insertSubmittedSale({ client: server.insertClient({ name }) });
  return server.decideSale({ saleId, decision: 'approve' });
}

async function arrangeTwoDecisions({ intervalDays = 1, userName = 'rep' } = {}) {
  const server = await startTestServer();
  const olderSale = insertApprovedSale(server, 'Ana Lima');
  server.context.clock.advance(intervalDays * DAY_MS);
  insertApprovedSale(server, 'Bruno Dias');
  return { server, store: await openPhone(server, userName), olderSale };
}

async function listClientNames(store) {
  return (await listUnseenDecisions(store)).map((sale) => sale.clientName);
}

test('lists the latest decision first', async () => {
  const { store } = await arrangeTwoDecisions();

  expect(await listClientNames(store)).toEqual(['Bruno Dias', 'Ana Lima']);
});

test('a new phone omits decisions older than 14 days', async () => {
  const { store } = await arrangeTwoDecisions({ intervalDays: 15 });

  expect(await listClientNames(store)).toEqual(['Bruno Dias']);
});

test("omits the team's sales for a supervisor", async () => {
  const { store } = await arrangeTwoDecisions({ userName: 'supervisor' });

  expect(await listClientNames(store)).toEqual([]);
});

test('marks one decision as seen', async () => {
  const { store, olderSale } = await arrangeTwoDecisions();

  await markDecisionsSeen(store, olderSale.id);

  expect(await listClientNames(store)).toEqual(['Bruno Dias']);
});

test('marking all as seen leaves a decision that has not arrived yet', async () => {
  const { server, store } = await arrangeTwoDecisions();
  insertApprovedSale(server, 'Carla Rocha');

  await markDecisionsSeen(store);
  await store.syncEngine.syncNow();

  expect(await listClientNames(store)).toEqual(['Carla Rocha']);
});

import { deleteClient } from '@repositories/clients';
import {
  listSales,
  listSalesAwaitingDecision,
  summarizeDecisionQueue,
} from '@repositories/saleLists';
import { resolveDateRange } from '@screens/Sales/list/periods';

import { addClient, addDraft, addProposal, signProposal } from '../../support/localRecords';
import { arrangePhone, DAY_MS, openPhone } from '../../support/syncScenarios';
import { startTestServer } from '../../support/testServer';

const FIRST_PAGE = { limit: 40, offset: 0 };

async function listClientNames(store, query) {
  const rows = await listSales(store, { ...FIRST_PAGE, ...query });
  return rows.map((row) => row.clientName);
}

/** A supervisor's phone with a sale of each team member, signed around midnight on 10 January. */
async function arrangeTeamSales() {
  const server = await startTestServer();
  const { rep, teammate, supervisor } = server.users;
  function insertSale(user, name, localTime) {
    const client = server.insertClient({ name }, user);
    return server.insertSubmittedSale(
      { client, signedAt: new Date(localTime).toISOString() },
      user,
    );
  }
  const oldestSale = insertSale(rep, 'João da Silva', '2027-01-09T23:59:59');
  insertSale(teammate, 'Bruna Lima', '2027-01-10T00:00:00');
  insertSale(supervisor, 'Carla Dias', '2027-01-10T23:59:59');
  const { id: saleId } = insertSale(rep, 'Davi Rocha', '2027-01-11T00:00:00');
  server.decideSale({ saleId, decision: 'approve' });
  return { store: await openPhone(server, 'supervisor'), users: server.users, oldestSale };
}

test.each([
  ['lists the newest sale first', {}, ['Davi Rocha', 'Carla Dias', 'Bruna Lima', 'João da Silva']],
  ['returns only the requested page', { limit: 2, offset: 1 }, ['Carla Dias', 'Bruna Lima']],
  ['filters by status', { status: 'approved' }, ['Davi Rocha']],
  [
    'filters by whole local days',
    { dateRange: { firstDate: '2027-01-10', lastDate: '2027-01-10' } },
    ['Carla Dias', 'Bruna Lima'],
  ],
  ['searches names without accents and in any order', { search: 'silva joao' }, ['João da Silva']],
  ['treats SQL wildcards in a search as text', { search: '%' }, []],
  ['combines a search with a filter', { search: 'davi', status: 'submitted' }, []],
])('%s', async (_title, query, expectedNames) => {
  const { store } = await arrangeTeamSales();

  expect(await listClientNames(store, query)).toEqual(expectedNames);
});

test('filters by rep', async () => {
  const { store, users } = await arrangeTeamSales();

  expect(await listClientNames(store, { ownerId: users.teammate.id })).toEqual(['Bruna Lima']);
});

test.each([
  ['whole number', 0],
  ['number without its year', 5],
])('finds a sale by its %s', async (_form, startIndex) => {
  const { store, oldestSale } = await arrangeTeamSales();

  const names = await listClientNames(store, { search: oldestSale.proposalNo.slice(startIndex) });

  expect(names).toEqual(['João da Silva']);
});

test('dates a signed sale by its signature', async () => {
  const { store } = await arrangePhone();
  const proposal = await addProposal(store, await addClient(store));
  store.services.clock.advance(DAY_MS);

  const { signedAt } = await signProposal(store, proposal);

  expect(await listSales(store, FIRST_PAGE)).toMatchObject([{ listedAt: signedAt }]);
});

test("omits a deleted client's sales", async () => {
  const { store } = await arrangePhone();
  const client = await addClient(store);
  await addDraft(store, client);

  await deleteClient(store, client.id);

  expect(await listClientNames(store)).toEqual([]);
});

test("queues other members' submitted sales, oldest first", async () => {
  const { store } = await arrangeTeamSales();

  const rows = await listSalesAwaitingDecision(store, FIRST_PAGE);

  expect(rows.map((row) => row.clientName)).toEqual(['João da Silva', 'Bruna Lima']);
});

test('summarizes the decision queue', async () => {
  const { store, oldestSale } = await arrangeTeamSales();

  expect(await summarizeDecisionQueue(store)).toEqual({
    saleCount: 2,
    oldestSignedAt: oldestSale.signedAt,
  });
});

test.each([
  ['today', '2027-01-03', '2027-01-03'],
  ['last7Days', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2027-01-01', '2027-01-03'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
])('on 2027-01-03 the period %s runs from %s to %s', (period, firstDate, lastDate) => {
  expect(resolveDateRange(period, '2027-01-03')).toEqual({ firstDate, lastDate });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from 'express-rate-limit';
import { buildDependent, TODAY } from '../../../domain/test/builders.js';
import { getChangesJson } from '../../src/services/sync/pull.js';
import { describeRefusal, startApi, startApiWithClient } from '../support/apiClient.js';
import {
  buildDeleteOperation,
  insertClient,
  reassignClient,
  insertRecord,
  updateRecord,
} from '../support/operations.js';
import { listIds } from '../support/records.js';

function insertClients({ context, users }, userKeys, length) {
  return Array.from({ length }, (_, index) =>
    insertClient(context, users[userKeys[index % userKeys.length]]),
  );
}

test('returns an empty page with the same cursor when nothing changed', async (t) => {
  const { rep } = await startApiWithClient(t);
  const firstPage = await rep.pullPage();

  assert.deepEqual(await rep.pullPage(firstPage.cursor), { ...firstPage, clients: [] });
});

test("splits a team's interleaved records into pages of 1,000, each record once", async (t) => {
  const api = await startApi(t);
  const clients = insertClients(api, ['rep', 'teammate'], 1500);

  const firstPage = await api.supervisor.pullPage();
  const secondPage = await api.supervisor.pullPage(firstPage.cursor);

  assert.deepEqual(
    [firstPage.clients.length, firstPage.hasMore, secondPage.hasMore],
    [1000, true, false],
  );
  assert.deepEqual(
    listIds([...firstPage.clients, ...secondPage.clients]).sort(),
    listIds(clients).sort(),
  );
});

test('reports no further page after exactly 1,000 records', async (t) => {
  const api = await startApi(t);
  insertClients(api, ['rep'], 1000);

  assert.equal((await api.rep.pullPage()).hasMore, false);
});

test('sends a record again if it changes between two pages', async (t) => {
  const api = await startApi(t);
  const clients = insertClients(api, ['rep'], 1001);
  const { cursor } = await api.rep.pullPage();

  updateRecord(api.context, api.users.admin, 'client', clients[0], { city: 'Santos' });

  const page = await api.rep.pullPage(cursor);
  assert.deepEqual(listIds(page.clients), [clients[1000].id, clients[0].id]);
});

test('sends deleted clients and dependents as tombstones', async (t) => {
  const { context, users, rep, supervisor, client } = await startApiWithClient(t);
  const dependent = insertRecord(
    context,
    users.rep,
    'dependent',
    buildDependent({ clientId: client.id }),
  );
  const { cursor } = await supervisor.pullPage();

  await rep.pushBatch([
    buildDeleteOperation('dependent', dependent),
    buildDeleteOperation('client', client),
  ]);

  const { clients, dependents } = await supervisor.pullPage(cursor);
  assert.deepEqual([clients[0].deleted, dependents[0].deleted], [true, true]);
});

test("misses no change when the server's clock is set back", async (t) => {
  const { context, users, rep, client } = await startApiWithClient(t);
  const { cursor } = await rep.pullPage();
  context.clock.advance(-DAY);

  updateRecord(context, users.admin, 'client', client, { city: 'Santos' });

  assert.equal((await rep.pullPage(cursor)).clients[0].city, 'Santos');
});

test('refuses a malformed cursor', async (t) => {
  const { rep } = await startApi(t);

  assert.equal(describeRefusal(await rep.get('/changes', { since: TODAY })), '400 invalid_cursor');
});

test("answers scope_changed after the caller's role changed", async (t) => {
  const { context, users, rep } = await startApi(t);
  const { cursor: since } = await rep.pullPage();

  context.database.prepare("UPDATE users SET role = 'supervisor' WHERE id = ?").run(users.rep.id);

  assert.equal(describeRefusal(await rep.get('/changes', { since })), '410 scope_changed');
});

test("answers scope_changed after a rep left the supervisor's team", async (t) => {
  const { context, users, supervisor } = await startApi(t);
  const { cursor: since } = await supervisor.pullPage();

  context.database
    .prepare('UPDATE users SET teamId = ? WHERE id = ?')
    .run(users.otherRep.teamId, users.rep.id);

  assert.equal(describeRefusal(await supervisor.get('/changes', { since })), '410 scope_changed');
});

test("reads only the caller's range of the feed", async (t) => {
  const { context, users } = await startApiWithClient(t);
  const { database } = context;
  reassignClient(context, users.supervisor, insertClient(context, users.rep), users.teammate);
  database.exec('ANALYZE');
  const prepareSpy = t.mock.method(database, 'prepare');

  getChangesJson(context, users.rep);

  const parameters = { ownerIds: '[]', afterSequence: 0, lastSequence: 1, limit: 1 };
  const feedSteps = prepareSpy.mock.calls
    .map((call) => call.arguments[0])
    .filter((sql) => sql.includes('change_feed'))
    .flatMap((sql) => database.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(parameters))
    .filter((step) => /^(SCAN|SEARCH) feed/.test(step.detail));
  // One statement each for the page bounds, the records and the removals.
  assert.equal(feedSteps.length, 3);
  for (const { detail } of feedSteps) assert.match(detail, /\(ownerId=\? AND sequence>\?/);
});

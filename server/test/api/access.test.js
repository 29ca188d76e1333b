import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSale } from '../../../domain/test/builders.js';
import { findRecord } from '../../src/repositories/records.js';
import { describeRefusal, startApi, startApiWithClient } from '../support/apiClient.js';
import {
  buildCreateOperation,
  buildDeleteOperation,
  buildSigningOperation,
  buildUpdateOperation,
  insertClient,
  insertRecord,
  insertSubmittedSale,
} from '../support/operations.js';
import { buildChildOperations, listIds } from '../support/records.js';

const SALE_PATH = '/sales/00000000-0000-4000-8000-000000000000';

for (const [method, routePath] of [
  ['post', '/auth/logout'],
  ['get', '/me'],
  ['get', '/team'],
  ['get', '/catalog'],
  ['post', '/sync'],
  ['get', '/changes'],
  ['post', `${SALE_PATH}/decision`],
  ['get', `${SALE_PATH}/document`],
]) {
  test(`refuses ${method.toUpperCase()} ${routePath} without a token`, async (t) => {
    const { anonymous } = await startApi(t);

    const response = await anonymous[method](routePath);

    assert.equal(describeRefusal(response), '401 unauthorized');
  });
}

for (const [userKey, description, decisionRefusal] of [
  ['teammate', 'another rep', '403 forbidden'],
  ['otherSupervisor', "another team's supervisor", '404 not_found'],
]) {
  test(`refuses every operation on a client's records from ${description}`, async (t) => {
    const { rep, client, catalog, [userKey]: caller } = await startApiWithClient(t);
    const storedOperations = buildChildOperations(client);
    await rep.pushBatch(storedOperations);

    const results = await caller.pushBatch([
      buildCreateOperation('client', client),
      buildUpdateOperation('client', client, { name: 'Outro Nome' }),
      buildDeleteOperation('client', client),
      buildSigningOperation({ client, catalog }),
      ...buildChildOperations(client),
      ...storedOperations,
    ]);

    assert.deepEqual(
      results.map(({ code, serverRecord }) => ({ code, serverRecord })),
      Array(12).fill({ code: 'out_of_scope', serverRecord: undefined }),
    );
  });

  test(`sends none of a client's records to ${description}`, async (t) => {
    const { rep, client, [userKey]: caller } = await startApiWithClient(t);
    const emptyPage = await caller.pullPage();
    await rep.pushBatch(buildChildOperations(client));

    const page = await caller.pullPage();

    assert.deepEqual(page, { ...emptyPage, clients: [] });
  });

  test(`hides a signed document from ${description}`, async (t) => {
    const { context, users, [userKey]: caller } = await startApi(t);
    const sale = insertSubmittedSale(context, users.rep);

    const response = await caller.get(`/sales/${sale.id}/document`);

    assert.equal(describeRefusal(response), '404 not_found');
  });

  test(`refuses a decision from ${description}`, async (t) => {
    const { context, users, [userKey]: caller } = await startApi(t);
    const sale = insertSubmittedSale(context, users.rep);

    const response = await caller.post(`/sales/${sale.id}/decision`, { decision: 'approve' });

    assert.equal(describeRefusal(response), decisionRefusal);
    assert.equal(findRecord(context.database, 'sale', sale.id).status, 'submitted');
  });
}

test("takes the scope of an existing record from its stored client, not the payload's", async (t) => {
  const { context, users, client, teammate } = await startApiWithClient(t);
  const sale = insertRecord(context, users.rep, 'sale', buildSale({ clientId: client.id }));
  const clientId = insertClient(context, users.teammate).id;

  const result = await teammate.pushOperation(buildUpdateOperation('sale', sale, { clientId }));

  assert.equal(result.code, 'out_of_scope');
});

test('refuses GET /team to a rep', async (t) => {
  const { rep } = await startApi(t);

  assert.equal(describeRefusal(await rep.get('/team')), '403 forbidden');
});

test("lists only the members of the supervisor's own team", async (t) => {
  const { users, otherSupervisor } = await startApi(t);

  const { body } = await otherSupervisor.get('/team');

  assert.deepEqual(listIds(body.members), listIds([users.otherRep, users.otherSupervisor]).sort());
});

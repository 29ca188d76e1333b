import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildBirthDate,
  buildCatalog,
  buildPlan,
  buildSaleSnapshot,
} from '../../../domain/test/builders.js';
import { publishCatalog } from '../../src/services/catalog/publish.js';
import { startApi, startApiWithClient } from '../support/apiClient.js';
import {
  buildDeleteOperation,
  buildSigningOperation,
  buildUpdateOperation,
  insertClient,
  insertSubmittedSale,
  reassignClient,
} from '../support/operations.js';
import { countRows } from '../support/records.js';

/** Pushes the rep's signed sale, and returns the flags that the supervisor receives. */
async function submitAndListFlags({ rep, supervisor, client, catalog }, snapshot) {
  await rep.pushOperation(buildSigningOperation({ client, catalog, snapshot }));
  return (await supervisor.pullPage()).sales[0].reviewFlags;
}

function raisePrices(catalog) {
  const priceBands = catalog.priceBands.map((band) => ({
    ...band,
    monthlyCents: band.monthlyCents + 1,
  }));
  return { ...catalog, priceBands };
}

test('gives an ordinary sale no flag', async (t) => {
  assert.deepEqual(await submitAndListFlags(await startApiWithClient(t)), []);
});

test('flags price_mismatch for prices that the catalogue version does not have', async (t) => {
  const api = await startApiWithClient(t);

  const flags = await submitAndListFlags({ ...api, catalog: raisePrices(api.catalog) });

  assert.deepEqual(flags, ['price_mismatch']);
});

test('flags price_mismatch for an age that contradicts the birth date', async (t) => {
  const api = await startApiWithClient(t);
  const snapshot = buildSaleSnapshot(api);
  snapshot.beneficiaries[0].birthDate = buildBirthDate(60);

  assert.deepEqual(await submitAndListFlags(api, snapshot), ['price_mismatch']);
});

test('flags catalog_outdated when the prices changed before the sale arrived', async (t) => {
  const api = await startApiWithClient(t);
  publishCatalog(api.context, null, raisePrices(api.catalog));

  assert.deepEqual(await submitAndListFlags(api), ['catalog_outdated']);
});

test('flags catalog_outdated when the plan was withdrawn', async (t) => {
  const api = await startApiWithClient(t);
  publishCatalog(api.context, null, buildCatalog({ plans: [buildPlan({ active: false })] }));

  assert.deepEqual(await submitAndListFlags(api), ['catalog_outdated']);
});

test('flags catalog_outdated for an unknown catalogue version', async (t) => {
  const api = await startApiWithClient(t);

  const flags = await submitAndListFlags({ ...api, catalog: buildCatalog({ catalogVersion: 5 }) });

  assert.deepEqual(flags, ['catalog_outdated']);
});

test('gives no flag when a new catalogue version changed only other plans', async (t) => {
  const api = await startApiWithClient(t);
  const plans = [buildPlan(), buildPlan({ id: 'essencial' })];
  publishCatalog(api.context, null, buildCatalog({ plans }));

  assert.deepEqual(await submitAndListFlags(api), []);
});

test("flags duplicate_tax_id for another team's client, and keeps both clients", async (t) => {
  const api = await startApiWithClient(t);
  insertClient(api.context, api.users.otherRep, { taxId: api.client.taxId });

  assert.deepEqual(await submitAndListFlags(api), ['duplicate_tax_id']);
  assert.equal(countRows(api.context.database, 'clients'), 2);
});

test('gives no flag when the client with the same CPF is deleted', async (t) => {
  const api = await startApiWithClient(t);
  const duplicate = insertClient(api.context, api.users.otherRep, { taxId: api.client.taxId });
  await api.otherRep.pushOperation(buildDeleteOperation('client', duplicate));

  assert.deepEqual(await submitAndListFlags(api), []);
});

test('flags client_reassigned when the rep no longer owns the client', async (t) => {
  const api = await startApiWithClient(t);
  reassignClient(api.context, api.users.supervisor, api.client, api.users.teammate);

  assert.deepEqual(await submitAndListFlags(api), ['client_reassigned']);
});

test('sends a rep no flags, in a pull or in a conflict', async (t) => {
  const { context, users, rep } = await startApi(t);
  const sale = insertSubmittedSale(context, users.rep);

  const { sales } = await rep.pullPage();
  const { serverRecord } = await rep.pushOperation(buildUpdateOperation('sale', sale, {}));

  assert.deepEqual([sales[0].reviewFlags, serverRecord.reviewFlags], [undefined, undefined]);
});

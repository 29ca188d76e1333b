import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildBirthDate, buildDependent, buildSale, TODAY } from '../../../domain/test/builders.js';
import { findRecord } from '../../src/repositories/records.js';
import { describeRefusal, startApi, startApiWithClient } from '../support/apiClient.js';
import {
  applyOperation,
  buildDeleteOperation,
  buildSigningOperation,
  buildUpdateOperation,
  insertRecord,
  insertSubmittedSale,
  updateRecord,
} from '../support/operations.js';

/** Returns an unsent signing `operation` for `sale`, which the server does not have yet. */
async function prepareSigning(t) {
  const api = await startApiWithClient(t);
  const { client, catalog } = api;
  const sale = buildSale({ clientId: client.id });
  return { ...api, sale, operation: buildSigningOperation({ client, catalog, sale }) };
}

function changePayload(operation, changes) {
  return { ...operation, payload: { ...operation.payload, ...changes } };
}

test('creates an absent sale as submitted, with a number of the year and 8 digits', async (t) => {
  const { rep, operation } = await prepareSigning(t);

  const { proposalNo } = await rep.pushOperation(operation);

  assert.match(proposalNo, /^2027-\d{8}$/);
  const [sale] = (await rep.pullPage()).sales;
  assert.deepEqual([sale.status, sale.proposalNo, sale.snapshot], ['submitted', proposalNo, null]);
});

test('returns the document exactly as it was signed', async (t) => {
  const { rep, supervisor, sale, operation } = await prepareSigning(t);
  await rep.pushOperation(operation);

  const { body } = await supervisor.get(`/sales/${sale.id}/document`);

  const { snapshot, signature, signedAt, repName, contentHash } = operation.payload;
  assert.deepEqual(body, { snapshot, signature, signedAt, repName, contentHash });
});

test('has no document for an unsigned sale', async (t) => {
  const { context, users, rep, sale } = await prepareSigning(t);
  insertRecord(context, users.rep, 'sale', sale);

  assert.equal(describeRefusal(await rep.get(`/sales/${sale.id}/document`)), '404 not_found');
});

for (const [description, overrides] of [
  ['the same operation id', {}],
  ['a new operation id', { id: randomUUID() }],
]) {
  test(`keeps one number and one history entry for a retry with ${description}`, async (t) => {
    const { rep, operation } = await prepareSigning(t);
    const { proposalNo } = await rep.pushOperation(operation);

    const result = await rep.pushOperation({ ...operation, ...overrides });

    assert.deepEqual([result.status, result.proposalNo], ['ok', proposalNo]);
    const { historyEntries } = await rep.pullPage();
    assert.deepEqual(
      historyEntries.map((entry) => entry.outcome),
      ['submitted'],
    );
  });
}

test('accepts a signature over a newer version of the draft', async (t) => {
  const { context, users, rep, sale, operation } = await prepareSigning(t);
  const draft = insertRecord(context, users.rep, 'sale', sale);
  updateRecord(context, users.supervisor, 'sale', draft, { paymentDay: 25 });

  await rep.pushOperation({ ...operation, baseVersion: draft.version });

  const [{ status, paymentDay }] = (await rep.pullPage()).sales;
  assert.deepEqual({ status, paymentDay }, { status: 'submitted', paymentDay: sale.paymentDay });
});

test("makes the user who took the signature the owner of another user's proposal", async (t) => {
  const { context, users, rep, sale, operation } = await prepareSigning(t);
  const { snapshot } = operation.payload;
  insertRecord(context, users.supervisor, 'sale', { ...sale, status: 'proposal', snapshot });

  await rep.pushOperation(operation);

  assert.equal((await rep.pullPage()).sales[0].ownerId, users.rep.id);
});

test("validates the snapshot, not today's client and dependents", async (t) => {
  const { context, users, rep, supervisor, client, catalog } = await prepareSigning(t);
  const operation = buildSigningOperation({ client, catalog, dependents: [buildDependent()] });
  updateRecord(context, users.admin, 'client', client, { birthDate: buildBirthDate(60) });

  await rep.pushOperation(operation);

  const [sale] = (await supervisor.pullPage()).sales;
  assert.deepEqual([sale.monthlyTotalCents, sale.reviewFlags], [32000, []]);
});

test('restores a client that was deleted in the meantime', async (t) => {
  const { context, users, rep, client, operation } = await prepareSigning(t);
  applyOperation(context, users.supervisor, buildDeleteOperation('client', client));
  const { cursor } = await rep.pullPage();

  await rep.pushOperation(operation);

  assert.deepEqual((await rep.pullPage(cursor)).clients, [{ ...client, version: 3 }]);
});

test('keeps the status of a sale that was cancelled on the server', async (t) => {
  const { context, users, rep, sale, operation } = await prepareSigning(t);
  const draft = insertRecord(context, users.rep, 'sale', sale);
  updateRecord(context, users.supervisor, 'sale', draft, { status: 'cancelled' });

  const { status, serverRecord } = await rep.pushOperation(operation);

  assert.deepEqual([status, serverRecord.status], ['conflict', 'cancelled']);
});

test('keeps the first signature when a different one arrives', async (t) => {
  const { rep, client, catalog, sale, operation } = await prepareSigning(t);
  await rep.pushOperation(operation);
  const signedAt = `${TODAY}T20:00:00.000Z`;

  const result = await rep.pushOperation(
    buildSigningOperation({ client, catalog, sale, signedAt }),
  );

  assert.equal(result.status, 'conflict');
  assert.equal(result.serverRecord.contentHash, operation.payload.contentHash);
});

test('leaves a submitted sale unchanged by an update on its current version', async (t) => {
  const { context, users, rep } = await startApi(t);
  const sale = insertSubmittedSale(context, users.rep);

  const result = await rep.pushOperation(
    buildUpdateOperation('sale', sale, { status: 'cancelled' }),
  );

  assert.equal(result.status, 'conflict');
  assert.deepEqual(findRecord(context.database, 'sale', sale.id), sale);
});

test('calculates contentHash when the operation has none', async (t) => {
  const { rep, operation } = await prepareSigning(t);

  await rep.pushOperation(changePayload(operation, { contentHash: undefined }));

  assert.equal((await rep.pullPage()).sales[0].contentHash, operation.payload.contentHash);
});

test('refuses a contentHash that does not match the content', async (t) => {
  const { rep, operation } = await prepareSigning(t);

  const result = await rep.pushOperation(changePayload(operation, { contentHash: '0'.repeat(64) }));

  assert.equal(result.message, 'contentHash does not match snapshot, signature and signedAt');
});

test('refuses a signing operation without a signature', async (t) => {
  const { rep, operation } = await prepareSigning(t);

  const result = await rep.pushOperation(changePayload(operation, { signature: null }));

  assert.equal(result.message, 'signature: required');
});

for (const [description, isReplay, proposalNo] of [
  ['outside a replay', false, '2026-00000001'],
  ['that is malformed', true, '2027-1'],
]) {
  test(`replaces a proposal number ${description}`, async (t) => {
    const { rep, operation } = await prepareSigning(t);

    const result = await rep.pushOperation({
      ...changePayload(operation, { proposalNo }),
      isReplay,
    });

    assert.match(result.proposalNo, /^2027-\d{8}$/);
  });
}

test('gives a new number to a replayed sale whose number another sale has', async (t) => {
  const { context, users, rep, operation } = await prepareSigning(t);
  const { proposalNo } = insertSubmittedSale(context, users.teammate);

  const result = await rep.pushOperation({
    ...changePayload(operation, { proposalNo }),
    isReplay: true,
  });

  assert.equal(result.status, 'ok');
  assert.notEqual(result.proposalNo, proposalNo);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildClient,
  buildDependent,
  buildSigning,
  SIGNATURE_PNG_BASE64,
} from '../../../domain/test/builders.js';
import { describeRefusal, startApi, startApiWithClient } from '../support/apiClient.js';
import {
  buildCreateOperation,
  buildDeleteOperation,
  buildSigningOperation,
} from '../support/operations.js';
import { buildSimulation } from '../support/records.js';

function buildSignature(byteCount) {
  return Buffer.concat([Buffer.from(SIGNATURE_PNG_BASE64, 'base64')], byteCount).toString('base64');
}

function replaceSignature(operation, signature) {
  const signing = buildSigning({ snapshot: operation.payload.snapshot, signature });
  return { ...operation, payload: { ...operation.payload, ...signing } };
}

test('refuses a batch of 51 operations and names the limit', async (t) => {
  const { rep } = await startApi(t);
  const ops = Array.from({ length: 51 }, () => buildCreateOperation('client', buildClient()));

  const response = await rep.post('/sync', { ops });

  assert.equal(describeRefusal(response), '400 invalid_request');
  assert.match(response.body.message, /ops must NOT have more than 50 items/);
});

test('refuses a body above 2 MB and names the limit', async (t) => {
  const { rep } = await startApi(t);

  const response = await rep.post('/sync', { ops: [], padding: 'x'.repeat(2 * 1024 * 1024) });

  assert.equal(describeRefusal(response), '413 payload_too_large');
  assert.match(response.body.message, /limit of 2 MB/);
});

for (const [field, limit] of [
  ['name', 200],
  ['notes', 5000],
]) {
  test(`limits ${field} to ${limit} characters`, async (t) => {
    const { rep } = await startApi(t);
    const buildOperation = (length) =>
      buildCreateOperation('client', buildClient({ [field]: 'ã'.repeat(length) }));

    const [atLimit, aboveLimit] = await rep.pushBatch([limit, limit + 1].map(buildOperation));

    assert.equal(atLimit.status, 'ok');
    assert.equal(aboveLimit.message, `${field}: exceeds the limit of ${limit} characters`);
  });
}

test('limits a signature to 200 KB', async (t) => {
  const { rep, client, catalog } = await startApiWithClient(t);
  const buildOperation = (byteCount) =>
    replaceSignature(buildSigningOperation({ client, catalog }), buildSignature(byteCount));

  const [atLimit, aboveLimit] = await rep.pushBatch([204_800, 204_801].map(buildOperation));

  assert.equal(atLimit.status, 'ok');
  assert.equal(aboveLimit.message, 'signature: exceeds the limit of 200 KB');
});

test('limits a simulation to 3 plans', async (t) => {
  const { rep, client } = await startApiWithClient(t);
  const simulation = buildSimulation({ clientId: client.id, planIds: ['a', 'b', 'c', 'd'] });

  const result = await rep.pushOperation(buildCreateOperation('simulation', simulation));

  assert.equal(result.message, 'planIds: exceeds the limit of 3 plans');
});

function buildDependentOperations({ id: clientId }, length) {
  return Array.from({ length }, () =>
    buildCreateOperation('dependent', buildDependent({ clientId })),
  );
}

test('limits a client to 10 dependents', async (t) => {
  const { rep, client } = await startApiWithClient(t);

  const results = await rep.pushBatch(buildDependentOperations(client, 11));

  assert.equal(results[9].status, 'ok');
  assert.equal(results[10].code, 'dependent_limit');
  assert.match(results[10].message, /limit of 10 dependents/);
});

test('does not count a deleted dependent towards the limit', async (t) => {
  const { rep, client } = await startApiWithClient(t);
  const [extraOperation, ...operations] = buildDependentOperations(client, 11);
  const firstDependent = { id: operations[0].entityId, version: 1 };
  await rep.pushBatch([...operations, buildDeleteOperation('dependent', firstDependent)]);

  assert.equal((await rep.pushOperation(extraOperation)).status, 'ok');
});

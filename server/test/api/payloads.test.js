import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '@soleira/domain';
import { buildBirthDate, buildClient } from '../../../domain/test/builders.js';
import { startApi, startApiWithClient } from '../support/apiClient.js';
import {
  buildCreateOperation,
  buildSigningOperation,
  buildUpdateOperation,
} from '../support/operations.js';
import { buildChildOperations, buildHistoryEntry } from '../support/records.js';

const MALFORMED_VALUES = [
  ...[undefined, null, true, -1, 1.5, 1e300, '', ' ', 'text', '\u0000', '__proto__'],
  ...['2001-02-31', '9999-12-31', '0000-01-01', [], [null], [[]], {}, { toString: null }],
];

/** Returns copies of `value` in which it, or one property at any depth, is a malformed value. */
function listMutations(value) {
  if (typeof value !== 'object' || value === null) return MALFORMED_VALUES;
  if (Array.isArray(value)) {
    return [...MALFORMED_VALUES, ...listMutations(value[0]).map((item) => value.with(0, item))];
  }
  const propertyMutations = Object.keys(value).flatMap((key) =>
    listMutations(value[key]).map((property) => ({ ...value, [key]: property })),
  );
  return [...MALFORMED_VALUES, ...propertyMutations];
}

/** Creates one record for each payload, and returns the distinct result statuses. */
async function pushPayloads(caller, entity, payloads) {
  const operations = payloads.map((payload) => ({
    ...buildCreateOperation(entity, { id: randomUUID() }),
    payload,
  }));
  const statuses = new Set();
  while (operations.length > 0) {
    const results = await caller.pushBatch(operations.splice(0, LIMITS.batchOperationCount));
    for (const { status } of results) statuses.add(status);
  }
  // The pull checks each accepted record against openapi.yaml.
  await caller.pullPage();
  return [...statuses].sort();
}

for (const entity of ['client', 'dependent', 'simulation', 'sale', 'historyEntry']) {
  test(`never fails a batch or stores an invalid ${entity} for a malformed value`, async (t) => {
    const { rep, client } = await startApiWithClient(t);
    const operations = [buildCreateOperation('client', client), ...buildChildOperations(client)];
    const { payload } = operations.find((operation) => operation.entity === entity);

    const statuses = await pushPayloads(rep, entity, listMutations(payload));

    assert.deepEqual(statuses, ['error', 'ok']);
  });
}

test('never fails a batch or stores an invalid sale for a malformed signing value', async (t) => {
  const { rep, client, catalog } = await startApiWithClient(t);
  const { payload } = buildSigningOperation({ client, catalog });

  const statuses = await pushPayloads(
    rep,
    'sale',
    listMutations({ ...payload, contentHash: null }),
  );

  assert.deepEqual(statuses, ['error', 'ok']);
});

test('never fails a batch or stores an invalid sale for a malformed snapshot value', async (t) => {
  const { rep, client, catalog } = await startApiWithClient(t);
  const { payload } = buildSigningOperation({ client, catalog });
  const payloads = listMutations(JSON.parse(payload.snapshot)).map((snapshot) => ({
    ...payload,
    snapshot: JSON.stringify(snapshot),
    contentHash: null,
  }));

  assert.deepEqual(await pushPayloads(rep, 'sale', payloads), ['error', 'ok']);
});

for (const payload of [undefined, null, 'text', 7, []]) {
  test(`refuses an update whose payload is ${JSON.stringify(payload)}`, async (t) => {
    const { rep, client } = await startApiWithClient(t);

    const result = await rep.pushOperation(buildUpdateOperation('client', client, payload));

    assert.equal(result.message, 'payload must be an object');
  });
}

test('refuses an upper-case entityId, which would duplicate the record', async (t) => {
  const { rep, client } = await startApiWithClient(t);
  const operation = buildCreateOperation('client', { ...client, id: client.id.toUpperCase() });

  assert.equal((await rep.pushOperation(operation)).message, 'entityId: must be a lower-case UUID');
});

test('refuses an upper-case reference, which would never match its record', async (t) => {
  const { rep, client } = await startApiWithClient(t);
  const entry = buildHistoryEntry({ clientId: client.id, saleId: randomUUID().toUpperCase() });

  const result = await rep.pushOperation(buildCreateOperation('historyEntry', entry));

  assert.equal(result.message, 'saleId: must be a lower-case UUID');
});

test('stores blank optional text as null', async (t) => {
  const { rep, client } = await startApiWithClient(t);

  await rep.pushOperation(buildUpdateOperation('client', client, { email: '', notes: ' ' }));

  const [{ email, notes }] = (await rep.pullPage()).clients;
  assert.deepEqual({ email, notes }, { email: null, notes: null });
});

for (const [changes, expectedMessage] of [
  [{ taxId: '52998224726' }, 'taxId: invalid_tax_id'],
  [{ phone: '199000001' }, 'phone: must have at least 10 digits'],
  [{ birthDate: buildBirthDate(17) }, 'birthDate: holder_underage'],
  [{ birthDate: '2030-01-01' }, 'birthDate: future_date'],
  [{ birthDate: '2001-02-31' }, 'birthDate: invalid_date'],
  [{ name: '' }, 'name: required'],
]) {
  test(`refuses a client with ${JSON.stringify(changes)}`, async (t) => {
    const { rep } = await startApi(t);

    const result = await rep.pushOperation(buildCreateOperation('client', buildClient(changes)));

    assert.deepEqual([result.code, result.message], ['invalid_payload', expectedMessage]);
  });
}

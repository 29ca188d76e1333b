import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSale, buildSaleSnapshot } from '../../../domain/test/builders.js';
import { startApiWithClient } from '../support/apiClient.js';
import {
  buildCreateOperation,
  buildDeleteOperation,
  buildUpdateOperation,
  insertRecord,
  updateRecord,
} from '../support/operations.js';
import { buildHistoryEntry } from '../support/records.js';

async function startApiWithDraft(t) {
  const api = await startApiWithClient(t);
  const { context, users, client, catalog } = api;
  const draft = insertRecord(context, users.rep, 'sale', buildSale({ clientId: client.id }));
  const snapshot = JSON.stringify(buildSaleSnapshot({ client, catalog }));
  return { ...api, draft, snapshot };
}

test('syncs a proposal with its snapshot and no number', async (t) => {
  const { rep, draft, snapshot } = await startApiWithDraft(t);
  const changes = { status: 'proposal', snapshot, proposalNo: '2027-00000001' };

  await rep.pushOperation(buildUpdateOperation('sale', draft, changes));

  const [sale] = (await rep.pullPage()).sales;
  assert.deepEqual([sale.status, sale.snapshot, sale.proposalNo], ['proposal', snapshot, null]);
});

test('refuses a proposal without a snapshot, before checking the version', async (t) => {
  const { rep, draft } = await startApiWithDraft(t);
  const operation = buildUpdateOperation('sale', { ...draft, version: 9 }, { status: 'proposal' });

  assert.equal((await rep.pushOperation(operation)).code, 'invalid_payload');
});

test('drops the snapshot of a cancelled proposal', async (t) => {
  const { context, users, rep, draft, snapshot } = await startApiWithDraft(t);
  const proposal = updateRecord(context, users.rep, 'sale', draft, {
    status: 'proposal',
    snapshot,
  });

  await rep.pushOperation(buildUpdateOperation('sale', proposal, { status: 'cancelled' }));

  const [sale] = (await rep.pullPage()).sales;
  assert.deepEqual([sale.status, sale.snapshot], ['cancelled', null]);
});

test('refuses to turn a proposal back into a draft', async (t) => {
  const { context, users, rep, draft, snapshot } = await startApiWithDraft(t);
  const proposal = updateRecord(context, users.rep, 'sale', draft, {
    status: 'proposal',
    snapshot,
  });

  const result = await rep.pushOperation(
    buildUpdateOperation('sale', proposal, { status: 'draft' }),
  );

  assert.equal(result.code, 'invalid_transition');
});

for (const status of ['submitted', 'approved', 'rejected']) {
  test(`refuses status ${status} from a phone, on a sale and in its history`, async (t) => {
    const { supervisor, client, draft } = await startApiWithDraft(t);
    const entry = buildHistoryEntry({
      clientId: client.id,
      saleId: draft.id,
      type: 'status_change',
      outcome: status,
    });

    const results = await supervisor.pushBatch([
      buildUpdateOperation('sale', draft, { status }),
      buildCreateOperation('historyEntry', entry),
    ]);

    assert.deepEqual(
      results.map((result) => result.message),
      Array(2).fill(`only the server sets status ${status}`),
    );
  });
}

test('refuses to delete a sale', async (t) => {
  const { rep, draft } = await startApiWithDraft(t);

  const result = await rep.pushOperation(buildDeleteOperation('sale', draft));

  assert.equal(result.code, 'invalid_payload');
});

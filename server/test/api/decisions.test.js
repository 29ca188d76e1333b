import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSale, buildSaleSnapshot } from '../../../domain/test/builders.js';
import { describeRefusal, startApi, startApiWithClient } from '../support/apiClient.js';
import { insertRecord, insertSubmittedSale } from '../support/operations.js';

const APPROVAL = { decision: 'approve' };
const REJECTION = { decision: 'reject', reason: 'Documento ilegível' };

async function startApiWithSale(t) {
  const api = await startApi(t);
  return { ...api, sale: insertSubmittedSale(api.context, api.users.rep) };
}

function postDecision(caller, sale, body) {
  return caller.post(`/sales/${sale.id}/decision`, body);
}

for (const role of ['supervisor', 'admin']) {
  test(`approves a submitted sale for role ${role}`, async (t) => {
    const { sale, [role]: caller } = await startApiWithSale(t);

    assert.equal((await postDecision(caller, sale, APPROVAL)).body.status, 'approved');
  });
}

test("delivers a rejection, its reason and its history entry to the rep's next pull", async (t) => {
  const { users, rep, supervisor, sale } = await startApiWithSale(t);
  const { cursor } = await rep.pullPage();

  await postDecision(supervisor, sale, REJECTION);

  const { sales, historyEntries } = await rep.pullPage(cursor);
  assert.deepEqual([sales[0].status, sales[0].rejectReason], ['rejected', REJECTION.reason]);
  assert.deepEqual(
    historyEntries.map(({ type, outcome, authorId }) => [type, outcome, authorId]),
    [['status_change', 'rejected', users.supervisor.id]],
  );
});

for (const reason of [undefined, null, '  ']) {
  test(`refuses a rejection whose reason is ${JSON.stringify(reason)}`, async (t) => {
    const { supervisor, sale } = await startApiWithSale(t);

    const response = await postDecision(supervisor, sale, { ...REJECTION, reason });

    assert.equal(describeRefusal(response), '400 reason_required');
  });
}

test('names the limit of a reason that is too long', async (t) => {
  const { supervisor, sale } = await startApiWithSale(t);

  const response = await postDecision(supervisor, sale, { ...REJECTION, reason: 'x'.repeat(5001) });

  assert.match(response.body.message, /reason must NOT have more than 5000 characters/);
});

test('returns the unchanged sale for the same decision again', async (t) => {
  const { supervisor, sale } = await startApiWithSale(t);
  const firstResponse = await postDecision(supervisor, sale, REJECTION);

  const response = await postDecision(supervisor, sale, { ...REJECTION, reason: 'Outro motivo' });

  assert.deepEqual([response.status, response.body], [200, firstResponse.body]);
});

test('refuses a different decision on a decided sale', async (t) => {
  const { supervisor, sale } = await startApiWithSale(t);
  await postDecision(supervisor, sale, APPROVAL);

  const response = await postDecision(supervisor, sale, REJECTION);

  assert.equal(describeRefusal(response), '409 already_decided');
});

test("refuses a decision on the supervisor's own sale", async (t) => {
  const { context, users, supervisor, client } = await startApiWithClient(t);
  const sale = insertSubmittedSale(context, users.supervisor, { client });

  assert.equal(describeRefusal(await postDecision(supervisor, sale, APPROVAL)), '403 own_sale');
});

test('refuses a decision on an unsigned sale', async (t) => {
  const { context, users, supervisor, client } = await startApiWithClient(t);
  const sale = insertRecord(context, users.rep, 'sale', buildSale({ clientId: client.id }));

  const response = await postDecision(supervisor, sale, APPROVAL);

  assert.equal(describeRefusal(response), '409 invalid_transition');
});

test('allows only the rejection of a sale with price_mismatch', async (t) => {
  const { context, users, supervisor, client, catalog } = await startApiWithClient(t);
  const snapshot = { ...buildSaleSnapshot({ client, catalog }), monthlyTotalCents: 100 };
  const sale = insertSubmittedSale(context, users.rep, { client, snapshot });

  const approvalResponse = await postDecision(supervisor, sale, APPROVAL);
  const rejectionResponse = await postDecision(supervisor, sale, REJECTION);

  assert.equal(describeRefusal(approvalResponse), '409 price_mismatch');
  assert.equal(rejectionResponse.body.status, 'rejected');
});

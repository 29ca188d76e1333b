import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { describeRefusal, startApiWithClient } from '../support/apiClient.js';
import { createRecordingLogger } from '../support/createRecordingLogger.js';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.js';
import { buildSigningOperation } from '../support/operations.js';

/** Pushes one sale, then a batch that does not fit into the pages that remain. */
async function exhaustDiskSpace(t) {
  const databasePath = path.join(createTemporaryDirectory(t), 'soleira.db');
  const { logger, getLogText } = createRecordingLogger();
  const api = await startApiWithClient(t, { databasePath, logger });
  const { context, rep, client, catalog } = api;
  const { proposalNo } = await rep.pushOperation(buildSigningOperation({ client, catalog }));
  const pageCount = context.database.pragma('page_count', { simple: true });
  context.database.pragma(`max_page_count = ${pageCount + 10}`);
  const ops = Array.from({ length: 50 }, () => buildSigningOperation({ client, catalog }));
  const response = await rep.post('/sync', { ops });
  return { ...api, proposalNo, ops, response, getLogText };
}

test('fails the whole batch with a retryable status when the disk is full', async (t) => {
  const { response, getLogText } = await exhaustDiskSpace(t);

  assert.equal(describeRefusal(response), '500 internal_error');
  assert.match(getLogText(), /SQLITE_FULL/);
});

test('keeps the acknowledged sale, and nothing of the failed batch', async (t) => {
  const { rep, proposalNo } = await exhaustDiskSpace(t);

  const { sales } = await rep.pullPage();

  assert.deepEqual(
    sales.map((sale) => sale.proposalNo),
    [proposalNo],
  );
});

test('accepts the same batch once there is disk space', async (t) => {
  const { context, rep, ops } = await exhaustDiskSpace(t);
  context.database.pragma('max_page_count = 1000000');

  await rep.pushBatch(ops);

  assert.equal((await rep.pullPage()).sales.length, 51);
});

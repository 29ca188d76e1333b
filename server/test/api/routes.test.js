import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';
import { describeRefusal, startApi } from '../support/apiClient.js';
import { createRecordingLogger } from '../support/createRecordingLogger.js';

test('reports health without a token', async (t) => {
  const { anonymous } = await startApi(t);

  assert.deepEqual((await anonymous.get('/health')).body, { status: 'ok' });
});

test('answers HEAD /health', async (t) => {
  const { baseUrl } = await startApi(t);

  assert.equal((await supertest(baseUrl).head('/health')).status, 200);
});

test('fails the health check when the database does not answer', async (t) => {
  const { context, anonymous } = await startApi(t, { logger: createRecordingLogger().logger });
  context.database.close();

  assert.equal(describeRefusal(await anonymous.get('/health')), '500 internal_error');
});

test("logs a failure without the request's body", async (t) => {
  const { logger, getLogText } = createRecordingLogger();
  const { context, anonymous } = await startApi(t, { logger });
  context.database.close();

  await anonymous.post('/auth/login', { email: 'rep@example.com', password: 'secret-value' });

  assert.match(getLogText(), /"path":"\/auth\/login"/);
  assert.doesNotMatch(getLogText(), /rep@example|secret-value/);
});

test('omits the properties that a library attached to a logged error', () => {
  const { logger, getLogText } = createRecordingLogger();

  logger.error({ err: Object.assign(new Error('parse failed'), { body: '52998224725' }) });

  assert.match(getLogText(), /parse failed/);
  assert.doesNotMatch(getLogText(), /52998224725/);
});

test('names the method and path of an unknown route', async (t) => {
  const { anonymous } = await startApi(t);

  const response = await anonymous.get('/clients');

  assert.equal(describeRefusal(response), '404 not_found');
  assert.equal(response.body.message, 'route GET /clients was not found');
});

test('refuses a body that is not JSON', async (t) => {
  const { rep } = await startApi(t);

  const response = await rep.post('/sync', '{"ops":').type('json');

  assert.equal(describeRefusal(response), '400 invalid_request');
});

test('returns the whole catalogue when since is omitted', async (t) => {
  const { rep, catalog } = await startApi(t);

  assert.deepEqual((await rep.get('/catalog')).body, catalog);
});

test('returns 204 for the current catalogue version', async (t) => {
  const { rep, catalog } = await startApi(t);

  assert.equal((await rep.get('/catalog', { since: catalog.catalogVersion })).status, 204);
});

test('returns the catalogue to a phone whose version is newer, as after a restore', async (t) => {
  const { rep, catalog } = await startApi(t);

  const { body } = await rep.get('/catalog', { since: catalog.catalogVersion + 1 });

  assert.deepEqual(body, catalog);
});

import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { buildClient } from '../../../domain/test/builders.js';
import { openDatabase } from '../../src/database/openDatabase.js';
import { createBrowser } from '../admin/browser.js';
import { createApiClient } from '../support/apiClient.js';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.js';
import { buildCreateOperation, buildSigningOperation } from '../support/operations.js';
import { createDatabaseFile, runUntilExit, startServerProcess } from '../support/processes.js';
import { readMailLink } from '../support/readMailLink.js';
import { countRows } from '../support/records.js';
import { startSmtpServer } from '../support/startSmtpServer.js';

test('starts on an empty database with no account', async (t) => {
  const databasePath = path.join(createTemporaryDirectory(t), 'data/soleira.db');

  const { baseUrl } = await startServerProcess(t, { DATABASE_PATH: databasePath });

  await createApiClient(baseUrl).get('/health').expect(200);
  const database = openDatabase(databasePath);
  t.after(() => database.close());
  assert.equal(countRows(database, 'users'), 0);
});

for (const [name, value] of [
  ['PORT', 'http'],
  ['TRUSTED_PROXIES', 'everyone'],
  ['TRUSTED_PROXIES', '1'],
]) {
  test(`exits with a one-line message for ${name}=${value}`, async (t) => {
    const env = { ...createDatabaseFile(t).env, PORT: '0', [name]: value };

    const { exitCode, stderr } = await runUntilExit('main.js', { env });

    assert.equal(exitCode, 1);
    assert.match(stderr, new RegExp(`^Error: ${name} .* received ${value}\n$`));
  });
}

test('exits with a message when the port is in use', async (t) => {
  const { env } = createDatabaseFile(t);
  const { port } = new URL((await startServerProcess(t, env)).baseUrl);

  const { exitCode, stderr } = await runUntilExit('main.js', { env: { ...env, PORT: port } });

  assert.equal(exitCode, 1);
  assert.match(stderr, /address already in use/);
});

test('resets a password through a link delivered by SMTP', async (t) => {
  const { env, users } = createDatabaseFile(t);
  const { smtpUrl, firstMail } = await startSmtpServer(t);
  const mailEnv = {
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'soleira@example.com',
    PUBLIC_URL: 'http://127.0.0.1',
  };
  const { baseUrl } = await startServerProcess(t, { ...env, ...mailEnv });
  const browser = createBrowser(baseUrl);
  const { email } = users.rep;
  const password = 'uma senha bem nova';

  await createApiClient(baseUrl).post('/auth/reset', { email });
  const { pathname, search } = readMailLink(await firstMail);
  await browser.open(pathname + search);
  await browser.submit(pathname + search, { password, confirmation: password });

  assert.equal(
    (await createApiClient(baseUrl).post('/auth/login', { email, password })).status,
    200,
  );
});

test('finishes an open request after SIGTERM, then exits with status 0', async (t) => {
  const { env, token } = createDatabaseFile(t);
  const server = await startServerProcess(t, env);
  const request = http.request(`${server.baseUrl}/sync`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');

  server.sendSignal('SIGTERM');
  await server.waitForLogEntry('stopping');
  request.end(JSON.stringify({ ops: [buildCreateOperation('client', buildClient())] }));

  const [response] = await once(request, 'response');
  assert.equal((await json(response)).results[0].status, 'ok');
  assert.equal(await server.waitForExitCode(), 0);
});

/** Sends 8 batches of 50 signed sales at once, kills the server at its first answer, and restarts. */
async function killDuringPush(t) {
  const { env, token, catalog } = createDatabaseFile(t);
  const server = await startServerProcess(t, env);
  const rep = createApiClient(server.baseUrl, token);
  const client = buildClient();
  await rep.pushOperation(buildCreateOperation('client', client));
  const buildBatch = () =>
    Array.from({ length: 50 }, () => buildSigningOperation({ client, catalog }));
  const batches = Array.from({ length: 8 }, buildBatch);

  const pushes = batches.map((batch) => rep.pushBatch(batch));
  await Promise.any(pushes);
  server.sendSignal('SIGKILL');
  await server.waitForExitCode();

  const acknowledgements = (await Promise.allSettled(pushes)).flatMap((push) => push.value ?? []);
  const { baseUrl } = await startServerProcess(t, env);
  return { batches, acknowledgements, rep: createApiClient(baseUrl, token) };
}

test('keeps every acknowledged sale after SIGKILL during a push', async (t) => {
  const { rep, acknowledgements } = await killDuringPush(t);

  const storedNumbers = new Set((await rep.pullPage()).sales.map((sale) => sale.proposalNo));

  assert.ok(acknowledgements.length >= 50);
  assert.deepEqual(
    acknowledgements.filter(({ proposalNo }) => !storedNumbers.has(proposalNo)),
    [],
  );
});

test('applies each operation once when all are resent after SIGKILL', async (t) => {
  const { rep, batches } = await killDuringPush(t);

  for (const batch of batches) await rep.pushBatch(batch);

  const { sales, historyEntries } = await rep.pullPage();
  assert.deepEqual([sales.length, historyEntries.length], [400, 400]);
});

import assert from 'node:assert/strict';
import { copyFileSync, readdirSync, rmSync, statSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { buildClient } from '../../../domain/test/builders.js';
import { findSetting } from '../../src/repositories/settings.js';
import { createApiClient } from '../support/apiClient.js';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.js';
import { buildCreateOperation } from '../support/operations.js';
import { createDatabaseFile, runUntilExit, startServerProcess } from '../support/processes.js';
import { countRows, listIds } from '../support/records.js';

function runBackup(env, backupPath) {
  return runUntilExit('cli.js', { args: ['backup-database', backupPath], env });
}

/** Starts a server that has acknowledged one client, which is still only in its WAL. */
async function startLiveServer(t) {
  const file = createDatabaseFile(t);
  const server = await startServerProcess(t, file.env);
  const rep = createApiClient(server.baseUrl, file.token);
  const client = buildClient();
  await rep.pushOperation(buildCreateOperation('client', client));
  return { ...file, server, rep, client, backupPath: path.join(file.directory, 'backups/copy.db') };
}

function openUntilTestEnds(t, databasePath) {
  const database = new Database(databasePath);
  t.after(() => database.close());
  return database;
}

test('copies the acknowledged records of a running server into one private file', async (t) => {
  const { env, backupPath } = await startLiveServer(t);

  await runBackup(env, backupPath);

  assert.deepEqual(readdirSync(path.dirname(backupPath)), ['copy.db']);
  assert.equal(statSync(backupPath).mode & 0o777, 0o600);
  assert.equal(countRows(openUntilTestEnds(t, backupPath), 'clients'), 1);
});

test('clears the epoch in the copy only', async (t) => {
  const { env, databasePath, backupPath, rep } = await startLiveServer(t);
  const epoch = (await rep.get('/changes')).get('Server-Epoch');

  await runBackup(env, backupPath);

  assert.equal(findSetting(openUntilTestEnds(t, backupPath), 'epoch'), null);
  assert.equal(findSetting(openUntilTestEnds(t, databasePath), 'epoch'), epoch);
});

for (const fileName of ['soleira.db', 'soleira.db-wal', 'link.db']) {
  test(`refuses to overwrite the live database through ${fileName}`, async (t) => {
    const { env, directory, databasePath } = createDatabaseFile(t);
    symlinkSync(databasePath, path.join(directory, 'link.db'));

    const { exitCode, stderr } = await runBackup(env, path.join(directory, fileName));

    assert.equal(exitCode, 1);
    assert.match(stderr, /already exists/);
  });
}

test('refuses a DATABASE_PATH that does not exist, and creates nothing', async (t) => {
  const directory = createTemporaryDirectory(t);
  const env = { DATABASE_PATH: path.join(directory, 'mistyped.db') };

  const { stderr } = await runBackup(env, path.join(directory, 'copy.db'));

  assert.match(stderr, /cannot open database .*mistyped\.db/);
  assert.deepEqual(readdirSync(directory), []);
});

test('leaves no file when the epoch cannot be cleared', async (t) => {
  const { env, databasePath, backupPath } = await startLiveServer(t);
  openUntilTestEnds(t, databasePath).exec(
    "CREATE TRIGGER fail BEFORE DELETE ON settings BEGIN SELECT RAISE(ABORT, 'write failed'); END",
  );

  const { exitCode } = await runBackup(env, backupPath);

  assert.equal(exitCode, 1);
  assert.deepEqual(readdirSync(path.dirname(backupPath)), []);
});

test('serves the backup under a new epoch after the documented restore steps', async (t) => {
  const { env, databasePath, backupPath, server, rep, client, token } = await startLiveServer(t);
  await runBackup(env, backupPath);
  const ops = [buildCreateOperation('client', buildClient())];
  const formerEpoch = (await rep.post('/sync', { ops })).get('Server-Epoch');
  server.sendSignal('SIGKILL');
  await server.waitForExitCode();

  for (const suffix of ['', '-wal', '-shm']) rmSync(databasePath + suffix);
  copyFileSync(backupPath, databasePath);
  const { baseUrl } = await startServerProcess(t, env);

  const response = await createApiClient(baseUrl, token).get('/changes');
  assert.deepEqual(listIds(response.body.clients), [client.id]);
  assert.notEqual(response.get('Server-Epoch'), formerEpoch);
});

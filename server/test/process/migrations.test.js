import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { getSchemaVersion, readMigrations } from '../../src/database/migrations.js';
import { openDatabase } from '../../src/database/openDatabase.js';
import { findSetting, saveSetting } from '../../src/repositories/settings.js';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.js';
import { createDatabaseFile, runUntilExit } from '../support/processes.js';
import { countRows } from '../support/records.js';

/** Writes a database with only the first migration applied, an epoch and one team. */
function createOldDatabase(t, extraSql = '') {
  const databasePath = path.join(createTemporaryDirectory(t), 'soleira.db');
  const database = new Database(databasePath);
  database.exec(readMigrations()[0]);
  database.exec(`INSERT INTO teams VALUES ('1', 'Campinas'); PRAGMA user_version = 1; ${extraSql}`);
  saveSetting(database, 'epoch', 'first');
  database.close();
  return databasePath;
}

function describeDatabase(database) {
  const description = {
    schemaVersion: getSchemaVersion(database),
    teamCount: countRows(database, 'teams'),
    epoch: findSetting(database, 'epoch'),
  };
  database.close();
  return description;
}

test('migrates an older database and keeps its data and epoch', (t) => {
  const database = openDatabase(createOldDatabase(t));

  const schemaVersion = readMigrations().length;
  assert.deepEqual(describeDatabase(database), { schemaVersion, teamCount: 1, epoch: 'first' });
});

test('backs up an older database before migrating it', (t) => {
  const databasePath = createOldDatabase(t);

  openDatabase(databasePath).close();

  const backup = new Database(`${databasePath}.schema-1.backup`);
  assert.deepEqual(describeDatabase(backup), { schemaVersion: 1, teamCount: 1, epoch: null });
});

test('makes no backup of a new or current database', (t) => {
  const { directory, databasePath } = createDatabaseFile(t);

  openDatabase(databasePath).close();

  assert.deepEqual(readdirSync(directory), ['soleira.db']);
});

test('leaves the schema unchanged when a migration fails', (t) => {
  const databasePath = createOldDatabase(t, 'CREATE TABLE receipts (id)');

  assert.throws(() => openDatabase(databasePath), /table receipts already exists/);

  const database = new Database(databasePath);
  assert.deepEqual(database.pragma('table_info(clients)'), []);
  assert.equal(describeDatabase(database).schemaVersion, 1);
});

test('refuses to start on a database that is newer than the code', async (t) => {
  const env = { PORT: '0', DATABASE_PATH: createOldDatabase(t, 'PRAGMA user_version = 999') };

  const { exitCode, stderr } = await runUntilExit('main.js', { env });

  assert.equal(exitCode, 1);
  assert.match(stderr, /schema version 999 is newer than this release/);
});

test('flushes each commit to disk', (t) => {
  const database = openDatabase(createDatabaseFile(t).databasePath);
  t.after(() => database.close());

  const SYNCHRONOUS_FULL = 2;
  assert.equal(database.pragma('synchronous', { simple: true }), SYNCHRONOUS_FULL);
});

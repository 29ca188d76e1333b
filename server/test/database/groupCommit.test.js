import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { createGroupCommit } from '../../src/database/groupCommit.js';
import { openDatabase } from '../../src/database/openDatabase.js';
import { findSetting, saveSetting } from '../../src/repositories/settings.js';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.js';

/** `reader` is a second connection, which sees only committed rows. */
function openConnections(t) {
  const databasePath = path.join(createTemporaryDirectory(t), 'soleira.db');
  const [database, reader] = [openDatabase(databasePath), openDatabase(databasePath)];
  t.after(() => [database, reader].forEach((connection) => connection.close()));
  return { database, reader, runInGroupCommit: createGroupCommit(database) };
}

test('resolves each callback with its own result', async (t) => {
  const { runInGroupCommit } = openConnections(t);

  const results = await Promise.all([runInGroupCommit(() => 1), runInGroupCommit(() => 2)]);

  assert.deepEqual(results, [1, 2]);
});

test('resolves only after the commit', async (t) => {
  const { database, reader, runInGroupCommit } = openConnections(t);

  await runInGroupCommit(() => saveSetting(database, 'first', 'saved'));

  assert.equal(findSetting(reader, 'first'), 'saved');
});

test('runs concurrent callbacks in one transaction', async (t) => {
  const { database, reader, runInGroupCommit } = openConnections(t);

  const [, values] = await Promise.all([
    runInGroupCommit(() => saveSetting(database, 'first', 'saved')),
    runInGroupCommit(() => [findSetting(database, 'first'), findSetting(reader, 'first')]),
  ]);

  assert.deepEqual(values, ['saved', null]);
});

async function commitGroupWithFailure(t) {
  const { database, reader, runInGroupCommit } = openConnections(t);
  const keys = ['first', 'failing', 'last'];
  function saveKey(key) {
    saveSetting(database, key, 'saved');
    if (key === 'failing') throw new Error('callback failed');
  }
  const outcomes = await Promise.allSettled(
    keys.map((key) => runInGroupCommit(() => saveKey(key))),
  );
  return { outcomes, committedKeys: keys.filter((key) => findSetting(reader, key)) };
}

test('rejects only the callback that throws', async (t) => {
  const { outcomes } = await commitGroupWithFailure(t);

  assert.deepEqual(
    outcomes.map(({ status }) => status),
    ['fulfilled', 'rejected', 'fulfilled'],
  );
});

test('rolls back only the callback that throws', async (t) => {
  const { committedKeys } = await commitGroupWithFailure(t);

  assert.deepEqual(committedKeys, ['first', 'last']);
});

import { setImmediate } from 'node:timers/promises';

import { createSerializedDatabase } from '@services/database/serializedDatabase';

import { createFakeSqlite } from '../../fakes/createFakeSqlite';

async function openNotesDatabase(sqlite = createFakeSqlite()) {
  const connection = await sqlite.openDatabase('test.db', 'ab'.repeat(32));
  await connection.execAsync('CREATE TABLE IF NOT EXISTS notes (text TEXT)');
  return createSerializedDatabase(connection);
}

function insertNote(database, text) {
  return database.runTransaction((transaction) =>
    transaction.runStatement('INSERT INTO notes VALUES (?)', [text]),
  );
}

async function insertNoteAndRollBack(database) {
  const result = database.runTransaction(async (transaction) => {
    await insertNote(transaction, 'rolled back');
    await setImmediate();
    throw new Error('injected failure');
  });
  await expect(result).rejects.toThrow('injected failure');
}

async function listNotes(database) {
  return (await database.selectAll('SELECT text FROM notes')).map(({ text }) => text);
}

test('a nested transaction rolls back with the outer one', async () => {
  const database = await openNotesDatabase();

  await insertNoteAndRollBack(database);

  expect(await listNotes(database)).toEqual([]);
});

test('an unrelated write does not join an open transaction', async () => {
  const database = await openNotesDatabase();

  await Promise.all([insertNoteAndRollBack(database), insertNote(database, 'committed')]);

  expect(await listNotes(database)).toEqual(['committed']);
});

test('a query does not see the rows of an open transaction', async () => {
  const database = await openNotesDatabase();
  const query = setImmediate().then(() => listNotes(database));

  await insertNoteAndRollBack(database);

  expect(await query).toEqual([]);
});

test('notifies subscribers of commits only', async () => {
  const database = await openNotesDatabase();
  const listener = jest.fn();
  database.subscribeToCommits(listener);

  await insertNoteAndRollBack(database);
  await insertNote(database, 'committed');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a full disk and stays usable', async () => {
  const sqlite = createFakeSqlite();
  const database = await openNotesDatabase(sqlite);
  sqlite.getRawDatabase('test.db').pragma('max_page_count = 2');

  await expect(insertNote(database, 'x'.repeat(100_000))).rejects.toThrow('disk is full');
  await insertNote(database, 'committed');

  expect(await listNotes(database)).toEqual(['committed']);
});

test('close waits for a queued write', async () => {
  const sqlite = createFakeSqlite();
  const database = await openNotesDatabase(sqlite);

  await Promise.all([insertNote(database, 'committed'), database.close()]);

  expect(await listNotes(await openNotesDatabase(sqlite))).toEqual(['committed']);
});

test('refuses a write after close', async () => {
  const database = await openNotesDatabase();

  await database.close();

  await expect(insertNote(database, 'late')).rejects.toThrow('database is closed');
});

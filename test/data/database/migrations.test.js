import { openDatabase } from '@services/database/openDatabase';

import { createFakeSqlite } from '../../fakes/createFakeSqlite';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)';
const INSERT_NOTE = "INSERT INTO notes VALUES ('migrated')";

function openWithMigrations(sqlite, migrations) {
  return openDatabase({ sqlite, name: 'test.db', key: 'ab'.repeat(32), migrations });
}

async function createDatabaseFile(migrations) {
  const sqlite = createFakeSqlite();
  await (await openWithMigrations(sqlite, migrations)).close();
  return sqlite;
}

test('applies only the migrations that the database lacks', async () => {
  const sqlite = await createDatabaseFile([CREATE_NOTES, INSERT_NOTE]);

  const database = await openWithMigrations(sqlite, [CREATE_NOTES, INSERT_NOTE, INSERT_NOTE]);

  expect(await database.selectAll('SELECT * FROM notes')).toHaveLength(2);
});

test('a failed migration leaves the database at its previous version', async () => {
  const sqlite = await createDatabaseFile([CREATE_NOTES]);

  const upgrade = openWithMigrations(sqlite, [CREATE_NOTES, INSERT_NOTE, 'NOT SQL']);

  await expect(upgrade).rejects.toThrow('syntax error');
  const database = await openWithMigrations(sqlite, [CREATE_NOTES]);
  expect(await database.selectAll('SELECT * FROM notes')).toEqual([]);
});

test('refuses a database that is newer than the app, and leaves it intact', async () => {
  const sqlite = await createDatabaseFile([CREATE_NOTES, INSERT_NOTE]);

  const downgrade = openWithMigrations(sqlite, [CREATE_NOTES]);

  await expect(downgrade).rejects.toMatchObject({ code: 'database_too_new' });
  const database = await openWithMigrations(sqlite, [CREATE_NOTES, INSERT_NOTE]);
  expect(await database.selectAll('SELECT * FROM notes')).toHaveLength(1);
});

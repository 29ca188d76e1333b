import { AppError } from '../errors';
import { MIGRATIONS } from './migrations';
import { createSerializedDatabase } from './serializedDatabase';

async function applyMigrations(transaction, migrations) {
  const { user_version: schemaVersion } = await transaction.selectOne('PRAGMA user_version');
  if (schemaVersion > migrations.length) {
    throw new AppError(
      'database_too_new',
      `database has schema version ${schemaVersion}, but this release supports up to ${migrations.length}`,
    );
  }
  for (const sql of migrations.slice(schemaVersion)) await transaction.runScript(sql);
  await transaction.runScript(`PRAGMA user_version = ${migrations.length}`);
}

export async function openDatabase({ sqlite, name, key, migrations = MIGRATIONS }) {
  const database = createSerializedDatabase(await sqlite.openDatabase(name, key));
  try {
    await database.runTransaction((transaction) => applyMigrations(transaction, migrations));
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

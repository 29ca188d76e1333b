import { AppError } from '../errors';
import { MIGRATIONS } from './migrations';
import { createSerializedDatabase } from './serializedDatabase';

// Both allow 16 MB. With the defaults, a search decrypts its index again each time, and nearly every
// pulled page triggers a checkpoint.
const TUNING_SQL = 'PRAGMA cache_size = -16000; PRAGMA wal_autocheckpoint = 4000';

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
  const connection = await sqlite.openDatabase(name, key);
  const database = createSerializedDatabase(connection);
  try {
    await connection.execAsync(TUNING_SQL);
    await database.runTransaction((transaction) => applyMigrations(transaction, migrations));
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

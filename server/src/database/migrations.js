import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { writeBackup } from './backup.js';
import { runInTransaction } from './statements.js';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

/** Returns the SQL of each migration, in file name order. */
export function readMigrations() {
  return readdirSync(MIGRATION_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort()
    .map((fileName) => readFileSync(path.join(MIGRATION_DIRECTORY, fileName), 'utf8'));
}

/** The schema version is the number of applied migrations. */
export function getSchemaVersion(database) {
  return database.pragma('user_version', { simple: true });
}

/** Applies the pending migrations in one transaction, after backing up an existing database. */
export function migrateDatabase(database) {
  const migrations = readMigrations();
  const schemaVersion = getSchemaVersion(database);
  if (schemaVersion === migrations.length) return;
  if (schemaVersion > migrations.length) {
    throw new Error(
      `schema version ${schemaVersion} is newer than this release, which supports up to ${migrations.length}`,
    );
  }
  if (schemaVersion > 0) writeBackup(database, `${database.name}.schema-${schemaVersion}.backup`);
  runInTransaction(database, () => {
    // The version is read again because another process may have migrated before the write lock.
    for (const sql of migrations.slice(getSchemaVersion(database))) database.exec(sql);
    database.pragma(`user_version = ${migrations.length}`);
  });
}

import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

/** Applies the pending SQL files in name order. `user_version` counts the applied files. */
function applyMigrations(database) {
  const fileNames = readdirSync(MIGRATION_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort();
  const schemaVersion = database.pragma('user_version', { simple: true });
  if (schemaVersion > fileNames.length) {
    throw new Error(
      `${database.name} has schema version ${schemaVersion}, but this release supports up to ${fileNames.length}`,
    );
  }
  if (schemaVersion === fileNames.length) return;
  for (const fileName of fileNames.slice(schemaVersion)) {
    database.exec(readFileSync(path.join(MIGRATION_DIRECTORY, fileName), 'utf8'));
  }
  database.pragma(`user_version = ${fileNames.length}`);
}

/** Opens and migrates the database, creating it if absent. */
export function openDatabase(databasePath) {
  mkdirSync(path.dirname(databasePath), { recursive: true });
  const database = new Database(databasePath);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.transaction(applyMigrations).immediate(database);
  return database;
}

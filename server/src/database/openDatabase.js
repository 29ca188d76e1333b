import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { UsageError } from '../errors.js';
import { migrateDatabase } from './migrations.js';

/** Opens and migrates the database. An absent one is created, unless `fileMustExist` is set. */
export function openDatabase(databasePath, { fileMustExist = false } = {}) {
  let database;
  try {
    if (!fileMustExist) mkdirSync(path.dirname(databasePath), { recursive: true });
    database = new Database(databasePath, { fileMustExist });
    database.pragma('journal_mode = WAL');
    database.pragma('synchronous = FULL');
    database.pragma('foreign_keys = ON');
    // Otherwise a savepoint's journal spills to a temporary file after 64 KB.
    database.pragma('temp_store = MEMORY');
    migrateDatabase(database);
    return database;
  } catch (cause) {
    database?.close();
    throw new UsageError(`cannot open database ${databasePath}: ${cause.message}`, { cause });
  }
}

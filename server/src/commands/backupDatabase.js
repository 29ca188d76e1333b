import { existsSync } from 'node:fs';
import path from 'node:path';
import { writeBackup } from '../database/backup.js';
import { UsageError } from '../errors.js';

export const usage = 'backup-database FILE';

export const options = {};

// A mistyped DATABASE_PATH must not produce a backup of a new, empty database.
export const requiresExistingDatabase = true;

export function run({ database }, { positionals }) {
  if (positionals.length !== 1) {
    throw new UsageError(`expected 1 FILE, received ${positionals.length}\nUsage: ${usage}`);
  }
  const backupPath = path.resolve(positionals[0]);
  // SQLite would apply a leftover WAL to the backup on opening it.
  const existingPath = [backupPath, `${backupPath}-wal`].find(existsSync);
  if (existingPath) throw new UsageError(`${existingPath} already exists; choose another FILE`);

  writeBackup(database, backupPath);
  console.log(`Backed up ${database.name} to ${backupPath}`);
}

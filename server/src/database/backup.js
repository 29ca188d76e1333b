import { mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { deleteSetting } from '../repositories/settings.js';

function clearEpoch(databasePath) {
  const database = new Database(databasePath);
  try {
    deleteSetting(database, 'epoch');
  } finally {
    database.close();
  }
}

/**
 * Writes a consistent copy without the epoch. It appears at `backupPath` only when complete.
 * `VACUUM INTO` reads one snapshot; SQLite's backup API would restart on each write by the server.
 */
export function writeBackup(database, backupPath) {
  const backupDirectory = path.dirname(backupPath);
  mkdirSync(backupDirectory, { recursive: true });
  const temporaryDirectory = mkdtempSync(path.join(backupDirectory, '.incomplete-backup-'));
  try {
    const temporaryPath = path.join(temporaryDirectory, 'copy');
    database.prepare('VACUUM INTO ?').run(temporaryPath);
    clearEpoch(temporaryPath);
    renameSync(temporaryPath, backupPath);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

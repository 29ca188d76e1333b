import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { loadServerModule, loadServerPackage } from './serverModules';

const Database = loadServerPackage('better-sqlite3');
const { writeBackup } = loadServerModule('server/src/database/backup.js');

/** Returns the content of the file that `backup-database` writes. */
export function createBackup(database) {
  const backupDirectory = mkdtempSync(path.join(os.tmpdir(), 'soleira-backup-'));
  try {
    const backupPath = path.join(backupDirectory, 'backup.db');
    writeBackup(database, backupPath);
    return readFileSync(backupPath);
  } finally {
    rmSync(backupDirectory, { recursive: true });
  }
}

/** Opens the content of a database file in memory. */
export function openDatabaseImage(image) {
  return new Database(image);
}

import { randomUUID } from 'node:crypto';
import { getStatement } from '../database/statements.js';

export function findSetting(database, key) {
  return (
    getStatement(database, 'SELECT value FROM settings WHERE key = ?').pluck().get(key) ?? null
  );
}

export function saveSetting(database, key, value) {
  getStatement(database, 'INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)').run(
    key,
    value,
  );
}

/** Returns the setting, after saving a random UUID if it is absent. */
export function ensureRandomSetting(database, key) {
  if (findSetting(database, key) === null) saveSetting(database, key, randomUUID());
  return findSetting(database, key);
}

export function deleteSetting(database, key) {
  getStatement(database, 'DELETE FROM settings WHERE key = ?').run(key);
}

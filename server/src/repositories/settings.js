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

export function deleteSetting(database, key) {
  getStatement(database, 'DELETE FROM settings WHERE key = ?').run(key);
}

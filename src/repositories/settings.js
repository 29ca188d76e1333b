import { runTransaction } from './transaction';

/** Returns the JSON value stored under `key` in the user's database, or null. */
export async function getSetting({ database }, key) {
  const row = await database.selectOne('SELECT value FROM settings WHERE key = ?', [key]);
  return row ? JSON.parse(row.value) : null;
}

export function saveSettings(store, valuesByKey) {
  const rows = Object.entries(valuesByKey).map(([key, value]) => [key, JSON.stringify(value)]);
  const sql = `INSERT OR REPLACE INTO settings (key, value) VALUES ${rows.map(() => '(?, ?)')}`;
  return runTransaction(store, ({ database }) => database.runStatement(sql, rows.flat()));
}

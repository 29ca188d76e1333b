import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

// expo-sqlite cannot list its files in a browser, so localStorage records which ones exist.
const PREFIX = 'database.';

/** The real expo-sqlite on WebAssembly. It has no encryption and works in one tab at a time. */
export const previewSqlite = {
  async openDatabase(name) {
    const connection = await openDatabaseAsync(name);
    // Its file pool holds six files, and temporary ones would use them up.
    await connection.execAsync('PRAGMA temp_store = MEMORY');
    localStorage.setItem(PREFIX + name, 'true');
    return connection;
  },
  hasDatabase: async (name) => localStorage.getItem(PREFIX + name) !== null,
  async deleteDatabase(name) {
    await deleteDatabaseAsync(name);
    localStorage.removeItem(PREFIX + name);
  },
};

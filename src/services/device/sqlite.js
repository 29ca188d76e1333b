import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import { deleteIfPresent } from './files';

const HEX_KEY_PATTERN = /^[0-9a-f]{64}$/;

// The main file is last, so an interrupted deletion never leaves a WAL without its database.
const FILE_SUFFIXES = ['-wal', '-shm', ''];

// defaultDatabaseDirectory is a plain path, and File needs a URI.
const getDatabaseFile = (name) => new File(`file://${defaultDatabaseDirectory}`, name);

async function unlockDatabase(connection, hexKey) {
  // A raw key skips SQLCipher's slow passphrase derivation. PRAGMA accepts no bound parameters.
  await connection.execAsync(`PRAGMA key = "x'${hexKey}'"`);
  // Plain SQLite ignores the key without an error and would store client data unencrypted.
  if (!(await connection.getFirstAsync('PRAGMA cipher_version'))) {
    throw new Error('expo-sqlite must be built with useSQLCipher');
  }
  await connection.execAsync('PRAGMA journal_mode = WAL');
}

export const sqlite = {
  async openDatabase(name, hexKey) {
    if (!HEX_KEY_PATTERN.test(hexKey)) {
      throw new Error('hexKey must be 64 lower-case hexadecimal characters');
    }
    // A cached connection would keep its previous key and any open transaction.
    const connection = await openDatabaseAsync(name, { useNewConnection: true });
    try {
      await unlockDatabase(connection, hexKey);
      return connection;
    } catch (error) {
      await connection.closeAsync();
      throw error;
    }
  },

  hasDatabase: async (name) => getDatabaseFile(name).exists,

  /** The caller closes the connection first. expo-sqlite's own deletion would leave the WAL. */
  async deleteDatabase(name) {
    FILE_SUFFIXES.forEach((suffix) => deleteIfPresent(getDatabaseFile(name + suffix)));
  },
};

import Database from 'better-sqlite3';

function createConnection(database, close) {
  // SqliteError belongs to another realm under Jest, where `rejects.toThrow` does not match it.
  async function execute(action) {
    try {
      return action();
    } catch (error) {
      throw new Error(error.message);
    }
  }

  function selectRows(sql, parameters) {
    const statement = database.prepare(sql);
    if (statement.reader) return statement.all(parameters);
    statement.run(parameters);
    return [];
  }

  function runStatement(sql, parameters) {
    const { changes, lastInsertRowid } = database.prepare(sql).run(parameters);
    return { changes, lastInsertRowId: lastInsertRowid };
  }

  return {
    execAsync: (sql) => execute(() => void database.exec(sql)),
    runAsync: (sql, parameters = []) => execute(() => runStatement(sql, parameters)),
    getAllAsync: (sql, parameters = []) => execute(() => selectRows(sql, parameters)),
    getFirstAsync: (sql, parameters = []) =>
      execute(() => database.prepare(sql).get(parameters) ?? null),
    closeAsync: () => execute(close),
  };
}

/**
 * Real SQLite in memory. A closed database keeps its committed content. Opening one that is still
 * open acts as a restart after termination: the old connection closes and its transaction is lost.
 */
export function createFakeSqlite() {
  const files = new Map();

  function closeDatabase(file, database) {
    if (!database?.open) return;
    if (database.inTransaction) database.exec('ROLLBACK');
    file.content = database.serialize();
    database.close();
  }

  return {
    async openDatabase(name, hexKey) {
      const file = files.get(name) ?? { hexKey };
      // SQLCipher reports a wrong key with this message.
      if (file.hexKey !== hexKey) throw new Error('file is not a database');
      closeDatabase(file, file.database);

      const database = new Database(file.content ?? ':memory:');
      // better-sqlite3 enables foreign keys by default and expo-sqlite does not.
      database.pragma('foreign_keys = OFF');
      file.database = database;
      files.set(name, file);
      return createConnection(database, () => closeDatabase(file, database));
    },
    hasDatabase: async (name) => files.has(name),
    async deleteDatabase(name) {
      if (files.get(name)?.database.open) {
        throw new Error(`Database ${name} must be closed before it is deleted`);
      }
      files.delete(name);
    },

    listDatabaseNames: () => [...files.keys()],
    /** The better-sqlite3 handle behind the current connection, for assertions and faults. */
    getRawDatabase: (name) => files.get(name).database,
  };
}

import { createFakeSqlite } from '../fakes/createFakeSqlite';

const STATEMENT_METHODS = ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync'];

/** Real SQLite with a hook before each statement, which can delay it or make it fail. */
export function createFaultySqlite() {
  const sqlite = createFakeSqlite();
  let statementHook = null;

  function wrapConnection(connection) {
    const wrapMethod = (method) => async (sql, parameters) => {
      if (statementHook) await statementHook(sql);
      return connection[method](sql, parameters);
    };
    const methods = STATEMENT_METHODS.map((method) => [method, wrapMethod(method)]);
    return { ...connection, ...Object.fromEntries(methods) };
  }

  return {
    ...sqlite,
    /** Opening a database is an app start, which removes the hook. */
    async openDatabase(name, hexKey) {
      statementHook = null;
      return wrapConnection(await sqlite.openDatabase(name, hexKey));
    },
    setStatementHook(hook) {
      statementHook = hook;
    },
    /** No statement runs after the next `statementCount`, not even a ROLLBACK. */
    terminateAfter(statementCount) {
      statementHook = () => {
        if (statementCount-- <= 0) throw new Error('the process was terminated');
      };
    },
  };
}

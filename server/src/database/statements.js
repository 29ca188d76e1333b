/** Returns a function that calls `createValue(database)` once for each connection. */
export function memoizeByConnection(createValue) {
  const values = new WeakMap();
  return (database) => {
    if (!values.has(database)) values.set(database, createValue(database));
    return values.get(database);
  };
}

const getStatementCache = memoizeByConnection(() => new Map());
const getTransaction = memoizeByConnection((database) =>
  database.transaction((callback) => callback()),
);

/** Returns the prepared statement for `sql`, compiling it once for each connection. */
export function getStatement(database, sql) {
  const statements = getStatementCache(database);
  if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
  return statements.get(sql);
}

/** Runs the synchronous `callback` in a write transaction, or in a savepoint when nested. */
export function runInTransaction(database, callback) {
  return getTransaction(database).immediate(callback);
}

const statementCaches = new WeakMap();

/** Returns the prepared statement for `sql`, compiling it once for each connection. */
export function getStatement(database, sql) {
  if (!statementCaches.has(database)) statementCaches.set(database, new Map());
  const statements = statementCaches.get(database);
  if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
  return statements.get(sql);
}

/** Runs the synchronous `callback` in a write transaction, or in a savepoint when nested. */
export function runInTransaction(database, callback) {
  return database.transaction(callback).immediate();
}

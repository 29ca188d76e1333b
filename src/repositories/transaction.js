/**
 * Calls `callback` with a store whose queries run in one transaction. A nested call joins the open
 * transaction. Using the outer store inside `callback` would wait for that transaction forever, so
 * callers name the parameter `store` to shadow it.
 */
export function runTransaction(store, callback) {
  return store.database.runTransaction((database) => callback({ ...store, database }));
}

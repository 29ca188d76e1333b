import { AppError } from '../errors';
import { createEmitter } from '../observable';

function createTransaction(connection) {
  const transaction = {
    selectAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    selectOne: (sql, parameters = []) => connection.getFirstAsync(sql, parameters),
    runStatement: (sql, parameters = []) => connection.runAsync(sql, parameters),
    runScript: (sql) => connection.execAsync(sql),
    runTransaction: (callback) => callback(transaction),
  };
  return transaction;
}

/**
 * Runs queries and transactions on `connection` one at a time. expo-sqlite's own transactions do
 * not fit: one kind lets unrelated queries join it, and the other opens a second connection
 * without the encryption key. Writes are possible only inside `runTransaction`.
 */
export function createSerializedDatabase(connection) {
  const transaction = createTransaction(connection);
  const commits = createEmitter();
  let lastTask = Promise.resolve();
  let isClosed = false;

  function enqueueTask(task) {
    if (isClosed) return Promise.reject(new AppError('storage_error', 'database is closed'));
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  }

  async function executeTransaction(callback) {
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      const result = await callback(transaction);
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // ROLLBACK fails when SQLite has already rolled back, as it does on a full disk.
      await connection.execAsync('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  return {
    selectAll: (sql, parameters) => enqueueTask(() => transaction.selectAll(sql, parameters)),
    selectOne: (sql, parameters) => enqueueTask(() => transaction.selectOne(sql, parameters)),
    async runTransaction(callback) {
      const result = await enqueueTask(() => executeTransaction(callback));
      commits.emit();
      return result;
    },
    subscribeToCommits: commits.subscribe,
    async close() {
      if (isClosed) return;
      isClosed = true;
      await lastTask;
      await connection.closeAsync();
    },
  };
}

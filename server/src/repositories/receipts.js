import { getStatement } from '../database/statements.js';

export function findReceipt(database, userId, operationId) {
  const row = getStatement(
    database,
    'SELECT result FROM receipts WHERE userId = ? AND operationId = ?',
  ).get(userId, operationId);
  return row ? JSON.parse(row.result) : null;
}

export function insertReceipt(database, userId, result) {
  getStatement(database, 'INSERT INTO receipts (userId, operationId, result) VALUES (?, ?, ?)').run(
    userId,
    result.opId,
    JSON.stringify(result),
  );
}

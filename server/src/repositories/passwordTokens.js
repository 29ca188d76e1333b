import { getStatement } from '../database/statements.js';

export function findPasswordToken(database, tokenHash) {
  const sql = 'SELECT userId, expiresAt FROM password_tokens WHERE tokenHash = ?';
  return getStatement(database, sql).get(tokenHash) ?? null;
}

export function insertPasswordToken(database, passwordToken) {
  getStatement(
    database,
    `INSERT INTO password_tokens (tokenHash, userId, expiresAt)
     VALUES (:tokenHash, :userId, :expiresAt)`,
  ).run(passwordToken);
}

export function deleteUserPasswordTokens(database, userId) {
  getStatement(database, 'DELETE FROM password_tokens WHERE userId = ?').run(userId);
}

export function deleteExpiredPasswordTokens(database, now) {
  getStatement(database, 'DELETE FROM password_tokens WHERE expiresAt <= ?').run(now);
}

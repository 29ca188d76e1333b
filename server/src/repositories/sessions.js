import { getStatement } from '../database/statements.js';

export function findSession(database, tokenHash) {
  const sql = 'SELECT tokenHash, userId, expiresAt FROM sessions WHERE tokenHash = ?';
  return getStatement(database, sql).get(tokenHash) ?? null;
}

export function saveSession(database, session) {
  getStatement(
    database,
    `INSERT OR REPLACE INTO sessions (tokenHash, userId, expiresAt)
     VALUES (:tokenHash, :userId, :expiresAt)`,
  ).run(session);
}

export function deleteSession(database, tokenHash) {
  getStatement(database, 'DELETE FROM sessions WHERE tokenHash = ?').run(tokenHash);
}

export function deleteUserSessions(database, userId) {
  getStatement(database, 'DELETE FROM sessions WHERE userId = ?').run(userId);
}

export function deleteExpiredSessions(database, now) {
  getStatement(database, 'DELETE FROM sessions WHERE expiresAt <= ?').run(now);
}

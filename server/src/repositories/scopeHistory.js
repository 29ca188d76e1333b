import { getStatement } from '../database/statements.js';

export function addScopeHistory(database, userId, ownerIds) {
  getStatement(
    database,
    'INSERT OR IGNORE INTO scope_history (userId, ownerId) SELECT ?, value FROM json_each(?)',
  ).run(userId, JSON.stringify(ownerIds));
}

/** True if the user, or an owner whose clients the user has pulled, owns or owned the client. */
export function wasClientInScope(database, { userId, clientId }) {
  const row = getStatement(
    database,
    `SELECT 1 FROM change_feed AS feed
     WHERE clientId = :clientId AND entity IN ('client', 'removal') AND (
       +feed.ownerId = :userId OR EXISTS (
         SELECT 1 FROM scope_history WHERE userId = :userId AND ownerId = feed.ownerId))`,
  ).get({ userId, clientId });
  return row !== undefined;
}

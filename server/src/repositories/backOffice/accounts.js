import { getStatement } from '../../database/statements.js';
import { joinConditions } from './conditions.js';

export const ACCOUNT_STATUSES = ['active', 'invited', 'deactivated'];

// An account is a user together with the team's name and the sign-in status.
const ACCOUNTS = `(
  SELECT users.id, users.name, email, role, teamId, lastSyncAt, teams.name AS teamName,
    CASE WHEN NOT active THEN 'deactivated' WHEN passwordHash IS NULL THEN 'invited' ELSE 'active'
    END AS status
  FROM users LEFT JOIN teams ON teams.id = teamId) AS accounts`;

const OWNS_CLIENTS = 'EXISTS (SELECT 1 FROM clients WHERE ownerId = accounts.id AND deleted = 0)';

export function findAccount(database, id) {
  return getStatement(database, `SELECT * FROM ${ACCOUNTS} WHERE id = ?`).get(id) ?? null;
}

export function listAccountNames(database, filters) {
  const conditions = joinConditions([
    filters.role && 'role = :role',
    filters.teamId && 'teamId = :teamId',
    filters.status && 'status = :status',
    filters.ownsClients && OWNS_CLIENTS,
    filters.canOwnClients && "role <> 'admin' AND status <> 'deactivated'",
  ]);
  const sql = `SELECT id, name, email FROM ${ACCOUNTS} WHERE ${conditions}`;
  return getStatement(database, sql).all(filters);
}

/** Lists the reps with no sync since `syncedBefore`, longest first. */
export function listUnsyncedReps(database, syncedBefore, { limit, offset }) {
  return getStatement(
    database,
    `SELECT * FROM ${ACCOUNTS}
     WHERE role = 'rep' AND status = 'active' AND coalesce(lastSyncAt, '') < ?
     ORDER BY lastSyncAt NULLS LAST, name, id LIMIT ? OFFSET ?`,
  ).all(syncedBefore, limit, offset);
}

export function countDeactivatedOwners(database) {
  const sql = `SELECT count(*) FROM ${ACCOUNTS} WHERE status = 'deactivated' AND ${OWNS_CLIENTS}`;
  return getStatement(database, sql).pluck().get();
}

export function hasOtherActiveAdmin(database, userId) {
  const sql = `SELECT 1 FROM ${ACCOUNTS} WHERE role = 'admin' AND status = 'active' AND id <> ?`;
  return getStatement(database, sql).get(userId) !== undefined;
}

export function updateUserProfile(database, user) {
  getStatement(
    database,
    'UPDATE users SET name = :name, email = :email, role = :role, teamId = :teamId WHERE id = :id',
  ).run(user);
}

export function updateUserActive(database, userId, isActive) {
  getStatement(database, 'UPDATE users SET active = ? WHERE id = ?').run(Number(isActive), userId);
}

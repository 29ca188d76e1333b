import { getStatement } from '../database/statements.js';

const USER_COLUMNS = 'id, name, email, role, teamId, active, lastSyncAt';

function decodeUser(row) {
  return row ? { ...row, active: row.active === 1 } : null;
}

export function findUserById(database, id) {
  return decodeUser(
    getStatement(database, `SELECT ${USER_COLUMNS} FROM users WHERE id = ?`).get(id),
  );
}

export function findUserByEmail(database, email) {
  const sql = `SELECT ${USER_COLUMNS} FROM users WHERE email = ?`;
  return decodeUser(getStatement(database, sql).get(email));
}

export function findPasswordHash(database, userId) {
  return getStatement(database, 'SELECT passwordHash FROM users WHERE id = ?').pluck().get(userId);
}

/** Includes deactivated members, whose clients remain visible to the team's supervisors. */
export function listTeamMembers(database, teamId) {
  const sql = `SELECT ${USER_COLUMNS} FROM users WHERE teamId = ? ORDER BY id`;
  return getStatement(database, sql).all(teamId).map(decodeUser);
}

export function listUserIds(database) {
  return getStatement(database, 'SELECT id FROM users ORDER BY id').pluck().all();
}

export function insertUser(database, user) {
  getStatement(
    database,
    `INSERT INTO users (id, name, email, role, teamId, passwordHash, createdAt)
     VALUES (:id, :name, :email, :role, :teamId, :passwordHash, :createdAt)`,
  ).run(user);
}

export function updateLastSyncAt(database, userId, lastSyncAt) {
  getStatement(database, 'UPDATE users SET lastSyncAt = ? WHERE id = ?').run(lastSyncAt, userId);
}

export function updatePasswordHash(database, userId, passwordHash) {
  const sql = 'UPDATE users SET passwordHash = ? WHERE id = ?';
  getStatement(database, sql).run(passwordHash, userId);
}

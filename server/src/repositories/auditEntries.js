import { getStatement } from '../database/statements.js';

export function insertAuditEntry(database, { at, actorId, action, details }) {
  const sql = 'INSERT INTO audit_entries (at, actorId, action, details) VALUES (?, ?, ?, ?)';
  getStatement(database, sql).run(at, actorId, action, JSON.stringify(details));
}

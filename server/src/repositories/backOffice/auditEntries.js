import { getStatement } from '../../database/statements.js';
import { joinConditions } from './conditions.js';

export function listAuditEntries(database, filters, range) {
  const conditions = joinConditions([
    filters.action && 'action = :action',
    filters.actorId && 'actorId = :actorId',
    filters.startAt && 'at >= :startAt',
    filters.endAt && 'at < :endAt',
  ]);
  // With both filters, SQLite would choose the less selective index on action.
  const index = filters.actorId ? 'INDEXED BY audit_entries_by_actor_and_time' : '';
  return getStatement(
    database,
    `SELECT at, action, details, users.name AS actorName
     FROM audit_entries ${index} LEFT JOIN users ON users.id = actorId WHERE ${conditions}
     ORDER BY at DESC, audit_entries.id DESC LIMIT :limit OFFSET :offset`,
  )
    .all({ ...filters, ...range })
    .map((row) => ({ ...row, details: JSON.parse(row.details) }));
}

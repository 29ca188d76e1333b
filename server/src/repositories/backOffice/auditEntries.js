import { getStatement } from '../../database/statements.js';
import { joinConditions } from './conditions.js';

export function listAuditEntries(database, filters, range) {
  const conditions = joinConditions([
    filters.action && 'action = :action',
    filters.actorId && 'actorId = :actorId',
    filters.startAt && 'at >= :startAt',
    filters.endAt && 'at < :endAt',
  ]);
  return getStatement(
    database,
    `SELECT at, action, details, users.name AS actorName
     FROM audit_entries LEFT JOIN users ON users.id = actorId WHERE ${conditions}
     ORDER BY at DESC, audit_entries.id DESC LIMIT :limit OFFSET :offset`,
  )
    .all({ ...filters, ...range })
    .map((row) => ({ ...row, details: JSON.parse(row.details) }));
}

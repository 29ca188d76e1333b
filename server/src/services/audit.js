import { insertAuditEntry } from '../repositories/auditEntries.js';

/** @param {object | null} actor Null for the command line. */
export function recordAudit({ database, clock }, actor, action, details) {
  const at = clock.getNow().toISOString();
  insertAuditEntry(database, { at, actorId: actor?.id ?? null, action, details });
}

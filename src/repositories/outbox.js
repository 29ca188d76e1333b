import { JSON_LIST } from './sql';
import { getCurrentInstant } from './time';

/**
 * @typedef {object} Operation A row of `outbox`, with `payload` parsed.
 * @property {'create' | 'update' | 'delete' | 'sign'} kind
 * @property {'pending' | 'failed' | 'refused' | 'conflict'} state
 */

/** @returns {Promise<Operation[]>} The operations that match `condition`, in sending order. */
export async function selectOperations({ database }, condition, parameters) {
  const sql = `SELECT * FROM outbox WHERE ${condition} ORDER BY sequence`;
  const rows = await database.selectAll(sql, parameters);
  return rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) }));
}

export function listRecordOperations(store, entityId) {
  return selectOperations(store, 'entityId = ?', [entityId]);
}

/** @returns {Promise<Set<string>>} Those of `recordIds` that have an operation in the outbox. */
export async function listQueuedRecordIds({ database }, recordIds) {
  const sql = `SELECT DISTINCT entityId FROM outbox WHERE entityId IN ${JSON_LIST}`;
  const rows = await database.selectAll(sql, [JSON.stringify(recordIds)]);
  return new Set(rows.map((row) => row.entityId));
}

/** Counts unsynced records, each under the state of its first operation. */
export function countUnsyncedRecords({ database }) {
  return database.selectOne(
    `SELECT count(*) AS totalCount,
       count(*) FILTER (WHERE state = 'pending') AS pendingCount,
       count(*) FILTER (WHERE state IN ('failed', 'refused')) AS failedCount,
       count(*) FILTER (WHERE state = 'conflict') AS conflictCount
     FROM (SELECT state, min(sequence) FROM outbox GROUP BY entityId)`,
  );
}

/** Appends an operation, or inserts it at `sequence`, the position of the one that it replaces. */
export async function enqueueOperation(store, operation) {
  const { entity, entityId, clientId, kind, baseVersion, payload } = operation;
  const { sequence = null, isReplay = 0, proposalNo = null } = operation;
  await store.database.runStatement(
    `INSERT INTO outbox
       (sequence, entity, entityId, clientId, kind, baseVersion, isReplay, proposalNo, payload, id, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      sequence,
      entity,
      entityId,
      clientId,
      kind,
      baseVersion,
      isReplay,
      proposalNo,
      JSON.stringify(payload),
      store.services.crypto.createUuid(),
      getCurrentInstant(store),
    ],
  );
  store.notifyEnqueued();
}

/** Deletes a record's operations, except those that carry a signature. */
export function deleteOperations({ database }, entityId) {
  const sql = "DELETE FROM outbox WHERE entityId = ? AND kind <> 'sign'";
  return database.runStatement(sql, [entityId]);
}

export function hasSigningOperation(operations) {
  return operations.some((operation) => operation.kind === 'sign');
}

/** Returns one operation, at the position of the first, with the effect of all `operations`. */
export function mergeOperations(operations) {
  const [first] = operations;
  if (operations.at(-1).kind === 'delete') return { ...first, kind: 'delete', payload: {} };
  const payload = Object.assign({}, ...operations.map((operation) => operation.payload));
  return { ...first, kind: first.kind === 'create' ? 'create' : 'update', payload };
}

/** Replaces all operations of a record with `operation`, which gets a new id. */
export async function replaceOperations(store, operation) {
  await deleteOperations(store, operation.entityId);
  await enqueueOperation(store, operation);
  const { ownerId } = operation.payload;
  if (operation.kind === 'create' && ownerId) {
    // The server ignores `ownerId` in a create, so a merged reassignment is also sent on its own.
    await enqueueOperation(store, {
      ...operation,
      sequence: null,
      kind: 'update',
      payload: { ownerId },
    });
  }
}

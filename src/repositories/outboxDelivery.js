import { LIMITS } from '@soleira/domain';

import { JSON_LIST } from './sql';

/** A conflict or `out_of_scope` answer to a create shows that the server has the record. */
export const IS_UNDELIVERED_CREATE =
  "kind = 'create' AND state <> 'conflict' AND lastError IS NOT 'out_of_scope'";

/** The record whose absence from the user's scope made the server refuse an operation. */
const MISSING_RECORD_ID = `CASE WHEN lastError = 'not_found' THEN entityId
  WHEN lastError IN ('client_not_found', 'out_of_scope') THEN clientId END`;

/**
 * Lists, without payloads, the first operations that are due at `nowMs` and are not held back by an
 * earlier operation of the same record or by the create of their client.
 */
export function listSendableOperations({ database }, nowMs) {
  return database.selectAll(
    `SELECT id, entityId, isSentAlone, octet_length(payload) AS byteCount
     FROM outbox AS operation
     WHERE state = 'pending' AND nextAttemptAt <= ? AND NOT EXISTS (
       SELECT 1 FROM outbox
       WHERE entityId IN (operation.entityId, operation.clientId) AND sequence < operation.sequence
         AND (state <> 'pending' OR nextAttemptAt > ?)
         AND (entityId = operation.entityId OR ${IS_UNDELIVERED_CREATE}))
     ORDER BY sequence LIMIT ${LIMITS.batchOperationCount}`,
    [nowMs, nowMs],
  );
}

export async function hasUndeliveredCreate({ database }, entityId) {
  const sql = `SELECT 1 FROM outbox WHERE entityId = ? AND ${IS_UNDELIVERED_CREATE}`;
  return (await database.selectOne(sql, [entityId])) !== null;
}

/** @returns {Promise<Set<string>>} Those of `operationIds` that are still in the outbox. */
export async function listQueuedOperationIds({ database }, operationIds) {
  const sql = `SELECT id FROM outbox WHERE id IN ${JSON_LIST}`;
  const rows = await database.selectAll(sql, [JSON.stringify(operationIds)]);
  return new Set(rows.map((row) => row.id));
}

/** Stores the delivery columns of `operations`. Payloads are never modified. */
export async function saveDeliveryStates({ database }, operations) {
  const states = operations.map(({ payload, ...state }) => state);
  await database.runStatement(
    `UPDATE outbox SET state = value ->> 'state', attempts = value ->> 'attempts',
       nextAttemptAt = value ->> 'nextAttemptAt', isSentAlone = value ->> 'isSentAlone',
       lastError = value ->> 'lastError'
     FROM json_each(?) WHERE outbox.sequence = value ->> 'sequence' AND outbox.id = value ->> 'id'`,
    [JSON.stringify(states)],
  );
}

/**
 * Bases each record's remaining operations on the version that the server has just returned. That
 * version belongs to the current epoch, so those operations are no longer replays.
 *
 * @param {{ entityId: string, version: number }[]} versions
 */
export function rebaseOperations({ database }, versions) {
  return database.runStatement(
    `UPDATE outbox SET baseVersion = value ->> 'version', isReplay = 0
     FROM json_each(?) WHERE entityId = value ->> 'entityId'`,
    [JSON.stringify(versions)],
  );
}

/** Returns the earliest retry time after `nowMs`, or null. */
export async function findNextAttemptTime({ database }, nowMs) {
  const sql =
    "SELECT min(nextAttemptAt) AS time FROM outbox WHERE state = 'pending' AND nextAttemptAt > ?";
  return (await database.selectOne(sql, [nowMs])).time;
}

/** Makes the operations whose retry time is later than `timeMs` due at once. */
export function clearBackoffAfter({ database }, timeMs) {
  return database.runStatement('UPDATE outbox SET nextAttemptAt = 0 WHERE nextAttemptAt > ?', [
    timeMs,
  ]);
}

function requeueOperations({ database }, condition, parameters) {
  return database.runStatement(
    `UPDATE outbox SET state = 'pending', attempts = 0, nextAttemptAt = 0, lastError = NULL
     WHERE state IN ('failed', 'refused') AND (${condition})`,
    parameters,
  );
}

/** A refused signed sale and its client's create are included, because the cause may have gone. */
export function requeueUndeliveredOperations(store) {
  return requeueOperations(
    store,
    `state = 'failed' OR kind = 'sign'
     OR (kind = 'create' AND entityId IN (SELECT clientId FROM outbox WHERE kind = 'sign'))`,
  );
}

export function requeueRecordOperations(store, entityId) {
  return requeueOperations(store, 'entityId = ?', [entityId]);
}

export function requeueAllOperations(store) {
  return requeueOperations(store, 'true');
}

/** @returns {Promise<Set<string>>} The records that refused operations need on the server. */
export async function listMissingRecordIds({ database }) {
  const rows = await database.selectAll(
    `SELECT ${MISSING_RECORD_ID} AS recordId FROM outbox WHERE recordId IS NOT NULL`,
  );
  return new Set(rows.map((row) => row.recordId));
}

/** Requeues the operations that were refused because one of `recordIds` was missing. */
export async function requeueDependentOperations(store, recordIds) {
  if (recordIds.length === 0) return;
  await requeueOperations(store, `${MISSING_RECORD_ID} IN ${JSON_LIST}`, [
    JSON.stringify(recordIds),
  ]);
}

import { getClientId } from '@soleira/domain';

import { deleteOperations, listQueuedRecordIds } from './outbox';
import { deleteRow, upsertRecords } from './records';
import { JSON_LIST } from './sql';

const IS_REPLACEABLE = `excluded.version >= stored.version
  AND NOT EXISTS (SELECT 1 FROM outbox WHERE entityId = stored.id)`;

/** @returns {Promise<Map<string, object>>} Server records by id. */
export async function findServerCopies({ database }, ids) {
  const sql = `SELECT id, record FROM server_copies WHERE id IN ${JSON_LIST}`;
  const rows = await database.selectAll(sql, [JSON.stringify(ids)]);
  return new Map(rows.map(({ id, record }) => [id, JSON.parse(record)]));
}

export async function findServerCopy(store, id) {
  return (await findServerCopies(store, [id])).get(id) ?? null;
}

/** @param {{ entity: string, record: object }[]} copies An older version is ignored. */
export async function saveServerCopies({ database }, copies) {
  if (copies.length === 0) return;
  const rows = copies.map(({ entity, record }) => ({
    clientId: getClientId(entity, record),
    record,
  }));
  await database.runStatement(
    `INSERT INTO server_copies (id, clientId, version, record)
     SELECT value ->> '$.record.id', value ->> 'clientId', value ->> '$.record.version', value -> 'record'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET version = excluded.version, record = excluded.record
     WHERE excluded.version >= server_copies.version`,
    [JSON.stringify(rows)],
  );
}

export function deleteUnusedServerCopies({ database }) {
  return database.runStatement(
    'DELETE FROM server_copies WHERE NOT EXISTS (SELECT 1 FROM outbox WHERE entityId = server_copies.id)',
  );
}

/**
 * Stores records from the server. One that has a queued operation keeps its local row, and the
 * server's record is stored beside it.
 *
 * @param {Record<string, object[]>} recordsByEntity
 */
export async function storeServerRecords(store, recordsByEntity) {
  const entries = Object.entries(recordsByEntity);
  for (const [entity, records] of entries)
    await upsertRecords(store, entity, records, IS_REPLACEABLE);

  const ids = entries.flatMap(([, records]) => records.map((record) => record.id));
  const queuedIds = await listQueuedRecordIds(store, ids);
  const copies = entries.flatMap(([entity, records]) =>
    records.filter((record) => queuedIds.has(record.id)).map((record) => ({ entity, record })),
  );
  await saveServerCopies(store, copies);
}

/** Drops a record's operations and restores the server's copy, or deletes a row that has none. */
export async function revertToServerCopy(store, { entity, entityId }) {
  const serverCopy = await findServerCopy(store, entityId);
  if (serverCopy) await upsertRecords(store, entity, [serverCopy]);
  else await deleteRow(store, entity, entityId);
  await deleteOperations(store, entityId);
  await deleteUnusedServerCopies(store);
}

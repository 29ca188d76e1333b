import { decodeRecord, encodeRecord, ENTITIES, listColumns } from '@soleira/domain';

import { AppError } from '@services/errors';

import { JSON_LIST } from './sql';

/** Selects whole records. `clause` is the SQL that follows the table name. */
export async function selectRecords({ database }, entity, clause, parameters) {
  const rows = await database.selectAll(
    `SELECT * FROM ${ENTITIES[entity].table} ${clause}`,
    parameters,
  );
  return rows.map((row) => decodeRecord(entity, row));
}

export function listRecordsByIds(store, entity, ids) {
  return selectRecords(store, entity, `WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
}

/** Returns the record, even if it is a tombstone, or null. */
export async function findRecord(store, entity, id) {
  const [record = null] = await selectRecords(store, entity, 'WHERE id = ?', [id]);
  return record;
}

/** Throws `record_not_found` if the record was deleted or has left the user's scope. */
export async function getRecord(store, entity, id) {
  const record = await findRecord(store, entity, id);
  if (!record || record.deleted)
    throw new AppError('record_not_found', `${entity} ${id} was not found`);
  return record;
}

/**
 * Inserts or replaces `records` with one statement, because each call crosses into native code.
 * An existing row, named `stored`, is replaced only where `updateCondition` holds.
 */
export async function upsertRecords({ database }, entity, records, updateCondition = 'true') {
  if (records.length === 0) return;
  const columns = listColumns(entity);
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  // Without the materialized JSONB, SQLite would process a row's JSON text for each column.
  await database.runStatement(
    `WITH source AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
     INSERT INTO ${ENTITIES[entity].table} AS stored (${columns})
     SELECT ${columns.map((_column, index) => `value ->> '$[${index}]'`)} FROM source WHERE true
     ON CONFLICT (id) DO UPDATE SET ${assignments} WHERE ${updateCondition}`,
    [JSON.stringify(records.map((record) => encodeRecord(entity, record)))],
  );
}

export function deleteRow({ database }, entity, id) {
  return database.runStatement(`DELETE FROM ${ENTITIES[entity].table} WHERE id = ?`, [id]);
}

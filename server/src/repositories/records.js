import {
  decodeRecord,
  encodeRecord,
  ENTITIES,
  ENTITY_NAMES,
  getClientId,
  listColumns,
} from '@soleira/domain';
import { getStatement } from '../database/statements.js';
import { appendChange } from './changeFeed.js';

function buildUpsertSql(entity) {
  const columns = listColumns(entity);
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  return `INSERT INTO ${ENTITIES[entity].table} (${columns}) VALUES (${columns.map(() => '?')})
    ON CONFLICT (id) DO UPDATE SET ${assignments}`;
}

const UPSERT_SQL = Object.fromEntries(ENTITY_NAMES.map((name) => [name, buildUpsertSql(name)]));

export function findRecord(database, entity, id) {
  const row = getStatement(database, `SELECT * FROM ${ENTITIES[entity].table} WHERE id = ?`).get(
    id,
  );
  return row ? decodeRecord(entity, row) : null;
}

/**
 * Stores `record` as its next version and appends it to the change feed. Every write to a synced
 * table goes through this function, inside the caller's transaction.
 */
export function saveRecord(database, entity, record) {
  // V8 is several times slower at adding a property to a spread copy.
  const savedRecord = Object.assign({}, record, { version: (record.version ?? 0) + 1 });
  getStatement(database, UPSERT_SQL[entity]).run(encodeRecord(entity, savedRecord));
  appendChange(database, { entity, entityId: record.id, clientId: getClientId(entity, record) });
  return savedRecord;
}

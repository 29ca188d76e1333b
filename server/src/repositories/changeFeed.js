import { ENTITIES, JSON_FIELDS } from '@soleira/domain';
import { getStatement } from '../database/statements.js';

const OWNER_IDS = '(SELECT value FROM json_each(:ownerIds))';

// Without INDEXED BY, table statistics can make SQLite scan every owner's rows by sequence.
const FEED_BY_OWNER = 'change_feed AS feed INDEXED BY change_feed_by_owner';

const PAGE_CONDITION = `feed.ownerId IN ${OWNER_IDS}
  AND feed.sequence > :afterSequence AND feed.sequence <= :lastSequence`;

function bindPage({ ownerIds, afterSequence, lastSequence }) {
  return { ownerIds: JSON.stringify(ownerIds), afterSequence, lastSequence };
}

function buildJsonProperty(field) {
  if (field === 'deleted') return `'deleted', json(iif(record.deleted, 'true', 'false'))`;
  return `'${field}', ${JSON_FIELDS.includes(field) ? `json(record.${field})` : `record.${field}`}`;
}

export function appendChange(database, { entity, entityId, clientId }) {
  getStatement(
    database,
    `INSERT OR REPLACE INTO change_feed (ownerId, clientId, entity, entityId)
     SELECT ownerId, id, :entity, :entityId FROM clients WHERE id = :clientId`,
  ).run({ entity, entityId, clientId });
}

/** Appends all of a client's records for the new owner, and a removal for the former owner. */
export function transferChanges(database, transfer) {
  const statements = [
    `INSERT OR REPLACE INTO change_feed (ownerId, clientId, entity, entityId)
     SELECT :newOwnerId, clientId, entity, entityId FROM change_feed
     WHERE clientId = :clientId AND entity <> 'removal' ORDER BY sequence`,
    `DELETE FROM change_feed WHERE clientId = :clientId
     AND +ownerId = iif(entity = 'removal', :newOwnerId, :formerOwnerId)`,
    `INSERT OR REPLACE INTO change_feed (ownerId, clientId, entity, entityId)
     VALUES (:formerOwnerId, :clientId, 'removal', :clientId)`,
  ];
  for (const sql of statements) getStatement(database, sql).run(transfer);
}

/** SQLite sorts only `limit` rows, and leaves an owner's index range at its first row past them. */
export function listChanges(database, { ownerIds, afterSequence, limit }) {
  // Without the unary plus, SQLite compiles the statement again whenever `limit` is bound.
  return getStatement(
    database,
    `SELECT sequence, entity FROM ${FEED_BY_OWNER}
     WHERE ownerId IN ${OWNER_IDS} AND sequence > :afterSequence ORDER BY sequence LIMIT +:limit`,
  ).all({ ownerIds: JSON.stringify(ownerIds), afterSequence, limit });
}

/** Returns a page's records of one entity as JSON text, built in SQLite to avoid row objects. */
export function selectPageJson(database, page, { entity, fields }) {
  return getStatement(
    database,
    `SELECT json_group_array(json_object(${fields.map(buildJsonProperty)}))
     FROM ${FEED_BY_OWNER} CROSS JOIN ${ENTITIES[entity].table} AS record
     WHERE ${PAGE_CONDITION} AND feed.entity = '${entity}' AND record.id = feed.entityId`,
  )
    .pluck()
    .get(bindPage(page));
}

/** A client that moved between two of `page.ownerIds` is still visible, and is not listed. */
export function listRemovedClientIds(database, page) {
  return getStatement(
    database,
    `SELECT DISTINCT feed.clientId FROM ${FEED_BY_OWNER} CROSS JOIN clients
     WHERE ${PAGE_CONDITION} AND feed.entity = 'removal'
       AND clients.id = feed.clientId AND clients.ownerId NOT IN ${OWNER_IDS}`,
  )
    .pluck()
    .all(bindPage(page));
}

// Deletes the records that have left the user's scope. Queued operations are never deleted here.
import { ENTITIES } from '@soleira/domain';

import { JSON_LIST } from './sql';

const RECORD_TABLES = Object.values(ENTITIES).map(({ table }) => table);
const CHILD_TABLES = RECORD_TABLES.filter((table) => table !== 'clients');

const UNCONFIRMED_IDS = '(SELECT id FROM unconfirmed_records)';
const HAS_NO_OPERATION = 'id NOT IN (SELECT entityId FROM outbox)';

const DELETE_ORPHANED_DOCUMENTS = `DELETE FROM sale_documents
  WHERE contentHash NOT IN (SELECT contentHash FROM sales WHERE contentHash IS NOT NULL)
    AND contentHash NOT IN (SELECT contentHash FROM unconfirmed_contracts)`;

function runStatements({ database }, statements) {
  return database.runScript(statements.join(';\n'));
}

export async function removeClients({ database }, clientIds) {
  if (clientIds.length === 0) return;
  const statements = [
    `DELETE FROM clients WHERE id IN ${JSON_LIST}`,
    ...[...CHILD_TABLES, 'server_copies', 'form_drafts'].map(
      (table) => `DELETE FROM ${table} WHERE clientId IN ${JSON_LIST}`,
    ),
    // A conflict cannot be shown without its server copy. Resending it yields the current answer.
    `UPDATE outbox SET state = 'pending' WHERE state = 'conflict' AND clientId IN ${JSON_LIST}`,
  ];
  for (const sql of statements) await database.runStatement(sql, [JSON.stringify(clientIds)]);
  await database.runStatement(DELETE_ORPHANED_DOCUMENTS);
}

export function markAllRecordsUnconfirmed(store) {
  return runStatements(
    store,
    RECORD_TABLES.map(
      (table) => `INSERT OR IGNORE INTO unconfirmed_records SELECT id FROM ${table}`,
    ),
  );
}

export async function hasUnconfirmedRecords({ database }) {
  return (await database.selectOne('SELECT 1 FROM unconfirmed_records LIMIT 1')) !== null;
}

export function confirmRecords({ database }, ids) {
  const sql = `DELETE FROM unconfirmed_records WHERE id IN ${JSON_LIST}`;
  return database.runStatement(sql, [JSON.stringify(ids)]);
}

/**
 * Deletes what a full pull did not deliver. A record with a queued operation stays, still
 * unconfirmed, so that a later pull deletes it if the server has not delivered it by then.
 */
export function deleteUnconfirmedRecords(store) {
  return runStatements(store, [
    ...CHILD_TABLES.map(
      (table) => `DELETE FROM ${table}
        WHERE (id IN ${UNCONFIRMED_IDS} OR clientId IN ${UNCONFIRMED_IDS}) AND ${HAS_NO_OPERATION}`,
    ),
    `DELETE FROM clients WHERE id IN ${UNCONFIRMED_IDS} AND ${HAS_NO_OPERATION}`,
    `DELETE FROM server_copies WHERE id IN ${UNCONFIRMED_IDS}`,
    'DELETE FROM form_drafts WHERE clientId IS NOT NULL AND clientId NOT IN (SELECT id FROM clients)',
    DELETE_ORPHANED_DOCUMENTS,
    `DELETE FROM unconfirmed_records WHERE ${HAS_NO_OPERATION} AND id NOT IN (SELECT clientId FROM outbox)`,
  ]);
}

/** After a server restore, no stored version or server copy is meaningful. */
export function resetVersions(store) {
  return runStatements(store, [
    ...RECORD_TABLES.map((table) => `UPDATE ${table} SET version = 0`),
    'DELETE FROM server_copies',
  ]);
}

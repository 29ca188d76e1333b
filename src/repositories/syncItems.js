// Describes the outbox for the Sync center: one item for each record, in its first operation's state.
import { CLIENT_FIELDS, DEPENDENT_FIELDS, pickChangedFields, pickFields } from '@soleira/domain';

import { hasSigningOperation, listRecordOperations, mergeOperations } from './outbox';
import { IS_UNDELIVERED_CREATE } from './outboxDelivery';
import { findRecord } from './records';
import { findServerCopy } from './serverCopies';
import { RESUBMITTABLE_ERRORS } from './signedSales';
import { listDiscardedOperations } from './syncResolution';

const COMPARED_FIELDS_BY_ENTITY = {
  client: [...CLIENT_FIELDS, 'ownerId'],
  dependent: DEPENDENT_FIELDS,
  sale: ['status', 'planName', 'beneficiaryIds', 'monthlyTotalCents', 'startDate', 'paymentDay'],
};

/** The refusals that an edit of the record can resolve. */
const CORRECTABLE_ERRORS = [
  'invalid_payload',
  'invalid_request',
  'payload_too_large',
  'invalid_owner',
];

const CLIENT_CREATE = `FROM outbox
  WHERE entityId = operation.clientId AND sequence < operation.sequence AND ${IS_UNDELIVERED_CREATE}`;

/** Payload fields are extracted in SQL, so that no signature crosses into JavaScript. */
function selectItemRows({ database }, { limit, offset }) {
  return database.selectAll(
    `WITH page AS (
       SELECT min(sequence) AS sequence,
         CASE state WHEN 'conflict' THEN 0 WHEN 'pending' THEN 2 ELSE 1 END AS priority
       FROM outbox GROUP BY entityId ORDER BY priority, sequence LIMIT ? OFFSET ?)
     SELECT entityId AS id, entity, clientId, state, attempts, lastError,
       coalesce(
         (SELECT kind FROM outbox WHERE entityId = operation.entityId AND kind = 'delete'), kind
       ) AS kind,
       max(nextAttemptAt, coalesce((SELECT nextAttemptAt ${CLIENT_CREATE}), 0)) AS nextAttemptAt,
       EXISTS (SELECT 1 ${CLIENT_CREATE} AND state <> 'pending') AS isBlockedByClient,
       coalesce(
         (SELECT name FROM clients WHERE id = operation.clientId),
         iif(entity = 'client', payload ->> 'name', payload ->> 'snapshot' ->> '$.holder.name')
       ) AS clientName,
       iif(entity = 'dependent',
         coalesce((SELECT name FROM dependents WHERE id = operation.entityId), payload ->> 'name'), NULL
       ) AS dependentName,
       (SELECT status FROM sales WHERE id = operation.entityId) AS saleStatus,
       iif(entity = 'client', payload ->> 'ownerId', NULL) AS newOwnerId,
       iif(entity = 'historyEntry', payload ->> 'type', NULL) AS type,
       iif(entity = 'historyEntry', payload ->> 'outcome', NULL) AS outcome
     FROM page CROSS JOIN outbox AS operation USING (sequence)
     ORDER BY priority, sequence`,
    [limit, offset],
  );
}

async function getContract(store, { id, state, lastError }) {
  const contract = await store.database.selectOne(
    `SELECT payload ->> 'planName' AS planName, payload ->> 'signedAt' AS signedAt,
       payload ->> 'monthlyTotalCents' AS monthlyTotalCents
     FROM outbox WHERE entityId = ? AND kind = 'sign'`,
    [id],
  );
  return (
    contract && {
      ...contract,
      serverStatus: (await findServerCopy(store, id))?.status,
      isResubmittable: state !== 'failed' && RESUBMITTABLE_ERRORS.includes(lastError),
    }
  );
}

/**
 * Splits the differing fields into `disputedFields`, which were changed on this phone, and
 * `serverOnlyFields`, which take the server's value whichever side the user chooses.
 */
async function getConflict(store, { id, entity }) {
  const operations = await listRecordOperations(store, id);
  const payload = operations.length > 0 ? mergeOperations(operations).payload : {};
  const localRecord = { ...(await findRecord(store, entity, id)), ...payload };
  const serverRecord = await findServerCopy(store, id);
  const comparedValues = pickFields(localRecord, COMPARED_FIELDS_BY_ENTITY[entity] ?? []);
  const fields = serverRecord ? Object.keys(pickChangedFields(serverRecord, comparedValues)) : [];
  return {
    localRecord,
    serverRecord,
    disputedFields: fields.filter((field) => field in payload),
    serverOnlyFields: fields.filter((field) => !(field in payload)),
  };
}

async function isCorrectable(store, { id, entity, clientId, state, lastError }) {
  if (state !== 'refused' || !CORRECTABLE_ERRORS.includes(lastError)) return false;
  if (!(entity in COMPARED_FIELDS_BY_ENTITY)) return false;
  const records = [
    await findRecord(store, entity, id),
    await findRecord(store, 'client', clientId),
  ];
  return records.every((record) => record !== null && !record.deleted);
}

async function addDetails(store, item) {
  if (item.state === 'pending') return { ...item, isBlockedByClient: item.isBlockedByClient === 1 };
  if (item.kind === 'sign') return { ...item, contract: await getContract(store, item) };
  if (item.state === 'conflict') return { ...item, conflict: await getConflict(store, item) };
  return { ...item, isCorrectable: await isCorrectable(store, item) };
}

/** Returns a page of unsynced records: conflicts, then failures, then the queue in sending order. */
export async function listSyncItems(store, page) {
  const rows = await selectItemRows(store, page);
  return Promise.all(rows.map((row) => addDetails(store, row)));
}

/** Counts, by entity, the other records that would be discarded together with `entityId`. */
export async function previewDiscard(store, entityId) {
  const operations = await listDiscardedOperations(store, entityId);
  const entitiesById = new Map(
    operations.map((operation) => [operation.entityId, operation.entity]),
  );
  entitiesById.delete(entityId);
  const countsByEntity = {};
  for (const entity of entitiesById.values()) {
    countsByEntity[entity] = (countsByEntity[entity] ?? 0) + 1;
  }
  return { isProtected: hasSigningOperation(operations), countsByEntity };
}

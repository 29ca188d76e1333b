import { ENTITY_NAMES } from '@soleira/domain';

import { archiveOperations } from '@repositories/acknowledgedOperations';
import {
  hasUndeliveredCreate,
  listQueuedOperationIds,
  rebaseOperations,
  saveDeliveryStates,
} from '@repositories/outboxDelivery';
import { listRecordsByIds } from '@repositories/records';
import {
  deleteUnusedServerCopies,
  findServerCopies,
  storeServerRecords,
} from '@repositories/serverCopies';

import { applyConflict } from './conflicts';

/** Returns what the server holds after it accepted `operation` on top of `record`. */
function buildAcceptedRecord(record, { operation, result }) {
  if (record.version >= result.version) return record;
  const { kind, payload } = operation;
  const submission = kind === 'sign' && {
    status: 'submitted',
    proposalNo: result.proposalNo,
    snapshot: null,
  };
  return {
    ...record,
    ...payload,
    ...submission,
    deleted: kind === 'delete',
    version: result.version,
  };
}

async function buildAcceptedRecords(store, outcomes) {
  const outcomesById = new Map(outcomes.map((outcome) => [outcome.operation.entityId, outcome]));
  const recordIds = [...outcomesById.keys()];
  const serverCopies = await findServerCopies(store, recordIds);
  const recordsByEntity = {};
  for (const entity of ENTITY_NAMES) {
    const ids = recordIds.filter((id) => outcomesById.get(id).operation.entity === entity);
    if (ids.length === 0) continue;
    // A record that has left the user's scope has no row, and must not get one.
    const rows = await listRecordsByIds(store, entity, ids);
    recordsByEntity[entity] = rows.map((row) =>
      buildAcceptedRecord(serverCopies.get(row.id) ?? row, outcomesById.get(row.id)),
    );
  }
  return recordsByEntity;
}

async function applyAcknowledgements(store, outcomes) {
  const acknowledgements = outcomes.map(({ operation: { sequence, entityId }, result }) => ({
    sequence,
    entityId,
    version: result.version,
    proposalNo: result.proposalNo,
  }));
  await archiveOperations(store, acknowledgements);
  await rebaseOperations(store, acknowledgements);
  await storeServerRecords(store, await buildAcceptedRecords(store, outcomes));
  await deleteUnusedServerCopies(store);
}

async function applyRefusal(store, { operation, result }) {
  // A child that was sent in the same batch as its client's refused create waits for that create.
  const isWaitingForClient =
    result.code === 'client_not_found' &&
    operation.entity !== 'client' &&
    (await hasUndeliveredCreate(store, operation.clientId));
  if (isWaitingForClient) return;
  await saveDeliveryStates(store, [{ ...operation, state: 'refused', lastError: result.code }]);
}

/** Applies the server's `results` for `batch`, inside the caller's transaction. */
export async function applyResults(store, batch, results) {
  // Signing a sale removes its other operations, even those in flight.
  const queuedIds = await listQueuedOperationIds(
    store,
    batch.map((operation) => operation.id),
  );
  const outcomes = batch
    .map((operation, index) => ({ operation, result: results[index] }))
    .filter(({ operation }) => queuedIds.has(operation.id));
  const filterByStatus = (status) => outcomes.filter(({ result }) => result.status === status);

  await applyAcknowledgements(store, filterByStatus('ok'));
  for (const outcome of filterByStatus('conflict')) await applyConflict(store, outcome);
  for (const outcome of filterByStatus('error')) await applyRefusal(store, outcome);
}

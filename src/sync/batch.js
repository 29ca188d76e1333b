import { selectOperations } from '@repositories/outbox';
import { listSendableOperations } from '@repositories/outboxDelivery';
import { JSON_LIST } from '@repositories/sql';

const MAX_BATCH_BYTES = 1_000_000;
const ENVELOPE_BYTES = 256;

/** A batch ends before a record's second operation, whose `baseVersion` the first one sets. */
function selectBatchIds(candidates) {
  const batch = [];
  let byteCount = 0;
  for (const candidate of candidates) {
    byteCount += candidate.byteCount + ENVELOPE_BYTES;
    const startsNewBatch =
      byteCount > MAX_BATCH_BYTES ||
      candidate.isSentAlone ||
      batch.some(({ entityId, isSentAlone }) => isSentAlone || entityId === candidate.entityId);
    if (startsNewBatch && batch.length > 0) break;
    batch.push(candidate);
  }
  return batch.map((operation) => operation.id);
}

/** Returns the next operations to send, or an empty array when none is due at `nowMs`. */
export async function loadNextBatch(store, nowMs) {
  const operationIds = selectBatchIds(await listSendableOperations(store, nowMs));
  if (operationIds.length === 0) return [];
  return selectOperations(store, `id IN ${JSON_LIST}`, [JSON.stringify(operationIds)]);
}

/** @returns {import('@services/api/schema').components['schemas']['Operation']} */
export function toWireOperation(operation) {
  const { id, entity, entityId, kind, baseVersion, payload, isReplay, proposalNo } = operation;
  return {
    id,
    entity,
    entityId,
    op: kind === 'delete' ? 'delete' : 'upsert',
    baseVersion,
    payload: proposalNo ? { ...payload, proposalNo } : payload,
    ...(isReplay && { isReplay: true }),
  };
}

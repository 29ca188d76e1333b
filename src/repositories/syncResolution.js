// The user's choices in the Sync center. Each applies to all operations of one record.
import { AppError } from '@services/errors';

import {
  hasSigningOperation,
  listRecordOperations,
  mergeOperations,
  replaceOperations,
  selectOperations,
} from './outbox';
import { requeueAllOperations, requeueRecordOperations } from './outboxDelivery';
import { upsertRecords } from './records';
import { findServerCopy, revertToServerCopy } from './serverCopies';
import { runTransaction } from './transaction';

export async function retryRecord(store, entityId) {
  await runTransaction(store, (store) => requeueRecordOperations(store, entityId));
  store.notifyEnqueued();
}

export async function retryAllRecords(store) {
  await runTransaction(store, requeueAllOperations);
  store.notifyEnqueued();
}

/** Lists the operations that `discardChanges` drops. A new client takes its records with it. */
export async function listDiscardedOperations(store, entityId) {
  const operations = await listRecordOperations(store, entityId);
  const [first] = operations;
  if (first?.entity !== 'client' || first.kind !== 'create') return operations;
  const isOnServer = first.lastError === 'out_of_scope' || (await findServerCopy(store, entityId));
  return isOnServer ? operations : selectOperations(store, 'clientId = ?', [entityId]);
}

/** Serves "Discard" and "Take server". It never drops a signed sale or its client's create. */
export function discardChanges(store, entityId) {
  return runTransaction(store, async (store) => {
    const operations = await listDiscardedOperations(store, entityId);
    if (hasSigningOperation(operations)) {
      throw new AppError('signed_sale_protected', `record ${entityId} is needed by a signed sale`);
    }
    if (operations[0]?.state === 'pending') {
      throw new AppError('sync_in_progress', `record ${entityId} may be in flight`);
    }
    const operationsByRecord = new Map(
      operations.map((operation) => [operation.entityId, operation]),
    );
    for (const operation of operationsByRecord.values()) await revertToServerCopy(store, operation);
    // The dropped operations may have held others back.
    store.notifyEnqueued();
  });
}

/**
 * Serves "Keep mine": resends the fields changed on this phone.
 *
 * @param {number} conflict.serverVersion The version that the user saw. A newer one conflicts again.
 */
export function keepLocalChanges(store, { entityId, serverVersion }) {
  return runTransaction(store, async (store) => {
    const operations = await listRecordOperations(store, entityId);
    if (operations[0]?.state !== 'conflict' || operations[0].kind === 'sign') return;
    const merged = mergeOperations(operations);
    const serverCopy = await findServerCopy(store, entityId);
    if (!serverCopy) {
      await replaceOperations(store, merged);
      return;
    }
    const deleted = merged.kind === 'delete';
    await upsertRecords(store, merged.entity, [{ ...serverCopy, ...merged.payload, deleted }]);
    await replaceOperations(store, {
      ...merged,
      kind: deleted ? 'delete' : 'update',
      baseVersion: serverVersion,
      isReplay: 0,
    });
  });
}

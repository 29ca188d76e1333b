import { isSaleEditable, pickChangedFields } from '@soleira/domain';

import { archiveOperations } from '@repositories/acknowledgedOperations';
import { listRecordOperations, mergeOperations } from '@repositories/outbox';
import { saveDeliveryStates } from '@repositories/outboxDelivery';
import { upsertRecords } from '@repositories/records';
import { revertToServerCopy, saveServerCopies } from '@repositories/serverCopies';

/** The sale's status has moved on the server, where it wins over any unsigned change. */
function isStatusConflict({ entity, payload }, serverRecord) {
  if (entity !== 'sale') return false;
  const { status } = serverRecord;
  return !isSaleEditable(status) || (status !== 'draft' && (payload.status ?? status) !== status);
}

/** The server already has the values that this phone is sending, so there is nothing to choose. */
function isAlreadyApplied({ kind, payload }, serverRecord) {
  if (kind === 'delete' || serverRecord.deleted) return kind === 'delete' && serverRecord.deleted;
  const { createdAt, ...values } = payload;
  return Object.keys(pickChangedFields(serverRecord, values)).length === 0;
}

export async function applyConflict(store, { operation, result: { serverRecord } }) {
  const { entity, entityId, kind } = operation;
  await saveServerCopies(store, [{ entity, record: serverRecord }]);
  await saveDeliveryStates(store, [{ ...operation, state: 'conflict', lastError: null }]);
  if (kind === 'sign') {
    // The sale shows the server's status. The signed contract stays in the operation's payload.
    await upsertRecords(store, entity, [serverRecord]);
    return;
  }
  const operations = await listRecordOperations(store, entityId);
  const localChange = mergeOperations(operations);
  if (isAlreadyApplied(localChange, serverRecord)) {
    // A restore can undo the other user's identical change, so these stay available for replay.
    await archiveOperations(
      store,
      operations.map(({ sequence }) => ({ sequence })),
    );
    await revertToServerCopy(store, operation);
  } else if (isStatusConflict(localChange, serverRecord)) {
    await revertToServerCopy(store, operation);
  }
}

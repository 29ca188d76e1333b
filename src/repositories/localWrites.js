// Every change by the user goes through this module, which commits the row and its operation together.
import { getClientId, hasErrors } from '@soleira/domain';

import { AppError } from '@services/errors';

import {
  enqueueOperation,
  hasSigningOperation,
  listRecordOperations,
  mergeOperations,
  replaceOperations,
} from './outbox';
import { getRecord, upsertRecords } from './records';
import { saveServerCopies } from './serverCopies';
import { discardChanges } from './syncResolution';
import { getCurrentInstant } from './time';
import { runTransaction } from './transaction';

export function assertValid(fieldErrors) {
  if (!hasErrors(fieldErrors)) return;
  throw new AppError('invalid_payload', `invalid fields: ${JSON.stringify(fieldErrors)}`, {
    fieldErrors,
  });
}

/** The row can show the server's unsigned copy while the signature is still in the outbox. */
export function assertUnsigned(recordId, queuedOperations) {
  if (hasSigningOperation(queuedOperations)) {
    throw new AppError('sale_read_only', `sale ${recordId} is already signed`);
  }
}

/** A change to a record whose operation was refused is a correction, and replaces that operation. */
async function enqueueChange(store, entity, record, { kind, payload }) {
  const clientId = getClientId(entity, record);
  const operation = {
    entity,
    entityId: record.id,
    clientId,
    kind,
    baseVersion: record.version,
    payload,
  };
  const queuedOperations = await listRecordOperations(store, record.id);
  assertUnsigned(record.id, queuedOperations);
  const [firstOperation] = queuedOperations;
  if (!firstOperation) await saveServerCopies(store, [{ entity, record }]);

  if (firstOperation?.state !== 'refused') {
    await enqueueOperation(store, operation);
  } else if (firstOperation.kind === 'create' && kind === 'delete') {
    await discardChanges(store, record.id);
  } else {
    await replaceOperations(store, mergeOperations([...queuedOperations, operation]));
  }
}

export function createRecord(store, entity, fields) {
  return runTransaction(store, async (store) => {
    if (entity !== 'client') await getRecord(store, 'client', fields.clientId);
    const { user, services } = store;
    const createdAt = getCurrentInstant(store);
    const payload = { ...fields, createdAt };
    const record = {
      ...payload,
      id: services.crypto.createUuid(),
      ownerId: user.id,
      authorId: user.id,
      authorName: user.name,
      updatedAt: createdAt,
      version: 0,
    };
    const clientId = getClientId(entity, record);
    await upsertRecords(store, entity, [record]);
    await enqueueOperation(store, {
      entity,
      entityId: record.id,
      clientId,
      kind: 'create',
      baseVersion: 0,
      payload,
    });
    return getRecord(store, entity, record.id);
  });
}

/** @param {object} changes Only the fields that the user changed. */
export function updateRecord(store, entity, id, changes) {
  return runTransaction(store, async (store) => {
    const record = await getRecord(store, entity, id);
    if (Object.keys(changes).length === 0) return record;
    const updatedRecord = { ...record, ...changes, updatedAt: getCurrentInstant(store) };
    await upsertRecords(store, entity, [updatedRecord]);
    await enqueueChange(store, entity, record, { kind: 'update', payload: changes });
    return updatedRecord;
  });
}

export function deleteRecord(store, entity, id) {
  return runTransaction(store, async (store) => {
    const record = await getRecord(store, entity, id);
    await upsertRecords(store, entity, [{ ...record, deleted: true }]);
    await enqueueChange(store, entity, record, { kind: 'delete', payload: {} });
  });
}

import {
  HISTORY_ENTRY_FIELDS,
  SIMULATION_FIELDS,
  validateHistoryEntry,
  validateSimulation,
} from '@soleira/domain';
import { ApiError, ConflictError } from '../../errors.js';
import { findRecord, saveRecord } from '../../repositories/records.js';
import { assertValid } from '../validation.js';
import { assertUpsert, getCreatedAt, mergePayload } from './operations.js';
import { assertPhoneStatus } from './saleOperations.js';

function insertRecord(database, { operation, existing, client }, values) {
  if (existing) throw new ConflictError(existing);
  const record = { ...values, id: operation.entityId, clientId: client.id };
  return saveRecord(database, operation.entity, record);
}

export function applySimulationOperation({ database, clock }, _user, target) {
  assertUpsert(target);
  const values = mergePayload(target, SIMULATION_FIELDS);
  assertValid(validateSimulation(values));
  return insertRecord(database, target, { ...values, createdAt: getCreatedAt(clock, target) });
}

export function applyHistoryEntryOperation({ database }, user, target) {
  assertUpsert(target);
  const values = mergePayload(target, HISTORY_ENTRY_FIELDS);
  assertValid(validateHistoryEntry(values));
  if (values.type === 'status_change') assertPhoneStatus(values.outcome);
  const sale = values.saleId && findRecord(database, 'sale', values.saleId);
  if (sale && sale.clientId !== target.client.id) {
    throw new ApiError('invalid_payload', `saleId ${sale.id} belongs to another client`);
  }
  const author = { authorId: user.id, authorName: user.name };
  return insertRecord(database, target, { ...values, ...author, text: values.text ?? '' });
}

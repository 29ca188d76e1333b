import {
  CLIENT_FIELDS,
  DEPENDENT_FIELDS,
  LIMITS,
  validateClient,
  validateDependent,
} from '@soleira/domain';
import { ApiError } from '../../errors.js';
import { countDependents } from '../../repositories/clients.js';
import { saveRecord } from '../../repositories/records.js';
import { hasSignedSale } from '../../repositories/sales.js';
import { updateClient } from '../clients.js';
import { assertValidPerson } from '../validation.js';
import {
  assertBaseVersion,
  assertTargetExists,
  getBaseVersion,
  getCreatedAt,
  mergePayload,
} from './operations.js';

function saveTombstone({ database, clock }, target) {
  assertBaseVersion(target);
  const updatedAt = clock.getNow().toISOString();
  return saveRecord(database, target.operation.entity, {
    ...target.existing,
    deleted: true,
    updatedAt,
  });
}

function createClient({ database, clock }, user, target) {
  const values = mergePayload(target, CLIENT_FIELDS);
  assertValidPerson(clock, validateClient, values);
  return saveRecord(database, 'client', {
    id: target.operation.entityId,
    ...values,
    ownerId: user.id,
    createdAt: getCreatedAt(clock, target),
    updatedAt: clock.getNow().toISOString(),
    deleted: false,
  });
}

function deleteClient(context, target) {
  const clientId = target.existing.id;
  if (hasSignedSale(context.database, clientId)) {
    throw new ApiError('client_has_signed_sale', `client ${clientId} has a signed sale`);
  }
  return saveTombstone(context, target);
}

export function applyClientOperation(context, user, target) {
  const { operation, existing } = target;
  assertTargetExists(target);
  if (!existing) return createClient(context, user, target);
  if (operation.op === 'delete') return deleteClient(context, target);
  return updateClient(context, user, {
    clientId: existing.id,
    baseVersion: getBaseVersion(operation),
    changes: operation.payload,
  });
}

export function applyDependentOperation(context, _user, target) {
  const { database, clock } = context;
  const { operation, existing, client } = target;
  assertTargetExists(target);
  if (operation.op === 'delete') return saveTombstone(context, target);

  const values = mergePayload(target, DEPENDENT_FIELDS);
  assertValidPerson(clock, validateDependent, values);
  assertBaseVersion(target);
  const addsDependent = !existing || existing.deleted;
  if (addsDependent && countDependents(database, client.id) >= LIMITS.dependentCount) {
    throw new ApiError(
      'dependent_limit',
      `client ${client.id} has reached the limit of ${LIMITS.dependentCount} dependents`,
    );
  }
  return saveRecord(database, 'dependent', {
    ...existing,
    ...values,
    id: operation.entityId,
    clientId: client.id,
    updatedAt: clock.getNow().toISOString(),
    deleted: false,
  });
}

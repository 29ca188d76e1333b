import { checkUuid, collectErrors, getClientId } from '@soleira/domain';
import { runInTransaction } from '../../database/statements.js';
import { ApiError, ConflictError } from '../../errors.js';
import { findReceipt, insertReceipt } from '../../repositories/receipts.js';
import { findRecord } from '../../repositories/records.js';
import { wasClientInScope } from '../../repositories/scopeHistory.js';
import { canSeeOwner, pickVisibleFields } from '../scope.js';
import { assertValid } from '../validation.js';
import { applyClientOperation, applyDependentOperation } from './peopleOperations.js';
import { applyHistoryEntryOperation, applySimulationOperation } from './insertOnlyOperations.js';
import { readPayload } from './payload.js';
import { applySaleOperation } from './saleOperations.js';
import { recordSyncTime } from './syncTime.js';

/** Each handler validates the payload, checks the version, and returns the saved record. */
const HANDLERS = {
  client: applyClientOperation,
  dependent: applyDependentOperation,
  simulation: applySimulationOperation,
  sale: applySaleOperation,
  historyEntry: applyHistoryEntryOperation,
};

function createScopeError({ entity, entityId }) {
  return new ApiError('out_of_scope', `${entity} ${entityId} is outside the caller's scope`);
}

/** Returns the client that `operation` belongs to, or null if the operation creates it. */
function findTargetClient(database, operation, existing) {
  if (operation.entity === 'client') return existing;
  const clientId = getClientId(operation.entity, existing ?? operation.payload);
  assertValid(collectErrors({ clientId: checkUuid(clientId) }));
  const client = findRecord(database, 'client', clientId);
  if (!client) throw new ApiError('client_not_found', `clientId ${clientId} was not found`);
  return client;
}

/** Work done offline for a client that has since left the user's scope is still accepted. */
function isAllowedAfterReassignment(database, user, { operation, existing, client }) {
  const editsPerson = existing && ['client', 'dependent'].includes(operation.entity);
  return !editsPerson && wasClientInScope(database, { userId: user.id, clientId: client.id });
}

function applyOperation(context, user, operation) {
  const { database } = context;
  const { id: opId, entity, entityId } = operation;
  const existing = findRecord(database, entity, entityId);
  const client = findTargetClient(database, operation, existing);
  const isInScope = !client || canSeeOwner(database, user, client.ownerId);
  const target = { operation, existing, client, isInScope };
  if (!isInScope && !isAllowedAfterReassignment(database, user, target)) {
    throw createScopeError(operation);
  }
  try {
    const { version, proposalNo } = runInTransaction(database, () =>
      HANDLERS[entity](context, user, target),
    );
    return { opId, status: 'ok', version, ...(proposalNo && { proposalNo }) };
  } catch (error) {
    if (!(error instanceof ConflictError)) throw error;
    if (!isInScope) throw createScopeError(operation);
    const serverRecord = pickVisibleFields(user, entity, error.serverRecord);
    return { opId, status: 'conflict', serverRecord };
  }
}

function processOperation(context, user, operation) {
  const receipt = findReceipt(context.database, user.id, operation.id);
  if (receipt) return receipt;
  try {
    const result = applyOperation(context, user, { ...operation, payload: readPayload(operation) });
    if (result.status === 'ok') insertReceipt(context.database, user.id, result);
    return result;
  } catch (error) {
    // Any other error, such as a full disk, rolls back the batch and the phone retries it.
    if (!(error instanceof ApiError)) throw error;
    return { opId: operation.id, status: 'error', code: error.code, message: error.message };
  }
}

/** Applies a batch in one transaction, and returns one result for each operation, in order. */
export function pushOperations(context, user, operations) {
  return runInTransaction(context.database, () => {
    recordSyncTime(context, user);
    return operations.map((operation) => processOperation(context, user, operation));
  });
}

import { CLIENT_FIELDS, pickFields, validateClient } from '@soleira/domain';
import { runInTransaction } from '../database/statements.js';
import { ApiError, ConflictError } from '../errors.js';
import { transferChanges } from '../repositories/changeFeed.js';
import { findRecord, saveRecord } from '../repositories/records.js';
import { findUserById } from '../repositories/users.js';
import { recordAudit } from './audit.js';
import { canSeeOwner } from './scope.js';
import { assertValidPerson } from './validation.js';

function assertCanReassign(database, user, ownerId) {
  if (user.role === 'rep') throw new ApiError('forbidden', 'role rep cannot change ownerId');
  const owner = typeof ownerId === 'string' ? findUserById(database, ownerId) : null;
  if (!owner?.active || owner.role === 'admin' || !canSeeOwner(database, user, ownerId)) {
    throw new ApiError('invalid_owner', "ownerId must be an active member of the caller's team");
  }
}

function transferClient(context, user, client, newOwnerId) {
  const transfer = { clientId: client.id, formerOwnerId: client.ownerId, newOwnerId };
  transferChanges(context.database, transfer);
  recordAudit(context, user, 'client_reassigned', { ...transfer, clientName: client.name });
}

/**
 * Applies `changes` to a client in the user's scope. A changed `ownerId` reassigns the client, and
 * an update of a deleted client restores it.
 *
 * @throws {ConflictError} If the client's version is not `baseVersion`.
 */
export function updateClient(context, user, { clientId, baseVersion, changes }) {
  const { database, clock } = context;
  return runInTransaction(database, () => {
    const client = findRecord(database, 'client', clientId);
    const values = pickFields({ ...client, ...changes }, [...CLIENT_FIELDS, 'ownerId']);
    const isReassignment = values.ownerId !== client.ownerId;
    if (isReassignment) assertCanReassign(database, user, values.ownerId);
    assertValidPerson(clock, validateClient, values);
    if (baseVersion !== client.version) throw new ConflictError(client);

    if (isReassignment) transferClient(context, user, client, values.ownerId);
    const updatedAt = clock.getNow().toISOString();
    return saveRecord(database, 'client', { ...client, ...values, deleted: false, updatedAt });
  });
}

import { canTransition, isSaleEditable, SALE_FIELDS, validateSale } from '@soleira/domain';
import { ApiError, ConflictError } from '../../errors.js';
import { saveRecord } from '../../repositories/records.js';
import { assertValid } from '../validation.js';
import {
  assertBaseVersion,
  assertTargetExists,
  assertUpsert,
  getCreatedAt,
  mergePayload,
} from './operations.js';
import { parseSnapshot, submitSignedSale } from './signedSales.js';

const SERVER_STATUSES = ['submitted', 'approved', 'rejected'];

export function assertPhoneStatus(status) {
  if (SERVER_STATUSES.includes(status)) {
    throw new ApiError('invalid_payload', `only the server sets status ${status}`);
  }
}

function assertTransition(existing, status) {
  if (!isSaleEditable(existing.status)) throw new ConflictError(existing);
  if (status !== existing.status && !canTransition(existing.status, status)) {
    throw new ApiError(
      'invalid_transition',
      `status cannot change from ${existing.status} to ${status}`,
    );
  }
}

export function applySaleOperation(context, user, target) {
  const { database, clock } = context;
  const { operation, existing, client } = target;
  assertUpsert(target);
  if (operation.payload.status === 'signed') return submitSignedSale(context, user, target);

  assertTargetExists(target);
  assertPhoneStatus(operation.payload.status);
  const values = mergePayload(target, SALE_FIELDS);
  assertValid(validateSale(values));
  const isProposal = values.status === 'proposal';
  if (isProposal) parseSnapshot(values.snapshot);
  assertBaseVersion(target);
  if (existing) assertTransition(existing, values.status);

  return saveRecord(database, 'sale', {
    id: operation.entityId,
    clientId: client.id,
    ownerId: user.id,
    reviewFlags: [],
    ...existing,
    ...values,
    snapshot: isProposal ? values.snapshot : null,
    createdAt: getCreatedAt(clock, target),
    updatedAt: clock.getNow().toISOString(),
  });
}

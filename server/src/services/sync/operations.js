import { isInstant, pickFields } from '@soleira/domain';
import { ApiError, ConflictError } from '../../errors.js';

/** Returns null for a replay: versions from before a restore may since have been reused. */
export function getBaseVersion(operation) {
  return operation.isReplay ? null : operation.baseVersion;
}

export function assertBaseVersion({ operation, existing }) {
  if (existing && getBaseVersion(operation) !== existing.version) throw new ConflictError(existing);
}

/** Rejects an update or delete of a record that the server does not have. */
export function assertTargetExists({ operation, existing }) {
  if (!existing && (operation.op === 'delete' || operation.baseVersion !== 0)) {
    throw new ApiError('not_found', `${operation.entity} ${operation.entityId} was not found`);
  }
}

export function assertUpsert({ operation }) {
  if (operation.op !== 'upsert') {
    throw new ApiError('invalid_payload', `op must be upsert for entity ${operation.entity}`);
  }
}

/** Returns `fields` of the record with the payload applied. Other payload fields are ignored. */
export function mergePayload({ operation, existing }, fields) {
  return pickFields({ ...existing, ...operation.payload }, fields);
}

/** A record created offline keeps the time of its creation on the phone. */
export function getCreatedAt(clock, { operation, existing }) {
  const { createdAt } = existing ?? operation.payload;
  return isInstant(createdAt) ? createdAt : clock.getNow().toISOString();
}

import { carriesChange, forgetChanges } from './ledger';

/**
 * A user who discards a record gives up its queued changes, and for a client that is still to be
 * created, also those of its other records. Contracts are never given up.
 *
 * @param {object[]} discard.operations The outbox before the discard.
 */
export function forgetDiscardedChanges(ledger, phone, { operations, recordId }) {
  const { kind, state } = operations.find(({ entityId }) => entityId === recordId);
  const isNewRecord = kind === 'create' && state !== 'conflict';
  const discardedOperations = operations.filter(
    ({ entityId, clientId }) => entityId === recordId || (isNewRecord && clientId === recordId),
  );
  forgetChanges(
    ledger,
    (change) =>
      change.phone === phone &&
      discardedOperations.some((operation) => carriesChange(operation, change)),
  );
}

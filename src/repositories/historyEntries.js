import { validateHistoryEntry } from '@soleira/domain';

import { assertValid, createRecord } from './localWrites';
import { getCurrentInstant } from './time';

export async function createHistoryEntry(store, entry) {
  const { clientId, type, saleId = null, outcome = null, text = '', followUpAt = null } = entry;
  const values = {
    type,
    saleId,
    outcome,
    text: text.trim(),
    followUpAt,
    at: getCurrentInstant(store),
  };
  assertValid(validateHistoryEntry(values));
  return createRecord(store, 'historyEntry', { ...values, clientId });
}

export function recordStatusChange(store, { id, clientId, status }) {
  return createHistoryEntry(store, {
    clientId,
    saleId: id,
    type: 'status_change',
    outcome: status,
  });
}

import { resubmitSignedSale } from '@repositories/signedSales';
import { discardChanges, keepLocalChanges, retryRecord } from '@repositories/syncResolution';

import { forgetDiscardedChanges } from './discardedChanges';
import { markSeen } from './ledger';

/** Lists the first operation of each record, where that operation needs the user. */
function listProblems(phone) {
  return phone.selectAll(
    `SELECT entityId, kind, state, lastError FROM outbox
     WHERE state <> 'pending' AND sequence IN (SELECT min(sequence) FROM outbox GROUP BY entityId)
     ORDER BY sequence`,
  );
}

/** Returns an action that calls `resolveProblem` with one item of any phone's Sync center. */
function createAction(resolveProblem) {
  return async ({ ledger, phones, choice }) => {
    const items = phones.flatMap((phone) =>
      listProblems(phone).map((problem) => ({ phone, problem })),
    );
    if (items.length === 0) return;
    const { phone, problem } = items[choice % items.length];
    await resolveProblem({ ledger, phone }, problem);
  };
}

async function resendChange({ ledger, phone }, { entityId, kind, state }) {
  const { store } = phone;
  if (kind === 'sign' && state !== 'failed') {
    ledger.recordIds.push(await resubmitSignedSale(store, entityId));
  } else if (state === 'conflict') {
    const [copy] = phone.selectAll('SELECT * FROM server_copies WHERE id = ?', entityId);
    if (copy) markSeen(phone, JSON.parse(copy.record));
    await keepLocalChanges(store, { entityId, serverVersion: copy?.version });
  } else {
    await retryRecord(store, entityId);
  }
}

async function discardChange({ ledger, phone }, { entityId }) {
  const operations = phone.listOperations();
  if (!operations.some((operation) => operation.entityId === entityId)) return;
  try {
    await discardChanges(phone.store, entityId);
    forgetDiscardedChanges(ledger, phone, { operations, recordId: entityId });
  } catch (error) {
    if (error.code !== 'signed_sale_protected') throw error;
  }
}

/** "Keep mine", "Retry" or "Submit as a new sale", whichever the item offers. */
export const keepMine = createAction(resendChange);

/** "Discard" or "Take server". It is tried on signed sales too, and the app must refuse. */
export const discard = createAction(discardChange);

/** Resends everything except unsigned changes that the real server has refused. */
export async function resolveAll(step) {
  for (const problem of listProblems(step.phone)) {
    const { kind, state, lastError } = problem;
    const isFinal = kind !== 'sign' && state === 'refused' && lastError !== 'invalid_request';
    await (isFinal ? discardChange : resendChange)(step, problem);
  }
}

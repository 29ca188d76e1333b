import { saveDeliveryStates } from '@repositories/outboxDelivery';
import { getSetting, saveSettings } from '@repositories/settings';
import { getCurrentTimeMs } from '@repositories/time';
import { runTransaction } from '@repositories/transaction';
import { RequestError } from '@services/api/httpClient';

import { getRetryDelayMs, MAX_ATTEMPTS } from './backoff';
import { loadNextBatch, toWireOperation } from './batch';
import { applyResults } from './pushResults';

// An unreachable server must not cost one timeout for each queued operation.
const MAX_CONSECUTIVE_FAILURES = 3;

/** A rejected token, a restore or a storage error says nothing about the operations sent. */
function isBatchFailure(error) {
  return error instanceof RequestError && !['unauthorized', 'server_restored'].includes(error.code);
}

function countAttempt(operation, nowMs) {
  const attempts = operation.attempts + 1;
  return attempts >= MAX_ATTEMPTS
    ? { attempts, state: 'failed', nextAttemptAt: 0 }
    : { attempts, nextAttemptAt: nowMs + getRetryDelayMs(attempts) };
}

function getRefusalState(error) {
  if (error.status === 409) return 'conflict';
  return error.isServerError ? 'refused' : 'failed';
}

/** A refusal of several operations does not say which one caused it, so each is resent alone. */
function recordBatchFailure(store, { batch, error, startTimeMs }) {
  // A clock set back during the push must not make the batch due again in this push.
  const nowMs = Math.max(startTimeMs, getCurrentTimeMs(store));
  const failedOperations = batch.map((operation) => {
    const failedOperation = { ...operation, isSentAlone: 1, lastError: error.code };
    if (error.isTransient) return { ...failedOperation, ...countAttempt(operation, nowMs) };
    return batch.length === 1
      ? { ...failedOperation, state: getRefusalState(error) }
      : failedOperation;
  });
  return runTransaction(store, (store) => saveDeliveryStates(store, failedOperations));
}

async function pushBatch(store, batch) {
  const storedEpoch = await getSetting(store, 'epoch');
  const ops = batch.map(toWireOperation);
  const { results, epoch } = await store.api.pushOperations({ ops, epoch: storedEpoch });
  await runTransaction(store, async (store) => {
    if (epoch !== storedEpoch) await saveSettings(store, { epoch });
    await applyResults(store, batch, results);
  });
}

/**
 * Sends, in order, the operations that are due at `startTimeMs`. It stops early after
 * MAX_CONSECUTIVE_FAILURES failed requests.
 *
 * @returns {Promise<RequestError | null>} The last transient failure, already recorded in the outbox.
 */
export async function pushOutbox(store, reportProgress, startTimeMs = getCurrentTimeMs(store)) {
  let transientError = null;
  let consecutiveFailureCount = 0;
  let sentCount = 0;
  while (consecutiveFailureCount < MAX_CONSECUTIVE_FAILURES) {
    const batch = await loadNextBatch(store, startTimeMs);
    if (batch.length === 0) break;
    reportProgress({ phase: 'push', completedCount: sentCount });
    try {
      await pushBatch(store, batch);
      sentCount += batch.length;
      consecutiveFailureCount = 0;
    } catch (error) {
      if (!isBatchFailure(error)) throw error;
      await recordBatchFailure(store, { batch, error, startTimeMs });
      if (error.isTransient) {
        transientError = error;
        consecutiveFailureCount += 1;
      }
    }
  }
  return transientError;
}

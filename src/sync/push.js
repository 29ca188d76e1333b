import { saveDeliveryStates } from '@repositories/outboxDelivery';
import { getSetting, saveSettings } from '@repositories/settings';
import { getCurrentTimeMs } from '@repositories/time';
import { runTransaction } from '@repositories/transaction';
import { RequestError } from '@services/api/httpClient';

import { getRetryDelayMs, MAX_ATTEMPTS } from './backoff';
import { loadNextBatch, toWireOperation } from './batch';
import { applyResults } from './pushResults';

// One failing operation must not starve the rest, but an unreachable server must not cost one
// timeout for each queued operation.
const MAX_CONSECUTIVE_FAILURES = 3;

const ERRORS_THAT_END_THE_PUSH = ['unauthorized', 'server_restored'];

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
function recordBatchFailure(store, batch, error) {
  const nowMs = getCurrentTimeMs(store);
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
 * Sends every operation that is due, in order.
 *
 * @returns {Promise<RequestError | null>} The last transient failure, already recorded in the outbox.
 */
export async function pushOutbox(store, reportProgress) {
  const startTimeMs = getCurrentTimeMs(store);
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
      if (!(error instanceof RequestError) || ERRORS_THAT_END_THE_PUSH.includes(error.code))
        throw error;
      await recordBatchFailure(store, batch, error);
      if (error.isTransient) {
        transientError = error;
        consecutiveFailureCount += 1;
      }
    }
  }
  return transientError;
}

import {
  clearBackoffAfter,
  findNextAttemptTime,
  requeueUndeliveredOperations,
} from '@repositories/outboxDelivery';
import { getCurrentTimeMs } from '@repositories/time';
import { runTransaction } from '@repositories/transaction';
import { AppError } from '@services/errors';
import { createObservableState } from '@services/observable';

import { getRetryDelayMs, MAX_RETRY_DELAY_MS } from './backoff';
import { runSyncCycle } from './syncCycle';

const WRITE_DELAY_MS = 1000;
const INTERVAL_MS = 15 * 60 * 1000;

/**
 * @typedef {object} SyncStatus
 * @property {boolean} isOnline
 * @property {boolean} isSyncing
 * @property {{ phase: 'push' | 'pull' | 'catalog' | 'documents', completedCount?: number, totalCount?: number } | null} progress
 * @property {string | null} errorCode Why the last cycle failed, or null if it succeeded.
 */

function prepareOutbox(store, { requeueFailed }) {
  return runTransaction(store, async (store) => {
    if (requeueFailed) await requeueUndeliveredOperations(store);
    // A retry time beyond the longest delay means that the clock was set back.
    await clearBackoffAfter(
      store,
      requeueFailed ? 0 : getCurrentTimeMs(store) + MAX_RETRY_DELAY_MS,
    );
  });
}

/** Decides when to sync, runs one cycle at a time, and publishes its SyncStatus. */
export function createSyncEngine(store) {
  const { clock, network, appState } = store.services;
  const status = createObservableState({
    isOnline: true,
    isSyncing: false,
    progress: null,
    errorCode: null,
  });
  let subscriptions = [];
  let isStarted = false;
  let lastRun = Promise.resolve();
  let waitingOptions = null;
  let failureCount = 0;
  let retryTimerId;
  let writeTimerId;

  function updateConnection(isOnline) {
    const hasReconnected = isOnline && !status.getState().isOnline;
    status.updateState({ isOnline });
    return hasReconnected;
  }

  async function executeRun(options) {
    const isOnline = await network.isConnected();
    const hasReconnected = updateConnection(isOnline);
    await prepareOutbox(store, { requeueFailed: options.requeueFailed || hasReconnected });
    if (!isOnline && !options.ignoreOffline) return INTERVAL_MS;

    status.updateState({ isSyncing: true });
    const startTimeMs = getCurrentTimeMs(store);
    await runSyncCycle(store, {
      forceCatalog: options.forceCatalog,
      reportProgress: (progress) => status.updateState({ progress }),
      shouldYield: () => waitingOptions !== null,
    }).then(recordSuccess, recordFailure);

    const nextAttemptAt = (await findNextAttemptTime(store, startTimeMs)) ?? Infinity;
    const cycleDelayMs = failureCount > 0 ? getRetryDelayMs(failureCount) : INTERVAL_MS;
    return Math.max(
      WRITE_DELAY_MS,
      Math.min(cycleDelayMs, nextAttemptAt - getCurrentTimeMs(store)),
    );
  }

  function recordSuccess() {
    failureCount = 0;
    status.updateState({ isOnline: true, errorCode: null });
  }

  function recordFailure(error) {
    failureCount += 1;
    status.updateState({ errorCode: error instanceof AppError ? error.code : 'storage_error' });
    return getRetryDelayMs(failureCount);
  }

  async function startWaitingRun() {
    const options = waitingOptions;
    waitingOptions = null;
    clock.clearTimeout(retryTimerId);
    clock.clearTimeout(writeTimerId);
    const nextRunDelayMs = await executeRun(options).catch(recordFailure);
    if (isStarted) retryTimerId = clock.setTimeout(enqueueForegroundRun, nextRunDelayMs);
    status.updateState({ isSyncing: false, progress: null });
    return status.getState();
  }

  /** Requests that arrive during a run share the single run that follows it. */
  function enqueueRun(options = {}) {
    if (waitingOptions === null) lastRun = lastRun.then(startWaitingRun);
    waitingOptions = { ...waitingOptions, ...options };
    return lastRun;
  }

  function enqueueForegroundRun() {
    if (appState.getState() === 'active') enqueueRun();
  }

  function handleConnectionChange(isOnline) {
    const hasReconnected = updateConnection(isOnline);
    if (hasReconnected) enqueueRun({ requeueFailed: true });
  }

  const manualOptions = { requeueFailed: true, ignoreOffline: true };

  return {
    /** @returns {SyncStatus} */
    getStatus: status.getState,
    subscribe: status.subscribe,

    start() {
      isStarted = true;
      subscriptions = [
        network.subscribe(handleConnectionChange),
        appState.subscribe(enqueueForegroundRun),
      ];
      return enqueueRun({ requeueFailed: true });
    },

    stop() {
      isStarted = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clock.clearTimeout(retryTimerId);
      clock.clearTimeout(writeTimerId);
    },

    /** Sends what is due, if the phone is online. Resolves with the SyncStatus; never rejects. */
    syncIfOnline: () => enqueueRun(),

    /** Tries at once, whatever the connection state and backoff. Resolves as `syncIfOnline` does. */
    syncNow: () => enqueueRun(manualOptions),

    forceCatalogRefresh: () => enqueueRun({ ...manualOptions, forceCatalog: true }),

    scheduleSyncAfterWrite() {
      clock.clearTimeout(writeTimerId);
      if (isStarted) writeTimerId = clock.setTimeout(() => enqueueRun(), WRITE_DELAY_MS);
    },
  };
}

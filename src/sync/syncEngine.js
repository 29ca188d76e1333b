import {
  clearBackoffAfter,
  findNextAttemptTime,
  requeueUndeliveredOperations,
} from '@repositories/outboxDelivery';
import { getCurrentTimeMs } from '@repositories/time';
import { runTransaction } from '@repositories/transaction';
import { AppError, logUnexpectedError } from '@services/errors';
import { createObservableState } from '@services/observable';

import { getRetryDelayMs, MAX_RETRY_DELAY_MS } from './backoff';
import { createRunQueue } from './runQueue';
import { runSyncCycle } from './syncCycle';
import { createSyncTriggers } from './syncTriggers';

const INTERVAL_MS = 15 * 60 * 1000;
const MANUAL_OPTIONS = { requeueFailed: true, isManual: true };

/**
 * @typedef {object} SyncStatus
 * @property {boolean} isOnline
 * @property {boolean} isSyncing
 * @property {{ phase: 'push' | 'pull' | 'catalog' | 'documents', completedCount?: number, totalCount?: number } | null} progress
 * @property {string | null} errorCode Why the last cycle failed, or null if it succeeded.
 */

/** @type {SyncStatus} */
const INITIAL_STATUS = { isOnline: true, isSyncing: false, progress: null, errorCode: null };

async function prepareOutbox(store, requeueFailed) {
  if (requeueFailed) {
    await requeueUndeliveredOperations(store);
    await clearBackoffAfter(store, 0);
  } else {
    // A retry time beyond the longest delay means that the clock was set back.
    await clearBackoffAfter(store, getCurrentTimeMs(store) + MAX_RETRY_DELAY_MS);
  }
}

/** Returns the time until the next cycle: the regular one, or an earlier retry. */
async function calculateNextRunDelayMs(store, { failureCount, startTimeMs }) {
  const cycleDelayMs = failureCount > 0 ? getRetryDelayMs(failureCount) : INTERVAL_MS;
  // An unreadable outbox has already failed the cycle, which is retried after `cycleDelayMs`.
  const nextAttemptAt = await findNextAttemptTime(store, startTimeMs).catch(() => null);
  if (nextAttemptAt === null) return cycleDelayMs;
  return Math.min(cycleDelayMs, Math.max(0, nextAttemptAt - getCurrentTimeMs(store)));
}

/** Runs one sync cycle at a time, and publishes its SyncStatus. */
export function createSyncEngine(store) {
  const status = createObservableState(INITIAL_STATUS);
  const { enqueueRun, hasWaitingRun } = createRunQueue(executeRun);
  const triggers = createSyncTriggers(store.services, {
    onTrigger: () => enqueueRun(),
    onConnectionChange(isOnline) {
      if (isReconnection(isOnline)) enqueueRun({ requeueFailed: true });
      status.updateState({ isOnline });
    },
  });
  let failureCount = 0;

  function isReconnection(isOnline) {
    return isOnline && !status.getState().isOnline;
  }

  async function attemptCycle({ requeueFailed, isManual, forceCatalog }) {
    const isOnline = await store.services.network.isConnected();
    const shouldRequeue = requeueFailed || isReconnection(isOnline);
    status.updateState({ isOnline });
    await runTransaction(store, (store) => prepareOutbox(store, shouldRequeue));
    const isPaused = !isOnline || status.getState().errorCode === 'unauthorized';
    if (isPaused && !isManual) return;

    status.updateState({ isSyncing: true });
    await runSyncCycle(store, {
      forceCatalog,
      reportProgress: (progress) => status.updateState({ progress }),
      shouldYield: hasWaitingRun,
    });
    failureCount = 0;
    status.updateState({ isOnline: true, errorCode: null });
  }

  async function executeRun(options) {
    triggers.clearTimers();
    const startTimeMs = getCurrentTimeMs(store);
    try {
      await attemptCycle(options);
    } catch (error) {
      logUnexpectedError(store.services, 'sync cycle failed', error);
      failureCount += 1;
      status.updateState({ errorCode: error instanceof AppError ? error.code : 'storage_error' });
    }
    triggers.scheduleNextRun(await calculateNextRunDelayMs(store, { failureCount, startTimeMs }));
    status.updateState({ isSyncing: false, progress: null });
    return status.getState();
  }

  return {
    /** @returns {SyncStatus} */
    getStatus: status.getState,
    subscribe: status.subscribe,

    start() {
      triggers.start();
      return enqueueRun({ requeueFailed: true });
    },
    stop: triggers.stop,

    /** Sends what is due, if the phone is online. Resolves with the SyncStatus; never rejects. */
    syncIfOnline: () => enqueueRun(),

    /** Tries at once, whatever the connection state and backoff. Resolves as `syncIfOnline` does. */
    syncNow: () => enqueueRun(MANUAL_OPTIONS),

    forceCatalogRefresh: () => enqueueRun({ ...MANUAL_OPTIONS, forceCatalog: true }),
    scheduleSyncAfterWrite: triggers.scheduleAfterWrite,
  };
}

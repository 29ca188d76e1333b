const WRITE_DELAY_MS = 1000;

/**
 * Owns the timers and subscriptions that start a sync without the user asking. None of them fires
 * before `start` or after `stop`.
 */
export function createSyncTriggers(
  { clock, network, appState },
  { onTrigger, onConnectionChange },
) {
  let isStarted = false;
  let subscriptions = [];
  let nextRunTimerId;
  let writeTimerId;

  function triggerInForeground() {
    if (appState.getState() === 'active') onTrigger();
  }

  function clearTimers() {
    clock.clearTimeout(nextRunTimerId);
    clock.clearTimeout(writeTimerId);
  }

  return {
    clearTimers,
    start() {
      if (isStarted) return;
      isStarted = true;
      subscriptions = [
        network.subscribe(onConnectionChange),
        appState.subscribe(triggerInForeground),
      ];
    },
    stop() {
      isStarted = false;
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      clearTimers();
    },
    scheduleNextRun(delayMs) {
      if (isStarted) nextRunTimerId = clock.setTimeout(triggerInForeground, delayMs);
    },
    /** The delay lets several writes in a row share one batch. */
    scheduleAfterWrite() {
      clock.clearTimeout(writeTimerId);
      if (isStarted) writeTimerId = clock.setTimeout(onTrigger, WRITE_DELAY_MS);
    },
  };
}

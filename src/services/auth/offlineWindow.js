import { createSessionStorage } from './sessionStorage';

const OFFLINE_WINDOW_MS = 7 * 24 * 60 * 60 * 1000;
const CHECK_INTERVAL_MS = 60 * 1000;

export function resetOfflineWindow(services) {
  const observedAtMs = services.clock.getNow().getTime();
  return createSessionStorage(services).offlineTime.write({ elapsedMs: 0, observedAtMs });
}

/**
 * Measures the time since the last authenticated response. It adds up the clock's movements in both
 * directions, so setting the clock back uses up the window instead of extending it.
 */
export async function loadOfflineWindow(services) {
  const { clock, appState } = services;
  const item = createSessionStorage(services).offlineTime;
  let offlineTime = await item.read();
  let timerId;
  let unsubscribe = null;

  function calculateElapsedMs() {
    return offlineTime.elapsedMs + Math.abs(clock.getNow().getTime() - offlineTime.observedAtMs);
  }

  function isExpired() {
    return calculateElapsedMs() >= OFFLINE_WINDOW_MS;
  }

  function saveElapsedMs(elapsedMs) {
    offlineTime = { elapsedMs, observedAtMs: clock.getNow().getTime() };
    // The next check repeats a failed write.
    item.write(offlineTime).catch(() => {});
  }

  return {
    isExpired,

    start(onExpired) {
      function checkExpiry() {
        clock.clearTimeout(timerId);
        timerId = clock.setTimeout(checkExpiry, CHECK_INTERVAL_MS);
        saveElapsedMs(calculateElapsedMs());
        if (isExpired()) onExpired();
      }
      unsubscribe = appState.subscribe(checkExpiry);
      checkExpiry();
    },

    stop() {
      clock.clearTimeout(timerId);
      unsubscribe?.();
      unsubscribe = null;
    },

    /** A long sync receives hundreds of responses, so this writes at most once in an interval. */
    renew() {
      const isStarted = unsubscribe !== null;
      if (isStarted && calculateElapsedMs() >= CHECK_INTERVAL_MS) saveElapsedMs(0);
    },
  };
}

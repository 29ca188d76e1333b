import { clearTimeout, setTimeout } from 'node:timers';

/** Real time plus an offset. A timer fires when either real time or `advance` makes it due. */
export function createFakeClock({ now } = {}) {
  const timers = new Map();
  let offsetMs = now === undefined ? 0 : new Date(now).getTime() - Date.now();
  let advancedMs = 0;
  let lastTimerId = 0;

  // Timers use monotonic time, as on a phone: `setNow` neither fires nor delays them.
  const getMonotonicMs = () => Date.now() + advancedMs;

  function clearTimer(id) {
    clearTimeout(timers.get(id)?.handle);
    timers.delete(id);
  }

  function fireTimer({ id, callback }) {
    if (!timers.has(id)) return;
    clearTimer(id);
    callback();
  }

  function startRealTimer(timer) {
    clearTimeout(timer.handle);
    const remainingMs = Math.max(0, timer.dueMs - getMonotonicMs());
    timer.handle = setTimeout(() => fireTimer(timer), remainingMs).unref();
  }

  return {
    getNow: () => new Date(Date.now() + offsetMs),
    getMonotonicMs,
    setTimeout(callback, delayMs) {
      const timer = { id: ++lastTimerId, callback, dueMs: getMonotonicMs() + delayMs };
      timers.set(timer.id, timer);
      startRealTimer(timer);
      return timer.id;
    },
    clearTimeout: clearTimer,

    /** Moves time forward in one step, then fires the timers that are due, earliest first. */
    advance(durationMs) {
      offsetMs += durationMs;
      advancedMs += durationMs;
      const sortedTimers = [...timers.values()].sort((a, b) => a.dueMs - b.dueMs);
      sortedTimers.forEach(startRealTimer);
      sortedTimers.filter((timer) => timer.dueMs <= getMonotonicMs()).forEach(fireTimer);
    },
    /** Changes the date, as a user does in the phone's settings. */
    setNow(date) {
      offsetMs = new Date(date).getTime() - Date.now();
    },
    /** Drops every pending timer, as terminating the app does. */
    clearAllTimers() {
      [...timers.keys()].forEach(clearTimer);
    },
  };
}

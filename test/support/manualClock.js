/** A clock that ignores real time, so that a test can assert that a timer has not fired yet. */
export function createManualClock(startDate) {
  const timers = new Set();
  let timeMs = startDate.getTime();

  return {
    getNow: () => new Date(timeMs),
    setTimeout(callback, remainingMs) {
      const timer = { callback, remainingMs };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),

    advance(durationMs) {
      timeMs += durationMs;
      for (const timer of [...timers]) {
        timer.remainingMs -= durationMs;
        if (timer.remainingMs <= 0 && timers.delete(timer)) timer.callback();
      }
    },
    /** Changes the date, as a user does in the phone's settings. Timers are not affected. */
    shiftDate(offsetMs) {
      timeMs += offsetMs;
    },
  };
}

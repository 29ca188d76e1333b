const LOCK_TIMEOUT_MS = 5 * 60 * 1000;

// Allows for the phone's automatic time corrections.
const CLOCK_TOLERANCE_MS = 5000;

/**
 * Calls `onTimeout` when the app returns from five minutes in the background. A clock that was set
 * back meanwhile counts too: the monotonic time that reveals it stops while an Android phone sleeps,
 * so the real absence is unknown.
 *
 * @returns {() => void} Stops watching.
 */
export function startAutoLock({ clock, appState }, onTimeout) {
  let backgroundStart = null;

  function hasTimedOut({ date, monotonicMs }) {
    const elapsedMs = clock.getNow() - date;
    const wasClockSetBack = elapsedMs < clock.getMonotonicMs() - monotonicMs - CLOCK_TOLERANCE_MS;
    return elapsedMs >= LOCK_TIMEOUT_MS || wasClockSetBack;
  }

  function handleAppState(state) {
    if (state === 'background') {
      backgroundStart ??= { date: clock.getNow(), monotonicMs: clock.getMonotonicMs() };
    } else if (state === 'active' && backgroundStart) {
      if (hasTimedOut(backgroundStart)) onTimeout();
      backgroundStart = null;
    }
  }

  // A slow sign-in can finish after the user has left the app.
  handleAppState(appState.getState());
  return appState.subscribe(handleAppState);
}

const LOCK_TIMEOUT_MS = 5 * 60 * 1000;

/**
 * Calls `onTimeout` after five minutes in the background.
 *
 * @returns {() => void} Stops watching.
 */
export function startAutoLock({ clock, appState }, onTimeout) {
  let backgroundedAt = null;
  let timerId;

  const unsubscribe = appState.subscribe((state) => {
    if (state === 'background' && !backgroundedAt) {
      backgroundedAt = clock.getNow();
      timerId = clock.setTimeout(onTimeout, LOCK_TIMEOUT_MS);
    } else if (state === 'active' && backgroundedAt) {
      const elapsedMs = clock.getNow() - backgroundedAt;
      backgroundedAt = null;
      clock.clearTimeout(timerId);
      if (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0) onTimeout();
    }
  });

  return () => {
    unsubscribe();
    clock.clearTimeout(timerId);
  };
}

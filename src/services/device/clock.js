export const clock = {
  getNow: () => new Date(),
  /** Unaffected by changes to the phone's date. It stops while an Android phone sleeps. */
  getMonotonicMs: () => performance.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: (id) => clearTimeout(id),
};

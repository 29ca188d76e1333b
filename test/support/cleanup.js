const cleanupCallbacks = [];

/** Runs `callback` after the current test. Callbacks run in reverse order of registration. */
export function registerCleanup(callback) {
  cleanupCallbacks.push(callback);
}

afterEach(async () => {
  while (cleanupCallbacks.length > 0) await cleanupCallbacks.pop()();
});

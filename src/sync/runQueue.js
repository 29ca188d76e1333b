/**
 * Calls `executeRun`, which must not reject, one call at a time. Requests that arrive during a run
 * share the single run that follows it, with their options merged.
 */
export function createRunQueue(executeRun) {
  let lastRun = Promise.resolve();
  let waitingOptions = null;

  function startWaitingRun() {
    const options = waitingOptions;
    waitingOptions = null;
    return executeRun(options);
  }

  return {
    hasWaitingRun: () => waitingOptions !== null,
    enqueueRun(options = {}) {
      if (waitingOptions === null) lastRun = lastRun.then(startWaitingRun);
      waitingOptions = { ...waitingOptions, ...options };
      return lastRun;
    },
  };
}

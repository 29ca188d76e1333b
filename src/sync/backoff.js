const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];

export const MAX_RETRY_DELAY_MS = RETRY_DELAYS_MS.at(-1);
export const MAX_ATTEMPTS = 5;

export function getRetryDelayMs(failureCount) {
  return RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
}

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];

/** Returns the delay after `failureCount` (1 or more) consecutive failures. The last delay repeats. */
export function getRetryDelay(failureCount) {
  return RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length) - 1];
}

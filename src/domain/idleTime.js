export const IDLE_TIMEOUT_MS = 15 * 60 * 1000;

/** Compares timestamps, because timers do not run while the app is suspended. */
export function getRemainingIdleMs(lastActivityMs, nowMs) {
  return Math.max(0, lastActivityMs + IDLE_TIMEOUT_MS - nowMs);
}

export function hasIdleTimeoutElapsed(lastActivityMs, nowMs) {
  return getRemainingIdleMs(lastActivityMs, nowMs) === 0;
}

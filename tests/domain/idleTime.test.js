import {
  getRemainingIdleMs,
  hasIdleTimeoutElapsed,
} from '../../src/domain/idleTime';

const MINUTE_MS = 60 * 1000;

test('the remaining time counts from the last activity', () => {
  expect(getRemainingIdleMs(MINUTE_MS, 6 * MINUTE_MS)).toBe(10 * MINUTE_MS);
});

test('the timeout elapses at exactly 15 minutes', () => {
  expect(hasIdleTimeoutElapsed(0, 15 * MINUTE_MS - 1)).toBe(false);
  expect(hasIdleTimeoutElapsed(0, 15 * MINUTE_MS)).toBe(true);
});

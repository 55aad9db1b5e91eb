export const DAY_MS = 86_400_000;

/** Fakes the clock and timers, and leaves real what `fetch` bodies and sql.js depend on. */
export function installFakeClock(now) {
  jest.useFakeTimers({
    now,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
}

/** Yields to the event loop until `condition` holds, without moving a fake clock. */
export async function waitUntil(condition) {
  for (let attempt = 0; attempt < 10_000; attempt += 1) {
    if (await condition()) {
      return;
    }
    await new Promise(resolve => setImmediate(resolve));
  }
  throw new Error(`Condition never held: ${condition}`);
}

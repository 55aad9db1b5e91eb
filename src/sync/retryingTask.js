import {getRetryDelay} from '../domain/retrySchedule';

/**
 * Runs `operation` at most once at a time, and again on the retry schedule after it throws.
 * A request made during a run starts another run afterwards, so no change is missed.
 * `canRun` is checked before each run, and `onChange` is called when `getStatus` changes.
 */
export function createRetryingTask({operation, canRun, onChange}) {
  let currentRun = null;
  let isRunRequested = false;
  let isRunRequestedOnSuccess = false;
  let failureCount = 0;
  let retryTimer = null;
  let error = null;

  function cancelRetry() {
    clearTimeout(retryTimer);
    retryTimer = null;
  }

  async function runOnce() {
    cancelRetry();
    try {
      await operation();
      failureCount = 0;
      error = null;
    } catch (operationError) {
      error = operationError;
      failureCount += 1;
      if (canRun()) {
        retryTimer = setTimeout(run, getRetryDelay(failureCount));
      }
    }
  }

  async function runWhileRequested() {
    do {
      isRunRequested = false;
      isRunRequestedOnSuccess = false;
      await runOnce();
      isRunRequested ||= isRunRequestedOnSuccess && error === null;
    } while (isRunRequested && canRun());
    currentRun = null;
    onChange();
  }

  /** Runs now. The promise resolves when the task is idle, and never rejects. */
  async function run() {
    if (currentRun) {
      isRunRequested = true;
    } else if (canRun()) {
      currentRun = runWhileRequested();
      onChange();
    } else {
      cancelRetry();
    }
    await currentRun;
  }

  /** Starts the retry schedule over, for when the cause of earlier failures may be gone. */
  function resetBackoff() {
    cancelRetry();
    failureCount = 0;
    error = null;
  }

  async function runUnlessBackingOff() {
    if (currentRun) {
      isRunRequestedOnSuccess = true;
      await currentRun;
    } else if (retryTimer === null) {
      await run();
    }
  }

  return {
    run,
    runUnlessBackingOff,
    resetBackoff,
    waitUntilIdle: async () => currentRun,
    getStatus: () => ({isRunning: currentRun !== null, error}),
  };
}

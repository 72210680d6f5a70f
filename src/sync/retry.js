const FIRST_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential delay with jitter for the retry after `failureCount` failures. */
export function getBackoffDelayMs(failureCount) {
  const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Runs `start(onError)`, and runs it again with backoff after each call of `onError`.
 * `start` returns the function that stops it, and so does `startWithRetry`.
 */
export function startWithRetry(start) {
  let failureCount = 0;
  let stopCurrent;

  function runAttempt() {
    let isActive = true;
    const stopAttempt = start(() => {
      if (isActive) {
        stopCurrent();
        failureCount += 1;
        const timer = setTimeout(runAttempt, getBackoffDelayMs(failureCount));
        stopCurrent = () => clearTimeout(timer);
      }
    });
    stopCurrent = () => {
      isActive = false;
      stopAttempt();
    };
  }

  runAttempt();
  return () => stopCurrent();
}

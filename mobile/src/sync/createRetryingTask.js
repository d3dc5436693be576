import random from 'lodash/random.js';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;
const MAX_RETRY_AFTER_SEC = 3600;
// Spreads the retries of many phones after an outage.
const MIN_JITTER_FACTOR = 0.75;

function calculateBackoffMs(failureCount) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * random(MIN_JITTER_FACTOR, 1);
}

/**
 * Wraps the async function runAttempt so that its calls never overlap and a failure is retried with
 * exponential backoff, after onError has received it. The returned functions never reject: they
 * resolve whether the attempt succeeded.
 */
export function createRetryingTask(runAttempt, onError) {
  let latestAttempt = Promise.resolve(true);
  let isQueued = false;
  let isStopped = false;
  let failureCount = 0;
  let isDeferredByServer = false;
  let retryTimer;

  function scheduleRetry({ retryAfterSec = 0 }) {
    failureCount += 1;
    isDeferredByServer = retryAfterSec > 0;
    const retryAfterMs = Math.min(retryAfterSec, MAX_RETRY_AFTER_SEC) * 1000;
    retryTimer = setTimeout(forceAttempt, Math.max(calculateBackoffMs(failureCount), retryAfterMs));
  }

  async function startAttempt() {
    isQueued = false;
    if (isStopped || isDeferredByServer) return false;
    clearTimeout(retryTimer);
    try {
      await runAttempt();
      failureCount = 0;
      return true;
    } catch (error) {
      onError(error);
      if (!isStopped) scheduleRetry(error);
      return false;
    }
  }

  /** Queues one attempt after the current one, unless the last `retryAfterSec` has not passed. */
  function requestAttempt() {
    if (!isQueued) latestAttempt = latestAttempt.then(startAttempt);
    isQueued = true;
    return latestAttempt;
  }

  /** As requestAttempt, but does not wait for an earlier `retryAfterSec`. */
  function forceAttempt() {
    isDeferredByServer = false;
    return requestAttempt();
  }

  /** Starts no further attempt. Resolves when the current one has ended. */
  function stopAttempts() {
    isStopped = true;
    clearTimeout(retryTimer);
    return latestAttempt;
  }

  return { requestAttempt, forceAttempt, stopAttempts };
}

import mapValues from 'lodash/mapValues.js';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { HttpError } from './errors.js';

const QUARTER_HOUR_SEC = 15 * 60;
const DAY_SEC = 24 * 3600;

/**
 * Options of rate-limiter-flexible: `points` requests in a window of `duration` seconds. Two
 * windows of a client can overlap one window of an address, so an address has the points of three:
 * one client cannot use them up.
 */
export const RATE_LIMITS = {
  codeRequestsPerClient: { points: 30, duration: QUARTER_HOUR_SEC },
  codeRequestsPerEmailAndClient: { points: 5, duration: QUARTER_HOUR_SEC },
  codeRequestsPerEmail: { points: 15, duration: QUARTER_HOUR_SEC },
  verificationsPerClient: { points: 60, duration: QUARTER_HOUR_SEC },
  guessesPerEmailAndClient: { points: 5, duration: QUARTER_HOUR_SEC },
  guessesPerEmail: { points: 15, duration: QUARTER_HOUR_SEC },
  dailyGuessesPerEmailAndClient: { points: 10, duration: DAY_SEC },
  dailyGuessesPerEmail: { points: 30, duration: DAY_SEC },
  requestsPerAccount: { points: 5000, duration: QUARTER_HOUR_SEC },
  // Reading or writing a plan costs about a hundred times as much as another request.
  planRequestsPerAccount: { points: 200, duration: QUARTER_HOUR_SEC },
  stravaRequestsPerAccount: { points: 10, duration: QUARTER_HOUR_SEC },
  dailyStravaRequestsPerAccount: { points: 100, duration: DAY_SEC },
};

// In PostgreSQL, these counters would add a write to every request of a sync.
const IN_PROCESS_LIMIT_NAMES = ['requestsPerAccount', 'planRequestsPerAccount'];

/** Returns a limiter for each of rateLimits. All instances share the counters in PostgreSQL. */
export function createRateLimiters(pool, rateLimits = RATE_LIMITS) {
  const storeOptions = {
    storeClient: pool,
    tableName: 'rate_limits',
    tableCreated: true,
    // deleteExpiredRows removes the counters.
    clearExpiredByTimeout: false,
  };
  return mapValues(rateLimits, (limit, name) =>
    IN_PROCESS_LIMIT_NAMES.includes(name)
      ? new RateLimiterMemory(limit)
      : new RateLimiterPostgres({ ...storeOptions, ...limit, keyPrefix: name }),
  );
}

/** Counts one request for key, and throws a 429 once the limit is exceeded. */
export async function enforceRateLimit(rateLimiter, key, errorCode = 'rateLimited') {
  try {
    await rateLimiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSec = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    const message = `Rate limit exceeded; retry after ${retryAfterSec} seconds`;
    throw new HttpError(429, errorCode, message, { retryAfterSec });
  }
}

/**
 * Runs operation within the limits of counters, a list of `{ limiter, key }`. The request stays
 * counted only when operation succeeds.
 */
export async function runWithinRateLimits(counters, operation) {
  const consumedCounters = [];
  try {
    for (const counter of counters) {
      // A limiter also counts a request that it refuses.
      consumedCounters.push(counter);
      await enforceRateLimit(counter.limiter, counter.key);
    }
    await operation();
  } catch (error) {
    for (const { limiter, key } of consumedCounters) await limiter.reward(key);
    throw error;
  }
}

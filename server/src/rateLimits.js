import mapValues from 'lodash/mapValues.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { HttpError } from './errors.js';

const QUARTER_HOUR_SEC = 15 * 60;
const DAY_SEC = 24 * 3600;

/** Options of rate-limiter-flexible: `points` requests in a window of `duration` seconds. */
export const RATE_LIMITS = {
  codeRequestsPerClient: { points: 30, duration: QUARTER_HOUR_SEC },
  codeRequestsPerEmail: { points: 5, duration: QUARTER_HOUR_SEC },
  verificationsPerClient: { points: 60, duration: QUARTER_HOUR_SEC },
  verificationsPerEmail: { points: 5, duration: QUARTER_HOUR_SEC },
  dailyVerificationsPerEmail: { points: 30, duration: DAY_SEC },
  stravaRequestsPerAccount: { points: 10, duration: QUARTER_HOUR_SEC },
  dailyStravaRequestsPerAccount: { points: 100, duration: DAY_SEC },
};

/** Returns a limiter for each of rateLimits. All instances on one database share the counters. */
export function createPostgresRateLimiters(pool, rateLimits = RATE_LIMITS) {
  const storeOptions = {
    storeClient: pool,
    tableName: 'rate_limits',
    tableCreated: true,
    // deleteExpiredRows removes the counters.
    clearExpiredByTimeout: false,
  };
  return mapValues(
    rateLimits,
    (limit, keyPrefix) => new RateLimiterPostgres({ ...storeOptions, ...limit, keyPrefix }),
  );
}

/** Counts one request for key, and throws a 429 once the limit is exceeded. */
export async function enforceRateLimit(rateLimiter, key) {
  try {
    await rateLimiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSec = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    const message = `Rate limit exceeded; retry after ${retryAfterSec} seconds`;
    throw new HttpError(429, 'rateLimited', message, { retryAfterSec });
  }
}

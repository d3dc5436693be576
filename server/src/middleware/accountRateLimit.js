import { enforceRateLimit } from '../rateLimits.js';

/** Returns middleware that counts each request of request.accountId in rateLimiter. */
export function createAccountRateLimit(rateLimiter) {
  return async (request, response, next) => {
    await enforceRateLimit(rateLimiter, request.accountId, 'accountRateLimited');
    next();
  };
}

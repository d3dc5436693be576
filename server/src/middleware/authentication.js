import { createUnauthorizedError } from '../errors.js';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Returns middleware that requires a valid token and sets request.accountId and authToken. */
export function createAuthentication({ authTokenService }) {
  return async (request, response, next) => {
    const authToken = request.get('Authorization')?.match(BEARER_PATTERN)?.[1];
    const accountId = authToken && (await authTokenService.authenticateToken(authToken));
    if (!accountId) throw createUnauthorizedError();

    request.authToken = authToken;
    request.accountId = accountId;
    next();
  };
}

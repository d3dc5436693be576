import { HttpError } from '../errors.js';

const QUARTER_HOUR_SEC = 15 * 60;
const DAY_SEC = 24 * 3600;
const FAILURE_RETRY_AFTER_SEC = 60;

// An error on any other resource, such as Application, is not caused by the athlete's grant.
const CREDENTIAL_RESOURCES = ['AccessToken', 'Athlete', 'AuthorizationCode', 'RefreshToken'];

/** Strava refused the athlete's authorization code, access token or refresh token. */
export class StravaCredentialError extends Error {
  name = 'StravaCredentialError';
}

// Each header holds "<15-minute count>,<daily count>".
function isDailyLimitReached(headers) {
  const getDailyCount = (headerName) => Number(headers[headerName]?.split(',')[1]);
  return ['x-ratelimit', 'x-readratelimit'].some(
    (prefix) => getDailyCount(`${prefix}-usage`) >= getDailyCount(`${prefix}-limit`),
  );
}

// The limits reset at each quarter hour and at midnight UTC.
function calculateRetryAfterSec(headers, nowSec) {
  const windowSec = isDailyLimitReached(headers) ? DAY_SEC : QUARTER_HOUR_SEC;
  return windowSec - (nowSec % windowSec);
}

/** Returns the error of a retryable failure, which leaves the athlete connected. */
export function createStravaFailure(message) {
  return new HttpError(503, 'stravaFailed', message, { retryAfterSec: FAILURE_RETRY_AFTER_SEC });
}

/** Converts an axios error, which holds the request's secrets, to one that is safe to log. */
export function convertRequestError({ response, code }, nowSec) {
  if (!response) return createStravaFailure(`The request to Strava failed with ${code}`);

  const { status, headers, data } = response;
  const resource = data?.errors?.[0]?.resource;
  const message = `Strava replied with status ${status} (resource: ${resource ?? 'none'})`;
  if (status === 429) {
    const retryAfterSec = calculateRetryAfterSec(headers, nowSec);
    return new HttpError(429, 'stravaRateLimited', message, { retryAfterSec });
  }
  const isCredentialRefused = status < 500 && CREDENTIAL_RESOURCES.includes(resource);
  return isCredentialRefused ? new StravaCredentialError(message) : createStravaFailure(message);
}

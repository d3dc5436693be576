// Display text for the error codes of the server, the network and the phone's storage.
import { formatCount } from './format.js';

const SERVER_ERROR_MESSAGE = 'Tercet’s server had a problem. Try again in a few minutes.';

const MESSAGES_BY_CODE = {
  offline: 'Tercet can’t be reached. Check your connection and try again.',
  timeout: 'Tercet’s server took too long to answer. Check your connection and try again.',
  cancelled: 'That was interrupted. Try again.',
  storageError: 'Tercet couldn’t use this phone’s storage. Free up some space and try again.',
  unauthorized: 'This phone is no longer signed in. Sign in again first.',
  invalidInput: 'Tercet’s server didn’t accept that. Check what you entered and try again.',
  invalidCode: 'That code is wrong or has expired. Check it, or ask for a new one.',
  codeAttemptsExhausted:
    'That code has had too many wrong tries. Wait 15 minutes, then tap Resend code.',
  storageLimitReached:
    'Your account has reached its storage limit, so new changes stay on this phone only. Contact Tercet at the address under Privacy.',
  dateImplausible: 'This phone’s date doesn’t fit your plan and logs. Correct it, then try again.',
  mailFailed: 'The email couldn’t be sent. Check the address, or try again in a few minutes.',
  stravaUnavailable: 'Strava isn’t available in Tercet at the moment.',
  stravaFailed: 'Strava isn’t responding. Try again in a few minutes.',
  stravaNotConnected: 'Strava is no longer connected. Connect it again to import your workouts.',
  stravaStateInvalid: 'That Strava link has expired. Connect again.',
  stravaCodeInvalid: 'Strava didn’t confirm the connection. Connect again.',
  stravaScopeMissing: 'Tercet needs to view your activities. Connect again and allow that.',
};

// Each of these is followed by when to try again.
const RATE_LIMIT_MESSAGES_BY_CODE = {
  rateLimited: 'Too many attempts.',
  accountRateLimited: 'Your account has sent too many requests.',
  stravaRateLimited: 'Strava is busy.',
};

// After these, the server may or may not have applied the request.
const UNKNOWN_OUTCOME_CODES = ['timeout', 'cancelled', 'serverError'];

function formatRetryTime(retryAfterSec) {
  if (!retryAfterSec) return 'later';
  const delayMin = Math.ceil(retryAfterSec / 60);
  if (delayMin < 60) return `in ${formatCount(delayMin, 'minute')}`;
  return `in ${formatCount(Math.ceil(delayMin / 60), 'hour')}`;
}

/** Selects the code that keeps the store from syncing, or null. */
export function selectSyncErrorCode({ isAuthExpired, sync }) {
  return isAuthExpired ? 'unauthorized' : sync.errorCode;
}

export function getRequestErrorMessage({ code, retryAfterSec }) {
  const rateLimitMessage = RATE_LIMIT_MESSAGES_BY_CODE[code];
  if (rateLimitMessage) return `${rateLimitMessage} Try again ${formatRetryTime(retryAfterSec)}.`;
  return MESSAGES_BY_CODE[code] ?? SERVER_ERROR_MESSAGE;
}

/** Returns failureTitle, which says that nothing changed, only for a code that shows this. */
export function getRequestErrorTitle(code, failureTitle) {
  // An earlier attempt whose reply was lost may have deleted the account, and with it the token.
  if (code === 'unauthorized') return null;
  return UNKNOWN_OUTCOME_CODES.includes(code) ? 'Tercet can’t tell if that worked' : failureTitle;
}

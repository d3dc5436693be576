import { isCancel } from 'axios';

function getErrorCode(axiosError) {
  if (isCancel(axiosError)) return 'cancelled';
  if (!axiosError.response) return 'offline';
  return axiosError.response.data?.error?.code ?? 'serverError';
}

// Retry-After holds either seconds or an HTTP date.
function parseRetryAfterSec(header) {
  const delaySec = /^\d+$/.test(header) ? Number(header) : (Date.parse(header) - Date.now()) / 1000;
  return delaySec > 0 ? Math.ceil(delaySec) : undefined;
}

/**
 * A failed request. `code` is the server's error code, `offline` (no network or a timeout),
 * `serverError` (a reply with no code) or `cancelled` (the token changed before the reply).
 * The axios error is not kept, because it holds the token.
 */
export class ApiError extends Error {
  constructor(axiosError) {
    const { response } = axiosError;
    super(response?.data?.error?.message ?? axiosError.message);
    this.name = 'ApiError';
    this.code = getErrorCode(axiosError);
    this.status = response?.status;
    this.field = response?.data?.error?.field;
    this.retryAfterSec = parseRetryAfterSec(response?.headers['retry-after']);
  }
}

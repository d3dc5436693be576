import { AxiosError, isCancel } from 'axios';

// React Native on Android reports a timeout as a network error, so the duration is checked too.
function isTimeout({ code, config }, durationMs) {
  return code === AxiosError.ECONNABORTED || durationMs >= config?.timeout;
}

function getErrorCode(axiosError, durationMs) {
  if (isCancel(axiosError)) return 'cancelled';
  if (!axiosError.response) return isTimeout(axiosError, durationMs) ? 'timeout' : 'offline';
  return axiosError.response.data?.error?.code ?? 'serverError';
}

// Retry-After holds either seconds or an HTTP date.
function parseRetryAfterSec(header) {
  const delaySec = /^\d+$/.test(header) ? Number(header) : (Date.parse(header) - Date.now()) / 1000;
  return delaySec > 0 ? Math.ceil(delaySec) : undefined;
}

/**
 * A request that failed after durationMs. `code` is the server's error code, `offline` (a network
 * error), `timeout` (no reply), `serverError` (a reply with no code) or `cancelled` (the token
 * changed before the reply). The axios error is not kept, because it holds the token.
 */
export class ApiError extends Error {
  constructor(axiosError, durationMs) {
    const { response } = axiosError;
    super(response?.data?.error?.message ?? axiosError.message);
    this.name = 'ApiError';
    this.code = getErrorCode(axiosError, durationMs);
    this.status = response?.status;
    this.field = response?.data?.error?.field;
    this.retryAfterSec = parseRetryAfterSec(response?.headers['retry-after']);
  }
}

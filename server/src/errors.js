/** An error that the client receives as `{ error: { code, message, field? } }`. */
export class HttpError extends Error {
  constructor(status, code, message, { field, retryAfterSec, cause } = {}) {
    super(message, { cause });
    this.name = 'HttpError';
    this.status = status;
    this.code = code;
    this.field = field;
    this.retryAfterSec = retryAfterSec;
  }
}

export function createUnauthorizedError() {
  return new HttpError(401, 'unauthorized', 'The bearer token is missing, expired or revoked');
}

import { HttpError } from '../errors.js';

function convertToHttpError(error) {
  if (error instanceof HttpError) return error;
  if (error.type === 'entity.too.large') {
    return new HttpError(413, 'bodyTooLarge', `The body exceeds ${error.limit} bytes`);
  }
  // The body parser sets `expose` on client errors. Its messages quote the body.
  if (error.expose) {
    return new HttpError(400, 'invalidInput', 'body is not valid UTF-8 JSON', { field: 'body' });
  }
  return new HttpError(500, 'serverError', 'Internal server error');
}

export function rejectUnknownRoute(request) {
  throw new HttpError(404, 'routeNotFound', `No route matches ${request.method} ${request.path}`);
}

// Express recognises an error handler by its four parameters.
export function sendError(error, request, response, _next) {
  const { status, code, message, field, retryAfterSec } = convertToHttpError(error);
  // pino-http logs response.err when the response ends.
  if (status >= 500) response.err = error;
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  if (retryAfterSec) response.set('Retry-After', String(retryAfterSec));
  response.status(status).json({ error: { code, message, field } });
}

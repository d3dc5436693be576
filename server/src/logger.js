import pick from 'lodash/pick.js';
import { destination as createDestination, pino } from 'pino';
import { pinoHttp } from 'pino-http';

// Only listed fields are logged. Query strings and headers hold credentials, and the errors of pg,
// axios and nodemailer carry rows, request bodies and addresses.
const LOG_SERIALIZERS = {
  req: ({ id, method, originalUrl }) => ({ id, method, path: originalUrl.split('?')[0] }),
  res: ({ statusCode }) => ({ statusCode }),
  err: (error) => ({
    ...pick(error, ['name', 'code', 'message', 'stack']),
    cause: error.cause && pick(error.cause, ['name', 'code', 'responseCode']),
  }),
};

/** Returns a logger that writes JSON lines to destination, by default standard output. */
export function createLogger(level, destination = createDestination({ sync: false })) {
  return pino({ level, serializers: LOG_SERIALIZERS }, destination);
}

/** Returns middleware that logs one line for each request. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    serializers: LOG_SERIALIZERS,
    wrapSerializers: false,
    customLogLevel: (request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
  });
}

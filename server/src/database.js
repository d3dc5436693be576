import noop from 'lodash/noop.js';
import { Pool, TypeOverrides, types } from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 15_000;

function createTypeParsers() {
  const { DATE, INT8, TIMESTAMPTZ } = types.builtins;
  const parseTimestamp = types.getTypeParser(TIMESTAMPTZ);
  const parsers = new TypeOverrides();
  // pg's default, a local-time Date, shifts the day.
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  parsers.setTypeParser(INT8, Number);
  return parsers;
}

/** Returns a pool that replaces lost connections. Dates and instants are read as ISO strings. */
export function createPool(databaseUrl, logger) {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    keepAlive: true,
    types: createTypeParsers(),
  });
  // An 'error' event without a listener ends the process. A lost connection emits one on its
  // client, and the pool repeats it when that client is idle.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', noop);
  return pool;
}

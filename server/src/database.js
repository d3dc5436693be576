import noop from 'lodash/noop.js';
import { Pool, TypeOverrides, types } from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 10_000;
// Longer than a Strava token refresh, which runs in a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 20_000;

// PostgreSQL does not notice a connection that went silent, and would keep its locks. PgBouncer
// refuses these settings as startup parameters, so each transaction sets them.
const BEGIN_STATEMENT = `
  BEGIN;
  SET LOCAL statement_timeout = ${QUERY_TIMEOUT_MS};
  SET LOCAL idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS}`;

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

/** Returns a pool that replaces lost or silent connections and reads dates as ISO strings. */
export function createPool(databaseUrl, logger, queryTimeoutMs = QUERY_TIMEOUT_MS) {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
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

/** Calls operation with a client of pool, and commits unless it rejects. */
export async function runTransaction(pool, operation) {
  const client = await pool.connect();
  try {
    await client.query(BEGIN_STATEMENT);
    const result = await operation(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // After a failed ROLLBACK the transaction may be open. release(error) discards the client.
    await client.query('ROLLBACK').then(
      () => client.release(),
      (rollbackError) => client.release(rollbackError),
    );
    throw error;
  }
}

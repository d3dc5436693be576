import { fileURLToPath } from 'node:url';

import noop from 'lodash/noop.js';
import { runner } from 'node-pg-migrate';
import { Pool, TypeOverrides, types } from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 15_000;
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../sql', import.meta.url));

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

/** Applies the pending migrations in one transaction and resolves their names. */
export async function migrateDatabase(databaseUrl) {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: noop,
  });
  return migrations.map((migration) => migration.name);
}

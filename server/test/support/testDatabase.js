import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { Client } from 'pg';

const ENV_FILE_PATH = fileURLToPath(new URL('../../../.env', import.meta.url));
const CONNECTION_TIMEOUT_MS = 5000;
const SETUP_INSTRUCTION =
  'Start PostgreSQL and set DATABASE_URL, in the environment or in .env at the repository root, ' +
  'to a role that may create databases (see .env.example).';

function getServerUrl() {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  if (!process.env.DATABASE_URL) throw new Error(`DATABASE_URL is not set. ${SETUP_INSTRUCTION}`);
  return process.env.DATABASE_URL;
}

/** Runs one statement on a connection of its own and resolves its rows. */
async function queryDatabase(connectionString, text, values) {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL at DATABASE_URL. */
export async function createTestDatabase() {
  const serverUrl = getServerUrl();
  const name = `tercet_test_${randomBytes(8).toString('hex')}`;
  try {
    await queryDatabase(serverUrl, `CREATE DATABASE ${name}`);
  } catch (error) {
    const reason = error.message || error.code;
    throw new Error(`Cannot create a test database (${reason}). ${SETUP_INSTRUCTION}`);
  }

  function terminateConnections() {
    return queryDatabase(
      serverUrl,
      `SELECT pg_terminate_backend(pid, $2) FROM pg_stat_activity
       WHERE datname = $1 AND usename = current_user`,
      [name, CONNECTION_TIMEOUT_MS],
    );
  }

  // WITH (FORCE) fails for an ordinary role while an autovacuum worker is in the database.
  async function dropDatabase() {
    await terminateConnections();
    await queryDatabase(serverUrl, `DROP DATABASE ${name}`);
  }

  const databaseUrl = new URL(serverUrl);
  databaseUrl.pathname = name;
  return {
    databaseUrl: databaseUrl.href,
    drop: dropDatabase,
    // Together, these two imitate a restart of PostgreSQL for this database alone.
    terminateConnections,
    setAcceptsConnections: (isAccepting) =>
      queryDatabase(serverUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAccepting}`),
  };
}

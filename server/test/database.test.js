import assert from 'node:assert/strict';
import { test } from 'node:test';

import chunk from 'lodash/chunk.js';
import difference from 'lodash/difference.js';
import times from 'lodash/times.js';

import { createPool, runTransaction } from '../src/database.js';
import { createLogger } from '../src/logger.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { setUpDatabase } from './support/testServer.js';

const database = await setUpDatabase();

const QUERY_TIMEOUT_MS = 1000;
const POOL_SIZE = 10;
const PGBOUNCER_STARTUP_PARAMETERS = ['user', 'database', 'client_encoding', 'application_name'];

async function createProxiedPool(t) {
  const proxy = await startDatabaseProxy(t, database.databaseUrl);
  const pool = createPool(proxy.databaseUrl, createLogger('silent'), QUERY_TIMEOUT_MS);
  t.after(() => pool.end());
  return { proxy, pool };
}

async function getBackendPid(client) {
  return (await client.query('SELECT pg_backend_pid() AS pid')).rows[0].pid;
}

test('the pool sends only startup parameters that PgBouncer accepts', async (t) => {
  const { proxy, pool } = await createProxiedPool(t);
  await getBackendPid(pool);

  // Names and values lie between an 8-byte header and two NUL bytes.
  const parameters = chunk(String(proxy.startupMessages[0].subarray(8, -2)).split('\0'), 2);
  const names = parameters.map(([name]) => name);
  assert.deepEqual(difference(names, PGBOUNCER_STARTUP_PARAMETERS), []);
});

for (const [description, runQuery] of [
  ['query', getBackendPid],
  ['transaction', (pool) => runTransaction(pool, getBackendPid)],
]) {
  test(`a ${description} on a silent connection times out and frees its pool slot`, async (t) => {
    const { proxy, pool } = await createProxiedPool(t);
    await Promise.all(times(POOL_SIZE, () => runQuery(pool)));
    proxy.pauseConnections();

    await Promise.all(times(POOL_SIZE, () => assert.rejects(runQuery(pool), /Query read timeout/)));

    await assert.doesNotReject(runQuery(pool));
  });
}

for (const [setting, expectedValue] of [
  ['statement_timeout', '10s'],
  ['idle_in_transaction_session_timeout', '20s'],
]) {
  test(`runTransaction sets ${setting} to ${expectedValue}`, async () => {
    const { rows } = await runTransaction(database.pool, (client) =>
      client.query(`SHOW ${setting}`),
    );

    assert.equal(rows[0][setting], expectedValue);
  });
}

/** Runs a transaction that calls beforeFailure and rejects. Resolves its backend's process id. */
async function failTransaction(beforeFailure) {
  let backendPid;
  const transaction = runTransaction(database.pool, async (client) => {
    backendPid = await getBackendPid(client);
    await beforeFailure?.(client);
    throw new Error('Operation failed');
  });
  await assert.rejects(transaction, /Operation failed/);
  return backendPid;
}

test('the pool reuses a client after ROLLBACK succeeds', async () => {
  const backendPid = await failTransaction();

  assert.equal(await getBackendPid(database.pool), backendPid);
});

test('the pool discards a client after ROLLBACK fails', async (t) => {
  const backendPid = await failTransaction((client) => {
    t.mock.method(client, 'query', () => Promise.reject(new Error('ROLLBACK failed')), {
      times: 1,
    });
  });

  assert.notEqual(await getBackendPid(database.pool), backendPid);
});

test('the pool replaces a connection that is lost during a transaction', async () => {
  const backendPid = await failTransaction(database.terminateConnections);

  assert.notEqual(await getBackendPid(database.pool), backendPid);
});

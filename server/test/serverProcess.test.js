import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';

import times from 'lodash/times.js';

import { migrateDatabase } from '../src/migrations.js';
import { saveAccountData } from './support/accountData.js';
import { createTestEmail, getRaceAndPlan, summarizeError } from './support/apiClient.js';
import { createTestRaceAndPlan } from './support/entities.js';
import { ENTRY_POINT_PATH, startServerProcess } from './support/serverProcess.js';
import { setUpDatabase, WRONG_CODE } from './support/testServer.js';

const database = await setUpDatabase();

async function runDuringDatabaseOutage(operation) {
  await database.setAcceptsConnections(false);
  try {
    await database.terminateConnections();
    return await operation();
  } finally {
    await database.setAcceptsConnections(true);
  }
}

test('the server refuses to start without its settings and names them', () => {
  const { status, stderr } = spawnSync(process.execPath, [ENTRY_POINT_PATH], { env: {} });

  assert.equal(status, 1);
  assert.match(String(stderr), /DATABASE_URL is not set; SMTP_URL is not set/);
});

test('a second migration run applies nothing', async () => {
  assert.deepEqual(await migrateDatabase(database.databaseUrl), []);
});

for (const timeZone of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`dates and instants do not shift on a server and database in ${timeZone}`, async (t) => {
    const environment = { TZ: timeZone, PGOPTIONS: `-c TimeZone=${timeZone}` };
    const { api, signIn } = await startServerProcess(t, database, { environment });
    await signIn();

    await saveAccountData(api);

    assert.deepEqual(await getRaceAndPlan(api), createTestRaceAndPlan());
  });
}

test('with TRUSTED_PROXY_COUNT, one client at its limit does not block another', async (t) => {
  const environment = { TRUSTED_PROXY_COUNT: '1' };
  const { api } = await startServerProcess(t, database, { environment });
  const sendWrongCode = (clientAddress) =>
    api
      .post('/auth/verify')
      .set('X-Forwarded-For', clientAddress)
      .send({ email: createTestEmail(), code: WRONG_CODE });

  await Promise.all(times(60, () => sendWrongCode('192.0.2.1')));

  await sendWrongCode('192.0.2.1').expect(429);
  await sendWrongCode('192.0.2.2').expect(401);
});

test('SIGTERM lets a request in progress finish, then exits with 0', async (t) => {
  let exitCodePromise;
  async function beforeAccept() {
    exitCodePromise = server.stop();
    await server.waitForLogEntry('Server stopping');
  }
  const server = await startServerProcess(t, database, { smtpOptions: { beforeAccept } });

  await server.api.post('/auth/request-code').send({ email: createTestEmail() }).expect(204);

  assert.equal(await exitCodePromise, 0);
});

test('GET /ready returns 503 during a database outage', async (t) => {
  const { api } = await startServerProcess(t, database);

  const response = await runDuringDatabaseOutage(() => api.get('/ready'));

  assert.equal(summarizeError(response), '503 databaseUnavailable');
});

test('the server recovers after a database outage', async (t) => {
  const { api, signIn } = await startServerProcess(t, database);
  await signIn();

  await runDuringDatabaseOutage(() => api.get('/changes').expect(500));

  await api.get('/changes').expect(200);
});

test('the server deletes expired codes, tokens, states and counters', async (t) => {
  await database.pool.query(`
    INSERT INTO accounts (email) VALUES ('expired'), ('valid');
    CREATE VIEW entries AS
      SELECT id, email, now() + CASE email WHEN 'valid' THEN interval '1h' ELSE '-1h' END AS expiry
      FROM accounts WHERE email IN ('expired', 'valid');
    INSERT INTO sign_in_codes SELECT email, email, 0, expiry FROM entries;
    INSERT INTO auth_tokens SELECT email, id, expiry FROM entries;
    INSERT INTO strava_states SELECT id, email, expiry FROM entries;
    INSERT INTO rate_limits SELECT email, 1, extract(epoch FROM expiry) * 1000 FROM entries`);

  await startServerProcess(t, database);

  const { rows } = await database.pool.query(`
    SELECT key FROM (
      SELECT key FROM rate_limits
      UNION ALL SELECT code_hash FROM sign_in_codes
      UNION ALL SELECT token_hash FROM auth_tokens
      UNION ALL SELECT state_hash FROM strava_states
    ) AS stored WHERE key IN ('expired', 'valid')`);
  assert.deepEqual(rows, Array(4).fill({ key: 'valid' }));
});

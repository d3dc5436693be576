import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { createPostgresRepositories } from '../src/repositories/index.js';
import { saveAccountData } from './support/accountData.js';
import { LATER } from './support/entities.js';
import { setUpDatabase, startTestServer } from './support/testServer.js';

const database = await setUpDatabase();

// rate_limits holds only keyed hashes, and a deletion must not reset its counters.
const TABLES_WITHOUT_ACCOUNT_DATA = ['migrations', 'rate_limits'];

async function listTableNames({ isEmpty }) {
  const { rows } = await database.pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1)",
    [TABLES_WITHOUT_ACCOUNT_DATA],
  );
  const tableNames = [];
  for (const { tablename } of rows) {
    const { rowCount } = await database.pool.query(`SELECT FROM ${tablename}`);
    if ((rowCount === 0) === isEmpty) tableNames.push(tablename);
  }
  return tableNames;
}

async function createAccountInEveryTable(t) {
  const server = await startTestServer(t, database);
  const { api, accountId, email } = await server.signIn();
  await saveAccountData(api);
  await server.requestCode(email);
  const { strava } = createPostgresRepositories(database.pool);
  await strava.saveState(accountId, { stateHash: 'hash', expiresAt: LATER });
  await strava.saveConnection(accountId, { status: 'connected', encryptedTokens: 'tokens' });

  assert.deepEqual(await listTableNames({ isEmpty: true }), []);
  return api;
}

beforeEach(() => database.pool.query('DELETE FROM accounts; DELETE FROM sign_in_codes'));

test('DELETE /account leaves no row in any table of the catalog', async (t) => {
  const api = await createAccountInEveryTable(t);

  await api.delete('/account').expect(204);

  assert.deepEqual(await listTableNames({ isEmpty: false }), []);
});

test('DELETE /account deletes nothing when one row cannot be deleted', async (t) => {
  const api = await createAccountInEveryTable(t);
  await database.pool.query(`
    CREATE TABLE restrictions (account_id uuid REFERENCES plans);
    INSERT INTO restrictions SELECT account_id FROM plans`);
  t.after(() => database.pool.query('DROP TABLE restrictions'));

  await api.delete('/account').expect(500);

  assert.deepEqual(await listTableNames({ isEmpty: true }), []);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { COLLECTION_NAMES } from '@tercet/engine';

import { REVISION_BYTE_COUNT } from '../src/repositories/revisions.js';
import { getBody, saveRecords, summarizeError } from './support/apiClient.js';
import { createTestRecord, createTestRecords, LATER } from './support/entities.js';
import { setUpDatabase, startTestServer } from './support/testServer.js';
import { sendUpload, UPLOAD_ROUTES } from './support/uploads.js';

const database = await setUpDatabase();

const LIMIT_BYTE_COUNT = 200 * 1024 ** 2;

async function createAccount(t) {
  const { api, accountId } = await (await startTestServer(t, database)).signIn();
  return {
    api,
    async getByteCount() {
      const statement = 'SELECT stored_byte_count FROM accounts WHERE id = $1';
      return (await database.pool.query(statement, [accountId])).rows[0].stored_byte_count;
    },
    async setByteCount(byteCount) {
      const statement = 'UPDATE accounts SET stored_byte_count = $2 WHERE id = $1';
      await database.pool.query(statement, [accountId, byteCount]);
    },
  };
}

for (const route of UPLOAD_ROUTES) {
  test(`${route} returns 403 once the account stores 200 MB`, async (t) => {
    const { api, setByteCount } = await createAccount(t);
    await setByteCount(LIMIT_BYTE_COUNT - 1);
    await sendUpload(api, route).expect(204);

    assert.equal(summarizeError(await sendUpload(api, route)), '403 storageLimitReached');
  });
}

for (const collectionName of COLLECTION_NAMES) {
  test(`100 ${collectionName} count as 10 to 50 kB`, async (t) => {
    const { api, getByteCount } = await createAccount(t);

    await saveRecords(api, collectionName, createTestRecords(collectionName, 100));

    const byteCount = await getByteCount();
    assert.ok(byteCount > 10_000 && byteCount < 50_000, `received ${byteCount}`);
  });
}

test('an edit counts only its revision and the growth of the record', async (t) => {
  const { api, getByteCount } = await createAccount(t);
  const injury = createTestRecord('injuries', { note: 'a'.repeat(10) });
  await saveRecords(api, 'injuries', [injury]);
  const initialByteCount = await getByteCount();

  await saveRecords(api, 'injuries', [{ ...injury, note: 'a'.repeat(50), updatedAt: LATER }]);

  assert.equal((await getByteCount()) - initialByteCount, REVISION_BYTE_COUNT + 40);
});

test('DELETE /strava erases the activities of an account at its limit', async (t) => {
  const { api, setByteCount } = await createAccount(t);
  await sendUpload(api, 'POST /activities');
  await setByteCount(LIMIT_BYTE_COUNT);

  await api.delete('/strava').expect(204);

  assert.equal((await getBody(api, '/changes')).activities[0].avgHr, undefined);
});

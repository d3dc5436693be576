import assert from 'node:assert/strict';
import { test } from 'node:test';

import { COLLECTION_NAMES } from '@tercet/engine';

import { createPostgresRepositories } from '../src/repositories/index.js';
import { createRecordRepository } from '../src/repositories/records.js';
import { getBody, saveRecords, summarizeError } from './support/apiClient.js';
import { createTestRecord, createTestRecords, LATER, REVISION } from './support/entities.js';
import { setUpDatabase, startSignedInApi, startTestServer } from './support/testServer.js';

const database = await setUpDatabase();

function listRecordIds(changes) {
  return COLLECTION_NAMES.flatMap((name) => changes[name]).map((record) => record.id);
}

test('a new account has no changes', async (t) => {
  const api = await startSignedInApi(t, database);

  const { revisionId, ...changes } = await getBody(api, '/changes');

  assert.deepEqual(changes, {
    planRevisionId: null,
    profile: null,
    logs: [],
    activities: [],
    injuries: [],
    adjustments: [],
    proposals: [],
    cursor: '0',
    hasMore: false,
  });
});

test('pages continue across collections', async (t) => {
  const api = await startSignedInApi(t, database);
  await saveRecords(api, 'injuries', createTestRecords('injuries', 2));
  await saveRecords(api, 'logs', createTestRecords('logs', 4));

  const firstPage = await getBody(api, '/changes?limit=3');
  const secondPage = await getBody(api, `/changes?limit=3&cursor=${firstPage.cursor}`);

  assert.deepEqual(listRecordIds(firstPage), ['logs-0', 'injuries-0', 'injuries-1']);
  assert.deepEqual(listRecordIds(secondPage), ['logs-1', 'logs-2', 'logs-3']);
  assert.deepEqual([firstPage.hasMore, secondPage.hasMore], [true, false]);
});

test('a record that was deleted after the cursor is returned', async (t) => {
  const api = await startSignedInApi(t, database);
  const logs = createTestRecords('logs', 2);
  await saveRecords(api, 'logs', logs);
  const { cursor } = await getBody(api, '/changes');
  const deletedLog = { ...logs[0], deletedAt: LATER, updatedAt: LATER };

  await saveRecords(api, 'logs', [deletedLog]);

  assert.deepEqual((await getBody(api, `/changes?cursor=${cursor}`)).logs, [deletedLog]);
});

test('a repeated upload does not advance the cursor', async (t) => {
  const api = await startSignedInApi(t, database);
  await saveRecords(api, 'logs', [createTestRecord('logs')]);
  const { cursor } = await getBody(api, '/changes');

  await saveRecords(api, 'logs', [createTestRecord('logs')]);

  assert.equal((await getBody(api, `/changes?cursor=${cursor}`)).cursor, cursor);
});

for (const query of ['cursor=abc', 'cursor=99999999999999999999', 'limit=0', 'limit=1001']) {
  test(`${query} returns 400`, async (t) => {
    const api = await startSignedInApi(t, database);
    const [field] = query.split('=');

    assert.equal(summarizeError(await api.get(`/changes?${query}`)), `400 invalidInput ${field}`);
  });
}

test('a write cannot commit ahead of an earlier write of the account', async (t) => {
  const { accountId } = await (await startTestServer(t, database)).signIn();
  const client = await database.pool.connect();
  t.after(() => client.release(true));
  await client.query("SET lock_timeout = '10ms'");

  await createPostgresRepositories(database.pool).runInTransaction(async ({ records }) => {
    await records.saveRecords(accountId, 'logs', [createTestRecord('logs')], REVISION);

    const injuries = [createTestRecord('injuries')];
    const laterWrite = createRecordRepository(client).saveRecords(
      accountId,
      'injuries',
      injuries,
      REVISION,
    );
    await assert.rejects(laterWrite, /lock timeout/);
  });
});

test('a reader that pages during concurrent writes receives each record once', async (t) => {
  const api = await startSignedInApi(t, database);
  const sentIds = [];
  const receivedIds = [];
  let isWriting = true;

  async function writeCollection(collectionName) {
    for (const record of createTestRecords(collectionName, 40)) {
      await saveRecords(api, collectionName, [record]);
      sentIds.push(record.id);
    }
  }

  async function readPages(cursor) {
    const wasWriting = isWriting;
    const page = await getBody(api, `/changes?limit=7&cursor=${cursor}`);
    receivedIds.push(...listRecordIds(page));
    if (wasWriting || page.hasMore) await readPages(page.cursor);
  }

  const writes = Promise.all(COLLECTION_NAMES.map(writeCollection)).finally(() => {
    isWriting = false;
  });
  await Promise.all([writes, readPages(0)]);

  assert.deepEqual(receivedIds.sort(), sentIds.sort());
});

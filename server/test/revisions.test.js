import assert from 'node:assert/strict';
import { test } from 'node:test';

import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';

import { readAccountData, saveAccountData } from './support/accountData.js';
import { getBody, summarizeError } from './support/apiClient.js';
import { setUpDatabase, startSignedInApi } from './support/testServer.js';
import { sendUpload, UPLOAD_ROUTES } from './support/uploads.js';

const database = await setUpDatabase();

async function getRevisionId(api) {
  return (await getBody(api, '/changes')).revisionId;
}

for (const route of UPLOAD_ROUTES) {
  test(`${route} makes revisionId the latest revision`, async (t) => {
    const api = await startSignedInApi(t, database);
    const replacesRevisionId = await getRevisionId(api);

    await sendUpload(api, route, { revisionId: 'upload', replacesRevisionId }).expect(204);

    assert.equal((await getBody(api, '/changes?revisionId=upload')).revisionId, 'upload');
  });

  test(`${route} stores nothing when replacesRevisionId is stale`, async (t) => {
    const api = await startSignedInApi(t, database);
    const replacesRevisionId = await getRevisionId(api);
    await saveAccountData(api);
    const expectedData = await readAccountData(api);

    const response = await sendUpload(api, route, { replacesRevisionId });

    assert.equal(summarizeError(response), '409 staleRevision');
    assert.deepEqual(await readAccountData(api), expectedData);
  });

  test(`one of 8 concurrent ${route} requests replaces a revision`, async (t) => {
    const api = await startSignedInApi(t, database);
    const query = { replacesRevisionId: await getRevisionId(api) };

    const responses = await Promise.all(times(8, () => sendUpload(api, route, query)));

    assert.deepEqual(countBy(responses, 'status'), { 204: 1, 409: 7 });
  });
}

test('an upload without revisionId gets a new one', async (t) => {
  const api = await startSignedInApi(t, database);
  await sendUpload(api, 'POST /logs');
  const firstRevisionId = await getRevisionId(api);

  await sendUpload(api, 'POST /injuries');

  assert.notEqual(await getRevisionId(api), firstRevisionId);
});

test('DELETE /strava adds a revision', async (t) => {
  const api = await startSignedInApi(t, database);
  await sendUpload(api, 'POST /activities', { revisionId: 'upload' });

  await api.delete('/strava').expect(204);

  assert.notEqual(await getRevisionId(api), 'upload');
});

test('the plan keeps the revisionId of its upload after later writes', async (t) => {
  const api = await startSignedInApi(t, database);
  await sendUpload(api, 'PUT /plan', { revisionId: 'plan-upload' });

  await sendUpload(api, 'PUT /profile');

  assert.equal((await getBody(api, '/changes')).planRevisionId, 'plan-upload');
  assert.equal((await getBody(api, '/plan')).revisionId, 'plan-upload');
});

test("GET /changes accepts the account's first revisionId after later writes", async (t) => {
  const api = await startSignedInApi(t, database);
  const revisionId = await getRevisionId(api);
  await saveAccountData(api);

  await api.get('/changes').query({ revisionId }).expect(200);
});

test('GET /changes returns 409 for a revisionId that the account lacks', async (t) => {
  const api = await startSignedInApi(t, database);
  const revisionId = await getRevisionId(await startSignedInApi(t, database));

  const response = await api.get('/changes').query({ revisionId });

  assert.equal(summarizeError(response), '409 unknownRevision');
});

test('GET /changes returns 409 for a cursor past the last change number', async (t) => {
  const api = await startSignedInApi(t, database);
  await sendUpload(api, 'POST /logs');

  assert.equal(summarizeError(await api.get('/changes?cursor=2')), '409 unknownRevision');
});

test('a revisionId with a NUL character returns 400', async (t) => {
  const api = await startSignedInApi(t, database);

  const response = await sendUpload(api, 'POST /logs', { revisionId: 'a\0' });

  assert.equal(summarizeError(response), '400 invalidInput revisionId');
});

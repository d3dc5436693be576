import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getBody, summarizeError } from './support/apiClient.js';
import { createTestProfile } from './support/entities.js';
import { setUpDatabase, startSignedInApi, startTestServer } from './support/testServer.js';

const database = await setUpDatabase();

test('GET /profile returns 404 for a new account', async (t) => {
  const api = await startSignedInApi(t, database);

  assert.equal(summarizeError(await api.get('/profile')), '404 profileNotFound');
});

test('GET /profile takes accountId and stravaConnected from the server alone', async (t) => {
  const { api, accountId } = await (await startTestServer(t, database)).signIn();

  await api.put('/profile').send(createTestProfile({ accountId: 'other', stravaConnected: true }));

  const expectedProfile = createTestProfile({ accountId, stravaConnected: false });
  assert.deepEqual(await getBody(api, '/profile'), expectedProfile);
});

test('PUT /profile names an invalid field', async (t) => {
  const api = await startSignedInApi(t, database);

  const response = await api.put('/profile').send(createTestProfile({ ftpW: 2500 }));

  assert.equal(summarizeError(response), '400 invalidInput ftpW');
});

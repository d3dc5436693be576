import assert from 'node:assert/strict';
import { test } from 'node:test';

import { saveAccountData } from './support/accountData.js';
import { getBody, summarizeError } from './support/apiClient.js';
import { createTestProfile, EARLIER, LATER, NOW } from './support/entities.js';
import { setUpDatabase, startSignedInApi, startTestServer } from './support/testServer.js';

const database = await setUpDatabase();

const EDITED_PROFILE = createTestProfile({ ftpW: 250, updatedAt: LATER });

async function startWithProfileAndPlan(t) {
  const api = await startSignedInApi(t, database);
  await saveAccountData(api);
  return api;
}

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

test('PUT /profile stores the profile when its preconditions hold', async (t) => {
  const api = await startWithProfileAndPlan(t);
  const preconditions = { planVersion: 1, replacesProfileUpdatedAt: NOW };

  await api.put('/profile').query(preconditions).send(EDITED_PROFILE).expect(204);

  assert.equal((await getBody(api, '/profile')).ftpW, 250);
});

for (const [precondition, expectedError] of [
  [{ planVersion: 0 }, '409 stalePlanVersion'],
  [{ replacesProfileUpdatedAt: EARLIER }, '409 staleProfile'],
]) {
  test(`PUT /profile stores nothing when ${Object.keys(precondition)} is stale`, async (t) => {
    const api = await startWithProfileAndPlan(t);

    const response = await api.put('/profile').query(precondition).send(EDITED_PROFILE);

    assert.equal(summarizeError(response), expectedError);
    assert.equal((await getBody(api, '/profile')).ftpW, null);
  });
}

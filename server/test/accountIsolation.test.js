import assert from 'node:assert/strict';
import { test } from 'node:test';

import times from 'lodash/times.js';

import { readAccountData, saveAccountData } from './support/accountData.js';
import { getBody, summarizeError } from './support/apiClient.js';
import { createTestProfile } from './support/entities.js';
import { setUpDatabase, startTestServer } from './support/testServer.js';
import { sendRequest, UPLOAD_BODIES } from './support/uploads.js';

const database = await setUpDatabase();

// Each body has the ids of the first account's data, with a greater updatedAt.
const WRITE_BODIES = {
  ...UPLOAD_BODIES,
  'POST /auth/sign-out': {},
  'DELETE /strava': {},
  'DELETE /account': {},
};
const READ_ROUTES = ['GET /profile', 'GET /plan', 'GET /changes'];
// The tests of their isolation need the fake Strava, so they are in the dev workspace.
const STRAVA_ROUTES = [
  'GET /strava',
  'POST /strava/authorization',
  'POST /strava/connection',
  'GET /strava/activities',
];

for (const route of [...READ_ROUTES, ...Object.keys(WRITE_BODIES), ...STRAVA_ROUTES]) {
  test(`${route} returns 401 without a token`, async (t) => {
    const server = await startTestServer(t, database);

    assert.equal(summarizeError(await sendRequest(server.api, route)), '401 unauthorized');
  });
}

for (const route of READ_ROUTES) {
  test(`${route} returns nothing of another account`, async (t) => {
    const server = await startTestServer(t, database);
    const [firstAccount, secondAccount] = [await server.signIn(), await server.signIn()];
    const emptyResponse = await sendRequest(secondAccount.api, route);

    await saveAccountData(firstAccount.api);

    assert.deepEqual((await sendRequest(secondAccount.api, route)).body, emptyResponse.body);
  });
}

for (const [route, body] of Object.entries(WRITE_BODIES)) {
  test(`${route} changes nothing of another account`, async (t) => {
    const server = await startTestServer(t, database);
    const [firstAccount, secondAccount] = [await server.signIn(), await server.signIn()];
    await saveAccountData(firstAccount.api);
    const expectedData = await readAccountData(firstAccount.api);

    const { accountId } = firstAccount;
    await sendRequest(secondAccount.api, route, { ...body, accountId }).expect(204);

    assert.deepEqual(await readAccountData(firstAccount.api), expectedData);
  });
}

test('concurrent requests each act on the account of their own token', async (t) => {
  const server = await startTestServer(t, database);
  const accounts = await Promise.all(times(8, () => server.signIn()));
  await Promise.all(accounts.map(({ api }) => api.put('/profile').send(createTestProfile())));

  const profiles = await Promise.all(accounts.map(({ api }) => getBody(api, '/profile')));

  const getAccountId = ({ accountId }) => accountId;
  assert.deepEqual(profiles.map(getAccountId), accounts.map(getAccountId));
});

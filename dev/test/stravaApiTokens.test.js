import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getBody, summarizeError } from '@tercet/server/test/support/apiClient.js';
import { HOUR_MS } from '@tercet/server/test/support/testClock.js';
import { setUpDatabase } from '@tercet/server/test/support/testServer.js';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';

import {
  connectStrava,
  requestActivities,
  startWithConnectedAccount,
} from './support/stravaApi.js';

const { databaseUrl } = await setUpDatabase();

const ACCESS_TOKEN_LIFETIME_MS = 6 * HOUR_MS;

async function assertReconnectNeeded(api) {
  assert.equal(summarizeError(await requestActivities(api)), '409 stravaNotConnected');
  assert.equal((await getBody(api, '/strava')).needsReconnect, true);
  assert.equal((await getBody(api, '/strava')).isConnected, false);
}

async function startWithExpiredToken(t) {
  const setup = await startWithConnectedAccount(t, { databaseUrl });
  setup.advanceTime(ACCESS_TOKEN_LIFETIME_MS);
  return setup;
}

test('a valid access token is not refreshed', async (t) => {
  const { api, fakeStrava } = await startWithConnectedAccount(t, { databaseUrl });
  const [grant] = fakeStrava.grants;

  await requestActivities(api).expect(200);

  assert.deepEqual(fakeStrava.grants, [grant]);
});

test('a second refresh uses the rotated refresh token', async (t) => {
  const { api, advanceTime } = await startWithExpiredToken(t);
  await requestActivities(api).expect(200);
  advanceTime(ACCESS_TOKEN_LIFETIME_MS);

  await requestActivities(api).expect(200);
});

test('concurrent reads with an expired access token all succeed', async (t) => {
  const { api } = await startWithExpiredToken(t);

  const responses = await Promise.all(times(6, () => requestActivities(api)));

  assert.deepEqual(countBy(responses, 'status'), { 200: 6 });
});

test('an access token that Strava refuses early is refreshed', async (t) => {
  const { api, fakeStrava } = await startWithConnectedAccount(t, { databaseUrl });
  fakeStrava.failNextRequests('invalid_access_token');

  await requestActivities(api).expect(200);
});

test('a refused refresh token asks for a reconnect', async (t) => {
  const { api, fakeStrava } = await startWithConnectedAccount(t, { databaseUrl });

  fakeStrava.revokeGrants();

  await assertReconnectNeeded(api);
});

test('a scope that is still missing after a refresh asks for a reconnect', async (t) => {
  const { api, fakeStrava } = await startWithConnectedAccount(t, { databaseUrl });

  fakeStrava.failNextRequests('missing_activity_scope', null, 'missing_activity_scope');

  await assertReconnectNeeded(api);
});

test('a reconnect restores reading', async (t) => {
  const { api, fakeStrava } = await startWithExpiredToken(t);
  fakeStrava.revokeGrants();
  await requestActivities(api).expect(409);

  await connectStrava(api);

  await requestActivities(api).expect(200);
});

for (const errorName of ['invalid_client_id', 'invalid_client_secret', 'server_error']) {
  test(`a refresh that fails with ${errorName} keeps the connection`, async (t) => {
    const { api, fakeStrava } = await startWithExpiredToken(t);
    fakeStrava.failNextRequests(errorName);

    assert.equal(summarizeError(await requestActivities(api)), '503 stravaFailed');
    await requestActivities(api).expect(200);
  });
}

test('a failed refresh is logged without the client secret or a token', async (t) => {
  const { api, fakeStrava, logLines } = await startWithExpiredToken(t);
  fakeStrava.failNextRequests('invalid_client_secret');

  await requestActivities(api);

  assert.match(logLines.at(-1), /Strava replied with status 401/);
  assert.doesNotMatch(logLines.join(''), /fake-(client-secret|access|refresh)/);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getBody, saveRecords, summarizeError } from '@tercet/server/test/support/apiClient.js';
import { createTestRecord, LATER, NOW } from '@tercet/server/test/support/entities.js';
import { MINUTE_MS } from '@tercet/server/test/support/testClock.js';
import { setUpDatabase } from '@tercet/server/test/support/testServer.js';

import {
  authorizeStrava,
  connectStrava,
  requestActivities,
  startWithAccount,
  startWithConnectedAccount,
} from './support/stravaApi.js';

const { databaseUrl, pool } = await setUpDatabase();

const DISCONNECTED_STATUS = { isAvailable: true, isConnected: false, needsReconnect: false };
const ACTIVITY = createTestRecord('activities');
const ERASED_ACTIVITY = {
  id: ACTIVITY.id,
  source: 'strava',
  sourceId: ACTIVITY.sourceId,
  sport: 'run',
  localDate: ACTIVITY.localDate,
  matchedSessionId: ACTIVITY.matchedSessionId,
  deletedAt: NOW,
  isRemovedByDisconnect: true,
};

async function getConnectionError(api, authorization) {
  return summarizeError(await api.post('/strava/connection').send(authorization));
}

test('an approved authorization connects the account', async (t) => {
  const { api } = await startWithConnectedAccount(t, { databaseUrl });

  assert.deepEqual(await getBody(api, '/strava'), { ...DISCONNECTED_STATUS, isConnected: true });
});

test('the callback passes a denial, and no other parameter, to the app', async (t) => {
  const { api } = await startWithAccount(t);

  await api
    .get('/strava/callback?state=abc&error=access_denied&other=1')
    .expect('Location', 'tercet://strava?state=abc&error=access_denied');
});

test('a state is valid only once', async (t) => {
  const { api } = await startWithAccount(t, { databaseUrl });
  const authorization = await authorizeStrava(api);
  await api.post('/strava/connection').send(authorization).expect(204);

  assert.equal(await getConnectionError(api, authorization), '400 stravaStateInvalid state');
});

test('a state is valid only for the account that requested it', async (t) => {
  const { api, signIn } = await startWithAccount(t, { databaseUrl });
  const { api: otherApi } = await signIn();

  const error = await getConnectionError(otherApi, await authorizeStrava(api));

  assert.equal(error, '400 stravaStateInvalid state');
});

test('a state expires after 15 minutes', async (t) => {
  const { api, advanceTime } = await startWithAccount(t, { databaseUrl });
  const authorization = await authorizeStrava(api);
  advanceTime(15 * MINUTE_MS);

  assert.equal(await getConnectionError(api, authorization), '400 stravaStateInvalid state');
});

for (const [description, overrides, expectedError] of [
  ['without an activity scope', { scope: 'read' }, '400 stravaScopeMissing scope'],
  ['with a code that Strava refuses', { code: 'unknown' }, '400 stravaCodeInvalid code'],
]) {
  test(`an authorization ${description} connects nothing`, async (t) => {
    const { api } = await startWithAccount(t, { databaseUrl });
    const authorization = { ...(await authorizeStrava(api)), ...overrides };

    assert.equal(await getConnectionError(api, authorization), expectedError);
    assert.deepEqual(await getBody(api, '/strava'), DISCONNECTED_STATUS);
  });
}

test('tokens are not stored as plain text', async (t) => {
  const { accountId } = await startWithConnectedAccount(t, { databaseUrl });

  const statement = 'SELECT encrypted_tokens FROM strava_connections WHERE account_id = $1';
  const { rows } = await pool.query(statement, [accountId]);

  assert.doesNotMatch(rows[0].encrypted_tokens, /fake-(access|refresh)/);
});

test('a connection is invisible to another account', async (t) => {
  const { signIn } = await startWithConnectedAccount(t, { databaseUrl });
  const { api: otherApi } = await signIn();

  assert.deepEqual(await getBody(otherApi, '/strava'), DISCONNECTED_STATUS);
  assert.equal(summarizeError(await requestActivities(otherApi)), '409 stravaNotConnected');
});

test('a disconnect leaves another account connected', async (t) => {
  const { api, signIn } = await startWithConnectedAccount(t, { databaseUrl });

  await (await signIn()).api.delete('/strava').expect(204);

  await requestActivities(api).expect(200);
});

test('without Strava settings, the server reports Strava as unavailable', async (t) => {
  const { api } = await startWithAccount(t, { isStravaAvailable: false });

  assert.equal((await getBody(api, '/strava')).isAvailable, false);
  assert.equal(summarizeError(await api.post('/strava/authorization')), '503 stravaUnavailable');
});

for (const path of ['/strava', '/account']) {
  test(`DELETE ${path} revokes access at Strava`, async (t) => {
    const { api, fakeStrava } = await startWithConnectedAccount(t, { databaseUrl });

    await api.delete(path).expect(204);

    assert.deepEqual(fakeStrava.grants, []);
  });

  test(`DELETE ${path} discards the tokens during a Strava outage`, async (t) => {
    const { api, accountId, fakeStrava } = await startWithConnectedAccount(t, { databaseUrl });
    fakeStrava.failNextRequests('server_error');

    await api.delete(path).expect(204);

    const statement =
      'SELECT count(encrypted_tokens) FROM strava_connections WHERE account_id = $1';
    assert.deepEqual((await pool.query(statement, [accountId])).rows, [{ count: 0 }]);
  });
}

async function startAfterDisconnect(t) {
  const { api } = await startWithConnectedAccount(t, { databaseUrl });
  await saveRecords(api, 'activities', [ACTIVITY]);
  await saveRecords(api, 'logs', [createTestRecord('logs')]);
  await api.delete('/strava').expect(204);
  return api;
}

test('a disconnect does not ask for a reconnect', async (t) => {
  const api = await startAfterDisconnect(t);

  assert.deepEqual(await getBody(api, '/strava'), DISCONNECTED_STATUS);
});

test('a disconnect erases each activity in a version that replaces the original', async (t) => {
  const api = await startAfterDisconnect(t);

  const { activities } = await getBody(api, '/changes');

  assert.deepEqual(activities, [{ ...ERASED_ACTIVITY, updatedAt: '2027-03-01T08:00:00.001Z' }]);
});

test('a disconnect keeps the logs', async (t) => {
  const api = await startAfterDisconnect(t);

  assert.deepEqual((await getBody(api, '/changes')).logs, [createTestRecord('logs')]);
});

for (const [description, id] of [
  ['an edited', ACTIVITY.id],
  ['a new', 'strava:2'],
]) {
  test(`${description} activity uploaded after a disconnect is stored erased`, async (t) => {
    const api = await startAfterDisconnect(t);
    const { cursor } = await getBody(api, '/changes');

    await saveRecords(api, 'activities', [{ ...ACTIVITY, id, updatedAt: LATER }]);

    const { activities } = await getBody(api, `/changes?cursor=${cursor}`);
    assert.deepEqual(activities, [
      { ...ERASED_ACTIVITY, id, updatedAt: '2027-03-01T09:00:00.001Z' },
    ]);
  });
}

test('an activity uploaded after a reconnect keeps its metrics', async (t) => {
  const api = await startAfterDisconnect(t);
  await connectStrava(api);
  const activity = { ...ACTIVITY, updatedAt: LATER };

  await saveRecords(api, 'activities', [activity]);

  assert.deepEqual((await getBody(api, '/changes')).activities, [activity]);
});

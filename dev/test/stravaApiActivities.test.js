import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { getBody, summarizeError } from '@tercet/server/test/support/apiClient.js';
import { MINUTE_MS } from '@tercet/server/test/support/testClock.js';
import countBy from 'lodash/countBy.js';
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import times from 'lodash/times.js';

import { requestActivities, startWithConnectedAccount } from './support/stravaApi.js';

const FIXTURE_ACTIVITIES = JSON.parse(
  readFileSync(new URL('../server/fixtures/strava-activities-page.json', import.meta.url)),
);
const RUN = {
  sport: 'run',
  start: '2027-03-01T06:00:00.000Z',
  localDate: '2027-03-01',
  durationSec: 2880,
};

async function listActivities(api, since) {
  return (await requestActivities(api, since).expect(200)).body.activities;
}

async function getFixturesBySourceId(t) {
  const { api, fakeStrava } = await startWithConnectedAccount(t);
  fakeStrava.activities.push(...FIXTURE_ACTIVITIES);
  return keyBy(await listActivities(api), 'sourceId');
}

test('an activity is returned as an input of importActivities, with its exact id', async (t) => {
  assert.deepEqual((await getFixturesBySourceId(t))['9007199254740993'], {
    source: 'strava',
    sourceId: '9007199254740993',
    sport: 'run',
    start: '2026-10-12T13:40:00.000Z',
    localDate: '2026-10-12',
    durationSec: 2075,
    movingDurationSec: 2040,
    distanceM: 6120.4,
    avgHr: 139,
  });
});

for (const [description, sourceId, field, expectedValue] of [
  ['a virtual ride is a ride', '20100000303', 'sport', 'bike'],
  ['measured power is kept', '20100000303', 'avgPowerW', 187],
  ['estimated power is omitted', '20100000606', 'avgPowerW', undefined],
  ['a distance of 0 is omitted', '20100000404', 'distanceM', undefined],
  ['a missing heart rate is omitted', '20100000101', 'avgHr', undefined],
  ['an evening run keeps its local date', '20100000202', 'localDate', '2026-10-06'],
]) {
  test(description, async (t) => {
    assert.equal((await getFixturesBySourceId(t))[sourceId][field], expectedValue);
  });
}

for (const overrides of [
  { sportType: 'Walk' },
  { sportType: 'EBikeRide' },
  { sportType: 'UnknownSport' },
  { durationSec: 0 },
]) {
  test(`an activity with ${JSON.stringify(overrides)} is skipped and blocks no other`, async (t) => {
    const { api, fakeStrava } = await startWithConnectedAccount(t);
    fakeStrava.addActivity({ ...RUN, ...overrides, sourceId: '1' });
    fakeStrava.addActivity({ ...RUN, sourceId: '2' });

    assert.deepEqual(countBy(await listActivities(api), 'sourceId'), { 2: 1 });
  });
}

for (const [stravaFields, expectedActivities] of [
  [{ id_str: null, id: 17 }, [{ sourceId: '17', durationSec: 2880 }]],
  [{ id_str: null, id: 2 ** 53 }, []],
  [{ elapsed_time: 1_700_000_000 }, [{ sourceId: '1', durationSec: 2880 }]],
  [{ sport_type: 'Workout' }, [{ sourceId: '1', durationSec: 2880, isGeneric: true }]],
]) {
  test(`${JSON.stringify(stravaFields)} gives ${JSON.stringify(expectedActivities)}`, async (t) => {
    const { api, fakeStrava } = await startWithConnectedAccount(t);
    fakeStrava.addActivity({ ...RUN, sourceId: '1' });
    Object.assign(fakeStrava.activities[0], stravaFields);

    const activities = await listActivities(api);

    assert.deepEqual(
      activities.map((activity) => pick(activity, 'sourceId', 'durationSec', 'isGeneric')),
      expectedActivities,
    );
  });
}

test('paging continues past short pages', async (t) => {
  const { api, fakeStrava } = await startWithConnectedAccount(t);
  times(120, () => fakeStrava.addActivity(RUN));

  assert.equal((await listActivities(api)).length, 120);
});

test('a failure on a later page returns no partial list', async (t) => {
  const { api, fakeStrava } = await startWithConnectedAccount(t);
  times(120, () => fakeStrava.addActivity(RUN));
  fakeStrava.failNextRequests(null, 'server_error');

  await requestActivities(api).expect(503);
});

for (const [description, since] of [
  ['after the activity', '2027-03-01T07:00:00.000Z'],
  ['in the future', '2028-01-01T00:00:00.000Z'],
]) {
  test(`a since ${description} returns an empty list`, async (t) => {
    const { api, fakeStrava } = await startWithConnectedAccount(t);
    fakeStrava.addActivity(RUN);

    assert.deepEqual(await listActivities(api, since), []);
  });
}

// At 08:05, the next quarter hour is 600 seconds away and midnight UTC is 57,300.
for (const [errorName, expectedError, expectedRetryAfter] of [
  ['short_term_rate_limit', '429 stravaRateLimited', '600'],
  ['daily_rate_limit', '429 stravaRateLimited', '57300'],
  ['server_error', '503 stravaFailed', '60'],
  ['inactive_application', '503 stravaFailed', '60'],
]) {
  test(`Strava's ${errorName} asks for a retry and keeps the connection`, async (t) => {
    const { api, fakeStrava, advanceTime } = await startWithConnectedAccount(t);
    advanceTime(5 * MINUTE_MS);
    fakeStrava.failNextRequests(errorName);

    const response = await requestActivities(api).expect('Retry-After', expectedRetryAfter);

    assert.equal(summarizeError(response), expectedError);
    assert.equal((await getBody(api, '/strava')).isConnected, true);
  });
}

for (const limitName of ['stravaRequestsPerAccount', 'dailyStravaRequestsPerAccount']) {
  test(`a read past ${limitName} returns 429`, async (t) => {
    const rateLimits = { [limitName]: { points: 2 } };
    const { api } = await startWithConnectedAccount(t, { rateLimits });
    await requestActivities(api).expect(200);

    assert.equal(summarizeError(await requestActivities(api)), '429 rateLimited');
  });
}

test('POST /dev/strava/activities adds an activity to the fake', async (t) => {
  const { api } = await startWithConnectedAccount(t);

  await api
    .post('/dev/strava/activities')
    .send({ ...RUN, distanceM: 9000 })
    .expect(204);

  assert.equal((await listActivities(api))[0].distanceM, 9000);
});

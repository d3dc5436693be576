// The metrics of linked activities, and actual load.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import pick from 'lodash/pick.js';
import round from 'lodash/round.js';

import { addUnplannedLog, deleteLog, getLog, logSession, updateProfile } from '../../src/index.js';
import { createTestContext, getTestSession, getTestWeeks } from '../support/fixtures.js';
import { FIXED_STATE, logOnDate, storeActivities } from './fixedPlan.js';

const RUN_ID = '2027-03-02:run';
const CONTEXT = createTestContext('2027-03-07');
const METRIC_FIELDS = ['actualDurationMin', 'distanceM', 'avgHr', 'avgPowerW'];
const RUN_ACTIVITY = { sport: 'run', durationSec: 2996, distanceM: 10_000, avgHr: 151 };
const RUN_METRICS = { actualDurationMin: 50, distanceM: 10_000, avgHr: 151 };

/** Returns a state in which activities completed a session, so that its log has no metrics. */
function createImportedState(sessionId, activities) {
  const [log] = logOnDate(FIXED_STATE, sessionId).logs;
  const state = { ...FIXED_STATE, logs: [{ ...log, actualDurationMin: null, source: 'health' }] };
  const link = { localDate: log.date, matchedSessionId: sessionId };
  return storeActivities(
    state,
    activities.map((activity) => ({ ...activity, ...link })),
  );
}

function getMetrics(state, sessionId = RUN_ID) {
  return pick(getTestSession(state, sessionId).log, METRIC_FIELDS);
}

const IMPORTED_STATE = createImportedState(RUN_ID, [RUN_ACTIVITY]);

test('a log shows the metrics of its activity', () => {
  assert.deepEqual(getMetrics(IMPORTED_STATE), RUN_METRICS);
});

test('a metric that the athlete typed wins', () => {
  const state = logSession(IMPORTED_STATE, { sessionId: RUN_ID, distanceM: 9500 }, CONTEXT);
  assert.deepEqual(getMetrics(state), { ...RUN_METRICS, distanceM: 9500 });
});

test("a form that sends back a health activity's metrics stores none of them", () => {
  const { logs } = logSession(
    IMPORTED_STATE,
    { sessionId: RUN_ID, ...RUN_METRICS, feel: 3 },
    CONTEXT,
  );
  assert.deepEqual(pick(logs[0], METRIC_FIELDS), { actualDurationMin: null });
});

test("a distance that a form rounded to 10 m is still the activity's, and is not stored", () => {
  const state = createImportedState(RUN_ID, [{ ...RUN_ACTIVITY, distanceM: 10_004 }]);
  const { logs } = logSession(state, { sessionId: RUN_ID, distanceM: 10_000, feel: 3 }, CONTEXT);
  assert.equal(logs[0].distanceM, undefined);
});

test('two recordings of a workout give the fields that either has', () => {
  const state = createImportedState(RUN_ID, [
    { sport: 'run', durationSec: 3000, avgHr: 151 },
    { sport: 'run', durationSec: 2996, distanceM: 10_000, source: 'strava' },
  ]);
  assert.deepEqual(getMetrics(state), RUN_METRICS);
});

test('a false start gives no metrics', () => {
  const falseStart = { sport: 'run', durationSec: 20, movingDurationSec: 20, distanceM: 40 };
  assert.deepEqual(
    getMetrics(createImportedState(RUN_ID, [falseStart, RUN_ACTIVITY])),
    RUN_METRICS,
  );
});

test("a brick adds up its legs' moving time and distance, and weights heart rate by time", () => {
  const state = createImportedState('2027-03-06:bike', [
    {
      sport: 'bike',
      durationSec: 9000,
      movingDurationSec: 7200,
      distanceM: 60_000,
      avgHr: 130,
      avgPowerW: 150,
    },
    { sport: 'run', durationSec: 1800, distanceM: 5000, avgHr: 155, avgPowerW: 280 },
  ]);
  const expected = { actualDurationMin: 150, distanceM: 65_000, avgHr: 135, avgPowerW: 150 };
  assert.deepEqual(getMetrics(state, '2027-03-06:bike'), expected);
});

test('the date of a recorded session is locked', () => {
  const input = { sessionId: RUN_ID, date: '2027-03-01' };
  assert.throws(() => logSession(IMPORTED_STATE, input, CONTEXT), { code: 'logFieldLocked' });
});

test('deleteLog deletes the linked activities', () => {
  const { activities } = deleteLog(IMPORTED_STATE, { logId: `log:${RUN_ID}` }, CONTEXT);
  assert.equal(activities[0].deletedAt, CONTEXT.now);
});

test('without its activity, a log has no duration and counts its planned load', () => {
  const { log, load } = getTestSession(createImportedState(RUN_ID, []), RUN_ID);
  assert.deepEqual([log.actualDurationSec, log.actualLoad], [null, load]);
});

test('a log can be rated on a phone that lacks its activity', () => {
  const state = logSession(
    createImportedState(RUN_ID, []),
    { sessionId: RUN_ID, feel: 2 },
    CONTEXT,
  );
  assert.equal(state.logs[0].feel, 2);
});

// One hour, with FTP 200 W, threshold pace 5:00, CSS 1:50 and threshold heart rate 165.
const LOAD_CASES = [
  ['with no measurement, as zone 2', { sport: 'run' }, 49],
  ['at 80% of FTP, whatever the heart rate', { sport: 'bike', avgPowerW: 160, avgHr: 170 }, 64],
  ['at 6:00 per km, as zone 2', { sport: 'run', distanceM: 10_000 }, 49],
  ['at threshold pace', { sport: 'run', distanceM: 12_000 }, 100],
  ['at 91% of threshold heart rate, as zone 3', { sport: 'bike', avgHr: 150 }, 72.25],
  ['at 1:56 per 100 m, as zone 3', { sport: 'swim', distanceM: 3100 }, 72.25],
  ['of swimming with long rests, as zone 2', { sport: 'swim', distanceM: 2000 }, 49],
];

for (const [description, fields, expectedLoad] of LOAD_CASES) {
  test(`an hour ${description}, has load ${expectedLoad}`, () => {
    const input = { date: '2027-03-05', actualDurationMin: 60, ...fields };
    const state = addUnplannedLog(FIXED_STATE, input, CONTEXT);
    assert.equal(round(getLog(state, state.logs[0].id).actualLoad, 2), expectedLoad);
  });
}

test('half of a session completes half of its planned load', () => {
  const state = logOnDate(FIXED_STATE, RUN_ID, { actualDurationMin: 30 });
  assert.equal(getTestWeeks(state)[0].completedLoad, getTestSession(state, RUN_ID).load / 2);
});

test('a later threshold does not change the load of a log', () => {
  const loggedState = logOnDate(FIXED_STATE, '2027-03-03:bike', { avgPowerW: 200 });
  const state = updateProfile(loggedState, { ftpW: 250 }, CONTEXT);
  assert.equal(getTestSession(state, '2027-03-03:bike').log.actualLoad, 100);
});

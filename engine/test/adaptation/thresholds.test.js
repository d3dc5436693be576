import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays, deleteLog, getThresholds, updateLog, updateProfile } from '../../src/index.js';
import { createTestContext, getTestSession, listTestSessions } from '../support/fixtures.js';
import {
  createFixedState,
  FIXED_STATE,
  listNotices,
  logOnDate,
  storeActivities,
} from './fixedPlan.js';

const FIRST_THRESHOLD_DATES = { swim: '2027-03-01', run: '2027-03-02', bike: '2027-03-04' };
const FIELDS = { swim: 'cssSecPer100m', bike: 'ftpW', run: 'runThresholdSecPerKm' };
const SWIM_TEST = { testResult: { swim400Sec: 380, swim200Sec: 180 } };

/** Logs the sport's zone 4 session of successive weeks, one for each of feels. */
function rateSessions(sport, feels, state = FIXED_STATE) {
  return feels.reduce((nextState, feel, weekIndex) => {
    const date = addDays(FIRST_THRESHOLD_DATES[sport], 7 * weekIndex);
    return logOnDate(nextState, `${date}:${sport}`, { feel });
  }, state);
}

// From 5:00 per km, 200 W and 1:50 per 100 m.
const RATING_CASES = [
  ['three very easy runs improve the pace by 2%', 'run', [1, 1, 1], 294],
  ['three very easy rides raise FTP by 2%', 'bike', [1, 1, 1], 204],
  ['three very easy swims improve CSS by 2%', 'swim', [1, 1, 1], 108],
  ['a very hard run eases the pace by 2%', 'run', [5], 306],
  ['a very hard ride lowers FTP by 2%', 'bike', [5], 196],
  ['a very hard swim eases CSS by 2%', 'swim', [5], 112],
  ['another rating resets the streak', 'run', [1, 1, 2, 1, 1], 300],
  ['a change resets the streak', 'run', [1, 1, 1, 1, 1], 294],
  ['an unrated session leaves the streak alone', 'run', [1, 1, null, 1], 294],
  ['easing stops at 6%', 'run', [5, 5, 5, 5, 5], 318],
  ['improvement stops at 6%', 'bike', Array(15).fill(1), 212],
];

for (const [description, sport, feels, expectedValue] of RATING_CASES) {
  test(description, () => {
    assert.equal(getThresholds(rateSessions(sport, feels))[FIELDS[sport]], expectedValue);
  });
}

test('feel 5 on a zone 2 run changes no threshold', () => {
  const state = logOnDate(FIXED_STATE, '2027-03-07:run', { feel: 5 });
  assert.equal(getThresholds(state).runThresholdSecPerKm, 300);
});

test('dryland ratings do not change CSS', () => {
  const state = rateSessions('swim', [5], createFixedState({ equipment: { pool: false } }));
  assert.equal(getThresholds(state).cssSecPer100m, 110);
});

test('ratings do not create a missing threshold', () => {
  const state = rateSessions('bike', [5], createFixedState({ ftpW: null }));
  assert.equal(getThresholds(state).ftpW, null);
});

test('feel 5 on a test with no testResult counts as a zone 4 rating', () => {
  const weekPattern = [{ dayIndex: 3, sport: 'bike', templateId: 'bike-test', durationMin: 120 }];
  const state = rateSessions('bike', [5], createFixedState({ weekPattern }));
  assert.equal(getThresholds(state).ftpW, 196);
});

test('a value that the athlete enters replaces earlier recalibration', () => {
  const context = createTestContext('2027-03-04', '20:00');
  const state = updateProfile(rateSessions('bike', [5]), { ftpW: 200 }, context);
  assert.equal(getThresholds(state).ftpW, 200);
});

test('a rating later on the day of an entry counts', () => {
  const state = updateProfile(FIXED_STATE, { ftpW: 250 }, createTestContext('2027-03-04'));
  assert.equal(getThresholds(rateSessions('bike', [5], state)).ftpW, 245);
});

test('an entry whose instant has an offset is ordered by time, not by text', () => {
  const context = { ...createTestContext('2027-03-04'), now: '2027-03-04T19:00:00+09:00' };
  const state = updateProfile(FIXED_STATE, { ftpW: 250 }, context);
  assert.equal(getThresholds(rateSessions('bike', [5], state)).ftpW, 245);
});

test('deleting a log undoes its recalibration', () => {
  const context = createTestContext('2027-03-05');
  const state = deleteLog(rateSessions('bike', [5]), { logId: 'log:2027-03-04:bike' }, context);
  assert.equal(getThresholds(state).ftpW, 200);
});

const TEST_CASES = [
  ['swim', SWIM_TEST.testResult, 100],
  ['bike', { avgPowerW: 260 }, 247],
  ['run', { avgPaceSecPerKm: 270 }, 270],
];

for (const [sport, testResult, expectedValue] of TEST_CASES) {
  test(`a ${sport} test result sets ${FIELDS[sport]} to ${expectedValue}`, () => {
    const sessionId = `${FIRST_THRESHOLD_DATES[sport]}:${sport}`;
    const state = logOnDate(FIXED_STATE, sessionId, { testResult, feel: 5 });
    assert.equal(getThresholds(state)[FIELDS[sport]], expectedValue);
  });
}

for (const sessionId of ['2027-03-02:run', '2027-03-03:strength']) {
  test(`a swim test result is refused for ${sessionId}`, () => {
    assert.throws(() => logOnDate(FIXED_STATE, sessionId, SWIM_TEST), {
      code: 'invalidTestResult',
    });
  });
}

const SWIM_TEST_STATE = logOnDate(FIXED_STATE, '2027-03-08:swim', SWIM_TEST);

test('a faster swim test lengthens later swims', () => {
  const getDistanceM = (state) => getTestSession(state, '2027-03-11:swim').distanceM;
  assert.ok(getDistanceM(SWIM_TEST_STATE) > getDistanceM(FIXED_STATE));
});

function getSwimAfterSlowTest(profile) {
  const weekPattern = [
    { dayIndex: 0, sport: 'swim', templateId: 'swim-test', durationMin: 25 },
    { dayIndex: 5, sport: 'bike', templateId: 'bike-long', durationMin: 120 },
  ];
  const testResult = { swim400Sec: 700, swim200Sec: 340 };
  const state = createFixedState({ weekPattern, ...profile });
  return getTestSession(logOnDate(state, '2027-03-01:swim', { testResult }), '2027-03-08:swim');
}

test('a slower swim test lengthens the next test to hold its distance', () => {
  assert.equal(getSwimAfterSlowTest({}).testSport, 'swim');
});

test('a slower swim test lengthens no test beyond maxMinutesByWeekday', () => {
  const maxMinutesByWeekday = [null, 25, null, null, null, null, null];
  assert.equal(getSwimAfterSlowTest({ maxMinutesByWeekday }).durationMin, 25);
});

test('a swim test is a reason for the swims of the next seven days only', () => {
  const swims = listTestSessions(SWIM_TEST_STATE).filter(
    ({ reasons }) => reasons[0]?.code === 'swimTest',
  );
  assert.deepEqual(
    swims.map(({ date }) => date),
    ['2027-03-11', '2027-03-15'],
  );
});

test('a swim test leaves earlier swims unchanged', () => {
  const sessionId = '2027-03-04:swim';
  assert.deepEqual(
    getTestSession(SWIM_TEST_STATE, sessionId),
    getTestSession(FIXED_STATE, sessionId),
  );
});

test('a CSS entered after a swim test sizes the swims from that day', () => {
  const context = createTestContext('2027-03-09');
  const state = updateProfile(SWIM_TEST_STATE, { cssSecPer100m: 130 }, context);
  const swim = listTestSessions(state, { fromDate: '2027-03-09' }).find(
    ({ sport }) => sport === 'swim',
  );
  assert.equal(swim.prescription.swimPaceSec, 130);
});

test('thresholdChanged has the values before and after a recalibration', () => {
  assert.deepEqual(listNotices(rateSessions('run', [5, 5]), 'thresholdChanged', '2027-03-09'), [
    { field: 'runThresholdSecPerKm', from: 306, to: 312 },
  ]);
});

test('thresholdChanged after a test has the recalibrated value as `from`', () => {
  const state = logOnDate(rateSessions('swim', [5]), '2027-03-08:swim', SWIM_TEST);
  assert.deepEqual(listNotices(state, 'thresholdChanged', '2027-03-08'), [
    { field: 'cssSecPer100m', from: 112, to: 100 },
  ]);
});

test('thresholdChanged ends after seven days', () => {
  assert.deepEqual(listNotices(rateSessions('run', [5]), 'thresholdChanged', '2027-03-10'), []);
});

test('a test is suggested once drift reaches 6%', () => {
  const listSuggestions = (feels) =>
    listNotices(rateSessions('run', feels), 'testSuggested', '2027-03-16');
  assert.deepEqual(listSuggestions([5, 5]), []);
  assert.deepEqual(listSuggestions([5, 5, 5]), [{ sport: 'run' }]);
});

const STRONG_RIDE = { sport: 'bike', durationSec: 1200, avgPowerW: 220 };
const SUGGESTION_CASES = [
  ['30 minutes at 4:48 per km', { sport: 'run', durationSec: 1800, distanceM: 6250 }, [288]],
  ['20 minutes at 220 W', STRONG_RIDE, [209]],
  ['a fast run of 29 minutes', { sport: 'run', durationSec: 1740, distanceM: 6250 }, []],
  ['a run slower than threshold', { sport: 'run', durationSec: 1800, distanceM: 5900 }, []],
  ['a run at an impossible pace', { sport: 'run', durationSec: 1800, distanceM: 20_000 }, []],
  ['a ride with no power', { sport: 'bike', durationSec: 3600, distanceM: 45_000 }, []],
];

for (const [description, activity, expectedValues] of SUGGESTION_CASES) {
  test(`${description} suggests ${expectedValues[0] ?? 'no threshold'}`, () => {
    const state = storeActivities(FIXED_STATE, [{ ...activity, localDate: '2027-03-02' }]);
    const notices = listNotices(state, 'thresholdSuggested', '2027-03-03');
    assert.deepEqual(
      notices.map(({ to }) => to),
      expectedValues,
    );
  });
}

const STRONG_RIDE_STATE = storeActivities(FIXED_STATE, [
  { ...STRONG_RIDE, localDate: '2027-03-02' },
]);

test('a suggestion changes no threshold until it is confirmed', () => {
  assert.equal(getThresholds(STRONG_RIDE_STATE).ftpW, 200);
});

test('an activity from before the last entry suggests nothing', () => {
  const state = updateProfile(STRONG_RIDE_STATE, { ftpW: 190 }, createTestContext('2027-03-03'));
  assert.deepEqual(listNotices(state, 'thresholdSuggested', '2027-03-03'), []);
});

/** Logs a zone 4 ride, enters an FTP of 230 W that evening, and edits the log the next day. */
function editLogAfterEntry(loggedFields, editedFields) {
  const loggedState = logOnDate(FIXED_STATE, '2027-03-04:bike', loggedFields);
  const state = updateProfile(loggedState, { ftpW: 230 }, createTestContext('2027-03-04', '22:00'));
  const input = { logId: state.logs[0].id, ...editedFields };
  return updateLog(state, input, createTestContext('2027-03-05'));
}

test('rating a logged test keeps a threshold that was entered after the test', () => {
  const state = editLogAfterEntry({ testResult: { avgPowerW: 300 } }, { feel: 4 });
  assert.equal(getThresholds(state).ftpW, 230);
});

test('adding a metric to a rated log keeps a threshold that was entered after the rating', () => {
  assert.equal(getThresholds(editLogAfterEntry({ feel: 5 }, { avgHr: 150 })).ftpW, 230);
});

test('a corrected test result replaces a threshold that was entered on its day', () => {
  const state = editLogAfterEntry(
    { testResult: { avgPowerW: 300 } },
    { testResult: { avgPowerW: 260 } },
  );
  assert.equal(getThresholds(state).ftpW, 247);
});

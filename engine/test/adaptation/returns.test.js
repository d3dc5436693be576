// The weeks after an absence. The fixed plan runs 60 minutes on Tuesday, 25 in Saturday's brick and
// 100 on Sunday.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addDays,
  addEquipmentOutage,
  addTimeOff,
  resolveInjury,
  restartPlan,
} from '../../src/index.js';
import { createTestContext, getTestSession, listTestSessions } from '../support/fixtures.js';
import {
  addInjuries,
  createFixedState,
  FIXED_STATE,
  listReasonTexts,
  logOnDate,
  summarizeSession,
} from './fixedPlan.js';

/** Returns a state with dayCount days off from Tuesday 2 March. */
function createTimeOffState(dayCount, cause = 'break', state = FIXED_STATE) {
  const period = { startDate: '2027-03-02', endDate: addDays('2027-03-02', dayCount - 1) };
  return addTimeOff(state, { ...period, cause }, createTestContext());
}

/** Returns a state with a run injury from 1 March. */
function createResolvedInjuryState(severity, resolvedDate, initialState = FIXED_STATE) {
  const state = addInjuries(initialState, { run: severity });
  return resolveInjury(state, { injuryId: state.injuries[0].id }, createTestContext(resolvedDate));
}

function listRuns(state, fromDate, { isLong }) {
  return listTestSessions(state, { fromDate }).filter(
    (run) => run.sport === 'run' && run.isLong === isLong,
  );
}

// [days off, cause, expected long runs from the return, expected weeks with no hardMin]
const RETURN_CASES = [
  [5, 'break', [100, 100], 0],
  [7, 'break', [75, 95, 100], 1],
  [14, 'break', [75, 95, 100], 1],
  [21, 'break', [50, 65, 80, 100], 2],
  [28, 'break', [50, 65, 80, 100], 2],
  [35, 'break', [30, 40, 50, 65, 80, 100], 3],
  [63, 'break', [20, 30, 40, 50, 60], 4],
  [7, 'illness', [50, 65, 80, 100], 2],
];

for (const [dayCount, cause, expectedDurations, expectedEasyWeekCount] of RETURN_CASES) {
  const state = createTimeOffState(dayCount, cause);

  test(`after ${dayCount} days of ${cause} the long runs last ${expectedDurations}`, () => {
    const runs = listRuns(state, '2027-03-02', { isLong: true }).slice(0, expectedDurations.length);
    assert.deepEqual(
      runs.map((run) => run.durationMin),
      expectedDurations,
    );
  });

  test(`after ${dayCount} days of ${cause}, ${expectedEasyWeekCount} weeks have no hard run`, () => {
    const runs = listRuns(state, '2027-03-02', { isLong: false });
    assert.equal(
      runs.findIndex(({ hardMin }) => hardMin > 0),
      expectedEasyWeekCount,
    );
  });
}

test('a shorter run shrinks with the longest, and its reason names the week of the return', () => {
  const session = getTestSession(createTimeOffState(7, 'illness'), '2027-03-16:run');
  assert.deepEqual(listReasonTexts(session), [
    'Week 2 back after illness: 40 min in zones 1–2, was 60',
  ]);
});

test('a short illness within a long absence does not name the return', () => {
  const state = createTimeOffState(35, 'break', createTimeOffState(5, 'illness'));
  const [text] = listReasonTexts(getTestSession(state, '2027-04-06:run'));
  assert.match(text, /^Week 1 back after a break from running/);
});

test('each leg of a brick has its own limit', () => {
  assert.deepEqual(listReasonTexts(getTestSession(createTimeOffState(7), '2027-03-13:bike')), [
    'Week 1 back after a break from riding: ride 90 min in zones 1–2, was 125',
    'Week 1 back after a break from running: run 20 min in zones 1–2, was 25',
  ]);
});

test('a long run that is limited to 30 minutes is not titled long', () => {
  assert.equal(getTestSession(createTimeOffState(35), '2027-04-11:run').title, 'Easy run');
});

test('unlogged sessions are an absence too', () => {
  assert.equal(summarizeSession(FIXED_STATE, '2027-03-28:run', '2027-03-23'), 'run 50 easy');
});

test('one missed weekly run gives an easy week at the earlier length', () => {
  const weekPattern = [{ dayIndex: 6, sport: 'run', templateId: 'run-long-half', durationMin: 80 }];
  const state = logOnDate(createFixedState({ weekPattern }), '2027-03-07:run');
  assert.equal(summarizeSession(state, '2027-03-21:run', '2027-03-21'), 'run 80 easy');
});

test('one missed weekly ride gives an easy week at the earlier length', () => {
  const weekPattern = [{ dayIndex: 5, sport: 'bike', templateId: 'bike-long', durationMin: 120 }];
  const state = logOnDate(createFixedState({ weekPattern }), '2027-03-06:bike');
  assert.equal(summarizeSession(state, '2027-03-20:bike', '2027-03-20'), 'bike 120 easy');
});

test('a shorter ride in week 2 of a return does not exceed the long ride before it', () => {
  const weekPattern = [
    { dayIndex: 5, sport: 'bike', templateId: 'bike-long', durationMin: 100, isLong: true },
    { dayIndex: 6, sport: 'bike', templateId: 'bike-easy', durationMin: 70 },
  ];
  const state = createTimeOffState(40, 'break', createFixedState({ weekPattern }));
  assert.deepEqual(
    ['2027-04-17:bike', '2027-04-18:bike'].map((id) => getTestSession(state, id).durationMin),
    [45, 45],
  );
});

test('a weekly swim that is done a day early starts no absence', () => {
  const weekPattern = [{ dayIndex: 2, sport: 'swim', templateId: 'swim-easy', durationMin: 45 }];
  const state = logOnDate(createFixedState({ weekPattern }), '2027-03-03:swim', {
    date: '2027-03-02',
  });
  assert.equal(summarizeSession(state, '2027-03-10:swim', '2027-03-10'), 'swim 45 easy');
});

test('dryland during a pool outage is an absence from swimming', () => {
  const outage = { equipment: 'pool', startDate: '2027-03-01', endDate: '2027-03-14' };
  const state = addEquipmentOutage(FIXED_STATE, outage, createTestContext());
  assert.equal(summarizeSession(state, '2027-03-15:swim'), 'swim 30 easy');
});

test('after two days of illness, two days have one easy session of at most 45 minutes', () => {
  const state = createTimeOffState(2, 'illness');
  const sessionIds = ['2027-03-04:swim', '2027-03-04:bike', '2027-03-06:bike'];
  assert.deepEqual(
    sessionIds.map((id) => summarizeSession(state, id)),
    ['removed', 'bike 45 easy', 'brick 150 hard'],
  );
});

test('a brick on the first day after illness becomes an easy ride of 45 minutes', () => {
  assert.equal(
    summarizeSession(createTimeOffState(4, 'illness'), '2027-03-06:bike'),
    'bike 45 easy',
  );
});

test('when the long run falls on a day after illness, the next run is not scaled', () => {
  assert.equal(summarizeSession(createTimeOffState(4, 'illness'), '2027-03-09:run'), 'run 60 easy');
});

test('the first long run after a run injury is 45 minutes of run-walk', () => {
  const { title, durationMin } = getTestSession(
    createResolvedInjuryState('severe', '2027-03-09'),
    '2027-03-14:run',
  );
  assert.deepEqual([title, durationMin], ['Run-walk, 3 min at a time', 45]);
});

test('an unresolved injury does not shorten the return whose runs it replaces', () => {
  const state = addInjuries(createTimeOffState(7), { run: 'moderate' }, '2027-03-03');
  assert.equal(summarizeSession(state, '2027-03-14:run'), 'bike 75 easy');
});

test('a brick has no run in the first week after a run injury', () => {
  const state = createResolvedInjuryState('severe', '2027-03-09');
  assert.equal(summarizeSession(state, '2027-03-13:bike'), 'bike 125 hard');
});

test('the second of two consecutive runs is removed in the first week after a run injury', () => {
  const weekPattern = [1, 2].map((dayIndex) => ({
    dayIndex,
    sport: 'run',
    templateId: 'run-easy',
    durationMin: 40,
  }));
  const state = createResolvedInjuryState(
    'severe',
    '2027-03-09',
    createFixedState({ weekPattern }),
  );
  assert.equal(summarizeSession(state, '2027-03-10:run'), 'removed');
});

// [resolvedDate of a mild injury, expected summary of Tuesday 9 March's run]
const MILD_INJURY_CASES = [
  ['2027-03-07', 'run 60 hard'],
  ['2027-03-08', 'run 60 easy'],
];

for (const [resolvedDate, expectedSummary] of MILD_INJURY_CASES) {
  test(`a mild injury from 2027-03-01 to ${resolvedDate} is followed by ${expectedSummary}`, () => {
    const state = createResolvedInjuryState('mild', resolvedDate);
    assert.equal(summarizeSession(state, '2027-03-09:run'), expectedSummary);
  });
}

test('a restart after twelve weeks off does not make the sport new on the days before it', () => {
  const today = '2027-05-27';
  const input = {
    currentWeeklyHours: 6,
    longestSwimM: 1500,
    longestRideMin: 120,
    longestRunMin: 60,
  };
  const state = restartPlan(FIXED_STATE, input, createTestContext(today));
  const [reasonText] = listReasonTexts(getTestSession(state, '2027-05-25:run', today));
  assert.match(reasonText, /^Week 1 back after a break from running/);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  acceptReplan,
  addTimeOff,
  extendPlan,
  getToday,
  getUpNext,
  moveSession,
  skipSession,
  undoReplan,
  updateProfile,
} from '../../src/index.js';
import {
  createTestContext,
  createTestState,
  getTestWeeks,
  listTestSessions,
} from '../support/fixtures.js';
import { addInjuries, createFixedState, FIXED_STATE, listNotices, logOnDate } from './fixedPlan.js';

function createTimeOffState(startDate, endDate, state = FIXED_STATE) {
  return addTimeOff(state, { startDate, endDate }, createTestContext());
}

function listIds(sessions) {
  return sessions.map(({ id }) => id);
}

/** Logs a share of each session's minutes, from the start of the plan to toDate. */
function logShare(state, share, toDate) {
  return listTestSessions(state, { toDate }).reduce(
    (nextState, { id, durationMin }) =>
      logOnDate(nextState, id, { actualDurationMin: Math.round(share * durationMin) }),
    state,
  );
}

const POST_RACE_STATE = extendPlan(createTestState(), createTestContext('2027-06-21'));

const MOVED_STATE = moveSession(
  FIXED_STATE,
  { sessionId: '2027-03-02:run', date: '2027-03-08' },
  createTestContext(),
);

const DAY_TYPE_CASES = [
  ['training', FIXED_STATE, '2027-03-02'],
  ['rest', FIXED_STATE, '2027-03-05'],
  ['race', FIXED_STATE, '2027-06-20'],
  ['timeOff', createTimeOffState('2027-03-02', '2027-03-05'), '2027-03-02'],
  ['postRace', POST_RACE_STATE, '2027-06-21'],
  ['free', createFixedState({ weekPattern: [] }), '2027-03-02'],
  ['moved', MOVED_STATE, '2027-03-02'],
  ['removed', addInjuries(FIXED_STATE, { run: 'severe' }), '2027-03-02'],
];

for (const [dayType, state, date] of DAY_TYPE_CASES) {
  test(`getToday returns dayType ${dayType}`, () => {
    assert.equal(getToday(state, createTestContext(date)).dayType, dayType);
  });
}

test("getToday returns the day's sessions and the week's position", () => {
  const { sessions, week, weekCount } = getToday(FIXED_STATE, createTestContext('2027-03-08'));
  assert.deepEqual([listIds(sessions), week.index, weekCount], [['2027-03-08:swim'], 2, 16]);
});

test('getToday lists the logged and unlogged sessions of yesterday', () => {
  const state = logOnDate(FIXED_STATE, '2027-03-03:bike');
  const { yesterday } = getToday(state, createTestContext('2027-03-04'));
  assert.deepEqual(listIds(yesterday.sessions), ['2027-03-03:bike', '2027-03-03:strength']);
});

test("getToday finds yesterday's session in the previous week", () => {
  const { yesterday } = getToday(FIXED_STATE, createTestContext('2027-03-08'));
  assert.deepEqual(listIds(yesterday.sessions), ['2027-03-07:run']);
});

test('getToday has no week before the plan starts', () => {
  assert.equal(getToday(FIXED_STATE, createTestContext('2027-02-28')).week, null);
});

test('getUpNext returns the next five sessions after today that are not skipped', () => {
  const context = createTestContext('2027-03-03');
  const state = skipSession(FIXED_STATE, { sessionId: '2027-03-04:swim' }, context);
  assert.deepEqual(listIds(getUpNext(state, context)), [
    '2027-03-04:bike',
    '2027-03-06:bike',
    '2027-03-07:run',
    '2027-03-08:swim',
    '2027-03-09:run',
  ]);
});

test('listSessions reads a null bound as unlimited', () => {
  assert.deepEqual(
    listTestSessions(FIXED_STATE, { fromDate: null, toDate: null }),
    listTestSessions(FIXED_STATE),
  );
});

test('getUpNext looks past weeks of time off', () => {
  const state = createTimeOffState('2027-03-01', '2027-04-04');
  assert.equal(getUpNext(state, createTestContext())[0].id, '2027-04-05:swim');
});

test('the next goal is offered from the day after the race', () => {
  assert.equal(listNotices(POST_RACE_STATE, 'nextGoalOffered', '2027-06-20').length, 0);
  assert.equal(listNotices(POST_RACE_STATE, 'nextGoalOffered', '2027-06-21').length, 1);
});

// A week of the fixed plan lasts 9.25 hours.
const HALF_DONE_STATE = logShare(FIXED_STATE, 0.5, '2027-03-14');
const FULLY_DONE_STATE = logShare(FIXED_STATE, 1, '2027-03-14');

const OFFER_CASES = [
  ['two weeks at 50%', HALF_DONE_STATE, '2027-03-15', [{ weeklyHours: 4.5 }]],
  ['two weeks with no log', FIXED_STATE, '2027-03-15', [{ weeklyHours: 2 }]],
  ['one finished week at 50%', HALF_DONE_STATE, '2027-03-14', []],
  ['two weeks at 65%', logShare(FIXED_STATE, 0.65, '2027-03-14'), '2027-03-15', []],
  [
    '14 days off',
    createTimeOffState('2027-03-15', '2027-03-28', FULLY_DONE_STATE),
    '2027-03-29',
    [],
  ],
  // The last four weeks hold 17.75 hours.
  [
    '15 days off',
    createTimeOffState('2027-03-15', '2027-03-29', FULLY_DONE_STATE),
    '2027-03-30',
    [{ weeklyHours: 4.5 }],
  ],
  ['low weeks with only the taper left', FIXED_STATE, '2027-06-07', []],
];

for (const [description, state, date, expectedNotices] of OFFER_CASES) {
  test(`a replan is ${expectedNotices.length > 0 ? '' : 'not '}offered after ${description}`, () => {
    assert.deepEqual(listNotices(state, 'replanOffered', date), expectedNotices);
  });
}

const LOW_VOLUME_STATE = logShare(
  createTestState({ profile: { currentWeeklyHours: 9 } }),
  0.5,
  '2027-03-14',
);
const REPLANNED_STATE = acceptReplan(LOW_VOLUME_STATE, {}, createTestContext('2027-03-15'));

test('acceptReplan restarts the next loading week near the offered hours', () => {
  const [{ weeklyHours }] = listNotices(LOW_VOLUME_STATE, 'replanOffered', '2027-03-15');
  const week = getTestWeeks(REPLANNED_STATE).find(
    ({ index, phase }) => index > 3 && phase === 'base',
  );
  assert.ok(Math.abs(week.fullWeekDurationMin / 60 - weeklyHours) <= 0.5);
});

test('an accepted replan is not offered again for weeks of the old plan', () => {
  for (const date of ['2027-03-15', '2027-03-22', '2027-03-29']) {
    assert.deepEqual(listNotices(REPLANNED_STATE, 'replanOffered', date), []);
  }
});

test('acceptReplan is refused with no offer', () => {
  assert.throws(() => acceptReplan(FIXED_STATE, {}, createTestContext()), {
    code: 'replanNotOffered',
  });
});

test('an accepted replan is announced on its day', () => {
  const countNotices = (date) => listNotices(REPLANNED_STATE, 'replanAccepted', date).length;
  assert.deepEqual(['2027-03-15', '2027-03-21', '2027-03-22'].map(countNotices), [1, 0, 0]);
});

test('undoReplan restores the weeks of the plan', () => {
  const state = undoReplan(REPLANNED_STATE, {}, createTestContext('2027-03-15'));
  assert.deepEqual(state.plan.weeks, LOW_VOLUME_STATE.plan.weeks);
});

test('undoReplan is refused after the day of the replan', () => {
  assert.throws(() => undoReplan(REPLANNED_STATE, {}, createTestContext('2027-03-22')), {
    code: 'replanNotUndoable',
  });
});

test('an edit of currentWeeklyHours is not announced as an accepted replan', () => {
  const context = createTestContext('2027-03-15');
  const state = updateProfile(LOW_VOLUME_STATE, { currentWeeklyHours: 5 }, context);
  assert.deepEqual(listNotices(state, 'replanAccepted', context.today), []);
});

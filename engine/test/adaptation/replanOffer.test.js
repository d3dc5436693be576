import assert from 'node:assert/strict';
import { test } from 'node:test';

import sumBy from 'lodash/sumBy.js';

import { acceptReplan, addTimeOff, undoReplan, updateProfile } from '../../src/index.js';
import {
  createTestContext,
  createTestState,
  getTestWeeks,
  listTestSessions,
} from '../support/fixtures.js';
import { FIXED_STATE, listNotices, logOnDate } from './fixedPlan.js';

/** Logs `share` of each session's durationMin in weeks 1 and 2, with the next of `feels` in turn. */
function logTwoWeeks({ share = 1, feels = [3] }, state = FIXED_STATE) {
  return listTestSessions(state, { toDate: '2027-03-14' }).reduce(
    (nextState, { id, durationMin }, index) =>
      logOnDate(nextState, id, {
        actualDurationMin: Math.round(share * durationMin),
        feel: feels[index % feels.length],
      }),
    state,
  );
}

function createTimeOffState(endDate) {
  return addTimeOff(logTwoWeeks({}), { startDate: '2027-03-15', endDate }, createTestContext());
}

// A week of the fixed plan has 8 sessions and 9.25 hours.
// [description, state, today, expected [cause, weeklyHours, sessionsPerWeek]]
const OFFER_CASES = [
  ['two weeks at 70%', logTwoWeeks({ share: 0.7 }), '2027-03-15', ['underPlan', 6.5, 8]],
  ['two weeks at 125%', logTwoWeeks({ share: 1.25 }), '2027-03-15', ['overPlan', 11.5, 8]],
  ['two weeks with no log', FIXED_STATE, '2027-03-15', ['underPlan', 2, 4]],
  [
    'two weeks with feel 5 in half of the logs',
    logTwoWeeks({ feels: [5, 3] }),
    '2027-03-15',
    ['tooHard', 7.5, 8],
  ],
  // The last four weeks hold 15 sessions and 17.75 hours.
  ['15 days off', createTimeOffState('2027-03-29'), '2027-03-30', ['timeOff', 4.5, 4]],
];

for (const [description, state, today, [cause, weeklyHours, sessionsPerWeek]] of OFFER_CASES) {
  test(`replanOffered has cause ${cause} after ${description}`, () => {
    assert.deepEqual(listNotices(state, 'replanOffered', today), [
      { cause, weeklyHours, sessionsPerWeek },
    ]);
  });
}

const NO_OFFER_CASES = [
  ['one finished week at 70%', logTwoWeeks({ share: 0.7 }), '2027-03-14'],
  ['two weeks at 80%', logTwoWeeks({ share: 0.8 }), '2027-03-15'],
  ['two weeks at 115%', logTwoWeeks({ share: 1.15 }), '2027-03-15'],
  ['two weeks with feel 5 in a third of the logs', logTwoWeeks({ feels: [5, 3, 3] }), '2027-03-15'],
  ['14 days off', createTimeOffState('2027-03-28'), '2027-03-29'],
  ['two weeks with no log, with only the taper left', FIXED_STATE, '2027-06-07'],
];

for (const [description, state, today] of NO_OFFER_CASES) {
  test(`getNotices has no replanOffered after ${description}`, () => {
    assert.deepEqual(listNotices(state, 'replanOffered', today), []);
  });
}

test('acceptReplan after three months with no log leaves the rest of the week without hardMin', () => {
  const state = createTestState({ race: { distance: 'half', date: '2027-08-15' } });
  const context = createTestContext('2027-06-01');
  const range = { fromDate: context.today, toDate: '2027-06-06' };
  const sessions = listTestSessions(acceptReplan(state, {}, context), range, context.today);
  assert.ok(sessions.length > 0);
  assert.equal(sumBy(sessions, 'hardMin'), 0);
});

const LOW_VOLUME_STATE = logTwoWeeks(
  { share: 0.5 },
  createTestState({ profile: { currentWeeklyHours: 9 } }),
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

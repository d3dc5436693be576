import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addTimeOff,
  listMoveDates,
  moveSession,
  skipSession,
  undoAdjustment,
  updateProfile,
} from '../../src/index.js';
import {
  createTestContext,
  getTestSession,
  getTestWeeks,
  listTestSessions,
} from '../support/fixtures.js';
import { createFixedState, FIXED_STATE, listReasonTexts, logOnDate } from './fixedPlan.js';

const RUN_ID = '2027-03-02:run';
const TUESDAY_CONTEXT = createTestContext('2027-03-02');

function moveRun(state, date, context = TUESDAY_CONTEXT) {
  return moveSession(state, { sessionId: RUN_ID, date }, context);
}

function undoMove(state, sessionId) {
  const [{ adjustmentId }] = getTestSession(state, sessionId).reasons;
  return undoAdjustment(state, { adjustmentId }, TUESDAY_CONTEXT);
}

function listSessionIds(state, date) {
  return listTestSessions(state, { fromDate: date, toDate: date }).map(({ id }) => id);
}

test('moveSession keeps the id and gives the baseline date as a reason', () => {
  const session = getTestSession(moveRun(FIXED_STATE, '2027-03-06'), RUN_ID);
  assert.equal(session.date, '2027-03-06');
  assert.deepEqual(listReasonTexts(session), ['Moved from Tuesday 2 March']);
});

test('a session that moves to the next week belongs to that week only', () => {
  const weeks = getTestWeeks(moveRun(FIXED_STATE, '2027-03-08'), { toDate: '2027-03-08' });
  assert.deepEqual(
    weeks.map((week) => week.sessions.length),
    [7, 9],
  );
});

test('the later of two moves applies, even at the same instant and with a lower id', () => {
  const firstState = moveRun(FIXED_STATE, '2027-03-06', {
    ...TUESDAY_CONTEXT,
    createId: () => 'z',
  });
  const state = moveRun(firstState, '2027-03-08', { ...TUESDAY_CONTEXT, createId: () => 'a' });
  assert.equal(getTestSession(state, RUN_ID).date, '2027-03-08');
});

test('the later of two moves applies when context.now has no milliseconds', () => {
  const context = { ...TUESDAY_CONTEXT, now: '2027-03-02T08:00:00Z' };
  const firstState = moveRun(FIXED_STATE, '2027-03-06', { ...context, createId: () => 'z' });
  const state = moveRun(firstState, '2027-03-08', { ...context, createId: () => 'a' });
  assert.equal(getTestSession(state, RUN_ID).date, '2027-03-08');
});

test('undoing the later of two moves returns to the earlier one', () => {
  const state = undoMove(moveRun(moveRun(FIXED_STATE, '2027-03-06'), '2027-03-08'), RUN_ID);
  assert.equal(getTestSession(state, RUN_ID).date, '2027-03-06');
});

test('a move back to the baseline date restores the weeks', () => {
  const state = moveRun(moveRun(FIXED_STATE, '2027-03-06'), '2027-03-02');
  assert.deepEqual(getTestWeeks(state), getTestWeeks(FIXED_STATE));
});

test('moving to the current date returns the same state', () => {
  assert.equal(moveRun(FIXED_STATE, '2027-03-02'), FIXED_STATE);
});

test('repeated moves stay within seven days of the baseline date', () => {
  const state = moveRun(FIXED_STATE, '2027-03-09');
  assert.throws(() => moveRun(state, '2027-03-13'), { code: 'moveTooFar' });
});

test('moving to a day with two sessions swaps with the one of similar length', () => {
  const state = moveRun(FIXED_STATE, '2027-03-03');
  assert.deepEqual(listSessionIds(state, '2027-03-02'), ['2027-03-03:bike']);
  assert.deepEqual(listSessionIds(state, '2027-03-03'), [RUN_ID, '2027-03-03:strength']);
});

test('undoing either half of a swap restores both sessions', () => {
  const state = undoMove(moveRun(FIXED_STATE, '2027-03-03'), '2027-03-03:bike');
  assert.deepEqual(getTestWeeks(state), getTestWeeks(FIXED_STATE));
});

test('two moves of one group to a full day exchange the whole days', () => {
  const sessionIds = ['2027-03-03:bike', '2027-03-03:strength'];
  const state = sessionIds.reduce((nextState, sessionId) => {
    const input = { sessionId, date: '2027-03-04', groupId: 'proposal' };
    return moveSession(nextState, input, TUESDAY_CONTEXT);
  }, FIXED_STATE);
  assert.deepEqual(listSessionIds(state, '2027-03-04'), sessionIds);
});

test('a skipped session does not count toward a full day', () => {
  const skippedState = skipSession(FIXED_STATE, { sessionId: '2027-03-03:bike' }, TUESDAY_CONTEXT);
  assert.deepEqual(listSessionIds(moveRun(skippedState, '2027-03-03'), '2027-03-02'), []);
});

// [code, date, nearestDate]
const REFUSALS = [
  ['moveToPast', '2027-03-01', '2027-03-03'],
  ['moveToRestDay', '2027-03-05', '2027-03-06'],
  ['moveTooFar', '2027-03-10', '2027-03-09'],
];

for (const [code, date, nearestDate] of REFUSALS) {
  test(`a move to ${date} is refused with ${code} and offers ${nearestDate}`, () => {
    assert.throws(() => moveRun(FIXED_STATE, date), { code, details: { date, nearestDate } });
  });
}

for (const [code, date] of [
  ['moveToRaceDay', '2027-06-20'],
  ['moveOutsidePlan', '2027-06-21'],
]) {
  test(`a race-week move to ${date} is refused with ${code}`, () => {
    const input = { sessionId: '2027-06-15:run', date };
    assert.throws(() => moveSession(FIXED_STATE, input, TUESDAY_CONTEXT), { code });
  });
}

test('a move into time off is refused', () => {
  const period = { startDate: '2027-03-06', endDate: '2027-03-07' };
  const state = addTimeOff(FIXED_STATE, period, TUESDAY_CONTEXT);
  assert.throws(() => moveRun(state, '2027-03-06'), { code: 'moveToTimeOff' });
});

test('a swap with a session before today is refused with dayFull', () => {
  const context = createTestContext('2027-03-03');
  assert.throws(() => moveRun(FIXED_STATE, '2027-03-03', context), { code: 'dayFull' });
});

test('a move of a finished session is refused with sessionFinished', () => {
  const state = logOnDate(FIXED_STATE, RUN_ID);
  assert.throws(() => moveRun(state, '2027-03-06'), { code: 'sessionFinished' });
});

test('a move from another phone to what has become the rest day is ignored', () => {
  const movedState = moveRun(FIXED_STATE, '2027-03-07');
  const editedState = updateProfile(FIXED_STATE, { restDay: 0 }, createTestContext('2027-03-03'));
  const state = { ...editedState, adjustments: movedState.adjustments };
  assert.equal(getTestSession(state, RUN_ID).date, '2027-03-02');
});

test('a swim that moves to a day with no pool becomes dryland', () => {
  const noPoolState = updateProfile(FIXED_STATE, { equipment: { pool: false } }, TUESDAY_CONTEXT);
  const input = { sessionId: '2027-03-01:swim', date: '2027-03-06' };
  const state = moveSession(noPoolState, input, TUESDAY_CONTEXT);
  assert.equal(getTestSession(state, input.sessionId).sport, 'dryland');
});

test('listMoveDates lists each valid date with the session that would swap', () => {
  const moves = listMoveDates(FIXED_STATE, { sessionId: RUN_ID }, TUESDAY_CONTEXT);
  assert.deepEqual(
    moves.map(({ date, swappedSession }) => [date, swappedSession?.id]),
    [
      ['2027-03-03', '2027-03-03:bike'],
      ['2027-03-04', '2027-03-04:bike'],
      ['2027-03-06', undefined],
      ['2027-03-07', undefined],
      ['2027-03-08', undefined],
      ['2027-03-09', undefined],
    ],
  );
});

test("yesterday's unfinished session can move to today", () => {
  const input = { sessionId: '2027-03-01:swim', date: '2027-03-02' };
  const state = moveSession(FIXED_STATE, input, TUESDAY_CONTEXT);
  assert.deepEqual(listSessionIds(state, '2027-03-02'), [input.sessionId, RUN_ID]);
});

test('a swap takes the session that fits maxMinutesByWeekday', () => {
  const state = createFixedState({ maxMinutesByWeekday: [null, null, 45, null, null, null, null] });
  assert.deepEqual(listSessionIds(moveRun(state, '2027-03-03'), '2027-03-02'), [
    '2027-03-03:strength',
  ]);
});

test('a swap sends no swim outside poolWeekdays', () => {
  const input = { sessionId: '2027-03-03:strength', date: '2027-03-04' };
  const state = moveSession(createFixedState({ poolWeekdays: [1, 4] }), input, TUESDAY_CONTEXT);
  assert.equal(getTestSession(state, '2027-03-04:bike').date, '2027-03-03');
});

test('moves from two phones to one date leave it two sessions', () => {
  const adjustments = ['2027-03-03:bike', '2027-03-03:strength'].flatMap(
    (sessionId) =>
      moveSession(FIXED_STATE, { sessionId, date: '2027-03-02' }, TUESDAY_CONTEXT).adjustments,
  );
  assert.deepEqual(listSessionIds({ ...FIXED_STATE, adjustments }, '2027-03-02'), [
    RUN_ID,
    '2027-03-03:bike',
  ]);
});

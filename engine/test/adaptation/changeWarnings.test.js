import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  hardenSession,
  limitDayMinutes,
  listChangeWarnings,
  moveSession,
  switchDays,
  undoAdjustment,
} from '../../src/index.js';
import { createTestContext } from '../support/fixtures.js';
import { createFixedState, FIXED_STATE } from './fixedPlan.js';

const CONTEXT = createTestContext();
const SWIM_ID = '2027-03-01:swim';

function listMoveWarnings(state, sessionId, date) {
  return listChangeWarnings(state, moveSession(state, { sessionId, date }, CONTEXT), CONTEXT);
}

function listTypes(warnings) {
  return warnings.map((warning) => warning.type);
}

// [description, sessionId, date, expectedTypes]
const MOVE_CASES = [
  ['a swim to the day of a run', SWIM_ID, '2027-03-02', []],
  ['a swim to the day of a swim', SWIM_ID, '2027-03-08', ['sameSport']],
  ['an easy ride to the day of a long run', '2027-03-03:bike', '2027-03-07', ['besideLongSession']],
  ['a long run to the day before a hard run', '2027-03-07:run', '2027-03-08', ['besideHardDay']],
  ['a 45-minute swim to the day before the race', '2027-06-14:swim', '2027-06-19', ['nearRace']],
  ['a 40-minute swim to the day before the race', '2027-06-17:swim', '2027-06-19', []],
];

for (const [description, sessionId, date, expectedTypes] of MOVE_CASES) {
  test(`moving ${description} has the warnings [${expectedTypes}]`, () => {
    assert.deepEqual(listTypes(listMoveWarnings(FIXED_STATE, sessionId, date)), expectedTypes);
  });
}

test('a move above maxMinutesByWeekday warns with the total', () => {
  const state = createFixedState({ maxMinutesByWeekday: [null, 60, 60, null, null, null, null] });
  assert.deepEqual(listMoveWarnings(state, SWIM_ID, '2027-03-02'), [
    { type: 'overDayMinutes', date: '2027-03-02', totalMin: 105, maxMinutes: 60 },
  ]);
});

test('a move to a date whose dayLimit removes the session warns of the removal', () => {
  const state = limitDayMinutes(FIXED_STATE, { date: '2027-03-02', maxMinutes: 30 }, CONTEXT);
  assert.deepEqual(listTypes(listMoveWarnings(state, SWIM_ID, '2027-03-02')), ['sessionRemoved']);
});

test('switching two long sessions that were already adjacent has no warning', () => {
  const dates = { firstDate: '2027-03-06', secondDate: '2027-03-07' };
  const state = switchDays(FIXED_STATE, dates, CONTEXT);
  assert.deepEqual(listChangeWarnings(FIXED_STATE, state, CONTEXT), []);
});

test('hardenSession between two hard days has the warning besideHardDay for each', () => {
  const state = hardenSession(FIXED_STATE, { sessionId: '2027-03-03:bike' }, CONTEXT);
  assert.deepEqual(listTypes(listChangeWarnings(FIXED_STATE, state, CONTEXT)), [
    'besideHardDay',
    'besideHardDay',
  ]);
});

test('a move outside poolWeekdays warns that the swim becomes dryland', () => {
  const state = createFixedState({ poolWeekdays: [1, 4] });
  const [{ type, session }] = listMoveWarnings(state, SWIM_ID, '2027-03-02');
  assert.deepEqual([type, session.sport], ['sessionReduced', 'dryland']);
});

function listUndoWarnings(state, sessionId) {
  const adjustmentId = state.adjustments.find((move) => move.sessionId === sessionId).id;
  return listChangeWarnings(state, undoAdjustment(state, { adjustmentId }, CONTEXT), CONTEXT);
}

const LONG_RUN_ID = '2027-03-07:run';
const MOVED_STATE = moveSession(
  FIXED_STATE,
  { sessionId: LONG_RUN_ID, date: '2027-03-08' },
  CONTEXT,
);

test('an undo that restores the baseline has no warning', () => {
  assert.deepEqual(listUndoWarnings(MOVED_STATE, LONG_RUN_ID), []);
});

test('an undo to a date that has gained a session of its sport has the warning sameSport', () => {
  const state = moveSession(
    MOVED_STATE,
    { sessionId: '2027-03-02:run', date: '2027-03-07' },
    CONTEXT,
  );
  assert.deepEqual(listTypes(listUndoWarnings(state, LONG_RUN_ID)), ['sameSport']);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { switchDays, undoAdjustment } from '../../src/index.js';
import { createTestContext, getTestWeeks, listTestSessions } from '../support/fixtures.js';
import { FIXED_STATE, logOnDate } from './fixedPlan.js';

const TUESDAY = '2027-03-02';
const WEDNESDAY = '2027-03-03';
const CONTEXT = createTestContext(TUESDAY);

function switchTuesday(state, secondDate) {
  return switchDays(state, { firstDate: TUESDAY, secondDate }, CONTEXT);
}

test('switchDays exchanges all the sessions of firstDate and secondDate', () => {
  const range = { fromDate: TUESDAY, toDate: WEDNESDAY };
  const sessions = listTestSessions(switchTuesday(FIXED_STATE, WEDNESDAY), range);
  assert.deepEqual(
    sessions.map(({ date, sport }) => [date, sport]),
    [
      [TUESDAY, 'bike'],
      [TUESDAY, 'strength'],
      [WEDNESDAY, 'run'],
    ],
  );
});

test('one undoAdjustment reverses switchDays', () => {
  const state = switchTuesday(FIXED_STATE, WEDNESDAY);
  const restoredState = undoAdjustment(state, { adjustmentId: state.adjustments[0].id }, CONTEXT);
  assert.deepEqual(getTestWeeks(restoredState), getTestWeeks(FIXED_STATE));
});

for (const [code, secondDate] of [
  ['moveToPast', '2027-03-01'],
  ['moveToRestDay', '2027-03-05'],
  ['moveTooFar', '2027-03-10'],
]) {
  test(`switchDays refuses secondDate ${secondDate} with ${code}`, () => {
    assert.throws(() => switchTuesday(FIXED_STATE, secondDate), { code });
  });
}

test('switchDays refuses two sessions beside a finished one', () => {
  const state = logOnDate(FIXED_STATE, `${TUESDAY}:run`);
  assert.throws(() => switchTuesday(state, WEDNESDAY), { code: 'dayFull' });
});

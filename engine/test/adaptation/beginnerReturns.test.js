// An athlete who cannot yet swim or run, and is ill from the plan's first day.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays, addTimeOff } from '../../src/index.js';
import {
  createTestContext,
  createTestState,
  getLongestStepM,
  listTestSessions,
  START_DATE,
} from '../support/fixtures.js';

function listReturnSessions(sport, today) {
  const illness = { startDate: START_DATE, endDate: addDays(today, -1), cause: 'illness' };
  const initialState = createTestState({ profile: { longestSwimM: 0, longestRunMin: 0 } });
  const state = addTimeOff(initialState, illness, createTestContext());
  return listTestSessions(state, {}, today).filter((session) => session.sport === sport);
}

test('the first run back has the shortest run-walk interval', () => {
  assert.equal(listReturnSessions('run', '2027-03-08')[0].templateId, 'run-walk-every-1');
});

test('the longest non-stop swim grows by at most half, or 50 m', () => {
  let longestM = 25;
  for (const swim of listReturnSessions('swim', '2027-03-22')) {
    const distanceM = getLongestStepM(swim);
    assert.ok(
      distanceM <= Math.max(1.5 * longestM, longestM + 50),
      `${swim.id}: ${distanceM} m after ${longestM}`,
    );
    longestM = Math.max(longestM, distanceM);
  }
  assert.ok(longestM >= 400, `received ${longestM}`);
});

// The limits that adaptation puts on the length of an unbroken swim or run.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays, addInjury, addTimeOff, easeSession } from '../../src/index.js';
import {
  createTestContext,
  createTestState,
  getLongestStepM,
  getTestSession,
  listTestSessions,
  START_DATE,
} from '../support/fixtures.js';
import { simulateSeason } from '../support/seasonSimulator.js';

/** The athlete cannot yet swim or run, and is ill from the plan's first day until today. */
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

test('a swim that replaces an injured ride has no longer step than the earlier swims', () => {
  const initialState = createTestState({ profile: { longestSwimM: 0 } });
  const state = addInjury(
    initialState,
    { sport: 'bike', severity: 'moderate' },
    createTestContext(),
  );
  const swims = listTestSessions(state).filter(({ sport }) => sport === 'swim');
  const longestEverSwims = swims.filter(
    (swim, index) =>
      getLongestStepM(swim) > Math.max(25, ...swims.slice(0, index).map(getLongestStepM)),
  );
  const isReplacement = ({ id }) => id.endsWith(':bike');
  assert.ok(swims.some(isReplacement), 'swims must include the replacement of a ride');
  assert.deepEqual(longestEverSwims.filter(isReplacement), []);
});

test('a hard open-water swim keeps its rests when it is made easier', () => {
  const state = createTestState();
  const { id: sessionId } = listTestSessions(state).find(
    ({ templateId }) => templateId === 'swim-open-water-starts',
  );
  const easedState = easeSession(state, { sessionId }, createTestContext());
  assert.equal(getTestSession(easedState, sessionId).title, 'Open-water sighting and turns');
});

test('a new swimmer who misses the swims of week 13 builds on 450 m, not on the baseline', () => {
  const race = { distance: 'sprint', date: '2027-08-01' };
  const initialState = createTestState({ race, profile: { longestSwimM: 100 } });
  const { state } = simulateSeason(initialState, {}, 12 * 7);
  const today = addDays(START_DATE, 13 * 7);
  const distancesM = listTestSessions(state, { fromDate: today }, today).map(getLongestStepM);
  const nextM = distancesM.find((distanceM) => distanceM > 450);
  assert.ok(nextM <= 1.5 * 450, `received ${nextM}`);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import omit from 'lodash/omit.js';

import { addDays, addEquipmentOutage, listExerciseSteps, listSessions } from '../../src/index.js';
import {
  createTestContext,
  createTestState,
  getTestSession,
  START_DATE,
} from '../support/fixtures.js';
import { followPlan, getWeekStartDate, listUpcomingSessions, logTestSession } from './training.js';

const BUILD_DATE = getWeekStartDate(10);
const state = createTestState({ profile: { equipment: { pool: false, gym: false } } });

function listLevels(sessions) {
  return sessions.map(({ prescription }) => prescription.exerciseLevel);
}

/** Logs one dryland session with each of ratings from fromDate on, and returns the next session. */
function getSessionAfterRatings(ratings, fromDate = START_DATE) {
  let ratedState = state;
  let today = fromDate;
  for (const rating of ratings) {
    const [session] = listUpcomingSessions(ratedState, 'dryland', today);
    ratedState = logTestSession(ratedState, session, rating);
    today = addDays(session.date, 1);
  }
  return listUpcomingSessions(ratedState, 'dryland', today)[0];
}

const VERY_EASY = { feel: 1 };
const VERY_HARD = { feel: 5 };

for (const [ratings, expectedOffset] of [
  [[VERY_EASY], 0],
  [[VERY_EASY, VERY_EASY], 1],
  [[VERY_EASY, { feel: 3 }, VERY_EASY], 0],
  [[VERY_EASY, VERY_EASY, VERY_EASY, VERY_EASY, {}], 2],
  [[VERY_HARD], -1],
  [[{ rough: true }], -1],
  [[VERY_HARD, VERY_EASY, VERY_EASY], 0],
]) {
  test(`ratings ${JSON.stringify(ratings)} move exerciseLevel by ${expectedOffset}`, () => {
    const { exerciseLevel, level } = getSessionAfterRatings(ratings).prescription;
    assert.equal(exerciseLevel - level, expectedOffset);
  });
}

test('feel 5 at level 1 gives the easier variations, with a reason', () => {
  const session = getSessionAfterRatings([VERY_HARD]);
  assert.match(listExerciseSteps(session).find((step) => step.movementId).label, /less tension$/);
  assert.equal(
    session.reasons.find(({ code }) => ['exerciseLevel', 'levelLimit'].includes(code)).text,
    'Exercises 1 level easier: you found a dryland session very hard',
  );
});

test('feel 5 on a limited session lowers the level from that session', () => {
  const { prescription } = getSessionAfterRatings([{}, {}, VERY_HARD], BUILD_DATE);
  assert.equal(prescription.exerciseLevel, 2);
});

test('a raised exerciseLevel that leaves the steps of a recovery week has no reason', () => {
  const { prescription, reasons } = getSessionAfterRatings([{}, {}, {}, {}, VERY_EASY, VERY_EASY]);
  assert.deepEqual([prescription.level, prescription.exerciseLevel], [0, 2]);
  assert.ok(!reasons.some(({ code }) => code === 'exerciseLevel'));
});

test('a dryland rating leaves the level of strength', () => {
  const [dryland] = listUpcomingSessions(state, 'dryland', START_DATE);
  const ratedState = logTestSession(state, dryland, VERY_HARD);
  const [strength] = listUpcomingSessions(ratedState, 'strength', addDays(dryland.date, 1));
  assert.equal(strength.prescription.exerciseLevel, 1);
});

test('with nothing completed, levels start at 1 and rise by one a session', () => {
  assert.deepEqual(listLevels(listUpcomingSessions(state, 'dryland', BUILD_DATE)), [1, 2, 3, 4]);
});

test('the first dryland of a pool outage in the build phase starts at level 1', () => {
  const outage = { equipment: 'pool', startDate: BUILD_DATE, endDate: addDays(BUILD_DATE, 13) };
  const outageState = addEquipmentOutage(createTestState(), outage, createTestContext());
  const sessions = listUpcomingSessions(outageState, 'dryland', START_DATE, 16);
  assert.deepEqual(listLevels(sessions), [1, 2, 3, 4]);
});

for (const sessionsPerWeek of [5, 12]) {
  test(`following a plan of ${sessionsPerWeek} sessions a week gives the baseline's levels`, () => {
    const profile = { sessionsPerWeek, equipment: { pool: false } };
    const { logs } = followPlan(createTestState({ profile }), state.race.date);
    const snapshots = logs
      .map((log) => log.snapshot)
      .filter((snapshot) => 'exerciseLevel' in snapshot);
    assert.ok(snapshots.length > 20);
    for (const { exerciseLevel, level } of snapshots)
      assert.equal(exerciseLevel, Math.max(1, level));
  });
}

test('a snapshot without exerciseLevel has the legacy steps', () => {
  const [session] = listUpcomingSessions(state, 'strength', START_DATE);
  const [log] = logTestSession(state, session).logs;
  const logs = [{ ...log, snapshot: omit(log.snapshot, ['exerciseLevel', 'mobilityIndex']) }];
  const { steps } = getTestSession({ ...state, logs }, session.id, session.date);
  assert.equal(steps.at(-1).label, 'Cool-down stretch');
});

for (const band of [true, false]) {
  test(`a new plan with band ${band} has the steps of its stored copy`, () => {
    const newState = createTestState({ profile: { equipment: { pool: false, gym: false, band } } });
    const listSteps = (otherState) =>
      listSessions(otherState, {}, createTestContext(START_DATE)).map(({ steps }) => steps);
    assert.deepEqual(listSteps(newState), listSteps(structuredClone(newState)));
  });
}

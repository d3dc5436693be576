import assert from 'node:assert/strict';
import { test } from 'node:test';

import omit from 'lodash/omit.js';

import {
  addDays,
  getSessionThresholds,
  getThresholdsOnDate,
  updateProfile,
} from '../../src/index.js';
import {
  createTestContext,
  createTestState,
  getTestSession,
  listTestSessions,
} from '../support/fixtures.js';
import { followPlan, logTestSession } from './training.js';

const NEW_THRESHOLDS = {
  ftpW: 250,
  runThresholdSecPerKm: 270,
  cssSecPer100m: 100,
  thresholdHr: 175,
};
const OLD_THRESHOLDS = {
  ftpW: 200,
  runThresholdSecPerKm: 300,
  cssSecPer100m: 110,
  thresholdHr: 165,
};

const state = createTestState();
const raceDate = state.race.date;
const afterRaceContext = createTestContext(addDays(raceDate, 3));
const [ride, brick] = ['bike', 'brick'].map((sport) =>
  listTestSessions(state).find((session) => session.sport === sport),
);
const brickState = followPlan(state, addDays(brick.date, 1));

function getThresholdsAfterEdit(loggedState, { id, date }) {
  const context = createTestContext(addDays(date, 1));
  const editedState = updateProfile(loggedState, NEW_THRESHOLDS, context);
  return getSessionThresholds(editedState, getTestSession(editedState, id, context.today), context);
}

test('a finished ride keeps the ftpW and thresholdHr of its log', () => {
  const thresholds = getThresholdsAfterEdit(logTestSession(state, ride), ride);
  assert.deepEqual(thresholds, { ftpW: 200, thresholdHr: 165 });
});

test('a ride finished with no ftpW gets none from a later entry', () => {
  const loggedState = logTestSession(createTestState({ profile: { ftpW: null } }), ride);
  assert.equal(getThresholdsAfterEdit(loggedState, ride).ftpW, null);
});

test('a finished brick keeps the thresholds of both sports', () => {
  assert.deepEqual(
    getThresholdsAfterEdit(brickState, brick),
    omit(OLD_THRESHOLDS, 'cssSecPer100m'),
  );
});

test('a brick snapshot without runThresholdSecPerKm takes that of the last run log', () => {
  const logs = brickState.logs.map((log) => ({
    ...log,
    snapshot: omit(log.snapshot, 'runThresholdSecPerKm'),
  }));
  assert.equal(getThresholdsAfterEdit({ ...brickState, logs }, brick).runThresholdSecPerKm, 300);
});

test('an unfinished session has the current thresholds', () => {
  assert.deepEqual(getThresholdsAfterEdit(state, ride), NEW_THRESHOLDS);
});

test('a past race keeps its thresholds through two later edits', () => {
  const editedState = [NEW_THRESHOLDS, { ftpW: 260 }].reduce(
    (currentState, input) => updateProfile(currentState, input, afterRaceContext),
    state,
  );
  assert.deepEqual(getThresholdsOnDate(editedState, raceDate, afterRaceContext), OLD_THRESHOLDS);
});

test('without pastThresholds, a past race takes ftpW from the last ride before it', () => {
  const editedState = updateProfile(brickState, NEW_THRESHOLDS, afterRaceContext);
  const profile = omit(editedState.profile, 'pastThresholds');
  assert.equal(
    getThresholdsOnDate({ ...editedState, profile }, raceDate, afterRaceContext).ftpW,
    200,
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addEquipmentOutage,
  addInjury,
  listExerciseSteps,
  listExerciseSwaps,
  swapExercise,
  undoAdjustment,
} from '../../src/index.js';
import { logUntil } from '../adaptation/fixedPlan.js';
import {
  createTestContext,
  createTestState,
  getTestSession,
  listTestSessions,
  START_DATE,
} from '../support/fixtures.js';
import { logTestSession } from './training.js';

// Each week has the same strength block: squat, push-up, glute bridge, calf raise and plank.
const state = createTestState({ profile: { sessionsPerWeek: 5 } });
const sessions = listTestSessions(state).filter(
  ({ prescription }) => prescription.hasStrengthBlock,
);
const [firstSession, secondSession] = sessions;
const buildSession = sessions.find(({ prescription }) => prescription.level >= 4);
const context = createTestContext();
const GYM_OUTAGE = { equipment: 'gym', startDate: START_DATE, endDate: firstSession.date };

function swapSquat(currentState, replacementExerciseId, { id: sessionId } = firstSession, today) {
  const input = { sessionId, movementId: 'squat', replacementExerciseId };
  return swapExercise(currentState, input, createTestContext(today));
}

function getSquatExerciseId(currentState, { id }) {
  const steps = listExerciseSteps(getTestSession(currentState, id));
  return steps.find(({ movementId }) => movementId === 'squat').exerciseId;
}

function listOptionIds(currentState, movementId) {
  const session = getTestSession(currentState, firstSession.id);
  return listExerciseSwaps(currentState, { session, movementId }).map(
    ({ exercise }) => exercise.id,
  );
}

test('without a gym, the options are the easier variation and the other bodyweight squats', () => {
  const optionIds = listOptionIds(addEquipmentOutage(state, GYM_OUTAGE, context), 'squat');
  assert.deepEqual(optionIds, ['sit-to-stand', 'chair-squat', 'wall-sit']);
});

test('an exercise that loads an injured sport is no option', () => {
  const injuredState = addInjury(state, { sport: 'run', severity: 'mild' }, context);
  const hasFlutterKick = (currentState) =>
    listOptionIds(currentState, 'plank').includes('flutter-kick');
  assert.deepEqual([state, injuredState].map(hasFlutterKick), [true, false]);
});

test('swapExercise refuses an exercise of another pattern', () => {
  assert.throws(() => swapSquat(state, 'calf-raise'), { code: 'exerciseSwapUnavailable' });
});

test('a swap applies to later sessions, at their level', () => {
  assert.equal(getSquatExerciseId(swapSquat(state, 'wall-sit'), buildSession), 'tiptoe-wall-sit');
});

test('an easier variation stays when the level rises', () => {
  assert.equal(getSquatExerciseId(swapSquat(state, 'sit-to-stand'), buildSession), 'sit-to-stand');
});

test('a swap leaves the load unchanged', () => {
  assert.equal(
    getTestSession(swapSquat(state, 'wall-sit'), firstSession.id).load,
    firstSession.load,
  );
});

test('a swap is suspended while its equipment is unavailable', () => {
  const outageState = addEquipmentOutage(swapSquat(state, 'goblet-squat'), GYM_OUTAGE, context);
  const exerciseIds = [firstSession, secondSession].map((session) =>
    getSquatExerciseId(outageState, session),
  );
  assert.deepEqual(exerciseIds, ['squat', 'goblet-squat']);
});

test('a swap leaves the sessions before today unchanged', () => {
  const loggedState = logUntil(state, secondSession.date, ({ prescription }) =>
    prescription.hasStrengthBlock ? null : {},
  );
  const swappedState = swapSquat(loggedState, 'wall-sit', secondSession, secondSession.date);
  assert.equal(getSquatExerciseId(swappedState, firstSession), 'squat');
});

test('undoing the second of two swaps restores the first', () => {
  const swappedState = swapSquat(swapSquat(state, 'wall-sit'), 'high-wall-sit');
  const { adjustmentId } = getTestSession(swappedState, firstSession.id).reasons.at(-1);
  const restoredState = undoAdjustment(swappedState, { adjustmentId }, context);
  assert.equal(getSquatExerciseId(restoredState, firstSession), 'wall-sit');
});

test('a finished session keeps a swap that is undone later', () => {
  const loggedState = logTestSession(swapSquat(state, 'wall-sit'), firstSession);
  const adjustmentId = loggedState.adjustments[0].id;
  const restoredState = undoAdjustment(loggedState, { adjustmentId }, context);
  assert.equal(getSquatExerciseId(restoredState, firstSession), 'wall-sit');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  applyGuidedAction,
  getGuidedStatus,
  isFullyGuided,
  listGuidedSteps,
  startGuidedProgress,
} from '../../src/index.js';

const REST = { isRest: true, durationSec: 30 };
const WARM_UP = { exerciseId: 'arm-circles', sideCount: 1, holdSec: 60 };
const SQUATS = createSets(2, { exerciseId: 'squat', sideCount: 1, repetitionCount: 10 });
const SIDE_PLANK = createSets(1, { exerciseId: 'side-plank', sideCount: 2, holdSec: 20 });
const STEPS = listGuidedSteps({ steps: [WARM_UP, SQUATS, SIDE_PLANK] });

function createSets(repeatCount, workStep) {
  return { repeatCount, steps: [workStep, REST] };
}

/** Returns the progress after actions, each `[action, timeSec]`, from a start at time 0. */
function createProgress(...actions) {
  return actions.reduce(
    (progress, [action, timeSec]) => applyGuidedAction(STEPS, progress, action, timeSec * 1000),
    startGuidedProgress(STEPS, 0),
  );
}

function getStatusAt(timeSec, ...actions) {
  return getGuidedStatus(STEPS, createProgress(...actions), timeSec * 1000);
}

test('listGuidedSteps lists each set and side, with countdowns between and no last rest', () => {
  assert.deepEqual(
    STEPS.map((step) => [step.type, step.exerciseId, step.setNumber, step.side, step.durationSec]),
    [
      ['prepare', 'arm-circles', 1, null, 10],
      ['work', 'arm-circles', 1, null, 60],
      ['work', 'squat', 1, null, null],
      ['rest', 'squat', 2, null, 30],
      ['work', 'squat', 2, null, null],
      ['rest', 'side-plank', 1, 'left', 30],
      ['work', 'side-plank', 1, 'left', 20],
      ['switchSides', 'side-plank', 1, 'right', 5],
      ['work', 'side-plank', 1, 'right', 20],
    ],
  );
});

test('listGuidedSteps omits the ride before a strength block', () => {
  const [firstStep] = listGuidedSteps({ steps: [{ durationSec: 3600 }, SQUATS] });
  assert.equal(firstStep.exerciseId, 'squat');
});

test('isFullyGuided is false for a ride with a strength block', () => {
  assert.equal(isFullyGuided({ steps: [{ durationSec: 3600 }, SQUATS] }), false);
});

test('25 seconds after the start, the 60-second hold has 45 seconds left', () => {
  const { step, remainingSec } = getStatusAt(25);
  assert.deepEqual([step, remainingSec], [STEPS[1], 45]);
});

test('repetitions do not advance without the action next', () => {
  assert.equal(getStatusAt(3600).step, STEPS[2]);
});

test('nextStep is the next work, and not the rest before it', () => {
  assert.equal(getStatusAt(100).nextStep, STEPS[4]);
});

test('paused time does not count down', () => {
  assert.equal(getStatusAt(505, ['pause', 25], ['resume', 500]).remainingSec, 40);
});

test('back during a rest returns to the work before it', () => {
  assert.equal(getStatusAt(110, ['next', 100], ['back', 110]).step, STEPS[2]);
});

test('back on the first step restarts its countdown', () => {
  assert.equal(getStatusAt(4, ['back', 4]).remainingSec, 10);
});

test('elapsedMin stops at the end of the last step', () => {
  const { step, elapsedMin } = getStatusAt(9000, ['next', 100], ['next', 165]);
  assert.deepEqual([step, elapsedMin], [undefined, 4]);
});

test('unconfirmed repetitions add at most five minutes to elapsedMin', () => {
  assert.equal(getStatusAt(8 * 3600).elapsedMin, 6);
});

test('a clock that is set back does not lengthen a countdown', () => {
  assert.equal(getStatusAt(-3600).remainingSec, 10);
});

test('progress stays on its exercise when an earlier one gains steps', () => {
  const swappedSteps = listGuidedSteps({ steps: [SIDE_PLANK, SQUATS, SIDE_PLANK] });
  const { step } = getGuidedStatus(swappedSteps, createProgress(['pause', 80]), 80_000);
  assert.deepEqual([step.type, step.exerciseId], ['work', 'squat']);
});

test('a hold that replaces repetitions in progress has its full duration', () => {
  const wallSits = createSets(2, { exerciseId: 'wall-sit', sideCount: 1, holdSec: 35 });
  const swappedSteps = listGuidedSteps({ steps: [WARM_UP, wallSits, SIDE_PLANK] });
  const progress = createProgress(['pause', 160]);
  assert.equal(getGuidedStatus(swappedSteps, progress, 160_000).remainingSec, 35);
});

test('nextExercise skips the remaining sets of the current exercise', () => {
  assert.equal(getStatusAt(80, ['nextExercise', 80]).step, STEPS[5]);
});

test('exerciseNumber and exerciseCount omit the ride before a strength block', () => {
  const steps = listGuidedSteps({ steps: [{ durationSec: 3600 }, SQUATS, SIDE_PLANK] });
  const status = getGuidedStatus(steps, startGuidedProgress(steps, 0), 0);
  assert.deepEqual([status.exerciseNumber, status.exerciseCount], [1, 2]);
});

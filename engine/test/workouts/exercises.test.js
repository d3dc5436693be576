import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getExercise } from '../../src/workouts/exerciseCatalog.js';
import {
  buildTestWorkout,
  filterTemplates,
  LEVELS,
  listExercises,
  sumDurationMin,
} from './support.js';

const EXERCISE_TEMPLATES = ['strength', 'dryland'].flatMap((sport) => filterTemplates({ sport }));

/** Returns `[workStep, restStep]` for each exercise after the warm-up. */
function listSets(templateId, fields) {
  return buildTestWorkout(templateId, 30, fields)
    .steps.filter((step) => step.steps)
    .map((repeat) => repeat.steps);
}

function listAllSets() {
  return EXERCISE_TEMPLATES.flatMap(({ id }) => LEVELS.flatMap((level) => listSets(id, { level })));
}

function getFirstWorkStep(templateId, level) {
  return listSets(templateId, { level })[0][0];
}

const DRYLAND_PARTS = [
  { movementPattern: 'mobility', minDurationMin: 5, maxDurationMin: 5 },
  { movementPattern: 'pull', minDurationMin: 10, maxDurationMin: 18 },
  { movementPattern: 'core', minDurationMin: 5, maxDurationMin: 7 },
];

for (const { movementPattern, minDurationMin, maxDurationMin } of DRYLAND_PARTS) {
  test(`dryland has ${minDurationMin} to ${maxDurationMin} minutes of ${movementPattern}`, () => {
    for (const { id } of filterTemplates({ sport: 'dryland' })) {
      for (const durationMin of [20, 25, 30]) {
        const steps = buildTestWorkout(id, durationMin).steps.filter(
          (step) => listExercises([step])[0]?.movementPattern === movementPattern,
        );
        const partMin = sumDurationMin(steps);
        assert.ok(
          partMin >= minDurationMin && partMin <= maxDurationMin,
          `${id}: ${partMin} of ${durationMin}`,
        );
      }
    }
  });
}

test('repetitions rise through base and build', () => {
  const repetitionCounts = [1, 3, 6].map(
    (level) => getFirstWorkStep('gym-foundations', level).repetitionCount,
  );
  assert.deepEqual(repetitionCounts, [8, 10, 12]);
});

test('peak restarts the repetitions with the harder variation', () => {
  const { label, repetitionCount } = getFirstWorkStep('bodyweight-foundations', 7);
  assert.deepEqual(
    { label, repetitionCount },
    { label: 'One-and-a-half squat', repetitionCount: 12 },
  );
});

test('level 0 has less load than level 1', () => {
  for (const { id } of EXERCISE_TEMPLATES) {
    assert.ok(buildTestWorkout(id, 30, { level: 0 }).load < buildTestWorkout(id, 30).load, id);
  }
});

test('the work of a set lasts as long as its repetitions', () => {
  for (const [{ exerciseId, repetitionCount, durationSec }] of listAllSets()) {
    if (!repetitionCount) continue;
    const { repetitionSec, isPerSide } = getExercise(exerciseId);
    const expectedSec = repetitionCount * repetitionSec * (isPerSide ? 2 : 1);
    assert.ok(Math.abs(durationSec - expectedSec) <= 2.5, exerciseId);
  }
});

test('every set leaves at least 15 seconds of rest', () => {
  for (const [workStep, restStep] of listAllSets())
    assert.ok(restStep.durationSec >= 15, workStep.exerciseId);
});

test('a run injury keeps the upper-body lifts and replaces the leg lifts', () => {
  const exerciseIds = listSets('gym-foundations', { injuredSports: ['run'] }).map(
    ([workStep]) => workStep.exerciseId,
  );
  assert.deepEqual(exerciseIds, [
    'push-up',
    'lat-pulldown',
    'prone-pulldown',
    'bench-press',
    'plank',
    'dead-bug',
  ]);
});

test('a replacement never repeats an exercise of the session', () => {
  for (const { id } of EXERCISE_TEMPLATES) {
    const sets = listSets(id, { injuredSports: ['swim', 'bike', 'run'] });
    assert.equal(new Set(sets.map(([workStep]) => workStep.exerciseId)).size, sets.length, id);
  }
});

test('the title says when an injury changed the main exercises', () => {
  assert.equal(
    buildTestWorkout('gym-stride', 30, { injuredSports: ['run'] }).title,
    'Gym strength for your stride (adapted)',
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import times from 'lodash/times.js';

import { MOBILITY_INDEX_COUNT } from '../../src/workouts/builders/mobilitySteps.js';
import { getExercise } from '../../src/workouts/exerciseCatalog.js';
import { getWorkout } from '../../src/workouts/workoutCache.js';
import {
  ADAPTATION_ARBITRARIES,
  assertForTemplates,
  buildTestWorkout,
  expandSteps,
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
  { movementPatterns: ['mobility'], minDurationMin: 5, maxDurationMin: 5 },
  { movementPatterns: ['stroke', 'fastStroke', 'pull'], minDurationMin: 10, maxDurationMin: 18 },
  { movementPatterns: ['core'], minDurationMin: 5, maxDurationMin: 7 },
];

for (const { movementPatterns, minDurationMin, maxDurationMin } of DRYLAND_PARTS) {
  test(`dryland has ${minDurationMin} to ${maxDurationMin} minutes of ${movementPatterns.join(', ')}`, () => {
    for (const { id } of filterTemplates({ sport: 'dryland' })) {
      for (const durationMin of [20, 25, 30]) {
        const steps = buildTestWorkout(id, durationMin).steps.filter((step) =>
          movementPatterns.includes(listExercises([step])[0].movementPattern),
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

test('repetitions rise from level 1 to level 3', () => {
  const repetitionCounts = [1, 2, 3].map(
    (level) => getFirstWorkStep('gym-foundations', level).repetitionCount,
  );
  assert.deepEqual(repetitionCounts, [8, 10, 12]);
});

test('level 4 restarts the repetitions with the harder variation', () => {
  const { label, repetitionCount } = getFirstWorkStep('bodyweight-foundations', 4);
  assert.deepEqual(
    { label, repetitionCount },
    { label: 'Paused bodyweight squat', repetitionCount: 8 },
  );
});

test('level 0 has less load than level 1', () => {
  for (const { id } of EXERCISE_TEMPLATES) {
    assert.ok(buildTestWorkout(id, 30, { level: 0 }).load < buildTestWorkout(id, 30).load, id);
  }
});

test('the work of a set is within 20% or 5 s of the time of its repetitions', () => {
  for (const [{ exerciseId, repetitionCount, durationSec }] of listAllSets()) {
    if (!repetitionCount) continue;
    const { repetitionSec, isPerSide } = getExercise(exerciseId);
    const expectedSec = repetitionCount * repetitionSec * (isPerSide ? 2 : 1);
    assert.ok(Math.abs(durationSec - expectedSec) <= Math.max(5, 0.2 * expectedSec), exerciseId);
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

function listLabels(templateId, prefix, fields) {
  return buildTestWorkout(templateId, 30, fields)
    .steps.map((step) => step.label)
    .filter((label) => label.startsWith(prefix));
}

test('every step of a strength or dryland session is an exercise or a rest', () => {
  assertForTemplates(
    EXERCISE_TEMPLATES,
    (prescription) => {
      const steps = expandSteps(getWorkout(prescription).steps);
      assert.ok(steps.every((step) => step.isRest || step.holdSec > 0 || step.repetitionCount > 0));
    },
    ADAPTATION_ARBITRARIES,
  );
});

test('each mobilityIndex gives another warm-up', () => {
  for (const { id } of EXERCISE_TEMPLATES) {
    const warmUps = times(MOBILITY_INDEX_COUNT, (mobilityIndex) =>
      listLabels(id, 'Warm-up', { mobilityIndex }).join(),
    );
    assert.equal(new Set(warmUps).size, MOBILITY_INDEX_COUNT, id);
  }
});

test('a leg circuit warms up the legs and the trunk', () => {
  assert.deepEqual(listLabels('leg-circuit-endurance', 'Warm-up'), [
    'Warm-up: High-knee march',
    'Warm-up: Leg swings',
    'Warm-up: Standing knee hugs',
    'Warm-up: Heel flicks',
    'Warm-up: Cat-cow',
  ]);
});

test('with hasNoBand, no text of a dryland session names a band', () => {
  for (const { id } of filterTemplates({ sport: 'dryland' })) {
    for (const exerciseLevel of [0, 1, 4]) {
      const workout = buildTestWorkout(id, 30, { hasNoBand: true, exerciseLevel });
      const texts = listExercises(workout.steps).map((exercise) => JSON.stringify(exercise));
      assert.doesNotMatch([workout.title, workout.description, ...texts].join(), /band|\btension/i);
    }
  }
});

test('hasNoBand leaves the load unchanged', () => {
  assertForTemplates(filterTemplates({ sport: 'dryland' }), (prescription) => {
    assert.equal(
      getWorkout({ ...prescription, hasNoBand: true }).load,
      getWorkout(prescription).load,
    );
  });
});

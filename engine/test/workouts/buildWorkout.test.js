import assert from 'node:assert/strict';
import { test } from 'node:test';

import round from 'lodash/round.js';

import { getMinDurationMin } from '../../src/workouts/minDuration.js';
import {
  buildTestWorkout,
  filterTemplates,
  findStep,
  listExercises,
  sumDurationMin,
} from './support.js';

function listStepMinutes({ steps }) {
  return steps.map((step) => sumDurationMin([step]));
}

test('easy time is split around the main set', () => {
  // Warm-up, build, steady, 3 × (4 + 2), steady, cool-down.
  assert.deepEqual(
    listStepMinutes(buildTestWorkout('bike-threshold-repeats', 60)),
    [5, 5, 10, 18, 17, 5],
  );
});

test('the load of a workout is that of its steps', () => {
  // 10 min in zone 1 and 50 in zone 2: (10 × 30.25 + 50 × 49) / 60.
  assert.equal(round(buildTestWorkout('run-easy', 60).load, 6), 45.875);
});

test('the zone of a workout is that of its main set', () => {
  assert.equal(buildTestWorkout('run-cruise-intervals', 60).zone, 4);
});

test('an easy run with strides is a zone 2 workout', () => {
  assert.equal(buildTestWorkout('run-strides', 30).zone, 2);
});

test('repetitions rise with level from the first count to the second', () => {
  const repeatCounts = [0, 1, 5, 9].map(
    (level) =>
      findStep(buildTestWorkout('run-cruise-intervals', 75, { level }), 'Threshold').repeatCount,
  );
  assert.deepEqual(repeatCounts, [2, 3, 5, 7]);
});

test('shortening removes repetitions and easy time, not the warm-up', () => {
  const stepMinutes = [60, 30].map((durationMin) =>
    listStepMinutes(buildTestWorkout('run-cruise-intervals', durationMin, { level: 5 })),
  );
  assert.deepEqual(stepMinutes, [
    [5, 5, 10, 25, 10, 5],
    [5, 5, 10, 5, 5],
  ]);
});

test('a session too short for one repetition is titled as an easy one', () => {
  assert.equal(buildTestWorkout('bike-threshold-long', 20).title, 'Easy ride');
});

test('maxZone gives the easy workout of the sport', () => {
  assert.deepEqual(
    buildTestWorkout('run-hill-repeats', 45, { maxZone: 2 }),
    buildTestWorkout('run-easy', 45),
  );
});

test('maxZone takes the hills out of an easy run', () => {
  assert.equal(buildTestWorkout('run-long-hills', 60, { maxZone: 2 }).title, 'Long run');
});

test('maxZone keeps a beginner on run-walk', () => {
  assert.equal(buildTestWorkout('run-walk-strong', 25, { maxZone: 2 }).title, 'Easy run-walk');
});

test('maxZone keeps the open-water reminder', () => {
  assert.match(
    buildTestWorkout('swim-open-water-starts', 40, { maxZone: 2 }).description,
    /Never swim alone/,
  );
});

test('maxZone leaves a technique swim as it is', () => {
  assert.deepEqual(
    buildTestWorkout('swim-catch', 40, { maxZone: 2 }),
    buildTestWorkout('swim-catch', 40),
  );
});

for (const templateId of [
  'run-easy',
  'run-walk-4-1',
  'bike-high-cadence',
  'bike-big-gear',
  'brick-easy',
]) {
  test(`extraHardMin adds ten hard minutes to ${templateId}`, () => {
    const expectedHardMin = buildTestWorkout(templateId, 45).hardMin + 10;
    assert.equal(buildTestWorkout(templateId, 45, { extraHardMin: 10 }).hardMin, expectedHardMin);
  });
}

test('extraHardMin adds whole repeats to a swim', () => {
  // 6 × 100 m at 1:40.
  assert.equal(
    buildTestWorkout('swim-easy', 45, { extraHardMin: 10, swimPaceSec: 95 }).hardMin,
    10,
  );
});

test('extraHardMin takes nothing from the warm-up or the cool-down', () => {
  assert.equal(buildTestWorkout('run-easy', 15, { extraHardMin: 10 }).hardMin, 7);
});

test('extraHardMin shows in the title and the zone', () => {
  const { title, zone } = buildTestWorkout('run-easy', 45, { extraHardMin: 10 });
  assert.deepEqual({ title, zone }, { title: 'Easy run + tempo', zone: 3 });
});

test('a strength block takes the last five minutes of a short session', () => {
  const workout = buildTestWorkout('run-easy', 30, { hasStrengthBlock: true });
  assert.deepEqual(listStepMinutes(workout), [5, 15, 5, 1, 1, 1, 1, 1]);
});

test('a strength block takes the last ten minutes from 40 minutes up', () => {
  const workout = buildTestWorkout('run-easy', 40, { hasStrengthBlock: true });
  assert.deepEqual(listStepMinutes(workout), [5, 20, 5, 2, 2, 2, 2, 2]);
});

test('the strength block of a leg circuit has no leg exercise', () => {
  const { steps } = buildTestWorkout('leg-circuit-endurance', 30, { hasStrengthBlock: true });
  const movementPatterns = listExercises(steps.slice(-5)).map(
    (exercise) => exercise.movementPattern,
  );
  assert.deepEqual(new Set(movementPatterns), new Set(['push', 'pull', 'core']));
});

test('the bike test is 20 hard minutes', () => {
  assert.equal(buildTestWorkout('bike-test', 60).hardMin, 20);
});

test('a test in a long session follows at most 15 minutes of steady riding', () => {
  assert.deepEqual(listStepMinutes(buildTestWorkout('bike-test', 180)), [5, 5, 15, 20, 130, 5]);
});

test('the run test is 30 hard minutes', () => {
  assert.equal(buildTestWorkout('run-test', 45, { level: 0 }).hardMin, 30);
});

test('the swim test is 400 m, then 200 m', () => {
  const hardSteps = buildTestWorkout('swim-test', 45).steps.filter((step) => step.targetZone > 2);
  assert.deepEqual(
    hardSteps.map((step) => step.distanceM),
    [400, 200],
  );
});

test('a test names its testSport', () => {
  const testSports = filterTemplates({ purpose: 'test' }).map(
    ({ id }) => buildTestWorkout(id, 45).testSport,
  );
  assert.deepEqual(testSports, ['swim', 'bike', 'run']);
});

test('a test that is a minute too short is no longer a test', () => {
  assert.equal(buildTestWorkout('run-test', 44).testSport, undefined);
});

test('a test with maxZone is no longer a test', () => {
  assert.equal(buildTestWorkout('bike-test', 60, { maxZone: 2 }).testSport, undefined);
});

test('a race-distance swim has raceSwimM as one step, rounded up to 50 m', () => {
  const workout = buildTestWorkout('swim-race-distance', 60, { raceSwimM: 1930 });
  assert.equal(findStep(workout, 'Race distance, non-stop').distanceM, 1950);
});

test('a swim too short for raceSwimM is not titled as race distance', () => {
  assert.equal(
    buildTestWorkout('swim-race-distance', 60, { raceSwimM: 3800 }).title,
    'Continuous swim',
  );
});

test('getMinDurationMin holds a race-distance swim at swimPaceSec', () => {
  // 300 m and 100 m at 2:10, and 1,500 m at 2:00, take 38:40.
  assert.equal(
    getMinDurationMin({ templateId: 'swim-race-distance', swimPaceSec: 110, raceSwimM: 1500 }),
    40,
  );
});

test('getMinDurationMin of a timed test is that of its template', () => {
  assert.equal(getMinDurationMin({ templateId: 'run-test' }), 45);
});

test('a swim without swimPaceSec assumes a CSS of 2:00', () => {
  assert.deepEqual(
    buildTestWorkout('swim-easy', 45),
    buildTestWorkout('swim-easy', 45, { swimPaceSec: 120 }),
  );
});

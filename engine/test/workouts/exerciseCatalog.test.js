import assert from 'node:assert/strict';
import { test } from 'node:test';

import difference from 'lodash/difference.js';
import times from 'lodash/times.js';
import uniqBy from 'lodash/uniqBy.js';

import { createExerciseStep } from '../../src/workouts/builders/exerciseSets.js';
import {
  EXERCISES,
  getExercise,
  listRequiredEquipment,
} from '../../src/workouts/exerciseCatalog.js';
import { MOVEMENTS } from '../../src/workouts/exercises/movements.js';
import { buildTestWorkout, filterTemplates, listExercises } from './support.js';

const EQUIPMENT_PATTERNS = {
  band: /\bband\b/,
  waistAnchor: /waist height/,
  chair: /\bchair\b/,
  wall: /\bwall\b/,
  stair: /\bstair\b/,
  bench: /\bbench\b/,
  dumbbells: /dumbbell/,
};

for (const field of ['id', 'name']) {
  test(`each exercise has its own ${field}`, () => {
    assert.equal(uniqBy(EXERCISES, field).length, EXERCISES.length);
  });
}

test('every exercise has sentences for setup, movement and cue', () => {
  for (const { setup, movement, cue } of EXERCISES) {
    for (const text of [setup, movement, cue]) assert.match(text, /^[A-Z].{15,}\.$/);
  }
});

test('no setup or movement is longer than 45 words', () => {
  for (const text of EXERCISES.flatMap(({ setup, movement }) => [setup, movement])) {
    assert.ok(text.split(' ').length <= 45, text);
  }
});

test('isAlternating is set exactly when movement counts each arm', () => {
  for (const { id, movement, isAlternating = false } of EXERCISES) {
    assert.equal(isAlternating, movement.includes('Each arm counts as one'), id);
  }
});

test('18 seconds of an alternating exercise at 2 seconds each is 10 repetitions, not 9', () => {
  assert.equal(createExerciseStep(getExercise('bottle-freestyle'), 18, 2).repetitionCount, 10);
});

test('a side plank that replaces 15 seconds of work has a holdSec of 10, not 5', () => {
  assert.equal(createExerciseStep(getExercise('side-plank'), 15, 2).holdSec, 10);
});

test('no two exercises have the same instructions', () => {
  const distinctExercises = uniqBy(EXERCISES, ({ setup, movement }) => setup + movement);
  assert.deepEqual(difference(EXERCISES, distinctExercises), []);
});

for (const [name, pattern] of Object.entries(EQUIPMENT_PATTERNS)) {
  test(`equipment includes ${name} exactly when setup names it`, () => {
    for (const { id, setup, equipment } of EXERCISES) {
      assert.equal(equipment.includes(name), pattern.test(setup), id);
    }
  });
}

test('outside the gym, pictureId is an exercise with its own picture', () => {
  for (const exercise of EXERCISES) {
    if (listRequiredEquipment(exercise).includes('gym')) continue;
    assert.equal(getExercise(exercise.pictureId).pictureId, exercise.pictureId);
  }
});

test('the variations of a movement share its pattern, loadedSports and required equipment', () => {
  const getKey = (exercise) => [
    exercise.movementPattern,
    exercise.loadedSports,
    listRequiredEquipment(exercise),
  ];
  for (const { id, variationIds } of MOVEMENTS) {
    for (const variationId of variationIds) {
      assert.deepEqual(getKey(getExercise(variationId)), getKey(getExercise(id)), variationId);
    }
  }
});

test('every exercise appears in some workout', () => {
  const fieldSets = times(12, (index) => ({
    mobilityIndex: index,
    exerciseLevel: index - 2,
  })).flatMap((fields) => [
    fields,
    { ...fields, hasNoBand: true },
    { ...fields, injuredSports: ['swim', 'run'] },
  ]);
  const usedExercises = ['strength', 'dryland']
    .flatMap((sport) => filterTemplates({ sport }))
    .flatMap(({ id }) => fieldSets.map((fields) => buildTestWorkout(id, 30, fields)))
    .flatMap((workout) => listExercises(workout.steps));
  assert.deepEqual(difference(EXERCISES, usedExercises), []);
});

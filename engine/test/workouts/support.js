// Builders and arbitraries that the workout and zone tests share.
import * as fc from 'fast-check';

import { EQUIPMENT_NAMES, LIMITS, TRIATHLON_SPORTS } from '../../src/schemas/fields.js';
import { EXERCISE_LEVEL_LIMITS } from '../../src/schemas/prescription.js';
import { WORKOUT_TEMPLATES } from '../../src/workouts/catalog.js';
import { getExercise } from '../../src/workouts/exerciseCatalog.js';
import { getWorkout } from '../../src/workouts/workoutCache.js';
import { PROPERTY_SEED } from '../support/arbitraries.js';

export const TEST_THRESHOLDS = {
  cssSecPer100m: 110,
  ftpW: 200,
  runThresholdSecPerKm: 300,
  thresholdHr: 170,
};

export const LEVELS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

export const EQUIPMENT_SETS = Array.from({ length: 2 ** EQUIPMENT_NAMES.length }, (_, bits) =>
  Object.fromEntries(EQUIPMENT_NAMES.map((name, index) => [name, Boolean(bits & (1 << index))])),
);

/** Takes the arguments of fc.property. */
export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: PROPERTY_SEED, numRuns: 40 });
}

/** Returns the templates whose fields equal those given. */
export function filterTemplates(fields) {
  return WORKOUT_TEMPLATES.filter((template) =>
    Object.entries(fields).every(([field, value]) => template[field] === value),
  );
}

const durationArbitrary = fc.oneof(
  fc.integer({ min: 10, max: 90 }),
  fc.integer({ min: 10, max: 400 }),
);

export const ADAPTATION_ARBITRARIES = {
  hasStrengthBlock: fc.constant(true),
  maxZone: fc.constantFrom(undefined, undefined, 2),
  easyLegs: fc.subarray(['bike', 'run']),
  brickRunMin: fc.integer({ min: 1, max: 60 }),
  extraHardMin: fc.integer({ min: 1, max: 60 }),
  injuredSports: fc.subarray(TRIATHLON_SPORTS),
  exerciseLevel: fc.integer(EXERCISE_LEVEL_LIMITS),
  mobilityIndex: fc.nat(11),
  hasNoBand: fc.constant(true),
};

/** Checks predicate on random prescriptions of each template, which may have optionalFields. */
export function assertForTemplates(templates, predicate, optionalFields = {}) {
  if (templates.length === 0) throw new RangeError('templates must not be empty');
  for (const template of templates) {
    const prescriptionArbitrary = fc.record(
      {
        templateId: fc.constant(template.id),
        durationMin: durationArbitrary,
        level: fc.constantFrom(...LEVELS),
        swimPaceSec: fc.integer(LIMITS.cssSecPer100m),
        raceSwimM: fc.integer(LIMITS.customSwimM),
        ...optionalFields,
      },
      { requiredKeys: ['templateId', 'durationMin', 'level'] },
    );
    assertProperty(prescriptionArbitrary, (prescription) => predicate(prescription, template));
  }
}

export function buildTestWorkout(templateId, durationMin, fields = {}) {
  return getWorkout({ templateId, durationMin, level: 1, ...fields });
}

/** Returns the steps in the order in which the athlete does them, with repeats written out. */
export function expandSteps(steps) {
  return steps.flatMap((step) =>
    step.steps ? Array(step.repeatCount).fill(step.steps).flat() : step,
  );
}

export function sumDurationMin(steps) {
  return expandSteps(steps).reduce((totalSec, step) => totalSec + step.durationSec, 0) / 60;
}

export function findStep(workout, label) {
  return workout.steps.find((step) => step.label === label);
}

export function listExercises(steps) {
  return expandSteps(steps)
    .filter((step) => step.exerciseId)
    .map((step) => getExercise(step.exerciseId));
}

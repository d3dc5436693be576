import assert from 'node:assert/strict';
import { test } from 'node:test';

import sumBy from 'lodash/sumBy.js';

import { getWorkout } from '../../src/workouts/workoutCache.js';
import { WORKOUT_TEMPLATES } from '../../src/workouts/catalog.js';
import { describeSteps } from '../../src/workouts/describeSteps.js';
import { calculateTotals } from '../../src/workouts/load.js';
import { findZone } from '../../src/zones/findZone.js';
import { METRIC_UNITS } from '../support/fixtures.js';
import {
  ADAPTATION_ARBITRARIES,
  assertForTemplates,
  expandSteps,
  filterTemplates,
  listExercises,
  TEST_THRESHOLDS,
} from './support.js';

const SWIM_TEMPLATES = filterTemplates({ sport: 'swim' });
const ENDURANCE_TEMPLATES = ['swim', 'bike', 'run'].flatMap((sport) => filterTemplates({ sport }));

function assertForAdaptedWorkouts(predicate) {
  assertForTemplates(
    WORKOUT_TEMPLATES,
    (prescription, template) => predicate(getWorkout(prescription), prescription, template),
    ADAPTATION_ARBITRARIES,
  );
}

function listSwimSteps(prescription) {
  return expandSteps(getWorkout(prescription).steps).filter((step) => step.distanceM);
}

test('steps sum to durationMin', () => {
  assertForAdaptedWorkouts(({ steps }, { durationMin }) => {
    assert.equal(sumBy(expandSteps(steps), 'durationSec'), durationMin * 60);
  });
});

test('the load of a workout is the sum of its steps', () => {
  assertForAdaptedWorkouts(({ steps, load }) => {
    assert.ok(Math.abs(load - calculateTotals(steps).load) < 1e-9);
  });
});

test('the hardMin of a workout is the sum of its steps', () => {
  assertForAdaptedWorkouts(({ steps, hardMin }) => {
    assert.equal(hardMin, calculateTotals(steps).hardSec / 60);
  });
});

test('the longestStepM of a workout is the greatest distanceM of its steps', () => {
  assertForAdaptedWorkouts(({ steps, longestStepM }) => {
    const distancesM = expandSteps(steps).map(({ distanceM = 0 }) => distanceM);
    assert.equal(longestStepM, Math.max(...distancesM));
  });
});

test('every step lasts a positive whole number of seconds', () => {
  assertForAdaptedWorkouts(({ steps }) => {
    assert.ok(
      expandSteps(steps).every(
        ({ durationSec }) => Number.isInteger(durationSec) && durationSec > 0,
      ),
    );
  });
});

test('a workout keeps the sport of its template', () => {
  assertForAdaptedWorkouts((workout, _, template) => assert.equal(workout.sport, template.sport));
});

test('no exercise loads an injured sport', () => {
  assertForAdaptedWorkouts(({ steps }, { injuredSports = [] }) => {
    const loadedSports = listExercises(steps).flatMap((exercise) => exercise.loadedSports);
    assert.ok(!loadedSports.some((sport) => injuredSports.includes(sport)));
  });
});

test('maxZone caps the zone of the workout and of every step', () => {
  assertForAdaptedWorkouts((_, prescription) => {
    const { zone, steps } = getWorkout({ ...prescription, maxZone: 2 });
    assert.ok(Math.max(zone, ...expandSteps(steps).map((step) => step.targetZone)) <= 2);
  });
});

test('every row is complete, with and without thresholds', () => {
  assertForAdaptedWorkouts((workout) => {
    for (const row of [TEST_THRESHOLDS, {}].flatMap((thresholds) =>
      describeSteps(workout, thresholds, METRIC_UNITS),
    )) {
      assert.doesNotMatch(`${row.label} ${row.text} ${row.targetText}`, /undefined|NaN|null/);
    }
  });
});

test('hard minutes never fall as level rises', () => {
  assertForTemplates(WORKOUT_TEMPLATES, (prescription) => {
    const level = Math.min(9, prescription.level + 1);
    assert.ok(getWorkout({ ...prescription, level }).hardMin >= getWorkout(prescription).hardMin);
  });
});

test('load never falls as durationMin rises', () => {
  assertForTemplates(WORKOUT_TEMPLATES, (prescription) => {
    const durationMin = prescription.durationMin + 1;
    assert.ok(getWorkout({ ...prescription, durationMin }).load >= getWorkout(prescription).load);
  });
});

test('outside tests and rehearsals, hard minutes are at most 40% of a session and 45% of a brick', () => {
  const templates = WORKOUT_TEMPLATES.filter(
    ({ purpose }) => !['test', 'raceRehearsal'].includes(purpose),
  );
  assertForTemplates(templates, (prescription, { sport }) => {
    const hardShare = getWorkout(prescription).hardMin / prescription.durationMin;
    assert.ok(hardShare <= (sport === 'brick' ? 0.45 : 0.4));
  });
});

test('a swim, ride or run lies between a warm-up and a cool-down', () => {
  assertForTemplates(ENDURANCE_TEMPLATES, (prescription) => {
    const { steps } = getWorkout(prescription);
    assert.deepEqual([steps[0].label, steps.at(-1).label], ['Warm-up', 'Cool-down']);
  });
});

test('a cool-down lasts under eight minutes', () => {
  assertForTemplates(ENDURANCE_TEMPLATES, (prescription) => {
    assert.ok(getWorkout(prescription).steps.at(-1).durationSec < 8 * 60);
  });
});

test('swim distances are multiples of 25 m', () => {
  assertForTemplates(SWIM_TEMPLATES, (prescription) => {
    assert.ok(listSwimSteps(prescription).every((step) => step.distanceM % 25 === 0));
  });
});

test('the distance of a swim is a multiple of 50 m', () => {
  assertForTemplates(SWIM_TEMPLATES, (prescription) => {
    assert.equal(getWorkout(prescription).distanceM % 50, 0);
  });
});

test('the distance of a swim is the sum of its steps', () => {
  assertForTemplates(SWIM_TEMPLATES, (prescription) => {
    assert.equal(
      getWorkout(prescription).distanceM,
      sumBy(listSwimSteps(prescription), 'distanceM'),
    );
  });
});

test('the distance and time of a swim step give a pace in its zone', () => {
  assertForTemplates(SWIM_TEMPLATES, ({ swimPaceSec = 120, ...fields }) => {
    for (const step of listSwimSteps({ ...fields, swimPaceSec }).filter(
      ({ isDrill }) => !isDrill,
    )) {
      // Durations are rounded to whole seconds, which moves the pace of 25 m by up to 2 s.
      const zones = [-0.5, 0, 0.5].map((errorSec) =>
        findZone('swim', ((step.durationSec + errorSec) / step.distanceM) * 100, swimPaceSec),
      );
      assert.ok(zones.includes(step.targetZone), step.label);
    }
  });
});

test('a swim has at most 600 m of drills', () => {
  assertForTemplates(SWIM_TEMPLATES, (prescription) => {
    const drills = listSwimSteps(prescription).filter((step) => step.isDrill);
    assert.ok(sumBy(drills, 'distanceM') <= 600);
  });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import {
  calculateTestThreshold,
  convertFromMetres,
  convertToMetres,
  convertToStoredPace,
  describeSteps,
  formatThreshold,
  getZoneRanges,
} from '../../src/index.js';
import { prescriptionSchema } from '../../src/schemas/prescription.js';
import { createRaceBuildPrescription } from '../../src/workouts/openWater.js';
import { getWorkout, getYardWorkout } from '../../src/workouts/workoutCache.js';
import { US_UNITS } from '../support/fixtures.js';
import {
  ADAPTATION_ARBITRARIES,
  assertForTemplates,
  expandSteps,
  filterTemplates,
  sumDurationMin,
} from '../workouts/support.js';

// 1:40 per 100 yd and 8:00 per mile.
const THRESHOLDS = {
  cssSecPer100m: convertToStoredPace(100, 'yd'),
  runThresholdSecPerKm: convertToStoredPace(480, 'mi'),
};

function assertForSwims(predicate) {
  const optionalFields = {
    ...ADAPTATION_ARBITRARIES,
    continuousSwimM: fc.integer({ min: 1, max: 4000 }),
  };
  assertForTemplates(filterTemplates({ sport: 'swim' }), predicate, optionalFields);
}

function describeYardStep(prescription, label) {
  const workout = getYardWorkout({ durationMin: 90, level: 1, swimPaceSec: 109, ...prescription });
  return describeSteps(workout, THRESHOLDS, US_UNITS).find((row) => row.label === label).text;
}

test('every distance of a yard swim is a multiple of 25 yd', () => {
  assertForSwims((prescription) =>
    expandSteps(getYardWorkout(prescription).steps).every(
      ({ distanceM = 0 }) => Math.round(convertFromMetres(distanceM, 'yd')) % 25 === 0,
    ),
  );
});

test('the steps of a yard swim have positive durations that total durationMin', () => {
  assertForSwims((prescription) => {
    const { steps } = getYardWorkout(prescription);
    assert.equal(sumDurationMin(steps), prescription.durationMin);
    assert.ok(expandSteps(steps).every(({ durationSec }) => durationSec > 0));
  });
});

test('a yard swim has no more hardMin than the metre swim', () => {
  assertForSwims(
    (prescription) => getYardWorkout(prescription).hardMin <= getWorkout(prescription).hardMin,
  );
});

test('a CSS of 1:40 per 100 yd gives threshold 200s at 3:20', () => {
  assert.equal(
    describeYardStep({ templateId: 'swim-threshold-200s' }, 'Threshold'),
    '3 × 200 yd at 3:20, 20 s rest',
  );
});

for (const [raceSwimM, expectedText] of [
  [750, '850 yd'],
  [1500, '1,650 yd'],
  [convertToMetres(500, 'yd'), '500 yd'],
]) {
  test(`the race-distance swim of raceSwimM ${raceSwimM} is ${expectedText}`, () => {
    const text = describeYardStep(
      { templateId: 'swim-race-distance', raceSwimM },
      'Race distance, non-stop',
    );

    assert.ok(text.startsWith(expectedText), text);
  });
}

test('the last open-water build for a race of 800 yd is a valid prescription of 800 yd', () => {
  const prescription = createRaceBuildPrescription(
    { durationMin: 60, level: 9 },
    convertToMetres(800, 'yd'),
  );

  const text = describeYardStep(
    prescriptionSchema.parse(prescription),
    'Without stopping, sighting often',
  );

  assert.equal(text, '800 yd in about 15 min');
});

test('a continuousSwimM of 600 is 650 yd', () => {
  const prescription = { templateId: 'swim-non-stop', continuousSwimM: 600 };

  assert.equal(describeYardStep(prescription, 'Without stopping'), '650 yd in about 12 min');
});

test('400 yd in 6:30 and 200 yd in 3:10 give a CSS of 1:40/100 yd', () => {
  const { field, value } = calculateTestThreshold('swim', {
    swim400Sec: 390,
    swim200Sec: 190,
    poolUnit: 'yd',
  });

  assert.equal(formatThreshold(field, value, US_UNITS), '1:40/100 yd');
});

test('run zone 2 is 114% to 129% of a threshold pace per mile, rounded once', () => {
  assert.equal(getZoneRanges('run', THRESHOLDS, US_UNITS)[1].text, '9:07–10:19/mile');
});

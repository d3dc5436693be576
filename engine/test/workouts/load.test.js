import assert from 'node:assert/strict';
import { test } from 'node:test';

import round from 'lodash/round.js';

import { calculateIntensityLoad, calculateTotals } from '../../src/workouts/load.js';

const INTERVAL_STEPS = [
  { durationSec: 1800, targetZone: 2 },
  {
    repeatCount: 3,
    steps: [
      { durationSec: 600, targetZone: 3 },
      { durationSec: 120, targetZone: 1 },
    ],
  },
];

test('an hour in each zone has a load of 100 × intensityFactor²', () => {
  const loads = [1, 2, 3, 4, 5].map(
    (targetZone) => calculateTotals([{ durationSec: 3600, targetZone }]).load,
  );
  assert.deepEqual(
    loads.map((load) => round(load, 6)),
    [30.25, 49, 72.25, 100, 121],
  );
});

test('load counts each repetition of a repeat', () => {
  // 0.5 × 49 + 0.5 × 72.25 + 0.1 × 30.25
  assert.equal(round(calculateTotals(INTERVAL_STEPS).load, 6), 63.65);
});

test('hardSec counts zones 3 to 5', () => {
  assert.equal(calculateTotals(INTERVAL_STEPS).hardSec, 3 * 600);
});

test('calculateIntensityLoad takes a measured intensityFactor', () => {
  assert.equal(calculateIntensityLoad(7200, 0.75), 112.5);
});

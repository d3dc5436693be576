import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { LIMITS, TRIATHLON_SPORTS } from '../../src/schemas/fields.js';
import { describeTarget } from '../../src/zones/describeTarget.js';
import { findZone } from '../../src/zones/findZone.js';
import { getZoneRanges } from '../../src/zones/index.js';
import { THRESHOLD_FIELDS } from '../../src/zones/thresholdFields.js';
import { METRIC_UNITS } from '../support/fixtures.js';
import { assertProperty, TEST_THRESHOLDS } from '../workouts/support.js';

const sportArbitrary = fc.constantFrom(...TRIATHLON_SPORTS);
const thresholdsArbitrary = fc.record({
  cssSecPer100m: fc.integer(LIMITS.cssSecPer100m),
  ftpW: fc.integer(LIMITS.ftpW),
  runThresholdSecPerKm: fc.integer(LIMITS.runThresholdSecPerKm),
});

function listZoneTexts(sport, thresholds) {
  return getZoneRanges(sport, thresholds, METRIC_UNITS).map((range) => range.text);
}

test('run zones are 1.29, 1.14, 1.06 and 0.99 times threshold pace', () => {
  assert.deepEqual(listZoneTexts('run', { runThresholdSecPerKm: 300 }), [
    'Slower than 6:27/km',
    '5:42–6:27/km',
    '5:18–5:42/km',
    '4:57–5:18/km',
    'Faster than 4:57/km',
  ]);
});

test('bike zones are 56, 76, 91 and 105% of FTP', () => {
  assert.deepEqual(listZoneTexts('bike', { ftpW: 200 }), [
    'Under 112 W',
    '112–152 W',
    '152–182 W',
    '182–210 W',
    'Over 210 W',
  ]);
});

test('swim zones are +15, +8, +3 and −2 seconds from CSS', () => {
  assert.deepEqual(listZoneTexts('swim', { cssSecPer100m: 110 }), [
    'Slower than 2:05/100 m',
    '1:58–2:05/100 m',
    '1:53–1:58/100 m',
    '1:48–1:53/100 m',
    'Faster than 1:48/100 m',
  ]);
});

test('without FTP, bike zones are 81, 90, 94 and 100% of thresholdHr', () => {
  assert.deepEqual(listZoneTexts('bike', { ftpW: null, thresholdHr: 170 }), [
    'Under 138 bpm',
    '138–153 bpm',
    '153–160 bpm',
    '160–170 bpm',
    'Over 170 bpm',
  ]);
});

test('a pace zone also has its heart-rate range', () => {
  assert.equal(getZoneRanges('run', TEST_THRESHOLDS, METRIC_UNITS)[1].heartRateText, '138–153 bpm');
});

test('a measured zone also has its RPE', () => {
  assert.equal(getZoneRanges('bike', TEST_THRESHOLDS, METRIC_UNITS)[3].rpeText, 'RPE 7–8, hard');
});

test('a swim without CSS shows RPE even when thresholdHr is known', () => {
  assert.equal(describeTarget({ sport: 'swim', zone: 2 }, { thresholdHr: 170 }), 'RPE 3–4, easy');
});

test('a run shows RPE when only the threshold of another sport is known', () => {
  assert.equal(describeTarget({ sport: 'run', zone: 5 }, { ftpW: 200 }), 'RPE 9–10, very hard');
});

test('each zone ends where the next begins', () => {
  assertProperty(sportArbitrary, thresholdsArbitrary, (sport, thresholds) => {
    const ranges = getZoneRanges(sport, thresholds, METRIC_UNITS);
    if (ranges[0].metric === 'pace') ranges.reverse();
    assert.deepEqual(
      [...ranges.map((range) => range.min), null],
      [null, ...ranges.map((range) => range.max)],
    );
  });
});

test('findZone returns a zone whose range holds the value', () => {
  assertProperty(
    sportArbitrary,
    thresholdsArbitrary,
    fc.integer({ min: 1, max: 1000 }),
    (sport, thresholds, value) => {
      const zone = findZone(sport, value, thresholds[THRESHOLD_FIELDS[sport]]);
      const { min, max } = getZoneRanges(sport, thresholds, METRIC_UNITS)[zone - 1];
      assert.ok(value >= (min ?? 0) && value <= (max ?? Infinity));
    },
  );
});

test('findZone puts a heart rate on a boundary in the harder zone', () => {
  assert.equal(findZone('heartRate', 153, 170), 3);
});

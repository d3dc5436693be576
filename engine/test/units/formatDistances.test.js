import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  formatDistance,
  formatDistanceLimit,
  formatNonStopSwim,
  formatPace,
  formatPaceLimit,
  formatPaceRange,
  formatRaceLegs,
  formatSpeed,
  getRegionUnits,
  LIMITS,
  STANDARD_RACE_LEGS,
} from '../../src/index.js';
import { METRIC_UNITS, US_UNITS } from '../support/fixtures.js';

const UK_UNITS = { distanceUnit: 'mi', poolUnit: 'm' };

const CASES = [
  [formatPace, [110, 'swim', METRIC_UNITS], '1:50/100 m'],
  [formatPace, [110, 'swim', US_UNITS], '1:41/100 yd'],
  [formatPaceRange, [[342, 387], 'run', METRIC_UNITS], '5:42–6:27/km'],
  [formatPaceRange, [[342, 387], 'run', US_UNITS], '9:10–10:23/mile'],
  [formatSpeed, [{ distanceM: 14_000, durationSec: 1800 }, METRIC_UNITS], '28.0 km/h'],
  [formatSpeed, [{ distanceM: 14_000, durationSec: 1800 }, US_UNITS], '17.4 mph'],
  [formatDistance, [750, 'swim', METRIC_UNITS], '750 m'],
  [formatDistance, [1500, 'swim', UK_UNITS], '1,500 m'],
  [formatDistance, [1500, 'swim', US_UNITS], '1,640 yd'],
  [formatDistance, [21_097, 'run', METRIC_UNITS], '21.1 km'],
  [formatDistance, [21_097, 'run', UK_UNITS], '13.11 mi'],
  [formatDistance, [40_000, 'bike', METRIC_UNITS], '40 km'],
  [formatNonStopSwim, [600, METRIC_UNITS], '600 m'],
  [formatNonStopSwim, [600, US_UNITS], '650 yd'],
  [formatNonStopSwim, [25, US_UNITS], '25 yd'],
  [formatDistanceLimit, [LIMITS.customSwimM, 'yd'], '110 to 10936 yd'],
  [formatPaceLimit, [LIMITS.runThresholdSecPerKm, 'mi'], '4:02 to 19:18 per mile'],
];

for (const [formatValue, parameters, expectedText] of CASES) {
  test(`${formatValue.name}(${JSON.stringify(parameters).slice(1, -1)}) returns "${expectedText}"`, () => {
    assert.equal(formatValue(...parameters), expectedText);
  });
}

for (const [distance, units, expectedTexts] of [
  ['half', METRIC_UNITS, ['1,900 m', '90 km', '21.1 km']],
  ['half', UK_UNITS, ['1,900 m', '56 mi', '13.1 mi']],
  ['half', { distanceUnit: 'km', poolUnit: 'yd' }, ['1,900 m (2,078 yd)', '90 km', '21.1 km']],
  ['full', US_UNITS, ['2.4 mi', '112 mi', '26.2 mi']],
  ['sprint', US_UNITS, ['750 m (820 yd)', '12.4 mi', '3.1 mi']],
]) {
  test(`formatRaceLegs returns the published legs of ${distance} in ${Object.values(units)}`, () => {
    const texts = formatRaceLegs({ distance, ...STANDARD_RACE_LEGS[distance] }, units);

    assert.deepEqual(Object.values(texts), expectedTexts);
  });
}

for (const [regionCode, expectedUnits] of [
  ['US', US_UNITS],
  ['GB', UK_UNITS],
  ['CA', METRIC_UNITS],
  [null, METRIC_UNITS],
]) {
  test(`getRegionUnits(${regionCode}) returns ${Object.values(expectedUnits)}`, () => {
    assert.deepEqual(getRegionUnits(regionCode), expectedUnits);
  });
}

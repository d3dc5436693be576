import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  formatDayMonth,
  formatDistance,
  formatDuration,
  formatMinutesSeconds,
  formatPace,
  formatPaceRange,
  formatSeconds,
  formatShortDate,
  formatSpeed,
} from '../../src/units/format.js';

const CASES = [
  [formatMinutesSeconds, [65], '1:05'],
  [formatMinutesSeconds, [299.6], '5:00'],
  [formatDuration, [90], '90 min'],
  [formatDuration, [119.7], '2 h'],
  [formatDuration, [135], '2 h 15 min'],
  [formatSeconds, [90], '90 s'],
  [formatSeconds, [150], '2 min 30 s'],
  [formatPace, [110, 'swim'], '1:50/100 m'],
  [formatPaceRange, [[342, 387], 'run'], '5:42–6:27/km'],
  [formatSpeed, [{ distanceM: 14_000, durationSec: 1800 }], '28.0 km/h'],
  [formatDistance, [750, 'swim'], '750 m'],
  [formatDistance, [1500, 'swim'], '1,500 m'],
  [formatDistance, [21_097, 'run'], '21.1 km'],
  [formatDistance, [40_000, 'bike'], '40 km'],
  [formatDayMonth, ['2027-03-21'], '21 March'],
  [formatShortDate, ['2027-03-21'], 'Sun 21 Mar'],
];

for (const [formatValue, parameters, expectedText] of CASES) {
  test(`${formatValue.name}(${JSON.stringify(parameters).slice(1, -1)}) returns "${expectedText}"`, () => {
    assert.equal(formatValue(...parameters), expectedText);
  });
}

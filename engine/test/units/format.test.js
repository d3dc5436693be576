import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  formatDayMonth,
  formatDistance,
  formatDuration,
  formatMinutesSeconds,
  formatShortDate,
} from '../../src/units/format.js';

const CASES = [
  [formatMinutesSeconds, [65], '1:05'],
  [formatMinutesSeconds, [299.6], '5:00'],
  [formatDuration, [90], '90 min'],
  [formatDuration, [119.7], '2 h'],
  [formatDuration, [135], '2 h 15 min'],
  [formatDistance, [750, 'swim'], '750 m'],
  [formatDistance, [1500, 'swim'], '1,500 m'],
  [formatDistance, [21_097, 'run'], '21.1 km'],
  [formatDistance, [40_000, 'bike'], '40 km'],
  [formatDayMonth, ['2027-03-21'], '21 March'],
  [formatShortDate, ['2027-03-21'], 'Sun 21 Mar'],
];

for (const [formatValue, parameters, expectedText] of CASES) {
  test(`${formatValue.name}(${parameters.join(', ')}) returns "${expectedText}"`, () => {
    assert.equal(formatValue(...parameters), expectedText);
  });
}

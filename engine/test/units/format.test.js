import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  formatDayMonth,
  formatDuration,
  formatMinutesSeconds,
  formatSeconds,
  formatShortDate,
} from '../../src/units/format.js';

const CASES = [
  [formatMinutesSeconds, [65], '1:05'],
  [formatMinutesSeconds, [299.6], '5:00'],
  [formatDuration, [90], '90 min'],
  [formatDuration, [119.7], '2 h'],
  [formatDuration, [135], '2 h 15 min'],
  [formatSeconds, [90], '90 s'],
  [formatSeconds, [150], '2 min 30 s'],
  [formatDayMonth, ['2027-03-21'], '21 March'],
  [formatShortDate, ['2027-03-21'], 'Sun 21 Mar'],
];

for (const [formatValue, parameters, expectedText] of CASES) {
  test(`${formatValue.name}(${JSON.stringify(parameters).slice(1, -1)}) returns "${expectedText}"`, () => {
    assert.equal(formatValue(...parameters), expectedText);
  });
}

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getMaxContinuousSwimM } from '../../src/rules/continuousSwim.js';
import { getGrowthStepMin } from '../../src/rules/growth.js';

for (const [sport, longestMin, expectedMin] of [
  ['run', 30, 5],
  ['run', 100, 10],
  ['bike', 300, 20],
  ['swim', 60, 15],
]) {
  test(`getGrowthStepMin of a ${longestMin}-minute ${sport} is ${expectedMin}`, () => {
    assert.equal(getGrowthStepMin(sport, longestMin), expectedMin);
  });
}

test('getMaxContinuousSwimM adds the greater of half and 50 m', () => {
  assert.deepEqual([25, 400].map(getMaxContinuousSwimM), [75, 600]);
});

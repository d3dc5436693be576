import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findAdjacentHardDate, hasEasyShare } from '../../src/rules/intensity.js';

const hardRun = { date: '2027-03-02', sport: 'run', hardMin: 10 };

test('hasEasyShare accepts 20% hard minutes and no more', () => {
  assert.deepEqual([hasEasyShare(60, 300), hasEasyShare(61, 300)], [true, false]);
});

test('findAdjacentHardDate adds the hardMin of the rides and runs of one date', () => {
  const sessions = [
    hardRun,
    { date: '2027-03-03', sport: 'run', hardMin: 4 },
    { date: '2027-03-03', sport: 'bike', hardMin: 6 },
  ];

  assert.equal(findAdjacentHardDate('2027-03-02', sessions), '2027-03-03');
});

test('findAdjacentHardDate ignores the hardMin of a swim', () => {
  const sessions = [hardRun, { date: '2027-03-03', sport: 'swim', hardMin: 20 }];

  assert.equal(findAdjacentHardDate('2027-03-02', sessions), undefined);
});

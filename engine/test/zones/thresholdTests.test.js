import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calculateTestThreshold } from '../../src/zones/index.js';

test('CSS is half the difference between the 400 m and 200 m times', () => {
  assert.deepEqual(calculateTestThreshold('swim', { swim400Sec: 420, swim200Sec: 200 }), {
    field: 'cssSecPer100m',
    value: 110,
  });
});

test('FTP is 95% of mean power, rounded', () => {
  assert.deepEqual(calculateTestThreshold('bike', { avgPowerW: 243 }), {
    field: 'ftpW',
    value: 231,
  });
});

test('run threshold is the mean pace', () => {
  assert.deepEqual(calculateTestThreshold('run', { avgPaceSecPerKm: 285 }), {
    field: 'runThresholdSecPerKm',
    value: 285,
  });
});

const IMPOSSIBLE_RESULTS = [
  ['swapped swim times', 'swim', { swim400Sec: 200, swim200Sec: 420 }],
  ['a faster pace over 400 m than 200 m', 'swim', { swim400Sec: 380, swim200Sec: 200 }],
  ['an FTP above the limit', 'bike', { avgPowerW: 900 }],
  ['a pace below the limit', 'run', { avgPaceSecPerKm: 30 }],
  ['the result of another sport', 'run', { avgPowerW: 200 }],
];

for (const [caseName, sport, testResult] of IMPOSSIBLE_RESULTS) {
  test(`calculateTestThreshold refuses ${caseName}`, () => {
    assert.throws(() => calculateTestThreshold(sport, testResult), { code: 'invalidTestResult' });
  });
}

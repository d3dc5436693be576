import assert from 'node:assert/strict';
import { test } from 'node:test';

import { importActivities } from '../../src/index.js';
import { CONTEXT, createActivity, importBatch, RUN_STATE } from './builders.js';

function importRide(fields) {
  const ride = createActivity('health:a', { sport: 'bike', ...fields });
  return importBatch(RUN_STATE, ride).activities[0];
}

test('distanceM is rounded to centimetres, and other metrics to integers', () => {
  const { durationSec, movingDurationSec, distanceM, avgHr, avgPowerW } = importRide({
    durationSec: 3600.4,
    movingDurationSec: 3499.5,
    distanceM: 30_000.704,
    avgHr: 140.5,
    avgPowerW: 180.2,
  });
  assert.deepEqual(
    [durationSec, movingDurationSec, distanceM, avgHr, avgPowerW],
    [3600, 3500, 30_000.7, 141, 180],
  );
});

test('start is stored in UTC', () => {
  assert.equal(
    importRide({ start: '2027-03-02T07:00:00+13:00' }).start,
    '2027-03-01T18:00:00.000Z',
  );
});

for (const [field, value] of [
  ['avgHr', 0],
  ['avgHr', 255],
  ['avgHr', NaN],
  ['avgHr', null],
  ['avgPowerW', 2500],
  ['avgPowerW', '180'],
  ['distanceM', -1],
  ['distanceM', 400_000],
  ['movingDurationSec', 0],
  ['movingDurationSec', 2881],
]) {
  test(`a 48-minute ride is stored without ${field} ${value}`, () => {
    assert.deepEqual(importRide({ [field]: value }), importRide());
  });
}

for (const durationSec of [1_700_000_000, 0, -5, 1, undefined]) {
  test(`durationSec ${durationSec} is replaced by a valid movingDurationSec`, () => {
    assert.equal(importRide({ durationSec, movingDurationSec: 3600 }).durationSec, 3600);
  });
}

test('running power is not stored', () => {
  assert.equal(importRide({ sport: 'run', avgPowerW: 280 }).avgPowerW, undefined);
});

for (const [description, input] of Object.entries({
  'a null entry': null,
  'an unknown sport': createActivity('health:b', { sport: 'walk' }),
  'an unknown source': createActivity('other:b'),
  'a missing sourceId': createActivity('health'),
  'a sourceId of 101 characters': createActivity(`health:${'b'.repeat(101)}`),
  'an invalid start': createActivity('health:b', { start: 'yesterday' }),
  'an invalid localDate': createActivity('health:b', { localDate: '2027-02-30' }),
  'a duration of zero': createActivity('health:b', { durationSec: 0 }),
  'a duration of three days': createActivity('health:b', { durationMin: 3 * 1440 }),
  'a date before the plan': createActivity('health:b', { localDate: '2027-02-28' }),
  'a date two days ahead': createActivity('health:b', { localDate: '2027-03-04' }),
})) {
  test(`${description} is ignored without stopping the import`, () => {
    const state = importBatch(RUN_STATE, input, createActivity('health:a'));
    assert.deepEqual(
      state.activities.map(({ id }) => id),
      ['health:a'],
    );
  });
}

test('inputs that are not an array are refused', () => {
  assert.throws(() => importActivities(RUN_STATE, undefined, CONTEXT), { code: 'invalidInput' });
});

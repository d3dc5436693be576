import { METRIC_UNITS } from '@tercet/engine/test/support/fixtures.js';

import { listLogMetrics } from '../../src/utils/logMetrics.js';

function getMetricTexts({ sport = 'run', actualDurationSec = 3600, ...fields }) {
  const actualDurationMin = actualDurationSec && Math.round(actualDurationSec / 60);
  const log = { actualSport: sport, sportDurationSec: actualDurationSec, actualDurationMin };
  return listLogMetrics({ ...log, ...fields }, METRIC_UNITS).map((metric) => metric.text);
}

test('listLogMetrics rounds 10 km in 2,996 seconds to 5:00/km', () => {
  expect(getMetricTexts({ distanceM: 10_000, actualDurationSec: 2996 })).toEqual([
    '50 min',
    '10 km',
    '5:00/km',
  ]);
});

test('listLogMetrics gives a swim in metres with its pace per 100 m', () => {
  expect(getMetricTexts({ sport: 'swim', distanceM: 1500, actualDurationSec: 1650 })).toEqual([
    '28 min',
    '1,500 m',
    '1:50/100 m',
  ]);
});

test('listLogMetrics gives a ride its speed, power and heart rate', () => {
  expect(getMetricTexts({ sport: 'bike', distanceM: 30_500, avgPowerW: 180, avgHr: 140 })).toEqual([
    '60 min',
    '30.5 km',
    '30.5 km/h',
    '180 W',
    '140 bpm',
  ]);
});

test('listLogMetrics gives a brick no pace or speed', () => {
  expect(getMetricTexts({ sport: 'brick', distanceM: 25_000 })).toEqual(['60 min', '25 km']);
});

test('listLogMetrics gives 28 km in 60 minutes of riding and 10 of strength as 28 km/h', () => {
  const fields = { sport: 'bike', actualDurationSec: 4200, sportDurationSec: 3600 };
  expect(getMetricTexts({ ...fields, distanceM: 28_000 })).toEqual([
    '70 min',
    '28 km',
    '28.0 km/h',
  ]);
});

test('listLogMetrics omits the pace without a distance', () => {
  expect(getMetricTexts({})).toEqual(['60 min']);
});

test('listLogMetrics omits the pace without a duration', () => {
  expect(getMetricTexts({ actualDurationSec: null, distanceM: 5000 })).toEqual(['5 km']);
});

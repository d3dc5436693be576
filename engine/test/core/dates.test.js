import assert from 'node:assert/strict';
import { test } from 'node:test';

import range from 'lodash/range.js';

import {
  addDays,
  addMilliseconds,
  countDaysBetween,
  countSecondsBetween,
  formatEpochDay,
  getEpochDay,
  getWeekday,
  getWeekdayName,
  listDates,
} from '../../src/dates.js';

// West of UTC, with a clock change on 14 March 2027. Each test file has its own process.
process.env.TZ = 'America/New_York';

test('addDays crosses a leap day', () => {
  assert.equal(addDays('2028-02-28', 2), '2028-03-01');
});

test('addDays goes back across a year end', () => {
  assert.equal(addDays('2027-01-01', -1), '2026-12-31');
});

test('countDaysBetween counts whole days across a clock change', () => {
  assert.equal(countDaysBetween('2027-03-13', '2027-03-15'), 2);
});

test('countDaysBetween is negative when toDate is earlier', () => {
  assert.equal(countDaysBetween('2027-03-08', '2027-03-01'), -7);
});

test('getWeekday returns 0 for a Sunday in any time zone', () => {
  assert.equal(getWeekday('2027-03-07'), 0);
});

test('getWeekdayName names the weekday', () => {
  assert.equal(getWeekdayName('2027-03-02'), 'Tuesday');
});

test('listDates includes both ends', () => {
  const expectedDates = ['2027-02-27', '2027-02-28', '2027-03-01'];
  assert.deepEqual(listDates('2027-02-27', '2027-03-01'), expectedDates);
});

test('addMilliseconds carries into the next day', () => {
  assert.equal(addMilliseconds('2027-03-01T23:59:59.999Z', 1), '2027-03-02T00:00:00.000Z');
});

test('countSecondsBetween compares instants with different offsets', () => {
  assert.equal(countSecondsBetween('2027-03-01T08:00:00+01:00', '2027-03-01T07:02:00Z'), 120);
});

for (const year of [2027, 2028]) {
  test(`addDays agrees with epoch days on every date of ${year}`, () => {
    const firstEpochDay = getEpochDay(`${year}-01-01`);
    for (const epochDay of range(firstEpochDay, getEpochDay(`${year + 1}-01-01`))) {
      for (const dayCount of [-366, -60, -1, 0, 1, 60, 366]) {
        assert.equal(
          addDays(formatEpochDay(epochDay), dayCount),
          formatEpochDay(epochDay + dayCount),
        );
      }
    }
  });
}

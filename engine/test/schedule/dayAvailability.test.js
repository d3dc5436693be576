import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  getDayAvailability,
  getDayEquipment,
  getWeekdayAvailability,
} from '../../src/schedule/dayAvailability.js';
import { ALL_EQUIPMENT } from '../support/fixtures.js';

const schedule = {
  startDate: '2027-03-01',
  restDay: 5,
  equipment: ALL_EQUIPMENT,
  maxMinutesByWeekday: [null, 45, 60, 60, 60, null, null],
  poolWeekdays: [2],
};
const plan = {
  schedulePeriods: [schedule],
  weeks: [{ startDate: '2027-03-01', endDate: '2027-03-07', race: { distance: 'sprint' } }],
};
const timeOffPeriods = [{ startDate: '2027-03-03', endDate: '2027-03-04' }];

for (const [date, expectedCode] of [
  ['2027-03-01', 'past'],
  ['2027-03-02', null],
  ['2027-03-04', 'timeOff'],
  ['2027-03-05', 'restDay'],
  ['2027-03-07', 'raceDay'],
  ['2027-03-08', 'outsidePlan'],
]) {
  test(`getDayAvailability has conflictCode ${expectedCode} on ${date}`, () => {
    const availability = getDayAvailability(plan, date, { today: '2027-03-02', timeOffPeriods });

    assert.equal(availability.conflictCode, expectedCode);
  });
}

test('maxMinutes is the entry of maxMinutesByWeekday, or Infinity for null', () => {
  const limitsMin = [0, 1].map((weekday) => getWeekdayAvailability(schedule, weekday).maxMinutes);

  assert.deepEqual(limitsMin, [Infinity, 45]);
});

test('getDayEquipment has the pool only on poolWeekdays', () => {
  const poolFlags = ['2027-03-01', '2027-03-02'].map((date) => getDayEquipment(plan, date).pool);

  assert.deepEqual(poolFlags, [false, true]);
});

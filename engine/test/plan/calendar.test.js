import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays, getRaceDateRange, getWeekPosition } from '../../src/index.js';
import {
  createTestContext,
  createTestState,
  getTestWeeks,
  START_DATE,
} from '../support/fixtures.js';
import { createRace, formatPhases, getPlanDate } from './planQueries.js';

test('a race 112 days away gives 16 weeks, whatever the weekday', () => {
  for (let dayOffset = 0; dayOffset < 7; dayOffset += 1) {
    const today = addDays(START_DATE, dayOffset);
    const { plan } = createTestState({ today, race: { date: addDays(today, 112) } });
    assert.equal(plan.weeks.length, 16);
  }
});

test('week 1 takes the days that are left over as its lead-in', () => {
  const [week] = getTestWeeks(createTestState({ today: '2027-03-03' }));
  assert.deepEqual(
    [week.startDate, week.fullWeekStartDate, week.endDate],
    ['2027-03-03', '2027-03-08', '2027-03-14'],
  );
});

test('a 16-week Olympic plan has 8 base, 5 build, 2 peak and 1 taper week', () => {
  assert.equal(
    formatPhases(createTestState().plan.weeks),
    '3 base, 1 recovery, 3 base, 1 recovery, 3 build, 1 recovery, 1 build, 2 peak, 1 taper',
  );
});

test('a 12-week half plan has round(0.4 × 8) = 3 build weeks and a two-week taper', () => {
  assert.equal(
    formatPhases(createTestState({ race: createRace('half', 12) }).plan.weeks),
    '3 base, 1 recovery, 1 base, 2 build, 1 recovery, 2 peak, 2 taper',
  );
});

test('a 6-week full plan has every loading phase', () => {
  const { plan } = createTestState({ race: { distance: 'full', date: addDays(START_DATE, 42) } });
  assert.equal(formatPhases(plan.weeks), '1 base, 1 build, 2 peak, 2 taper');
});

test('a fitness plan alternates base and build blocks', () => {
  assert.equal(
    formatPhases(createTestState({ race: { distance: 'fitness' } }).plan.weeks),
    '3 base, 1 recovery, 3 build, 1 recovery, 3 base, 1 recovery',
  );
});

for (const [customBikeKm, expectedWeekCount] of [
  [60, 1],
  [70, 2],
]) {
  test(`a custom race with ${customBikeKm} km of cycling tapers for ${expectedWeekCount} week(s)`, () => {
    const race = { distance: 'custom', customSwimM: 1000, customBikeKm, customRunKm: 10 };
    const taperWeeks = createTestState({ race }).plan.weeks.filter(
      ({ phase }) => phase === 'taper',
    );
    assert.equal(taperWeeks.length, expectedWeekCount);
  });
}

test('race week holds the legs of the race', () => {
  const expectedRace = { distance: 'olympic', swimM: 1500, bikeKm: 40, runKm: 10 };
  assert.deepEqual(createTestState().plan.weeks.at(-1).race, expectedRace);
});

test('getWeekPosition gives the week of a date and the week count', () => {
  assert.deepEqual(getWeekPosition(createTestState(), getPlanDate(5, 6)), {
    index: 5,
    weekCount: 16,
  });
});

test('getWeekPosition gives week 1 for a date before the plan', () => {
  assert.equal(getWeekPosition(createTestState(), '2027-02-28').index, 1);
});

test('onboarding accepts a race from 6 to 52 weeks ahead', () => {
  const range = getRaceDateRange(createTestContext(), { isEdit: false });
  assert.deepEqual(range, { minDate: '2027-04-12', maxDate: '2028-02-28' });
});

test('an edit accepts a race from tomorrow', () => {
  assert.equal(getRaceDateRange(createTestContext(), { isEdit: true }).minDate, '2027-03-02');
});

for (const date of ['2027-04-11', '2028-02-29']) {
  test(`createTrainingState refuses a race on ${date}, one day out of range`, () => {
    assert.throws(() => createTestState({ race: { date } }), {
      code: 'raceDateOutOfRange',
      details: { field: 'date', minDate: '2027-04-12', maxDate: '2028-02-28' },
    });
  });
}

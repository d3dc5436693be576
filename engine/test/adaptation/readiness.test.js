import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addDays,
  addUnplannedLog,
  extendPlan,
  getPlanWarnings,
  getReadiness,
  updateRace,
} from '../../src/index.js';
import { createTestContext, createTestState, START_DATE } from '../support/fixtures.js';
import { simulateSeason } from '../support/seasonSimulator.js';
import { addInjuries, FIXED_STATE, logOnDate } from './fixedPlan.js';

function getRunLeg(state, today) {
  return getReadiness(state, createTestContext(today)).find(({ sport }) => sport === 'run');
}

function listShortSports(state, today) {
  const warnings = getPlanWarnings(state, createTestContext(today));
  return warnings.filter(({ type }) => type === 'tooShort').map(({ sport }) => sport);
}

const LOGGED_STATE = logOnDate(FIXED_STATE, '2027-03-02:run', { actualDurationMin: 52 });

test('getReadiness returns doneMin, longestMin and requiredMin of a leg', () => {
  assert.deepEqual(getRunLeg(LOGGED_STATE, '2027-03-03'), {
    sport: 'run',
    doneMin: 52,
    longestMin: 100,
    requiredMin: 50,
    isInjured: false,
    warning: null,
  });
});

test('doneMin counts a log for 30 days', () => {
  assert.deepEqual(
    ['2027-04-01', '2027-04-02'].map((today) => getRunLeg(LOGGED_STATE, today).doneMin),
    [52, 0],
  );
});

test('doneMin counts a brick whole for the ride, and its run leg for the run', () => {
  const state = logOnDate(FIXED_STATE, '2027-03-06:bike');
  assert.deepEqual(
    getReadiness(state, createTestContext('2027-03-07')).map(({ doneMin }) => doneMin),
    [0, 150, 25],
  );
});

test('one swim from week 1 does not prepare a plan that has no swims', () => {
  const input = { date: START_DATE, sport: 'swim', actualDurationMin: 40 };
  const drylandState = createTestState({ profile: { equipment: { pool: false } } });
  const state = addUnplannedLog(drylandState, input, createTestContext());
  assert.equal(getReadiness(state, createTestContext('2027-04-29'))[0].longestMin, 0);
});

test('with no log until three weeks before the race, the runs reach 30 minutes and are too short', () => {
  assert.equal(getRunLeg(FIXED_STATE, '2027-05-31').longestMin, 30);
  assert.ok(listShortSports(FIXED_STATE, '2027-05-31').includes('run'));
});

test('longestMin assumes that an injured sport returns today', () => {
  const { longestMin, isInjured } = getRunLeg(
    addInjuries(FIXED_STATE, { run: 'severe' }),
    '2027-03-10',
  );
  assert.deepEqual([longestMin, isInjured], [100, true]);
});

test('getReadiness returns no leg for a fitness plan', () => {
  const state = createTestState({ race: { distance: 'fitness', date: null } });
  assert.deepEqual(getReadiness(state, createTestContext()), []);
});

/** Returns a state on 20 July, with one 70.3 followed to 18 July and another eight weeks later. */
function createSecondRaceState() {
  const race = { distance: 'half', date: '2027-07-18' };
  const { state } = simulateSeason(createTestState({ race, profile: { currentWeeklyHours: 5 } }));
  const context = createTestContext('2027-07-20');
  return updateRace(extendPlan(state, context), { ...race, date: addDays(race.date, 56) }, context);
}

const SECOND_RACE_STATE = createSecondRaceState();

test('a second 70.3, eight weeks after the first, has no tooShort warning', () => {
  assert.deepEqual(listShortSports(SECOND_RACE_STATE, '2027-07-20'), []);
});

test('after five weeks with no log, the first 70.3 no longer prepares the second', () => {
  assert.deepEqual(listShortSports(SECOND_RACE_STATE, '2027-08-23'), ['swim', 'bike', 'run']);
});

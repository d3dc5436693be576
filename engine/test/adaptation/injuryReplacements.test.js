// A moderate run injury on a day that already has a ride.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getTestSession, getTestWeeks } from '../support/fixtures.js';
import {
  addInjuries,
  createFixedState,
  listReasonTexts,
  logOnDate,
  summarizeSession,
} from './fixedPlan.js';

const RIDE_ID = '2027-03-02:bike';
const RUN_ID = '2027-03-02:run';

function createState(runMin, profile = {}, rideFields = {}) {
  const weekPattern = [
    { dayIndex: 1, sport: 'bike', templateId: 'bike-easy', durationMin: 60, ...rideFields },
    { dayIndex: 1, sport: 'run', templateId: 'run-easy', durationMin: runMin },
    { dayIndex: 5, sport: 'bike', templateId: 'bike-long', durationMin: 120, isLong: true },
  ];
  return createFixedState({ weekPattern, ...profile });
}

function addRunInjury(state) {
  return addInjuries(state, { run: 'moderate' });
}

function summarizeDay(state) {
  return [RIDE_ID, RUN_ID].map((sessionId) => summarizeSession(state, sessionId));
}

const NO_POOL_STATE = createState(40, { equipment: { pool: false } });

const REPLACEMENT_CASES = [
  ['with a pool', createState(40), ['bike 60 easy', 'swim 40 easy']],
  ['with no pool', NO_POOL_STATE, ['bike 100 easy', 'removed']],
  ['outside poolWeekdays', createState(40, { poolWeekdays: [1] }), ['bike 100 easy', 'removed']],
  ['for a run of over 90 minutes', createState(95), ['bike 155 easy', 'removed']],
];

for (const [description, state, expectedSummaries] of REPLACEMENT_CASES) {
  test(`${description}, the ride and the run become ${expectedSummaries.join(' and ')}`, () => {
    assert.deepEqual(summarizeDay(addRunInjury(state)), expectedSummaries);
  });
}

test('the lengthened ride and the removed run each have a reason', () => {
  const state = addRunInjury(NO_POOL_STATE);
  const sessions = [getTestSession(state, RIDE_ID), getTestWeeks(state)[0].removedSessions[0]];
  assert.deepEqual(sessions.flatMap(listReasonTexts), [
    '100 min, was 60: the extra minutes replace Easy run because of your run niggle',
    'Added to the day’s ride because of your run niggle',
  ]);
});

test('the run stays removed once the lengthened ride is logged', () => {
  assert.deepEqual(summarizeDay(logOnDate(addRunInjury(NO_POOL_STATE), RIDE_ID)), [
    'bike 100 easy',
    'removed',
  ]);
});

test('after a ride that was logged before the injury, the run becomes dryland', () => {
  assert.deepEqual(summarizeDay(addRunInjury(logOnDate(NO_POOL_STATE, RIDE_ID))), [
    'bike 60 easy',
    'dryland 30 easy',
  ]);
});

test('a lengthened hard ride keeps its hardMin', () => {
  const rideFields = { templateId: 'bike-threshold-repeats', durationMin: 45, level: 9 };
  const state = createState(40, { equipment: { pool: false } }, rideFields);
  const { hardMin } = getTestSession(state, RIDE_ID);
  assert.ok(hardMin > 0);
  assert.equal(getTestSession(addRunInjury(state), RIDE_ID).hardMin, hardMin);
});

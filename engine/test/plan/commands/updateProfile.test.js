import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getWeekday, updateProfile } from '../../../src/index.js';
import { createTestState, getTestWeeks, listTestSessions } from '../../support/fixtures.js';
import { createStartedState, MONDAY, NO_POOL, WEDNESDAY } from './editFixtures.js';
import {
  createPlanContext,
  getLongestMin,
  getPlanDate,
  listSportSessions,
  NO_BIKE,
} from '../planQueries.js';

test('a threshold edit leaves the plan as it is', () => {
  const state = createTestState();
  assert.equal(updateProfile(state, { ftpW: 220 }, WEDNESDAY).plan, state.plan);
});

test('entering a threshold records when, even if its value is the same', () => {
  const { profile } = updateProfile(createTestState(), { ftpW: 200 }, WEDNESDAY);
  assert.deepEqual(profile.thresholdEntries, {
    bike: { date: WEDNESDAY.today, enteredAt: WEDNESDAY.now },
  });
});

test('null clears a threshold', () => {
  assert.equal(updateProfile(createTestState(), { ftpW: null }, WEDNESDAY).profile.ftpW, null);
});

test('a new CSS sizes the swims from today', () => {
  const state = updateProfile(createStartedState(), { cssSecPer100m: 95 }, MONDAY);
  const swims = listSportSessions(listTestSessions(state, { fromDate: MONDAY.today }), ['swim']);
  assert.deepEqual(
    new Set(swims.map(({ prescription }) => prescription.swimPaceSec)),
    new Set([95]),
  );
});

test('an edit that changes nothing returns the same state', () => {
  const state = createTestState();
  assert.equal(updateProfile(state, { restDay: 5, equipment: { pool: true } }, WEDNESDAY), state);
});

test('turning the pool off leaves no swim from today', () => {
  const state = updateProfile(createStartedState(), NO_POOL, MONDAY);
  assert.deepEqual(
    listSportSessions(listTestSessions(state, { fromDate: MONDAY.today }), ['swim']),
    [],
  );
});

test('an equipment edit keeps the sessions before today', () => {
  const state = createStartedState();
  const range = { toDate: getPlanDate(6, 1) };
  assert.deepEqual(
    listTestSessions(updateProfile(state, NO_POOL, WEDNESDAY), range),
    listTestSessions(state, range),
  );
});

test('turning equipment off and on again restores the plan', () => {
  const state = createStartedState();
  const stateWithoutBike = updateProfile(state, { equipment: NO_BIKE }, MONDAY);
  const { plan } = updateProfile(stateWithoutBike, { equipment: state.profile.equipment }, MONDAY);
  assert.deepEqual(plan, { ...state.plan, version: 3 });
});

test('a new rest day applies to the current week', () => {
  const { plan } = updateProfile(createStartedState(), { restDay: 4 }, WEDNESDAY);
  assert.deepEqual(
    plan.weeks[5].sessions.filter(({ date }) => getWeekday(date) === 4),
    [],
  );
});

test('a new rest day does not repeat or lose a long session of the current week', () => {
  const { plan } = updateProfile(createStartedState(), { restDay: 0 }, WEDNESDAY);
  const longSessions = plan.weeks[5].sessions.filter(({ isLong }) => isLong);
  assert.deepEqual(longSessions.map(({ sport }) => sport).sort(), ['bike', 'run']);
});

test('a hard session that a new rest day displaces beside a hard day stays, as an easy one', () => {
  const state = createTestState({ profile: { sessionsPerWeek: 5 } });
  const { sessions } = getTestWeeks(
    updateProfile(state, { restDay: 4 }, createPlanContext(6, 3)),
  )[5];
  const shortRides = listSportSessions(sessions, ['bike']).filter(({ isLong }) => !isLong);
  assert.deepEqual(
    shortRides.map(({ hardMin }) => hardMin),
    [0],
  );
});

test('removing every bike lengthens the long run by at most five minutes', () => {
  const state = createTestState({ profile: { sessionsPerWeek: 12, currentWeeklyHours: 2 } });
  const { weeks } = updateProfile(state, { equipment: NO_BIKE }, createPlanContext(2)).plan;
  const [firstMin, secondMin] = weeks.map(({ sessions }) => getLongestMin(sessions, ['run']));
  assert.ok(secondMin <= firstMin + 5);
});

test('once a session is logged, a new session count applies from next week', () => {
  const { plan } = updateProfile(createStartedState(), { sessionsPerWeek: 6 }, MONDAY);
  assert.deepEqual(
    plan.weeks.slice(5, 7).map(({ sessions }) => sessions.length),
    [9, 6],
  );
});

test('with nothing logged, a new session count applies from today', () => {
  const { plan } = updateProfile(createTestState(), { sessionsPerWeek: 6 }, MONDAY);
  assert.equal(plan.weeks[5].sessions.length, 6);
});

test('an equipment edit does not bring forward a session count that waits for next week', () => {
  const state = updateProfile(createStartedState(), { sessionsPerWeek: 6 }, MONDAY);
  assert.equal(updateProfile(state, NO_POOL, MONDAY).plan.weeks[5].sessions.length, 9);
});

test('a higher sessionsPerWeek is reached within the 8% limit', () => {
  const state = createTestState({ profile: { sessionsPerWeek: 4, currentWeeklyHours: 2 } });
  const { weeks } = updateProfile(state, { sessionsPerWeek: 12 }, createPlanContext(2)).plan;
  assert.ok(weeks[1].sessions.length < 12);
  assert.equal(weeks[14].sessions.length, 12);
});

test('an edit on the first day gives the plan that onboarding would', () => {
  const changes = { sessionsPerWeek: 5, currentWeeklyHours: 9, longDay: 0, ...NO_POOL };
  const { plan } = updateProfile(createTestState(), changes, createPlanContext(1));
  assert.deepEqual(plan.weeks, createTestState({ profile: changes }).plan.weeks);
});

test('lower weekly hours restart the volume next week', () => {
  const weeks = getTestWeeks(
    updateProfile(createStartedState(), { currentWeeklyHours: 4 }, WEDNESDAY),
  );
  assert.equal(weeks[6].fullWeekDurationMin, 4 * 60);
});

const INVALID_EDITS = [
  [{ sessionsPerWeek: 13 }, 'sessionsPerWeek'],
  [{ restDay: 6 }, 'longDay'],
  [{ ftpW: 2500 }, 'ftpW'],
  [{ equipment: { pool: 'no' } }, 'equipment.pool'],
];

for (const [input, field] of INVALID_EDITS) {
  test(`updateProfile refuses ${JSON.stringify(input)} and changes nothing`, () => {
    const state = createTestState();
    const expectedState = structuredClone(state);
    assert.throws(() => updateProfile(state, input, WEDNESDAY), {
      code: 'invalidInput',
      details: { field },
    });
    assert.deepEqual(state, expectedState);
  });
}

test('the first ride after getting a bike in week 11 lasts 45 minutes', () => {
  const race = { distance: 'half', date: getPlanDate(24, 6) };
  const state = createTestState({ race, profile: { equipment: NO_BIKE } });
  const context = createPlanContext(11, 0);
  const editedState = updateProfile(state, { equipment: { bike: true } }, context);
  const sessions = listTestSessions(editedState, {
    fromDate: context.today,
    toDate: getPlanDate(11, 6),
  });
  assert.equal(getLongestMin(sessions, ['bike', 'brick']), 45);
});

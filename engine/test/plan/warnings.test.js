import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addOpenWaterPeriod, getPlanWarnings, updateProfile } from '../../src/index.js';
import { getLegReadiness, listPlanWarnings } from '../../src/plan/warnings.js';
import { createTestContext, createTestState } from '../support/fixtures.js';
import {
  createPlanContext,
  createRace,
  getLongestMin,
  getPlanDate,
  listSessions,
  NO_BIKE,
} from './planQueries.js';

function listBaselineWarnings(state) {
  return listPlanWarnings(state, state.plan.weeks);
}

function listCauses(overrides) {
  const warnings = listBaselineWarnings(createTestState(overrides));
  return warnings.map(({ type, sport, cause }) => `${sport ?? type} ${cause}`);
}

function createCustomRace(legs) {
  const olympicLegs = { customSwimM: 1500, customBikeKm: 40, customRunKm: 10 };
  return { ...createRace('custom', 40), ...olympicLegs, ...legs };
}

test('getLegReadiness gives the longestMin of each leg, with a brick as a ride', () => {
  const state = createTestState();
  const sessions = listSessions(state.plan.weeks);
  assert.deepEqual(
    getLegReadiness(state, state.plan.weeks).map(({ longestMin }) => longestMin),
    [['swim'], ['bike', 'brick'], ['run']].map((sports) => getLongestMin(sessions, sports)),
  );
});

test('the requiredMin of a 1,500 m swim at a CSS of 110 is 15 × 120 seconds', () => {
  const state = createTestState();
  assert.equal(getLegReadiness(state, state.plan.weeks)[0].requiredMin, 30);
});

test('a full in 7 weeks is tooShort in each leg', () => {
  const causes = listCauses({ race: createRace('full', 7), profile: { currentWeeklyHours: 7 } });
  assert.deepEqual(causes, ['swim time', 'bike time', 'run time']);
});

for (const [legs, expectedCause] of [
  [{ customSwimM: 5000 }, 'swim distance'],
  [{ customBikeKm: 360 }, 'bike distance'],
  [{ customRunKm: 100 }, 'run distance'],
]) {
  test(`a custom race with ${JSON.stringify(legs)} is tooShort for its distance`, () => {
    assert.deepEqual(listCauses({ race: createCustomRace(legs) }), [expectedCause]);
  });
}

test('open water without a pool is tooShort until the athlete swims in it', () => {
  assert.deepEqual(listCauses({ profile: { equipment: { pool: false } } }), ['swim noPool']);
});

test('an open-water period that starts in race week changes the cause from noPool to time', () => {
  const context = createTestContext();
  const state = createTestState({ profile: { equipment: { pool: false } } });
  const { startDate, endDate } = state.plan.weeks.at(-1);
  const [{ sport, cause }] = getPlanWarnings(
    addOpenWaterPeriod(state, { startDate, endDate }, context),
    context,
  );
  assert.deepEqual([sport, cause], ['swim', 'time']);
});

for (const [profile, expectedCause] of [
  [{ currentWeeklyHours: 15, sessionsPerWeek: 6 }, 'sessionCount'],
  [{ currentWeeklyHours: 0, sessionsPerWeek: 4 }, 'minimum'],
  [{ currentWeeklyHours: 20, sessionsPerWeek: 12 }, 'goal'],
]) {
  test(`${JSON.stringify(profile)} has startingHoursDiffer with cause ${expectedCause}`, () => {
    const causes = listCauses({ race: { distance: 'fitness' }, profile });
    assert.deepEqual(causes, [`startingHoursDiffer ${expectedCause}`]);
  });
}

test('startingHoursDiffer ends with week 1', () => {
  const state = createTestState({ profile: { currentWeeklyHours: 15, sessionsPerWeek: 6 } });
  assert.deepEqual(listPlanWarnings(state, state.plan.weeks, getPlanDate(2)), []);
});

test('a session that an edit removes from week 1 brings no startingHoursDiffer', () => {
  const state = createTestState({
    profile: { sessionsPerWeek: 4, longDay: 0, currentWeeklyHours: 4 },
  });
  const editedState = updateProfile(state, { restDay: 0, longDay: 6 }, createPlanContext(1, 6));
  assert.deepEqual(listBaselineWarnings(editedState), []);
});

test('a full is not too short when only the gym bike limits its rides', () => {
  const profile = { equipment: { bike: false, trainer: false } };
  assert.deepEqual(
    listBaselineWarnings(createTestState({ race: createRace('full', 34), profile })),
    [],
  );
});

test('a race plan with no water warns that the swim is untrained', () => {
  const state = createTestState({ profile: { equipment: { pool: false, openWater: false } } });
  assert.deepEqual(listBaselineWarnings(state), [{ type: 'untrainedLeg', sport: 'swim' }]);
});

test('a race plan with nothing to ride warns that the bike is untrained', () => {
  const state = createTestState({ profile: { equipment: NO_BIKE } });
  assert.deepEqual(listBaselineWarnings(state), [{ type: 'untrainedLeg', sport: 'bike' }]);
});

test('a fitness plan has no warnings', () => {
  const state = createTestState({ race: { distance: 'fitness' }, profile: { equipment: NO_BIKE } });
  assert.deepEqual(listBaselineWarnings(state), []);
});

for (const [description, profile, expectedM] of [
  ['longestSwimM 0', { longestSwimM: 0 }, 100],
  ['3 hours and no CSS', { currentWeeklyHours: 3, cssSecPer100m: null }, 450],
]) {
  test(`a 6-week sprint with ${description} is tooShort with longestM ${expectedM}`, () => {
    const state = createTestState({
      race: { distance: 'sprint', date: getPlanDate(7) },
      profile: { sessionsPerWeek: 5, ...profile },
    });
    assert.equal(listBaselineWarnings(state)[0].longestM, expectedM);
  });
}

test('a custom race with a short ride and a marathon reaches its requiredMin in each leg', () => {
  const legs = { customSwimM: 750, customBikeKm: 20, customRunKm: 42.2 };
  const state = createTestState({ race: { ...createRace('custom', 24), ...legs } });
  assert.deepEqual(listPlanWarnings(state, state.plan.weeks), []);
});

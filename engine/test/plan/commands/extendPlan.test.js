import assert from 'node:assert/strict';
import { test } from 'node:test';

import { extendPlan, getPlanWarnings, getWeekPosition } from '../../../src/index.js';
import { createTestContext, createTestState, getTestWeeks } from '../../support/fixtures.js';
import {
  createPlanContext,
  createRace,
  formatPhases,
  getPlanDate,
  NO_BIKE,
} from '../planQueries.js';

const FITNESS = { race: { distance: 'fitness' } };

test('extendPlan returns the same state up to race day', () => {
  const state = createTestState();
  assert.equal(extendPlan(state, createPlanContext(16, 6)), state);
});

test('extendPlan returns the same state while a fitness plan is eight weeks ahead', () => {
  const state = createTestState(FITNESS);
  assert.equal(extendPlan(state, createPlanContext(4, 6)), state);
});

test('extendPlan adds one block when a fitness plan is seven weeks ahead', () => {
  const { plan } = extendPlan(createTestState(FITNESS), createPlanContext(5));
  assert.equal(formatPhases(plan.weeks.slice(12)), '3 build, 1 recovery');
});

test('extendPlan raises the version by one', () => {
  assert.equal(extendPlan(createTestState(FITNESS), createPlanContext(40)).plan.version, 2);
});

test('a fitness plan peaks 2.5 hours above its start', () => {
  const weeks = getTestWeeks(extendPlan(createTestState(FITNESS), createPlanContext(60)));
  assert.equal(Math.max(...weeks.map((week) => week.fullWeekDurationMin)), 8.5 * 60);
});

for (const [distance, weekCount] of Object.entries({ sprint: 1, olympic: 1, half: 2, full: 3 })) {
  test(`${weekCount} recovery week(s) and then fitness blocks follow a ${distance} race`, () => {
    const state = extendPlan(
      createTestState({ race: createRace(distance, 16) }),
      createPlanContext(17),
    );
    const addedWeeks = state.plan.weeks.slice(16, 16 + weekCount + 4);
    assert.equal(formatPhases(addedWeeks), `${weekCount} recovery, 3 base, 1 recovery`);
  });
}

test('the three days after a race are empty', () => {
  const { plan } = extendPlan(createTestState(), createPlanContext(17));
  assert.equal(plan.weeks[16].sessions[0].date, getPlanDate(17, 3));
});

test('after a Saturday race, the next week runs to the second Sunday', () => {
  const state = createTestState({ race: { date: '2027-06-19' } });
  const week = extendPlan(state, createTestContext('2027-06-20')).plan.weeks[15];
  assert.deepEqual([week.startDate, week.endDate], ['2027-06-20', '2027-06-27']);
});

test('after months away, today is in a week that continues the numbering', () => {
  const context = createPlanContext(50, 2);
  assert.equal(getWeekPosition(extendPlan(createTestState(), context), context.today).index, 50);
});

test('a race that has passed has no warnings', () => {
  const state = createTestState({ profile: { equipment: NO_BIKE } });
  assert.deepEqual(
    getPlanWarnings(extendPlan(state, createPlanContext(17)), createPlanContext(17)),
    [],
  );
});

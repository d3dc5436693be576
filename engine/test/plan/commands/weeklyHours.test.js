// The hours that a plan is at, and edits of the hours and lengths.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import maxBy from 'lodash/maxBy.js';

import { extendPlan, getPlanWeeklyHours, updateProfile, updateRace } from '../../../src/index.js';
import {
  createPlanContext,
  createRace,
  getLongestMin,
  listSportSessions,
  NO_BIKE,
} from '../planQueries.js';
import { createStartedState, getPlanContent, logBaseline, sumDurationMin } from './editFixtures.js';

const OPTIONS = { race: createRace('half', 24), profile: { currentWeeklyHours: 5 } };
const STATE = createStartedState(OPTIONS);
const WEEK_11 = createPlanContext(11, 2);
const HOURS = sumDurationMin(STATE.plan.weeks[10]) / 60;

function editHours(planWeeklyHours, state = STATE) {
  return updateProfile(state, { planWeeklyHours }, WEEK_11);
}

function getPeakMin({ plan }) {
  return Math.max(...plan.weeks.map(sumDurationMin));
}

test('getPlanWeeklyHours returns the hours of the current loading week', () => {
  assert.equal(getPlanWeeklyHours(STATE, WEEK_11), HOURS);
});

test('getPlanWeeklyHours in a recovery week returns the hours of the week before', () => {
  assert.equal(getPlanWeeklyHours(STATE, createPlanContext(12)), HOURS);
});

test('getPlanWeeklyHours returns edited hours before they apply', () => {
  assert.equal(getPlanWeeklyHours(editHours(6), WEEK_11), 6);
});

test('planWeeklyHours equal to the starting hours lowers the next loading week to them', () => {
  assert.equal(sumDurationMin(editHours(5).plan.weeks[12]), 300);
});

for (const changeHours of [-1, 0.5]) {
  test(`a change of ${changeHours} hours moves the peak by as much`, () => {
    const changeMin = getPeakMin(editHours(HOURS + changeHours)) - getPeakMin(STATE);
    assert.ok(Math.abs(changeMin - 60 * changeHours) <= 10, `the peak moves by ${changeMin} min`);
  });
}

test('five more minutes do not lower the next loading week', () => {
  const getNextMin = ({ plan }) => sumDurationMin(plan.weeks[12]);
  assert.ok(getNextMin(editHours(HOURS + 5 / 60)) >= getNextMin(STATE));
});

test('a fitness plan that has peaked stays at lowered hours', () => {
  const state = createStartedState({ race: { distance: 'fitness' } });
  const { plan } = updateProfile(state, { planWeeklyHours: 7 }, createPlanContext(30));
  assert.equal(Math.max(...plan.weeks.slice(30).map(sumDurationMin)), 420);
});

test('entering the earlier hours again restores the plan', () => {
  assert.deepEqual(getPlanContent(editHours(HOURS, editHours(9))), getPlanContent(STATE));
});

test('entering the earlier hours again keeps only the edit that came between', () => {
  const removeBike = (state) => updateProfile(state, { equipment: NO_BIKE }, WEEK_11);
  assert.deepEqual(
    getPlanContent(editHours(HOURS, removeBike(editHours(4)))),
    getPlanContent(removeBike(STATE)),
  );
});

test('entering the hours that a next race has just set again restores that race’s plan', () => {
  const context = createPlanContext(26, 2);
  const racedState = logBaseline(extendPlan(STATE, context), context.today);
  const state = updateRace(racedState, createRace('olympic', 44), context);
  const editedState = updateProfile(state, { planWeeklyHours: 3 }, context);
  const input = { planWeeklyHours: getPlanWeeklyHours(state, context) };
  assert.deepEqual(
    getPlanContent(updateProfile(editedState, input, context)),
    getPlanContent(state),
  );
});

function getNextLongRunMin(longestRunMin) {
  const context = createPlanContext(10, 2);
  const startedState = createStartedState({ ...OPTIONS, profile: { longestRunMin: 30 } });
  const state = updateProfile(logBaseline(startedState, context.today), { longestRunMin }, context);
  return getLongestMin(state.plan.weeks[10].sessions, ['run']);
}

test('a lower longestRunMin restarts the long run next week', () => {
  assert.equal(getNextLongRunMin(20), 20);
});

test('a higher longestRunMin does not shorten a long run that has passed it', () => {
  assert.equal(getNextLongRunMin(40), getNextLongRunMin(30));
});

test('after maxWeeklyHours halves the hours, the long run stays the longest run', () => {
  const profile = { sessionsPerWeek: 4, restDay: 4 };
  const state = createStartedState({ profile, race: createRace('half', 7) });
  const { plan } = updateProfile(state, { maxWeeklyHours: 3 }, createPlanContext(2, 2));
  const longestRuns = plan.weeks
    .slice(2, 5)
    .map(({ sessions }) => maxBy(listSportSessions(sessions, ['run']), 'durationMin'));
  assert.deepEqual(
    longestRuns.map(({ isLong }) => isLong),
    [true, true, true],
  );
});

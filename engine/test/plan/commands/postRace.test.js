// The plan after a race starts from what was logged before its taper.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import max from 'lodash/max.js';
import meanBy from 'lodash/meanBy.js';

import {
  addDays,
  extendPlan,
  getPlanWarnings,
  importActivities,
  updateRace,
} from '../../../src/index.js';
import { roundToStep } from '../../../src/rules/durations.js';
import { createTestState } from '../../support/fixtures.js';
import { getPlannedMinBySport } from '../../support/plannedMinutes.js';
import {
  createPlanContext,
  createRace,
  getLongestMin,
  getPlanDate,
  listSessions,
} from '../planQueries.js';
import { logBaseline, sumDurationMin } from './editFixtures.js';

// The taper is weeks 23 and 24, and the recovery weeks 25 and 26.
const STATE = createTestState({ race: createRace('half', 24), profile: { currentWeeklyHours: 5 } });
const REFERENCE_WEEKS = STATE.plan.weeks.slice(14, 22);
const MEAN_MIN = meanBy(REFERENCE_WEEKS, sumDurationMin);
const AFTER_RACE = createPlanContext(25);

function createRacedState(durationShare) {
  return extendPlan(logBaseline(STATE, AFTER_RACE.today, durationShare), AFTER_RACE);
}

const NEXT_RACE_STATE = updateRace(createRacedState(1), createRace('half', 32), AFTER_RACE);

for (const durationShare of [1, 0.6]) {
  test(`fitness blocks start at 70% of the mean hours when ${durationShare} of the plan was done`, () => {
    const differenceMin =
      sumDurationMin(createRacedState(durationShare).plan.weeks[26]) -
      0.7 * durationShare * MEAN_MIN;
    assert.ok(Math.abs(differenceMin) <= 5, `week 27 differs by ${differenceMin} min`);
  });
}

test('fitness blocks start at 2 hours when nothing was logged', () => {
  assert.equal(extendPlan(STATE, AFTER_RACE).plan.weeks[24].startingHours, 2);
});

test('a next race starts from the same hours as fitness blocks', () => {
  assert.equal(sumDurationMin(NEXT_RACE_STATE.plan.weeks[26]), roundToStep(0.7 * MEAN_MIN));
});

test('a next race starts its long ride at 70% of the longest ride or bike leg that was done', () => {
  const legMinutes = listSessions(REFERENCE_WEEKS).map(
    (session) => getPlannedMinBySport(session).bike,
  );
  assert.equal(
    getLongestMin(NEXT_RACE_STATE.plan.weeks[26].sessions, ['bike']),
    roundToStep(0.7 * max(legMinutes)),
  );
});

test('a next race starts its long run within 10% of the longest of the previous 30 days', () => {
  const { weeks } = NEXT_RACE_STATE.plan;
  const fromDate = addDays(weeks[26].endDate, -30);
  const recentSessions = listSessions(weeks.slice(0, 26)).filter(({ date }) => date >= fromDate);
  const ratio = getLongestMin(weeks[26].sessions, ['run']) / getLongestMin(recentSessions, ['run']);
  assert.ok(ratio >= 0.9 && ratio <= 1.1, `the ratio is ${ratio}`);
});

test('a second half eight weeks after a completed one has no warning', () => {
  assert.deepEqual(getPlanWarnings(NEXT_RACE_STATE, AFTER_RACE), []);
});

test('a next race regains the mean hours', () => {
  const { plan } = updateRace(createRacedState(1), createRace('sprint', 40), AFTER_RACE);
  assert.ok(Math.max(...plan.weeks.slice(26).map(sumDurationMin)) >= MEAN_MIN - 5);
});

test('the length of a health-store ride does not reach the plan', () => {
  const localDate = getPlanDate(20, 4);
  const ride = {
    source: 'health',
    sourceId: 'ride',
    sport: 'bike',
    localDate,
    start: `${localDate}T07:00:00.000Z`,
    durationSec: 6 * 3600,
  };
  const state = importActivities(createRacedState(1), [ride], AFTER_RACE);
  assert.equal(
    updateRace(state, createRace('half', 32), AFTER_RACE).plan.weeks[26].startingRideMin,
    NEXT_RACE_STATE.plan.weeks[26].startingRideMin,
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays } from '../../../src/index.js';
import { createTestState, START_DATE } from '../../support/fixtures.js';
import { simulateSeason } from '../../support/seasonSimulator.js';
import { getRecentMax, isAfterAssumedTraining, listShownParts, sampleAthletes } from './seasons.js';

// [distance, weeks, currentWeeklyHours, sessionsPerWeek]
const STATES = [
  ['olympic', 16, 6, 9],
  ['half', 24, 5, 6],
  ['half', 20, 8, 4],
  ['full', 26, 10, 10],
].map(([distance, weekCount, currentWeeklyHours, sessionsPerWeek]) =>
  createTestState({
    race: { distance, date: addDays(START_DATE, 7 * weekCount - 1) },
    profile: { currentWeeklyHours, sessionsPerWeek },
  }),
);

/** Returns the longest run of week 1 while it counts as training before the plan, and then 0. */
function getAssumedRunMin(season, date) {
  if (isAfterAssumedTraining(season, date)) return 0;
  const runs = season.state.plan.weeks[0].sessions.filter(({ sport }) => sport === 'run');
  return Math.max(...runs.map((run) => run.durationMin));
}

function isJump({ durationMin, done, date, season }) {
  const longestMin = Math.max(
    getRecentMax(done, 'actualMin', date),
    getAssumedRunMin(season, date),
  );
  return durationMin > Math.max(50, 1.5 * longestMin);
}

test('in 60 disrupted seasons, no run exceeds both 50 minutes and 1.5 times the longest of 30 days', () => {
  const runs = sampleAthletes(60)
    .map((athlete, index) => simulateSeason(STATES[index % STATES.length], athlete))
    .flatMap(listShownParts)
    .filter(({ sport }) => sport === 'run');
  assert.ok(runs.some(({ durationMin }) => durationMin > 120));
  assert.deepEqual(
    runs.filter(isJump).map(({ label }) => label),
    [],
  );
});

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

test('in 60 disrupted seasons, no run exceeds both 50 minutes and 1.5 times the longest of 30 days', () => {
  const runs = sampleAthletes(60)
    .map((athlete, index) => simulateSeason(STATES[index % STATES.length], athlete))
    .flatMap(listShownParts)
    .filter(({ sport, season, date }) => sport === 'run' && isAfterAssumedTraining(season, date));
  const isJump = ({ durationMin, done, date }) =>
    durationMin > Math.max(50, 1.5 * getRecentMax(done, 'actualMin', date));
  assert.ok(runs.some(({ durationMin }) => durationMin > 120));
  assert.deepEqual(
    runs.filter(isJump).map(({ label }) => label),
    [],
  );
});

import assert from 'node:assert/strict';

import findLast from 'lodash/findLast.js';

import { isLoadingWeek } from '../planQueries.js';

// Sums of loads differ by floating-point error with the order of their terms.
export const LOAD_TOLERANCE = 1e-9;

export function assertAtMost(actual, limit, label) {
  assert.ok(actual <= limit, `${label} must be at most ${limit}, received ${actual}`);
}

export function canRide({ bike, trainer, gym }) {
  return bike || trainer || gym;
}

export function findLastLoadingWeek(weeks, week) {
  return findLast(weeks.slice(0, week.index - 1), isLoadingWeek);
}

export function assertLoadRatio(week, referenceWeek, maxRatio) {
  const maxLoad = maxRatio * referenceWeek.fullWeekLoad + LOAD_TOLERANCE;
  assertAtMost(week.fullWeekLoad, maxLoad, `load of week ${week.index}`);
}

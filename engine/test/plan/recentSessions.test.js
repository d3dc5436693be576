import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays } from '../../src/dates.js';
import { findLongestLength } from '../../src/plan/week/recentSessions.js';

const FIRST_DATE = '2027-03-01';

/** Returns a session for each of durationsMin, on consecutive dates from FIRST_DATE. */
function createSessions(durationsMin) {
  return durationsMin.map((durationMin, index) => ({
    date: addDays(FIRST_DATE, index),
    durationMin,
  }));
}

function findLongestMin(durationsMin, fromDate) {
  return findLongestLength(
    createSessions(durationsMin),
    fromDate,
    (session) => session.durationMin,
  );
}

test('findLongestLength includes the session on fromDate and none before it', () => {
  assert.equal(findLongestMin([90, 60, 40], '2027-03-02'), 60);
});

test('findLongestLength returns 0 when fromDate is after every session', () => {
  assert.equal(findLongestMin([90, 60], '2027-03-03'), 0);
});

test('findLongestLength reads only the last 30 sessions', () => {
  assert.equal(findLongestMin([90, 60, ...Array(29).fill(40)], FIRST_DATE), 60);
});

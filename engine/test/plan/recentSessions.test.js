import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays } from '../../src/dates.js';
import { createLongestSearch } from '../../src/plan/week/recentSessions.js';

const FIRST_DATE = '2027-03-01';

/** Returns a session for each of durationsMin, on consecutive dates from FIRST_DATE. */
function createSessions(durationsMin) {
  return durationsMin.map((durationMin, index) => ({
    date: addDays(FIRST_DATE, index),
    durationMin,
  }));
}

function createDurationSearch(sessions) {
  return createLongestSearch(sessions, (session) => session.durationMin);
}

test('createLongestSearch finds a session appended after the previous search', () => {
  const sessions = createSessions([40, 60]);
  const findLongestMin = createDurationSearch(sessions);
  findLongestMin(FIRST_DATE);
  sessions.push({ date: '2027-03-03', durationMin: 70 });
  assert.equal(findLongestMin(FIRST_DATE), 70);
});

test('createLongestSearch finds the next longest session when fromDate passes the longest', () => {
  const findLongestMin = createDurationSearch(createSessions([90, 60, 40]));
  findLongestMin(FIRST_DATE);
  assert.equal(findLongestMin('2027-03-02'), 60);
});

test('createLongestSearch gives 0 when fromDate passes every session', () => {
  const findLongestMin = createDurationSearch(createSessions([90, 60]));
  findLongestMin(FIRST_DATE);
  assert.equal(findLongestMin('2027-03-03'), 0);
});

test('createLongestSearch reads only the last 30 sessions', () => {
  const findLongestMin = createDurationSearch(createSessions([90, 60, ...Array(29).fill(40)]));
  assert.equal(findLongestMin(FIRST_DATE), 60);
});

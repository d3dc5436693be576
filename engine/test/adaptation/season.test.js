import assert from 'node:assert/strict';
import { test } from 'node:test';

import uniq from 'lodash/uniq.js';

import { addDays, getNotices, getToday } from '../../src/index.js';
import { createTestContext, getTestWeeks, listTestSessions } from '../support/fixtures.js';
import {
  CALF_RESOLVED_DATE,
  CLOSED_POOL,
  FLU,
  MOVED_RACE_DATE,
  RACE_EDIT_DATE,
  ROUGH_WEEK,
  simulateSeason,
  SORE_CALF,
} from './season.js';

const STATES_BY_DATE = simulateSeason();
const FINAL_STATE = STATES_BY_DATE[MOVED_RACE_DATE];
const BASELINE_STATE = { ...FINAL_STATE, logs: [], injuries: [], adjustments: [] };

function listDurations(state, range, factor = 1) {
  return listTestSessions(state, range).map(({ durationMin }) => Math.round(factor * durationMin));
}

function listSports(range) {
  return uniq(listTestSessions(FINAL_STATE, range).map(({ sport }) => sport)).sort();
}

function listRunDurations(state, range) {
  const runs = listTestSessions(state, range).filter(({ sport }) => sport === 'run');
  return runs.map(({ durationMin }) => durationMin);
}

test('a week of rough sessions stays at 75% until three days after the last', () => {
  const range = {
    fromDate: addDays(ROUGH_WEEK.fromDate, 1),
    toDate: addDays(ROUGH_WEEK.toDate, 3),
  };
  assert.deepEqual(listDurations(FINAL_STATE, range), listDurations(BASELINE_STATE, range, 0.75));
});

test('the plan equals the baseline between the rough week and the closed pool', () => {
  const range = {
    fromDate: addDays(ROUGH_WEEK.toDate, 4),
    toDate: addDays(CLOSED_POOL.fromDate, -1),
  };
  assert.deepEqual(listDurations(FINAL_STATE, range), listDurations(BASELINE_STATE, range));
});

test('dryland takes the place of swimming while the pool is closed', () => {
  assert.deepEqual(listSports(CLOSED_POOL), ['bike', 'dryland', 'run', 'strength']);
});

test('the week after the flu is 75% of its plan, with nothing hard and nothing made up', () => {
  const range = { fromDate: addDays(FLU.toDate, 1), toDate: addDays(FLU.toDate, 7) };
  const sessions = listTestSessions(FINAL_STATE, { ...range, fromDate: FLU.fromDate });
  assert.deepEqual(
    sessions.map(({ durationMin, hardMin }) => [durationMin, hardMin]),
    listDurations(BASELINE_STATE, range, 0.75).map((durationMin) => [durationMin, 0]),
  );
});

test('there is no running on the sore calf', () => {
  assert.deepEqual(listSports(SORE_CALF), ['bike', 'strength', 'swim']);
});

test('the sore calf costs no training minutes', () => {
  assert.deepEqual(listDurations(FINAL_STATE, SORE_CALF), listDurations(BASELINE_STATE, SORE_CALF));
});

for (const [weekOffset, factor] of [0.5, 0.75, 1].entries()) {
  test(`runs last ${100 * factor}% in week ${weekOffset + 1} after the sore calf`, () => {
    const fromDate = addDays(CALF_RESOLVED_DATE, 7 * weekOffset);
    const range = { fromDate, toDate: addDays(fromDate, 6) };
    const expectedDurations = listRunDurations(BASELINE_STATE, range).map((durationMin) =>
      Math.max(10, Math.round(factor * durationMin)),
    );
    assert.deepEqual(listRunDurations(FINAL_STATE, range), expectedDurations);
  });
}

test('moving the race turns week 19 of 24 into week 19 of 27', () => {
  const positions = [addDays(RACE_EDIT_DATE, -1), RACE_EDIT_DATE].map((date) => {
    const { week, weekCount } = getToday(STATES_BY_DATE[date], createTestContext(date));
    return `${week.index} of ${weekCount}`;
  });
  assert.deepEqual(positions, ['19 of 24', '19 of 27']);
});

test('each week still reads as it did on its last day', () => {
  for (const week of getTestWeeks(FINAL_STATE)) {
    const range = { fromDate: week.startDate, toDate: week.endDate };
    assert.deepEqual(getTestWeeks(STATES_BY_DATE[week.endDate], range), [week]);
  }
});

test('an athlete who follows the adapted plan gets no notice', () => {
  const notices = Object.entries(STATES_BY_DATE).flatMap(([date, state]) =>
    getNotices(state, createTestContext(date)),
  );
  assert.deepEqual(notices, []);
});

// Each phone makes one edit, the athlete completes every session that the phone in use shows, and
// the plans are then merged: 6 local edits × 6 server edits × 3 usage patterns × 2 durations.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import isMatch from 'lodash/isMatch.js';
import map from 'lodash/map.js';
import merge from 'lodash/merge.js';
import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';

import { addDays, getWeekday, listDates, planSchema } from '../../src/index.js';
import { createTestState, START_DATE } from '../support/fixtures.js';
import { applyEdit, listUnloggedSessionIds, logDays, mergeStates } from '../support/merges.js';

const EDIT_DATE = '2027-03-09';
const OFFLINE_DAY_COUNTS = [4, 14];
const LOCAL_EDITS = [
  { profile: { restDay: 3 } },
  { profile: { longDay: 0 } },
  { profile: { sessionsPerWeek: 6 } },
  { profile: { equipment: { pool: false } } },
  { race: { date: '2027-07-10' } },
  {},
];
const SERVER_EDITS = [
  { profile: { restDay: 1 } },
  { profile: { limiter: 'swim', sessionsPerWeek: 12 } },
  { profile: { ftpW: 230 } },
  { race: { distance: 'half' } },
  { race: { date: '2027-05-28' } },
  {},
];
// Each tells whether the athlete uses the local phone on a day.
const USAGE_PATTERNS = {
  local: () => true,
  server: () => false,
  both: (date) => getWeekday(date) % 2 === 0,
};

const sharedState = logDays(createTestState(), listDates(START_DATE, addDays(EDIT_DATE, -1)));

function runMergeCase({ localEdit, serverEdit, usage, dayCount }) {
  const today = addDays(EDIT_DATE, dayCount);
  const dates = listDates(EDIT_DATE, addDays(today, -1));
  const [localDates, serverDates] = partition(dates, USAGE_PATTERNS[usage]);
  const localState = logDays(applyEdit(sharedState, localEdit, EDIT_DATE), localDates);
  const serverState = logDays(applyEdit(sharedState, serverEdit, EDIT_DATE), serverDates);
  return {
    state: mergeStates({ sharedState, localState, serverState }, today),
    today,
    expectedFields: merge({}, serverEdit, localEdit),
    label: JSON.stringify({ localEdit, serverEdit, usage, dayCount }),
  };
}

const mergeCases = LOCAL_EDITS.flatMap((localEdit) =>
  SERVER_EDITS.flatMap((serverEdit) =>
    Object.keys(USAGE_PATTERNS).flatMap((usage) =>
      OFFLINE_DAY_COUNTS.map((dayCount) =>
        runMergeCase({ localEdit, serverEdit, usage, dayCount }),
      ),
    ),
  ),
);

test('no merge leaves a past session without a log', () => {
  for (const { state, today, label } of mergeCases) {
    assert.deepEqual(listUnloggedSessionIds(state, START_DATE, today), [], label);
  }
});

test('each merge keeps both edits, with the local value of a field that both changed', () => {
  for (const { state, expectedFields, label } of mergeCases) {
    assert.ok(isMatch(state, expectedFields), label);
  }
});

test('each merged plan ends on the merged race.date', () => {
  for (const { state, label } of mergeCases) {
    assert.equal(state.plan.weeks.at(-1).endDate, state.race.date, label);
  }
});

test('no merged plan has a session on the merged restDay from today on', () => {
  for (const { state, today, label } of mergeCases) {
    const sessions = state.plan.weeks.flatMap((week) => week.sessions);
    const isOnRestDay = ({ date }) => date >= today && getWeekday(date) === state.profile.restDay;
    assert.deepEqual(sessions.filter(isOnRestDay), [], label);
  }
});

test('each merged plan satisfies planSchema and has unique session ids', () => {
  for (const { state, label } of mergeCases) {
    const { weeks } = planSchema.parse(state.plan);
    const sessionIds = weeks.flatMap((week) => map(week.sessions, 'id'));
    assert.deepEqual(sessionIds, uniq(sessionIds), label);
  }
});

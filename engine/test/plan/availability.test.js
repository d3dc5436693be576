import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getWeekday } from '../../src/index.js';
import { listPlanWarnings } from '../../src/plan/warnings.js';
import { createTestState, getTestSession, getTestWeeks } from '../support/fixtures.js';
import { createRace, getPlanDate, getPurpose, listSportSessions } from './planQueries.js';

const SHORT_WEEKDAYS = [null, 45, 45, 45, 45, 45, null];
const TWO_POOL_DAYS = {
  sessionsPerWeek: 6,
  limiter: 'swim',
  restDay: 1,
  poolWeekdays: [2, 4],
  maxMinutesByWeekday: [null, 60, 60, 60, 60, 60, null],
};

function listWeekSessions(profile) {
  return createTestState({ profile }).plan.weeks[5].sessions;
}

function listWeekdays(sessions, sport) {
  return listSportSessions(sessions, [sport]).map(({ date }) => getWeekday(date));
}

function listWarnings(profile, race) {
  const state = createTestState({ profile, race });
  return listPlanWarnings(state, state.plan.weeks);
}

test('two swims take the two poolWeekdays', () => {
  const sessions = listWeekSessions({ poolWeekdays: [2, 4], maxMinutesByWeekday: SHORT_WEEKDAYS });
  assert.deepEqual(listWeekdays(sessions, 'swim'), [2, 4]);
});

test('a swim shares longDay when that is the only one of poolWeekdays', () => {
  assert.deepEqual(
    listWeekdays(listWeekSessions({ poolWeekdays: [6], sessionsPerWeek: 4 }), 'swim'),
    [6],
  );
});

test('the second swim is dryland with one of poolWeekdays, with the warning swimsWithoutPool', () => {
  assert.deepEqual(listWarnings({ poolWeekdays: [2] }), [
    { type: 'swimsWithoutPool', drylandCount: 1 },
  ]);
});

test('a swim that shares a 45-minute day keeps 30 minutes', () => {
  const sessions = listWeekSessions({
    poolWeekdays: [2, 4],
    maxMinutesByWeekday: SHORT_WEEKDAYS,
    sessionsPerWeek: 10,
  });
  assert.ok(listSportSessions(sessions, ['swim']).every(({ durationMin }) => durationMin >= 30));
});

test('the long run leaves a 30-minute Sunday for a Wednesday with no limit', () => {
  const sessions = listWeekSessions({ maxMinutesByWeekday: [30, 45, 45, null, 45, 45, null] });
  assert.deepEqual(
    listWeekdays(
      sessions.filter(({ isLong }) => isLong),
      'run',
    ),
    [3],
  );
});

test('three training days report sessionsDoNotFit with 6', () => {
  const profile = { maxMinutesByWeekday: [90, 0, 0, 45, 0, 0, 150], currentWeeklyHours: 4 };
  assert.deepEqual(listWarnings(profile), [
    { type: 'sessionsDoNotFit', sessionCount: 6, sessionsPerWeek: 9 },
  ]);
});

test('a 90-minute longDay makes a half tooShort with cause calendar', () => {
  const warnings = listWarnings(
    { maxMinutesByWeekday: [null, null, null, null, null, null, 90] },
    createRace('half', 24),
  );
  assert.deepEqual(
    warnings.map(({ sport, longestMin, cause }) => [sport, longestMin, cause]),
    [
      ['bike', 90, 'calendar'],
      ['run', 60, 'calendar'],
    ],
  );
});

test('45 minutes on each of poolWeekdays make the swim of a full tooShort with cause poolDays', () => {
  const profile = { maxMinutesByWeekday: SHORT_WEEKDAYS, poolWeekdays: [2, 4] };
  const warnings = listWarnings(profile, createRace('full', 34));
  assert.equal(warnings.find(({ sport }) => sport === 'swim').cause, 'poolDays');
});

test('maxWeeklyHours 6 makes a full tooShort with that cause', () => {
  const warnings = listWarnings({ maxWeeklyHours: 6 }, createRace('full', 34));
  assert.equal(warnings.find(({ sport }) => sport === 'bike').cause, 'maxWeeklyHours');
});

test('a full from 12 hours peaks at maxWeeklyHours 13', () => {
  const profile = { currentWeeklyHours: 12, maxWeeklyHours: 13 };
  const weeks = getTestWeeks(createTestState({ profile, race: createRace('full', 34) }));
  assert.equal(Math.max(...weeks.map((week) => week.fullWeekDurationMin)), 13 * 60);
});

test('a hard session becomes easy so that the long run stays on an unlimited Sunday', () => {
  const sessions = listWeekSessions(TWO_POOL_DAYS);
  assert.deepEqual(
    sessions.map(({ date, sport }) => `${getWeekday(date)} ${sport}`),
    ['2 swim', '3 run', '4 swim', '5 bike', '6 bike', '0 run'],
  );
});

test('a ride on the day before longDay is hard in a week with no brick', () => {
  const state = createTestState({ profile: TWO_POOL_DAYS });
  assert.equal(getPurpose(getTestSession(state, `${getPlanDate(1, 4)}:bike`)), 'tempo');
});

test('a sprint’s fourth session shares a 120-minute longDay when no other day has room', () => {
  const profile = {
    sessionsPerWeek: 4,
    currentWeeklyHours: 3,
    maxMinutesByWeekday: [60, 0, 0, 20, 0, 0, 120],
  };
  assert.deepEqual(listWarnings(profile, createRace('sprint', 12)), []);
});

test('the long run keeps a 75-minute Sunday when the calendar cannot hold every session', () => {
  const profile = {
    sessionsPerWeek: 12,
    maxMinutesByWeekday: [75, 0, 45, 0, 45, 0, 120],
    poolWeekdays: [2],
  };
  const longSessions = listWeekSessions(profile).filter(({ isLong }) => isLong);
  assert.deepEqual(listWeekdays(longSessions, 'run'), [0]);
});

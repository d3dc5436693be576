import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addTimeOff,
  extendPlan,
  getToday,
  getUpNext,
  moveSession,
  skipSession,
} from '../../src/index.js';
import { createTestContext, createTestState, listTestSessions } from '../support/fixtures.js';
import { addInjuries, createFixedState, FIXED_STATE, listNotices, logOnDate } from './fixedPlan.js';

function createTimeOffState(startDate, endDate, state = FIXED_STATE) {
  return addTimeOff(state, { startDate, endDate }, createTestContext());
}

function listIds(sessions) {
  return sessions.map(({ id }) => id);
}

const POST_RACE_STATE = extendPlan(createTestState(), createTestContext('2027-06-21'));

const MOVED_STATE = moveSession(
  FIXED_STATE,
  { sessionId: '2027-03-02:run', date: '2027-03-08' },
  createTestContext(),
);

const DAY_TYPE_CASES = [
  ['training', FIXED_STATE, '2027-03-02'],
  ['rest', FIXED_STATE, '2027-03-05'],
  ['race', FIXED_STATE, '2027-06-20'],
  ['timeOff', createTimeOffState('2027-03-02', '2027-03-05'), '2027-03-02'],
  ['postRace', POST_RACE_STATE, '2027-06-21'],
  ['free', createFixedState({ weekPattern: [] }), '2027-03-02'],
  ['moved', MOVED_STATE, '2027-03-02'],
  ['removed', addInjuries(FIXED_STATE, { run: 'severe' }), '2027-03-02'],
];

for (const [dayType, state, date] of DAY_TYPE_CASES) {
  test(`getToday returns dayType ${dayType}`, () => {
    assert.equal(getToday(state, createTestContext(date)).dayType, dayType);
  });
}

test("getToday returns the day's sessions and the week's position", () => {
  const { sessions, week, weekCount } = getToday(FIXED_STATE, createTestContext('2027-03-08'));
  assert.deepEqual([listIds(sessions), week.index, weekCount], [['2027-03-08:swim'], 2, 16]);
});

test('getToday lists the logged and unlogged sessions of yesterday', () => {
  const state = logOnDate(FIXED_STATE, '2027-03-03:bike');
  const { yesterday } = getToday(state, createTestContext('2027-03-04'));
  assert.deepEqual(listIds(yesterday.sessions), ['2027-03-03:bike', '2027-03-03:strength']);
});

test("getToday finds yesterday's session in the previous week", () => {
  const { yesterday } = getToday(FIXED_STATE, createTestContext('2027-03-08'));
  assert.deepEqual(listIds(yesterday.sessions), ['2027-03-07:run']);
});

test('getToday has no week before the plan starts', () => {
  assert.equal(getToday(FIXED_STATE, createTestContext('2027-02-28')).week, null);
});

test('getUpNext returns the next five sessions after today that are not skipped', () => {
  const context = createTestContext('2027-03-03');
  const state = skipSession(FIXED_STATE, { sessionId: '2027-03-04:swim' }, context);
  assert.deepEqual(listIds(getUpNext(state, context)), [
    '2027-03-04:bike',
    '2027-03-06:bike',
    '2027-03-07:run',
    '2027-03-08:swim',
    '2027-03-09:run',
  ]);
});

test('listSessions reads a null bound as unlimited', () => {
  assert.deepEqual(
    listTestSessions(FIXED_STATE, { fromDate: null, toDate: null }),
    listTestSessions(FIXED_STATE),
  );
});

test('getUpNext looks past weeks of time off', () => {
  const state = createTimeOffState('2027-03-01', '2027-04-04');
  assert.equal(getUpNext(state, createTestContext())[0].id, '2027-04-05:swim');
});

test('the next goal is offered from the day after the race', () => {
  assert.equal(listNotices(POST_RACE_STATE, 'nextGoalOffered', '2027-06-20').length, 0);
  assert.equal(listNotices(POST_RACE_STATE, 'nextGoalOffered', '2027-06-21').length, 1);
});

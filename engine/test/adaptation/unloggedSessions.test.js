import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addTimeOff, answerUnloggedSessions, restartPlan } from '../../src/index.js';
import {
  createTestContext,
  createTestState,
  getTestSession,
  listTestSessions,
} from '../support/fixtures.js';
import { FIXED_STATE, listNotices, logUntil, summarizeSession } from './fixedPlan.js';

const TODAY = '2027-03-15';
const CONTEXT = createTestContext(TODAY);
const SWIM_ID = `${TODAY}:swim`;

// Week 1 is logged, and week 2 is not.
const STATE = logUntil(FIXED_STATE, '2027-03-07');
const UNLOGGED_IDS = listTestSessions(STATE, { fromDate: '2027-03-08', toDate: '2027-03-14' }).map(
  ({ id }) => id,
);

function listAskedIds(state, today = TODAY) {
  return listNotices(state, 'unloggedSessions', today).flatMap(({ sessions }) =>
    sessions.map(({ id }) => id),
  );
}

function listLaterReasons(state, today = TODAY) {
  return listTestSessions(state, { fromDate: today }, today).flatMap(({ reasons }) => reasons);
}

test('isMissed is true for an unlogged session before today only', () => {
  const sessionIds = ['2027-03-01:swim', '2027-03-08:swim', SWIM_ID];
  assert.deepEqual(
    sessionIds.map((id) => getTestSession(STATE, id, TODAY).isMissed),
    [false, true, false],
  );
});

test('the limit holds until the question is answered', () => {
  assert.equal(summarizeSession(STATE, SWIM_ID, TODAY), 'swim 30 easy');
});

test('the question lists every session of an unlogged week', () => {
  assert.deepEqual(listAskedIds(STATE), UNLOGGED_IDS);
});

test('an unlogged session that causes no limit brings no question', () => {
  const state = logUntil(FIXED_STATE, '2027-03-14', ({ id }) =>
    id === '2027-03-10:bike' ? null : {},
  );
  assert.deepEqual(listAskedIds(state), []);
});

test('the question omits an earlier unlogged session that causes no limit', () => {
  const state = logUntil(FIXED_STATE, '2027-03-07', ({ id }) =>
    id === '2027-03-03:bike' ? null : {},
  );
  assert.deepEqual(listAskedIds(state), UNLOGGED_IDS);
});

test('a limit that time off causes brings no question', () => {
  const state = addTimeOff(STATE, { startDate: '2027-03-08', endDate: '2027-03-14' }, CONTEXT);
  assert.deepEqual(listAskedIds(state), []);
});

test('with every id in doneSessionIds, the plan is the baseline again', () => {
  const state = answerUnloggedSessions(STATE, { doneSessionIds: UNLOGGED_IDS }, CONTEXT);
  assert.deepEqual(listLaterReasons(state), []);
});

test('three unlogged months are logged at their baseline durations', () => {
  const today = '2027-06-07';
  const input = { doneSessionIds: listAskedIds(STATE, today) };
  const state = answerUnloggedSessions(STATE, input, createTestContext(today));
  assert.equal(getTestSession(state, '2027-06-06:run', today).log.actualDurationMin, 100);
});

test('a session that is not in doneSessionIds becomes skipped', () => {
  const state = answerUnloggedSessions(STATE, { doneSessionIds: UNLOGGED_IDS.slice(1) }, CONTEXT);
  const statuses = UNLOGGED_IDS.slice(0, 2).map((id) => getTestSession(state, id, TODAY).status);
  assert.deepEqual(statuses, ['skipped', 'done']);
});

const MISSED_STATE = answerUnloggedSessions(STATE, { doneSessionIds: [] }, CONTEXT);

test('empty doneSessionIds end the question', () => {
  assert.deepEqual(listAskedIds(MISSED_STATE), []);
});

test('empty doneSessionIds keep the limit', () => {
  assert.equal(summarizeSession(MISSED_STATE, SWIM_ID, TODAY), 'swim 30 easy');
});

test('answerUnloggedSessions returns the same state when there is no question', () => {
  assert.equal(
    answerUnloggedSessions(MISSED_STATE, { doneSessionIds: UNLOGGED_IDS }, CONTEXT),
    MISSED_STATE,
  );
});

test('a restart from stated lengths after ten unlogged weeks ends every return', () => {
  const today = '2027-05-12';
  const input = {
    currentWeeklyHours: 6,
    longestSwimM: 1500,
    longestRideMin: 120,
    longestRunMin: 60,
  };
  const state = restartPlan(createTestState(), input, createTestContext(today));
  const limitReasons = listLaterReasons(state, today).filter(({ code }) =>
    ['return', 'lengthLimit'].includes(code),
  );
  assert.deepEqual([limitReasons, listAskedIds(state, today)], [[], []]);
});

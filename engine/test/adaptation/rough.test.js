import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addUnplannedLog, easeSession, logSession } from '../../src/index.js';
import { createTestContext, getTestSession, listTestSessions } from '../support/fixtures.js';
import {
  addInjuries,
  createFixedState,
  FIXED_STATE,
  listReasonTexts,
  logOnDate,
} from './fixedPlan.js';

const ROUGH_MONDAY_STATE = logOnDate(FIXED_STATE, '2027-03-01:swim', { rough: true });

function listEasedDates(state) {
  const sessions = listTestSessions(state).filter(({ status }) => status === 'eased');
  return [...new Set(sessions.map(({ date }) => date))];
}

function addRide(state, fields) {
  return addUnplannedLog(state, { sport: 'bike', ...fields }, createTestContext(fields.date));
}

test('a rough session eases the next three days only', () => {
  assert.deepEqual(listEasedDates(ROUGH_MONDAY_STATE), ['2027-03-02', '2027-03-03', '2027-03-04']);
});

test('an eased session has 75% of its durationMin and a reason', () => {
  const session = getTestSession(ROUGH_MONDAY_STATE, '2027-03-02:run');
  assert.equal(session.durationMin, 45);
  assert.deepEqual(listReasonTexts(session), ['45 min, was 60: Monday was rough']);
});

test('the load of an eased session is about 75%', () => {
  const { load } = getTestSession(ROUGH_MONDAY_STATE, '2027-03-03:bike');
  assert.ok(Math.abs(load / getTestSession(FIXED_STATE, '2027-03-03:bike').load - 0.75) < 0.03);
});

test('a rough Sunday eases the start of the next week', () => {
  const state = logOnDate(FIXED_STATE, '2027-03-07:run', { rough: true });
  assert.equal(getTestSession(state, '2027-03-08:swim').durationMin, 34);
});

test('the three days count from the session, not from the day on which it is logged', () => {
  const input = { sessionId: '2027-03-02:run', actualDurationMin: 60, rough: true };
  const state = logSession(FIXED_STATE, input, createTestContext('2027-03-03'));
  assert.deepEqual(listEasedDates(state), ['2027-03-03', '2027-03-04']);
});

test('overlapping rough periods stay at 75%', () => {
  const state = logOnDate(ROUGH_MONDAY_STATE, '2027-03-02:run', { rough: true });
  const expectedTexts = ['45 min, was 60: Tuesday was rough'];
  assert.deepEqual(listReasonTexts(getTestSession(state, '2027-03-03:bike')), expectedTexts);
});

test('a rough unplanned log eases the next days', () => {
  const state = addRide(FIXED_STATE, { date: '2027-03-05', actualDurationMin: 20, rough: true });
  assert.deepEqual(listEasedDates(state), ['2027-03-06', '2027-03-07', '2027-03-08']);
});

test('clearing rough restores the next days', () => {
  const state = logOnDate(ROUGH_MONDAY_STATE, '2027-03-01:swim', { rough: false });
  assert.deepEqual(listEasedDates(state), []);
});

test('different causes multiply, each with its reason', () => {
  const state = addInjuries(ROUGH_MONDAY_STATE, { run: 'mild' });
  assert.deepEqual(listReasonTexts(getTestSession(state, '2027-03-02:run')), [
    '42 min in zones 1–2, was 60: your run niggle',
    '32 min, was 42: Monday was rough',
  ]);
});

test('causes multiply down to ten minutes and no further', () => {
  const weekPattern = [{ dayIndex: 1, sport: 'run', templateId: 'run-easy', durationMin: 15 }];
  const injuredState = addInjuries(createFixedState({ weekPattern }), { run: 'mild' });
  const state = easeSession(injuredState, { sessionId: '2027-03-02:run' }, createTestContext());
  assert.equal(getTestSession(state, '2027-03-02:run').durationMin, 10);
});

test('a threshold test after a rough day becomes an easy session', () => {
  const weekPattern = [{ dayIndex: 1, sport: 'bike', templateId: 'bike-test', durationMin: 80 }];
  const fields = { date: '2027-03-01', actualDurationMin: 20, rough: true };
  const state = addRide(createFixedState({ weekPattern }), fields);
  const { hardMin, testSport } = getTestSession(state, '2027-03-02:bike');
  assert.deepEqual({ hardMin, testSport }, { hardMin: 0, testSport: undefined });
});

// An hour in zone 2 is 49 points, so 49 minutes are 40.0 points and 48 minutes are 39.2.
test('40 load points on a day with no session ease the next two days', () => {
  const state = addRide(FIXED_STATE, { date: '2027-03-05', actualDurationMin: 49 });
  assert.deepEqual(listEasedDates(state), ['2027-03-06', '2027-03-07']);
});

test('fewer than 40 points above the plan ease nothing', () => {
  const state = addRide(FIXED_STATE, { date: '2027-03-05', actualDurationMin: 48 });
  assert.deepEqual(listEasedDates(state), []);
});

test('a long day that is 40 points but under 50% above its plan eases nothing', () => {
  const state = logOnDate(FIXED_STATE, '2027-03-06:bike', { actualDurationMin: 220 });
  assert.deepEqual(listEasedDates(state), []);
});

test('a session of twice its planned length eases the next day, with its reason', () => {
  const state = logOnDate(FIXED_STATE, '2027-03-02:run', { actualDurationMin: 120 });
  assert.deepEqual(listReasonTexts(getTestSession(state, '2027-03-03:bike')), [
    '45 min, was 60: you did much more than planned on Tuesday',
  ]);
});

test('an unplanned log with the load of an unlogged session eases nothing', () => {
  const state = addRide(FIXED_STATE, { date: '2027-03-02', actualDurationMin: 70 });
  assert.deepEqual(listEasedDates(state), []);
});

test('a day that is both rough and an overload eases a session once', () => {
  const state = logOnDate(FIXED_STATE, '2027-03-02:run', { actualDurationMin: 120, rough: true });
  assert.equal(getTestSession(state, '2027-03-03:bike').durationMin, 45);
});

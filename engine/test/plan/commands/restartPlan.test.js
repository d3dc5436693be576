import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  getLastRestart,
  restartPlan,
  undoRestart,
  updateProfile,
  updateRace,
} from '../../../src/index.js';
import { createPlanContext, createRace, formatPhases, getLongestMin } from '../planQueries.js';
import {
  createStartedState,
  getPlanContent,
  MONDAY,
  NO_POOL,
  sumDurationMin,
  WEDNESDAY,
} from './editFixtures.js';

const STATE = createStartedState({ profile: { sessionsPerWeek: 6 } });
const INPUT = { currentWeeklyHours: 3.5 };

test('a restart on Monday plans that week at currentWeeklyHours', () => {
  assert.equal(sumDurationMin(restartPlan(STATE, INPUT, MONDAY).plan.weeks[5]), 210);
});

test('a restart on Wednesday shortens the long ride of that week', () => {
  const getRideMin = ({ plan }) =>
    getLongestMin(
      plan.weeks[5].sessions.filter(({ isLong }) => isLong),
      ['bike'],
    );
  assert.ok(getRideMin(restartPlan(STATE, INPUT, WEDNESDAY)) < 0.7 * getRideMin(STATE));
});

test('a restart on Wednesday plans the next week at currentWeeklyHours', () => {
  assert.equal(sumDurationMin(restartPlan(STATE, INPUT, WEDNESDAY).plan.weeks[6]), 210);
});

test('a restart from 0 hours plans 2 hours', () => {
  const state = restartPlan(STATE, { currentWeeklyHours: 0, sessionsPerWeek: 4 }, MONDAY);
  assert.equal(sumDurationMin(state.plan.weeks[5]), 120);
});

test('a restart above the present volume is not held to the 8% limit', () => {
  const input = {
    currentWeeklyHours: 9,
    sessionsPerWeek: 9,
    longestRideMin: 150,
    longestRunMin: 80,
  };
  assert.equal(sumDurationMin(restartPlan(STATE, input, MONDAY).plan.weeks[5]), 540);
});

test('a restart applies sessionsPerWeek to the current week', () => {
  const state = restartPlan(STATE, { ...INPUT, sessionsPerWeek: 4 }, MONDAY);
  assert.equal(state.plan.weeks[5].sessions.length, 4);
});

test('a restart starts the long run at longestRunMin', () => {
  const state = restartPlan(STATE, { currentWeeklyHours: 6, longestRunMin: 30 }, MONDAY);
  assert.equal(getLongestMin(state.plan.weeks[5].sessions, ['run']), 30);
});

test('a restart keeps the phases', () => {
  assert.equal(
    formatPhases(restartPlan(STATE, INPUT, WEDNESDAY).plan.weeks),
    formatPhases(STATE.plan.weeks),
  );
});

test('after a restart in a recovery week, the next loading week has currentWeeklyHours', () => {
  assert.equal(sumDurationMin(restartPlan(STATE, INPUT, createPlanContext(8)).plan.weeks[8]), 210);
});

test('a restart on Wednesday of a recovery week keeps sessions on its remaining days', () => {
  const context = createPlanContext(8, 2);
  const { sessions, removedSessions } = restartPlan(
    STATE,
    { currentWeeklyHours: 2, sessionsPerWeek: 4 },
    context,
  ).plan.weeks[7];
  assert.ok(sessions.filter(({ date }) => date >= context.today).length >= 2);
  assert.equal(removedSessions, undefined);
});

test('a race edit on the next day keeps the restarted volume', () => {
  const state = updateRace(
    restartPlan(STATE, INPUT, WEDNESDAY),
    createRace('olympic', 20),
    createPlanContext(6, 3),
  );
  assert.equal(sumDurationMin(state.plan.weeks[6]), 210);
});

test('getLastRestart returns the date and the stated fields', () => {
  const state = restartPlan(STATE, { ...INPUT, longestRunMin: 30, longestSwimM: null }, WEDNESDAY);
  assert.deepEqual(getLastRestart(state), {
    date: WEDNESDAY.today,
    input: { ...INPUT, longestRunMin: 30, sessionsPerWeek: 6 },
  });
});

test('undoRestart keeps the other edits of the day', () => {
  const editedState = updateProfile(STATE, NO_POOL, WEDNESDAY);
  const state = undoRestart(restartPlan(editedState, INPUT, WEDNESDAY), {}, WEDNESDAY);
  assert.deepEqual(getPlanContent(state), getPlanContent(editedState));
});

test('restartPlan refuses input without currentWeeklyHours', () => {
  assert.throws(() => restartPlan(STATE, { sessionsPerWeek: 5 }, MONDAY), {
    code: 'invalidInput',
    details: { field: 'currentWeeklyHours' },
  });
});

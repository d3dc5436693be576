import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  getEditEffect,
  moveSession,
  skipSession,
  updateProfile,
  updateRace,
} from '../../../src/index.js';
import { createTestState } from '../../support/fixtures.js';
import { createPlanContext, createRace } from '../planQueries.js';
import {
  listDaySessions,
  logBaseline,
  MONDAY,
  sumDurationMin,
  SUNDAY,
  WEDNESDAY,
} from './editFixtures.js';

function createFollowedState(context) {
  return logBaseline(createTestState(), context.today);
}

function getEffect(command, input, context, state = createFollowedState(context)) {
  return getEditEffect(state, command(state, input, context), context);
}

test('nextWeekMin is the minutes of next week before and after the edit', () => {
  const { before, after } = getEffect(updateProfile, { planWeeklyHours: 4 }, WEDNESDAY);
  assert.deepEqual(
    [before.nextWeekMin, after.nextWeekMin],
    [sumDurationMin(createTestState().plan.weeks[6]), 240],
  );
});

test('peakMin follows maxWeeklyHours', () => {
  assert.equal(getEffect(updateProfile, { maxWeeklyHours: 7.5 }, WEDNESDAY).after.peakMin, 450);
});

test('firstChangedDate is today for a new restDay on today', () => {
  assert.equal(getEffect(updateProfile, { restDay: 1 }, MONDAY).firstChangedDate, MONDAY.today);
});

test('firstChangedDate is null when no session changes', () => {
  assert.equal(getEffect(updateProfile, { ftpW: 220 }, MONDAY).firstChangedDate, null);
});

test('lostSessions lists a session that the week has no room for', () => {
  const { lostSessions } = getEffect(updateProfile, { restDay: 0 }, SUNDAY);
  assert.deepEqual(
    lostSessions.map(({ id }) => id),
    [`${SUNDAY.today}:run`],
  );
});

test('lostSessions omits a session that moves to another day', () => {
  assert.deepEqual(getEffect(updateProfile, { restDay: 0 }, MONDAY).lostSessions, []);
});

test('lostAdjustments lists a move to the new restDay', () => {
  const state = createFollowedState(MONDAY);
  const [{ id: sessionId }] = listDaySessions(state, MONDAY.today);
  const movedState = moveSession(state, { sessionId, date: SUNDAY.today }, MONDAY);
  const { lostAdjustments } = getEffect(updateProfile, { restDay: 0 }, MONDAY, movedState);
  assert.deepEqual(
    lostAdjustments.map(({ type, session }) => [type, session.id]),
    [['move', sessionId]],
  );
});

test('lostAdjustments omits the skips of a day that stays skipped', () => {
  const followedState = createFollowedState(MONDAY);
  const state = listDaySessions(followedState, MONDAY.today).reduce(
    (skippedState, { id: sessionId }) => skipSession(skippedState, { sessionId }, MONDAY),
    followedState,
  );
  assert.deepEqual(getEffect(updateProfile, { restDay: 2 }, MONDAY, state).lostAdjustments, []);
});

test('replacedRace is the race of tomorrow when the next race is entered', () => {
  const { replacedRace } = getEffect(updateRace, createRace('half', 30), createPlanContext(16, 5));
  assert.equal(replacedRace.date, createRace('olympic', 16).date);
});

test('replacedRace is null when the next race is entered on race day', () => {
  assert.equal(
    getEffect(updateRace, createRace('half', 30), createPlanContext(16, 6)).replacedRace,
    null,
  );
});

// One phone edits the plan offline, while the athlete uses the other.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getPlanWeeklyHours, listDates, skipSession } from '../../src/index.js';
import {
  createTestContext,
  createTestState,
  listTestSessions,
  START_DATE,
} from '../support/fixtures.js';
import { applyEdit, listRaceDates, logDays, mergeStates } from '../support/merges.js';

// The profile has currentWeeklyHours 6, and the race is on 20 June.
const sharedState = logDays(createTestState(), listDates(START_DATE, '2027-03-07'));

function moveRace(raceDatesByEditDate) {
  return Object.entries(raceDatesByEditDate).reduce(
    (state, [editDate, date]) => applyEdit(state, { race: { date } }, editDate),
    sharedState,
  );
}

for (const editingSide of ['localState', 'serverState']) {
  function mergeWithLogs(editedState, loggedDates) {
    const loggingState = logDays(sharedState, loggedDates);
    const states = {
      localState: loggingState,
      serverState: loggingState,
      [editingSide]: editedState,
    };
    return mergeStates({ sharedState, ...states }, loggedDates.at(-1));
  }

  test(`a race that ${editingSide} postponed twice leaves no race on its first date`, () => {
    const editedState = moveRace({ '2027-06-18': '2027-06-27', '2027-06-22': '2027-07-11' });

    const state = mergeWithLogs(editedState, listDates('2027-06-22', '2027-06-26'));

    assert.deepEqual(listRaceDates(state), ['2027-07-11']);
  });

  test(`a race that ${editingSide} moved earlier stays after it has entered the next`, () => {
    const editedState = moveRace({ '2027-05-24': '2027-06-06', '2027-06-08': '2027-08-15' });

    const state = mergeWithLogs(editedState, listDates('2027-06-01', '2027-06-09'));

    assert.deepEqual(listRaceDates(state), ['2027-06-06', '2027-08-15']);
  });

  test(`planWeeklyHours of ${editingSide} is merged when it equals currentWeeklyHours`, () => {
    const editedState = applyEdit(sharedState, { profile: { planWeeklyHours: 6 } }, '2027-04-28');

    const state = mergeWithLogs(editedState, ['2027-05-04']);

    assert.equal(getPlanWeeklyHours(state, { today: '2027-05-04' }), 6);
  });

  test(`a skipped day stays skipped when the restDay of ${editingSide} changes its sessions`, () => {
    const today = '2027-03-10';
    const listDaySessions = (state) =>
      listTestSessions(state, { fromDate: '2027-03-15', toDate: '2027-03-15' }, today);
    const skippedState = listDaySessions(sharedState).reduce(
      (state, { id }) => skipSession(state, { sessionId: id }, createTestContext(today)),
      sharedState,
    );
    const editedState = applyEdit(sharedState, { profile: { restDay: 3 } }, today);
    const states = {
      localState: skippedState,
      serverState: skippedState,
      [editingSide]: editedState,
    };

    const state = mergeStates({ sharedState, ...states }, today);

    assert.deepEqual(
      listDaySessions(state).map(({ status }) => status),
      ['skipped', 'skipped'],
    );
  });
}

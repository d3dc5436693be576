import assert from 'node:assert/strict';
import { test } from 'node:test';

import pick from 'lodash/pick.js';

import { getLastRestart, listDates, restartPlan, undoRestart } from '../../src/index.js';
import { getSchedulePeriod } from '../../src/schedule/lookup.js';
import { createTestContext, createTestState, START_DATE } from '../support/fixtures.js';
import {
  applyEdit,
  listRaceDates,
  listUnloggedSessionIds,
  logDays,
  mergeStates,
} from '../support/merges.js';

// Mondays. The shared plan rests on Friday and races on Sunday 20 June.
const EDIT_DATE = '2027-03-08';
const TODAY = '2027-03-22';
const OFFLINE_DATES = listDates(EDIT_DATE, '2027-03-21');
const WEDNESDAY_REST = { profile: { restDay: 3 } };

const sharedState = logDays(createTestState(), listDates(START_DATE, '2027-03-07'));

function mergeEdits(localEdit, serverEdit, { editDate = EDIT_DATE, today = TODAY } = {}) {
  const localState = applyEdit(sharedState, localEdit, editDate);
  const serverState = applyEdit(sharedState, serverEdit, editDate);
  return mergeStates({ sharedState, localState, serverState }, today);
}

test("a phone with no edit and no log takes the server's plan itself", () => {
  const serverState = applyEdit(sharedState, WEDNESDAY_REST, EDIT_DATE);

  const state = mergeStates({ sharedState, localState: sharedState, serverState }, TODAY);

  assert.equal(state.plan, serverState.plan);
});

test("a merged plan that differs from the server's has a greater version", () => {
  const serverState = applyEdit(sharedState, WEDNESDAY_REST, EDIT_DATE);
  const localState = logDays(sharedState, OFFLINE_DATES);

  const state = mergeStates({ sharedState, localState, serverState }, TODAY);

  assert.ok(state.plan.version > serverState.plan.version);
});

for (const loggingSide of ['localState', 'serverState']) {
  function mergeWithOneLoggingSide(loggedDates) {
    const loggingState = logDays(applyEdit(sharedState, WEDNESDAY_REST, EDIT_DATE), loggedDates);
    const otherState = applyEdit(sharedState, { race: { date: '2027-07-10' } }, EDIT_DATE);
    const states = { localState: otherState, serverState: otherState, [loggingSide]: loggingState };
    return { loggingState, state: mergeStates({ sharedState, ...states }, TODAY) };
  }

  test(`the past weeks of ${loggingSide} are unchanged when only it has logs`, () => {
    const { loggingState, state } = mergeWithOneLoggingSide(OFFLINE_DATES);

    assert.deepEqual(state.plan.weeks.slice(0, 3), loggingState.plan.weeks.slice(0, 3));
  });

  test(`the missed sessions of ${loggingSide} stay missed when only it has logs`, () => {
    const { loggingState, state } = mergeWithOneLoggingSide(OFFLINE_DATES.slice(0, 10));

    const expectedIds = listUnloggedSessionIds(loggingState, EDIT_DATE, TODAY);
    assert.ok(expectedIds.length > 0);
    assert.deepEqual(listUnloggedSessionIds(state, EDIT_DATE, TODAY), expectedIds);
  });
}

test('each past day has the restDay of the plan that it comes from', () => {
  const editedState = applyEdit(sharedState, WEDNESDAY_REST, EDIT_DATE);
  const localState = logDays(editedState, OFFLINE_DATES.slice(0, 7));
  const serverState = logDays(sharedState, OFFLINE_DATES.slice(7));

  const { plan } = mergeStates({ sharedState, localState, serverState }, TODAY);

  const getRestDay = (date) => getSchedulePeriod(plan, date).restDay;
  assert.deepEqual(['2027-03-12', '2027-03-17', TODAY].map(getRestDay), [3, 5, 3]);
});

test("a new rest day stays empty when this phone's log of the edit's day is already synced", () => {
  const loggedState = logDays(sharedState, [EDIT_DATE]);
  const localState = applyEdit(loggedState, { profile: { restDay: 2 } }, EDIT_DATE);
  const states = { sharedState: loggedState, localState, serverState: loggedState };

  const state = mergeStates(states, '2027-03-10');

  assert.deepEqual(listUnloggedSessionIds(state, EDIT_DATE, '2027-03-10'), []);
});

for (const date of ['2027-06-21', '2027-06-22', '2027-07-04']) {
  const dates = { editDate: '2027-06-18', today: '2027-06-22' };

  test(`a race of 20 June that was moved to ${date} on 18 June is merged on 22 June`, () => {
    assert.deepEqual(listRaceDates(mergeEdits({ race: { date } }, WEDNESDAY_REST, dates)), [date]);
  });

  test(`a move to ${date} replaces the race of a phone that logged past the old date`, () => {
    const serverState = applyEdit(sharedState, { race: { date } }, dates.editDate);
    const editedState = applyEdit(sharedState, WEDNESDAY_REST, '2027-06-14');
    const localState = logDays(editedState, listDates('2027-06-14', '2027-06-21'));

    const state = mergeStates({ sharedState, localState, serverState }, dates.today);

    assert.deepEqual(listRaceDates(state), [date]);
  });
}

test('an array field is replaced whole', () => {
  const state = mergeEdits(
    { profile: { poolWeekdays: [2] } },
    { profile: { poolWeekdays: [1, 4] } },
  );

  assert.deepEqual(state.profile.poolWeekdays, [2]);
});

test('of the server edits, only one that is invalid beside a local edit is left out', () => {
  const state = mergeEdits({ profile: { longDay: 0 } }, { profile: { restDay: 0, ftpW: 230 } });

  const expectedFields = { restDay: 5, longDay: 0, ftpW: 230 };
  assert.deepEqual(pick(state.profile, 'restDay', 'longDay', 'ftpW'), expectedFields);
});

test('a merged threshold keeps the entry of the phone that it was entered on', () => {
  const edit = { profile: { ftpW: 230 } };

  const { profile } = mergeEdits(edit, WEDNESDAY_REST);

  const expectedProfile = applyEdit(sharedState, edit, EDIT_DATE).profile;
  assert.deepEqual(profile.thresholdEntries, expectedProfile.thresholdEntries);
});

test('a threshold that was entered before race day and merged after it adds no pastThresholds', () => {
  const dates = { editDate: '2027-06-18', today: '2027-06-22' };

  const { profile } = mergeEdits({ profile: { ftpW: 230 } }, WEDNESDAY_REST, dates);

  assert.equal(profile.pastThresholds, undefined);
});

test("a profile field of a newer app stays when this phone's plan is the base", () => {
  const serverState = { ...sharedState, profile: { ...sharedState.profile, shoeSize: 43 } };
  const localState = applyEdit(sharedState, WEDNESDAY_REST, EDIT_DATE);

  assert.equal(mergeStates({ sharedState, localState, serverState }, TODAY).profile.shoeSize, 43);
});

for (const restartedSide of ['localState', 'serverState']) {
  const context = createTestContext(EDIT_DATE);
  const restartedState = restartPlan(sharedState, { currentWeeklyHours: 3 }, context);

  function mergeWithLoggingSide(initialState, state) {
    const editedState = applyEdit(initialState, { profile: { restDay: 1 } }, EDIT_DATE);
    const loggingState = logDays(editedState, ['2027-03-09']);
    const states = { localState: loggingState, serverState: loggingState, [restartedSide]: state };
    return mergeStates({ sharedState: initialState, ...states }, '2027-03-10');
  }

  test(`a restart in ${restartedSide} is merged`, () => {
    const state = mergeWithLoggingSide(sharedState, restartedState);

    assert.equal(getLastRestart(state).input.currentWeeklyHours, 3);
  });

  test(`a restart that was undone in ${restartedSide} stays undone`, () => {
    const state = mergeWithLoggingSide(restartedState, undoRestart(restartedState, {}, context));

    assert.equal(getLastRestart(state), null);
  });
}

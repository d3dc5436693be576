// What a profile edit does to skips, easings and moves.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  applyProposal,
  createProposal,
  easeSession,
  limitDayMinutes,
  moveSession,
  skipSession,
  undoAdjustment,
  updateProfile,
} from '../../../src/index.js';
import { listRecords } from '../../../src/records.js';
import { getTestSession, getTestWeeks, listTestSessions } from '../../support/fixtures.js';
import {
  createStartedState,
  listDaySessions,
  MONDAY,
  NO_POOL,
  sumDurationMin,
  WEDNESDAY,
} from './editFixtures.js';
import { createPlanContext, getPlanDate } from '../planQueries.js';

function findSessionId(state, date) {
  return listTestSessions(state, { fromDate: date, toDate: date })[0].id;
}

function findNextSwim(state) {
  return listTestSessions(state, { fromDate: MONDAY.today }).find(({ sport }) => sport === 'swim');
}

/** Returns a state in which the first session of the day after WEDNESDAY is skipped. */
function createSkippedState() {
  const state = createStartedState();
  return skipSession(state, { sessionId: findSessionId(state, getPlanDate(6, 3)) }, WEDNESDAY);
}

test('a skip stays when its session remains', () => {
  const state = createSkippedState();
  assert.equal(updateProfile(state, NO_POOL, WEDNESDAY).adjustments, state.adjustments);
});

test('a skip is deleted with its session', () => {
  const state = updateProfile(createSkippedState(), { restDay: 4 }, WEDNESDAY);
  assert.deepEqual(listRecords(state, 'adjustments'), []);
});

/** Returns a state in which the first session of MONDAY is moved to that week's Sunday. */
function createMovedState() {
  const state = createStartedState();
  const sessionId = findSessionId(state, MONDAY.today);
  return moveSession(state, { sessionId, date: getPlanDate(6, 6) }, MONDAY);
}

test('a move to what is now the rest day is deleted', () => {
  const state = updateProfile(createMovedState(), { restDay: 0 }, MONDAY);
  assert.deepEqual(listRecords(state, 'adjustments'), []);
});

test('a move from a past day to what is now the rest day goes to the day before', () => {
  const state = updateProfile(createMovedState(), { restDay: 0 }, WEDNESDAY);
  assert.equal(getTestSession(state, state.adjustments[0].sessionId).date, getPlanDate(6, 5));
});

test('an edit leaves a session that was moved into a past week unchanged', () => {
  const state = createStartedState();
  const sunday = createPlanContext(5, 6);
  const swim = findNextSwim(state);
  const movedState = moveSession(state, { sessionId: swim.id, date: sunday.today }, sunday);
  const pastRange = { toDate: sunday.today };
  assert.deepEqual(
    getTestWeeks(updateProfile(movedState, NO_POOL, MONDAY), pastRange),
    getTestWeeks(movedState, pastRange),
  );
});

test('an equipment edit applies to a session that was moved from a past day to a later one', () => {
  const state = createStartedState();
  const swim = findNextSwim(state);
  const sunday = createPlanContext(6, 6);
  const movedState = moveSession(state, { sessionId: swim.id, date: sunday.today }, MONDAY);
  assert.equal(
    getTestSession(updateProfile(movedState, NO_POOL, sunday), swim.id).sport,
    'dryland',
  );
});

/** Returns a state in which command was applied to every session of MONDAY. */
function adjustMonday(command, state = createStartedState()) {
  return listDaySessions(state, MONDAY.today).reduce(
    (adjustedState, { id: sessionId }) =>
      command(adjustedState, { sessionId, groupId: 'monday' }, MONDAY),
    state,
  );
}

function listMondayStatuses(state) {
  return [...new Set(listDaySessions(state, MONDAY.today).map(({ status }) => status))];
}

// This restDay puts other sports on MONDAY.
const NEW_LAYOUT = { restDay: 0 };

test('a day that Coach skipped stays skipped after a new restDay', () => {
  const proposedState = createProposal(
    createStartedState(),
    { requestText: 'skip Monday' },
    MONDAY,
  );
  const state = applyProposal(proposedState, { proposalId: proposedState.proposals[0].id }, MONDAY);
  const editedState = updateProfile(state, NEW_LAYOUT, MONDAY);
  assert.notDeepEqual(editedState.adjustments, state.adjustments);
  assert.deepEqual(listMondayStatuses(editedState), ['skipped']);
});

test('a day that was eased as a whole stays eased after a new restDay', () => {
  const state = updateProfile(adjustMonday(easeSession), NEW_LAYOUT, MONDAY);
  assert.deepEqual(listMondayStatuses(state), ['eased']);
});

test('a day that was limited stays limited after a new restDay', () => {
  const state = limitDayMinutes(
    createStartedState(),
    { date: MONDAY.today, maxMinutes: 20 },
    MONDAY,
  );
  const sessions = listDaySessions(updateProfile(state, NEW_LAYOUT, MONDAY), MONDAY.today);
  assert.equal(sumDurationMin({ sessions }), 20);
});

test('a day that is skipped between an edit and its reversal stays skipped', () => {
  const state = adjustMonday(skipSession, updateProfile(createStartedState(), NEW_LAYOUT, MONDAY));
  assert.deepEqual(listMondayStatuses(updateProfile(state, { restDay: 5 }, MONDAY)), ['skipped']);
});

test('a skip that is undone between an edit and its reversal stays undone', () => {
  const editedState = updateProfile(adjustMonday(skipSession), NEW_LAYOUT, MONDAY);
  const [{ id: adjustmentId }] = listRecords(editedState, 'adjustments');
  const state = undoAdjustment(editedState, { adjustmentId }, MONDAY);
  assert.deepEqual(listRecords(updateProfile(state, { restDay: 5 }, MONDAY), 'adjustments'), []);
});

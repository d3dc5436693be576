import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  applyProposal,
  createProposal,
  describeProposal,
  limitDayMinutes,
  moveSession,
  shortenSession,
  undoAdjustment,
  undoProposal,
} from '../../src/index.js';
import { addInjuries, createFixedState, FIXED_STATE } from '../adaptation/fixedPlan.js';
import { createTestContext, getTestSession } from '../support/fixtures.js';

const TUESDAY = createTestContext('2027-03-02');
const MONDAY_SWIM_ID = '2027-03-01:swim';
const TUESDAY_RUN_ID = '2027-03-02:run';
const LONG_RIDE_ID = '2027-03-06:bike';
const LONG_RUN_ID = '2027-03-07:run';

function proposeChange(requestText, state = FIXED_STATE) {
  return createProposal(state, { requestText }, TUESDAY);
}

function applyChange(requestText, state) {
  const pendingState = proposeChange(requestText, state);
  return applyProposal(pendingState, { proposalId: pendingState.proposals[0].id }, TUESDAY);
}

function describeFirstProposal(state) {
  return describeProposal(state, state.proposals[0], TUESDAY);
}

for (const [requestText, sessionId, field, expectedValue] of [
  ['I only have an hour on Saturday', LONG_RIDE_ID, 'durationMin', 60],
  ['cut my long ride to 60 minutes', LONG_RIDE_ID, 'durationMin', 60],
  ['take 20 minutes off my long run', LONG_RUN_ID, 'durationMin', 80],
  ['halve my long run', LONG_RUN_ID, 'durationMin', 50],
  ['skip my next swim', '2027-03-04:swim', 'status', 'skipped'],
  ['switch Saturday and Sunday', LONG_RIDE_ID, 'date', '2027-03-07'],
  ['switch Saturday and Sunday', LONG_RUN_ID, 'date', '2027-03-06'],
  ['move my long run a day later', LONG_RUN_ID, 'date', '2027-03-08'],
  ['I missed yesterday’s swim, move it to today', MONDAY_SWIM_ID, 'date', '2027-03-02'],
]) {
  test(`"${requestText}" sets ${field} of ${sessionId} to ${expectedValue}`, () => {
    assert.equal(getTestSession(applyChange(requestText), sessionId)[field], expectedValue);
  });
}

test('maxMinutes applies to a session that is already shorter', () => {
  const state = shortenSession(FIXED_STATE, { sessionId: LONG_RUN_ID }, TUESDAY);
  const changedState = applyChange('cut my long run to 40 minutes', state);
  assert.equal(getTestSession(changedState, LONG_RUN_ID).durationMin, 40);
});

for (const [requestText, code] of [
  ['move my long run to Sunday', 'nothingToChange'],
  ['cut my long run to 3 hours', 'alreadyWithinMinutes'],
  ['I only have 2 hours today', 'alreadyWithinMinutes'],
  ['I only have 5 minutes today', 'minutesOutOfRange'],
  ['take 2 hours off my long run', 'minutesOutOfRange'],
]) {
  test(`"${requestText}" throws ${code}`, () => {
    assert.throws(() => proposeChange(requestText), { code });
  });
}

test('a second shorter request throws cannotShortenFurther', () => {
  const state = applyChange('shorten my long run');
  assert.throws(() => proposeChange('shorten my long run', state), {
    code: 'cannotShortenFurther',
  });
});

test('a higher day limit shows the session that returns', () => {
  const state = limitDayMinutes(FIXED_STATE, { date: '2027-03-03', maxMinutes: 20 }, TUESDAY);
  const [{ actions }] = proposeChange('I have 2 hours tomorrow', state).proposals;
  assert.ok(actions.some(({ from, to }) => from === 'removed' && to === 'planned'));
});

test('a pending proposal has the warnings of its move', () => {
  const { warnings } = describeFirstProposal(proposeChange('move my long run to Saturday'));
  assert.equal(warnings[0].type, 'besideLongSession');
});

test('a pending proposal lists the session that refuses it', () => {
  const weekPattern = [
    { dayIndex: 1, sport: 'run', templateId: 'run-easy', durationMin: 60 },
    { dayIndex: 1, sport: 'bike', templateId: 'bike-easy', durationMin: 60 },
    { dayIndex: 5, sport: 'bike', templateId: 'bike-long', durationMin: 150, isLong: true },
  ];
  const state = addInjuries(createFixedState({ weekPattern }), { run: 'mild' });
  const { refusals } = describeFirstProposal(proposeChange('make today harder', state));
  assert.deepEqual(
    refusals.map(({ session, error }) => [session.id, error.code]),
    [[TUESDAY_RUN_ID, 'sportInjured']],
  );
});

function createTwiceMovedState() {
  const state = applyChange('move today to Saturday');
  return moveSession(state, { sessionId: TUESDAY_RUN_ID, date: '2027-03-07' }, TUESDAY);
}

test('undoProposal throws when a later move keeps the session from returning', () => {
  const state = createTwiceMovedState();
  assert.throws(() => undoProposal(state, { proposalId: state.proposals[0].id }, TUESDAY), {
    code: 'proposalSuperseded',
  });
});

test('canUndo is false when the session would return to a past date', () => {
  const state = applyChange('move yesterday’s swim to today');
  assert.equal(describeFirstProposal(state).canUndo, false);
});

test('status is superseded when the deleted adjustments did not restore the session', () => {
  const state = createTwiceMovedState();
  const adjustmentId = state.adjustments.find(({ groupId }) => groupId).id;
  const changedState = undoAdjustment(state, { adjustmentId }, TUESDAY);
  assert.equal(describeFirstProposal(changedState).status, 'superseded');
});

test('status is applied before a sync delivers the adjustments', () => {
  const state = { ...applyChange('skip today'), adjustments: [] };
  assert.equal(describeFirstProposal(state).status, 'applied');
});

test('a stored proposal whose requestText is no longer a request keeps its changes', () => {
  const state = proposeChange('skip today');
  const proposal = { ...state.proposals[0], requestText: 'pulling the pin on today' };
  assert.equal(describeProposal(state, proposal, TUESDAY).changes[0].sessionId, TUESDAY_RUN_ID);
});

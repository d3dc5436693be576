import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addTimeOff,
  applyProposal,
  createProposal,
  moveSession,
  skipSession,
  undoAdjustment,
  undoProposal,
} from '../../src/index.js';
import { createTestContext, getTestSession } from '../support/fixtures.js';
import { FIXED_STATE } from './fixedPlan.js';

const CONTEXT = createTestContext();
const RUN_ID = '2027-03-02:run';
// One of Wednesday's two sessions.
const RIDE_ID = '2027-03-03:bike';

function moveToDate(state, sessionId, date) {
  return moveSession(state, { sessionId, date }, CONTEXT);
}

function undoLastChange(state, sessionId, context = CONTEXT) {
  const { adjustmentId } = getTestSession(state, sessionId).reasons.findLast(
    (reason) => reason.adjustmentId,
  );
  return undoAdjustment(state, { adjustmentId }, context);
}

const MOVED_STATE = moveToDate(FIXED_STATE, RIDE_ID, '2027-03-08');
const SKIPPED_STATE = skipSession(FIXED_STATE, { sessionId: RIDE_ID }, CONTEXT);

test('undoAdjustment refuses a move from a date before today', () => {
  assert.throws(() => undoLastChange(MOVED_STATE, RIDE_ID, createTestContext('2027-03-04')), {
    code: 'undoToPast',
    details: { sessionId: RIDE_ID, date: '2027-03-03' },
  });
});

test('undoAdjustment refuses a move from a date that is now time off', () => {
  const period = { startDate: '2027-03-03', endDate: '2027-03-03' };
  const state = addTimeOff(MOVED_STATE, period, CONTEXT);
  assert.throws(() => undoLastChange(state, RIDE_ID), { code: 'undoToDayOff' });
});

for (const [type, state] of Object.entries({ move: MOVED_STATE, skip: SKIPPED_STATE })) {
  test(`undoAdjustment refuses a ${type} from a date that has two other sessions`, () => {
    const fullDayState = moveToDate(state, RUN_ID, '2027-03-03');
    assert.throws(() => undoLastChange(fullDayState, RIDE_ID), { code: 'undoToFullDay' });
  });
}

test('undoAdjustment accepts a skip on a date before today', () => {
  const state = undoLastChange(SKIPPED_STATE, RIDE_ID, createTestContext('2027-03-04'));
  assert.equal(getTestSession(state, RIDE_ID).status, 'planned');
});

test('undoProposal refuses a move from a date before today', () => {
  const proposedState = createProposal(
    FIXED_STATE,
    { requestText: 'move today to Sunday' },
    CONTEXT,
  );
  const input = { proposalId: proposedState.proposals[0].id };
  const state = applyProposal(proposedState, input, CONTEXT);
  assert.throws(() => undoProposal(state, input, createTestContext('2027-03-02')), {
    code: 'undoToPast',
  });
});

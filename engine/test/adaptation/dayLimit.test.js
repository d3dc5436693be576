import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';

import {
  addDays,
  getDay,
  limitDayMinutes,
  removeDayLimit,
  skipSession,
  undoAdjustment,
  updateProfile,
} from '../../src/index.js';
import { createStateFromInput, planInputArbitrary } from '../support/arbitraries.js';
import { createTestContext, createTestState, getTestSession } from '../support/fixtures.js';
import { FIXED_STATE, flattenSteps, listReasonTexts, logOnDate } from './fixedPlan.js';

const CONTEXT = createTestContext();
const TUESDAY = '2027-03-02';
const WEDNESDAY = '2027-03-03';
const THURSDAY = '2027-03-04';
const RUN_ID = `${TUESDAY}:run`;

function limitDay(state, date, maxMinutes, options) {
  return limitDayMinutes(state, { date, maxMinutes, ...options }, CONTEXT);
}

function listDurations(state, date) {
  const { sessions } = getDay(state, { date }, CONTEXT);
  return sessions.map(({ sport, durationMin }) => `${sport} ${durationMin}`);
}

test('limitDayMinutes shortens a session to maxMinutes, with a reason', () => {
  const session = getTestSession(limitDay(FIXED_STATE, TUESDAY, 45), RUN_ID);
  assert.deepEqual(listReasonTexts(session), ['45 min, was 60: you only have 45 minutes']);
});

test('a limited session keeps its hardMin while easy minutes remain', () => {
  const session = getTestSession(limitDay(FIXED_STATE, TUESDAY, 40), RUN_ID);
  assert.equal(session.hardMin, getTestSession(FIXED_STATE, RUN_ID).hardMin);
});

test('a limited session keeps its steps once it is logged', () => {
  const state = limitDay(FIXED_STATE, TUESDAY, 40);
  const loggedSession = getTestSession(logOnDate(state, RUN_ID), RUN_ID);
  assert.deepEqual(loggedSession.steps, getTestSession(state, RUN_ID).steps);
});

// Wednesday has an easy ride of 60 and strength of 40; Thursday an easy swim of 40, a hard ride of 60.
for (const [date, maxMinutes, expectedDurations] of [
  [WEDNESDAY, 100, ['bike 60', 'strength 40']],
  [WEDNESDAY, 60, ['bike 40', 'strength 20']],
  [WEDNESDAY, 30, ['bike 30']],
  [THURSDAY, 45, ['bike 45']],
]) {
  test(`maxMinutes ${maxMinutes} on ${date} gives ${expectedDurations.join(' and ')}`, () => {
    assert.deepEqual(
      listDurations(limitDay(FIXED_STATE, date, maxMinutes), date),
      expectedDurations,
    );
  });
}

test('a skipped session takes none of maxMinutes', () => {
  const state = skipSession(FIXED_STATE, { sessionId: `${WEDNESDAY}:bike` }, CONTEXT);
  assert.equal(listDurations(limitDay(state, WEDNESDAY, 30), WEDNESDAY)[1], 'strength 30');
});

test('logging one session of a limited day leaves the durationMin of the other', () => {
  const state = logOnDate(limitDay(FIXED_STATE, WEDNESDAY, 60), `${WEDNESDAY}:bike`);
  assert.deepEqual(listDurations(state, WEDNESDAY), ['bike 40', 'strength 20']);
});

test('isRemainingTime adds the finished minutes to maxMinutes', () => {
  const loggedState = logOnDate(FIXED_STATE, `${WEDNESDAY}:bike`);
  const state = limitDay(loggedState, WEDNESDAY, 30, { isRemainingTime: true });
  assert.deepEqual(listDurations(state, WEDNESDAY), ['bike 60', 'strength 30']);
});

const TWO_LIMITS_STATE = limitDay(limitDay(FIXED_STATE, TUESDAY, 30), TUESDAY, 45);

test('the latest limit of a date applies', () => {
  assert.deepEqual(listDurations(TWO_LIMITS_STATE, TUESDAY), ['run 45']);
});

test('undoAdjustment of the latest limit restores the earlier one', () => {
  const [{ adjustmentId }] = getTestSession(TWO_LIMITS_STATE, RUN_ID).reasons;
  const state = undoAdjustment(TWO_LIMITS_STATE, { adjustmentId }, CONTEXT);
  assert.deepEqual(listDurations(state, TUESDAY), ['run 30']);
});

test('removeDayLimit deletes every limit of date', () => {
  const state = removeDayLimit(TWO_LIMITS_STATE, { date: TUESDAY }, CONTEXT);
  assert.deepEqual(listDurations(state, TUESDAY), ['run 60']);
});

test('a repeated limitDayMinutes returns the same state', () => {
  assert.equal(limitDay(TWO_LIMITS_STATE, TUESDAY, 45), TWO_LIMITS_STATE);
});

test('limitDayMinutes refuses a date before today', () => {
  assert.throws(() => limitDay(FIXED_STATE, '2027-02-28', 30), { code: 'dayLimitInPast' });
});

test('a limit applies to the session that updateProfile puts on its date', () => {
  const state = updateProfile(limitDay(createTestState(), TUESDAY, 20), { longDay: 2 }, CONTEXT);
  assert.deepEqual(listDurations(state, TUESDAY), ['bike 20']);
});

test('the steps of a limited day last at most maxMinutes, and at least 15 for each session', () => {
  const property = fc.property(
    planInputArbitrary,
    fc.nat(40),
    fc.integer({ min: 15, max: 120 }),
    (planInput, dayOffset, maxMinutes) => {
      const context = createTestContext(planInput.today);
      const date = addDays(planInput.today, dayOffset);
      const state = limitDayMinutes(createStateFromInput(planInput), { date, maxMinutes }, context);
      const durationsSec = getDay(state, { date }, context).sessions.map(({ steps }) =>
        sumBy(flattenSteps(steps), 'durationSec'),
      );
      assert.ok(sumBy(durationsSec) <= maxMinutes * 60, `durationsSec is ${durationsSec}`);
      assert.ok(Math.min(...durationsSec) >= 15 * 60, `durationsSec is ${durationsSec}`);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 150 });
});

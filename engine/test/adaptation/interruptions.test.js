import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addEquipmentOutage,
  addInjury,
  addTimeOff,
  addTrip,
  deleteInjury,
  deletePeriod,
  endPeriod,
  listInterruptions,
  restoreInjury,
  restorePeriod,
  updateInjury,
  updatePeriod,
} from '../../src/index.js';
import { createTestContext, getTestSession, getTestWeeks } from '../support/fixtures.js';
import { FIXED_STATE } from './fixedPlan.js';

const TODAY = '2027-03-03';
const CONTEXT = createTestContext(TODAY);
const PAST_DATES = { startDate: '2027-03-01', endDate: '2027-03-02' };
const WEEK_DATES = { startDate: '2027-03-01', endDate: '2027-03-07' };
const TRIP = { ...WEEK_DATES, missingEquipment: ['pool', 'gym'] };
const INJURY = { sport: 'run', severity: 'severe', startDate: '2027-03-01' };

const TIME_OFF_STATE = addTimeOff(FIXED_STATE, PAST_DATES, CONTEXT);
const TRIP_STATE = addTrip(FIXED_STATE, TRIP, CONTEXT);
const INJURED_STATE = addInjury(FIXED_STATE, INJURY, CONTEXT);
const INJURY_ID = INJURED_STATE.injuries[0].id;

function getOnlyInterruption(state) {
  const interruptions = Object.values(listInterruptions(state, CONTEXT)).flat();
  assert.equal(interruptions.length, 1);
  return interruptions[0];
}

function runPeriodCommand(command, state, changes) {
  return command(state, { adjustmentId: getOnlyInterruption(state).id, ...changes }, CONTEXT);
}

test('addTimeOff defaults cause to break', () => {
  assert.equal(getOnlyInterruption(TIME_OFF_STATE).cause, 'break');
});

test('listInterruptions lists a period as current on its endDate', () => {
  const { current } = listInterruptions(TIME_OFF_STATE, createTestContext(PAST_DATES.endDate));
  assert.equal(current.length, 1);
});

test('listInterruptions lists past items latest first', () => {
  const injury = { ...INJURY, startDate: '2027-03-02', resolvedDate: TODAY };
  const state = addInjury(TIME_OFF_STATE, injury, CONTEXT);
  const { past } = listInterruptions(state, createTestContext('2027-03-04'));
  assert.deepEqual(
    past.map(({ type }) => type),
    ['injury', 'timeOff'],
  );
});

test('listInterruptions lists an injury as current on its resolvedDate', () => {
  const state = addInjury(FIXED_STATE, { ...INJURY, resolvedDate: TODAY }, CONTEXT);
  assert.equal(listInterruptions(state, CONTEXT).current.length, 1);
});

test('updatePeriod changes the cause of past time off', () => {
  const state = runPeriodCommand(updatePeriod, TIME_OFF_STATE, { cause: 'illness' });
  assert.equal(getOnlyInterruption(state).cause, 'illness');
});

test('updatePeriod restores a session that is outside the new dates', () => {
  const state = runPeriodCommand(updatePeriod, TIME_OFF_STATE, { endDate: '2027-03-01' });
  assert.equal(getTestSession(state, '2027-03-02:run').status, 'planned');
});

test('updatePeriod refuses a startDate after the stored endDate', () => {
  assert.throws(() => runPeriodCommand(updatePeriod, TIME_OFF_STATE, { startDate: TODAY }), {
    code: 'periodEndsBeforeStart',
  });
});

test('addTrip gives the weeks of one outage for each of missingEquipment', () => {
  const expectedState = TRIP.missingEquipment.reduce(
    (state, equipment) => addEquipmentOutage(state, { ...WEEK_DATES, equipment }, CONTEXT),
    FIXED_STATE,
  );
  assert.deepEqual(getTestWeeks(TRIP_STATE), getTestWeeks(expectedState));
});

test('a repeated addTrip returns the same state', () => {
  assert.equal(addTrip(TRIP_STATE, TRIP, CONTEXT), TRIP_STATE);
});

test('addTrip refuses an empty missingEquipment', () => {
  assert.throws(() => addTrip(FIXED_STATE, { ...TRIP, missingEquipment: [] }, CONTEXT), {
    details: { field: 'missingEquipment' },
  });
});

test('updatePeriod replaces the missingEquipment of a trip', () => {
  const state = runPeriodCommand(updatePeriod, TRIP_STATE, { missingEquipment: ['bike', 'gym'] });
  assert.deepEqual(getOnlyInterruption(state).missingEquipment, ['bike', 'gym']);
});

test('updatePeriod adds equipment to an outage that has no groupId', () => {
  const poolState = addEquipmentOutage(FIXED_STATE, { ...WEEK_DATES, equipment: 'pool' }, CONTEXT);
  const state = runPeriodCommand(updatePeriod, poolState, { missingEquipment: ['pool', 'gym'] });
  assert.deepEqual(getOnlyInterruption(state).missingEquipment, ['pool', 'gym']);
});

test('endPeriod ends every outage of a trip', () => {
  const { adjustments } = runPeriodCommand(endPeriod, TRIP_STATE);
  assert.deepEqual(
    adjustments.map(({ endDate }) => endDate),
    ['2027-03-02', '2027-03-02'],
  );
});

test('deletePeriod deletes every outage of a trip', () => {
  const state = runPeriodCommand(deletePeriod, TRIP_STATE);
  assert.deepEqual(getTestWeeks(state), getTestWeeks(FIXED_STATE));
});

test('restorePeriod restores a trip without the outage that updatePeriod removed', () => {
  const updatedState = runPeriodCommand(updatePeriod, TRIP_STATE, { missingEquipment: ['gym'] });
  const trip = getOnlyInterruption(updatedState);
  const state = restorePeriod(runPeriodCommand(deletePeriod, updatedState), trip, CONTEXT);
  assert.deepEqual(getOnlyInterruption(state), trip);
});

test('addInjury applies from a startDate in the past', () => {
  assert.equal(getTestSession(INJURED_STATE, '2027-03-02:run', TODAY), undefined);
});

test('addInjury stores the recurrence of a resolved injury', () => {
  const resolvedState = addInjury(FIXED_STATE, { ...INJURY, resolvedDate: '2027-03-02' }, CONTEXT);
  const state = addInjury(resolvedState, { ...INJURY, startDate: TODAY }, CONTEXT);
  assert.equal(state.injuries.length, 2);
});

test('updateInjury applies a new severity from startDate', () => {
  const state = updateInjury(INJURED_STATE, { injuryId: INJURY_ID, severity: 'mild' }, CONTEXT);
  assert.equal(getTestSession(state, '2027-03-02:run').durationMin, 42);
});

for (const [code, changes] of [
  ['injuryInFuture', { startDate: '2027-03-04' }],
  ['injuryInFuture', { resolvedDate: '2027-03-04' }],
  ['injuryResolvedBeforeStart', { resolvedDate: '2027-02-28' }],
]) {
  test(`updateInjury refuses ${JSON.stringify(changes)} with ${code}`, () => {
    const input = { injuryId: INJURY_ID, ...changes };
    assert.throws(() => updateInjury(INJURED_STATE, input, CONTEXT), { code });
  });
}

test('restoreInjury undoes deleteInjury', () => {
  const input = { injuryId: INJURY_ID };
  const state = restoreInjury(deleteInjury(INJURED_STATE, input, CONTEXT), input, CONTEXT);
  assert.deepEqual(getTestWeeks(state), getTestWeeks(INJURED_STATE));
});

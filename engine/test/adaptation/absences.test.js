// Time off and equipment outages.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addEquipmentOutage,
  addTimeOff,
  endPeriod,
  moveSession,
  updateProfile,
} from '../../src/index.js';
import {
  createTestContext,
  getTestSession,
  getTestWeeks,
  listTestSessions,
} from '../support/fixtures.js';
import {
  createFixedState,
  FIXED_STATE,
  listReasonTexts,
  logOnDate,
  summarizeSession,
} from './fixedPlan.js';

function addTimeOffDates(state, startDate, endDate) {
  return addTimeOff(state, { startDate, endDate }, createTestContext());
}

function addOutageDates(state, equipment, startDate, endDate) {
  return addEquipmentOutage(state, { equipment, startDate, endDate }, createTestContext());
}

const TIME_OFF_STATE = addTimeOffDates(FIXED_STATE, '2027-03-02', '2027-03-04');
const TIME_OFF_INPUT = { adjustmentId: TIME_OFF_STATE.adjustments[0].id };
const CLOSED_POOL_STATE = addOutageDates(FIXED_STATE, 'pool', '2027-03-01', '2027-03-21');

test('time off removes the sessions from startDate to endDate inclusive', () => {
  const dates = getTestWeeks(TIME_OFF_STATE)[0].sessions.map(({ date }) => date);
  assert.deepEqual(dates, ['2027-03-01', '2027-03-06', '2027-03-07']);
});

test('a session that time off removed is listed with its reason', () => {
  const [removedSession] = getTestWeeks(TIME_OFF_STATE)[0].removedSessions;
  assert.deepEqual(listReasonTexts(removedSession), ['Time off until 4 March']);
});

test('backdated time off keeps finished sessions', () => {
  const loggedState = logOnDate(FIXED_STATE, '2027-03-02:run');
  const state = addTimeOffDates(loggedState, '2027-03-01', '2027-03-04');
  assert.equal(getTestSession(state, '2027-03-02:run').status, 'done');
});

test('dryland in a pool outage has reasons with the replaced title and the endDate', () => {
  assert.deepEqual(listReasonTexts(getTestSession(CLOSED_POOL_STATE, '2027-03-01:swim')), [
    'Replaces Threshold 100s: you have no pool',
    '30 min, was 45: no pool until 21 March',
  ]);
});

test('no dryland template follows itself during an outage', () => {
  const weekPattern = [0, 2, 3].map((dayIndex) => {
    return { dayIndex, sport: 'swim', templateId: 'swim-easy', durationMin: 40 };
  });
  const state = addOutageDates(
    createFixedState({ weekPattern }),
    'pool',
    '2027-03-01',
    '2027-03-21',
  );
  const templateIds = listTestSessions(state, { toDate: '2027-03-21' }).map(
    (swim) => swim.templateId,
  );
  assert.ok(templateIds.every((templateId, index) => templateId !== templateIds[index - 1]));
});

test('moving a swim out of an outage leaves the other substitutes unchanged', () => {
  const weekPattern = [{ dayIndex: 0, sport: 'swim', templateId: 'swim-easy', durationMin: 40 }];
  const state = addOutageDates(
    createFixedState({ weekPattern }),
    'pool',
    '2027-03-08',
    '2027-04-04',
  );
  const input = { sessionId: '2027-03-08:swim', date: '2027-03-07' };
  const range = { fromDate: '2027-03-09', toDate: '2027-04-04' };
  assert.deepEqual(
    listTestSessions(moveSession(state, input, createTestContext()), range),
    listTestSessions(state, range),
  );
});

const NO_BIKE_STATE = addOutageDates(FIXED_STATE, 'bike', '2027-03-01', '2027-03-21');

test('a bike outage moves rides to the trainer', () => {
  const session = getTestSession(NO_BIKE_STATE, '2027-03-03:bike');
  assert.equal(session.title, 'Trainer: Easy ride');
  assert.equal(listReasonTexts(session).at(-1), 'No bike until 21 March');
});

test('riding the trainer is no absence from cycling', () => {
  assert.equal(summarizeSession(NO_BIKE_STATE, '2027-03-25:bike'), 'bike 60 hard');
});

test('an outage of the only bike is an absence from cycling', () => {
  const bikeOnlyState = createFixedState({ equipment: { trainer: false, gym: false } });
  const state = addOutageDates(bikeOnlyState, 'bike', '2027-03-01', '2027-03-07');
  assert.equal(summarizeSession(state, '2027-03-06:bike'), 'strength 40 easy');
  assert.equal(summarizeSession(state, '2027-03-11:bike'), 'bike 45 easy');
});

test('a finished trainer ride keeps its title when the athlete gets a bike that day', () => {
  const trainerState = createFixedState({ equipment: { bike: false } });
  const loggedState = logOnDate(trainerState, '2027-03-03:bike');
  const context = createTestContext('2027-03-03', '20:00');
  const state = updateProfile(loggedState, { equipment: { bike: true } }, context);
  assert.equal(getTestSession(state, '2027-03-03:bike').title, 'Trainer: Easy ride');
});

test('endPeriod restores the sessions from today and leaves earlier ones removed', () => {
  const state = endPeriod(TIME_OFF_STATE, TIME_OFF_INPUT, createTestContext('2027-03-03'));
  assert.equal(summarizeSession(state, '2027-03-02:run'), 'removed');
  assert.equal(summarizeSession(state, '2027-03-03:bike'), 'bike 60 easy');
});

test('endPeriod deletes a period that starts today', () => {
  const state = endPeriod(TIME_OFF_STATE, TIME_OFF_INPUT, createTestContext('2027-03-02'));
  assert.deepEqual(getTestWeeks(state), getTestWeeks(FIXED_STATE));
});

test('endPeriod does not lengthen a period that is over', () => {
  const state = endPeriod(TIME_OFF_STATE, TIME_OFF_INPUT, createTestContext('2027-03-09'));
  assert.equal(state, TIME_OFF_STATE);
});

test('adding the same time off twice stores one', () => {
  assert.equal(addTimeOffDates(TIME_OFF_STATE, '2027-03-02', '2027-03-04'), TIME_OFF_STATE);
});

const REFUSED_END_DATES = {
  '2027-03-01': 'periodEndsBeforeStart',
  '2028-03-01': 'periodTooLong',
  '2027-04-31': 'invalidInput',
};

for (const [endDate, code] of Object.entries(REFUSED_END_DATES)) {
  test(`time off from 2027-03-02 to ${endDate} is refused with ${code}`, () => {
    assert.throws(() => addTimeOffDates(FIXED_STATE, '2027-03-02', endDate), { code });
  });
}

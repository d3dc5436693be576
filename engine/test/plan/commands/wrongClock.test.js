// What remains once a wrong context.today is corrected.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  extendPlan,
  getThresholds,
  logSession,
  restartPlan,
  startPlanToday,
  updateProfile,
  updateRace,
} from '../../../src/index.js';
import { createTestContext, createTestState, listTestSessions } from '../../support/fixtures.js';
import { createPlanContext, createRace, getPlanDate } from '../planQueries.js';
import { createStartedState, getPlanContent, logBaseline, WEDNESDAY } from './editFixtures.js';

const STATE = createStartedState();
const AFTER_RACE = createPlanContext(30);
const STATE_OF_2031 = createTestState({
  today: getPlanDate(209),
  race: createRace('olympic', 224),
});
const YEAR_2099 = createTestContext('2099-01-01');

for (const distance of ['olympic', 'fitness']) {
  test(`extendPlan removes the weeks that a later date added to a ${distance} plan`, () => {
    const state = extendPlan(createStartedState({ race: { distance } }), WEDNESDAY);
    const correctedState = extendPlan(extendPlan(state, AFTER_RACE), WEDNESDAY);
    assert.deepEqual(getPlanContent(correctedState), getPlanContent(state));
  });
}

test('an edit after a launch on a date past race day gives the plan of the edit alone', () => {
  const editState = (state) => getPlanContent(updateProfile(state, { restDay: 1 }, WEDNESDAY));
  assert.deepEqual(editState(extendPlan(STATE, AFTER_RACE)), editState(STATE));
});

test('extendPlan repairs a stored preparationStartIndex that is past an upcoming race', () => {
  const { plan } = extendPlan(STATE, AFTER_RACE);
  const state = { ...STATE, plan: { ...plan, preparationStartIndex: 18 } };
  assert.deepEqual(getPlanContent(extendPlan(state, WEDNESDAY)), getPlanContent(STATE));
});

test('an edit under a later date applies from the corrected date', () => {
  const state = extendPlan(updateProfile(STATE, { restDay: 1 }, AFTER_RACE), WEDNESDAY);
  assert.deepEqual(
    getPlanContent(state),
    getPlanContent(updateProfile(STATE, { restDay: 1 }, WEDNESDAY)),
  );
});

test('a restart under a later date is dropped', () => {
  const state = extendPlan(restartPlan(STATE, { currentWeeklyHours: 2 }, AFTER_RACE), WEDNESDAY);
  assert.deepEqual(getPlanContent(state), getPlanContent(STATE));
});

test('a race over 52 weeks from the corrected date is dropped', () => {
  const state = extendPlan(updateRace(STATE, createRace('half', 70), AFTER_RACE), WEDNESDAY);
  assert.equal(state.race.date, STATE.race.date);
});

test('a test overrides a threshold that was entered under a later date', () => {
  const session = listTestSessions(STATE).find(({ testSport }) => testSport === 'bike');
  const enteredState = updateProfile(logBaseline(STATE, session.date), { ftpW: 300 }, YEAR_2099);
  const correctedState = extendPlan(enteredState, createTestContext(session.date));
  const input = { sessionId: session.id, actualDurationMin: 60, testResult: { avgPowerW: 240 } };
  const state = logSession(correctedState, input, createTestContext(session.date, '18:00'));
  assert.equal(getThresholds(state).ftpW, 228);
});

test('extendPlan adds no week on a date in 2099', () => {
  assert.equal(extendPlan(STATE, YEAR_2099), STATE);
});

test('a plan edit is refused on a date in 2099', () => {
  assert.throws(() => updateProfile(STATE, { restDay: 1 }, YEAR_2099), { code: 'dateImplausible' });
});

test('extendPlan changes nothing on a date before two logged days', () => {
  const state = updateProfile(logBaseline(STATE, WEDNESDAY.today), { restDay: 1 }, WEDNESDAY);
  assert.equal(extendPlan(state, createPlanContext(2)), state);
});

test('extendPlan keeps an edit that is dated tomorrow', () => {
  const state = updateProfile(STATE, { restDay: 1 }, createPlanContext(6, 3));
  assert.equal(extendPlan(state, WEDNESDAY), state);
});

test('an edit starts a plan today when it was built under a later date and has no log', () => {
  const state = createTestState({ today: WEDNESDAY.today });
  assert.deepEqual(
    updateProfile(state, { restDay: 1 }, createPlanContext(1)).plan.weeks,
    createTestState({ profile: { restDay: 1 } }).plan.weeks,
  );
});

test('an edit is refused when the plan starts years after today', () => {
  assert.throws(() => updateRace(STATE_OF_2031, createRace('olympic', 16), createPlanContext(1)), {
    code: 'dateImplausible',
  });
});

test('startPlanToday gives the weeks of a plan that is built today', () => {
  const state = startPlanToday(
    createTestState({ today: WEDNESDAY.today }),
    {},
    createPlanContext(1),
  );
  assert.deepEqual(state.plan.weeks, createTestState().plan.weeks);
});

test('startPlanToday moves a race that is over 52 weeks ahead as far as startDate', () => {
  assert.equal(
    startPlanToday(STATE_OF_2031, {}, createPlanContext(1)).race.date,
    getPlanDate(16, 6),
  );
});

test('startPlanToday is refused from startDate on', () => {
  assert.throws(() => startPlanToday(STATE, {}, createPlanContext(1)), {
    code: 'planAlreadyStarted',
  });
});

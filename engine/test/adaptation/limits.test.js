// The limits on length and level outside a return.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addUnplannedLog, moveSession } from '../../src/index.js';
import { getWorkout } from '../../src/workouts/workoutCache.js';
import { assertAtMost } from '../plan/rules/assertions.js';
import {
  createTestContext,
  createTestState,
  getLongestStepM,
  getTestSession,
  listTestSessions,
} from '../support/fixtures.js';
import {
  addInjuries,
  createFixedState,
  listReasonTexts,
  logUntil,
  summarizeSession,
} from './fixedPlan.js';

const LONG_RUN = {
  dayIndex: 6,
  sport: 'run',
  templateId: 'run-long',
  durationMin: 95,
  isLong: true,
};
const STATE = createFixedState({ weekPattern: [LONG_RUN] });

// By this date, the training that is assumed before the plan is over 30 days old.
const TODAY = '2027-04-04';
const RUN_ID = `${TODAY}:run`;

function logFourRuns(fields, state = STATE) {
  return logUntil(state, '2027-03-28', () => fields);
}

/** Returns state with changes made to the baseline session with RUN_ID. */
function updateBaselineRun(state, changes) {
  const weeks = state.plan.weeks.map((week) => ({
    ...week,
    sessions: week.sessions.map((run) => (run.id === RUN_ID ? { ...run, ...changes } : run)),
  }));
  return { ...state, plan: { ...state.plan, weeks } };
}

const SHORT_RUN_STATE = logFourRuns({ actualDurationMin: 45 });

test('a limited run names the longest run of the last 30 days', () => {
  assert.deepEqual(listReasonTexts(getTestSession(SHORT_RUN_STATE, RUN_ID, TODAY)), [
    '50 min, was 95: your longest run in the last month is 45 min',
  ]);
});

test('each run from today on counts as done for the next', () => {
  const runs = listTestSessions(SHORT_RUN_STATE, { fromDate: TODAY, toDate: '2027-04-18' }, TODAY);
  assert.deepEqual(
    runs.map((run) => run.durationMin),
    [50, 55, 60],
  );
});

// [fields of each log of a 95-minute run, expected durationMin]
const HISTORY_CASES = [
  [{ actualDurationMin: 86 }, 95],
  [{ actualDurationMin: 85 }, 90],
  [{ feel: 5 }, 80],
  [{ rough: true }, 80],
  [{ actualDurationMin: 5 }, 20],
];

for (const [fields, expectedMin] of HISTORY_CASES) {
  test(`logs with ${JSON.stringify(fields)} allow ${expectedMin} minutes`, () => {
    assert.equal(getTestSession(logFourRuns(fields), RUN_ID, TODAY).durationMin, expectedMin);
  });
}

test('an unplanned log raises the limit', () => {
  const input = { date: '2027-03-30', sport: 'run', actualDurationMin: 70 };
  const state = addUnplannedLog(SHORT_RUN_STATE, input, createTestContext(TODAY));
  assert.equal(getTestSession(state, RUN_ID, TODAY).durationMin, 75);
});

test('a rough day eases the limited duration', () => {
  const input = { date: '2027-04-03', sport: 'bike', actualDurationMin: 30, rough: true };
  const state = addUnplannedLog(SHORT_RUN_STATE, input, createTestContext(TODAY));
  assert.equal(getTestSession(state, RUN_ID, TODAY).durationMin, 38);
});

/** Adds a 60-minute Tuesday run, logs each run with getFields(run), and returns the next Tuesday's. */
function getShorterRun(getFields, runFields = {}) {
  const run = { dayIndex: 1, sport: 'run', templateId: 'run-easy', durationMin: 60, ...runFields };
  const state = logUntil(createFixedState({ weekPattern: [run, LONG_RUN] }), TODAY, getFields);
  return getTestSession(state, '2027-04-06:run', TODAY);
}

function createDurationGetter(longMin, shortMin) {
  return ({ isLong }) => ({ actualDurationMin: isLong ? longMin : shortMin });
}

test('a shorter run stays in proportion to the limited long run', () => {
  assert.equal(getShorterRun(createDurationGetter(40, 15)).durationMin, 30);
});

test('a limit of over 90% of the long run shortens no other run', () => {
  assert.equal(getShorterRun(createDurationGetter(80, 15)).durationMin, 60);
});

test('outside a return, no shorter run is limited below 20 minutes', () => {
  assert.equal(getShorterRun(createDurationGetter(30, 10), { durationMin: 30 }).durationMin, 20);
});

test('a rough log lowers no limit on the three days that it eases', () => {
  const getFields = ({ id }) =>
    id === RUN_ID ? { actualDurationMin: 60, rough: true } : { actualDurationMin: 25 };
  // 60 minutes allow 65 of the long run's 95, so 40 of this run's 60, and 75% of that is 30.
  assert.equal(getShorterRun(getFields).durationMin, 30);
});

test('a strength block that would exceed the limit is omitted', () => {
  const state = updateBaselineRun(SHORT_RUN_STATE, { hasStrengthBlock: true });
  const { title, durationMin } = getTestSession(state, RUN_ID, TODAY);
  assert.deepEqual([title, durationMin], ['Long run', 50]);
});

test('a strength block within the limit follows the limited run', () => {
  const runFields = { durationMin: 70, hasStrengthBlock: true };
  const { title, durationMin } = getShorterRun(createDurationGetter(40, 15), runFields);
  assert.deepEqual([title, durationMin], ['Easy run + strength', 40]);
});

test('a moderate injury replaces the limited minutes, and the ride is not limited again', () => {
  const state = addInjuries(SHORT_RUN_STATE, { run: 'moderate' }, TODAY);
  assert.equal(summarizeSession(state, '2027-04-18:run', TODAY), 'bike 60 easy');
});

test('a rise of the baseline by more than a step is no limit', () => {
  const state = updateBaselineRun(logFourRuns({}), { durationMin: 130, level: 5 });
  assert.deepEqual(getTestSession(state, RUN_ID, TODAY).reasons, []);
});

test('a rise of the baseline is no limit after a move to the next day', () => {
  const risingState = updateBaselineRun(logFourRuns({}), { durationMin: 130 });
  const input = { sessionId: RUN_ID, date: '2027-04-05' };
  const state = moveSession(risingState, input, createTestContext(TODAY));
  assert.equal(getTestSession(state, RUN_ID, TODAY).durationMin, 130);
});

test('a limited run with another template has no more hardMin than the baseline', () => {
  const fields = { templateId: 'run-long-sprint', durationMin: 70, level: 1 };
  const state = updateBaselineRun(logFourRuns({ actualDurationMin: 40 }), fields);
  assertAtMost(getTestSession(state, RUN_ID, TODAY).hardMin, getWorkout(fields).hardMin);
});

test('a level is at most one above the highest completed', () => {
  const state = createFixedState({ weekPattern: [{ ...LONG_RUN, templateId: 'run-long-half' }] });
  const weeks = state.plan.weeks.map((week) => ({
    ...week,
    sessions: week.sessions.map((run) => ({ ...run, level: Math.min(9, week.index) })),
  }));
  const ratedState = logFourRuns({ feel: 5 }, { ...state, plan: { ...state.plan, weeks } });
  assert.equal(getTestSession(ratedState, RUN_ID, TODAY).prescription.level, 2);
});

test('a session with an unknown templateId is limited and keeps that id', () => {
  const state = updateBaselineRun(SHORT_RUN_STATE, { templateId: 'run-from-a-newer-app' });
  const { durationMin, templateId } = getTestSession(state, RUN_ID, TODAY);
  assert.deepEqual([durationMin, templateId], [50, 'run-from-a-newer-app']);
});

/** Returns the sessions of sport that a beginner with no log sees from week 11 on. */
function listBeginnerSessions(sport) {
  const state = createTestState({
    race: { distance: 'sprint', date: '2027-08-15' },
    profile: { longestSwimM: 0, longestRunMin: 0 },
  });
  const sessions = listTestSessions(state, { fromDate: '2027-05-10' }, '2027-05-10');
  return sessions.filter((session) => session.sport === sport);
}

test('a non-swimmer with no log for ten weeks resumes with single lengths', () => {
  assert.equal(getLongestStepM(listBeginnerSessions('swim')[0]), 25);
});

test('a non-runner with no log for ten weeks takes one run-walk interval a week', () => {
  const longRuns = listBeginnerSessions('run').filter(({ isLong }) => isLong);
  assert.deepEqual(
    longRuns.slice(0, 5).map((run) => run.templateId),
    [1, 2, 3, 4, 6].map((intervalMin) => `run-walk-every-${intervalMin}`),
  );
});

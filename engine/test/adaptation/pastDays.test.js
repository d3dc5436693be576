// Nothing that the athlete does today changes how an earlier day was prescribed.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';
import pick from 'lodash/pick.js';

import {
  acceptReplan,
  addDays,
  resolveInjury,
  restartPlan,
  skipSession,
  undoAdjustment,
} from '../../src/index.js';
import { PROPERTY_SEED } from '../support/arbitraries.js';
import { createTestContext, createTestState, listTestSessions } from '../support/fixtures.js';
import { addInjuries, createFixedState, summarizeSession } from './fixedPlan.js';
import {
  createScenario,
  createStepArbitrary,
  runStep,
  scenarioInputArbitrary,
} from './scenarios.js';

const BRICK_ID = '2027-03-06:bike';
const SUNDAY = '2027-03-07';

// The week is 80% easy only with Sunday's long run.
const STATE = createFixedState({
  weekPattern: [
    { dayIndex: 5, sport: 'bike', templateId: 'brick-olympic', durationMin: 90, level: 9 },
    { dayIndex: 6, sport: 'run', templateId: 'run-long', durationMin: 120, isLong: true },
  ],
});

function skipLongRun(date) {
  return skipSession(STATE, { sessionId: `${SUNDAY}:run` }, createTestContext(date, '12:00'));
}

test("skipping the long run on Sunday leaves Saturday's unlogged brick hard", () => {
  assert.equal(summarizeSession(skipLongRun(SUNDAY), BRICK_ID, SUNDAY), 'brick 90 hard');
});

test("skipping the long run on Thursday makes Saturday's brick easy, on Sunday too", () => {
  const summaries = ['2027-03-04', SUNDAY].map((today) =>
    summarizeSession(skipLongRun('2027-03-04'), BRICK_ID, today),
  );
  assert.deepEqual(summaries, ['brick 90 easy', 'brick 90 easy']);
});

test("undoing Thursday's skip on Sunday leaves Saturday's unlogged brick easy", () => {
  const skippedState = skipLongRun('2027-03-04');
  const state = undoAdjustment(
    skippedState,
    { adjustmentId: skippedState.adjustments[0].id },
    createTestContext(SUNDAY, '12:00'),
  );
  assert.equal(summarizeSession(state, BRICK_ID, SUNDAY), 'brick 90 easy');
});

test("a severe run injury from Sunday leaves Saturday's unlogged brick hard", () => {
  assert.equal(
    summarizeSession(addInjuries(STATE, { run: 'severe' }, SUNDAY), BRICK_ID, SUNDAY),
    'brick 90 hard',
  );
});

test("resolving a run injury on Sunday leaves Saturday's unlogged ride easy", () => {
  const injuredState = addInjuries(STATE, { run: 'severe' }, '2027-03-05');
  const state = resolveInjury(
    injuredState,
    { injuryId: injuredState.injuries[0].id },
    createTestContext(SUNDAY),
  );
  assert.equal(summarizeSession(state, BRICK_ID, SUNDAY), 'bike 75 easy');
});

test('a missed test stays hard when the 80% rule had eased an earlier missed session instead', () => {
  const weekPattern = [
    { dayIndex: 0, sport: 'bike', templateId: 'bike-threshold-repeats', durationMin: 60 },
    { dayIndex: 2, sport: 'run', templateId: 'run-test', durationMin: 50 },
    { dayIndex: 6, sport: 'run', templateId: 'run-long', durationMin: 50, isLong: true },
  ];
  const state = createFixedState({ weekPattern });
  assert.deepEqual(
    ['2027-03-01:bike', '2027-03-03:run'].map((id) => summarizeSession(state, id, SUNDAY)),
    ['bike 60 easy', 'run 50 hard'],
  );
});

test('acceptReplan in the middle of a week leaves the durations of its limited earlier days', () => {
  const state = createTestState({ race: { distance: 'half', date: '2027-08-15' } });
  const today = '2027-05-13';
  const listDurations = (someState) =>
    listTestSessions(someState, { toDate: '2027-05-12' }, today).map(
      (session) => session.durationMin,
    );
  assert.deepEqual(
    listDurations(acceptReplan(state, {}, createTestContext(today))),
    listDurations(state),
  );
});

const PRESENT_COMMAND_NAMES = [
  'addUnplannedLog',
  'skipSession',
  'easeSession',
  'hardenSession',
  'shortenSession',
  'moveSession',
  'addInjury',
  'resolveInjury',
  'updateProfile',
  'updateRace',
];

test('after random commands, neither the passing of days nor a new command changes an earlier day', () => {
  const stepArbitrary = createStepArbitrary(PRESENT_COMMAND_NAMES);
  const property = fc.property(scenarioInputArbitrary, stepArbitrary, (input, step) => {
    const scenario = createScenario(input);
    const toDate = addDays(scenario.context.today, step.elapsedDays > 0 ? 0 : -1);
    const listContents = ({ state, context }) =>
      listTestSessions(state, { toDate }, context.today).map((session) =>
        pick(session, 'id', 'date', 'title', 'durationMin', 'hardMin', 'status'),
      );
    assert.deepEqual(listContents(runStep(scenario, step)), listContents(scenario));
  });
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 40, endOnFailure: true });
});

test('a restart in week 1 leaves its earlier days unlimited', () => {
  const today = '2027-03-05';
  const listPastSessions = (state) =>
    listTestSessions(state, { toDate: '2027-03-04' }, today).map((session) =>
      pick(session, 'title', 'durationMin', 'status'),
    );
  const state = createTestState();
  const restartedState = restartPlan(state, { currentWeeklyHours: 5 }, createTestContext(today));
  assert.deepEqual(listPastSessions(restartedState), listPastSessions(state));
});

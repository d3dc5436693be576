// Random edits on one day, in plans with random calendars, abilities, logs and adjustments.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import pick from 'lodash/pick.js';

import {
  addDays,
  CommandError,
  easeSession,
  extendPlan,
  getPlanWeeklyHours,
  moveSession,
  skipSession,
  undoRestart,
  updateProfile,
  updateRace,
} from '../../../src/index.js';
import { listRecords } from '../../../src/records.js';
import {
  createStateFromInput,
  planInputArbitrary,
  PROPERTY_SEED,
} from '../../support/arbitraries.js';
import { createTestContext, listTestSessions } from '../../support/fixtures.js';
import { getPlanContent, listDaySessions, logBaseline, reloadState } from './editFixtures.js';
import { actionArbitrary, applyAction } from './editSequences.js';

const RUN_COUNT = 60;
const ADJUSTED_DAY_COUNT = 10;

const dayOffsetArbitrary = fc.integer({ min: 0, max: ADJUSTED_DAY_COUNT });

const adjustmentArbitrary = fc.record({
  commandName: fc.constantFrom('skipSession', 'easeSession', 'moveSession', 'moveSession'),
  dayOffset: fc.integer({ min: -2, max: ADJUSTED_DAY_COUNT }),
  targetDayOffset: dayOffsetArbitrary,
  sessionCount: fc.constantFrom(1, 2),
});

const scenarioArbitrary = fc.record({
  input: planInputArbitrary,
  dayCount: fc.integer({ min: 0, max: 120 }),
  hasLogs: fc.boolean(),
  adjustments: fc.array(adjustmentArbitrary, { minLength: 2, maxLength: 6 }),
  firstAction: actionArbitrary,
  laterAdjustments: fc.array(adjustmentArbitrary, { maxLength: 2 }),
  action: actionArbitrary,
});

function applyAdjustment(
  state,
  { commandName, dayOffset, targetDayOffset, sessionCount },
  context,
) {
  const command = { skipSession, easeSession, moveSession }[commandName];
  const sessions = listDaySessions(state, addDays(context.today, dayOffset), context.today);
  const date = addDays(context.today, targetDayOffset);
  try {
    return sessions
      .slice(0, sessionCount)
      .reduce(
        (adjusted, { id: sessionId }) => command(adjusted, { sessionId, date }, context),
        state,
      );
  } catch (error) {
    if (error instanceof CommandError) return state;
    throw error;
  }
}

function reverseAction(state, previousState, { profileChange, raceChoice }, context) {
  if (raceChoice) return updateRace(state, previousState.race, context);
  if (!profileChange) return undoRestart(state, {}, context);
  const input = profileChange.planWeeklyHours
    ? { planWeeklyHours: getPlanWeeklyHours(previousState, context) }
    : pick(previousState.profile, Object.keys(profileChange), 'maxMinutesByWeekday');
  return updateProfile(state, input, context);
}

// Every property draws the same scenarios from the seed, so each is run once.
const playScenario = memoize((scenario) => {
  const context = createTestContext(addDays(scenario.input.today, scenario.dayCount));
  const applyAdjustments = (state, adjustments) =>
    adjustments.reduce(
      (adjusted, adjustment) => applyAdjustment(adjusted, adjustment, context),
      state,
    );
  let state = extendPlan(createStateFromInput(scenario.input), context);
  if (scenario.hasLogs) state = logBaseline(state, context.today);
  const morningState = applyAdjustments(state, scenario.adjustments);
  const firstState = applyAction(morningState, scenario.firstAction, context);
  const previousState = applyAdjustments(firstState, scenario.laterAdjustments);
  const editedState = reloadState(applyAction(previousState, scenario.action, context));
  return { context, morningState, firstState, previousState, editedState };
}, JSON.stringify);

function assertForAllScenarios(assertResult) {
  const property = fc.property(scenarioArbitrary, (scenario) =>
    assertResult({ ...scenario, ...playScenario(scenario) }),
  );
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: RUN_COUNT, endOnFailure: true });
}

function assertRestored(state, expectedState) {
  const listAdjustments = (listedState) =>
    listRecords(listedState, 'adjustments')
      .map(({ sessionId, type, date, groupId }) => [sessionId, type, date, groupId].join(' '))
      .sort();
  assert.deepEqual(getPlanContent(state), getPlanContent(expectedState));
  assert.deepEqual(listAdjustments(state), listAdjustments(expectedState));
}

function groupUpcomingSessions(state, { today }) {
  const range = { fromDate: today, toDate: addDays(today, ADJUSTED_DAY_COUNT) };
  return groupBy(listTestSessions(state, range, today), 'date');
}

function isSkipped({ status }) {
  return status === 'skipped';
}

test('the first edit of a day, reversed after a restart, restores the plan and adjustments', () => {
  assertForAllScenarios(({ morningState, firstState, firstAction, context }) => {
    assertRestored(
      reverseAction(reloadState(firstState), morningState, firstAction, context),
      morningState,
    );
  });
});

test('a second edit, reversed after a restart, restores the result of the first', () => {
  assertForAllScenarios(({ previousState, editedState, action, context }) => {
    // undoRestart returns to the morning's hours and lengths, not to those of the first edit.
    if (action.restart && previousState.profile.updatedAt >= context.now) return;
    assertRestored(reverseAction(editedState, previousState, action, context), previousState);
  });
});

test('a day that is skipped as a whole stays skipped', () => {
  assertForAllScenarios(({ morningState, firstState, context }) => {
    const sessionsByDate = groupUpcomingSessions(firstState, context);
    for (const [date, sessions] of Object.entries(groupUpcomingSessions(morningState, context))) {
      if (sessions.every(isSkipped)) assert.ok((sessionsByDate[date] ?? []).every(isSkipped), date);
    }
  });
});

test('a day has at most two unskipped sessions, moved ones included', () => {
  assertForAllScenarios(({ editedState, context }) => {
    for (const [date, sessions] of Object.entries(groupUpcomingSessions(editedState, context))) {
      assert.ok(sessions.filter((session) => !isSkipped(session)).length <= 2, date);
    }
  });
});

test('a launch under a later date leaves an edited plan as it was', () => {
  assertForAllScenarios(({ editedState, dayCount, context }) => {
    const laterContext = createTestContext(addDays(context.today, 1 + 3 * dayCount));
    assertRestored(extendPlan(extendPlan(editedState, laterContext), context), editedState);
  });
});

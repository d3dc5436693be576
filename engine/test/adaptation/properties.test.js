import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';
import difference from 'lodash/difference.js';
import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import memoize from 'lodash/memoize.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';

import {
  addDays,
  COLLECTION_NAMES,
  deleteInjury,
  deleteLog,
  getWeekday,
  getNotices,
  getSession,
  getThresholds,
  getWeeks,
  RECORD_SCHEMAS,
  undoAdjustment,
} from '../../src/index.js';
import { getSchedulePeriod } from '../../src/schedule/lookup.js';
import { listPeriodAdjustments, listRecords } from '../../src/records.js';
import { getTemplate } from '../../src/workouts/catalog.js';
import { PROPERTY_SEED } from '../support/arbitraries.js';
import { getTestWeeks, listTestSessions } from '../support/fixtures.js';
import { flattenSteps } from './fixedPlan.js';
import {
  createScenario,
  createStepArbitrary,
  runStep,
  scenarioInputArbitrary,
  stepsArbitrary,
} from './scenarios.js';

const RUN_COUNT = 30;
const SPORTS_BY_SESSION_SPORT = { brick: ['bike', 'run'], dryland: ['swim'] };

// The properties share a seed, so most of them get the same inputs.
const getScenario = memoize(createScenario, JSON.stringify);

/** Tests assertProperty on random scenarios. It also receives a value of each of arbitraries. */
function testProperty(name, assertProperty, arbitraries = []) {
  const property = fc.property(scenarioInputArbitrary, ...arbitraries, (input, ...values) =>
    assertProperty(getScenario(input), ...values),
  );
  test(name, () =>
    fc.assert(property, { seed: PROPERTY_SEED, numRuns: RUN_COUNT, endOnFailure: true }),
  );
}

function listUnloggedSessions(state, range) {
  return listTestSessions(state, range).filter(({ status }) => status !== 'done');
}

function getView({ state, context }) {
  return [getTestWeeks(state), getThresholds(state), getNotices(state, context)];
}

testProperty('no unlogged session falls on the rest day or on race day', ({ state }) => {
  for (const { id, date } of listUnloggedSessions(state)) {
    assert.notEqual(getWeekday(date), getSchedulePeriod(state.plan, date).restDay, id);
    assert.notEqual(date, state.race.date, id);
  }
});

testProperty('an injured sport has no session unless the injury is mild', ({ state }) => {
  for (const injury of listRecords(state, 'injuries').filter(
    ({ severity }) => severity !== 'mild',
  )) {
    for (const { id, date, sport } of listUnloggedSessions(state, { fromDate: injury.startDate })) {
      const sports = SPORTS_BY_SESSION_SPORT[sport] ?? [sport];
      assert.ok(date >= injury.resolvedDate || !sports.includes(injury.sport), id);
    }
  }
});

testProperty('time off holds no unlogged session', ({ state }) => {
  for (const { startDate, endDate } of listPeriodAdjustments(state, 'timeOff')) {
    assert.deepEqual(listUnloggedSessions(state, { fromDate: startDate, toDate: endDate }), []);
  }
});

testProperty('no session needs equipment during its outage', ({ state }) => {
  for (const outage of listPeriodAdjustments(state, 'equipmentOutage')) {
    const range = { fromDate: outage.startDate, toDate: outage.endDate };
    for (const { id, templateId } of listUnloggedSessions(state, range)) {
      assert.ok(!getTemplate(templateId).equipment.includes(outage.equipment), id);
    }
  }
});

testProperty('steps sum to the duration, which is at least ten minutes', ({ state }) => {
  for (const { id, steps, durationMin } of listTestSessions(state)) {
    assert.equal(sumBy(flattenSteps(steps), 'durationSec'), durationMin * 60, id);
    assert.ok(durationMin >= 10, id);
  }
});

testProperty('a week is 80% easy, or has no hard session left to change', ({ state }) => {
  for (const week of getTestWeeks(state)) {
    const sessions = week.sessions.filter(({ status }) => status !== 'skipped');
    const isEasy = 5 * sumBy(sessions, 'hardMin') <= sumBy(sessions, 'durationMin') + 1e-9;
    assert.ok(isEasy || sessions.every(({ log, hardMin }) => log || hardMin === 0), week.startDate);
  }
});

testProperty('getSession returns a session as its week has it', ({ state, context }) => {
  const range = { fromDate: addDays(context.today, -7), toDate: addDays(context.today, 7) };
  for (const session of getWeeks(state, range, context).flatMap((week) => week.sessions)) {
    // A copy of state has no cached drafts.
    assert.deepEqual(getSession({ ...state }, session.id, context), session);
  }
});

testProperty('a session that differs from the baseline has a reason of its own', ({ state }) => {
  const baselineState = { ...state, logs: [], injuries: [], adjustments: [] };
  const baselineSessions = keyBy(listTestSessions(baselineState), 'id');
  // A swim's steps follow the last swim test, whose reason is shown for a week only.
  const getContent = (session) =>
    pick(
      session,
      'date',
      'sport',
      'templateId',
      'status',
      session.sport === 'swim' ? 'durationMin' : 'steps',
    );
  for (const session of listUnloggedSessions(state)) {
    const isChanged = !isEqual(getContent(session), getContent(baselineSessions[session.id]));
    assert.ok(!isChanged || session.reasons.some(({ code }) => code !== 'equipment'), session.id);
  }
});

testProperty('each baseline session is listed once, as a session or as removed', ({ state }) => {
  const ids = getTestWeeks(state)
    .flatMap((week) => [...week.sessions, ...week.removedSessions])
    .map(({ id }) => id);
  const baselineIds = state.plan.weeks.flatMap((week) => week.sessions).map(({ id }) => id);
  assert.equal(new Set(ids).size, ids.length);
  assert.deepEqual(difference(baselineIds, ids), []);
});

testProperty('each log is shown once', ({ state }) => {
  const shownLogs = getTestWeeks(state).flatMap((week) => [
    ...week.sessions.flatMap(({ log }) => log ?? []),
    ...week.unplannedLogs,
  ]);
  const listIds = (logs) => logs.map(({ id }) => id).sort();
  assert.deepEqual(listIds(shownLogs), listIds(listRecords(state, 'logs')));
});

testProperty(
  'a finished session never changes',
  (scenario, laterSteps) => {
    const laterSessions = keyBy(listTestSessions(laterSteps.reduce(runStep, scenario).state), 'id');
    // The log can be edited, and a race edit can change which days of its week are lead-in days.
    const getContent = (session) => omit(session, 'log', 'isLeadIn');
    for (const session of listTestSessions(scenario.state).filter(({ log }) => log)) {
      assert.deepEqual(getContent(laterSessions[session.id]), getContent(session));
    }
  },
  [stepsArbitrary],
);

testProperty(
  'a session is finished exactly as it was shown',
  (scenario, step) => {
    const today = addDays(scenario.context.today, step.elapsedDays);
    const shownSessions = keyBy(listTestSessions(scenario.state, {}, today), 'id');
    const getContent = (session) => pick(session, 'date', 'sport', 'title', 'zone', 'steps');
    for (const session of listTestSessions(runStep(scenario, step).state).filter(
      ({ log }) => log,
    )) {
      assert.deepEqual(getContent(session), getContent(shownSessions[session.id]));
    }
  },
  [createStepArbitrary(['logSession'])],
);

testProperty('the order of the stored records does not matter', ({ state, context }) => {
  const storedState = JSON.parse(JSON.stringify(state));
  for (const name of COLLECTION_NAMES) storedState[name].reverse();
  assert.deepEqual(getView({ state: storedState, context }), getView({ state, context }));
});

const DELETE_COMMANDS = {
  logs: (state, logId, context) => deleteLog(state, { logId }, context),
  injuries: (state, injuryId, context) => deleteInjury(state, { injuryId }, context),
  adjustments: (state, adjustmentId, context) => undoAdjustment(state, { adjustmentId }, context),
};
const ADDING_COMMAND_NAMES = [
  'logSession',
  'addUnplannedLog',
  'addInjury',
  'addTimeOff',
  'addEquipmentOutage',
  'skipSession',
  'moveSession',
  'easeSession',
  'hardenSession',
  'shortenSession',
];

testProperty(
  'deleting a new record restores the plan exactly',
  (scenario, step) => {
    const { state, context } = runStep(scenario, step);
    const name = COLLECTION_NAMES.find((key) => state[key].length > scenario.state[key].length);
    fc.pre(name !== undefined);
    const [newRecord] = difference(state[name], scenario.state[name]);
    const restoredState = DELETE_COMMANDS[name](state, newRecord.id, context);
    assert.deepEqual(getView({ state: restoredState, context }), getView({ ...scenario, context }));
  },
  [createStepArbitrary(ADDING_COMMAND_NAMES)],
);

testProperty('a range query returns the same weeks as the full query', ({ state, context }) => {
  const weeks = getTestWeeks(state, {}, context.today).slice(0, 20);
  for (const [index, week] of weeks.entries()) {
    const expectedWeeks = weeks.slice(index, index + 1 + (index % 2));
    const range = { fromDate: week.endDate, toDate: expectedWeeks.at(-1).endDate };
    assert.deepEqual(getTestWeeks(state, range, context.today), expectedWeeks);
  }
});

testProperty('every record parses unchanged with its schema', ({ state }) => {
  for (const name of COLLECTION_NAMES) {
    for (const record of state[name]) {
      assert.deepEqual(RECORD_SCHEMAS[name].parse(JSON.parse(JSON.stringify(record))), record);
    }
  }
});

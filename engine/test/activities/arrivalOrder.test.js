import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';
import pick from 'lodash/pick.js';

import { addUnplannedLog, importActivities, logSession } from '../../src/index.js';
import { listResolvedLogs } from '../../src/logs/resolvedLogs.js';
import { PROPERTY_SEED } from '../support/arbitraries.js';
import { createTestContext, createTestState, listTestSessions } from '../support/fixtures.js';
import {
  CONTEXT,
  createActivity,
  createDayState,
  DATE,
  HIDDEN_TIME,
  importBatch,
  importEachActivity,
  listLinkedIds,
  RUN_SESSION_ID,
  RUN_STATE,
} from './builders.js';

const NEXT_DATE = '2027-03-03';
const TIMES = ['07:00', '07:01', '07:20', '07:45', '08:10', '08:50', '12:00', '18:00', '23:20'];
const BRICK_STATE = createDayState({ brick: 90, run: 30 });
const INITIAL_STATES = [
  RUN_STATE,
  BRICK_STATE,
  createDayState({ swim: 25, strength: 45 }, { equipment: { pool: false } }),
  logSession(RUN_STATE, { sessionId: RUN_SESSION_ID, feel: 3 }, CONTEXT),
  logSession(BRICK_STATE, { sessionId: `${DATE}:bike`, actualDurationMin: 70 }, CONTEXT),
  addUnplannedLog(RUN_STATE, { date: DATE, sport: 'run', actualDurationMin: 70 }, CONTEXT),
];

const activityFieldsArbitrary = fc.record({
  origin: fc.constantFrom(
    ...['health', 'strava'].flatMap((source) => [
      ...TIMES.map((time) => ({ source, time: `${time}:00` })),
      { source, time: '00:10:00', localDate: NEXT_DATE },
      { source: 'strava', time: HIDDEN_TIME },
    ]),
  ),
  type: fc.constantFrom(
    ...['run', 'run', 'run', 'bike', 'bike', 'swim', 'strength'].map((sport) => ({ sport })),
    { sport: 'strength', isGeneric: true },
  ),
  durationMin: fc.constantFrom(1, 15, 24, 30, 44, 46, 65, 100),
  avgHr: fc.constantFrom(undefined, 130, 160),
});

function createActivities(fieldSets) {
  return fieldSets.map(({ origin, type, ...metrics }, index) =>
    createActivity(`${origin.source}:${index}`, { ...origin, ...type, ...metrics }),
  );
}

const activitiesArbitrary = fc
  .array(activityFieldsArbitrary, { minLength: 2, maxLength: 8 })
  .map(createActivities)
  .chain((activities) => fc.shuffledSubarray(activities, { minLength: activities.length }));

function summarizeLogs(state) {
  return listResolvedLogs(state, { fromDate: DATE, toDate: NEXT_DATE }).map((log) => ({
    ...pick(log, 'id', 'date', 'source', 'actualDurationSec', 'avgHr'),
    activityIds: listLinkedIds(log),
  }));
}

function checkProperty(checkImports) {
  const stateIndexArbitrary = fc.nat(INITIAL_STATES.length - 1);
  const property = fc.property(stateIndexArbitrary, activitiesArbitrary, (index, activities) =>
    checkImports(INITIAL_STATES[index], activities),
  );
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 200 });
}

test('activities that arrive one at a time, in any order, give the logs of one batch', () => {
  checkProperty((state, activities) => {
    assert.deepEqual(
      summarizeLogs(importEachActivity(state, ...activities)),
      summarizeLogs(importBatch(state, ...[...activities].reverse())),
    );
  });
});

test('a second import of any activities returns the same state', () => {
  checkProperty((initialState, activities) => {
    const state = importEachActivity(initialState, ...activities);
    assert.equal(importBatch(importBatch(state), ...activities), state);
  });
});

test('six weeks of activities in any order complete every session by the next read', () => {
  const context = createTestContext('2027-04-12');
  const range = { toDate: '2027-04-11' };
  const initialState = createTestState();
  const activities = listTestSessions(initialState, range).map(
    ({ date, sport, durationMin }, index) =>
      createActivity(`health:${index}`, { localDate: date, sport, durationMin }),
  );
  const orderArbitrary = fc.shuffledSubarray(activities, { minLength: activities.length });
  const property = fc.property(orderArbitrary, (shuffledActivities) => {
    const reads = [...shuffledActivities.map((activity) => [activity]), activities];
    const state = reads.reduce(
      (nextState, read) => importActivities(nextState, read, context),
      initialState,
    );
    const sessions = listTestSessions(state, range, context.today);
    assert.deepEqual(
      sessions.filter(({ status }) => status !== 'done'),
      [],
    );
  });
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 5 });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import {
  deleteLog,
  importSourceActivities,
  RECORD_SCHEMAS,
  removeSourceActivities,
  unlinkActivity,
  updateLog,
} from '../../src/index.js';
import { listRecords } from '../../src/records.js';
import { PROPERTY_SEED } from '../support/arbitraries.js';
import { getTestWeeks } from '../support/fixtures.js';
import { CONTEXT, createActivity, createDayState, importBatch, listLinkedIds } from './builders.js';
import { COLLECTION_NAMES, listSharedRecords, pullRecords } from './twoPhones.js';

const INITIAL_STATE = createDayState({ brick: 120, run: 30 });
const WORKOUTS = [
  { sport: 'bike', time: '07:00:00', durationMin: 100 },
  { sport: 'run', time: '08:45:00', durationMin: 20 },
  { sport: 'run', time: '18:00:00', durationMin: 32 },
  { sport: 'run', time: '18:35:00', durationMin: 10 },
  { sport: 'swim', time: '12:00:00', durationMin: 40 },
];
const ACTIVITIES = ['health', 'strava'].flatMap((source) =>
  WORKOUTS.map((workout, index) => createActivity(`${source}:${index}`, workout)),
);

function applyToRecord(command, collectionName, createInput) {
  return (state, index, context) => {
    const records = listRecords(state, collectionName);
    if (records.length === 0) return state;
    return command(state, createInput(records[index % records.length].id), context);
  };
}

function deleteAtSource(state, index, context) {
  const { source, sourceId } = ACTIVITIES[index];
  const activities = listRecords(state, 'activities').filter(
    (activity) => activity.source === source && activity.sourceId !== sourceId,
  );
  return importSourceActivities(state, { source, activities }, context);
}

const OPERATIONS = {
  deleteAtSource,
  changeSport: (state, index) => importBatch(state, { ...ACTIVITIES[index], sport: 'swim' }),
  crop: (state, index) =>
    importBatch(state, { ...ACTIVITIES[index], durationSec: ACTIVITIES[index].durationSec - 300 }),
  import: (state, index) => importBatch(state, ACTIVITIES[index]),
  rate: applyToRecord(updateLog, 'logs', (logId) => ({ logId, feel: 3, rough: true })),
  delete: applyToRecord(deleteLog, 'logs', (logId) => ({ logId })),
  unlink: applyToRecord(unlinkActivity, 'activities', (activityId) => ({ activityId })),
  disconnect: (state, _index, context) =>
    removeSourceActivities(state, { source: 'strava' }, context),
};

function createStepsArbitrary(phoneCount) {
  const step = fc.record({
    phoneIndex: fc.nat(phoneCount - 1),
    name: fc.oneof(fc.constant('import'), fc.constantFrom('pull', ...Object.keys(OPERATIONS))),
    index: fc.nat(ACTIVITIES.length - 1),
  });
  return fc.array(step, { minLength: 5, maxLength: 20 });
}

function runSteps(steps) {
  const states = [INITIAL_STATE, INITIAL_STATE];
  steps.forEach(({ phoneIndex, name, index }, stepIndex) => {
    const now = new Date(Date.parse(CONTEXT.now) + stepIndex * 1000).toISOString();
    states[phoneIndex] =
      name === 'pull'
        ? pullRecords(states[phoneIndex], states[1 - phoneIndex])
        : OPERATIONS[name](states[phoneIndex], index, { ...CONTEXT, now });
  });
  return states;
}

function checkProperty({ phoneCount }, checkStates) {
  const property = fc.property(createStepsArbitrary(phoneCount), (steps) =>
    checkStates(runSteps(steps)),
  );
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 200 });
}

function listAllSharedRecords(state) {
  return COLLECTION_NAMES.flatMap((name) => listSharedRecords(state, name));
}

test('after any operations, three rounds of sync and reading make the shared records equal', () => {
  checkProperty({ phoneCount: 2 }, (states) => {
    for (const phoneIndex of [0, 1, 0, 1, 0, 1]) {
      const state = pullRecords(states[phoneIndex], states[1 - phoneIndex]);
      states[phoneIndex] = importBatch(state, ...listRecords(state, 'activities'));
    }
    assert.deepEqual(...states.map(listAllSharedRecords));
  });
});

test('after any operations, no shared record names a health activity', () => {
  checkProperty({ phoneCount: 2 }, (states) => {
    assert.doesNotMatch(JSON.stringify(states.map(listAllSharedRecords)), /health:/);
  });
});

test('after any operations, every record parses unchanged', () => {
  checkProperty({ phoneCount: 2 }, ([state]) => {
    for (const name of COLLECTION_NAMES) {
      assert.deepEqual(RECORD_SCHEMAS[name].array().parse(state[name]), state[name]);
    }
  });
});

test('after any operations on one phone, each kept activity is shown in exactly one log', () => {
  checkProperty({ phoneCount: 1 }, ([state]) => {
    const [{ sessions, unplannedLogs }] = getTestWeeks(state, { toDate: CONTEXT.today });
    const logs = [...sessions.flatMap(({ log }) => log ?? []), ...unplannedLogs];
    const expectedIds = listRecords(state, 'activities').map(({ id }) => id);
    assert.deepEqual(logs.flatMap(listLinkedIds).sort(), expectedIds);
  });
});

// Two phones have their own health stores and exchange every other record.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';
import orderBy from 'lodash/orderBy.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';

import {
  deleteLog,
  isLocalOnlyRecord,
  logSession,
  RECORD_SCHEMAS,
  removeSourceActivities,
  skipSession,
  unlinkActivity,
  updateLog,
} from '../../src/index.js';
import { listRecords } from '../../src/records.js';
import { PROPERTY_SEED } from '../support/arbitraries.js';
import { getTestWeeks } from '../support/fixtures.js';
import {
  CONTEXT,
  createActivity,
  createDayState,
  getDaySession,
  importBatch,
  listLinkedIds,
  listUnplannedIds,
  RUN_SESSION_ID,
  RUN_STATE,
} from './builders.js';

const COLLECTION_NAMES = ['logs', 'activities'];
const HEALTH_RUN = createActivity('health:a');
const STRAVA_RUN = createActivity('strava:1');

function listSharedRecords(state, collectionName) {
  const records = state[collectionName].filter(
    (record) => !isLocalOnlyRecord(collectionName, record),
  );
  return sortBy(records, 'id');
}

/** The greater updatedAt wins, and remoteState wins a tie. */
function pullRecords(state, remoteState) {
  const collections = COLLECTION_NAMES.map((name) => {
    const records = [...listSharedRecords(remoteState, name), ...state[name]];
    return [name, uniqBy(orderBy(records, 'updatedAt', 'desc'), 'id')];
  });
  return importBatch({ ...state, ...Object.fromEntries(collections) });
}

test('with nothing to merge, an empty import returns the same state', () => {
  const state = importBatch(RUN_STATE, HEALTH_RUN, STRAVA_RUN);
  assert.equal(importBatch(state), state);
});

test('a synced Strava activity merges with its unplanned health duplicate', () => {
  const state = pullRecords(
    importBatch(RUN_STATE, { ...HEALTH_RUN, sport: 'bike' }),
    importBatch(RUN_STATE, { ...STRAVA_RUN, sport: 'bike' }),
  );
  assert.deepEqual(listUnplannedIds(state), [['health:a', 'strava:1']]);
});

test('a Strava activity joins the session that a health activity completed on another phone', () => {
  const syncedState = pullRecords(RUN_STATE, importBatch(RUN_STATE, HEALTH_RUN));
  const { log } = getDaySession(importBatch(syncedState, STRAVA_RUN));
  assert.deepEqual(listLinkedIds(log), ['strava:1']);
});

test('an offline import does not overwrite a log that was typed on another phone', () => {
  const input = { sessionId: RUN_SESSION_ID, actualDurationMin: 45, feel: 2 };
  const state = pullRecords(
    logSession(RUN_STATE, input, CONTEXT),
    importBatch(RUN_STATE, HEALTH_RUN),
  );
  assert.equal(getDaySession(state).log.feel, 2);
});

test('deleting a Strava activity deletes its health duplicate on another phone', () => {
  const input = { logId: `log:${RUN_SESSION_ID}` };
  const remoteState = deleteLog(importBatch(RUN_STATE, STRAVA_RUN), input, CONTEXT);
  const state = pullRecords(importBatch(RUN_STATE, HEALTH_RUN), remoteState);
  assert.deepEqual(listRecords(state, 'activities'), []);
});

test('unlinking a Strava activity unlinks its health duplicate on another phone', () => {
  const input = { activityId: 'strava:1' };
  const remoteState = unlinkActivity(importBatch(RUN_STATE, STRAVA_RUN), input, CONTEXT);
  const state = pullRecords(importBatch(RUN_STATE, HEALTH_RUN), remoteState);
  assert.deepEqual(listUnplannedIds(state), [['health:a', 'strava:1']]);
});

test('an activity that one phone matched and another left unplanned is shown once', () => {
  const skippedState = skipSession(RUN_STATE, { sessionId: RUN_SESSION_ID }, CONTEXT);
  const state = pullRecords(
    importBatch(skippedState, STRAVA_RUN),
    importBatch(RUN_STATE, STRAVA_RUN),
  );
  assert.deepEqual(listUnplannedIds(state), []);
});

/** Returns state after another phone, which has only the log of loggedState, deletes that log. */
function pullLogDeletion(state, loggedState) {
  const input = { logId: `log:${RUN_SESSION_ID}` };
  return pullRecords(state, deleteLog({ ...loggedState, activities: [] }, input, CONTEXT));
}

test('an activity is matched again after another phone deletes a manual log of its session', () => {
  const loggedState = logSession(
    RUN_STATE,
    { sessionId: RUN_SESSION_ID, actualDurationMin: 45 },
    CONTEXT,
  );
  const state = pullLogDeletion(importBatch(RUN_STATE, HEALTH_RUN), loggedState);
  assert.equal(getDaySession(importBatch(state, HEALTH_RUN)).log.actualDurationMin, 48);
});

test('a health activity stays hidden after another phone deletes the log that it created', () => {
  const importedState = importBatch(RUN_STATE, HEALTH_RUN);
  const state = pullLogDeletion(importedState, importedState);
  assert.equal(importBatch(state, HEALTH_RUN), state);
});

const INITIAL_STATE = createDayState({ brick: 120, run: 30 });
const WORKOUTS = [
  { sport: 'bike', time: '07:00:00', durationMin: 100 },
  { sport: 'run', time: '08:45:00', durationMin: 20 },
  { sport: 'run', time: '18:00:00', durationMin: 32 },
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

const OPERATIONS = {
  import: (state, index) => importBatch(state, ACTIVITIES[index]),
  rate: applyToRecord(updateLog, 'logs', (logId) => ({ logId, feel: 3 })),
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

test('after any operations, three rounds of sync make the shared records equal', () => {
  checkProperty({ phoneCount: 2 }, (states) => {
    for (const phoneIndex of [0, 1, 0, 1, 0, 1]) {
      states[phoneIndex] = pullRecords(states[phoneIndex], states[1 - phoneIndex]);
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

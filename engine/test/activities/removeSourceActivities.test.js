import assert from 'node:assert/strict';
import { test } from 'node:test';

import { deleteLog, removeSourceActivities, unlinkActivity, updateLog } from '../../src/index.js';
import {
  CONTEXT,
  createActivity,
  DATE,
  getDaySession,
  importBatch,
  listUnplannedIds,
  listUnplannedLogs,
  RUN_SESSION_ID,
  RUN_STATE,
} from './builders.js';

const RUN = createActivity('strava:1', { movingDurationSec: 2820, distanceM: 9000, avgHr: 151 });
const RIDE = createActivity('strava:2', { sport: 'bike' });
const IMPORTED_STATE = importBatch(RUN_STATE, RUN, RIDE);

function removeStrava(state) {
  return removeSourceActivities(state, { source: 'strava' }, CONTEXT);
}

test('a removed activity keeps no start, duration or measurement', () => {
  assert.deepEqual(removeStrava(IMPORTED_STATE).activities[0], {
    id: 'strava:1',
    source: 'strava',
    sourceId: '1',
    sport: 'run',
    localDate: DATE,
    matchedSessionId: RUN_SESSION_ID,
    isRemovedByDisconnect: true,
    deletedAt: CONTEXT.now,
    updatedAt: CONTEXT.now,
  });
});

test('a session stays done, without metrics', () => {
  const { status, log } = getDaySession(removeStrava(IMPORTED_STATE));
  assert.deepEqual([status, log.actualDurationMin, log.distanceM], ['done', null, undefined]);
});

test('an unplanned log with nothing left in it is deleted', () => {
  assert.deepEqual(listUnplannedLogs(removeStrava(IMPORTED_STATE)), []);
});

test('an unplanned log that the athlete rated stays', () => {
  const ratedState = updateLog(IMPORTED_STATE, { logId: 'log:strava:2', feel: 4 }, CONTEXT);
  assert.equal(listUnplannedLogs(removeStrava(ratedState))[0].feel, 4);
});

test('the health duplicate of a removed activity stays as an unplanned log', () => {
  const mergedState = importBatch(IMPORTED_STATE, createActivity('health:a', { sport: 'bike' }));
  assert.deepEqual(listUnplannedIds(removeStrava(mergedState)), [['health:a']]);
});

test('a rated, corrected unplanned log with a health duplicate stays synced and unchanged', () => {
  const healthRide = createActivity('health:a', { sport: 'bike' });
  const input = { logId: 'log:strava:2', feel: 4, distanceM: 21_000 };
  const ratedState = updateLog(importBatch(IMPORTED_STATE, healthRide), input, CONTEXT);
  const state = importBatch(removeStrava(ratedState), { ...healthRide, avgHr: 140 });
  assert.equal(state.logs, ratedState.logs);
  assert.deepEqual(listUnplannedIds(state), [['health:a']]);
});

test('a second removal returns the same state', () => {
  const state = removeStrava(IMPORTED_STATE);
  assert.equal(removeStrava(state), state);
});

test('removed activities are imported again after a reconnect', () => {
  const state = importBatch(removeStrava(IMPORTED_STATE), RUN, RIDE);
  assert.equal(getDaySession(state).log.distanceM, 9000);
  assert.deepEqual(listUnplannedIds(state), [['strava:2']]);
});

test('an activity that the athlete deleted stays deleted after a reconnect', () => {
  const state = removeStrava(deleteLog(IMPORTED_STATE, { logId: 'log:strava:2' }, CONTEXT));
  assert.equal(importBatch(state, RIDE), state);
});

test('an activity that the athlete unlinked stays unlinked after a reconnect', () => {
  const unlinkedState = unlinkActivity(IMPORTED_STATE, { activityId: 'strava:1' }, CONTEXT);
  assert.equal(getDaySession(importBatch(removeStrava(unlinkedState), RUN)).status, 'planned');
});

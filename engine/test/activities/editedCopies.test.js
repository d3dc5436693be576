// Both sources have a workout, and the athlete edits it at one of them.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { deleteLog, importSourceActivities, unlinkActivity } from '../../src/index.js';
import {
  CONTEXT,
  createActivity,
  createDayState,
  getDaySession,
  importBatch,
  listUnplannedIds,
  RUN_STATE,
} from './builders.js';
import { pullRecords } from './twoPhones.js';

const HEALTH_RUN = createActivity('health:a');
const STRAVA_RUN = createActivity('strava:1');
const STRAVA_RIDE = { ...STRAVA_RUN, sport: 'bike' };
const MATCHED_STATE = importBatch(createDayState({ run: 45, bike: 45 }), HEALTH_RUN, STRAVA_RUN);

function readSource(state, activity) {
  const input = { source: activity.source, activities: [activity] };
  return importSourceActivities(state, input, CONTEXT);
}

for (const run of [HEALTH_RUN, STRAVA_RUN]) {
  for (const sourceId of [run.sourceId, 'new']) {
    test(`a copy cropped to 30 minutes as ${run.source}:${sourceId} sets the duration`, () => {
      const croppedRun = { ...run, sourceId, durationSec: 1800 };
      const state = readSource(readSource(MATCHED_STATE, croppedRun), croppedRun);
      assert.equal(getDaySession(state).log.actualDurationMin, 30);
    });
  }
}

test('a run that becomes a ride in Strava reopens the run session', () => {
  assert.equal(getDaySession(readSource(MATCHED_STATE, STRAVA_RIDE)).status, 'planned');
});

test('a run that becomes a ride in Strava completes the ride with no run minutes', () => {
  const state = readSource(MATCHED_STATE, STRAVA_RIDE);
  assert.deepEqual(getDaySession(state, 'bike').log.durationMinBySport, { bike: 48 });
});

test('copies whose sports differ at the first read make one log', () => {
  const state = importBatch(RUN_STATE, HEALTH_RUN, STRAVA_RIDE);
  assert.deepEqual(listUnplannedIds(state), [['health:a', 'strava:1']]);
});

test('unlinking a copy unlinks the copy with the other sport', () => {
  const input = { activityId: 'health:a' };
  const state = unlinkActivity(readSource(MATCHED_STATE, STRAVA_RIDE), input, CONTEXT);
  assert.deepEqual(listUnplannedIds(state), [['health:a', 'strava:1']]);
});

test('a run during a ride recording that was left running stays a run', () => {
  const ride = createActivity('strava:1', { sport: 'bike', time: '05:00:00', durationMin: 180 });
  assert.equal(getDaySession(importBatch(RUN_STATE, HEALTH_RUN, ride)).status, 'done');
});

test('a health run stays when the separate log of its Strava ride copy was deleted', () => {
  const rideState = importBatch(RUN_STATE, STRAVA_RIDE);
  const state = pullRecords(
    importBatch(RUN_STATE, HEALTH_RUN),
    deleteLog(rideState, { logId: 'log:strava:1' }, CONTEXT),
  );
  assert.equal(getDaySession(state).status, 'done');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addUnplannedLog, logSession, unlinkActivity } from '../../src/index.js';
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

const RUN = createActivity('health:a');
const RIDE = createActivity('health:a', { sport: 'bike' });
const DUPLICATE_RUN = createActivity('strava:1');
const MATCHED_STATE = importBatch(RUN_STATE, RUN);

function unlinkHealthActivity(state) {
  return unlinkActivity(state, { activityId: 'health:a' }, CONTEXT);
}

test('unlinking reopens the session and keeps the activity as an unplanned log', () => {
  const state = unlinkHealthActivity(MATCHED_STATE);
  assert.equal(getDaySession(state).status, 'planned');
  assert.deepEqual(listUnplannedIds(state), [['health:a']]);
});

test('unlinking an activity unlinks its duplicate', () => {
  const state = unlinkHealthActivity(importBatch(MATCHED_STATE, DUPLICATE_RUN));
  assert.deepEqual(listUnplannedIds(state), [['health:a', 'strava:1']]);
});

test('an unlinked activity is not matched at the next read', () => {
  const state = unlinkHealthActivity(MATCHED_STATE);
  assert.equal(importBatch(state, RUN), state);
});

test('a duplicate that arrives after unlinking is not matched', () => {
  const state = importBatch(unlinkHealthActivity(MATCHED_STATE), DUPLICATE_RUN);
  assert.deepEqual(listUnplannedIds(state), [['health:a', 'strava:1']]);
});

test('the rating of an imported session follows its unlinked activity', () => {
  const ratedState = logSession(MATCHED_STATE, { sessionId: RUN_SESSION_ID, feel: 4 }, CONTEXT);
  assert.equal(listUnplannedLogs(unlinkHealthActivity(ratedState))[0].feel, 4);
});

test('a session that the athlete logged stays done after unlinking', () => {
  const input = { sessionId: RUN_SESSION_ID, actualDurationMin: 45 };
  const state = unlinkHealthActivity(importBatch(logSession(RUN_STATE, input, CONTEXT), RUN));
  assert.equal(getDaySession(state).log.actualDurationMin, 45);
  assert.deepEqual(listUnplannedIds(state), [['health:a']]);
});

test('unlinking from an unplanned log that the athlete added leaves two logs', () => {
  const input = { date: DATE, sport: 'bike', actualDurationMin: 50 };
  const mergedState = importBatch(addUnplannedLog(RUN_STATE, input, CONTEXT), RIDE);
  assert.deepEqual(listUnplannedIds(unlinkHealthActivity(mergedState)), [[], ['health:a']]);
});

test('unlinking an unmatched activity returns the same state', () => {
  const state = importBatch(RUN_STATE, RIDE);
  assert.equal(unlinkHealthActivity(state), state);
});

test('an unknown activityId is refused', () => {
  assert.throws(() => unlinkHealthActivity(RUN_STATE), { code: 'activityNotFound' });
});

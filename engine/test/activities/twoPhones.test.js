import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  deleteLog,
  linkLog,
  logSession,
  skipSession,
  unlinkActivity,
  updateLog,
} from '../../src/index.js';
import { listRecords } from '../../src/records.js';
import { createTestContext } from '../support/fixtures.js';
import {
  CONTEXT,
  createActivity,
  DATE,
  getDaySession,
  importBatch,
  listLinkedIds,
  listUnplannedIds,
  RUN_SESSION_ID,
  RUN_STATE,
} from './builders.js';
import { pullRecords } from './twoPhones.js';

const HEALTH_RUN = createActivity('health:a');
const STRAVA_RUN = createActivity('strava:1');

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

test("an unplanned Strava activity does not take the session of another phone's health activity", () => {
  const jog = createActivity('strava:2', { time: '18:00:00', durationMin: 30 });
  const state = pullRecords(RUN_STATE, importBatch(RUN_STATE, HEALTH_RUN, jog));
  assert.equal(importBatch(state, jog), state);
});

for (const ratingTime of ['19:00', '21:00']) {
  test(`a rating at ${ratingTime} follows a log that another phone linked at 20:00`, () => {
    const sharedState = importBatch(RUN_STATE, { ...STRAVA_RUN, durationSec: 4800 });
    const logId = 'log:strava:1';
    const state = pullRecords(
      updateLog(sharedState, { logId, feel: 4 }, createTestContext(DATE, ratingTime)),
      linkLog(sharedState, { logId, sessionId: RUN_SESSION_ID }, CONTEXT),
    );
    assert.deepEqual([getDaySession(state).log.feel, listUnplannedIds(state)], [4, []]);
  });
}

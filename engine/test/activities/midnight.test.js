import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createActivity,
  getDaySession,
  importBatch,
  importEachActivity,
  listLinkedIds,
  RUN_STATE,
} from './builders.js';
import { pullRecords } from './twoPhones.js';

const NEXT_DATE = '2027-03-03';
const HEALTH_RUN = createActivity('health:a', { time: '23:58:00' });
const STRAVA_RUN = createActivity('strava:1', { time: '00:01:00', localDate: NEXT_DATE });

for (const runs of [
  [HEALTH_RUN, STRAVA_RUN],
  [STRAVA_RUN, HEALTH_RUN],
]) {
  test(`copies from 23:58 and 00:01 complete the first date's session, ${runs[0].source} first`, () => {
    const { log } = getDaySession(importEachActivity(RUN_STATE, ...runs));
    assert.deepEqual(listLinkedIds(log), ['health:a', 'strava:1']);
  });
}

test('a phone that has only the copy from 00:01 keeps the match when it reviews the date', () => {
  const syncedState = pullRecords(RUN_STATE, importBatch(RUN_STATE, HEALTH_RUN, STRAVA_RUN));
  const state = importBatch(syncedState, STRAVA_RUN, createActivity('strava:2', { sport: 'swim' }));
  assert.equal(getDaySession(state).status, 'done');
});

test('an activity that its source moves to the next date reopens its session', () => {
  const state = importEachActivity(RUN_STATE, createActivity('strava:1'), STRAVA_RUN);
  assert.equal(getDaySession(state).status, 'planned');
});

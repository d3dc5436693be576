import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addUnplannedLog,
  easeSession,
  importActivities,
  logSession,
  moveSession,
  skipSession,
} from '../../src/index.js';
import { createTestContext } from '../support/fixtures.js';
import {
  CONTEXT,
  createActivity,
  createDayState,
  DATE,
  getDaySession,
  importEachActivity,
  importBatch,
  listLinkedIds,
  listUnplannedIds,
  listUnplannedLogs,
  RUN_SESSION_ID,
  RUN_STATE,
} from './builders.js';

const NO_POOL = { equipment: { pool: false } };
const SHORT_RUN = createActivity('health:a', { durationMin: 24 });
const CLOSER_RUN = createActivity('health:b', { durationMin: 46, time: '18:00:00' });
const GENERIC_WORKOUT = { ...SHORT_RUN, sport: 'strength', isGeneric: true };

function logRun(fields) {
  return logSession(RUN_STATE, { sessionId: RUN_SESSION_ID, ...fields }, CONTEXT);
}

test('a 48-minute run completes a 45-minute run session', () => {
  const session = getDaySession(importBatch(RUN_STATE, createActivity('health:a')));
  assert.equal(session.status, 'done');
  assert.equal(session.log.actualDurationMin, 48);
});

for (const [durationSec, expectedStatus] of [
  [1349, 'planned'],
  [1350, 'done'],
  [4050, 'done'],
  [4051, 'planned'],
]) {
  test(`a run of ${durationSec} s leaves a session of 2700 s ${expectedStatus}`, () => {
    const state = importBatch(RUN_STATE, createActivity('health:a', { durationSec }));
    assert.equal(getDaySession(state).status, expectedStatus);
  });
}

test('an activity of another sport becomes an unplanned log', () => {
  const state = importBatch(RUN_STATE, createActivity('health:a', { sport: 'bike' }));
  const [{ date, sport, actualDurationMin }] = listUnplannedLogs(state);
  assert.deepEqual([date, sport, actualDurationMin], [DATE, 'bike', 48]);
  assert.equal(getDaySession(state).status, 'planned');
});

test('localDate decides the day, not the UTC date of start', () => {
  const activity = createActivity('health:a', { start: '2027-03-02T20:30:00-05:00' });
  assert.equal(getDaySession(importBatch(RUN_STATE, activity)).status, 'done');
});

test('a ride with 60 minutes moving and five hours elapsed completes a 60-minute session', () => {
  const fields = { sport: 'bike', durationMin: 300, movingDurationSec: 3600 };
  const state = importBatch(createDayState({ bike: 60 }), createActivity('strava:1', fields));
  assert.equal(getDaySession(state, 'bike').log.actualDurationMin, 60);
});

test('a swim is matched on elapsed time, which includes its rests', () => {
  const fields = { sport: 'swim', durationMin: 60, movingDurationSec: 1500 };
  const state = importBatch(createDayState({ swim: 60 }), createActivity('strava:1', fields));
  assert.equal(getDaySession(state, 'swim').log.actualDurationMin, 60);
});

test('the range follows the adapted duration of the session', () => {
  // 20 minutes are 44% of the planned 45, and 59% of the eased 34.
  const easedState = easeSession(RUN_STATE, { sessionId: RUN_SESSION_ID }, CONTEXT);
  const state = importBatch(easedState, createActivity('health:a', { durationMin: 20 }));
  assert.equal(getDaySession(state).status, 'done');
});

test('of several activities in a batch, the closest duration takes the session', () => {
  const state = importBatch(
    RUN_STATE,
    createActivity('health:a', { durationMin: 30 }),
    createActivity('health:b', { durationMin: 47, time: '18:00:00' }),
  );
  assert.deepEqual(listLinkedIds(getDaySession(state).log), ['health:b']);
  assert.deepEqual(listUnplannedIds(state), [['health:a']]);
});

test('a 46-minute run takes a 45-minute session from an earlier 24-minute one', () => {
  const state = importEachActivity(RUN_STATE, SHORT_RUN, CLOSER_RUN);
  assert.equal(getDaySession(state).log.actualDurationMin, 46);
  assert.deepEqual(listUnplannedIds(state), [['health:a']]);
});

test('a closer activity does not take a session from a rated one', () => {
  const input = { sessionId: RUN_SESSION_ID, feel: 2 };
  const ratedState = logSession(importBatch(RUN_STATE, SHORT_RUN), input, CONTEXT);
  assert.deepEqual(listUnplannedIds(importBatch(ratedState, CLOSER_RUN)), [['health:b']]);
});

for (const sport of ['swim', 'strength']) {
  test(`with no pool, a generic workout completes the ${sport} session`, () => {
    const state = importBatch(createDayState({ [sport]: 30 }, NO_POOL), GENERIC_WORKOUT);
    assert.equal(getDaySession(state, sport).status, 'done');
  });
}

test('a generic workout that matches nothing makes no log', () => {
  assert.deepEqual(importBatch(RUN_STATE, GENERIC_WORKOUT).logs, []);
});

for (const [actualDurationMin, expectedMin] of [
  [null, 48],
  [45, 45],
]) {
  test(`actualDurationMin ${actualDurationMin} and a 48-minute activity resolve to ${expectedMin}`, () => {
    const state = importBatch(logRun({ actualDurationMin }), createActivity('health:a'));
    assert.equal(getDaySession(state).log.actualDurationMin, expectedMin);
  });
}

test('of several sessions, an activity completes the one with the closest duration', () => {
  const state = importBatch(
    createDayState({ strength: 45, swim: 25 }, NO_POOL),
    createActivity('health:a', { sport: 'strength', durationMin: 28 }),
  );
  assert.equal(getDaySession(state, 'swim').status, 'done');
  assert.equal(getDaySession(state, 'strength').status, 'planned');
});

test('at equal durations, strength completes a strength session before dryland', () => {
  const state = importBatch(
    createDayState({ swim: 30, strength: 30 }, NO_POOL),
    createActivity('health:a', { sport: 'strength', durationMin: 30 }),
  );
  assert.equal(getDaySession(state, 'strength').status, 'done');
});

test('a real swim completes dryland even when it lasts twice as long', () => {
  const state = importBatch(
    createDayState({ swim: 30 }, NO_POOL),
    createActivity('health:a', { sport: 'swim', durationMin: 60 }),
  );
  assert.equal(getDaySession(state, 'swim').status, 'done');
});

test('a skipped session is not matched', () => {
  const skippedState = skipSession(RUN_STATE, { sessionId: RUN_SESSION_ID }, CONTEXT);
  const state = importBatch(skippedState, createActivity('health:a'));
  assert.deepEqual(listUnplannedIds(state), [['health:a']]);
});

test('an activity uploaded 13 days late completes the session of its own date', () => {
  const context = createTestContext('2027-03-15');
  const state = importActivities(RUN_STATE, [createActivity('strava:1')], context);
  assert.equal(getDaySession(state).status, 'done');
});

test('the next read matches an unplanned activity to a session that was moved to its day', () => {
  const activity = createActivity('health:a', { localDate: '2027-03-01' });
  const input = { sessionId: RUN_SESSION_ID, date: '2027-03-01' };
  const movedState = moveSession(importBatch(RUN_STATE, activity), input, createTestContext());
  const state = importBatch(movedState, activity);
  assert.equal(getDaySession(state).status, 'done');
  assert.deepEqual(listUnplannedIds(state), []);
});

test('an activity adds its metrics to a manual log without changing the stored log', () => {
  const loggedState = logRun({ actualDurationMin: 45, feel: 2 });
  const state = importBatch(loggedState, createActivity('health:a', { avgHr: 151 }));
  assert.equal(state.logs, loggedState.logs);
  assert.equal(getDaySession(state).log.avgHr, 151);
});

test('an activity far above the plan joins a manual log of about its duration', () => {
  const activity = createActivity('health:a', { durationMin: 92 });
  const state = importBatch(logRun({ actualDurationMin: 90 }), activity);
  assert.deepEqual(listLinkedIds(getDaySession(state).log), ['health:a']);
});

test('an activity joins an unplanned log that the athlete added', () => {
  const input = { date: DATE, sport: 'bike', actualDurationMin: 50 };
  const loggedState = addUnplannedLog(RUN_STATE, input, CONTEXT);
  const state = importBatch(loggedState, createActivity('health:a', { sport: 'bike' }));
  assert.equal(state.logs, loggedState.logs);
  assert.deepEqual(listUnplannedIds(state), [['health:a']]);
});

test('an imported log stores no metric and no health id', () => {
  const activity = createActivity('health:a', { distanceM: 9000, avgHr: 151 });
  const [{ snapshot, ...log }] = importBatch(RUN_STATE, activity).logs;
  assert.equal(snapshot.durationMin, 45);
  assert.deepEqual(log, {
    id: `log:${RUN_SESSION_ID}`,
    sessionId: RUN_SESSION_ID,
    date: DATE,
    sport: 'run',
    source: 'health',
    actualDurationMin: null,
    rough: false,
    sportThreshold: 300,
    thresholdHr: 165,
    updatedAt: '1970-01-01T00:00:00.000Z',
  });
});

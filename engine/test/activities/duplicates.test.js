import assert from 'node:assert/strict';
import { test } from 'node:test';

import { deleteLog, updateLog } from '../../src/index.js';
import {
  CONTEXT,
  createActivity,
  getDaySession,
  importEachActivity,
  importBatch,
  listLinkedIds,
  listUnplannedIds,
  listUnplannedLogs,
  RUN_SESSION_ID,
  RUN_STATE,
} from './builders.js';

const HEALTH_RUN = createActivity('health:a', { avgHr: 151 });
const STRAVA_RUN = createActivity('strava:1', { time: '07:01:00', distanceM: 9000 });
const HEALTH_RIDE = createActivity('health:a', { sport: 'bike' });

function deleteRunLog(state) {
  return deleteLog(state, { logId: `log:${RUN_SESSION_ID}` }, CONTEXT);
}

for (const [kind, activity] of Object.entries({ matched: HEALTH_RUN, unmatched: HEALTH_RIDE })) {
  test(`importing a stored ${kind} activity again returns the same state`, () => {
    const state = importBatch(RUN_STATE, activity);
    assert.equal(importBatch(state, activity), state);
  });
}

test('an id that a batch repeats is stored once', () => {
  assert.equal(importBatch(RUN_STATE, HEALTH_RUN, HEALTH_RUN).activities.length, 1);
});

test('a later read adds an absent metric and changes no stored one', () => {
  const state = importEachActivity(RUN_STATE, HEALTH_RUN, {
    ...HEALTH_RUN,
    avgHr: 99,
    distanceM: 9000,
  });
  const { avgHr, distanceM } = getDaySession(state).log;
  assert.deepEqual([avgHr, distanceM], [151, 9000]);
});

for (const [order, state] of Object.entries({
  together: importBatch(RUN_STATE, HEALTH_RUN, STRAVA_RUN),
  'health first': importEachActivity(RUN_STATE, HEALTH_RUN, STRAVA_RUN),
  'Strava first': importEachActivity(RUN_STATE, STRAVA_RUN, HEALTH_RUN),
})) {
  test(`duplicates that arrive ${order} make one log with the metrics of both`, () => {
    const { actualDurationMin, avgHr, distanceM } = getDaySession(state).log;
    assert.deepEqual([actualDurationMin, avgHr, distanceM], [48, 151, 9000]);
    assert.equal(state.logs.length, 1);
  });
}

for (const [time, expectedIds] of [
  ['07:02:00', [['health:a', 'health:b']]],
  ['07:02:01', [['health:a'], ['health:b']]],
]) {
  test(`rides of one source at 07:00:00 and ${time} make ${expectedIds.length} log(s)`, () => {
    const secondRide = createActivity('health:b', { sport: 'bike', time });
    assert.deepEqual(
      listUnplannedIds(importEachActivity(RUN_STATE, HEALTH_RIDE, secondRide)),
      expectedIds,
    );
  });
}

test('activities of different sports with one start are not duplicates', () => {
  const state = importBatch(RUN_STATE, HEALTH_RIDE, STRAVA_RUN);
  assert.deepEqual(listLinkedIds(getDaySession(state).log), ['strava:1']);
  assert.deepEqual(listUnplannedIds(state), [['health:a']]);
});

test('a false start does not keep the run that follows it from matching', () => {
  const falseStart = createActivity('health:a', { durationSec: 20 });
  const state = importEachActivity(
    RUN_STATE,
    falseStart,
    createActivity('health:b', { time: '07:01:00' }),
  );
  assert.equal(getDaySession(state).log.actualDurationMin, 48);
  assert.deepEqual(listUnplannedIds(state), []);
});

test('an unplanned log keeps its rating when a duplicate arrives', () => {
  const input = { logId: 'log:health:a', feel: 5, rough: true };
  const ratedState = updateLog(importBatch(RUN_STATE, HEALTH_RIDE), input, CONTEXT);
  const state = importBatch(ratedState, { ...STRAVA_RUN, sport: 'bike' });
  const ratings = listUnplannedLogs(state).map(({ feel, rough }) => ({ feel, rough }));
  assert.deepEqual(ratings, [{ feel: 5, rough: true }]);
});

test('a deleted activity is not imported again', () => {
  const state = deleteRunLog(importBatch(RUN_STATE, HEALTH_RUN));
  assert.equal(importBatch(state, HEALTH_RUN), state);
});

test('the duplicate of a deleted activity is not imported', () => {
  const state = importBatch(deleteRunLog(importBatch(RUN_STATE, HEALTH_RUN)), STRAVA_RUN);
  assert.equal(getDaySession(state).status, 'planned');
  assert.deepEqual(listUnplannedIds(state), []);
});

test('another activity can complete a session whose log was deleted', () => {
  const deletedState = deleteRunLog(importBatch(RUN_STATE, HEALTH_RUN));
  const state = importBatch(deletedState, createActivity('health:b', { time: '18:00:00' }));
  assert.deepEqual(listLinkedIds(getDaySession(state).log), ['health:b']);
});

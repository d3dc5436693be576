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

test('a later read adds distanceM and keeps an avgHr that it lacks', () => {
  const laterRun = { ...HEALTH_RUN, avgHr: undefined, distanceM: 9000 };
  const { log } = getDaySession(importEachActivity(RUN_STATE, HEALTH_RUN, laterRun));
  assert.deepEqual([log.avgHr, log.distanceM], [151, 9000]);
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

test('strength and a run with one start are not duplicates', () => {
  const state = importBatch(RUN_STATE, { ...HEALTH_RUN, sport: 'strength' }, STRAVA_RUN);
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

test('a run that starts 90 seconds after a deleted 40-second one is imported', () => {
  const importedState = importBatch(RUN_STATE, createActivity('health:a', { durationSec: 40 }));
  const state = importBatch(
    deleteLog(importedState, { logId: 'log:health:a' }, CONTEXT),
    createActivity('health:b', { time: '07:01:30' }),
  );
  assert.equal(getDaySession(state).log.actualDurationMin, 48);
});

test('a stored activity stays when an overlapping one is deleted with another log', () => {
  const overlappingRide = createActivity('strava:1', { sport: 'bike', time: '07:03:00' });
  const importedState = importBatch(RUN_STATE, overlappingRide);
  const deletedState = deleteLog(importedState, { logId: 'log:strava:1' }, CONTEXT);
  const keptState = importBatch(RUN_STATE, HEALTH_RIDE);
  const activities = [...keptState.activities, ...deletedState.activities];
  assert.deepEqual(listUnplannedIds(importBatch({ ...keptState, activities })), [['health:a']]);
});

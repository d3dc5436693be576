// Overlapping recordings, workouts saved in parts, and hidden start times.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import pick from 'lodash/pick.js';

import { deleteLog } from '../../src/index.js';
import {
  CONTEXT,
  createActivity,
  createDayState,
  getDaySession,
  HIDDEN_TIME,
  importBatch,
  importEachActivity,
  listUnplannedIds,
  listUnplannedLogs,
  RUN_STATE,
} from './builders.js';

const PARTS = [
  createActivity('health:a', { time: '07:00:00', durationMin: 10, distanceM: 2000, avgHr: 130 }),
  createActivity('health:b', { time: '07:12:00', durationMin: 20, distanceM: 4500, avgHr: 166 }),
  createActivity('health:c', { time: '07:40:00', durationMin: 15, distanceM: 2500, avgHr: 142 }),
];

function createRide(id, time, durationMin, fields) {
  return createActivity(id, { sport: 'bike', time, durationMin, ...fields });
}

function listUnplannedMinutes(state) {
  return listUnplannedLogs(state).map((log) => log.actualDurationMin);
}

function getRunMetrics(state) {
  return pick(getDaySession(state).log, 'actualDurationMin', 'distanceM', 'avgHr');
}

test('rides of 07:00–08:05 and 07:03–08:04 are one of 65 minutes', () => {
  const rides = [createRide('health:a', '07:00:00', 65), createRide('strava:1', '07:03:00', 61)];
  assert.deepEqual(listUnplannedMinutes(importEachActivity(RUN_STATE, ...rides)), [65]);
});

for (const [time, expectedMinutes] of [
  ['07:40:00', [60]],
  ['08:15:00', [100]],
  ['08:15:01', [60, 40]],
]) {
  test(`a ride of 07:00–08:00 and a 40-minute one at ${time} log ${expectedMinutes}`, () => {
    const rides = [createRide('health:a', '07:00:00', 60), createRide('health:b', time, 40)];
    assert.deepEqual(listUnplannedMinutes(importBatch(RUN_STATE, ...rides)), expectedMinutes);
  });
}

test('three parts complete one session with their totals and a weighted avgHr', () => {
  const state = importEachActivity(RUN_STATE, ...PARTS);
  assert.deepEqual(getRunMetrics(state), { actualDurationMin: 45, distanceM: 9000, avgHr: 150 });
  assert.deepEqual(listUnplannedIds(state), []);
});

test('parts that both sources have count once', () => {
  const stravaParts = PARTS.map((part) => ({ ...part, source: 'strava' }));
  assert.equal(getRunMetrics(importBatch(RUN_STATE, ...PARTS, ...stravaParts)).distanceM, 9000);
});

test('a whole recording takes a metric that only its parts have', () => {
  const run = createActivity('strava:1', { durationMin: 55, movingDurationSec: 2700 });
  const state = importBatch(RUN_STATE, ...PARTS, { ...run, distanceM: 9100 });
  assert.deepEqual(getRunMetrics(state), { actualDurationMin: 45, distanceM: 9100, avgHr: 150 });
});

test('a 40-second part with no distanceM leaves the total distanceM', () => {
  const falseStart = createActivity('health:d', { time: '06:55:00', durationSec: 40 });
  assert.equal(getRunMetrics(importBatch(RUN_STATE, falseStart, ...PARTS)).distanceM, 9000);
});

test('a ride left recording for three days is not grouped with a later ride', () => {
  const state = importBatch(
    RUN_STATE,
    createRide('strava:1', '07:00:00', 3 * 1440, { movingDurationSec: 3600 }),
    createRide('strava:2', '18:00:00', 30),
  );
  assert.deepEqual(listUnplannedMinutes(state), [60, 30]);
});

test('two untimed rides of a day are two logs', () => {
  const rides = [createRide('strava:1', HIDDEN_TIME, 30), createRide('strava:2', HIDDEN_TIME, 30)];
  assert.deepEqual(listUnplannedMinutes(importBatch(RUN_STATE, ...rides)), [30, 30]);
});

test('each untimed ride pairs with the health ride of the closest duration', () => {
  const state = importEachActivity(
    RUN_STATE,
    createRide('strava:1', HIDDEN_TIME, 33),
    createRide('health:a', '07:00:00', 30),
    createRide('health:b', '18:00:00', 33),
    createRide('strava:2', HIDDEN_TIME, 30),
  );
  assert.deepEqual(listUnplannedIds(state), [
    ['health:b', 'strava:1'],
    ['health:a', 'strava:2'],
  ]);
});

test('an untimed 60-minute ride does not pair with a 45-minute one', () => {
  const rides = [createRide('health:a', '07:00:00', 45), createRide('strava:1', HIDDEN_TIME, 60)];
  assert.deepEqual(listUnplannedMinutes(importBatch(RUN_STATE, ...rides)), [45, 60]);
});

test('untimed duplicates of three parts count once', () => {
  const { start } = createActivity('strava:1', { time: HIDDEN_TIME });
  const stravaParts = PARTS.map((part) => ({ ...part, source: 'strava', start }));
  const state = importBatch(RUN_STATE, ...PARTS, ...stravaParts);
  assert.deepEqual([getRunMetrics(state).actualDurationMin, listUnplannedIds(state)], [45, []]);
});

test('an untimed ride and run complete a brick', () => {
  const state = importBatch(
    createDayState({ brick: 120 }),
    createRide('strava:1', HIDDEN_TIME, 100),
    createActivity('strava:2', { time: HIDDEN_TIME, durationMin: 25 }),
  );
  assert.equal(getDaySession(state, 'bike').log.actualDurationMin, 125);
});

test('of two untimed rides, only the duplicate of a deleted ride is not imported', () => {
  const importedState = importBatch(RUN_STATE, createRide('health:a', '07:00:00', 30));
  const state = importBatch(
    deleteLog(importedState, { logId: 'log:health:a' }, CONTEXT),
    createRide('strava:1', HIDDEN_TIME, 30),
    createRide('strava:2', HIDDEN_TIME, 32),
  );
  assert.deepEqual(listUnplannedIds(state), [['strava:2']]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { importSourceActivities, logSession, updateLog } from '../../src/index.js';
import { createTestContext } from '../support/fixtures.js';
import {
  CONTEXT,
  createActivity,
  createDayState,
  getDaySession,
  importBatch,
  listLinkedIds,
  listUnplannedLogs,
  RUN_SESSION_ID,
  RUN_STATE,
} from './builders.js';

const RUN = createActivity('strava:1', { distanceM: 9000 });
const RIDE = createActivity('strava:2', { sport: 'bike' });
const RUN_LOG_ID = `log:${RUN_SESSION_ID}`;
const MATCHED_STATE = importBatch(RUN_STATE, RUN);

function readStrava(state, activities, context = CONTEXT) {
  return importSourceActivities(state, { source: 'strava', activities }, context);
}

function listUnplannedValues(state, ...fields) {
  return listUnplannedLogs(state).map((log) => fields.map((field) => log[field]));
}

test('an unchanged read returns the same state', () => {
  const state = importBatch(MATCHED_STATE, RIDE);
  assert.equal(readStrava(state, [RUN, RIDE]), state);
});

test('a cropped activity changes the metrics of its log', () => {
  const state = readStrava(MATCHED_STATE, [{ ...RUN, durationSec: 2400, distanceM: 7500 }]);
  const { actualDurationMin, distanceM } = getDaySession(state).log;
  assert.deepEqual([actualDurationMin, distanceM], [40, 7500]);
});

test('an unplanned activity that is cropped into range completes the session', () => {
  const state = readStrava(importBatch(RUN_STATE, { ...RUN, durationSec: 9000 }), [RUN]);
  assert.deepEqual([getDaySession(state).status, listUnplannedLogs(state)], ['done', []]);
});

test('an activity that is cropped out of range reopens its session', () => {
  const state = readStrava(MATCHED_STATE, [{ ...RUN, durationSec: 600 }]);
  assert.equal(getDaySession(state).status, 'planned');
});

test('a run that becomes a ride leaves its session, with its feel', () => {
  const ratedState = updateLog(MATCHED_STATE, { logId: RUN_LOG_ID, feel: 4 }, CONTEXT);
  const state = readStrava(ratedState, [{ ...RUN, sport: 'bike' }]);
  assert.equal(getDaySession(state).status, 'planned');
  assert.deepEqual(listUnplannedValues(state, 'sport', 'feel'), [['bike', 4]]);
});

test('an unplanned log follows the sport and localDate of its activity', () => {
  const swim = createActivity('strava:2', { sport: 'swim', localDate: '2027-03-05' });
  const state = readStrava(importBatch(RUN_STATE, RIDE), [swim], createTestContext('2027-03-06'));
  assert.deepEqual(listUnplannedValues(state, 'sport', 'date', 'sportThreshold'), [
    ['swim', '2027-03-05', 110],
  ]);
});

test('a deletion at the source reopens the session', () => {
  assert.equal(getDaySession(readStrava(MATCHED_STATE, [])).status, 'planned');
});

test('a deletion at the source erases the metrics', () => {
  const [{ start, durationSec, distanceM }] = readStrava(MATCHED_STATE, []).activities;
  assert.deepEqual([start, durationSec, distanceM], [undefined, undefined, undefined]);
});

test('a deletion at the source leaves the duplicate from the other source', () => {
  const state = readStrava(importBatch(MATCHED_STATE, createActivity('health:a')), []);
  assert.deepEqual(listLinkedIds(getDaySession(state).log), ['health:a']);
});

test('a deletion at the source keeps entered fields', () => {
  const input = { logId: RUN_LOG_ID, feel: 4, distanceM: 8000 };
  const { log } = getDaySession(readStrava(updateLog(MATCHED_STATE, input, CONTEXT), []));
  assert.deepEqual([log.feel, log.distanceM], [4, 8000]);
});

test('a deletion at the source keeps a manual log', () => {
  const loggedState = logSession(RUN_STATE, { sessionId: RUN_SESSION_ID }, CONTEXT);
  const state = readStrava(importBatch(loggedState, RUN), []);
  assert.equal(getDaySession(state).log.actualDurationMin, 45);
});

test('after a deletion at the source, the next closest activity completes the session', () => {
  const jog = createActivity('strava:3', { time: '18:00:00', durationMin: 30 });
  const state = readStrava(importBatch(MATCHED_STATE, jog), [jog]);
  assert.deepEqual(listLinkedIds(getDaySession(state).log), ['strava:3']);
});

test('deleting the run of a brick at the source reopens the brick', () => {
  const run = createActivity('strava:1', { time: '07:50:00', durationMin: 15 });
  const state = readStrava(importBatch(createDayState({ brick: 60 }), RIDE, run), [RIDE]);
  assert.equal(getDaySession(state, 'bike').status, 'planned');
});

test('an activity that returns to the source is imported again', () => {
  const state = readStrava(readStrava(MATCHED_STATE, []), [RUN]);
  assert.equal(getDaySession(state).log.distanceM, 9000);
});

test('an activity older than 14 days is not erased by a read that lacks it', () => {
  assert.equal(readStrava(MATCHED_STATE, [], createTestContext('2027-03-16')), MATCHED_STATE);
});

const MERGED_RIDE = createActivity('strava:9', { sport: 'bike', durationMin: 150 });

for (const [description, reads] of [
  ['one read', [[MERGED_RIDE]]],
  ['two reads', [[], [MERGED_RIDE]]],
]) {
  test(`rides merged at the source, seen in ${description}, are one log with their feel`, () => {
    const laterRide = createActivity('strava:3', { sport: 'bike', time: '08:40:00' });
    const input = { logId: 'log:strava:2', feel: 4 };
    const ratedState = updateLog(importBatch(RUN_STATE, RIDE, laterRide), input, CONTEXT);
    const state = reads.reduce((nextState, read) => readStrava(nextState, read), ratedState);
    assert.deepEqual(listUnplannedValues(state, 'actualDurationMin', 'feel'), [[150, 4]]);
  });
}

test('a rated activity that is cropped into range under a new id completes the session', () => {
  const unplannedState = importBatch(RUN_STATE, { ...RUN, durationSec: 9000 });
  const ratedState = updateLog(unplannedState, { logId: 'log:strava:1', feel: 4 }, CONTEXT);
  const state = readStrava(ratedState, [{ ...RUN, sourceId: '9' }]);
  assert.deepEqual([getDaySession(state).log.feel, listUnplannedLogs(state)], [4, []]);
});

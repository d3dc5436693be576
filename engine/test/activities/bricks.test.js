import assert from 'node:assert/strict';
import { test } from 'node:test';

import { logSession, unlinkActivity, updateLog } from '../../src/index.js';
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
} from './builders.js';
import { pullRecords } from './twoPhones.js';

const BRICK_STATE = createDayState({ brick: 120 });
// The ride ends at 08:40.
const RIDE = createActivity('health:ride', { sport: 'bike', durationMin: 100 });
const RUN = createRun('08:45:00');

function createRun(time, fields) {
  return createActivity('health:run', { time, durationMin: 20, ...fields });
}

function getBrick(state) {
  return getDaySession(state, 'bike');
}

for (const [order, state] of Object.entries({
  together: importBatch(BRICK_STATE, RUN, RIDE),
  'ride first': importEachActivity(BRICK_STATE, RIDE, RUN),
  'run first': importEachActivity(BRICK_STATE, RUN, RIDE),
})) {
  test(`legs that arrive ${order} complete a brick and count once`, () => {
    assert.equal(getBrick(state).log.actualDurationMin, 120);
    assert.deepEqual(listUnplannedIds(state), []);
  });
}

for (const [time, expectedStatus] of [
  ['06:30:00', 'planned'],
  ['08:38:00', 'done'],
  ['09:10:00', 'done'],
  ['09:10:01', 'planned'],
]) {
  test(`a ride from 07:00 to 08:40 and a run at ${time} leave a brick ${expectedStatus}`, () => {
    assert.equal(getBrick(importBatch(BRICK_STATE, RIDE, createRun(time))).status, expectedStatus);
  });
}

test('a ride alone does not complete a brick', () => {
  assert.deepEqual(listUnplannedIds(importBatch(BRICK_STATE, RIDE)), [['health:ride']]);
});

test('legs under half of the planned duration do not complete a brick', () => {
  const state = importBatch(createDayState({ brick: 245 }), RIDE, RUN);
  assert.equal(getBrick(state).status, 'planned');
});

test('a run after midnight completes the brick of the day before', () => {
  const ride = { ...RIDE, start: `${DATE}T22:15:00.000Z` };
  const run = createRun('00:05:00', { localDate: '2027-03-03' });
  assert.equal(getBrick(importEachActivity(BRICK_STATE, ride, run)).log.actualDurationMin, 120);
});

test('a run that arrived first and completed a run session moves to the brick', () => {
  const state = importEachActivity(createDayState({ brick: 120, run: 30 }), RUN, RIDE);
  assert.equal(getBrick(state).status, 'done');
  assert.equal(getDaySession(state, 'run').status, 'planned');
});

test('a brick inherits the rating of its first leg but not its typed distance', () => {
  const input = { logId: 'log:health:ride', feel: 4, distanceM: 45_000 };
  const ratedState = updateLog(importBatch(BRICK_STATE, RIDE), input, CONTEXT);
  const { log } = getBrick(importBatch(ratedState, RUN));
  assert.deepEqual([log.feel, log.distanceM], [4, undefined]);
});

test('each leg joins a brick that the athlete logged as it arrives', () => {
  const input = { sessionId: `${DATE}:bike`, actualDurationMin: 120 };
  const rideState = importBatch(logSession(BRICK_STATE, input, CONTEXT), RIDE);
  assert.deepEqual(listLinkedIds(getBrick(rideState).log), ['health:ride']);
  const state = importBatch(rideState, RUN);
  assert.deepEqual(listLinkedIds(getBrick(state).log), ['health:ride', 'health:run']);
});

test('unlinking one leg leaves the brick done by the other', () => {
  const importedState = importBatch(BRICK_STATE, RIDE, RUN);
  const state = unlinkActivity(importedState, { activityId: 'health:run' }, CONTEXT);
  assert.deepEqual(listLinkedIds(getBrick(importBatch(state, RIDE, RUN)).log), ['health:ride']);
});

test('an unlinked leg adds no minutes to its brick', () => {
  const importedState = importBatch(BRICK_STATE, RIDE, RUN);
  const state = unlinkActivity(importedState, { activityId: 'health:run' }, CONTEXT);
  assert.deepEqual(getBrick(state).log.durationMinBySport, { bike: 100 });
});

for (const [healthLeg, stravaLeg, expectedMinutes] of [
  [RIDE, { ...RUN, source: 'strava', durationSec: 1500 }, { bike: 100, run: 25 }],
  [RUN, { ...RIDE, source: 'strava', durationSec: 5400 }, { bike: 90, run: 20 }],
]) {
  const syncedState = pullRecords(BRICK_STATE, importBatch(BRICK_STATE, healthLeg, stravaLeg));

  test(`a ${healthLeg.sport} leg on another phone counts its planned minutes`, () => {
    assert.deepEqual(getBrick(syncedState).log.durationMinBySport, expectedMinutes);
  });

  test(`a brick with a ${healthLeg.sport} leg on another phone stays done after an import`, () => {
    const swim = createActivity('strava:swim', { sport: 'swim', time: '18:00:00' });
    assert.equal(getBrick(importBatch(syncedState, stravaLeg, swim)).status, 'done');
  });
}

test("Strava legs stay one brick when only another phone's health ride reaches the run", () => {
  const stravaActivities = [
    { ...RIDE, source: 'strava', durationSec: 2400 },
    { ...RUN, source: 'strava' },
    createActivity('strava:swim', { sport: 'swim', time: '18:00:00' }),
  ];
  const state = pullRecords(BRICK_STATE, importBatch(BRICK_STATE, RIDE, ...stravaActivities));
  assert.equal(importBatch(state, ...stravaActivities), state);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { logSession } from '../../src/index.js';
import { createFixedState } from '../adaptation/fixedPlan.js';
import {
  CONTEXT,
  createActivity,
  createDayState,
  DATE,
  getDaySession,
  importBatch,
} from './builders.js';

// 100 minutes of riding and 20 of running.
const BRICK_STATE = createDayState({ brick: 120 });
const RIDE = createActivity('health:ride', { sport: 'bike', durationMin: 90 });
const RUN = createActivity('health:run', { time: '08:35:00', durationMin: 35 });
// 60 minutes of riding and 10 of strength.
const STRENGTH_BLOCK_STATE = createFixedState({
  weekPattern: [
    {
      dayIndex: 1,
      sport: 'bike',
      templateId: 'bike-easy',
      durationMin: 70,
      hasStrengthBlock: true,
    },
  ],
});

function logRide(state, fields) {
  return logSession(state, { sessionId: `${DATE}:bike`, ...fields }, CONTEXT);
}

function getDurationMinBySport(state, sport = 'bike') {
  return getDaySession(state, sport).log.durationMinBySport;
}

for (const [description, state, expectedMinutes] of [
  ['its recorded legs', importBatch(BRICK_STATE, RIDE, RUN), { bike: 90, run: 35 }],
  ['a typed 60 minutes', logRide(BRICK_STATE, { actualDurationMin: 60 }), { bike: 50, run: 10 }],
  ['a manual log and a ride', importBatch(logRide(BRICK_STATE), RIDE), { bike: 90, run: 20 }],
  [
    'its recordings on another phone',
    { ...importBatch(BRICK_STATE, RIDE, RUN), activities: [] },
    { bike: 100, run: 20 },
  ],
]) {
  test(`a brick with ${description} has durationMinBySport ${JSON.stringify(expectedMinutes)}`, () => {
    assert.deepEqual(getDurationMinBySport(state), expectedMinutes);
  });
}

for (const [actualDurationMin, expectedMin] of [
  [null, 60],
  [80, 70],
  [70, 60],
  [60, 60],
  [40, 40],
]) {
  test(`actualDurationMin ${actualDurationMin} of a 60 + 10 session is ${expectedMin} of riding`, () => {
    const state = logRide(STRENGTH_BLOCK_STATE, { actualDurationMin });
    assert.deepEqual(getDurationMinBySport(state), { bike: expectedMin });
  });
}

test('a recorded ride of 90 minutes keeps them all in a session with a strength block', () => {
  assert.deepEqual(getDurationMinBySport(importBatch(STRENGTH_BLOCK_STATE, RIDE)), { bike: 90 });
});

for (const [sport, expectedSport] of [
  ['swim', 'swim'],
  ['strength', 'dryland'],
]) {
  test(`a ${sport} activity that completes dryland counts as ${expectedSport}`, () => {
    const state = importBatch(
      createDayState({ swim: 30 }, { equipment: { pool: false } }),
      createActivity('health:a', { sport, durationMin: 28 }),
    );
    assert.deepEqual(getDurationMinBySport(state, 'swim'), { [expectedSport]: 28 });
  });
}

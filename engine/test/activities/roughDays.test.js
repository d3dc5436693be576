import assert from 'node:assert/strict';
import { test } from 'node:test';

import { deleteLog, updateLog } from '../../src/index.js';
import { listRecords } from '../../src/records.js';
import { CONTEXT, createActivity, getDaySession, importBatch, RUN_STATE } from './builders.js';

const ROUGH_DATE = '2027-03-01';
const LOG_ID = 'log:health:a';
const RIDE = createActivity('health:a', { sport: 'bike', localDate: ROUGH_DATE, durationMin: 20 });
const ROUGH_STATE = updateLog(
  importBatch(RUN_STATE, RIDE),
  { logId: LOG_ID, rough: true },
  CONTEXT,
);

test('rough on a local-only log stores a roughDay with no field of the workout', () => {
  assert.deepEqual(ROUGH_STATE.adjustments, [
    {
      id: `roughDay:${ROUGH_DATE}`,
      type: 'roughDay',
      date: ROUGH_DATE,
      createdAt: CONTEXT.now,
      updatedAt: CONTEXT.now,
    },
  ]);
});

test('a phone with only the roughDay shows the same eased session', () => {
  const state = importBatch({ ...RUN_STATE, adjustments: ROUGH_STATE.adjustments });
  assert.equal(getDaySession(state).durationMin, 34);
  assert.deepEqual(getDaySession(state), getDaySession(ROUGH_STATE));
});

for (const [description, state] of Object.entries({
  'clearing rough': updateLog(ROUGH_STATE, { logId: LOG_ID, rough: false }, CONTEXT),
  'deleting the log': deleteLog(ROUGH_STATE, { logId: LOG_ID }, CONTEXT),
  'a Strava duplicate, whose log syncs,': importBatch(ROUGH_STATE, { ...RIDE, source: 'strava' }),
})) {
  test(`${description} deletes the roughDay`, () => {
    assert.deepEqual(listRecords(state, 'adjustments'), []);
  });
}

test('an import adds the missing roughDay of a stored log', () => {
  const state = importBatch({ ...ROUGH_STATE, adjustments: [] });
  assert.deepEqual(state.adjustments, ROUGH_STATE.adjustments);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { importActivities, resolveInjury, skipSession } from '../../src/index.js';
import { createTestContext, getTestSession } from '../support/fixtures.js';
import {
  addInjuries,
  createFixedState,
  FIXED_STATE,
  listReasonTexts,
  logOnDate,
} from './fixedPlan.js';

const RUN_ID = '2027-03-02:run';

function importWorkout(state, { source, sport, date, durationMin }) {
  const start = `${date}T06:00:00.000Z`;
  const activity = {
    source,
    sourceId: date,
    sport,
    start,
    localDate: date,
    durationSec: durationMin * 60,
  };
  return importActivities(state, [activity], createTestContext(date));
}

/** Records each Sunday run up to 4 April as 67 minutes. The last, limited to 70, counts in full. */
function createShortRunState(source) {
  const weekPattern = [{ dayIndex: 6, sport: 'run', templateId: 'run-long', durationMin: 100 }];
  return ['03-07', '03-14', '03-21', '03-28', '04-04'].reduce(
    (state, day) =>
      importWorkout(state, { source, sport: 'run', date: `2027-${day}`, durationMin: 67 }),
    createFixedState({ weekPattern }),
  );
}

function listFinishedReasonTexts(state, sessionId) {
  return listReasonTexts(getTestSession(logOnDate(state, sessionId), sessionId));
}

test('a finished session keeps its reason after the injury is resolved on the same day', () => {
  const loggedState = logOnDate(addInjuries(FIXED_STATE, { run: 'mild' }), RUN_ID);
  const input = { injuryId: loggedState.injuries[0].id };
  const state = resolveInjury(loggedState, input, createTestContext('2027-03-02', '20:00'));
  assert.deepEqual(listReasonTexts(getTestSession(state, RUN_ID)), [
    '42 min in zones 1–2, was 60: your run niggle',
  ]);
});

test('a skipped session that is then logged has no reason', () => {
  const state = skipSession(FIXED_STATE, { sessionId: RUN_ID }, createTestContext());
  assert.deepEqual(listFinishedReasonTexts(state, RUN_ID), []);
});

test('an unfinished session names the duration of a health workout', () => {
  const session = getTestSession(createShortRunState('health'), '2027-04-11:run', '2027-04-11');
  assert.deepEqual(listReasonTexts(session), [
    '75 min, was 100: your longest run in the last month is 67 min',
  ]);
});

test('a snapshot keeps the duration of a Strava activity', () => {
  assert.deepEqual(listFinishedReasonTexts(createShortRunState('strava'), '2027-04-11:run'), [
    '75 min, was 100: your longest run in the last month is 67 min',
  ]);
});

test('a snapshot omits the duration of a health workout', () => {
  assert.deepEqual(listFinishedReasonTexts(createShortRunState('health'), '2027-04-11:run'), [
    '75 min, was 100: your runs grow step by step from what you have logged',
  ]);
});

test('a snapshot omits the weekday of an overload by a health workout', () => {
  const workout = { source: 'health', sport: 'bike', date: '2027-03-01', durationMin: 200 };
  assert.deepEqual(listFinishedReasonTexts(importWorkout(FIXED_STATE, workout), RUN_ID), [
    '45 min, was 60: you did much more than planned',
  ]);
});

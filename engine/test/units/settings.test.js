import assert from 'node:assert/strict';
import { test } from 'node:test';

import pick from 'lodash/pick.js';

import * as engine from '../../src/index.js';
import { WORKOUT_TEMPLATES } from '../../src/workouts/catalog.js';
import {
  createTestContext,
  createTestState,
  getTestSession,
  getTestWeeks,
  listTestSessions,
  METRIC_UNITS,
  US_UNITS,
} from '../support/fixtures.js';

const METRIC_TEXT = /\d\s?m\b|\bkm\b|metre/i;

const context = createTestContext();

function listPlanTexts(state) {
  const thresholds = engine.getThresholds(state);
  return getTestWeeks(state).flatMap(({ sessions, removedSessions }) => [
    ...[...sessions, ...removedSessions].flatMap(({ title, reasons }) => [
      title,
      ...reasons.map(({ text }) => text),
    ]),
    ...sessions
      .flatMap((session) => engine.describeSteps(session, thresholds, state.profile))
      .flatMap(({ label, text, targetText }) => [label, text, targetText]),
  ]);
}

function logFirstSwim(state) {
  const { id, date } = listTestSessions(state).find(({ sport }) => sport === 'swim');
  return { id, date, state: engine.logSession(state, { sessionId: id }, createTestContext(date)) };
}

function importActivity(state, fields) {
  const activity = {
    source: 'health',
    sourceId: '1',
    start: '2027-03-05T06:00:00.000Z',
    localDate: '2027-03-05',
  };
  return engine.importActivities(
    state,
    [{ ...activity, ...fields }],
    createTestContext('2027-03-05'),
  );
}

for (const [name, profile] of Object.entries({
  'known thresholds': {},
  'threshold tests': { cssSecPer100m: null, runThresholdSecPerKm: null },
  'a longestSwimM of 0': { longestSwimM: 0, cssSecPer100m: null },
  'no pool': { cssSecPer100m: null, equipment: { pool: false } },
})) {
  test(`plans in miles and yards with ${name} have no metric text`, () => {
    for (const distance of ['sprint', 'olympic', 'half', 'full']) {
      const state = createTestState({ profile: { ...profile, ...US_UNITS }, race: { distance } });

      assert.deepEqual(
        listPlanTexts(state).filter((text) => METRIC_TEXT.test(text)),
        [],
      );
    }
  });
}

test('no template description names a metric distance', () => {
  for (const { description } of WORKOUT_TEMPLATES) assert.doesNotMatch(description, METRIC_TEXT);
});

test('updateProfile keeps the stored plan when the units change', () => {
  const state = createTestState();

  assert.equal(engine.updateProfile(state, US_UNITS, context).plan, state.plan);
});

test('the units change no date, prescription or load of a session', () => {
  const listSessions = (units) =>
    listTestSessions(
      logFirstSwim(createTestState({ profile: { longestSwimM: 100, ...units } })).state,
    ).map((session) =>
      pick(
        session,
        'id',
        'date',
        'templateId',
        'durationMin',
        'prescription.continuousSwimM',
        'load',
      ),
    );

  assert.deepEqual(listSessions(US_UNITS), listSessions(METRIC_UNITS));
});

test('undoPlanEdits keeps units that were changed after the edit', () => {
  const editedState = engine.updateProfile(createTestState(), { sessionsPerWeek: 6 }, context);
  const state = engine.updateProfile(editedState, US_UNITS, context);

  assert.equal(engine.undoPlanEdits(state, {}, context).profile.poolUnit, 'yd');
});

for (const [loggedUnits, laterUnits] of [
  [METRIC_UNITS, US_UNITS],
  [US_UNITS, METRIC_UNITS],
]) {
  test(`a swim logged with poolUnit ${loggedUnits.poolUnit} keeps its step rows after a change of units`, () => {
    const { state, id, date } = logFirstSwim(createTestState({ profile: loggedUnits }));
    const describeSwim = (anyState) =>
      engine.describeSteps(getTestSession(anyState, id, date), anyState.profile, anyState.profile);

    const changedState = engine.updateProfile(state, laterUnits, createTestContext(date));

    assert.deepEqual(describeSwim(changedState), describeSwim(state));
  });
}

test('a recorded swim of 450 yd reads as 450 yd', () => {
  const { activities } = importActivity(createTestState(), {
    sport: 'swim',
    durationSec: 600,
    distanceM: 450 * 0.9144,
  });

  assert.equal(engine.formatDistance(activities[0].distanceM, 'swim', US_UNITS), '450 yd');
});

test('a run at the threshold pace per mile suggests no new threshold', () => {
  const profile = { runThresholdSecPerKm: engine.convertToStoredPace(480, 'mi') };
  const run = { sport: 'run', durationSec: 5 * 480, distanceM: engine.convertToMetres(5, 'mi') };

  const notices = engine.getNotices(
    importActivity(createTestState({ profile }), run),
    createTestContext('2027-03-05'),
  );

  assert.ok(notices.every(({ type }) => type !== 'thresholdSuggested'));
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import uniqBy from 'lodash/uniqBy.js';

import { createTestState, getTestWeeks } from '../support/fixtures.js';
import {
  createRace,
  getPlanDate,
  getPurpose,
  isLoadingWeek,
  listSessions,
  listSportSessions,
} from './planQueries.js';

function listPlanSessions(overrides) {
  return listSessions(getTestWeeks(createTestState(overrides)));
}

function listTests(overrides) {
  return listPlanSessions(overrides)
    .filter(({ testSport }) => testSport)
    .map(({ weekIndex, testSport }) => `${weekIndex} ${testSport}`);
}

for (const [distance, weekCount, minTemplateCount] of [
  ['olympic', 16, 35],
  ['full', 34, 45],
]) {
  for (const currentWeeklyHours of [null, 10]) {
    test(`a ${weekCount}-week ${distance} plan from ${currentWeeklyHours ?? 'default'} hours uses ${minTemplateCount} templates or more`, () => {
      const sessions = listPlanSessions({
        race: createRace(distance, weekCount),
        profile: { currentWeeklyHours },
      });
      assert.ok(uniqBy(sessions, 'templateId').length >= minTemplateCount);
    });
  }
}

test('levels rise through 1–3 in base, 4–6 in build and 7–9 in peak', () => {
  const sessions = listSessions(getTestWeeks(createTestState()).filter(isLoadingWeek));
  assert.deepEqual(
    listSportSessions(sessions, ['strength']).map(({ prescription }) => prescription.level),
    [1, 1, 1, 2, 2, 3, 4, 4, 5, 6, 7, 9],
  );
});

test('a recovery week is prescribed at the lightened level', () => {
  const { sessions } = getTestWeeks(createTestState())[3];
  assert.deepEqual(new Set(sessions.map(({ prescription }) => prescription.level)), new Set([0]));
});

test('the long ride grows from each block to the next', () => {
  const longRides = listPlanSessions({ race: createRace('full', 34) }).filter(
    ({ isLong, sport, weekIndex }) => isLong && sport !== 'run' && weekIndex % 4 === 3,
  );
  longRides.slice(1).forEach(({ id, durationMin }, previousIndex) => {
    assert.ok(durationMin > longRides[previousIndex].durationMin, id);
  });
});

test('both peak weeks have a race-pace brick', () => {
  const peakSessions = listSessions(
    getTestWeeks(createTestState()).filter(({ phase }) => phase === 'peak'),
  );
  assert.deepEqual(listSportSessions(peakSessions, ['brick']).map(getPurpose), [
    'longRacePace',
    'longRacePace',
  ]);
});

for (const [race, expectedDistanceM] of [
  [createRace('olympic', 16), 1500],
  [createRace('full', 34), 3800],
]) {
  test(`a ${race.distance} plan at default hours has a continuous swim of ${expectedDistanceM} m`, () => {
    const steps = listPlanSessions({ race, profile: { currentWeeklyHours: null } }).flatMap(
      (session) => session.steps,
    );
    assert.ok(steps.some(({ distanceM }) => distanceM === expectedDistanceM));
  });
}

test('bricks keep their race pace when a week ends between the long run and the long ride', () => {
  const sessions = listPlanSessions({
    race: { date: getPlanDate(24, 5) },
    profile: { longDay: 0 },
  });
  assert.deepEqual(
    new Set(listSportSessions(sessions, ['brick']).map(getPurpose)),
    new Set(['longRacePace']),
  );
});

test('tests come one a week from week 1, and again eight weeks later', () => {
  assert.deepEqual(listTests({ profile: { currentWeeklyHours: 8 } }), [
    '1 swim',
    '2 bike',
    '3 run',
    '9 swim',
    '10 bike',
    '11 run',
  ]);
});

test('a test that no early session can hold is deferred, not dropped', () => {
  const sessions = listPlanSessions({
    profile: { currentWeeklyHours: 3.5 },
    race: createRace('olympic', 24),
  });
  assert.ok(sessions.find(({ testSport }) => testSport === 'run').weekIndex > 3);
});

test('a plan without a pool has no swim test', () => {
  const tests = listTests({ profile: { currentWeeklyHours: 8, equipment: { pool: false } } });
  assert.deepEqual(tests, ['2 bike', '3 run', '10 bike', '11 run']);
});

test('an athlete on 4.5 hours takes the swim test, which has zone 5, in week 5', () => {
  assert.ok(
    listTests({ profile: { currentWeeklyHours: 4.5, sessionsPerWeek: 5 } }).includes('5 swim'),
  );
});

test('the two peak weeks of a full have different bricks', () => {
  const weeks = getTestWeeks(createTestState({ race: createRace('full', 34) }));
  const bricks = listSportSessions(listSessions(weeks.slice(30, 32)), ['brick']);
  assert.equal(uniqBy(bricks, 'title').length, 2);
});

test('the last peak week of a full stops at a 240-minute brick and a 120-minute run', () => {
  const { sessions } = getTestWeeks(createTestState({ race: createRace('full', 34) }))[31];
  const longSessions = sessions.filter(({ isLong }) => isLong);
  assert.deepEqual(
    longSessions.map(({ durationMin }) => durationMin),
    [240, 120],
  );
});

test('a first sprint that stays under three hours a week has no bike or run test', () => {
  const profile = { currentWeeklyHours: 2, sessionsPerWeek: 4, limiter: 'swim' };
  const sessions = listPlanSessions({ race: createRace('sprint', 12), profile });
  assert.deepEqual(
    listSportSessions(sessions, ['bike', 'run']).filter(({ testSport }) => testSport),
    [],
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import uniq from 'lodash/uniq.js';

import { getRacePacing } from '../../src/workouts/racePacing.js';
import { getTemplate } from '../../src/workouts/catalog.js';
import { getWeekday, updateProfile } from '../../src/index.js';
import { createTestState, getLongestStepM, getTestWeeks } from '../support/fixtures.js';
import {
  createPlanContext,
  createRace,
  getLongestMin,
  isLoadingWeek,
  listSessions,
  listSportSessions,
} from './planQueries.js';

const NO_THRESHOLDS = { runThresholdSecPerKm: null, ftpW: null, cssSecPer100m: null };

function createWeeks(profile, race = createRace('sprint', 20)) {
  return getTestWeeks(createTestState({ race, profile: { sessionsPerWeek: 5, ...profile } }));
}

function listBeginnerSports({ sessions }) {
  const isForBeginners = ({ templateId }) => getTemplate(templateId).audience === 'beginner';
  return uniq(sessions.filter(isForBeginners).map(({ sport }) => sport)).sort();
}

function listContinuousDistances(weeks) {
  return listSportSessions(listSessions(weeks), ['swim']).flatMap(
    ({ prescription }) => prescription.continuousSwimM ?? prescription.raceSwimM ?? [],
  );
}

for (const [description, profile, expectedSports] of [
  [
    '3 hours and no thresholds',
    { ...NO_THRESHOLDS, currentWeeklyHours: 3 },
    ['bike', 'run', 'swim'],
  ],
  ['4 hours and no thresholds', { ...NO_THRESHOLDS, currentWeeklyHours: 4 }, []],
  [
    '3 hours and a run threshold',
    { ...NO_THRESHOLDS, currentWeeklyHours: 3, runThresholdSecPerKm: 210 },
    ['bike', 'swim'],
  ],
  [
    '2 hours and longestSwimM 400',
    { ...NO_THRESHOLDS, currentWeeklyHours: 2, longestSwimM: 400 },
    ['bike', 'run'],
  ],
  ['10 hours and longestRunMin 0', { currentWeeklyHours: 10, longestRunMin: 0 }, ['run']],
]) {
  test(`with ${description}, week 1 has beginner workouts in [${expectedSports}]`, () => {
    assert.deepEqual(listBeginnerSports(createWeeks(profile)[0]), expectedSports);
  });
}

test('the long ride and run of week 1 are longestRideMin and longestRunMin', () => {
  const profile = { currentWeeklyHours: 7, longestRideMin: 150, longestRunMin: 40 };
  const [{ sessions }] = createWeeks(profile, createRace('half', 24));
  assert.deepEqual(
    [getLongestMin(sessions, ['bike']), getLongestMin(sessions, ['run'])],
    [150, 40],
  );
});

test('longestRunMin 90 on 3 hours starts at a third of the week', () => {
  const [{ sessions }] = createWeeks({
    currentWeeklyHours: 3,
    sessionsPerWeek: 4,
    longestRideMin: 30,
    longestRunMin: 90,
  });
  assert.ok(getLongestMin(sessions, ['run']) >= 60);
});

test('longDay holds the long run for the first block when longestRunMin exceeds longestRideMin', () => {
  const sessions = listSessions(createWeeks({ longestRideMin: 30, longestRunMin: 60 }).slice(0, 5));
  assert.deepEqual(
    sessions.filter(({ date }) => getWeekday(date) === 6).map(({ sport }) => sport),
    ['run', 'run', 'run', 'run', 'bike'],
  );
});

test('longestRunMin 0 gives each running interval from 1 to 20 minutes in turn', () => {
  const titles = listSportSessions(listSessions(createWeeks({ longestRunMin: 0 })), ['run']).map(
    ({ title }) => title,
  );
  const intervalsMin = titles.flatMap((title) => /^Run-walk, (\d+) min/.exec(title)?.[1] ?? []);
  assert.deepEqual(uniq(intervalsMin).map(Number), [1, 2, 3, 4, 6, 8, 11, 15, 20]);
});

test('longestRunMin 0 delays the run test past nine run-walk and two easy loading weeks', () => {
  const sessions = listSessions(createWeeks({ longestRunMin: 0 }));
  assert.ok(sessions.find(({ testSport }) => testSport === 'run').weekIndex >= 15);
});

test('three run-walks a week are on no consecutive days', () => {
  const [{ sessions }] = createWeeks({ longestRunMin: 0, sessionsPerWeek: 6, limiter: 'run' });
  assert.deepEqual(
    listSportSessions(sessions, ['run']).map(({ date }) => getWeekday(date)),
    [2, 4, 0],
  );
});

test('longestSwimM 0 starts with three lessons', () => {
  const swims = listSportSessions(listSessions(createWeeks({ longestSwimM: 0 }).slice(0, 3)), [
    'swim',
  ]);
  assert.deepEqual(
    swims.map(({ templateId }) => templateId),
    ['swim-lesson-floating', 'swim-lesson-breathing', 'swim-lesson-lengths'],
  );
});

test('longestSwimM 0 reaches 750 m by steps of half or 50 m, rounded down to 50 m', () => {
  const weeks = createWeeks({ longestSwimM: 0, equipment: { openWater: false } });
  assert.deepEqual(uniq(listContinuousDistances(weeks)), [50, 100, 150, 200, 300, 450, 650, 750]);
});

test('a full at a CSS of 130, which 90 minutes cannot hold, rehearses over 3,000 m', () => {
  const weeks = createWeeks(
    { cssSecPer100m: 130, sessionsPerWeek: 9, currentWeeklyHours: 7 },
    createRace('full', 34),
  );
  assert.ok(Math.max(...listContinuousDistances(weeks)) > 3000);
});

test('the race paces the run of longestRunMin 0 in zone 2, with walk breaks', () => {
  const { plan, profile } = createTestState({ profile: { longestRunMin: 0 } });
  const { targetText, advice } = getRacePacing(plan.weeks.at(-1).race, profile, profile)[2];
  assert.match(`${targetText} ${advice}`, /6:27.*walk breaks/);
});

test('no swim step passes the race’s 1,500 m when longestSwimM is below it', () => {
  const profile = { longestSwimM: 800, sessionsPerWeek: 6, limiter: 'swim' };
  const swims = listSportSessions(listSessions(createWeeks(profile, createRace('olympic', 16))), [
    'swim',
  ]);
  assert.equal(Math.max(...swims.map(getLongestStepM)), 1500);
});

test('on 3 hours, each run-walk of a loading week holds its whole interval', () => {
  const profile = { ...NO_THRESHOLDS, currentWeeklyHours: 3, sessionsPerWeek: 6, limiter: 'swim' };
  const sessions = listSessions(
    createWeeks(profile, createRace('sprint', 12)).filter(isLoadingWeek),
  );
  assert.equal(
    sessions.find(({ templateId }) => templateId === 'run-walk-unbroken')?.id,
    undefined,
  );
});

test('clearing runThresholdSecPerKm after continuous runs brings no run-walk', () => {
  const state = createTestState({ profile: { currentWeeklyHours: 3, sessionsPerWeek: 5 } });
  const input = { runThresholdSecPerKm: null, restDay: 1 };
  const { plan } = updateProfile(state, input, createPlanContext(3));
  assert.deepEqual(plan.weeks.flatMap(listBeginnerSports), []);
});

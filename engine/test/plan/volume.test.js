import assert from 'node:assert/strict';
import { test } from 'node:test';

import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';

import { getDefaultWeeklyHours, getPlanWarnings } from '../../src/index.js';
import { createTestContext, createTestState, getTestWeeks } from '../support/fixtures.js';
import { createRace, getLongestMin, listSessions, listSportSessions } from './planQueries.js';

function createWeeks(race, profile) {
  return getTestWeeks(createTestState({ race, profile }));
}

function getPeakHours(weeks) {
  return Math.max(...weeks.map((week) => week.fullWeekDurationMin)) / 60;
}

const GOAL_CASES = [
  { race: createRace('sprint', 24), startHours: 3, peakHours: 6 },
  { race: createRace('olympic', 20), startHours: 4, peakHours: 7.5 },
  { race: createRace('half', 24), startHours: 5, peakHours: 10.5 },
  { race: createRace('full', 34), startHours: 7, peakHours: 14.5 },
];

for (const { race, startHours, peakHours } of GOAL_CASES) {
  const profile = { currentWeeklyHours: null };

  test(`a ${race.distance} plan starts at ${startHours} hours by default`, () => {
    assert.equal(createWeeks(race, profile)[0].fullWeekDurationMin, startHours * 60);
  });

  test(`a ${race.distance} plan builds from its default to ${peakHours} hours`, () => {
    assert.equal(getPeakHours(createWeeks(race, profile)), peakHours);
  });

  test(`a ${race.distance} plan of normal length has no warning`, () => {
    assert.deepEqual(getPlanWarnings(createTestState({ race, profile }), createTestContext()), []);
  });
}

test('the long run of a 16-week Olympic plan passes an hour, although its weeks are trimmed', () => {
  const sessions = listSessions(createWeeks({}, { currentWeeklyHours: null }));
  assert.ok(getLongestMin(sessions, ['run']) > 60);
});

test('week 1 starts at currentWeeklyHours', () => {
  assert.equal(createWeeks({}, { currentWeeklyHours: 8.5 })[0].fullWeekDurationMin, 510);
});

test('week 1 starts at the maximum of the goal when currentWeeklyHours is above it', () => {
  const [week] = createWeeks(
    { distance: 'sprint' },
    { currentWeeklyHours: 20, sessionsPerWeek: 12 },
  );
  assert.equal(week.fullWeekDurationMin, 12 * 60);
});

test('12 sessions on 2 hours last 10 × 15 minutes, plus a long run of 20 and a long ride of 30', () => {
  const [week] = createWeeks({}, { currentWeeklyHours: 2, sessionsPerWeek: 12 });
  assert.equal(week.fullWeekDurationMin, 200);
});

test('no ride of a 14-hour week lasts under 40 minutes', () => {
  const profile = { currentWeeklyHours: 7, sessionsPerWeek: 12, limiter: 'bike' };
  const rides = listSportSessions(createWeeks(createRace('full', 34), profile)[30].sessions, [
    'bike',
  ]);
  assert.ok(minBy(rides, 'durationMin').durationMin >= 40);
});

test('a 52-week plan is still below its peak at half way', () => {
  const weeks = createWeeks(createRace('sprint', 52), { currentWeeklyHours: 4 });
  assert.ok(getPeakHours(weeks.slice(0, 26)) <= 6);
});

// Each leg lies half way between the Olympic and the half distance.
const MIDWAY_RACE = {
  ...createRace('custom', 30),
  customSwimM: 1700,
  customBikeKm: 65,
  customRunKm: 15.55,
};

test('a custom race interpolates the default hours', () => {
  assert.equal(getDefaultWeeklyHours(MIDWAY_RACE), 4.5);
});

test('a custom race interpolates the longest ride and run, each from its own leg', () => {
  const weeks = createWeeks({ ...MIDWAY_RACE, customRunKm: 5 }, { currentWeeklyHours: 10 });
  const sessions = listSessions(weeks);
  assert.deepEqual(
    [getLongestMin(sessions, ['bike', 'brick']), getLongestMin(sessions, ['run'])],
    [180, 75],
  );
});

test('a plan is within 5 points of 20% swim, 48% bike and 32% run', () => {
  const sessions = listSessions(createWeeks(createRace('half', 24)));
  const minutes = [['swim'], ['bike', 'brick'], ['run']].map((sports) =>
    sumBy(listSportSessions(sessions, sports), 'durationMin'),
  );
  [0.2, 0.48, 0.32].forEach((expectedShare, sportIndex) => {
    assert.ok(Math.abs(minutes[sportIndex] / sumBy(minutes) - expectedShare) <= 0.05);
  });
});

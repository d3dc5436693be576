import assert from 'node:assert/strict';
import { test } from 'node:test';

import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';

import { getFirstKeyLevel, getNextKeyLevel } from '../../src/plan/week/keySessions.js';
import { getWorkout } from '../../src/workouts/workoutCache.js';
import { createTestState, getTestWeeks } from '../support/fixtures.js';
import {
  createRace,
  getLongestMin,
  listKeySessionSeries,
  listSessions,
  listSportSessions,
} from './planQueries.js';

function createWeeks(distance, weekCount, currentWeeklyHours) {
  return getTestWeeks(
    createTestState({ race: createRace(distance, weekCount), profile: { currentWeeklyHours } }),
  );
}

function listPeakBricks(weeks) {
  return listSportSessions(listSessions(weeks.filter(({ phase }) => phase === 'peak')), ['brick']);
}

function sumSeconds(steps, isCounted) {
  return sumBy(steps, (step) => {
    if (step.steps) return step.repeatCount * sumSeconds(step.steps, isCounted);
    return isCounted(step) ? step.durationSec : 0;
  });
}

const fullWeeks = createWeeks('full', 34, 12);

for (const [distance, weeks] of [
  ['olympic', createWeeks('olympic', 16, 6)],
  ['half', createWeeks('half', 24, 8)],
  ['full', fullWeeks],
]) {
  const allSeries = listKeySessionSeries(weeks);

  test(`in each block of the ${distance} plan, a key session ends with more hardMin than it began`, () => {
    for (const sessions of allSeries.filter(({ length }) => length > 1)) {
      assert.ok(sessions.at(-1).hardMin > sessions[0].hardMin, sessions[0].id);
    }
  });

  test(`each block of the ${distance} plan changes the templateId of each key session`, () => {
    for (const sportSeries of Object.values(groupBy(allSeries, '0.sport'))) {
      sportSeries.slice(1).forEach(([{ id, templateId }], previousIndex) => {
        assert.notEqual(templateId, sportSeries[previousIndex][0].templateId, id);
      });
    }
  });
}

test('a key session gains its next repetition, however many levels away that is', () => {
  const session = { templateId: 'run-tempo-continuous', durationMin: 40, level: 1 };
  const nextSession = { ...session, level: getNextKeyLevel(session, session) };
  assert.deepEqual([getWorkout(session).hardMin, getWorkout(nextSession).hardMin], [10, 15]);
});

test('the first key session of a block leaves a repetition to gain within its durationMin', () => {
  const session = { templateId: 'bike-tempo-short', durationMin: 20 };
  const level = getFirstKeyLevel(session, { phase: 'build', target: { volumeMin: 600 } });
  const hardMinutes = [level, 9].map((other) => getWorkout({ ...session, level: other }).hardMin);
  assert.deepEqual(hardMinutes, [4, 6]);
});

for (const [distance, weeks] of [
  ['half', createWeeks('half', 24, 5)],
  ['full', fullWeeks],
]) {
  test(`the last two bricks of a ${distance} have 40% to 55% of the ride at race effort`, () => {
    const isAboutHalf = ({ steps }) => {
      const rideSteps = steps.filter(({ sport }) => sport === 'bike');
      const share =
        sumSeconds(rideSteps, (step) => step.raceGoal) / sumSeconds(rideSteps, () => true);
      return share >= 0.4 && share <= 0.55;
    };
    assert.deepEqual(listPeakBricks(weeks).map(isAboutHalf), [true, true]);
  });
}

test('full-distance race effort adds no hardMin to a brick', () => {
  assert.deepEqual(
    listPeakBricks(fullWeeks).map(({ hardMin }) => hardMin),
    [0, 0],
  );
});

test('a full from 12 hours first runs 150 minutes in its last nine weeks', () => {
  assert.ok(fullWeeks.find(({ sessions }) => getLongestMin(sessions, ['run']) >= 150).index >= 26);
});

test('the long run beside a brick of over 310 minutes lasts at most 90', () => {
  const { sessions } = fullWeeks.find((week) => getLongestMin(week.sessions, ['brick']) > 310);
  assert.ok(getLongestMin(sessions, ['run']) <= 90);
});

test('a 20-week half from 4 hours peaks within half an hour of 4 + 5.5', () => {
  const peakMin = Math.max(...createWeeks('half', 20, 4).map((week) => week.fullWeekDurationMin));
  assert.ok(peakMin >= 9 * 60, `received ${peakMin}`);
});

test('a 20-week half from 4 hours with no ftpW has its bike test in week 2', () => {
  const profile = { currentWeeklyHours: 4, sessionsPerWeek: 5, ftpW: null };
  const weeks = getTestWeeks(createTestState({ race: createRace('half', 20), profile }));
  assert.equal(listSessions(weeks).find(({ testSport }) => testSport === 'bike').weekIndex, 2);
});

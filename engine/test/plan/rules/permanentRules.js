// The rules that hold in a new plan and after any sequence of edits.
import assert from 'node:assert/strict';

import findLast from 'lodash/findLast.js';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';

import {
  addDays,
  countDaysBetween,
  getWeekday,
  planSchema,
  profileSchema,
  raceSchema,
} from '../../../src/index.js';
import { getWorkout } from '../../../src/workouts/workoutCache.js';
import { splitBrick } from '../../../src/workouts/replacements.js';
import {
  isLoadingWeek,
  listRidesAndRuns,
  listSessions,
  listSportSessions,
} from '../planQueries.js';
import {
  assertAtMost,
  assertLoadRatio,
  findLastLoadingWeek,
  LOAD_TOLERANCE,
} from './assertions.js';

function getRunMin(session) {
  if (session.sport === 'brick') return splitBrick(session.prescription).run.durationMin;
  return session.durationMin;
}

/** Returns the longest startingRunMin after week 1, from fromDate to the week with weekIndex. */
function getStatedRunMin({ weeks }, weekIndex, fromDate) {
  const recentWeeks = weeks.slice(1, weekIndex).filter(({ endDate }) => endDate >= fromDate);
  return Math.max(0, ...recentWeeks.map((week) => week.startingRunMin ?? 0));
}

export const PERMANENT_RULES = {
  'week indexes run from 1 without a gap': ({ weeks }) => {
    weeks.forEach((week, weekOffset) => assert.equal(week.index, weekOffset + 1));
  },

  'every date from the start is in exactly one week': ({ state, weeks }) => {
    let expectedStartDate = state.plan.startDate;
    for (const week of weeks) {
      assert.equal(week.startDate, expectedStartDate);
      assert.ok(countDaysBetween(week.startDate, week.endDate) >= 0);
      expectedStartDate = addDays(week.endDate, 1);
    }
  },

  'session ids are unique': ({ state }) => {
    const sessions = listSessions(state.plan.weeks);
    assert.equal(uniqBy(sessions, 'id').length, sessions.length);
  },

  'the state parses unchanged with the schemas': ({ state: { profile, race, plan } }) => {
    assert.deepEqual(profileSchema.parse(profile), profile);
    assert.deepEqual(raceSchema.parse(race), race);
    assert.deepEqual(planSchema.parse(plan), plan);
  },

  'load rises at most 8% over the last loading week': ({ state, weeks }) => {
    for (const week of weeks.filter(isLoadingWeek).slice(1)) {
      const { index, fullWeekLoad } = findLastLoadingWeek(weeks, week);
      if (state.plan.weeks.slice(index, week.index).some(({ restartDate }) => restartDate))
        continue;
      const { removedSessions = [] } = state.plan.weeks[index - 1];
      const removedLoad = sumBy(removedSessions.map(getWorkout), 'load');
      assertLoadRatio(week, { fullWeekLoad: fullWeekLoad + removedLoad }, 1.08);
    }
  },

  'from week 3 no run passes the longest of 30 days by over 10% or 5 minutes': ({
    state,
    weeks,
  }) => {
    const runs = listSportSessions(listSessions(weeks), ['run', 'brick']).map((session) => ({
      ...session,
      runMin: getRunMin(session),
    }));
    for (const run of runs.filter(({ weekIndex }) => weekIndex >= 3)) {
      const fromDate = addDays(run.date, -30);
      const recentRuns = runs.filter(({ date }) => date >= fromDate && date < run.date);
      const statedMin = getStatedRunMin(state.plan, run.weekIndex, fromDate);
      const longestMin = Math.max(maxBy(recentRuns, 'runMin').runMin, statedMin);
      assertAtMost(run.runMin, longestMin + Math.max(5, longestMin / 10), run.id);
    }
  },

  'plannedLoad is the sum of the baseline sessions': ({ state }) => {
    for (const { index, plannedLoad, sessions } of state.plan.weeks) {
      const difference = Math.abs(plannedLoad - sumBy(sessions.map(getWorkout), 'load'));
      assertAtMost(difference, LOAD_TOLERANCE, `plannedLoad error of week ${index}`);
    }
  },

  'durations are multiples of 5 minutes, at least 15': ({ weeks }) => {
    for (const { id, durationMin } of listSessions(weeks)) {
      assert.ok(durationMin >= 15 && durationMin % 5 === 0, `${id} lasts ${durationMin} min`);
    }
  },

  'no unfinished session is on the rest day': ({ state, weeks }) => {
    const loggedSessionIds = new Set(state.logs.map((log) => log.sessionId));
    for (const { id, date } of listSessions(weeks)) {
      if (loggedSessionIds.has(id)) continue;
      const period = findLast(state.plan.schedulePeriods, ({ startDate }) => startDate <= date);
      assert.notEqual(getWeekday(date), period.restDay, id);
    }
  },

  'no session is on race day': ({ weeks }) => {
    for (const { endDate, sessions } of weeks.filter((week) => week.race)) {
      assert.ok(sessions.every(({ date }) => date !== endDate));
    }
  },

  'a day has at most two sessions, in different sports': ({ weeks }) => {
    for (const [date, sessions] of Object.entries(groupBy(listSessions(weeks), 'date'))) {
      assertAtMost(sessions.length, 2, `session count of ${date}`);
      assert.equal(uniqBy(sessions, 'sport').length, sessions.length, date);
    }
  },

  'no two consecutive days hold ten hard minutes of riding or running': ({ weeks }) => {
    const sessionsByDate = groupBy(listRidesAndRuns(listSessions(weeks)), 'date');
    const isHardDay = (date) => sumBy(sessionsByDate[date], 'hardMin') >= 10;
    for (const date of Object.keys(sessionsByDate)) {
      assert.ok(!(isHardDay(date) && isHardDay(addDays(date, 1))), `${date} and the next are hard`);
    }
  },
};

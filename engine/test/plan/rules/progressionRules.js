import assert from 'node:assert/strict';

import groupBy from 'lodash/groupBy.js';

import { getDefaultWeeklyHours } from '../../../src/index.js';
import { listPlanWarnings } from '../../../src/plan/warnings.js';
import {
  getLongestMin,
  getPurpose,
  isLoadingWeek,
  listFullWeekSessions,
  listKeySessionSeries,
  listSessions,
  listSportSessions,
} from '../planQueries.js';
import { assertAtMost } from './assertions.js';

function hasZone5({ steps }) {
  return steps.flatMap((step) => step.steps ?? step).some(({ targetZone }) => targetZone === 5);
}

function hasWarning(state, type) {
  return listPlanWarnings(state, state.plan.weeks).some((warning) => warning.type === type);
}

export const PROGRESSION_RULES = {
  'a sport’s key sessions have one purpose within a block': ({ weeks }) => {
    for (const sessions of listKeySessionSeries(weeks)) {
      assert.equal(Object.keys(groupBy(sessions, getPurpose)).length, 1, sessions[0].id);
    }
  },

  'within a block, a key session that is no shorter has no fewer hard minutes': ({ weeks }) => {
    for (const sessions of listKeySessionSeries(weeks)) {
      sessions.slice(1).forEach(({ id, hardMin, durationMin }, previousIndex) => {
        const previousSession = sessions[previousIndex];
        if (durationMin >= previousSession.durationMin)
          assertAtMost(previousSession.hardMin, hardMin, id);
      });
    }
  },

  'an athlete on under five hours has no zone 5 before week 5': ({ state, weeks }) => {
    if ((state.profile.currentWeeklyHours ?? getDefaultWeeklyHours(state.race)) >= 5) return;
    assert.equal(listSessions(weeks.slice(0, 4)).find(hasZone5)?.id, undefined);
  },

  'at most three weeks have a 150-minute run, four a 300-minute ride, and none both': ({
    weeks,
  }) => {
    const runWeeks = weeks.filter(({ sessions }) => getLongestMin(sessions, ['run']) >= 150);
    const rideWeeks = weeks.filter(
      ({ sessions }) => getLongestMin(sessions, ['bike', 'brick']) >= 300,
    );
    assertAtMost(runWeeks.length, 3, 'count of 150-minute runs');
    assertAtMost(rideWeeks.length, 4, 'count of 300-minute rides');
    assert.ok(!runWeeks.some((week) => rideWeeks.includes(week)));
  },

  'with a mean session of 45 minutes and no day limit, swims last 30 or more': ({
    state,
    weeks,
  }) => {
    if (state.profile.maxMinutesByWeekday) return;
    for (const week of weeks) {
      const sessions = listFullWeekSessions(week);
      if (week.fullWeekDurationMin < 45 * sessions.length) continue;
      for (const { id, durationMin } of listSportSessions(sessions, ['swim'])) {
        assert.ok(durationMin >= 30, id);
      }
    }
  },

  'startingHoursDiffer is reported when week 1 is over a fifth from currentWeeklyHours': ({
    state,
    weeks,
  }) => {
    const statedMin = 60 * (state.profile.currentWeeklyHours ?? getDefaultWeeklyHours(state.race));
    const differs = Math.abs(weeks[0].fullWeekDurationMin - statedMin) > statedMin / 5;
    assert.equal(hasWarning(state, 'startingHoursDiffer'), differs);
  },

  'a loading week has sessionsPerWeek sessions, unless sessionsDoNotFit is reported': ({
    state,
    weeks,
  }) => {
    const isReported = hasWarning(state, 'sessionsDoNotFit');
    // While longDay holds the long run, a limited calendar can have room for another count.
    const { maxMinutesByWeekday, longestRunMin, longestRideMin } = state.profile;
    const firstOffset = maxMinutesByWeekday && longestRunMin > longestRideMin ? 4 : 0;
    for (const week of weeks.slice(firstOffset).filter(isLoadingWeek)) {
      const isShort = listFullWeekSessions(week).length < state.profile.sessionsPerWeek;
      assert.equal(isShort, isReported, `week ${week.index}`);
    }
  },

  'with a pool, a loading week has dryland only when swimsWithoutPool is reported': ({
    state,
    weeks,
  }) => {
    if (!state.profile.equipment.pool || hasWarning(state, 'swimsWithoutPool')) return;
    assert.deepEqual(
      listSportSessions(weeks.slice(1).filter(isLoadingWeek).flatMap(listFullWeekSessions), [
        'dryland',
      ]),
      [],
    );
  },
};

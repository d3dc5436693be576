import assert from 'node:assert/strict';

import sumBy from 'lodash/sumBy.js';

import { addDays } from '../../../src/index.js';
import {
  getLongestMin,
  getPurpose,
  isLoadingWeek,
  listFullWeekSessions,
  listSessions,
} from '../planQueries.js';
import { assertAtMost, assertLoadRatio, findLastLoadingWeek } from './assertions.js';

function getLongestRideOrRunMin({ sessions }) {
  return getLongestMin(sessions, ['bike', 'brick', 'run']);
}

export const LOAD_RULES = {
  'a recovery week has at most 70% of the load of the week before': ({ weeks }) => {
    for (const week of weeks.filter(({ phase }) => phase === 'recovery')) {
      assertLoadRatio(week, weeks[week.index - 2], 0.7);
    }
  },

  'a taper has at most 60%, then 40%, of the load of the last peak week': ({ weeks }) => {
    const taperWeeks = weeks.filter(({ phase }) => phase === 'taper');
    taperWeeks.forEach((week, weekOffset) => {
      assertLoadRatio(week, findLastLoadingWeek(weeks, week), [0.6, 0.4][weekOffset]);
    });
  },

  'a reduced week is trimmed no further than its load ratio requires': ({ weeks }) => {
    for (const week of weeks.filter((other) => !isLoadingWeek(other) && !other.race)) {
      // With the long session at its limit, no session could add the missing load.
      if (getLongestRideOrRunMin(week) >= 0.85 * getLongestRideOrRunMin(weeks[week.index - 2]))
        continue;
      const ratio = week.phase === 'recovery' ? 0.7 : 0.6;
      const shortfall = ratio * weeks[week.index - 2].fullWeekLoad - week.fullWeekLoad;
      // The largest step is to drop 15 minutes of zone 2: 12.25 load points.
      assertAtMost(shortfall, 12.25, `load shortfall of week ${week.index}`);
    }
  },

  'at least 80% of the minutes of a week’s last seven days are easy': ({ weeks }) => {
    for (const week of weeks) {
      const sessions = listFullWeekSessions(week);
      assertAtMost(
        sumBy(sessions, 'hardMin'),
        0.2 * week.fullWeekDurationMin,
        `week ${week.index}`,
      );
    }
  },

  'at least 80% of the minutes of a whole week are easy': ({ weeks }) => {
    for (const { index, sessions } of weeks) {
      assertAtMost(
        sumBy(sessions, 'hardMin'),
        0.2 * sumBy(sessions, 'durationMin'),
        `week ${index}`,
      );
    }
  },

  'build, peak and taper weeks without run-walk contain hard work': ({ weeks }) => {
    for (const week of weeks.filter(({ phase }) => ['build', 'peak', 'taper'].includes(phase))) {
      if (week.sessions.some((session) => getPurpose(session) === 'runWalk')) continue;
      assert.ok(sumBy(week.sessions, 'hardMin') > 0, `week ${week.index} has no hard minutes`);
    }
  },

  'adaptation changes nothing in a plan without records': ({ weeks }) => {
    for (const { id, status, prescription } of listSessions(weeks)) {
      assert.deepEqual([status, prescription.maxZone], ['planned', undefined], id);
    }
  },

  'volume stays within the maximum of the goal': ({ state, weeks }) => {
    const maxHours = { fitness: 12, sprint: 12, olympic: 14, half: 17 }[state.race.distance] ?? 20;
    for (const week of weeks) assertAtMost(week.fullWeekDurationMin, maxHours * 60, 'volume');
  },

  'long sessions stay within the maximum of the goal': ({ state, weeks }) => {
    const limits = { fitness: [120, 75], sprint: [120, 75], olympic: [150, 90], half: [210, 120] };
    const [maxRideMin, maxRunMin] = limits[state.race.distance] ?? [330, 165];
    assertAtMost(getLongestMin(listSessions(weeks), ['bike', 'brick']), maxRideMin, 'longest ride');
    assertAtMost(getLongestMin(listSessions(weeks), ['run']), maxRunMin, 'longest run');
  },

  'swims last at most 90 minutes, other rides 120 and other runs 75': ({ weeks }) => {
    const sessions = listSessions(weeks).filter(({ isLong }) => !isLong);
    for (const [sport, maxMin] of Object.entries({ swim: 90, bike: 120, run: 75 })) {
      assertAtMost(getLongestMin(sessions, [sport]), maxMin, `longest ${sport}`);
    }
  },

  'no ride passes 180 minutes until 20 weeks before the race': ({ state, weeks }) => {
    if (state.race.date === null) return;
    const sessions = listSessions(weeks).filter(
      ({ date }) => date < addDays(state.race.date, -140),
    );
    assertAtMost(getLongestMin(sessions, ['bike', 'brick']), 180, 'longest early ride');
  },
};

import assert from 'node:assert/strict';

import maxBy from 'lodash/maxBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { getWeekday } from '../../../src/index.js';
import {
  isLoadingWeek,
  listFullWeekSessions,
  listRidesAndRuns,
  listSessions,
} from '../planQueries.js';
import { assertAtMost } from './assertions.js';

export const LAYOUT_RULES = {
  'below seven sessions one easy session of a loading week has a strength block': ({
    state,
    weeks,
  }) => {
    const expectedHardMinutes = state.profile.sessionsPerWeek < 7 ? [0] : [];
    for (const { index, sessions } of weeks.filter(isLoadingWeek)) {
      const blockSessions = sessions.filter(({ prescription }) => prescription.hasStrengthBlock);
      assert.deepEqual(
        blockSessions.map(({ hardMin }) => hardMin),
        expectedHardMinutes,
        `week ${index}`,
      );
    }
  },

  'a session with a strength block lasts at least 20 minutes': ({ weeks }) => {
    for (const { id, durationMin, prescription } of listSessions(weeks)) {
      if (prescription.hasStrengthBlock) assert.ok(durationMin >= 20, id);
    }
  },

  'without a calendar, no day has two sessions while a training day is empty': ({
    state,
    weeks,
  }) => {
    if (state.profile.maxMinutesByWeekday || state.profile.poolWeekdays) return;
    for (const week of weeks) {
      const sessions = listFullWeekSessions(week);
      const losesRaceDay = week.race && getWeekday(week.endDate) !== state.profile.restDay;
      const expectedDayCount = Math.min(sessions.length, losesRaceDay ? 5 : 6);
      assert.equal(uniqBy(sessions, 'date').length, expectedDayCount, `week ${week.index}`);
    }
  },

  'the longest ride or run is on the long day, with or without the lead-in': ({ state, weeks }) => {
    const isLongDay = (date) => getWeekday(date) === state.profile.longDay;
    for (const week of weeks.filter(({ race, endDate }) => !(race && isLongDay(endDate)))) {
      for (const sessions of [week.sessions, listFullWeekSessions(week)]) {
        const longestSession = maxBy(listRidesAndRuns(sessions), 'durationMin');
        assert.ok(isLongDay(longestSession.date), longestSession.id);
      }
    }
  },

  'outside race week other rides and runs last at most 70% of the longest': ({ weeks }) => {
    for (const week of weeks.filter(({ race }) => !race)) {
      const sessions = listRidesAndRuns(week.sessions);
      const longestSession = maxBy(sessions, 'durationMin');
      for (const { id, durationMin } of sessions.filter((other) => other !== longestSession)) {
        assertAtMost(durationMin, (longestSession.durationMin * 7) / 10, id);
      }
    }
  },
};

// The limits of the athlete's calendar. They hold in a new plan and after any edit.
import assert from 'node:assert/strict';

import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';

import { getWeekday } from '../../../src/index.js';
import { getPurpose, listSessions, listSportSessions } from '../planQueries.js';
import { assertAtMost } from './assertions.js';

function getSchedule({ plan }, date) {
  return plan.schedulePeriods.findLast(({ startDate }) => startDate <= date);
}

export const AVAILABILITY_RULES = {
  'no day without a log passes its maxMinutesByWeekday': ({ state, weeks }) => {
    for (const [date, sessions] of Object.entries(groupBy(listSessions(weeks), 'date'))) {
      if (sessions.some(({ log }) => log)) continue;
      const maxMinutes = getSchedule(state, date).maxMinutesByWeekday?.[getWeekday(date)];
      assertAtMost(sumBy(sessions, 'durationMin'), maxMinutes ?? Infinity, `minutes of ${date}`);
    }
  },

  'unfinished pool swims are only on poolWeekdays': ({ state, weeks }) => {
    for (const swim of listSportSessions(listSessions(weeks), ['swim'])) {
      if (swim.log || getPurpose(swim) === 'openWater') continue;
      const { poolWeekdays } = getSchedule(state, swim.date);
      assert.ok(poolWeekdays?.includes(getWeekday(swim.date)) ?? true, swim.id);
    }
  },

  'no week within one schedule period passes its maxWeeklyHours': ({ state, weeks }) => {
    for (const { index, startDate, endDate, fullWeekDurationMin } of weeks) {
      const schedule = getSchedule(state, endDate);
      const maxHours = schedule.startDate <= startDate ? schedule.maxWeeklyHours : null;
      assertAtMost(fullWeekDurationMin / 60, maxHours ?? Infinity, `hours of week ${index}`);
    }
  },
};

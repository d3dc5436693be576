import assert from 'node:assert/strict';

import { addDays, countDaysBetween, getWeekday } from '../../../src/index.js';
import { listSessions } from '../planQueries.js';
import { assertAtMost } from './assertions.js';

export const CALENDAR_RULES = {
  'a race plan has floor((daysToRace + 1) / 7) weeks and ends on race day': ({ state, weeks }) => {
    if (state.race.date === null) return;
    const daysToRace = countDaysBetween(state.plan.startDate, state.race.date);
    assert.equal(weeks.length, Math.floor((daysToRace + 1) / 7));
    assert.equal(weeks.at(-1).endDate, state.race.date);
  },

  'weeks end on the weekday of the race, or on Sunday': ({ state, weeks }) => {
    const expectedWeekday = state.race.date ? getWeekday(state.race.date) : 0;
    for (const week of weeks) assert.equal(getWeekday(week.endDate), expectedWeekday);
  },

  'the first day has a session unless it is restDay or has under 15 minutes': ({
    state,
    weeks,
  }) => {
    const { startDate, sessions } = weeks[0];
    const { restDay, maxMinutesByWeekday } = state.profile;
    const weekday = getWeekday(startDate);
    const hasRoom = weekday !== restDay && (maxMinutesByWeekday?.[weekday] ?? Infinity) >= 15;
    assert.equal(sessions[0].date === startDate, hasRoom);
  },

  'lead-in sessions are short and easy': ({ weeks }) => {
    for (const session of listSessions(weeks).filter(({ isLeadIn }) => isLeadIn)) {
      assertAtMost(session.durationMin, 30, session.id);
      assert.equal(session.hardMin, 0);
    }
  },

  'every fourth week before the peak is a recovery week': ({ weeks }) => {
    for (const { index, phase } of weeks) {
      if (phase !== 'peak' && phase !== 'taper')
        assert.equal(phase === 'recovery', index % 4 === 0);
    }
  },

  'race week has no strength work': ({ weeks }) => {
    for (const { id, sport, prescription } of listSessions(weeks.filter(({ race }) => race))) {
      assert.ok(sport !== 'strength' && !prescription.hasStrengthBlock, id);
    }
  },

  'nothing in the two days before the race passes 30 minutes': ({ weeks }) => {
    for (const { endDate, sessions } of weeks.filter(({ race }) => race)) {
      const lateSessions = sessions.filter(({ date }) => date >= addDays(endDate, -2));
      for (const { id, durationMin } of lateSessions) assertAtMost(durationMin, 30, id);
    }
  },
};

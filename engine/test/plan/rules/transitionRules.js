import assert from 'node:assert/strict';

import { addDays, getWeekPosition } from '../../../src/index.js';
import { listSessions } from '../planQueries.js';

/** The rules of one step, each as an assertion on `{ today, previousState, state }`. */
export const TRANSITION_RULES = {
  'past weeks never change': ({ today, previousState, state }) => {
    for (const week of previousState.plan.weeks.filter(({ endDate }) => endDate < today)) {
      assert.equal(state.plan.weeks[week.index - 1], week);
    }
  },

  'past sessions of the current week never change': ({ today, previousState, state }) => {
    const week = previousState.plan.weeks.find(({ endDate }) => endDate >= today);
    if (!week) return;
    const listPastSessions = ({ sessions }) => sessions.filter(({ date }) => date < today);
    assert.deepEqual(listPastSessions(state.plan.weeks[week.index - 1]), listPastSessions(week));
  },

  'logged sessions stay in the plan': ({ state }) => {
    const sessionIds = new Set(listSessions(state.plan.weeks).map(({ id }) => id));
    for (const { sessionId } of state.logs) assert.ok(sessionIds.has(sessionId), sessionId);
  },

  'today is in a week of the plan': ({ today, state }) => {
    const week = state.plan.weeks[getWeekPosition(state, today).index - 1];
    assert.ok(week.startDate <= today && today <= week.endDate, today);
  },

  'a future race ends the plan, and is its only future race': ({
    today,
    state: { race, plan },
  }) => {
    const raceWeeks = plan.weeks.filter((week) => week.race && week.endDate > today);
    const expectedEndDates = race.date > today ? [race.date] : [];
    assert.deepEqual(
      raceWeeks.map(({ endDate }) => endDate),
      expectedEndDates,
    );
    assert.ok(raceWeeks.every((week) => week === plan.weeks.at(-1)));
  },

  'a plan without a race ahead reaches eight weeks past today': ({ today, state }) => {
    if (state.race.date >= today) return;
    assert.ok(state.plan.weeks.at(-1).endDate >= addDays(today, 56), today);
  },
};

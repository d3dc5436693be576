import sumBy from 'lodash/sumBy.js';

import { addDays } from '../dates.js';

function createTotals(startDate, endDate, sessions, completedLoad) {
  return {
    startDate,
    endDate,
    durationMin: sumBy(sessions, 'durationMin'),
    plannedLoad: Math.round(sumBy(sessions, 'load')),
    completedLoad: Math.round(completedLoad),
  };
}

/**
 * Returns `{ total, leadIn, fullWeek }` for a week of getWeeks. Each has startDate, endDate,
 * durationMin, and plannedLoad and completedLoad in whole points. leadIn is null with no lead-in days.
 */
export function getWeekTotals(week) {
  const { startDate, fullWeekStartDate, endDate, sessions, completedLoad } = week;
  const total = createTotals(startDate, endDate, sessions, completedLoad);
  if (startDate >= fullWeekStartDate) return { total, leadIn: null, fullWeek: total };

  const leadInSessions = sessions.filter((session) => session.isLeadIn);
  const fullWeekSessions = sessions.filter((session) => !session.isLeadIn);
  const leadInLoad = completedLoad - week.fullWeekCompletedLoad;
  return {
    total,
    leadIn: createTotals(startDate, addDays(fullWeekStartDate, -1), leadInSessions, leadInLoad),
    fullWeek: createTotals(
      fullWeekStartDate,
      endDate,
      fullWeekSessions,
      week.fullWeekCompletedLoad,
    ),
  };
}

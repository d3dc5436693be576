import { addDays, getWeekday } from '../dates.js';
import { findWeek, getSchedulePeriod } from '../schedule/lookup.js';
import { isUnfinished } from './drafts.js';
import { getWeeks } from './getWeeks.js';
import { includesDate, isTimeOff } from './periods.js';
import { createDayRange, filterByRange } from '../ranges.js';
import { listNextSessions } from './sessionQueries.js';

function isWeekAfterRace(plan, week) {
  return Boolean(findWeek(plan, addDays(week.startDate, -1))?.race);
}

function getDayType(state, { date, week, sessions }) {
  if (week?.race && week.endDate === date) return 'race';
  if (sessions.length > 0) return 'training';
  if (isTimeOff(state, date)) return 'timeOff';
  if (week && isWeekAfterRace(state.plan, week)) return 'postRace';
  return getSchedulePeriod(state.plan, date).restDay === getWeekday(date) ? 'rest' : 'free';
}

/** Returns everything that the Today screen shows. `week` is null outside the plan's dates. */
export function getToday(state, context) {
  const date = context.today;
  const yesterday = addDays(date, -1);
  const weeks = getWeeks(state, { fromDate: yesterday, toDate: date }, context);
  const listOnDate = (field, listedDate) => {
    const items = weeks.flatMap((candidate) => candidate[field]);
    return filterByRange(items, createDayRange(listedDate));
  };
  const week = weeks.find((candidate) => includesDate(candidate, date)) ?? null;
  const sessions = listOnDate('sessions', date);
  return {
    date,
    week,
    weekCount: state.plan.weeks.length,
    dayType: getDayType(state, { date, week, sessions }),
    sessions,
    removedSessions: listOnDate('removedSessions', date),
    unplannedLogs: listOnDate('unplannedLogs', date),
    upNext: listNextSessions(state, weeks, context),
    unloggedYesterday: listOnDate('sessions', yesterday).filter(isUnfinished),
  };
}

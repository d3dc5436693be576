// The day that the progression stage has reached. It is one object, changed in place.
import { getEpochDay } from '../../dates.js';
import { GROWTH_DAY_COUNT } from '../../rules/growth.js';
import { findWeek } from '../../schedule/lookup.js';
import { includesDate } from '../periods.js';
import { findDayAfterIllness } from './recoveryDays.js';

/** `getHistory(sport, day)` gives the history that limits the sessions of day. */
export function createProgressionDay(plan, today, logs, getHistory) {
  return {
    plan,
    today,
    logs,
    getHistory,
    date: null,
    epochDay: null,
    // The first day whose entries count for a session's length.
    minLengthEpochDay: null,
    baselineWeek: null,
    dayAfterIllness: null,
    injuries: null,
  };
}

function listInjuriesOnDate(injuries, date) {
  return injuries.filter((injury) => includesDate(injury, date));
}

/** Moves day to a later date. */
export function advanceDay(day, date, illnesses, injuries) {
  const { baselineWeek } = day;
  const epochDay = getEpochDay(date);
  day.date = date;
  day.epochDay = epochDay;
  day.minLengthEpochDay = epochDay - GROWTH_DAY_COUNT;
  if (!baselineWeek || date > baselineWeek.endDate) day.baselineWeek = findWeek(day.plan, date);
  day.dayAfterIllness = findDayAfterIllness(illnesses, epochDay);
  day.injuries = injuries.length > 0 ? listInjuriesOnDate(injuries, date) : injuries;
}

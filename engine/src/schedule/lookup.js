// Finds weeks and schedule periods by date. Weeks are sorted, so each search is binary.
import { addDays, DAYS_PER_WEEK } from '../dates.js';
import { findSortedIndex, sliceByRange } from '../ranges.js';

function countWeeksBefore(weeks, date) {
  return findSortedIndex(weeks, (week) => week.endDate >= date);
}

/** Returns the baseline weeks that overlap fromDate to toDate. An absent bound is unlimited. */
export function listWeeksInRange({ weeks }, { fromDate, toDate } = {}) {
  const startIndex = fromDate ? countWeeksBefore(weeks, fromDate) : 0;
  const endIndex = toDate
    ? findSortedIndex(weeks, (week) => week.startDate > toDate)
    : weeks.length;
  return weeks.slice(startIndex, endIndex);
}

/** Returns `listItems(week)` of each week that overlaps range. flatMap is ten times slower with no JIT. */
export function concatWeekItems(plan, range, listItems) {
  return [].concat(...listWeeksInRange(plan, range).map(listItems));
}

/** Returns the baseline sessions of range, earliest first. */
export function listBaselineSessions(plan, range) {
  return sliceByRange(
    concatWeekItems(plan, range, (week) => week.sessions),
    range,
  );
}

/** Returns the baseline week that holds date, or undefined when date is outside the plan. */
export function findWeek({ weeks }, date) {
  const week = weeks[countWeeksBefore(weeks, date)];
  return week?.startDate <= date ? week : undefined;
}

/** Returns the schedule and equipment that the sessions of date were planned with. */
export function getSchedulePeriod({ schedulePeriods }, date) {
  let index = schedulePeriods.length - 1;
  while (index > 0 && schedulePeriods[index].startDate > date) index -= 1;
  return schedulePeriods[index];
}

/**
 * Returns the first of a week's last seven days; earlier days are lead-in days. For a race week that
 * an edit has cut short, returns startDate.
 */
export function getFullWeekStartDate({ startDate, endDate }) {
  const date = addDays(endDate, 1 - DAYS_PER_WEEK);
  return date < startDate ? startDate : date;
}

/** Returns the baseline sessions of a week's last seven days. */
export function listFullWeekSessions(week) {
  const fullWeekStartDate = getFullWeekStartDate(week);
  if (fullWeekStartDate === week.startDate) return week.sessions;
  return week.sessions.filter((session) => session.date >= fullWeekStartDate);
}

/** Returns the week that holds date, or the first or last week when date is outside the plan. */
export function getNearestWeek(plan, date) {
  return findWeek(plan, date) ?? plan.weeks.at(date < plan.startDate ? 0 : -1);
}

/** Returns the date that a session was planned for, before any move. */
export function getBaselineDate(sessionId) {
  return sessionId.slice(0, sessionId.indexOf(':'));
}

export function findBaselineSession(plan, sessionId) {
  return findWeek(plan, getBaselineDate(sessionId))?.sessions.find(({ id }) => id === sessionId);
}

/** Tells whether plan has a race on date, an earlier race included. */
export function isRaceDate(plan, date) {
  const week = findWeek(plan, date);
  return Boolean(week?.race) && week.endDate === date;
}

/** Returns the sport that a session was planned as, before any substitution. A brick's is `bike`. */
export function getPlannedSport(sessionId) {
  return sessionId.slice(sessionId.indexOf(':') + 1);
}

// One sport's history while the progression stage passes through the days of a range. It is changed
// in place: `entries` holds what precedes the current day, and `returns` those that they started.
import memoize from 'lodash/memoize.js';

import { addDays, countDaysBetween, DAYS_PER_WEEK } from '../../dates.js';
import { readHistory } from '../../logs/history.js';
import { compareByDate, MIN_DATE, prependDays } from '../../ranges.js';
import { GROWTH_DAY_COUNT } from '../../rules/growth.js';
import { listDueDates } from './absences.js';
import { listAssumedEntries } from './baselineEntries.js';
import { isForBeginner } from './entries.js';
import { findNewReturn, MAX_ABSENCE_DAY_COUNT, RETURN_DAY_COUNT } from './returns.js';

// The lengths of absence to allow for, shortest first, so that a short one reads few logs.
const ABSENCE_DAY_COUNTS = [DAYS_PER_WEEK, 8 * DAYS_PER_WEEK, MAX_ABSENCE_DAY_COUNT];

/**
 * Returns the logged and assumed entries that can limit range. They reach back through the oldest
 * return that can still apply, its absence, and the 30 days before that.
 */
function readStoredEntries(plan, sport, range, readLogs) {
  const toDate = addDays(range.fromDate, -RETURN_DAY_COUNT);
  let entries;
  for (const absenceDayCount of ABSENCE_DAY_COUNTS) {
    const dayCount = RETURN_DAY_COUNT + absenceDayCount + GROWTH_DAY_COUNT;
    const assumedEntries = listAssumedEntries(plan, sport, prependDays(range, dayCount));
    entries = readLogs(dayCount)[sport];
    if (assumedEntries.length > 0) entries = entries.concat(assumedEntries).sort(compareByDate);
    const fromDate = addDays(toDate, -absenceDayCount);
    const hasEntry = entries.some(({ date }) => date >= fromDate && date <= toDate);
    if (hasEntry || fromDate < plan.startDate) break;
  }
  return entries;
}

/** Returns `getHistory(sport)`, which reads a sport's history of range when it is first needed. */
export function createHistoryReader(state, range, absenceCauses) {
  const readLogs = memoize((dayCount) => readHistory(state, prependDays(range, dayCount)));
  const createHistory = (sport) => ({
    sport,
    ...absenceCauses,
    listDueDates: memoize((lastDate) => listDueDates(state, sport, lastDate)),
    storedEntries: readStoredEntries(state.plan, sport, range, readLogs),
    // A return that starts before this date is over when range begins.
    minReturnDate: addDays(range.fromDate, -RETURN_DAY_COUNT),
    storedIndex: 0,
    entries: [],
    returns: [],
    // The date of the latest assumed entry.
    assumedDate: undefined,
    // The date of the latest completed workout for beginners.
    beginnerDate: undefined,
    // The date of the latest entry that has an unratedEntry.
    roughDate: MIN_DATE,
  });
  const histories = {};
  return (sport) => (histories[sport] ??= createHistory(sport));
}

export function copyHistory(history) {
  return { ...history, entries: [...history.entries], returns: [...history.returns] };
}

/** Appends an entry that is not earlier than the last one. An assumed entry ends every return. */
export function appendEntry(history, entry) {
  if (entry.origin === 'assumed') {
    history.returns = [];
    history.assumedDate = entry.date;
  } else if (entry.date >= history.minReturnDate) {
    const newReturn = findNewReturn(history, entry.date);
    if (newReturn) history.returns.push(newReturn);
  }
  if (entry.prescription && isForBeginner(entry.prescription)) history.beginnerDate = entry.date;
  if (entry.unratedEntry) history.roughDate = entry.date;
  history.entries.push(entry);
}

/** Appends the stored entries before date, drops the returns that are over, and returns history. */
export function advanceHistory(history, date) {
  while (history.storedEntries[history.storedIndex]?.date < date) {
    appendEntry(history, history.storedEntries[history.storedIndex]);
    history.storedIndex += 1;
  }
  const { returns } = history;
  while (returns.length > 0 && countDaysBetween(returns[0].startDate, date) >= RETURN_DAY_COUNT) {
    returns.shift();
  }
  return history;
}

/** Returns the returns that apply to a session on date, with the one that it would start. */
export function listReturns(history, date) {
  const newReturn = findNewReturn(history, date);
  return newReturn ? [...history.returns, newReturn] : history.returns;
}

/** Returns history with each rough entry from fromDate on replaced by its unratedEntry. */
export function ignoreRoughRatings(history, fromDate) {
  if (history.roughDate < fromDate) return history;
  const isRough = ({ date, unratedEntry }) => unratedEntry && date >= fromDate;
  const entries = history.entries.map((entry) => (isRough(entry) ? entry.unratedEntry : entry));
  return { ...history, entries };
}

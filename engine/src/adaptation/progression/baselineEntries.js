// The baseline as history entries: what an athlete who follows it has done.
import max from 'lodash/max.js';

import { addDays, DAYS_PER_WEEK } from '../../dates.js';
import { createPlannedEntry } from '../../logs/history.js';
import { getNearestWeek, listWeeksInRange } from '../../schedule/lookup.js';

const SPORTS_BY_SESSION_SPORT = {
  swim: ['swim'],
  bike: ['bike'],
  run: ['run'],
  brick: ['bike', 'run'],
};

const STATED_LENGTH_FIELDS = {
  swim: 'startingSwimM',
  bike: 'startingRideMin',
  run: 'startingRunMin',
};

/** Returns the sports whose history a session or draft adds to: none for dryland and strength. */
export function listTrainedSports({ sport }) {
  return SPORTS_BY_SESSION_SPORT[sport] ?? [];
}

/** Returns an entry for each baseline session of range that trains sport. */
function listBaselineEntries(plan, sport, range) {
  const entries = [];
  listWeeksInRange(plan, range).forEach((baselineWeek) => {
    baselineWeek.sessions.forEach((session) => {
      if (!listTrainedSports(session).includes(sport)) return;
      if (session.date < range.fromDate || session.date > range.toDate) return;
      entries.push(createPlannedEntry(session, session, sport));
    });
  });
  return entries;
}

/** Returns the entries that following the baseline would have given from fromDate to day. */
export function listFollowedEntries({ sport, entries, assumedDate }, fromDate, { plan, date }) {
  const range = {
    fromDate: assumedDate ? max([fromDate, addDays(assumedDate, 1)]) : fromDate,
    toDate: addDays(date, -1),
  };
  const assumedEntries =
    assumedDate >= fromDate ? entries.filter(({ origin }) => origin === 'assumed') : [];
  return assumedEntries.concat(listBaselineEntries(plan, sport, range));
}

/** The week after a race has starting lengths too, but the athlete did not state those. */
function startsFromStatedLength(plan, baselineWeek, sport) {
  if (baselineWeek.index === 1) return true;
  const hasLength = baselineWeek[STATED_LENGTH_FIELDS[sport]] !== undefined;
  return hasLength && (baselineWeek.restartDate || !plan.weeks[baselineWeek.index - 2].race);
}

/**
 * Returns the training that is assumed before the plan starts, and before it restarts from a length
 * that the athlete stated: the sessions of the first week, dated on the day before.
 */
export function listAssumedEntries(plan, sport, range) {
  return listWeeksInRange(plan, range)
    .filter((baselineWeek) => startsFromStatedLength(plan, baselineWeek, sport))
    .flatMap(({ startDate, restartDate: fromDate = startDate }) => {
      const toDate = getNearestWeek(plan, addDays(fromDate, DAYS_PER_WEEK - 1)).endDate;
      const assumedFields = { date: addDays(fromDate, -1), origin: 'assumed' };
      const entries = listBaselineEntries(plan, sport, { fromDate, toDate });
      return entries.map((entry) => ({ ...entry, ...assumedFields }));
    });
}

/** Returns `{ swim, bike, run }`: the minutes of each sport's longest session in baselineWeek. */
export function getWeekLongestMin(baselineWeek) {
  const longestMin = { swim: 0, bike: 0, run: 0 };
  baselineWeek.sessions.forEach((session) => {
    listTrainedSports(session).forEach((sport) => {
      const { durationMin } = createPlannedEntry(session, session, sport);
      longestMin[sport] = Math.max(longestMin[sport], durationMin);
    });
  });
  return longestMin;
}

// The baseline as history entries: what an athlete who follows it has done.
import { addDays, DAYS_PER_WEEK } from '../../dates.js';
import { createPlannedEntry } from '../../logs/history.js';
import { memoizeByIdentity } from '../../memoizeByIdentity.js';
import { filterByRange } from '../../ranges.js';
import { GROWTH_DAY_COUNT } from '../../rules/growth.js';
import { findWeek, getBaselineDate, listWeeksInRange } from '../../schedule/lookup.js';
import { hasReason } from '../drafts.js';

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

/** False for an open-water swim that the baseline has as dryland. */
export function hasBaselineSport({ id, sport }, plan) {
  const { sessions } = findWeek(plan, getBaselineDate(id));
  return sessions.some((session) => session.id === id && session.sport === sport);
}

/** Returns the day on which the baseline has draft, so that a move changes no rise or proportion. */
export function getBaselineDay(draft, day) {
  if (!hasReason(draft, 'move')) return day;
  const { plan } = day;
  const date = getBaselineDate(draft.id);
  const lengthFromDate = addDays(date, -GROWTH_DAY_COUNT);
  return { plan, date, lengthFromDate, baselineWeek: findWeek(plan, date) };
}

/** Returns `{ swim, bike, run }`, each with an entry for every session of a baseline week. */
const getWeekEntries = memoizeByIdentity(({ sessions }) => {
  const entries = { swim: [], bike: [], run: [] };
  sessions.forEach((session) => {
    listTrainedSports(session).forEach((sport) => {
      entries[sport].push(createPlannedEntry(session, session, sport));
    });
  });
  return entries;
});

/** Returns the entries that following the baseline would have given from fromDate to before date. */
export function listFollowedEntries({ sport, entries, assumedDate }, fromDate, { plan, date }) {
  const hasAssumed = assumedDate >= fromDate;
  const followedEntries = hasAssumed ? entries.filter(({ origin }) => origin === 'assumed') : [];
  const firstDate = hasAssumed ? addDays(assumedDate, 1) : fromDate;
  listWeeksInRange(plan, { fromDate, toDate: date }).forEach((baselineWeek) => {
    getWeekEntries(baselineWeek)[sport].forEach((entry) => {
      if (entry.date >= firstDate && entry.date < date) followedEntries.push(entry);
    });
  });
  return followedEntries;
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
      const toDate = addDays(fromDate, DAYS_PER_WEEK - 1);
      const assumedFields = { date: addDays(fromDate, -1), origin: 'assumed' };
      const entries = listWeeksInRange(plan, { fromDate, toDate }).flatMap(
        (baselineWeek) => getWeekEntries(baselineWeek)[sport],
      );
      return filterByRange(entries, { fromDate }).map((entry) => ({ ...entry, ...assumedFields }));
    });
}

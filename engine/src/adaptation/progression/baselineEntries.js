// The baseline as history entries: what an athlete who follows it has done.
import { addDays, DAYS_PER_WEEK, getEpochDay } from '../../dates.js';
import { createPlannedEntry } from '../../logs/history.js';
import { memoizeByIdentity } from '../../memoizeByIdentity.js';
import { findSortedIndex } from '../../ranges.js';
import {
  concatWeekItems,
  findWeek,
  getBaselineDate,
  listWeeksInRange,
} from '../../schedule/lookup.js';
import { hasReason } from '../drafts.js';
import { listEntriesFrom } from './entries.js';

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
  const date = getBaselineDate(draft.id);
  return { epochDay: getEpochDay(date), baselineWeek: findWeek(day.plan, date) };
}

/** Returns `{ swim, bike, run }`, each with an entry for every session of a baseline week. */
const getWeekEntries = memoizeByIdentity(({ sessions }) => {
  const entries = { swim: [], bike: [], run: [] };
  sessions.forEach((session) => {
    listTrainedSports(session).forEach((sport) => {
      entries[sport].push(createPlannedEntry(session, session, sport, getEpochDay(session.date)));
    });
  });
  return entries;
});

/** Returns the entries of sport in the baseline weeks that overlap range. */
export function listBaselineEntries(plan, sport, range) {
  return concatWeekItems(plan, range, (week) => getWeekEntries(week)[sport]);
}

/** Returns the entries that following the baseline would have given in dayCount days before epochDay. */
export function listFollowedEntries(history, dayCount, epochDay) {
  const { assumedEpochDay } = history;
  const minEpochDay = epochDay - dayCount;
  const entries = history.listBaselineEntries(dayCount);
  const findDayIndex = (day) => findSortedIndex(entries, (entry) => entry.epochDay >= day);
  const endIndex = findDayIndex(epochDay);
  if (assumedEpochDay < minEpochDay) return entries.slice(findDayIndex(minEpochDay), endIndex);
  return history.entries
    .filter((entry) => entry.origin === 'assumed' && entry.epochDay >= minEpochDay)
    .concat(entries.slice(findDayIndex(assumedEpochDay + 1), endIndex));
}

/** The week after a race has starting lengths too, but the athlete did not state those. */
function startsFromStatedLength(plan, baselineWeek, sport) {
  if (baselineWeek.index === 1) return true;
  const hasLength = baselineWeek[STATED_LENGTH_FIELDS[sport]] !== undefined;
  return hasLength && (baselineWeek.restartDate || !plan.weeks[baselineWeek.index - 2].race);
}

/**
 * Returns the training of range that is assumed before the plan starts, and before it restarts from a length
 * that the athlete stated: the sessions of the first week, dated on the day before.
 */
export function listAssumedEntries(plan, sport, range) {
  const startRange = { fromDate: range.fromDate, toDate: addDays(range.toDate, 1) };
  return listWeeksInRange(plan, startRange)
    .filter((baselineWeek) => startsFromStatedLength(plan, baselineWeek, sport))
    .flatMap(({ startDate, restartDate: fromDate = startDate }) => {
      if (fromDate <= startRange.fromDate || fromDate > startRange.toDate) return [];
      const toDate = addDays(fromDate, DAYS_PER_WEEK - 1);
      const startEpochDay = getEpochDay(fromDate);
      const entries = listBaselineEntries(plan, sport, { fromDate, toDate });
      const assumedFields = { epochDay: startEpochDay - 1, origin: 'assumed' };
      return listEntriesFrom(entries, startEpochDay).map((entry) => ({
        ...entry,
        ...assumedFields,
      }));
    });
}

// The baseline as history entries: what an athlete who follows it has done.
import { addDays, DAYS_PER_WEEK, getEpochDay } from '../../dates.js';
import { createPlannedEntry } from '../../logs/history.js';
import { memoizeByIdentity } from '../../memoizeByIdentity.js';
import { hasStartingLength, STARTING_LENGTH_FIELDS } from '../../plan/week/planSummary.js';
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

/** Returns the sports whose history a session or draft adds to: none for dryland and strength. */
export function listTrainedSports({ sport }) {
  return SPORTS_BY_SESSION_SPORT[sport] ?? [];
}

/** False for an open-water swim that the baseline has as dryland. */
export function hasBaselineSport({ id, sport }, { baselineWeek }) {
  return baselineWeek.sessions.some((session) => session.id === id && session.sport === sport);
}

/** Returns the day on which the baseline has draft, so that a move changes no rise or proportion. */
export function getBaselineDay(draft, day) {
  if (!hasReason(draft, 'move')) return day;
  const date = getBaselineDate(draft.id);
  return { epochDay: getEpochDay(date), baselineWeek: findWeek(day.plan, date) };
}

/** Returns a baseline week's startEpochDay, and its sessions' entries as `swim`, `bike` and `run`. */
const getWeekEntries = memoizeByIdentity(({ startDate, sessions }) => {
  let date = startDate;
  let epochDay = getEpochDay(date);
  const entries = { startEpochDay: epochDay, swim: [], bike: [], run: [] };
  sessions.forEach((session) => {
    if (session.date !== date) {
      date = session.date;
      epochDay = getEpochDay(date);
    }
    const sports = listTrainedSports(session);
    for (let index = 0; index < sports.length; index += 1) {
      const sport = sports[index];
      entries[sport].push(createPlannedEntry(session, session, sport, epochDay));
    }
  });
  return entries;
});

/**
 * Returns `listEntries(minEpochDay, baselineWeek)`, which gives sport's entries of at least the weeks
 * from minEpochDay to baselineWeek. A call reads only the weeks that no earlier call has.
 */
export function createBaselineReader({ weeks }, sport) {
  let entries = [];
  let startIndex;
  let endIndex;
  let startEpochDay = Infinity;
  return (minEpochDay, baselineWeek) => {
    startIndex ??= baselineWeek.index;
    endIndex ??= baselineWeek.index;
    for (; endIndex < baselineWeek.index; endIndex += 1) {
      entries.push(...getWeekEntries(weeks[endIndex])[sport]);
    }
    for (; startEpochDay > minEpochDay && startIndex > 0; startIndex -= 1) {
      const weekEntries = getWeekEntries(weeks[startIndex - 1]);
      entries = weekEntries[sport].concat(entries);
      startEpochDay = weekEntries.startEpochDay;
    }
    return entries;
  };
}

/** The week after a race has starting lengths too, but the athlete did not state those. */
function isStartWeek(plan, week) {
  if (week.index === 1) return true;
  return hasStartingLength(week) && (week.restartDate || !plan.weeks[week.index - 2].race);
}

/** Returns `{ week, date }` of the plan's start and of each restart, on the day after a day of range. */
export function listStarts(plan, range) {
  const { fromDate } = range;
  const toDate = addDays(range.toDate, 1);
  return listWeeksInRange(plan, { fromDate, toDate })
    .filter((week) => isStartWeek(plan, week))
    .flatMap((week) => {
      const { index, startDate, restartDate = startDate } = week;
      const dates =
        index === 1 && restartDate > startDate ? [startDate, restartDate] : [restartDate];
      return dates.map((date) => ({ week, date }));
    })
    .filter(({ date }) => date > fromDate && date <= toDate);
}

/**
 * Returns the training that is assumed before the plan starts, or restarts from a length that the
 * athlete stated for sport: the sessions of the first week, dated on the day before.
 */
export function listAssumedEntries(plan, sport, { week: startWeek, date: fromDate }) {
  if (startWeek.index > 1 && startWeek[STARTING_LENGTH_FIELDS[sport]] === undefined) return [];
  const range = { fromDate, toDate: addDays(fromDate, DAYS_PER_WEEK - 1) };
  const startEpochDay = getEpochDay(fromDate);
  const entries = concatWeekItems(plan, range, (week) => getWeekEntries(week)[sport]);
  return listEntriesFrom(entries, startEpochDay).map((entry) => ({
    ...entry,
    epochDay: startEpochDay - 1,
    origin: 'assumed',
  }));
}

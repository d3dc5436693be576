// One sport's history while the progression stage passes through the days of a range. It is changed
// in place: `entries` holds what precedes the current day, and `returns` those that they started.
import { DAYS_PER_WEEK, formatEpochDay, getEpochDay } from '../../dates.js';
import { selectSportCauses } from './absences.js';
import { createBaselineReader } from './baselineEntries.js';
import { isForBeginner } from './entries.js';
import { createLengthWindow, moveLengthWindow } from './lengthWindow.js';
import {
  findNewReturn,
  MAX_ABSENCE_DAY_COUNT,
  mayNeedReturn,
  RETURN_DAY_COUNT,
} from './returns.js';
import { extendHistory, readStoredEntries } from './storedEntries.js';

// The lengths of absence to allow for, shortest first, so that a short one reads few logs.
const USUAL_ABSENCE_DAY_COUNT = DAYS_PER_WEEK;
const LONGER_ABSENCE_DAY_COUNTS = [3 * DAYS_PER_WEEK, 8 * DAYS_PER_WEEK, MAX_ABSENCE_DAY_COUNT];

/** Reads back to the entry before storedEntries, when the first of those could start a return. */
function readPreviousEntry(history) {
  const { state, storedEntries, minReturnEpochDay, firstEpochDay } = history;
  if (storedEntries[0]?.epochDay <= minReturnEpochDay) return;
  if (firstEpochDay < getEpochDay(state.plan.startDate)) return;
  LONGER_ABSENCE_DAY_COUNTS.forEach((dayCount) => {
    if (history.entries.length === 0) extendHistory(history, minReturnEpochDay - dayCount);
  });
  history.lastEpochDay = history.entries.at(-1)?.epochDay ?? -Infinity;
}

function createHistory(state, sport, { causes, storedEntries, firstEpochDay }) {
  const history = {
    state,
    sport,
    causes,
    listBaselineEntries: createBaselineReader(state.plan, sport),
    // A return that starts before this day is over when the range begins.
    minReturnEpochDay: firstEpochDay + USUAL_ABSENCE_DAY_COUNT,
    // The first day that has been read.
    firstEpochDay,
    storedEntries,
    // The first of storedEntries that is not in `entries` yet.
    storedIndex: 0,
    entries: [],
    returns: [],
    // For measureRecentLengths and measureFollowedLengths.
    lengths: createLengthWindow(),
    followedLengths: createLengthWindow(),
    // The result of listDueDates for the latest entry, once it is needed.
    dueDates: null,
    // The epochDay of the latest entry: of any kind, assumed, for beginners, and rough.
    lastEpochDay: -Infinity,
    assumedEpochDay: -Infinity,
    beginnerEpochDay: -Infinity,
    roughEpochDay: -Infinity,
  };
  readPreviousEntry(history);
  return history;
}

/** Returns `getHistory(sport, day)`, which advances a sport's history to a day of the range. */
export function createHistoryReader(state, { fromDate, toDate }, absenceCauses) {
  const firstEpochDay = getEpochDay(fromDate) - RETURN_DAY_COUNT - USUAL_ABSENCE_DAY_COUNT;
  const listEntries = readStoredEntries(state, { fromDate: formatEpochDay(firstEpochDay), toDate });
  const histories = { swim: null, bike: null, run: null };
  return (sport, day) => {
    const history = (histories[sport] ??= createHistory(state, sport, {
      causes: selectSportCauses(absenceCauses, sport),
      storedEntries: listEntries(sport),
      firstEpochDay,
    }));
    return advanceHistory(history, day.epochDay);
  };
}

/** Returns a copy of history that knows only the injuries that ended before date. */
export function copyUninjuredHistory(history, date) {
  const { sport, causes, entries, returns } = history;
  const injuries = causes.injuries.filter(({ endDate }) => endDate < date);
  return {
    ...history,
    causes: selectSportCauses({ ...causes, injuries }, sport),
    entries: [...entries],
    returns: [...returns],
  };
}

/** Appends an entry that is not earlier than the last one. An assumed entry ends every return. */
export function appendEntry(history, entry) {
  const { epochDay, prescription } = entry;
  if (entry.origin === 'assumed') {
    history.returns = [];
    history.assumedEpochDay = epochDay;
  } else if (mayNeedReturn(history, epochDay) && epochDay >= history.minReturnEpochDay) {
    const newReturn = findNewReturn(history, epochDay);
    if (newReturn) history.returns.push(newReturn);
  }
  if (prescription && isForBeginner(prescription)) history.beginnerEpochDay = epochDay;
  if (entry.unratedEntry) history.roughEpochDay = epochDay;
  history.lastEpochDay = epochDay;
  history.dueDates = null;
  history.entries.push(entry);
}

/** Appends the stored entries before epochDay, and returns history. */
export function advanceHistory(history, epochDay) {
  const { storedEntries } = history;
  let index = history.storedIndex;
  for (; index < storedEntries.length && storedEntries[index].epochDay < epochDay; index += 1) {
    appendEntry(history, storedEntries[index]);
  }
  history.storedIndex = index;
  return history;
}

/** Returns the returns that apply to a session on epochDay, with the one that it would start. */
export function listReturns(history, epochDay) {
  const { returns } = history;
  while (returns.length > 0 && epochDay - returns[0].startEpochDay >= RETURN_DAY_COUNT) {
    returns.shift();
  }
  const newReturn = mayNeedReturn(history, epochDay) && findNewReturn(history, epochDay);
  return newReturn ? [...returns, newReturn] : returns;
}

/** Returns the length window of the entries that count for the length of a session on day. */
export function measureRecentLengths({ lengths, entries }, day) {
  return moveLengthWindow(lengths, entries, day.minLengthEpochDay, day.epochDay);
}

/** Returns history with each rough entry from minEpochDay on replaced by its unratedEntry. */
export function ignoreRoughRatings(history, minEpochDay) {
  if (history.roughEpochDay < minEpochDay) return history;
  const entries = history.entries.map(
    (entry) => (entry.epochDay >= minEpochDay && entry.unratedEntry) || entry,
  );
  return { ...history, entries };
}

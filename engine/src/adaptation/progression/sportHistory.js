// One sport's history while the progression stage passes through the days of a range. It is changed
// in place: `entries` holds what precedes the current day, and `returns` those that they started.
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';

import { DAYS_PER_WEEK, formatEpochDay, getEpochDay } from '../../dates.js';
import { readHistory, readSportHistory } from '../../logs/history.js';
import { prependDays, widenRange } from '../../ranges.js';
import { MAX_MOVE_DAYS } from '../../schedule/moveWindow.js';
import { listDueDates } from './absences.js';
import { listAssumedEntries, listBaselineEntries } from './baselineEntries.js';
import { isForBeginner } from './entries.js';
import { findNewReturn, MAX_ABSENCE_DAY_COUNT, RETURN_DAY_COUNT } from './returns.js';

// The lengths of absence to allow for, shortest first, so that a short one reads few logs.
const [USUAL_ABSENCE_DAY_COUNT, ...LONGER_ABSENCE_DAY_COUNTS] = [
  DAYS_PER_WEEK,
  8 * DAYS_PER_WEEK,
  MAX_ABSENCE_DAY_COUNT,
];

function addAssumedEntries(loggedEntries, plan, sport, range) {
  const assumedEntries = listAssumedEntries(plan, sport, range);
  if (assumedEntries.length === 0) return loggedEntries;
  return loggedEntries
    .concat(assumedEntries)
    .sort((first, second) => first.epochDay - second.epochDay);
}

/** Returns `getHistory(sport)`, which reads a sport's history of range when it is first needed. */
export function createHistoryReader(state, range, { timeOffPeriods, illnesses, injuries }) {
  const { plan } = state;
  // A return that starts before this day is over when range begins.
  const minReturnEpochDay = getEpochDay(range.fromDate) - RETURN_DAY_COUNT;
  const usualRange = prependDays(range, RETURN_DAY_COUNT + USUAL_ABSENCE_DAY_COUNT);
  const readUsualLogs = once(() => readHistory(state, usualRange));
  const baselineRange = widenRange(range, MAX_MOVE_DAYS);

  function createHistory(sport) {
    let storedEntries = addAssumedEntries(readUsualLogs()[sport], plan, sport, usualRange);
    let firstEpochDay = minReturnEpochDay - USUAL_ABSENCE_DAY_COUNT;
    function readEarlierEntries(minEpochDay) {
      if (minEpochDay >= firstEpochDay) return [];
      const earlierRange = {
        fromDate: formatEpochDay(minEpochDay),
        toDate: formatEpochDay(firstEpochDay - 1),
      };
      return addAssumedEntries(
        readSportHistory(state, sport, earlierRange),
        plan,
        sport,
        earlierRange,
      );
    }
    for (const dayCount of LONGER_ABSENCE_DAY_COUNTS) {
      if (
        storedEntries[0]?.epochDay <= minReturnEpochDay ||
        firstEpochDay < getEpochDay(plan.startDate)
      )
        break;
      storedEntries = readEarlierEntries(minReturnEpochDay - dayCount).concat(storedEntries);
      firstEpochDay = minReturnEpochDay - dayCount;
    }
    const sportInjuries = injuries.filter((injury) => injury.sport === sport);
    return {
      sport,
      timeOffPeriods,
      illnesses,
      injuries: sportInjuries,
      listDueDates: memoize((lastEpochDay) =>
        listDueDates(state, sport, formatEpochDay(lastEpochDay)),
      ),
      listBaselineEntries: memoize((dayCount) =>
        listBaselineEntries(plan, sport, prependDays(baselineRange, dayCount)),
      ),
      readEarlierEntries,
      storedEntries,
      minReturnEpochDay,
      storedIndex: 0,
      entries: [],
      returns: [],
      // The epochDay of the latest entry: of any kind, assumed, for beginners, and rough.
      lastEpochDay: -Infinity,
      assumedEpochDay: -Infinity,
      beginnerEpochDay: -Infinity,
      roughEpochDay: -Infinity,
    };
  }
  const histories = {};
  return (sport) => (histories[sport] ??= createHistory(sport));
}

export function copyHistory(history) {
  return { ...history, entries: [...history.entries], returns: [...history.returns] };
}

/** Appends an entry that is not earlier than the last one. An assumed entry ends every return. */
export function appendEntry(history, entry) {
  const { epochDay, prescription } = entry;
  if (entry.origin === 'assumed') {
    history.returns = [];
    history.assumedEpochDay = epochDay;
  } else if (epochDay >= history.minReturnEpochDay) {
    const newReturn = findNewReturn(history, epochDay);
    if (newReturn) history.returns.push(newReturn);
  }
  if (prescription && isForBeginner(prescription)) history.beginnerEpochDay = epochDay;
  if (entry.unratedEntry) history.roughEpochDay = epochDay;
  history.lastEpochDay = epochDay;
  history.entries.push(entry);
}

/** Appends the stored entries before epochDay, drops the returns that are over, and returns history. */
export function advanceHistory(history, epochDay) {
  const { storedEntries } = history;
  let index = history.storedIndex;
  for (; index < storedEntries.length && storedEntries[index].epochDay < epochDay; index += 1) {
    appendEntry(history, storedEntries[index]);
  }
  history.storedIndex = index;
  const { returns } = history;
  while (returns.length > 0 && epochDay - returns[0].startEpochDay >= RETURN_DAY_COUNT) {
    returns.shift();
  }
  return history;
}

/** Returns the returns that apply to a session on epochDay, with the one that it would start. */
export function listReturns(history, epochDay) {
  const newReturn = findNewReturn(history, epochDay);
  return newReturn ? [...history.returns, newReturn] : history.returns;
}

/** Returns history with each rough entry from minEpochDay on replaced by its unratedEntry. */
export function ignoreRoughRatings(history, minEpochDay) {
  if (history.roughEpochDay < minEpochDay) return history;
  const entries = history.entries.map(
    (entry) => (entry.epochDay >= minEpochDay && entry.unratedEntry) || entry,
  );
  return { ...history, entries };
}

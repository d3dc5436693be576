// The followed entries are what a history would hold if the athlete had followed the baseline.
import { listEntriesFrom, findDayIndex } from './entries.js';
import { moveLengthWindow } from './lengthWindow.js';

/** Returns entries that include all those followed from minEpochDay to the end of baselineWeek. */
function readFollowedEntries(history, minEpochDay, baselineWeek) {
  const { assumedEpochDay } = history;
  const entries = history.listBaselineEntries(minEpochDay, baselineWeek);
  if (assumedEpochDay < minEpochDay) return entries;
  return history.entries
    .filter((entry) => entry.origin === 'assumed')
    .concat(listEntriesFrom(entries, assumedEpochDay + 1));
}

/** Assumed entries also count for a session that has moved past them from its baseline day. */
function getEndEpochDay({ assumedEpochDay }, { epochDay }) {
  return epochDay > assumedEpochDay ? epochDay : assumedEpochDay + 1;
}

/** Returns the followed entries of the dayCount days before baselineDay. */
export function listFollowedEntries(history, dayCount, baselineDay) {
  const minEpochDay = baselineDay.epochDay - dayCount;
  const entries = readFollowedEntries(history, minEpochDay, baselineDay.baselineWeek);
  const endIndex = findDayIndex(entries, getEndEpochDay(history, baselineDay));
  return entries.slice(findDayIndex(entries, minEpochDay), endIndex);
}

/** Returns the length window of listFollowedEntries. The next call for history changes it. */
export function measureFollowedLengths(history, dayCount, baselineDay) {
  const minEpochDay = baselineDay.epochDay - dayCount;
  const entries = readFollowedEntries(history, minEpochDay, baselineDay.baselineWeek);
  const endEpochDay = getEndEpochDay(history, baselineDay);
  return moveLengthWindow(history.followedLengths, entries, minEpochDay, endEpochDay);
}

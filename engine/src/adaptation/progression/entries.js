// Searches a sport's history entries, which are sorted by epochDay.
import { DAYS_PER_WEEK } from '../../dates.js';
import { findSortedIndex } from '../../ranges.js';
import { getTemplate } from '../../workouts/catalog.js';

/** A session's level is compared with the highest of this many previous days. */
export const LEVEL_DAY_COUNT = 8 * DAYS_PER_WEEK;

/** Returns the entries from minEpochDay on. */
export function listEntriesFrom(entries, minEpochDay) {
  return entries.slice(findSortedIndex(entries, (entry) => entry.epochDay >= minEpochDay));
}

/** Returns the greatest durationMin from minEpochDay on, or 0. */
export function getLongestMin(entries, minEpochDay, predicate = undefined) {
  let longestMin = 0;
  for (let index = entries.length - 1; index >= 0; index -= 1) {
    const entry = entries[index];
    if (entry.epochDay < minEpochDay) break;
    if (entry.durationMin > longestMin && (!predicate || predicate(entry))) {
      longestMin = entry.durationMin;
    }
  }
  return longestMin;
}

/** Tells whether an entry from minEpochDay on satisfies predicate. */
export function hasEntryFrom(entries, minEpochDay, predicate) {
  const entry = entries.findLast((other) => other.epochDay < minEpochDay || predicate(other));
  return entry?.epochDay >= minEpochDay;
}

/** Returns the greatest level of entries, or 0. */
export function getHighestLevel(entries) {
  return entries.reduce((highestLevel, { level }) => Math.max(highestLevel, level), 0);
}

export function isForBeginner({ templateId }) {
  return getTemplate(templateId).audience === 'beginner';
}

// Searches a sport's history entries, which are sorted by date.
import { DAYS_PER_WEEK } from '../../dates.js';
import { getTemplate } from '../../workouts/catalog.js';

/** A session's level is compared with the highest of this many previous days. */
export const LEVEL_DAY_COUNT = 8 * DAYS_PER_WEEK;

/** Returns the entry from fromDate on with the greatest number in field, or undefined. */
export function findMaxEntry(entries, field, fromDate, predicate = undefined) {
  let maxEntry;
  let maxValue = -Infinity;
  for (let index = entries.length - 1; index >= 0; index -= 1) {
    const entry = entries[index];
    if (entry.date < fromDate) break;
    const value = entry[field];
    if (value > maxValue && (!predicate || predicate(entry))) {
      maxEntry = entry;
      maxValue = value;
    }
  }
  return maxEntry;
}

/** Returns the greatest durationMin from fromDate on, or 0. */
export function getLongestMin(entries, fromDate, predicate = undefined) {
  return findMaxEntry(entries, 'durationMin', fromDate, predicate)?.durationMin ?? 0;
}

/** Returns the greatest level from fromDate on, or 0. */
export function getHighestLevel(entries, fromDate) {
  return Math.max(0, findMaxEntry(entries, 'level', fromDate)?.level ?? 0);
}

export function isForBeginner({ templateId }) {
  return getTemplate(templateId).audience === 'beginner';
}

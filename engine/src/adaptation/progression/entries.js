// Searches a sport's entries, which are sorted by epochDay. Limits read recent days, so each search
// starts from the end.
import { DAYS_PER_WEEK } from '../../dates.js';
import { WORKOUT_TEMPLATES } from '../../workouts/catalog.js';

/** A session's level is compared with the highest of this many previous days. */
export const LEVEL_DAY_COUNT = 8 * DAYS_PER_WEEK;

const BEGINNER_TEMPLATE_IDS = new Set(
  WORKOUT_TEMPLATES.filter(({ audience }) => audience === 'beginner').map(({ id }) => id),
);

/** Returns the index of the first entry from epochDay on, or entries.length. */
export function findDayIndex(entries, epochDay) {
  return entries.findLastIndex((entry) => entry.epochDay < epochDay) + 1;
}

/** Returns the entries from minEpochDay on. */
export function listEntriesFrom(entries, minEpochDay) {
  return entries.slice(findDayIndex(entries, minEpochDay));
}

/** Tells whether an entry from minEpochDay on satisfies predicate. */
export function hasEntryFrom(entries, minEpochDay, predicate) {
  const entry = entries.findLast((other) => other.epochDay < minEpochDay || predicate(other));
  return entry?.epochDay >= minEpochDay;
}

/** Returns the greatest level from minEpochDay on, from 0 to maxLevel. */
export function getHighestLevel(entries, minEpochDay, maxLevel) {
  let highestLevel = 0;
  for (let index = entries.length - 1; index >= 0; index -= 1) {
    const entry = entries[index];
    if (entry.epochDay < minEpochDay) break;
    if (entry.level > highestLevel) {
      highestLevel = entry.level;
      if (highestLevel >= maxLevel) return maxLevel;
    }
  }
  return highestLevel;
}

export function isForBeginner({ templateId }) {
  return BEGINNER_TEMPLATE_IDS.has(templateId);
}

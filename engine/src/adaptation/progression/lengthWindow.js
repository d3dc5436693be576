// A length window holds the greatest durationMin, or 0, of the entries in a span of days: longMin of
// those with isLong, shortMin of the others, and longestMin of all. From one session to the next it
// slides forwards, and reads only the entries that it gains, unless it loses one of its maximums.
import { findDayIndex } from './entries.js';

export function createLengthWindow() {
  return {
    entries: null,
    minEpochDay: 0,
    endEpochDay: 0,
    // The first of `entries` from endEpochDay on.
    endIndex: 0,
    longMin: 0,
    longEpochDay: 0,
    shortMin: 0,
    shortEpochDay: 0,
    longestMin: 0,
  };
}

/** Tells whether the new span follows that of lengths, and still holds the entries of its maximums. */
function canSlide(lengths, minEpochDay, endEpochDay) {
  return (
    lengths.longestMin > 0 &&
    minEpochDay >= lengths.minEpochDay &&
    endEpochDay >= lengths.endEpochDay &&
    (lengths.longEpochDay >= minEpochDay || lengths.longMin === 0) &&
    (lengths.shortEpochDay >= minEpochDay || lengths.shortMin === 0)
  );
}

/**
 * Moves lengths to the entries from minEpochDay to the day before endEpochDay, and returns it. Between
 * two calls, the same array of entries may change only by appending.
 */
export function moveLengthWindow(lengths, entries, minEpochDay, endEpochDay) {
  if (entries !== lengths.entries || !canSlide(lengths, minEpochDay, endEpochDay)) {
    lengths.entries = entries;
    lengths.endIndex = findDayIndex(entries, minEpochDay);
    lengths.longMin = 0;
    lengths.shortMin = 0;
  }
  let { endIndex: index, longMin, shortMin } = lengths;
  for (; index < entries.length; index += 1) {
    const { epochDay, durationMin, isLong } = entries[index];
    if (epochDay >= endEpochDay) break;
    if (durationMin < (isLong ? longMin : shortMin)) continue;
    if (isLong) {
      longMin = durationMin;
      lengths.longEpochDay = epochDay;
    } else {
      shortMin = durationMin;
      lengths.shortEpochDay = epochDay;
    }
  }
  lengths.minEpochDay = minEpochDay;
  lengths.endEpochDay = endEpochDay;
  lengths.endIndex = index;
  lengths.longMin = longMin;
  lengths.shortMin = shortMin;
  lengths.longestMin = longMin > shortMin ? longMin : shortMin;
  return lengths;
}

/** Returns a new length window of the entries from minEpochDay to the day before endEpochDay. */
export function measureLengths(entries, minEpochDay, endEpochDay) {
  return moveLengthWindow(createLengthWindow(), entries, minEpochDay, endEpochDay);
}

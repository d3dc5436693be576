// A range is `{ fromDate, toDate }`, both inclusive.
import { addDays } from './dates.js';

/** Bounds of every date that the schemas accept. */
export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2199-12-31';

export function createDayRange(date) {
  return { fromDate: date, toDate: date };
}

/** Adds dayCount days before the range. */
export function prependDays({ fromDate, toDate }, dayCount) {
  return { fromDate: addDays(fromDate, -dayCount), toDate };
}

/** Adds dayCount days at each end of the range. */
export function widenRange({ fromDate, toDate }, dayCount) {
  return { fromDate: addDays(fromDate, -dayCount), toDate: addDays(toDate, dayCount) };
}

/** Returns the items whose `date` is in the range. An absent bound is unlimited. */
export function filterByRange(items, range) {
  const fromDate = range.fromDate ?? MIN_DATE;
  const toDate = range.toDate ?? MAX_DATE;
  return items.filter((item) => item.date >= fromDate && item.date <= toDate);
}

/** A sort comparator for items with a `date`. */
export function compareByDate(first, second) {
  if (first.date === second.date) return 0;
  return first.date < second.date ? -1 : 1;
}

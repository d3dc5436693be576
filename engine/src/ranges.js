// A range is `{ fromDate, toDate }`, both inclusive.
import { compareByField } from './compareByField.js';
import { addDays } from './dates.js';
import { groupToMap } from './groupToMap.js';

/** Bounds of every date that the schemas accept. */
export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2199-12-31';

export function createDayRange(date) {
  return { fromDate: date, toDate: date };
}

/** Returns firstDate when secondDate is undefined. */
export function getEarlierDate(firstDate, secondDate) {
  return secondDate < firstDate ? secondDate : firstDate;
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

/** Returns the index of the first item that satisfies isReached, which every later one must too. */
export function findSortedIndex(items, isReached) {
  let startIndex = 0;
  let endIndex = items.length;
  while (startIndex < endIndex) {
    const middleIndex = (startIndex + endIndex) >>> 1;
    if (isReached(items[middleIndex])) endIndex = middleIndex;
    else startIndex = middleIndex + 1;
  }
  return startIndex;
}

/** Returns the result of filterByRange for items that are sorted by date, by binary search. */
export function sliceByRange(items, { fromDate = MIN_DATE, toDate = MAX_DATE }) {
  return items.slice(
    findSortedIndex(items, (item) => item.date >= fromDate),
    findSortedIndex(items, (item) => item.date > toDate),
  );
}

/** Returns a Map from each `date` to its items. */
export function groupByDate(items) {
  return groupToMap(items, (item) => item.date);
}

/** A sort comparator for items with a `date`. */
export const compareByDate = compareByField('date');

// Divides dates into weeks. The first week of a run of weeks takes the days that are left over.
import times from 'lodash/times.js';

import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekday } from '../../dates.js';

/** Returns how many whole weeks fit between the day after fromDate and toDate. */
export function countWeeksBetween(fromDate, toDate) {
  return Math.floor(countDaysBetween(fromDate, toDate) / DAYS_PER_WEEK);
}

export function addWeeks(date, weekCount) {
  return addDays(date, weekCount * DAYS_PER_WEEK);
}

/** Returns 0 to 6: the days from fromWeekday forward to toWeekday. */
export function countDaysToWeekday(fromWeekday, toWeekday) {
  return (toWeekday - fromWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns 0 to 3: the days between two weekdays, in the shorter direction. */
export function countDaysApart(firstWeekday, secondWeekday) {
  const dayCount = Math.abs(firstWeekday - secondWeekday);
  return Math.min(dayCount, DAYS_PER_WEEK - dayCount);
}

/** Returns the first Sunday that ends a week of at least seven days from startDate. */
export function getFitnessWeekEndDate(startDate) {
  const seventhDate = addDays(startDate, DAYS_PER_WEEK - 1);
  return addDays(seventhDate, countDaysToWeekday(getWeekday(seventhDate), 0));
}

/** Returns the `{ startDate, endDate }` of weekCount weeks, the first ending on firstEndDate. */
export function listWeekRanges(startDate, firstEndDate, weekCount) {
  return times(weekCount, (weekOffset) => {
    const endDate = addWeeks(firstEndDate, weekOffset);
    return {
      startDate: weekOffset === 0 ? startDate : addDays(endDate, 1 - DAYS_PER_WEEK),
      endDate,
    };
  });
}

// All date arithmetic. A date is a local `YYYY-MM-DD` string, so dates compare as strings.
// Day arithmetic uses a UTC Date, because moment is too slow for loops on a runtime with no JIT.
import times from 'lodash/times.js';
import moment from 'moment';

const DAY_MS = 86_400_000;
const YEAR_PREFIX_LENGTH = 'YYYY-'.length;
const LEAP_YEAR_MONTH_LENGTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

export const DAYS_PER_WEEK = 7;

/** Indexed by weekday; 0 is Sunday. */
export const WEEKDAY_NAMES = moment.weekdays();

function formatTwoDigits(value) {
  return value < 10 ? `0${value}` : `${value}`;
}

/** The `MM-DD` of each day of a leap year. */
const MONTH_DAYS = LEAP_YEAR_MONTH_LENGTHS.flatMap((dayCount, monthIndex) =>
  times(
    dayCount,
    (dayIndex) => `${formatTwoDigits(monthIndex + 1)}-${formatTwoDigits(dayIndex + 1)}`,
  ),
);
const MONTH_DAY_INDEXES = new Map(MONTH_DAYS.map((monthDay, index) => [monthDay, index]));
const LEAP_DAY_INDEX = MONTH_DAY_INDEXES.get('02-29');

/** Returns the days from 1970-01-01 to date. Loops compare and subtract these faster than dates. */
export function getEpochDay(date) {
  return Math.round(Date.parse(date) / DAY_MS);
}

/** Returns the date of a result of getEpochDay. */
export function formatEpochDay(epochDay) {
  // toISOString takes twice as long.
  const utcDate = new Date(epochDay * DAY_MS);
  const month = formatTwoDigits(utcDate.getUTCMonth() + 1);
  return `${utcDate.getUTCFullYear()}-${month}-${formatTwoDigits(utcDate.getUTCDate())}`;
}

export function addDays(date, dayCount) {
  // Most calls reach neither 29 February nor another year, and need no Date.
  const index = MONTH_DAY_INDEXES.get(date.slice(YEAR_PREFIX_LENGTH));
  const newIndex = index + dayCount;
  const isSameInEveryYear =
    index < LEAP_DAY_INDEX
      ? newIndex >= 0 && newIndex < LEAP_DAY_INDEX
      : newIndex > LEAP_DAY_INDEX && newIndex < MONTH_DAYS.length;
  if (isSameInEveryYear) return date.slice(0, YEAR_PREFIX_LENGTH) + MONTH_DAYS[newIndex];
  return formatEpochDay(getEpochDay(date) + dayCount);
}

/** Returns the days from fromDate to toDate; negative when toDate is earlier. */
export function countDaysBetween(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date) {
  return new Date(date).getUTCDay();
}

export function getWeekdayName(date) {
  return WEEKDAY_NAMES[getWeekday(date)];
}

/** Returns every date from fromDate to toDate, inclusive. */
export function listDates(fromDate, toDate) {
  const length = countDaysBetween(fromDate, toDate) + 1;
  return Array.from({ length }, (_, dayIndex) => addDays(fromDate, dayIndex));
}

/** Returns instant in UTC with milliseconds, the form in which instants compare as strings. */
export function normalizeInstant(instant) {
  return new Date(instant).toISOString();
}

export function addMilliseconds(instant, durationMs) {
  return new Date(Date.parse(instant) + durationMs).toISOString();
}

/** Returns the seconds from fromInstant to toInstant; negative when toInstant is earlier. */
export function countSecondsBetween(fromInstant, toInstant) {
  return (Date.parse(toInstant) - Date.parse(fromInstant)) / 1000;
}

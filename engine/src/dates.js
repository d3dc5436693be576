// All date arithmetic. A date is a local `YYYY-MM-DD` string, so dates compare as strings.
// Day arithmetic uses a UTC Date, because moment is too slow for loops on a runtime with no JIT.
import moment from 'moment';

const DAY_MS = 86_400_000;
const MIN_DAYS_PER_MONTH = 28;

export const DAYS_PER_WEEK = 7;

/** Indexed by weekday; 0 is Sunday. */
export const WEEKDAY_NAMES = moment.weekdays();

function formatTwoDigits(value) {
  return value < 10 ? `0${value}` : `${value}`;
}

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
  // Most calls stay within the month, and need no Date.
  const day = Number(date.slice(8)) + dayCount;
  if (day >= 1 && day <= MIN_DAYS_PER_MONTH) return date.slice(0, 8) + formatTwoDigits(day);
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

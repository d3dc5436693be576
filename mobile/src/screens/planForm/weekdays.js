import { WEEKDAY_NAMES } from '@tercet/engine';

export const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

/** In the order of display, Monday first. */
export const WEEKDAYS = [...WORKING_WEEKDAYS, 6, 0];

export function formatShortWeekday(weekday) {
  return WEEKDAY_NAMES[weekday].slice(0, 3);
}

export const WEEKDAY_OPTIONS = WEEKDAYS.map((weekday) => ({
  value: weekday,
  label: formatShortWeekday(weekday),
  accessibilityLabel: WEEKDAY_NAMES[weekday],
}));

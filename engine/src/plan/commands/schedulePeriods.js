// The dated schedules and equipment that a plan's sessions were planned with.
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';

const SCHEDULE_FIELDS = [
  'sessionsPerWeek',
  'restDay',
  'longDay',
  'limiter',
  'equipment',
  'maxMinutesByWeekday',
  'poolWeekdays',
  'maxWeeklyHours',
];

/** Compares the schedule fields of two profiles or schedule periods. */
export function isSameSchedule(first, second) {
  return isEqual(pick(first, SCHEDULE_FIELDS), pick(second, SCHEDULE_FIELDS));
}

/** Returns schedulePeriods in which the schedule fields of profile apply from startDate on. */
export function startSchedulePeriod(schedulePeriods, startDate, profile) {
  const earlierPeriods = schedulePeriods.filter((period) => period.startDate < startDate);
  if (isSameSchedule(earlierPeriods.at(-1), profile)) return earlierPeriods;
  return [...earlierPeriods, { startDate, ...pick(profile, SCHEDULE_FIELDS) }];
}

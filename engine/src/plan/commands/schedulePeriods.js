// The dated schedules and equipment that a plan's sessions were planned with.
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';

import { addDays } from '../../dates.js';
import { getSchedulePeriod } from '../../schedule/lookup.js';
import { scheduleSchema } from '../../schemas/plan.js';

/** Compares the schedule fields of two profiles or schedule periods. An absent field is its default. */
export function isSameSchedule(first, second) {
  return isEqual(scheduleSchema.parse(first), scheduleSchema.parse(second));
}

/** Returns schedulePeriods in which the schedule fields of profile apply from startDate on. */
export function startSchedulePeriod(schedulePeriods, startDate, profile) {
  const earlierPeriods = schedulePeriods.filter((period) => period.startDate < startDate);
  const isUnchanged = earlierPeriods.length > 0 && isSameSchedule(earlierPeriods.at(-1), profile);
  if (isUnchanged) return earlierPeriods;
  return [...earlierPeriods, { startDate, ...scheduleSchema.parse(profile) }];
}

/** Returns schedule with profile's equipment and restDay, and its longDay if restDay displaces it. */
function getCurrentWeekSchedule(schedule, profile) {
  const longDayFields =
    schedule.longDay === profile.restDay ? ['longDay', 'maxMinutesByWeekday'] : [];
  return { ...schedule, ...pick(profile, 'equipment', 'restDay', longDayFields) };
}

/**
 * Returns plan's schedule periods after an edit to profile on fromDate. Unless appliesToday, the
 * fields other than equipment and restDay apply after weekEndDate.
 */
export function editSchedulePeriods(plan, profile, { fromDate, weekEndDate, appliesToday }) {
  const schedule = appliesToday
    ? profile
    : getCurrentWeekSchedule(getSchedulePeriod(plan, fromDate), profile);
  const currentPeriods = startSchedulePeriod(plan.schedulePeriods, fromDate, schedule);
  return startSchedulePeriod(currentPeriods, addDays(weekEndDate, 1), profile);
}

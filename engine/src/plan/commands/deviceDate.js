// Detects a context.today that cannot be the true date.
import uniqBy from 'lodash/uniqBy.js';

import { addDays, countDaysBetween } from '../../dates.js';
import { CommandError } from '../../errors.js';
import { MAX_DATE } from '../../ranges.js';
import { listRecords, listRecordsInRange } from '../../records.js';

const DAYS_PER_YEAR = 366;
const MAX_DAYS_AFTER_PLAN = 10 * DAYS_PER_YEAR;
// One later date can come from a change of time zone, or from a clock that was ahead for a day.
const MAX_LATER_LOG_DATE_COUNT = 1;

/** False when today is over ten years after the plan's end, or before two dates that have logs. */
export function isDatePlausible(state, { today }) {
  if (countDaysBetween(state.plan.weeks.at(-1).endDate, today) > MAX_DAYS_AFTER_PLAN) return false;
  const laterRange = { fromDate: addDays(today, 1), toDate: MAX_DATE };
  const laterLogs = listRecordsInRange(state, 'logs', laterRange);
  return uniqBy(laterLogs, 'date').length <= MAX_LATER_LOG_DATE_COUNT;
}

/** Tells whether a plan with no log starts from two days to a year after today. */
export function isBuiltOnLaterDate(state, today) {
  const dayCount = countDaysBetween(today, state.plan.startDate);
  return dayCount > 1 && dayCount <= DAYS_PER_YEAR && listRecords(state, 'logs').length === 0;
}

function createDateError({ today }) {
  const message = `today must be near the plan's weeks and not before its logs, received ${today}`;
  return new CommandError('dateImplausible', message, { today });
}

/** Throws `dateImplausible` unless isDatePlausible. */
export function assertDatePlausible(state, context) {
  if (!isDatePlausible(state, context)) throw createDateError(context);
}

/** Throws `dateImplausible` when plan.startDate is later than another time zone could make it. */
export function assertPlanStarted({ plan }, context) {
  if (plan.startDate > addDays(context.today, 1)) throw createDateError(context);
}

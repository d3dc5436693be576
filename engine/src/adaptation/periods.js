// A period is `{ startDate, endDate }`, both inclusive: time off, an equipment outage or an injury.
import { compareByField } from '../compareByField.js';
import { addDays, countDaysBetween } from '../dates.js';
import { listPeriodAdjustments, listRecords } from '../records.js';
import { createDayRange, MAX_DATE } from '../ranges.js';

export const MAX_PERIOD_DAYS = 365;

export function includesDate(period, date) {
  return period.startDate <= date && date <= period.endDate;
}

export function countPeriodDays(period) {
  return countDaysBetween(period.startDate, period.endDate) + 1;
}

/** Joins periods that overlap or follow each other with no day between them. */
export function mergePeriods(periods) {
  const mergedPeriods = [];
  for (const { startDate, endDate } of periods.slice().sort(compareByField('startDate'))) {
    const previous = mergedPeriods.at(-1);
    if (!previous || countDaysBetween(previous.endDate, startDate) > 1) {
      mergedPeriods.push({ startDate, endDate });
    } else if (endDate > previous.endDate) {
      previous.endDate = endDate;
    }
  }
  return mergedPeriods;
}

/** Returns the timeOff or equipmentOutage adjustments that overlap fromDate to toDate. */
export function listPeriods(state, type, { fromDate, toDate = MAX_DATE }) {
  return listPeriodAdjustments(state, type).filter(
    (period) => period.endDate >= fromDate && period.startDate <= toDate,
  );
}

export function isTimeOff(state, date) {
  return listPeriods(state, 'timeOff', createDayRange(date)).length > 0;
}

/** Returns the injuries that overlap fromDate to toDate, each with its last day as `endDate`. */
export function listInjuryPeriods(state, { fromDate, toDate }) {
  return listRecords(state, 'injuries')
    .filter(({ startDate, resolvedDate = MAX_DATE }) => {
      return resolvedDate > fromDate && startDate <= toDate && startDate < resolvedDate;
    })
    .map((injury) => ({ endDate: addDays(injury.resolvedDate ?? MAX_DATE, -1), ...injury }));
}

/** Returns the injuries that are not resolved by today, oldest first. */
export function listActiveInjuries(state, context) {
  return listRecords(state, 'injuries').filter(
    ({ resolvedDate = MAX_DATE }) => resolvedDate > context.today,
  );
}

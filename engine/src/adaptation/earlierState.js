// Reconstructs the records of an earlier date, for the 80% rule on a past day.
import omit from 'lodash/omit.js';

import { countDaysBetween } from '../dates.js';
import { getLocalDate } from '../localTime.js';
import { createDayRange, prependDays } from '../ranges.js';
import { filterRecords, listRecordsInRange } from '../records.js';
import { getBaselineDate } from '../schedule/lookup.js';
import { includesDate } from './periods.js';

// Older logs change no limit, other than how far a return from an even longer absence builds.
const LOG_DAY_COUNT = 180;

/** getLocalDate is slow, and a local date is within a day of the UTC date. */
function isInstantBy(instant, date) {
  const dayCount = countDaysBetween(instant.slice(0, date.length), date);
  return Math.abs(dayCount) > 1 ? dayCount > 0 : getLocalDate(instant) <= date;
}

/** A period that reaches back to date corrects that time, whenever it was added or deleted. */
function isAppliedOnDate({ startDate, createdAt, deletedAt }, date) {
  if (startDate <= date) return !deletedAt;
  return isInstantBy(createdAt, date) && !(deletedAt && isInstantBy(deletedAt, date));
}

/** Returns state without what happened after date. */
export function getEarlierState(state, date) {
  return {
    ...state,
    logs: listRecordsInRange(state, 'logs', prependDays(createDayRange(date), LOG_DAY_COUNT)),
    injuries: filterRecords(state, 'injuries', ({ startDate }) => startDate <= date).map(
      (injury) => (injury.resolvedDate > date ? omit(injury, 'resolvedDate') : injury),
    ),
    adjustments: state.adjustments
      .filter((adjustment) => isAppliedOnDate(adjustment, date))
      .map((adjustment) => (adjustment.deletedAt ? omit(adjustment, 'deletedAt') : adjustment)),
  };
}

/** Tells whether an injury was resolved in period, or an adjustment of its days was deleted. */
export function hasEndedRecord({ injuries, adjustments }, period) {
  const getFirstDate = ({ sessionId, date, startDate }) =>
    sessionId ? getBaselineDate(sessionId) : (date ?? startDate);
  return (
    injuries.some(({ resolvedDate }) => includesDate(period, resolvedDate)) ||
    adjustments.some((other) => other.deletedAt && includesDate(period, getFirstDate(other)))
  );
}

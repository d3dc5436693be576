import omit from 'lodash/omit.js';

import { getLocalDate } from '../localTime.js';
import { createDayRange, prependDays, widenRange } from '../ranges.js';
import { filterRecords, listRecordsInRange } from '../records.js';

// Older logs change no limit, other than how far a return from an even longer absence builds.
const LOG_DAY_COUNT = 180;

/** getLocalDate is slow, and a local date is within a day of the UTC date. */
function wasCreatedBy({ createdAt }, date, { fromDate, toDate }) {
  const utcDate = createdAt.slice(0, date.length);
  return utcDate < fromDate || (utcDate <= toDate && getLocalDate(createdAt) <= date);
}

/** Returns the first date of a period, or that of a roughDay, which stands for a log. */
function getCorrectedDate({ type, date, startDate }) {
  return type === 'roughDay' ? date : startDate;
}

/**
 * Returns state without what happened after date. A log or a period that reaches back to date stays,
 * whenever it was entered, because it corrects that time.
 */
export function getEarlierState(state, date) {
  const dayRange = createDayRange(date);
  const nearbyRange = widenRange(dayRange, 1);
  return {
    ...state,
    logs: listRecordsInRange(state, 'logs', prependDays(dayRange, LOG_DAY_COUNT)),
    injuries: filterRecords(state, 'injuries', ({ startDate }) => startDate <= date).map(
      (injury) => (injury.resolvedDate > date ? omit(injury, 'resolvedDate') : injury),
    ),
    adjustments: filterRecords(
      state,
      'adjustments',
      (adjustment) =>
        getCorrectedDate(adjustment) <= date || wasCreatedBy(adjustment, date, nearbyRange),
    ),
  };
}

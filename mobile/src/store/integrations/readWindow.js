import { addDays, REREAD_DAY_COUNT } from '@tercet/engine';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import moment from 'moment';

function subtractDays(instant, dayCount) {
  return moment.utc(instant).subtract(dayCount, 'days').toISOString();
}

/**
 * Returns the instant from which to read a source: REREAD_DAY_COUNT days before readAt, its last
 * successful read. The first read covers the whole plan, or the source's maxLookbackDayCount if any.
 */
export function getReadWindowStart({ readAt, plan, maxLookbackDayCount, now }) {
  // readAt is later than now after the phone's clock has been set back.
  const rereadStart = subtractDays(min([readAt, now]), REREAD_DAY_COUNT);
  if (readAt) return rereadStart;
  // East of Greenwich, startDate begins on the previous UTC date.
  const planStart = `${addDays(plan.startDate, -1)}T00:00:00.000Z`;
  const lookbackStart = maxLookbackDayCount && subtractDays(now, maxLookbackDayCount);
  return min([rereadStart, max([planStart, lookbackStart])]);
}

import min from 'lodash/min.js';
import moment from 'moment';

// A source filters on the start of a workout, and a watch may upload it days later.
const LATE_UPLOAD_DAY_COUNT = 14;

/** Returns the instant from which to read a source. readAt is its last successful read, if any. */
export function getReadWindowStart({ connectedAt, readAt }, now) {
  // readAt is later than now after the phone's clock has been set back.
  const lastCoveredAt = min([readAt ?? connectedAt, now]);
  return moment.utc(lastCoveredAt).subtract(LATE_UPLOAD_DAY_COUNT, 'days').toISOString();
}

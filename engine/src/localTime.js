// Converts between instants and the device's local time, a `YYYY-MM-DDTHH:mm` string.
// Hermes caches the UTC offset that Date's local methods use, so they are wrong after the device
// changes time zone. toLocaleString reads the zone from the system on each call. It gets no
// `timeZone` option, because Hermes on iOS rejects some valid names, such as Asia/Kolkata.
import moment from 'moment';

const LOCAL_TIME_FORMAT = 'YYYY-MM-DDTHH:mm';

export function getLocalTime(instant) {
  const localTimeText = new Date(instant).toLocaleString('en-US');
  return moment.utc(localTimeText, 'M/D/YYYY h:m:s a').format(LOCAL_TIME_FORMAT);
}

export function getLocalDate(instant) {
  return getLocalTime(instant).slice(0, 10);
}

/** Returns the minutes by which local time is ahead of UTC at instant. */
export function getUtcOffsetMin(instant) {
  return moment.utc(getLocalTime(instant)).diff(moment.utc(instant).startOf('minute'), 'minutes');
}

/** Returns the instant at which the device's clock shows localTime. */
export function convertLocalTimeToInstant(localTime) {
  const subtractOffsetAt = (instant) =>
    moment.utc(localTime).subtract(getUtcOffsetMin(instant), 'minutes').toISOString();
  // The first estimate can be on the other side of a daylight saving change.
  return subtractOffsetAt(subtractOffsetAt(`${localTime}:00Z`));
}

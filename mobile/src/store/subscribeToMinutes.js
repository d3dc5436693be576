import moment from 'moment';

/**
 * Calls listener at the start of each minute, and returns a function that stops it. Local midnight
 * is one of those calls, and unlike a single timer they also follow a change of time zone.
 */
export function subscribeToMinutes(listener) {
  let timer;

  function scheduleCall() {
    const delayMs = moment().endOf('minute').diff(moment()) + 1;
    timer = setTimeout(() => {
      scheduleCall();
      listener();
    }, delayMs);
  }

  scheduleCall();
  return () => clearTimeout(timer);
}

// Formats times and dates for the athlete. The engine's texts and the screens share these functions.
import moment from 'moment';

const MONTH_NAMES = moment.months();

/** Formats 299.6 as "5:00". Rounds before it splits, so the seconds never read 60. */
export function formatMinutesSeconds(durationSec) {
  const totalSec = Math.round(durationSec);
  return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
}

/** Formats 45 as "45 min", 120 as "2 h" and 135 as "2 h 15 min". Up to 90, minutes stay minutes. */
export function formatDuration(durationMin) {
  const totalMin = Math.round(durationMin);
  if (totalMin <= 90) return `${totalMin} min`;
  const hoursText = `${Math.floor(totalMin / 60)} h`;
  return totalMin % 60 === 0 ? hoursText : `${hoursText} ${totalMin % 60} min`;
}

/** Formats 45 as "45 s", 90 as "90 s", 120 as "2 min" and 150 as "2 min 30 s". */
export function formatSeconds(durationSec) {
  const seconds = durationSec % 60;
  if (seconds === 0) return formatDuration(durationSec / 60);
  if (durationSec < 120) return `${durationSec} s`;
  return `${formatDuration((durationSec - seconds) / 60)} ${seconds} s`;
}

/** Formats '2027-03-21' as "21 March". */
export function formatDayMonth(date) {
  const utcDate = new Date(date);
  return `${utcDate.getUTCDate()} ${MONTH_NAMES[utcDate.getUTCMonth()]}`;
}

/** Formats '2027-03-21' as "Sun 21 Mar". */
export function formatShortDate(date) {
  return moment.utc(date).format('ddd D MMM');
}

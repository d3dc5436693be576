// Formats quantities for the athlete. The engine's texts and the screens share these functions.
import moment from 'moment';

import { calculateSpeedKmPerHour } from './convert.js';

const MONTH_NAMES = moment.months();
const PACE_UNITS = { swim: '/100 m', run: '/km' };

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

/** Formats run paces [342, 387] as "5:42–6:27/km". */
export function formatPaceRange(pacesSec, sport) {
  return pacesSec.map(formatMinutesSeconds).join('–') + PACE_UNITS[sport];
}

/** Formats a swim's 110 as "1:50/100 m" and a run's 300 as "5:00/km". */
export function formatPace(paceSec, sport) {
  return formatPaceRange([paceSec], sport);
}

/** Formats `{ distanceM: 28_000, durationSec: 3600 }` as "28.0 km/h". */
export function formatSpeed(measurements) {
  return `${calculateSpeedKmPerHour(measurements).toFixed(1)} km/h`;
}

/** Formats a swim as "1,500 m" and any other sport as "21.1 km". */
export function formatDistance(distanceM, sport) {
  if (sport !== 'swim') return `${Math.round(distanceM / 10) / 100} km`;
  return `${String(Math.round(distanceM)).replace(/\B(?=\d{3}$)/, ',')} m`;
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

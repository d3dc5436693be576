// Formats stored distances and paces in the athlete's units.
import ceil from 'lodash/ceil.js';
import floor from 'lodash/floor.js';
import mapValues from 'lodash/mapValues.js';
import round from 'lodash/round.js';

import {
  convertFromMetres,
  convertFromStoredPace,
  convertRaceLegsToMetres,
  convertToMetres,
} from './convert.js';
import { formatMinutesSeconds } from './format.js';
import { getSportUnit } from './settings.js';
import { convertNonStopSwimToYards } from './yards.js';

/** The distance that a pace is the time for, by unit. */
export const PACE_DISTANCE_LABELS = { m: '100 m', yd: '100 yd', km: 'km', mi: 'mile' };

/** The decimal places of a distance in a form field, by unit. */
export const FIELD_FRACTION_DIGIT_COUNTS = { m: 0, yd: 0, km: 3, mi: 3 };

const SPEED_LABELS = { km: 'km/h', mi: 'mph' };

/** The legs that organisers publish in miles. Shorter swims are published in metres everywhere. */
const PUBLISHED_LEG_MILES = {
  sprint: { bike: 12.4, run: 3.1 },
  olympic: { bike: 24.9, run: 6.2 },
  half: { swim: 1.2, bike: 56, run: 13.1 },
  full: { swim: 2.4, bike: 112, run: 26.2 },
};

/** Formats (1828.8, 'yd') as "2000", for a form field. */
export function formatDistanceValue(distanceM, unit) {
  return String(round(convertFromMetres(distanceM, unit), FIELD_FRACTION_DIGIT_COUNTS[unit]));
}

/** Formats (335.54, 'mi') as "9:00". */
export function formatPaceValue(storedPaceSec, unit) {
  return formatMinutesSeconds(convertFromStoredPace(storedPaceSec, unit));
}

/** Formats 'mi' as "per mile" and 'yd' as "per 100 yd". */
export function formatPaceUnit(unit) {
  return `per ${PACE_DISTANCE_LABELS[unit]}`;
}

/** Formats run paces [342, 387] as "5:42–6:27/km" or "9:10–10:23/mile". */
export function formatPaceRange(storedPacesSec, sport, units) {
  const unit = getSportUnit(sport, units);
  const paceTexts = storedPacesSec.map((paceSec) => formatPaceValue(paceSec, unit));
  return `${paceTexts.join('–')}/${PACE_DISTANCE_LABELS[unit]}`;
}

/** Formats a swim's 110 as "1:50/100 m" or "1:41/100 yd". */
export function formatPace(storedPaceSec, sport, units) {
  return formatPaceRange([storedPaceSec], sport, units);
}

/** Formats `{ distanceM: 28_000, durationSec: 3600 }` as "28.0 km/h" or "17.4 mph". */
export function formatSpeed({ distanceM, durationSec }, { distanceUnit }) {
  const speed = convertFromMetres(distanceM, distanceUnit) / (durationSec / 3600);
  return `${speed.toFixed(1)} ${SPEED_LABELS[distanceUnit]}`;
}

/** Formats a swim as "1,500 m" or "1,640 yd", and any other sport as "21.1 km" or "13.11 mi". */
export function formatDistance(distanceM, sport, units) {
  const unit = getSportUnit(sport, units);
  const distance = convertFromMetres(distanceM, unit);
  if (sport !== 'swim') return `${round(distance, 2)} ${unit}`;
  return `${String(Math.round(distance)).replace(/\B(?=\d{3}$)/, ',')} ${unit}`;
}

/** Formats a limit in metres as "0.311 to 62.137 mi". Both ends are within the limit. */
export function formatDistanceLimit({ min, max }, unit) {
  const digitCount = FIELD_FRACTION_DIGIT_COUNTS[unit];
  const minValue = ceil(convertFromMetres(min, unit), digitCount);
  return `${minValue} to ${floor(convertFromMetres(max, unit), digitCount)} ${unit}`;
}

/** Formats a limit of a stored pace as "4:02 to 19:18 per mile". Both ends are within the limit. */
export function formatPaceLimit({ min, max }, unit) {
  const minText = formatMinutesSeconds(Math.ceil(convertFromStoredPace(min, unit)));
  const maxText = formatMinutesSeconds(Math.floor(convertFromStoredPace(max, unit)));
  return `${minText} to ${maxText} ${formatPaceUnit(unit)}`;
}

/** Formats a planned non-stop swim as its step reads: 600 is "600 m" or "650 yd". */
export function formatNonStopSwim(distanceM, units) {
  const swumM =
    units.poolUnit === 'yd'
      ? convertToMetres(convertNonStopSwimToYards(distanceM), 'yd')
      : distanceM;
  return formatDistance(swumM, 'swim', units);
}

function formatRaceLeg(distanceM, sport, publishedMiles, units) {
  const text = formatDistance(distanceM, sport, units);
  const unit = getSportUnit(sport, units);
  if (!publishedMiles || unit === 'm' || unit === 'km') return text;
  if (publishedMiles[sport] && units.distanceUnit === 'mi') return `${publishedMiles[sport]} mi`;
  return `${formatDistance(distanceM, sport, { poolUnit: 'm' })} (${text})`;
}

/**
 * Returns `{ swim, bike, run }` texts for `{ distance, swimM, bikeKm, runKm }`. A standard race reads
 * as it is published, "56 mi" or "750 m (820 yd)", and a custom one as it was typed.
 */
export function formatRaceLegs(raceLegs, units) {
  return mapValues(convertRaceLegsToMetres(raceLegs), (distanceM, sport) =>
    formatRaceLeg(distanceM, sport, PUBLISHED_LEG_MILES[raceLegs.distance], units),
  );
}

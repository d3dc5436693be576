// Conversions of distance and pace. Stored values are metric, and `unit` is m, yd, km or mi.
// A pace is in seconds per 100 m or 100 yd, or per km or mile.
import round from 'lodash/round.js';

const UNIT_LENGTHS_M = { m: 1, yd: 0.9144, km: 1000, mi: 1609.344 };

/** The unit of the stored pace, by the unit in which it is typed. */
const STORED_PACE_UNITS = { m: 'm', yd: 'm', km: 'km', mi: 'km' };

/** The distance that a stored pace is the time for, by sport. */
const PACE_DISTANCES_M = { swim: 100, run: UNIT_LENGTHS_M.km };

// Hundredths of a metre or a second keep every typed value distinct in every unit.
const STORED_FRACTION_DIGIT_COUNT = 2;

/** Rounds value, in metres or as a metric pace, to STORED_FRACTION_DIGIT_COUNT decimal places. */
export function roundStoredValue(value) {
  return round(value, STORED_FRACTION_DIGIT_COUNT);
}

export function convertToMetres(distance, unit) {
  return roundStoredValue(distance * UNIT_LENGTHS_M[unit]);
}

export function convertFromMetres(distanceM, unit) {
  return distanceM / UNIT_LENGTHS_M[unit];
}

function getPaceFactor(unit) {
  return UNIT_LENGTHS_M[unit] / UNIT_LENGTHS_M[STORED_PACE_UNITS[unit]];
}

export function convertToStoredPace(paceSec, unit) {
  return roundStoredValue(paceSec / getPaceFactor(unit));
}

export function convertFromStoredPace(storedPaceSec, unit) {
  return storedPaceSec * getPaceFactor(unit);
}

/** Returns the `{ swim, bike, run }` distances of a race's legs. */
export function convertRaceLegsToMetres({ swimM, bikeKm, runKm }) {
  return { swim: swimM, bike: convertToMetres(bikeKm, 'km'), run: convertToMetres(runKm, 'km') };
}

export function hasPace(sport) {
  return sport in PACE_DISTANCES_M;
}

/** Returns seconds per 100 m for a swim and per km for a run, unrounded. */
export function calculatePaceSec({ distanceM, durationSec }, sport) {
  return (durationSec * PACE_DISTANCES_M[sport]) / distanceM;
}

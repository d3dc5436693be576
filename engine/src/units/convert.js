// Conversions of distance, pace and speed. Stored values are metric.

const METRES_PER_KM = 1000;

/** The distance that a stored pace is the time for, by sport. */
const PACE_DISTANCES_M = { swim: 100, run: METRES_PER_KM };

export function convertKmToMetres(distanceKm) {
  return Math.round(distanceKm * METRES_PER_KM);
}

export function convertMetresToKm(distanceM) {
  return distanceM / METRES_PER_KM;
}

/** Returns the `{ swim, bike, run }` distances of a race's legs. */
export function convertRaceLegsToMetres({ swimM, bikeKm, runKm }) {
  return { swim: swimM, bike: convertKmToMetres(bikeKm), run: convertKmToMetres(runKm) };
}

export function hasPace(sport) {
  return sport in PACE_DISTANCES_M;
}

/** Returns seconds per 100 m for a swim and per km for a run, unrounded. */
export function calculatePaceSec({ distanceM, durationSec }, sport) {
  return (durationSec * PACE_DISTANCES_M[sport]) / distanceM;
}

export function calculateSpeedKmPerHour({ distanceM, durationSec }) {
  return convertMetresToKm(distanceM) / (durationSec / 3600);
}

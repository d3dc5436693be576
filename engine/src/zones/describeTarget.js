import { RACE_EFFORTS } from './raceEfforts.js';
import { calculateRange, findSportScale } from './scales.js';
import { getZoneRange } from './zoneRanges.js';

/** Returns a target such as "182–210 W". With raceGoal, a pace or power is that race's effort. */
export function describeTarget({ sport, zone, raceGoal }, thresholds, units) {
  const scale = findSportScale(sport, thresholds);
  if (!raceGoal || !scale) return getZoneRange({ sport, zone }, thresholds, units).text;
  return calculateRange(scale, thresholds, RACE_EFFORTS[raceGoal][sport].intensities, units).text;
}

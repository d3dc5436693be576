// A set keeps its numbers in a yard pool. A non-stop swim builds towards a real distance, so it is
// converted, to a whole number of laps.
import { convertFromMetres } from './convert.js';

const LAP_YD = 50;

function countLaps(distanceM) {
  return Math.round(convertFromMetres(distanceM, 'yd')) / LAP_YD;
}

/** Returns the yards of the fewest laps that cover raceSwimM: 1,650 for 1,500 m. */
export function convertRaceSwimToYards(raceSwimM) {
  return Math.ceil(countLaps(raceSwimM)) * LAP_YD;
}

/** Returns the yards of the most laps within distanceM: 650 for 600 m, and 25 for one length. */
export function convertNonStopSwimToYards(distanceM) {
  return Math.max(distanceM, Math.floor(countLaps(distanceM)) * LAP_YD);
}

/** Returns "400 yd and 200 yd" for "400 m and 200 m". */
export function convertSetTextToYards(text) {
  return text.replace(/(\d) m\b/g, '$1 yd');
}

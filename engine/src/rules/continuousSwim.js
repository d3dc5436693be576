// How fast the distance that is swum without stopping may grow.
import { getWorkout } from '../workouts/workoutCache.js';

const GROWTH_RATIO = 1.5;
const MIN_GROWTH_M = 50;

/** Returns the greatest distanceM of one step of prescription, or 0 when none has a distance. */
export function getSessionLongestM(prescription) {
  return getWorkout(prescription).longestStepM;
}

/** Returns the longest step that may follow a longest continuous swim of longestM. */
export function getMaxContinuousSwimM(longestM) {
  return Math.max(GROWTH_RATIO * longestM, longestM + MIN_GROWTH_M);
}

// How fast the distance that is swum without stopping may grow.
import { calculateTotals } from '../workouts/load.js';
import { getWorkout } from '../workouts/workoutCache.js';

const GROWTH_RATIO = 1.5;
const MIN_GROWTH_M = 50;

/** Returns the greatest distanceM of one step, or 0 when steps have no distance. */
export function getLongestStepM(steps) {
  return calculateTotals(steps).longestStepM;
}

/** Returns getLongestStepM of the steps of prescription. */
export function getSessionLongestM(prescription) {
  return getWorkout(prescription).longestStepM;
}

/** Returns the longest step that may follow a longest continuous swim of longestM. */
export function getMaxContinuousSwimM(longestM) {
  return Math.max(GROWTH_RATIO * longestM, longestM + MIN_GROWTH_M);
}

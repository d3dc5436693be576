// How fast the distance that is swum without stopping may grow.
import { memoizeByIdentity } from '../memoizeByIdentity.js';
import { getWorkout } from '../workouts/workoutCache.js';

const GROWTH_RATIO = 1.5;
const MIN_GROWTH_M = 50;

/** Returns the greatest distanceM of one step, or 0 when steps have no distance. */
export function getLongestStepM(steps) {
  return steps.reduce(
    (maxM, step) =>
      Math.max(maxM, step.steps ? getLongestStepM(step.steps) : (step.distanceM ?? 0)),
    0,
  );
}

/** Returns getLongestStepM of a prescription. Each later week of a plan reads it again. */
export const getSessionLongestM = memoizeByIdentity((prescription) =>
  getLongestStepM(getWorkout(prescription).steps),
);

/** Returns the longest step that may follow a longest continuous swim of longestM. */
export function getMaxContinuousSwimM(longestM) {
  return Math.max(GROWTH_RATIO * longestM, longestM + MIN_GROWTH_M);
}

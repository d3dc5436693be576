import { memoizeByIdentity } from '../memoizeByIdentity.js';
import { buildWorkout } from './buildWorkout.js';
import { getPlannedExerciseLevel } from './selectExercise.js';

// Of all prescriptions, only a log's snapshot stores its zone.
function isSnapshot(prescription) {
  return prescription.zone !== undefined;
}

/** A session that is not logged has the current exercises; a snapshot has those it was logged with. */
function getDefaultExerciseLevel(prescription) {
  return isSnapshot(prescription) ? undefined : getPlannedExerciseLevel(prescription);
}

function createWorkoutCache(poolUnit, workouts) {
  const options = { getDefaultExerciseLevel, poolUnit };
  return memoizeByIdentity((prescription) => buildWorkout(prescription, options), workouts);
}

const metreWorkouts = new WeakMap();

/** Returns the workout of a session, built once for each prescription object. */
export const getWorkout = createWorkoutCache('m', metreWorkouts);

/** Makes getWorkout(copy) return the workout of prescription, if built. Both must build the same. */
export function shareWorkout(prescription, copy) {
  const workout = metreWorkouts.get(prescription);
  if (workout) metreWorkouts.set(copy, workout);
}

/** Returns the workout of a swim in a yard pool. Planning and adaptation read getWorkout. */
export const getYardWorkout = createWorkoutCache('yd');

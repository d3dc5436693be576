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

function createWorkoutCache(poolUnit) {
  const options = { getDefaultExerciseLevel, poolUnit };
  return memoizeByIdentity((prescription) => buildWorkout(prescription, options));
}

/** Returns the workout of a session, built once for each prescription object. */
export const getWorkout = createWorkoutCache('m');

/** Returns the workout of a swim in a yard pool. Planning and adaptation read getWorkout. */
export const getYardWorkout = createWorkoutCache('yd');

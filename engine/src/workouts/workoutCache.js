import { memoizeByIdentity } from '../memoizeByIdentity.js';
import { buildWorkout } from './buildWorkout.js';
import { getPlannedExerciseLevel } from './selectExercise.js';

// Of all prescriptions, only a log's snapshot stores its zone.
function isSnapshot(prescription) {
  return prescription.zone !== undefined;
}

/**
 * Returns the workout of a session, built once for each prescription object. A session that is
 * not logged has the current exercises; a snapshot has those that it was logged with.
 */
export const getWorkout = memoizeByIdentity((prescription) =>
  buildWorkout(
    prescription,
    isSnapshot(prescription) ? {} : { defaultExerciseLevel: getPlannedExerciseLevel(prescription) },
  ),
);

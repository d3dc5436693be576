import { memoizeByIdentity } from '../memoizeByIdentity.js';
import { buildWorkout } from './buildWorkout.js';
import { getPlannedExerciseLevel } from './selectExercise.js';

// Of all prescriptions, only a log's snapshot stores its zone.
function isSnapshot(prescription) {
  return prescription.zone !== undefined;
}

/** A session that is not logged has the current exercises; a snapshot has those it was logged with. */
function buildSessionWorkout(prescription, poolUnit) {
  const defaultExerciseLevel = isSnapshot(prescription)
    ? undefined
    : getPlannedExerciseLevel(prescription);
  return buildWorkout(prescription, { defaultExerciseLevel, poolUnit });
}

/** Returns the workout of a session, built once for each prescription object. */
export const getWorkout = memoizeByIdentity((prescription) =>
  buildSessionWorkout(prescription, 'm'),
);

/** Returns the workout of a swim in a yard pool. Planning and adaptation read getWorkout. */
export const getYardWorkout = memoizeByIdentity((prescription) =>
  buildSessionWorkout(prescription, 'yd'),
);

// Every exercise that sessions name. Each variation is an entry of its own:
// `{ id, name, setup, movement, cue, equipment, pictureId, movementPattern, loadedSports,
// isPerSide, isHold, repetitionSec }`. `equipment` holds keys of EXERCISE_EQUIPMENT. `pictureId` is
// the id of the exercise whose positions it has, or null in the gym. A hold is timed, not counted.
import { BAND_EXERCISES } from './exercises/band.js';
import { CORE_EXERCISES } from './exercises/core.js';
import { EXERCISE_EQUIPMENT } from './exercises/equipment.js';
import { GYM_EXERCISES } from './exercises/gym.js';
import { HIP_AND_CALF_EXERCISES } from './exercises/hipsAndCalves.js';
import { MOBILITY_EXERCISES } from './exercises/mobility.js';
import { MOVEMENTS } from './exercises/movements.js';
import { NO_BAND_EXERCISES } from './exercises/noBand.js';
import { PLANK_EXERCISES } from './exercises/planks.js';
import { SQUAT_AND_LUNGE_EXERCISES } from './exercises/squatsAndLunges.js';
import { STRETCH_EXERCISES } from './exercises/stretches.js';
import { UPPER_BODY_EXERCISES } from './exercises/upperBody.js';
import { addPausedVariation } from './exercises/variations.js';

const DEFAULT_FIELDS = { equipment: [], isPerSide: false, isHold: false, repetitionSec: 3 };

function defineExercises(sharedFields, entries) {
  return entries.flatMap((entry) =>
    addPausedVariation({ pictureId: entry.id, ...DEFAULT_FIELDS, ...sharedFields, ...entry }),
  );
}

export const EXERCISES = [
  ...defineExercises({ movementPattern: 'mobility', isHold: true }, MOBILITY_EXERCISES),
  ...defineExercises({ movementPattern: 'stretch', isHold: true }, STRETCH_EXERCISES),
  ...defineExercises({ movementPattern: 'core', loadedSports: ['swim'] }, PLANK_EXERCISES),
  ...defineExercises({ movementPattern: 'core', loadedSports: [] }, CORE_EXERCISES),
  ...defineExercises({ loadedSports: ['swim'] }, BAND_EXERCISES),
  ...defineExercises({ loadedSports: ['swim'] }, NO_BAND_EXERCISES),
  ...defineExercises({ loadedSports: ['swim'] }, UPPER_BODY_EXERCISES),
  ...defineExercises({ loadedSports: ['bike', 'run'] }, SQUAT_AND_LUNGE_EXERCISES),
  ...defineExercises({}, HIP_AND_CALF_EXERCISES),
  ...defineExercises({}, GYM_EXERCISES),
];

const exercisesById = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));
const movementsById = new Map(MOVEMENTS.map((movement) => [movement.id, movement]));

/** Returns undefined for a retired exercise, which only a finished session can name. */
export function findExercise(exerciseId) {
  return exercisesById.get(exerciseId);
}

export function getExercise(exerciseId) {
  const exercise = findExercise(exerciseId);
  if (!exercise) throw new RangeError(`exerciseId is not in the catalog, received ${exerciseId}`);
  return exercise;
}

/** Returns undefined for a movementId from a newer app. */
export function findMovement(movementId) {
  return movementsById.get(movementId);
}

/** Returns the fields of `profile.equipment` that exercise needs. */
export function listRequiredEquipment(exercise) {
  return exercise.equipment.flatMap((name) => EXERCISE_EQUIPMENT[name].requires ?? []);
}

export function loadsAnySport(exercise, sports = []) {
  return exercise.loadedSports.some((sport) => sports.includes(sport));
}

/** Returns the sports that the exercises of a template's entries load. */
export function listLoadedSports(entries) {
  return [...new Set(entries.flatMap(({ exerciseId }) => getExercise(exerciseId).loadedSports))];
}

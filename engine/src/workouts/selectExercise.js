// Chooses the exercise that fills a template's entry for one athlete.
import {
  findMovement,
  getExercise,
  listRequiredEquipment,
  loadsAnySport,
} from './exerciseCatalog.js';
import { NO_BAND_MOVEMENT_IDS } from './exercises/movements.js';

/** The exercise levels of the easier, first and harder variations. Repetitions rise within each. */
export const VARIATION_LEVELS = [
  { min: -2, max: 0 },
  { min: 1, max: 3 },
  { min: 4, max: 9 },
];

export function getVariationIndex(exerciseLevel) {
  return VARIATION_LEVELS.findLastIndex(({ min }) => exerciseLevel >= min);
}

/** Returns the exerciseLevel that a baseline `level` plans. Level 0 is level 1, lightened. */
export function getPlannedExerciseLevel({ level }) {
  return Math.max(1, level);
}

/** Tells whether movementId is known, needs only what equipment has and loads no injured sport. */
export function isMovementAllowed(movementId, equipment, injuredSports) {
  if (!findMovement(movementId)) return false;
  const exercise = getExercise(movementId);
  return (
    listRequiredEquipment(exercise).every((name) => equipment[name]) &&
    !loadsAnySport(exercise, injuredSports)
  );
}

/** Returns `{ exercise, movement, variationIndex }` for the movementId of a template's entry. */
export function selectExercise(movementId, { exerciseLevel, exerciseSwaps, hasNoBand }) {
  const swap = exerciseSwaps?.find((candidate) => candidate.movementId === movementId);
  const plannedId = (hasNoBand && NO_BAND_MOVEMENT_IDS[movementId]) || movementId;
  const movement = findMovement(swap?.replacementMovementId) ?? findMovement(plannedId);
  const variationIndex = Math.min(
    getVariationIndex(exerciseLevel),
    swap?.maxVariationIndex ?? Infinity,
  );
  return { exercise: getExercise(movement.variationIds[variationIndex]), movement, variationIndex };
}

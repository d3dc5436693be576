// Chooses the exercise that fills a template's entry for one athlete.
import { findMovement, getExercise, loadsAnySport } from './exerciseCatalog.js';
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

/**
 * Returns `{ exercise, movement, variationIndex, swap }` for the template's movementId. A swap is
 * ignored when its replacement is unknown or loads one of injuredSports.
 */
export function selectExercise(movementId, prescription) {
  const { exerciseLevel, exerciseSwaps, hasNoBand, injuredSports } = prescription;
  const swap = exerciseSwaps?.find(
    (candidate) =>
      candidate.movementId === movementId &&
      findMovement(candidate.replacementMovementId) &&
      !loadsAnySport(getExercise(candidate.replacementMovementId), injuredSports),
  );
  const chosenId = swap?.replacementMovementId ?? movementId;
  const movement = findMovement((hasNoBand && NO_BAND_MOVEMENT_IDS[chosenId]) || chosenId);
  const variationIndex = Math.min(
    getVariationIndex(exerciseLevel),
    swap?.maxVariationIndex ?? Infinity,
  );
  const exercise = getExercise(movement.variationIds[variationIndex]);
  return { exercise, movement, variationIndex, swap };
}

import uniqBy from 'lodash/uniqBy.js';

import { listExerciseSteps } from './equipmentNeeds.js';
import { getExercise } from './exerciseCatalog.js';
import { MOVEMENTS } from './exercises/movements.js';
import { isMovementAllowed, selectExercise } from './selectExercise.js';

/**
 * Returns `{ exercise, isEasier, swap }` for what can replace the step with movementId: its easier
 * variation, then the other movements of its pattern. None is in the session already.
 */
export function listSwapOptions(session, movementId, equipment) {
  const { prescription } = session;
  const steps = listExerciseSteps(session);
  if (!steps.some((step) => step.movementId === movementId)) return [];

  const current = selectExercise(movementId, prescription);
  const createOption = (fields) => {
    const swap = { movementId, ...fields };
    const { exercise } = selectExercise(movementId, { ...prescription, exerciseSwaps: [swap] });
    return { exercise, isEasier: 'maxVariationIndex' in swap, swap };
  };
  const options = MOVEMENTS.filter(
    ({ id }) =>
      getExercise(id).movementPattern === current.exercise.movementPattern &&
      isMovementAllowed(id, equipment, prescription.injuredSports),
  ).map(({ id }) => createOption({ replacementMovementId: id }));
  if (current.variationIndex > 0) {
    const maxVariationIndex = current.variationIndex - 1;
    options.unshift(
      createOption({ replacementMovementId: current.movement.id, maxVariationIndex }),
    );
  }
  return uniqBy(options, 'exercise').filter(
    ({ exercise }) => !steps.some((step) => step.exerciseId === exercise.id),
  );
}

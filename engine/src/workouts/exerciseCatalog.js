// Every exercise that strength and dryland sessions name, harder variations included.
import { BAND_EXERCISES } from './exercises/band.js';
import { BODYWEIGHT_EXERCISES } from './exercises/bodyweight.js';
import { CORE_EXERCISES } from './exercises/core.js';
import { GYM_EXERCISES } from './exercises/gym.js';
import { MOBILITY_EXERCISES } from './exercises/mobility.js';

// A harder variation inherits every field that it does not state.
function defineExercises(sharedFields, entries) {
  return entries.flatMap(({ harder, ...ownFields }) => {
    const exercise = { equipment: [], repetitionSec: 3, ...sharedFields, ...ownFields };
    if (!harder) return [exercise];
    const harderVariation = { ...exercise, id: `${exercise.id}-harder`, ...harder };
    return [{ ...exercise, harderVariation }, harderVariation];
  });
}

export const EXERCISES = [
  ...defineExercises({ movementPattern: 'mobility' }, MOBILITY_EXERCISES),
  ...defineExercises({ movementPattern: 'core' }, CORE_EXERCISES),
  ...defineExercises({ movementPattern: 'pull', loadedSports: ['swim'] }, BAND_EXERCISES),
  ...defineExercises({}, BODYWEIGHT_EXERCISES),
  ...defineExercises({ equipment: ['gym'] }, GYM_EXERCISES),
];

const exercisesById = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));

export function getExercise(exerciseId) {
  const exercise = exercisesById.get(exerciseId);
  if (!exercise) throw new RangeError(`exerciseId is not in the catalog, received ${exerciseId}`);
  return exercise;
}

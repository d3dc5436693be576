// Variations that keep their exercise's positions, and so its picture.
import lowerFirst from 'lodash/lowerFirst.js';

const PAUSE_SEC = 1.5;

/** Returns exercise under a prefixed id and name, such as 'paused-squat', with changes applied. */
export function createVariation(exercise, prefix, changes) {
  return {
    pictureId: exercise.id,
    ...exercise,
    id: `${prefix.toLowerCase()}-${exercise.id}`,
    name: `${prefix} ${lowerFirst(exercise.name)}`,
    ...changes,
  };
}

/** Returns the exercise and, if it has a `pause` sentence, its slower variation with that pause. */
export function addPausedVariation({ pause, ...exercise }) {
  if (!pause) return [exercise];
  const movement = `${exercise.movement} ${pause}`;
  const repetitionSec = exercise.repetitionSec + PAUSE_SEC;
  return [exercise, createVariation(exercise, 'Paused', { movement, repetitionSec })];
}

/**
 * Returns the exercise with its light and heavy variations. `resistances` has `light`, `normal` and
 * `heavy`, each `{ sentence, nameSuffix?, ...changedFields }`; the sentence ends the set-up.
 */
export function addResistanceVariations(exercise, resistances) {
  const getChanges = ({ sentence, nameSuffix = '', ...changedFields }) => ({
    name: exercise.name + nameSuffix,
    setup: `${exercise.setup} ${sentence}`,
    ...changedFields,
  });
  return [
    createVariation(exercise, 'Light', getChanges(resistances.light)),
    { ...exercise, ...getChanges(resistances.normal) },
    createVariation(exercise, 'Heavy', getChanges(resistances.heavy)),
  ];
}

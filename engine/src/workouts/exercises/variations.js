// Variations that keep their exercise's positions, and so its picture.
import lowerFirst from 'lodash/lowerFirst.js';

export const TOP_PAUSE = 'Count to two at the top before you lower.';
export const LOW_PAUSE = 'Count to two at the bottom before you push up.';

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
 * Returns the exercises of `listExercises(text)` at each of `resistances`, whose `light`, `normal`
 * and `heavy` are `{ text, nameSuffix?, ...sharedFields }`.
 */
export function listResistanceVariations(listExercises, { light, normal, heavy }) {
  const listVariations = ({ text, nameSuffix, ...sharedFields }, prefix) =>
    listExercises(text).map((entry) => {
      const exercise = { ...entry, ...sharedFields };
      return prefix
        ? createVariation(exercise, prefix, { name: entry.name + nameSuffix })
        : exercise;
    });
  return [
    ...listVariations(light, 'Light'),
    ...listVariations(normal),
    ...listVariations(heavy, 'Heavy'),
  ];
}

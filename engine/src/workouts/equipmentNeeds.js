import { getTemplate } from './catalog.js';
import { findExercise } from './exerciseCatalog.js';
import { EXERCISE_EQUIPMENT } from './exercises/equipment.js';

const OPEN_WATER_NEEDS = ['someone with you', 'a tow float', 'a bright cap', 'goggles'];

function isOpenWaterSwim({ templateId }) {
  return getTemplate(templateId).equipment.includes('openWater');
}

/** Returns the work step of each exercise of a session, warm-up and stretches included. */
export function listExerciseSteps({ steps }) {
  return steps.map((step) => step.steps?.[0] ?? step).filter((step) => step.exerciseId);
}

/**
 * Returns the display text of each item that session needs. An ordinary swim, ride or run has none.
 */
export function listEquipmentNeeds(session) {
  const steps = listExerciseSteps(session);
  const usedNames = steps.flatMap(({ exerciseId }) => findExercise(exerciseId)?.equipment ?? []);
  return [
    ...(isOpenWaterSwim(session) ? OPEN_WATER_NEEDS : []),
    ...Object.keys(EXERCISE_EQUIPMENT)
      .filter((name) => usedNames.includes(name))
      .map((name) => EXERCISE_EQUIPMENT[name].text),
    ...(steps.length > 0 ? ['room to lie down'] : []),
  ];
}

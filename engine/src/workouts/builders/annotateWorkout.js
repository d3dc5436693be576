// Adds to a workout's title and description whatever its prescription changed in the template.
import { EXTRA_TEMPO } from '../templates/enduranceDefaults.js';
import { hasInjuredExercise } from './injuredExercises.js';

const BRICK_LEG_NAMES = { bike: 'ride', run: 'run' };

function appendNote(workout, titleSuffix, sentence) {
  workout.title += ` ${titleSuffix}`;
  workout.description += ` ${sentence}`;
}

/** Changes workout in place. */
export function annotateWorkout(workout, template, prescription, strengthBlockMin) {
  if (prescription.extraHardMin && workout.steps.some((step) => step.label === EXTRA_TEMPO.label)) {
    workout.zone = Math.max(workout.zone, EXTRA_TEMPO.zone);
    appendNote(workout, '+ tempo', 'This time, some of the easy minutes are at tempo.');
  }
  if (template.isHard && prescription.easyLegs?.length === 1) {
    const legName = BRICK_LEG_NAMES[prescription.easyLegs[0]];
    appendNote(workout, `(easy ${legName})`, `This time, keep the whole ${legName} easy.`);
  }
  if (strengthBlockMin > 0) {
    appendNote(workout, '+ strength', 'Finish with a short bodyweight block.');
  }
  if (template.main && hasInjuredExercise(template.main, prescription.injuredSports)) {
    appendNote(workout, '(adapted)', 'Exercises that load your niggle are swapped out.');
  }
}

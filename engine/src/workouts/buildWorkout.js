// Builds a session's content from its prescription. The result depends on nothing else.
import { annotateWorkout } from './builders/annotateWorkout.js';
import { buildBrickWorkout } from './builders/brickSteps.js';
import { getStrengthBlockMin } from './builders/durations.js';
import { appendStrengthBlock, buildExerciseWorkout } from './builders/exerciseSteps.js';
import { isEasyOnly } from './builders/mainSteps.js';
import { createOneStepWorkout } from './builders/startWorkout.js';
import { buildSwimWorkout } from './builders/swimSteps.js';
import { buildTimedWorkout } from './builders/timedSteps.js';
import { getTemplate } from './catalog.js';
import { MAX_EASY_ZONE } from './load.js';

const WORKOUT_BUILDERS = {
  swim: buildSwimWorkout,
  bike: buildTimedWorkout,
  run: buildTimedWorkout,
  brick: buildBrickWorkout,
  strength: buildExerciseWorkout,
  dryland: buildExerciseWorkout,
};

/** Returns one easy step, so that the session has a duration and a load. */
function createUnknownWorkout({ templateId, sport, durationMin }) {
  const template = getTemplate(templateId, sport);
  const { title, description } = template;
  const step = { label: title, durationSec: durationMin * 60, targetZone: MAX_EASY_ZONE };
  return { ...createOneStepWorkout(template, step), title, description, isUnknown: true };
}

/**
 * Returns a step list with `{ sport, title, description, zone, hardMin, testSport? }`. Only a swim
 * has distanceM, and the poolUnit of options, in which its steps are round.
 * A template that maxZone or durationMin rules out falls back to its easy template, title included.
 * Only that fallback passes templateId.
 * With no exerciseLevel, nor one from options.getDefaultExerciseLevel, exercises are the legacy ones.
 */
export function buildWorkout(prescription, options = {}, templateId = prescription.templateId) {
  const template = getTemplate(templateId);
  if (template.isUnknown) return createUnknownWorkout(prescription);

  const { sport } = template;
  const strengthBlockMin = getStrengthBlockMin(prescription, sport);
  const durationSec = (prescription.durationMin - strengthBlockMin) * 60;
  const isTooHard = (template.isHard || template.isStrenuous) && isEasyOnly(prescription);
  const workout = isTooHard
    ? null
    : WORKOUT_BUILDERS[sport](template, prescription, durationSec, options);
  if (!workout) return buildWorkout(prescription, options, template.easyTemplateId);

  if (strengthBlockMin > 0) {
    appendStrengthBlock(workout, template, prescription, strengthBlockMin, options);
  }
  if (workout.hardSec > 0) {
    workout.zone = template.zone;
    workout.hardMin = workout.hardSec / 60;
  }
  annotateWorkout(workout, template, prescription, strengthBlockMin);
  return workout;
}

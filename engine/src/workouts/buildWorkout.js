// Builds a session's content from its prescription. The result depends on nothing else.
import { annotateWorkout } from './builders/annotateWorkout.js';
import { buildBrickSteps } from './builders/brickSteps.js';
import { getStrengthBlockMin } from './builders/durations.js';
import { appendStrengthBlock, buildExerciseSteps } from './builders/exerciseSteps.js';
import { createStepList } from './builders/stepList.js';
import { buildSwimSteps } from './builders/swimSteps.js';
import { buildTimedSteps } from './builders/timedSteps.js';
import { getTemplate } from './catalog.js';
import { MAX_EASY_ZONE } from './load.js';

const STEP_BUILDERS = {
  swim: buildSwimSteps,
  bike: buildTimedSteps,
  run: buildTimedSteps,
  brick: buildBrickSteps,
  strength: buildExerciseSteps,
  dryland: buildExerciseSteps,
};

const BRICK_LEG_COUNT = 2;

function createWorkout(template, stepList, poolUnit = 'm') {
  const { sport, title, description } = template;
  const { steps, load, hardSec, distanceM } = stepList;
  const zone = hardSec > 0 ? template.zone : Math.min(template.zone, MAX_EASY_ZONE);
  const workout = { sport, title, description, zone, steps, load, hardMin: hardSec / 60 };
  if (sport === 'swim') {
    workout.distanceM = distanceM;
    workout.poolUnit = poolUnit;
  }
  if (template.purpose === 'test') workout.testSport = sport;
  return workout;
}

/** Returns one easy step, so that the session has a duration and a load. */
function createUnknownWorkout(template, { durationMin }) {
  const step = { label: template.title, durationSec: durationMin * 60, targetZone: MAX_EASY_ZONE };
  return { ...createWorkout(template, createStepList([step])), isUnknown: true };
}

// Returns null when the template is above maxZone or its main set does not fit.
function buildFromTemplate(template, prescription, { getDefaultExerciseLevel, poolUnit }) {
  const { durationMin, easyLegs } = prescription;
  const isEasyOnly = prescription.maxZone || easyLegs?.length === BRICK_LEG_COUNT;
  if (isEasyOnly && (template.isHard || template.isStrenuous)) return null;

  const strengthBlockMin = getStrengthBlockMin(prescription, template.sport);
  // A builder reads the fields that only its sport has from the prescription.
  const options = {
    prescription,
    durationSec: (durationMin - strengthBlockMin) * 60,
    strengthBlockMin,
    level: prescription.level,
    hardShareFactor: (prescription.fullDurationMin ?? durationMin) / durationMin,
    extraHardMin: isEasyOnly || template.purpose === 'test' ? 0 : prescription.extraHardMin,
    poolUnit,
    getDefaultExerciseLevel,
  };
  const stepList = STEP_BUILDERS[template.sport](template, options);
  if (!stepList) return null;
  if (strengthBlockMin > 0) appendStrengthBlock(stepList, template, options);

  const workout = createWorkout(template, stepList, poolUnit);
  annotateWorkout(workout, template, options);
  return workout;
}

/**
 * Returns `{ sport, title, description, zone, steps, load, hardMin, testSport? }`, and for a swim
 * its distanceM and the poolUnit of options, in which its steps are round.
 * A template that maxZone or durationMin rules out falls back to its easy template, title included.
 * With neither exerciseLevel nor a result of options.getDefaultExerciseLevel, exercises are the legacy ones.
 */
export function buildWorkout(prescription, options = {}) {
  const template = getTemplate(prescription.templateId, prescription.sport);
  if (template.isUnknown) return createUnknownWorkout(template, prescription);
  return (
    buildFromTemplate(template, prescription, options) ??
    buildWorkout({ ...prescription, templateId: template.easyTemplateId }, options)
  );
}

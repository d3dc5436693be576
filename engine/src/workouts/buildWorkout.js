// Builds a session's content from its prescription. The result depends on nothing else.
import { buildBrickSteps } from './builders/brickSteps.js';
import {
  buildExerciseSteps,
  buildStrengthBlockSteps,
  hasInjuredExercise,
} from './builders/exerciseSteps.js';
import { buildSwimSteps } from './builders/swimSteps.js';
import { buildTimedSteps } from './builders/timedSteps.js';
import { getTemplate } from './catalog.js';
import { calculateTotals } from './load.js';
import { EXTRA_TEMPO } from './templates/enduranceDefaults.js';

const STEP_BUILDERS = {
  swim: buildSwimSteps,
  bike: buildTimedSteps,
  run: buildTimedSteps,
  brick: buildBrickSteps,
  strength: buildExerciseSteps,
  dryland: buildExerciseSteps,
};

/** The strength block gains one set of each exercise at each of these session durations. */
const STRENGTH_BLOCK_STARTS_MIN = [15, 40];

function buildStrengthBlock({ durationMin, level, injuredSports }) {
  const setCount = STRENGTH_BLOCK_STARTS_MIN.filter((startMin) => durationMin >= startMin).length;
  return setCount > 0 ? buildStrengthBlockSteps({ setCount, level, injuredSports }) : null;
}

function annotateWorkout(workout, titleSuffix, note) {
  workout.title += ` ${titleSuffix}`;
  workout.description += ` ${note}`;
}

function createWorkout(template, steps) {
  const { sport, title, description, zone } = template;
  const { load, hardSec, distanceM } = calculateTotals(steps);
  const workout = { sport, title, description, zone, steps, load, hardMin: hardSec / 60 };
  if (sport === 'swim') workout.distanceM = distanceM;
  if (template.purpose === 'test') workout.testSport = sport;
  return workout;
}

// Returns null when the template is above maxZone or its main set does not fit.
function buildFromTemplate(template, prescription) {
  const { maxZone, injuredSports } = prescription;
  if (maxZone && template.isHard) return null;

  const hasBlock = prescription.hasStrengthBlock && !template.main;
  const blockSteps = hasBlock ? buildStrengthBlock(prescription) : null;
  const blockSec = blockSteps ? calculateTotals(blockSteps).durationSec : 0;
  const extraHardMin = maxZone || template.purpose === 'test' ? 0 : prescription.extraHardMin;
  const steps = STEP_BUILDERS[template.sport](template, {
    durationSec: prescription.durationMin * 60 - blockSec,
    level: prescription.level,
    swimPaceSec: prescription.swimPaceSec,
    raceSwimM: prescription.raceSwimM,
    extraHardMin,
    injuredSports,
  });
  if (!steps) return null;

  const workout = createWorkout(template, blockSteps ? steps.concat(blockSteps) : steps);
  if (extraHardMin && steps.some((step) => step.label === EXTRA_TEMPO.label)) {
    workout.zone = Math.max(workout.zone, EXTRA_TEMPO.zone);
    annotateWorkout(workout, '+ tempo', 'This time, some of the easy minutes are at tempo.');
  }
  if (blockSteps) annotateWorkout(workout, '+ strength', 'Finish with a short bodyweight block.');
  if (injuredSports && hasInjuredExercise(template, injuredSports)) {
    annotateWorkout(workout, '(adapted)', 'Exercises that load your niggle are swapped out.');
  }
  return workout;
}

/**
 * Returns `{ sport, title, description, zone, steps, load, hardMin, distanceM?, testSport? }`.
 * A template that maxZone or durationMin rules out gives way to its easy template, title included.
 */
export function buildWorkout(prescription) {
  const template = getTemplate(prescription.templateId);
  return (
    buildFromTemplate(template, prescription) ??
    buildWorkout({ ...prescription, templateId: template.easyTemplateId })
  );
}

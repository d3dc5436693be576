// Builds a session's content from its prescription. The result depends on nothing else.
import { buildBrickSteps } from './builders/brickSteps.js';
import { calculateSecondPartMin } from './builders/durations.js';
import { buildExerciseSteps, buildStrengthBlockSteps } from './builders/exerciseSteps.js';
import { loadsInjuredSport } from './builders/injuredExercises.js';
import { buildSwimSteps } from './builders/swimSteps.js';
import { buildTimedSteps } from './builders/timedSteps.js';
import { getTemplate } from './catalog.js';
import { calculateTotals, MAX_EASY_ZONE } from './load.js';
import { EXTRA_TEMPO } from './templates/enduranceDefaults.js';

const STEP_BUILDERS = {
  swim: buildSwimSteps,
  bike: buildTimedSteps,
  run: buildTimedSteps,
  brick: buildBrickSteps,
  strength: buildExerciseSteps,
  dryland: buildExerciseSteps,
};

const BRICK_LEG_NAMES = { bike: 'ride', run: 'run' };

const STRENGTH_BLOCK_STARTS_MIN = [10, 35];

function getStrengthBlockMin(template, { hasStrengthBlock, durationMin }) {
  const hasBlock = hasStrengthBlock && STEP_BUILDERS[template.sport] !== buildExerciseSteps;
  return hasBlock ? calculateSecondPartMin(durationMin, STRENGTH_BLOCK_STARTS_MIN) : 0;
}

function annotateWorkout(workout, titleSuffix, note) {
  workout.title += ` ${titleSuffix}`;
  workout.description += ` ${note}`;
}

function createWorkout(template, steps) {
  const { sport, title, description } = template;
  const { load, hardSec, distanceM } = calculateTotals(steps);
  const zone = hardSec > 0 ? template.zone : Math.min(template.zone, MAX_EASY_ZONE);
  const workout = { sport, title, description, zone, steps, load, hardMin: hardSec / 60 };
  if (sport === 'swim') workout.distanceM = distanceM;
  if (template.purpose === 'test') workout.testSport = sport;
  return workout;
}

// Returns null when the template is above maxZone or its main set does not fit.
function buildFromTemplate(template, prescription) {
  const { easyLegs, injuredSports } = prescription;
  const isEasyOnly = prescription.maxZone || easyLegs?.length === 2;
  if (isEasyOnly && (template.isHard || template.isStrenuous)) return null;

  const blockMin = getStrengthBlockMin(template, prescription);
  const extraHardMin = isEasyOnly || template.purpose === 'test' ? 0 : prescription.extraHardMin;
  const steps = STEP_BUILDERS[template.sport](template, {
    durationSec: (prescription.durationMin - blockMin) * 60,
    level: prescription.level,
    swimPaceSec: prescription.swimPaceSec,
    raceSwimM: prescription.raceSwimM,
    brickRunMin: prescription.brickRunMin,
    easyLegs,
    extraHardMin,
    injuredSports,
  });
  if (!steps) return null;
  if (blockMin > 0) steps.push(...buildStrengthBlockSteps(blockMin, prescription));

  const workout = createWorkout(template, steps);
  if (extraHardMin && steps.some((step) => step.label === EXTRA_TEMPO.label)) {
    workout.zone = Math.max(workout.zone, EXTRA_TEMPO.zone);
    annotateWorkout(workout, '+ tempo', 'This time, some of the easy minutes are at tempo.');
  }
  if (easyLegs?.length === 1 && template.isHard) {
    const legName = BRICK_LEG_NAMES[easyLegs[0]];
    annotateWorkout(workout, `(easy ${legName})`, `This time, keep the whole ${legName} easy.`);
  }
  if (blockMin > 0) annotateWorkout(workout, '+ strength', 'Finish with a short bodyweight block.');
  if (injuredSports && template.main?.some((entry) => loadsInjuredSport(entry, injuredSports))) {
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

// Builds the steps of a swim, which are prescribed by distance.
import { roundDown } from './durations.js';
import { appendMainSteps } from './mainSteps.js';
import { createSet } from './sets.js';
import { appendFiller, appendStep, createStepList, startStepList } from './stepList.js';
import { getPacedTemplate } from './swimPacing.js';
import { convertStepsToYards } from './yardSteps.js';

const DISTANCE_INCREMENT_M = 50;

/** Returns the seconds of durationSec between the warm-up and the cool-down of a paced template. */
export function getSwimMainSec({ warmUp, coolDown }, durationSec) {
  return durationSec - warmUp.durationSec - coolDown.durationSec;
}

/** Returns the paced template, with a continuousSwimM that does not fit reduced to one that does. */
function fitPacedTemplate(template, options) {
  const pacedTemplate = getPacedTemplate(template, options.prescription);
  if (!template.isContinuous) return pacedTemplate;
  const [{ distanceM, durationSec }] = pacedTemplate.sets[0].steps;
  const availableSec = getSwimMainSec(pacedTemplate, options.durationSec);
  // The step's seconds are rounded, so one of availableSec is kept in reserve.
  const fittingM = roundDown(
    Math.floor((distanceM * (availableSec - 1)) / durationSec),
    DISTANCE_INCREMENT_M,
  );
  if (durationSec <= availableSec || fittingM <= 0) return pacedTemplate;
  return getPacedTemplate(template, options.prescription, fittingM);
}

/** Appends leftoverSet and coolDown, which fill leftoverSec between them, and returns stepList. */
function appendClosingSteps(stepList, { leftoverSet, coolDown }, leftoverSec) {
  // Zone 1 has no slowest pace, so the cool-down takes the time that is too short for 50 m.
  const remainderSec = leftoverSec - appendFiller(stepList, leftoverSet, leftoverSec);
  appendStep(stepList, { ...coolDown, durationSec: coolDown.durationSec + remainderSec });
  return stepList;
}

/** The repetitions are those of metreSteps, and easy swimming takes the time that yards save. */
function buildYardSteps(metreSteps, pacedTemplate, options) {
  const convertSteps = (steps) => convertStepsToYards(steps, pacedTemplate, options.prescription);
  const { label, steps: leftoverSteps, groupSize } = pacedTemplate.leftoverSet;
  const leftoverSet = createSet(label, convertSteps(leftoverSteps), groupSize);
  const [coolDown] = convertSteps([pacedTemplate.coolDown]);
  const stepList = createStepList(convertSteps(metreSteps));
  const leftoverSec = options.durationSec - stepList.durationSec - coolDown.durationSec;
  return appendClosingSteps(stepList, { leftoverSet, coolDown }, leftoverSec);
}

/** Returns a step list of durationSec, or null when the template's main set does not fit. */
export function buildSwimSteps(template, options) {
  const { durationSec } = options;
  const pacedTemplate = fitPacedTemplate(template, options);
  const { warmUp, sets } = pacedTemplate;
  const availableSec = getSwimMainSec(pacedTemplate, durationSec);
  if (availableSec < 0) {
    if (sets.length > 0) return null;
    return createStepList([{ label: 'Easy swimming', durationSec, targetZone: 1 }]);
  }

  const stepList = startStepList(warmUp);
  const leftoverSec = appendMainSteps(stepList, pacedTemplate, availableSec, options);
  if (leftoverSec === null) return null;
  if (options.poolUnit === 'yd') return buildYardSteps(stepList.steps, pacedTemplate, options);
  return appendClosingSteps(stepList, pacedTemplate, leftoverSec);
}

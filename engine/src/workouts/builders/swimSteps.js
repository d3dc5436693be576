// Builds the steps of a swim, which are prescribed by distance.
import { roundDown } from './durations.js';
import { appendMainSteps } from './mainSteps.js';
import { createSet } from './sets.js';
import { createOneStepWorkout, startWorkout } from './startWorkout.js';
import { appendCoolDown, appendSet } from './stepList.js';
import {
  calculateMainStepSec,
  DISTANCE_INCREMENT_M,
  getFixedDistanceM,
  getPacedTemplate,
  replaceMainDistance,
} from './swimPacing.js';
import { convertStepsToYards } from './yardSteps.js';

/** Returns the distanceM of a non-stop swim, reduced to one that fits in mainSec if any does. */
function fitContinuousDistance(pacedTemplate, distanceM, mainSec) {
  const swimSec = calculateMainStepSec(pacedTemplate, distanceM);
  if (swimSec <= mainSec) return distanceM;
  // The step's seconds are rounded, so one of mainSec is kept in reserve.
  const fittingM = Math.floor((distanceM * (mainSec - 1)) / swimSec);
  return fittingM < DISTANCE_INCREMENT_M ? distanceM : roundDown(fittingM, DISTANCE_INCREMENT_M);
}

/** Appends leftoverSet and coolDown, which fill leftoverSec between them, and returns workout. */
function appendClosingSteps(workout, leftoverSet, coolDown, leftoverSec) {
  // Zone 1 has no slowest pace, so the cool-down takes the time that is too short for 50 m.
  const remainderSec = leftoverSec - appendSet(workout, leftoverSet, leftoverSec);
  appendCoolDown(workout, coolDown, coolDown.durationSec + remainderSec);
  return workout;
}

/** The repetitions are those of metreWorkout, and easy swimming takes the time that yards save. */
function buildYardWorkout(template, prescription, durationSec, metreWorkout) {
  const convertSet = ({ label, steps, groupSize }) =>
    createSet(label, convertStepsToYards(steps, template, prescription), groupSize);
  const pacedTemplate = getPacedTemplate(template, prescription);
  const firstSet = convertSet({ steps: metreWorkout.steps });
  const leftoverSet = convertSet(pacedTemplate.fillers.leftoverSet);
  const coolDown = convertSet(pacedTemplate.coolDown);
  const leftoverSec = durationSec - firstSet.durationSec - coolDown.durationSec;
  const workout = startWorkout(template, firstSet);
  workout.poolUnit = 'yd';
  return appendClosingSteps(workout, leftoverSet, coolDown, leftoverSec);
}

/** Returns a workout of durationSec, or null when the template's main set does not fit. */
export function buildSwimWorkout(template, prescription, durationSec, { poolUnit = 'm' }) {
  let pacedTemplate = getPacedTemplate(template, prescription);
  const { warmUp, coolDown } = pacedTemplate;
  const mainSec = durationSec - warmUp.durationSec - coolDown.durationSec;
  if (mainSec < 0) {
    const step = { label: 'Easy swimming', durationSec, targetZone: 1 };
    return template.mainBlock ? null : { ...createOneStepWorkout(template, step), poolUnit };
  }

  let fixedM = getFixedDistanceM(template, prescription);
  if (fixedM) {
    if (template.isContinuous) fixedM = fitContinuousDistance(pacedTemplate, fixedM, mainSec);
    pacedTemplate = replaceMainDistance(pacedTemplate, fixedM);
  }

  const workout = startWorkout(template, warmUp);
  const leftoverSec = appendMainSteps(workout, pacedTemplate, prescription, durationSec, mainSec);
  if (leftoverSec === null) return null;
  if (poolUnit === 'yd') return buildYardWorkout(template, prescription, durationSec, workout);
  return appendClosingSteps(workout, pacedTemplate.fillers.leftoverSet, coolDown, leftoverSec);
}

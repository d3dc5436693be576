// A step list is a workout, or a part of one: `{ steps, load, hardSec, distanceM, longestStepM }`.
// Appending changes it in place. A part or a set brings its own totals, so its steps are not summed
// again for each workout.
import { LOADS_PER_SEC } from '../load.js';
import { createEffortStep } from './sets.js';

function addDistance(stepList, distanceM, longestStepM) {
  stepList.distanceM += distanceM;
  if (longestStepM > stepList.longestStepM) stepList.longestStepM = longestStepM;
}

/** Appends each step of addedList, which stays unchanged. */
export function appendStepList(stepList, addedList) {
  const { hardSec, distanceM } = addedList;
  stepList.steps.push(...addedList.steps);
  stepList.load += addedList.load;
  if (hardSec) stepList.hardSec += hardSec;
  if (distanceM) addDistance(stepList, distanceM, addedList.longestStepM);
}

/**
 * Appends the units of set that fit in maxSec, and returns their duration. Repetitions of a single
 * step join into one continuous step.
 */
export function appendSet(stepList, set, maxSec) {
  const unitSec = set.durationSec;
  if (maxSec < unitSec) return 0;
  const durationSec = maxSec - (maxSec % unitSec);
  const unitCount = durationSec / unitSec;
  const { effort, hardSec } = set;
  const distanceM = unitCount * set.distanceM;
  if (effort) {
    stepList.steps.push(createEffortStep(effort, durationSec, distanceM));
  } else if (unitCount > 1 || set.hasRest) {
    const repeatCount = unitCount * set.groupSize;
    stepList.steps.push({ label: set.label, repeatCount, steps: set.steps });
  } else {
    stepList.steps.push(...set.steps);
  }
  stepList.load += unitCount * set.load;
  if (hardSec) stepList.hardSec += unitCount * hardSec;
  if (distanceM) addDistance(stepList, distanceM, effort ? distanceM : set.longestStepM);
  return durationSec;
}

/** Appends the one step of the set coolDown, which keeps its distance and lasts durationSec. */
export function appendCoolDown(workout, coolDown, durationSec) {
  const { effort, distanceM } = coolDown;
  workout.steps.push(
    durationSec === coolDown.durationSec
      ? coolDown.steps[0]
      : createEffortStep(effort, durationSec, distanceM),
  );
  workout.load += durationSec * LOADS_PER_SEC[effort.targetZone];
  if (distanceM) addDistance(workout, distanceM, distanceM);
}

// A step list is a workout while it is built: `{ steps, ...totals }`. Appending changes it in place.
// A set brings its own totals, so its steps are not summed again for each workout.
import { addTotals, calculateStepTotals, calculateTotals } from '../load.js';

export function createStepList(steps) {
  return { steps, ...calculateTotals(steps) };
}

/** Returns a step list that starts with warmUp, which other workouts share. */
export function startStepList(warmUp) {
  const { steps, durationSec, hardSec, distanceM, load } = warmUp;
  return { steps: steps.slice(), durationSec, hardSec, distanceM, load };
}

export function appendStep(stepList, step) {
  stepList.steps.push(step);
  addTotals(stepList, calculateStepTotals(step), 1);
}

/** Appends each step of addedList, which stays unchanged. */
export function appendStepList(stepList, addedList) {
  stepList.steps.push(...addedList.steps);
  addTotals(stepList, addedList, 1);
}

function multiplyStep(step, factor) {
  const product = { ...step };
  product.durationSec *= factor;
  if (step.distanceM) product.distanceM *= factor;
  return product;
}

/** Appends unitCount units of set. Repetitions of a single step join into one continuous step. */
export function appendSet(stepList, set, unitCount) {
  if (unitCount === 0) return;
  const { steps } = set;
  const repeatCount = unitCount * set.groupSize;
  if (steps.length === 1) stepList.steps.push(multiplyStep(steps[0], repeatCount));
  else if (repeatCount === 1 && !steps[steps.length - 1].isRest) stepList.steps.push(...steps);
  else stepList.steps.push({ label: set.label, repeatCount, steps });
  addTotals(stepList, set, unitCount);
}

/** Appends the units of set that fit in maxSec, and returns their duration. */
export function appendFiller(stepList, set, maxSec) {
  if (maxSec < set.durationSec) return 0;
  const unitCount = Math.floor(maxSec / set.durationSec);
  appendSet(stepList, set, unitCount);
  return unitCount * set.durationSec;
}

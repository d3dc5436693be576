// A step list is a workout, or a part of one: `{ steps, ...totals }`. Appending changes it in place.
// A part or a set brings its own totals, so its steps are not summed again for each workout.
import { addStepTotals, calculateTotals } from '../load.js';

export function createStepList(steps) {
  return { steps, ...calculateTotals(steps) };
}

/** Returns a step list that starts with warmUp, which other workouts share. */
export function startStepList({ steps, hardSec, distanceM, load }) {
  return { steps: [...steps], hardSec, distanceM, load };
}

function addTotals(stepList, { hardSec, distanceM, load }, count) {
  stepList.load += count * load;
  if (hardSec) stepList.hardSec += count * hardSec;
  if (distanceM) stepList.distanceM += count * distanceM;
}

export function appendStep(stepList, step) {
  stepList.steps.push(step);
  addStepTotals(stepList, step, 1);
}

/** Appends each step of addedList, which stays unchanged. */
export function appendStepList(stepList, addedList) {
  stepList.steps.push(...addedList.steps);
  addTotals(stepList, addedList, 1);
}

/** Appends unitCount units of set. Repetitions of a single step join into one continuous step. */
export function appendSet(stepList, set, unitCount) {
  if (unitCount === 0) return;
  const { steps } = set;
  const repeatCount = unitCount * set.groupSize;
  if (steps.length === 1) {
    const step = { ...steps[0] };
    step.durationSec = unitCount * set.durationSec;
    if (set.distanceM) step.distanceM = unitCount * set.distanceM;
    stepList.steps.push(step);
  } else if (repeatCount === 1 && !steps.at(-1).isRest) {
    stepList.steps.push(...steps);
  } else {
    stepList.steps.push({ label: set.label, repeatCount, steps });
  }
  addTotals(stepList, set, unitCount);
}

/** Appends sets at a size of listBlockSizes. */
export function appendSets(stepList, sets, { unitCounts }) {
  sets.forEach((set, setIndex) => appendSet(stepList, set, unitCounts[setIndex]));
}

/** Appends the units of set that fit in maxSec, and returns their duration. */
export function appendFiller(stepList, set, maxSec) {
  const { durationSec } = set;
  if (maxSec < durationSec) return 0;
  const fillerSec = maxSec - (maxSec % durationSec);
  appendSet(stepList, set, fillerSec / durationSec);
  return fillerSec;
}

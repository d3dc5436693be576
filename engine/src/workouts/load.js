// Totals over steps. A step is `{ durationSec, targetZone }` or a repeat, `{ repeatCount, steps }`.
import mapValues from 'lodash/mapValues.js';

/** By zone. */
export const INTENSITY_FACTORS = { 1: 0.55, 2: 0.7, 3: 0.85, 4: 1, 5: 1.1 };

export const MAX_EASY_ZONE = 2;

/** Returns hours × intensityFactor² × 100, so that an hour at threshold is 100. */
export function calculateIntensityLoad(durationSec, intensityFactor) {
  return (durationSec / 3600) * intensityFactor * intensityFactor * 100;
}

const LOADS_PER_SEC = mapValues(INTENSITY_FACTORS, (factor) => calculateIntensityLoad(1, factor));

/** Adds count times addedTotals to totals, in place. */
export function addTotals(totals, addedTotals, count) {
  totals.durationSec += count * addedTotals.durationSec;
  totals.hardSec += count * addedTotals.hardSec;
  totals.distanceM += count * addedTotals.distanceM;
  totals.load += count * addedTotals.load;
}

/** Returns the totals of a step that is not a repeat. */
export function calculateStepTotals({ durationSec, targetZone, distanceM = 0 }) {
  const hardSec = targetZone > MAX_EASY_ZONE ? durationSec : 0;
  return { durationSec, hardSec, distanceM, load: durationSec * LOADS_PER_SEC[targetZone] };
}

function addSteps(totals, steps, repeatCount) {
  // An indexed loop is faster than for...of on a runtime with no JIT.
  for (let stepIndex = 0; stepIndex < steps.length; stepIndex += 1) {
    const step = steps[stepIndex];
    if (step.steps) addSteps(totals, step.steps, repeatCount * step.repeatCount);
    else addTotals(totals, calculateStepTotals(step), repeatCount);
  }
}

/** Returns `{ durationSec, hardSec, distanceM, load }` of repeatCount times steps, unrounded. */
export function calculateTotals(steps, repeatCount = 1) {
  const totals = { durationSec: 0, hardSec: 0, distanceM: 0, load: 0 };
  addSteps(totals, steps, repeatCount);
  return totals;
}

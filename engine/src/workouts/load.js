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

/** Adds the load, hardSec and distanceM of repeatCount times a plain step to totals, in place. */
export function addStepTotals(totals, { durationSec, targetZone, distanceM }, repeatCount) {
  totals.load += repeatCount * (durationSec * LOADS_PER_SEC[targetZone]);
  if (targetZone > MAX_EASY_ZONE) totals.hardSec += repeatCount * durationSec;
  if (distanceM) totals.distanceM += repeatCount * distanceM;
}

function addSteps(totals, steps, repeatCount) {
  // An indexed loop is faster than for...of on a runtime with no JIT.
  for (let stepIndex = 0; stepIndex < steps.length; stepIndex += 1) {
    const step = steps[stepIndex];
    if (step.steps) {
      addSteps(totals, step.steps, repeatCount * step.repeatCount);
    } else {
      totals.durationSec += repeatCount * step.durationSec;
      addStepTotals(totals, step, repeatCount);
    }
  }
}

/** Returns `{ durationSec, hardSec, distanceM, load }` of repeatCount times steps, unrounded. */
export function calculateTotals(steps, repeatCount = 1) {
  const totals = { durationSec: 0, hardSec: 0, distanceM: 0, load: 0 };
  addSteps(totals, steps, repeatCount);
  return totals;
}

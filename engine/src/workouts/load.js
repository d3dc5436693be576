// Totals over steps. A step is `{ durationSec, targetZone }` or a repeat, `{ repeatCount, steps }`.
import mapValues from 'lodash/mapValues.js';

/** By zone. */
export const INTENSITY_FACTORS = { 1: 0.55, 2: 0.7, 3: 0.85, 4: 1, 5: 1.1 };

export const MAX_EASY_ZONE = 2;

/** Returns hours × intensityFactor² × 100, so that an hour at threshold is 100. */
export function calculateIntensityLoad(durationSec, intensityFactor) {
  return (durationSec / 3600) * intensityFactor * intensityFactor * 100;
}

/** By zone. */
export const LOADS_PER_SEC = mapValues(INTENSITY_FACTORS, (factor) =>
  calculateIntensityLoad(1, factor),
);

function addSteps(totals, steps, repeatCount) {
  // An indexed loop is faster than for...of on a runtime with no JIT.
  for (let stepIndex = 0; stepIndex < steps.length; stepIndex += 1) {
    const step = steps[stepIndex];
    if (step.steps) {
      addSteps(totals, step.steps, repeatCount * step.repeatCount);
      continue;
    }
    const { durationSec, targetZone, distanceM } = step;
    totals.durationSec += repeatCount * durationSec;
    totals.load += repeatCount * (durationSec * LOADS_PER_SEC[targetZone]);
    if (targetZone > MAX_EASY_ZONE) totals.hardSec += repeatCount * durationSec;
    if (distanceM) {
      totals.distanceM += repeatCount * distanceM;
      totals.longestStepM = Math.max(totals.longestStepM, distanceM);
    }
  }
}

/**
 * Returns `{ durationSec, hardSec, distanceM, load }` of repeatCount times steps, unrounded, and
 * `longestStepM`, the greatest distanceM of one step.
 */
export function calculateTotals(steps, repeatCount = 1) {
  const totals = { durationSec: 0, hardSec: 0, distanceM: 0, longestStepM: 0, load: 0 };
  addSteps(totals, steps, repeatCount);
  return totals;
}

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

function addSteps(totals, steps, repeatCount) {
  // An indexed loop is faster than for...of on a runtime with no JIT.
  for (let stepIndex = 0; stepIndex < steps.length; stepIndex += 1) {
    const step = steps[stepIndex];
    if (step.steps) {
      addSteps(totals, step.steps, repeatCount * step.repeatCount);
      continue;
    }
    const { targetZone, distanceM } = step;
    const durationSec = repeatCount * step.durationSec;
    totals.durationSec += durationSec;
    totals.load += durationSec * LOADS_PER_SEC[targetZone];
    if (targetZone > MAX_EASY_ZONE) totals.hardSec += durationSec;
    if (distanceM) totals.distanceM += repeatCount * distanceM;
  }
  return totals;
}

/** Returns `{ durationSec, hardSec, distanceM, load }`, unrounded. */
export function calculateTotals(steps) {
  return addSteps({ durationSec: 0, hardSec: 0, distanceM: 0, load: 0 }, steps, 1);
}

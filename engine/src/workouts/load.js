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

/** Returns `{ durationSec, hardSec, distanceM, load }`, unrounded. */
export function calculateTotals(workoutSteps) {
  let durationSec = 0;
  let hardSec = 0;
  let distanceM = 0;
  let load = 0;
  function addSteps(steps, repeatCount) {
    // An indexed loop is faster than for...of on a runtime with no JIT.
    for (let stepIndex = 0; stepIndex < steps.length; stepIndex += 1) {
      const step = steps[stepIndex];
      if (step.steps) {
        addSteps(step.steps, repeatCount * step.repeatCount);
        continue;
      }
      const { targetZone } = step;
      const stepSec = repeatCount * step.durationSec;
      durationSec += stepSec;
      load += stepSec * LOADS_PER_SEC[targetZone];
      if (targetZone > MAX_EASY_ZONE) hardSec += stepSec;
      if (step.distanceM) distanceM += repeatCount * step.distanceM;
    }
  }
  addSteps(workoutSteps, 1);
  return { durationSec, hardSec, distanceM, load };
}

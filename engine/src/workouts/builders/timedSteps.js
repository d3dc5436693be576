// Builds the steps of a ride or a run, which are prescribed by time.
import { roundDown } from './durations.js';
import { appendMainSteps, MIN_FILLER_SEC } from './mainSteps.js';

const COOL_DOWN_SEC = 300;
const MAX_COOL_DOWN_SHARE = 0.25;

// With less time than this after the warm-up, as in a shortened brick leg, there is one easy step.
const MIN_AFTER_WARM_UP_SEC = 300;

/** Returns steps that last durationSec, or null when the template's main set does not fit. */
export function buildTimedSteps(template, options) {
  const { warmUp, sets, filler, coolDown } = template;
  const { durationSec } = options;
  const afterWarmUpSec = durationSec - warmUp.durationSec;
  if (afterWarmUpSec < MIN_AFTER_WARM_UP_SEC) {
    return sets.length > 0 ? null : [{ label: filler.label, durationSec, targetZone: 1 }];
  }

  const steps = warmUp.steps.slice();
  let coolDownSec = Math.min(COOL_DOWN_SEC, roundDown(durationSec * MAX_COOL_DOWN_SHARE, 60));
  const leftoverSec = appendMainSteps(steps, template, afterWarmUpSec - coolDownSec, options);
  if (leftoverSec === null) return null;

  if (leftoverSec < MIN_FILLER_SEC) coolDownSec += leftoverSec;
  else steps.push({ label: filler.label, durationSec: leftoverSec, targetZone: 2 });
  steps.push({ ...coolDown, durationSec: coolDownSec });
  return steps;
}

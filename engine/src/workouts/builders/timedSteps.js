// Builds the steps of a ride or a run, which are prescribed by time.
import { roundDown } from './durations.js';
import { appendMainSteps, MIN_FILLER_SEC } from './mainSteps.js';
import { appendStep, createStepList, startStepList } from './stepList.js';

const COOL_DOWN_SEC = 300;
const MAX_COOL_DOWN_SHARE = 0.25;

// With less time than this after the warm-up, as in a shortened brick leg, there is one easy step.
const MIN_AFTER_WARM_UP_SEC = 300;

/** Returns the seconds of durationSec between the warm-up and the cool-down of a ride or run. */
export function getTimedMainSec({ warmUp }, durationSec) {
  const coolDownSec = Math.min(COOL_DOWN_SEC, roundDown(durationSec * MAX_COOL_DOWN_SHARE, 60));
  return durationSec - warmUp.durationSec - coolDownSec;
}

/** Returns a step list of durationSec, or null when the template's main set does not fit. */
export function buildTimedSteps(template, options) {
  const { warmUp, sets, filler, coolDown } = template;
  const { durationSec } = options;
  const afterWarmUpSec = durationSec - warmUp.durationSec;
  if (afterWarmUpSec < MIN_AFTER_WARM_UP_SEC) {
    if (sets.length > 0) return null;
    return createStepList([{ label: filler.label, durationSec, targetZone: 1 }]);
  }

  const stepList = startStepList(warmUp);
  const mainSec = getTimedMainSec(template, durationSec);
  let coolDownSec = afterWarmUpSec - mainSec;
  const leftoverSec = appendMainSteps(stepList, template, mainSec, options);
  if (leftoverSec === null) return null;

  if (leftoverSec < MIN_FILLER_SEC) coolDownSec += leftoverSec;
  else appendStep(stepList, { label: filler.label, durationSec: leftoverSec, targetZone: 2 });
  appendStep(stepList, { ...coolDown, durationSec: coolDownSec });
  return stepList;
}

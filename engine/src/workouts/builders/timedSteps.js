// Builds the steps of a ride or a run, which are prescribed by time.
import { roundDown } from './durations.js';
import { appendMainSteps, MIN_FILLER_SEC } from './mainSteps.js';
import { createSet } from './sets.js';
import { createOneStepWorkout, startWorkout } from './startWorkout.js';
import { appendCoolDown, appendStepList } from './stepList.js';

const MAX_COOL_DOWN_SHARE = 0.25;

// With less time than this after the warm-up, as in a shortened brick leg, there is one easy step.
const MIN_AFTER_WARM_UP_SEC = 300;

/** Returns the duration of the cool-down of a ride or run of durationSec. */
export function getTimedCoolDownSec(coolDown, durationSec) {
  const maxSec = durationSec * MAX_COOL_DOWN_SHARE;
  return coolDown.durationSec <= maxSec ? coolDown.durationSec : roundDown(Math.floor(maxSec), 60);
}

/** Returns a workout of durationSec, or null when the template's main set does not fit. */
export function buildTimedWorkout(template, prescription, durationSec) {
  const { warmUp, coolDown } = template;
  const afterWarmUpSec = durationSec - warmUp.durationSec;
  if (afterWarmUpSec < MIN_AFTER_WARM_UP_SEC) {
    const step = { label: template.fillers.filler.label, durationSec, targetZone: 1 };
    return template.mainBlock ? null : createOneStepWorkout(template, step);
  }

  const workout = startWorkout(template, warmUp);
  let coolDownSec = getTimedCoolDownSec(coolDown, durationSec);
  const mainSec = afterWarmUpSec - coolDownSec;
  const leftoverSec = appendMainSteps(workout, template, prescription, durationSec, mainSec);
  if (leftoverSec === null) return null;

  if (leftoverSec < MIN_FILLER_SEC) {
    coolDownSec += leftoverSec;
  } else {
    const step = { label: template.fillers.filler.label, durationSec: leftoverSec, targetZone: 2 };
    appendStepList(workout, createSet(step.label, [step]));
  }
  appendCoolDown(workout, coolDown, coolDownSec);
  return workout;
}

// Builds the steps of a ride or a run, which are prescribed by time.
import { appendMainSteps } from './mainSteps.js';
import { roundDown } from './sets.js';

const COOL_DOWN_SEC = 300;
const MAX_COOL_DOWN_SHARE = 0.25;

// Less leftover time than this lengthens the cool-down instead of becoming a step.
const MIN_LEFTOVER_STEP_SEC = 300;

/** Returns steps that last durationSec, or null when the template's main set does not fit. */
export function buildTimedSteps(template, { durationSec, level, extraHardMin }) {
  const { warmUp, parts } = template;
  const afterWarmUpSec = durationSec - warmUp.durationSec;
  if (afterWarmUpSec < 0) return null;
  const shortCoolDownSec = roundDown(durationSec * MAX_COOL_DOWN_SHARE, 60);
  let coolDownSec = Math.min(COOL_DOWN_SEC, shortCoolDownSec, afterWarmUpSec);

  const steps = warmUp.steps.slice();
  const availableSec = afterWarmUpSec - coolDownSec;
  const options = { level, extraHardMin, durationSec, availableSec };
  const leftoverSec = appendMainSteps(steps, template, parts, options);
  if (leftoverSec === null) return null;

  if (leftoverSec < MIN_LEFTOVER_STEP_SEC) coolDownSec += leftoverSec;
  else steps.push({ ...parts.filler.steps[0], durationSec: leftoverSec });
  if (coolDownSec > 0) steps.push({ label: 'Cool-down', durationSec: coolDownSec, targetZone: 1 });
  return steps;
}

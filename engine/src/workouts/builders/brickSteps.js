// Builds the steps of a brick: a ride, then a run. Each step carries the sport of its leg.
import clamp from 'lodash/clamp.js';
import sumBy from 'lodash/sumBy.js';

import { getTemplate } from '../catalog.js';
import { buildTimedSteps } from './timedSteps.js';

const MIN_RUN_MIN = 10;
const RUN_INCREMENT_MIN = 5;

// After each of these session durations, the next five minutes go to the run. Neither leg ever
// shrinks as the session grows, and both are multiples of five when the session is.
const RUN_INCREMENT_STARTS_MIN = [60, 90, 120, 150];

export function getBrickRunMin(durationMin) {
  const addedMin = sumBy(RUN_INCREMENT_STARTS_MIN, (startMin) =>
    clamp(durationMin - startMin, 0, RUN_INCREMENT_MIN),
  );
  return Math.min(MIN_RUN_MIN + addedMin, Math.floor(durationMin / 2));
}

function assignSport(steps, sport) {
  return steps.map((step) =>
    step.steps ? { ...step, sport, steps: assignSport(step.steps, sport) } : { ...step, sport },
  );
}

/** Returns steps that last durationSec, or null when the main set of either leg does not fit. */
export function buildBrickSteps(template, { durationSec, level, extraHardMin }) {
  const runSec = getBrickRunMin(durationSec / 60) * 60;
  const rideOptions = { durationSec: durationSec - runSec, level, extraHardMin };
  const rideSteps = buildTimedSteps(getTemplate(template.rideTemplateId), rideOptions);
  const runSteps = buildTimedSteps(template.run, { durationSec: runSec, level });
  if (!rideSteps || !runSteps) return null;

  const steps = assignSport(rideSteps, 'bike');
  if (steps.length > 1) steps[steps.length - 1].label = 'Spin easy, then change shoes';
  return steps.concat(assignSport(runSteps, 'run'));
}

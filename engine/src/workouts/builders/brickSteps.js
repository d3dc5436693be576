// Builds the steps of a brick: a ride, then a run. Each top-level step carries its leg's sport.
import { getTemplate } from '../catalog.js';
import { calculateSecondPartMin } from './durations.js';
import { appendStepList } from './stepList.js';
import { buildTimedSteps } from './timedSteps.js';

const MIN_RUN_MIN = 10;
const RUN_INCREMENT_STARTS_MIN = [60, 90, 120, 150];

// The run needs no warm-up, so more of it can be at race pace than in a run of its own.
const RUN_HARD_SHARE_FACTOR = 1.5;

export function getBrickRunMin({ durationMin, brickRunMin }) {
  if (brickRunMin) return Math.min(brickRunMin, durationMin - 1);
  const addedMin = calculateSecondPartMin(durationMin, RUN_INCREMENT_STARTS_MIN);
  return Math.min(MIN_RUN_MIN + addedMin, Math.floor(durationMin / 2));
}

function buildLeg(template, sport, options) {
  const isEasy = template.isHard && options.easyLegs?.includes(sport);
  const { legs } = isEasy ? getTemplate(template.easyTemplateId) : template;
  const stepList = buildTimedSteps(legs[sport], options);
  if (stepList) stepList.steps = stepList.steps.map((step) => ({ sport, ...step }));
  return stepList;
}

/** Returns a step list of durationSec, or null when the main set of either leg does not fit. */
export function buildBrickSteps(template, options) {
  const { durationSec, level } = options;
  const { brickRunMin, easyLegs } = options.prescription;
  const runSec = getBrickRunMin({ durationMin: durationSec / 60, brickRunMin }) * 60;
  const ride = buildLeg(template, 'bike', {
    durationSec: durationSec - runSec,
    level,
    easyLegs,
    hardShareFactor: options.hardShareFactor,
    extraHardMin: easyLegs?.includes('bike') ? 0 : options.extraHardMin,
  });
  const run = buildLeg(template, 'run', {
    durationSec: runSec,
    level,
    easyLegs,
    hardShareFactor: RUN_HARD_SHARE_FACTOR,
  });
  if (!ride || !run) return null;

  if (ride.steps.length > 1) ride.steps.at(-1).label = 'Spin easy, then change shoes';
  appendStepList(ride, run);
  return ride;
}

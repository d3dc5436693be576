// Builds the steps of a brick: a ride, then a run. Each top-level step carries its leg's sport.
import { getTemplate } from '../catalog.js';
import { calculateSecondPartMin } from './durations.js';
import { startWorkout } from './startWorkout.js';
import { buildTimedWorkout } from './timedSteps.js';

const MIN_RUN_MIN = 10;
const RUN_INCREMENT_STARTS_MIN = [60, 90, 120, 150];

// The run needs no warm-up, so it may have the hard minutes of a run this many times as long.
const RUN_HARD_SHARE_FACTOR = 1.5;

export function getBrickRunMin({ durationMin, brickRunMin }) {
  if (brickRunMin) return Math.min(brickRunMin, durationMin - 1);
  const addedMin = calculateSecondPartMin(durationMin, RUN_INCREMENT_STARTS_MIN);
  return Math.min(MIN_RUN_MIN + addedMin, Math.floor(durationMin / 2));
}

function getLeg(template, sport, easyLegs) {
  const isEasy = template.isHard && easyLegs?.includes(sport);
  return (isEasy ? getTemplate(template.easyTemplateId) : template).legs[sport];
}

function listLegSteps({ sport, steps }) {
  return steps.map((step) => ({ sport, ...step }));
}

/** Returns a workout of durationSec, or null when the main set of either leg does not fit. */
export function buildBrickWorkout(template, prescription, durationSec) {
  const { level, brickRunMin, easyLegs } = prescription;
  const runMin = getBrickRunMin({ durationMin: durationSec / 60, brickRunMin });
  const ride = buildTimedWorkout(
    getLeg(template, 'bike', easyLegs),
    easyLegs?.includes('bike') ? { ...prescription, extraHardMin: 0 } : prescription,
    durationSec - runMin * 60,
  );
  const run = buildTimedWorkout(
    getLeg(template, 'run', easyLegs),
    { level, durationMin: runMin, fullDurationMin: RUN_HARD_SHARE_FACTOR * runMin },
    runMin * 60,
  );
  if (!ride || !run) return null;

  const steps = listLegSteps(ride);
  if (steps.length > 1) steps.at(-1).label = 'Spin easy, then change shoes';
  steps.push(...listLegSteps(run));
  const load = ride.load + run.load;
  return startWorkout(template, { steps, load, hardSec: ride.hardSec + run.hardSec });
}

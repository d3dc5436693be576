// Rewrites the steps of a swim, which templates give in metres, for a yard pool.
import { convertToMetres } from '../../units/convert.js';
import { convertNonStopSwimToYards, convertRaceSwimToYards } from '../../units/yards.js';

function getStepYards({ label, distanceM }, { purpose, isContinuous, sets }, { raceSwimM }) {
  if (label !== sets[0]?.label) return distanceM;
  if (purpose === 'raceDistance') return convertRaceSwimToYards(raceSwimM ?? distanceM);
  return isContinuous ? convertNonStopSwimToYards(distanceM) : distanceM;
}

/** Returns steps with a round number of yards in each distanceM, and durationSec at the same pace. */
export function convertStepsToYards(steps, template, options) {
  return steps.map((step) => {
    if (step.steps) return { ...step, steps: convertStepsToYards(step.steps, template, options) };
    if (!step.distanceM) return step;
    const distanceM = convertToMetres(getStepYards(step, template, options), 'yd');
    const durationSec = Math.round((step.durationSec * distanceM) / step.distanceM);
    return { ...step, distanceM, durationSec };
  });
}

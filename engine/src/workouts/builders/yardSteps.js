// Rewrites the steps of a swim, which templates give in metres, for a yard pool.
import { convertToMetres } from '../../units/convert.js';
import { convertNonStopSwimToYards, convertRaceSwimToYards } from '../../units/yards.js';

// By purpose: the prescription field that holds the length of the race's swim.
const RACE_DISTANCE_FIELDS = { raceDistance: 'raceSwimM', raceBuild: 'continuousSwimM' };

function getStepYards({ label, distanceM }, { purpose, isContinuous, sets }, prescription) {
  if (label !== sets[0]?.label) return distanceM;
  if (purpose in RACE_DISTANCE_FIELDS) {
    const raceSwimM = prescription[RACE_DISTANCE_FIELDS[purpose]] ?? distanceM;
    if (distanceM >= raceSwimM) return convertRaceSwimToYards(raceSwimM);
  }
  return isContinuous ? convertNonStopSwimToYards(distanceM) : distanceM;
}

/** Returns steps with a round number of yards in each distanceM, and durationSec at the same pace. */
export function convertStepsToYards(steps, template, prescription) {
  return steps.map((step) => {
    if (step.steps)
      return { ...step, steps: convertStepsToYards(step.steps, template, prescription) };
    if (!step.distanceM) return step;
    const distanceM = convertToMetres(getStepYards(step, template, prescription), 'yd');
    const durationSec = Math.round((step.durationSec * distanceM) / step.distanceM);
    return { ...step, distanceM, durationSec };
  });
}

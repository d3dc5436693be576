// Rewrites the steps of a swim, which templates give in metres, for a yard pool.
import { convertToMetres } from '../../units/convert.js';
import { convertNonStopSwimToYards, convertRaceSwimToYards } from '../../units/yards.js';

// The purposes whose distanceField holds the length of the race's swim.
const RACE_PURPOSES = ['raceDistance', 'raceBuild'];

function getStepYards({ label, distanceM }, template, prescription) {
  const { purpose, isContinuous, distanceField, mainBlock } = template;
  if (label !== mainBlock?.sets[0].label) return distanceM;
  if (RACE_PURPOSES.includes(purpose)) {
    const raceSwimM = prescription[distanceField] ?? distanceM;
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

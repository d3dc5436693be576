// A set is the unit by which a workout grows: `{ label, steps, groupSize, ...totals }`. The unit is
// groupSize repetitions of steps, and the totals are those of one unit. A warm-up or a cool-down is
// a set that is done once.
import { calculateTotals } from '../load.js';

/** Returns the fields of a swim, bike or run step that do not depend on its length. */
function getEffort({ label, targetZone, raceGoal, targetText, isDrill }) {
  return { label, targetZone, raceGoal, targetText, isDrill };
}

export function createEffortStep(effort, durationSec, distanceM) {
  const step = { label: effort.label, durationSec, targetZone: effort.targetZone };
  if (distanceM) step.distanceM = distanceM;
  if (effort.raceGoal) step.raceGoal = effort.raceGoal;
  if (effort.targetText) step.targetText = effort.targetText;
  if (effort.isDrill) step.isDrill = true;
  return step;
}

export function createRestStep(label, durationSec) {
  return { label, durationSec, targetZone: 1, isRest: true };
}

/** Only a set of one step has an `effort`, from which that step is built at any length. */
export function createSet(label, steps, groupSize = 1) {
  const { durationSec, hardSec, distanceM, longestStepM, load } = calculateTotals(steps, groupSize);
  return {
    label,
    steps,
    groupSize,
    effort: steps.length === 1 ? getEffort(steps[0]) : null,
    hasRest: Boolean(steps.at(-1)?.isRest),
    durationSec,
    hardSec,
    distanceM,
    longestStepM,
    load,
  };
}

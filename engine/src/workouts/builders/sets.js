// A set is the unit by which a workout grows: `{ label, steps, groupSize, durationSec, hardSec }`.
// The unit is groupSize repetitions of steps, and the totals are those of one unit.
import { calculateTotals } from '../load.js';

export function createSet(label, steps, groupSize = 1) {
  const { durationSec, hardSec } = calculateTotals([{ repeatCount: groupSize, steps }]);
  return { label, steps, groupSize, durationSec, hardSec };
}

export function createRestStep(label, durationSec) {
  return { label, durationSec, targetZone: 1, isRest: true };
}

/**
 * Adds the first unitCount units of unitOrder (indexes into sets) until one would pass maxSec or
 * maxHardSec. A higher limit therefore never removes a unit.
 * Returns the number of units of each set, and their total duration.
 */
export function fitUnits(sets, unitOrder, { unitCount, maxSec, maxHardSec }) {
  const unitCounts = sets.map(() => 0);
  let durationSec = 0;
  let hardSec = 0;
  for (let orderIndex = 0; orderIndex < unitCount; orderIndex += 1) {
    const setIndex = unitOrder[orderIndex];
    const set = sets[setIndex];
    hardSec += set.hardSec;
    if (durationSec + set.durationSec > maxSec || hardSec > maxHardSec) break;
    durationSec += set.durationSec;
    unitCounts[setIndex] += 1;
  }
  return { unitCounts, durationSec };
}

function multiplyStep(step, factor) {
  const product = { ...step };
  product.durationSec *= factor;
  if (step.distanceM) product.distanceM *= factor;
  return product;
}

/** Appends unitCount units of set. Repetitions of a single step join into one continuous step. */
export function appendSet(steps, set, unitCount) {
  const repeatCount = unitCount * set.groupSize;
  if (repeatCount === 0) return;
  if (set.steps.length === 1) steps.push(multiplyStep(set.steps[0], repeatCount));
  else if (repeatCount === 1 && !set.steps[set.steps.length - 1].isRest) steps.push(...set.steps);
  else steps.push({ label: set.label, repeatCount, steps: set.steps });
}

/** Appends the units of set that fit in maxSec, and returns their duration. */
export function appendFiller(steps, set, maxSec) {
  if (maxSec < set.durationSec) return 0;
  const unitCount = Math.floor(maxSec / set.durationSec);
  appendSet(steps, set, unitCount);
  return unitCount * set.durationSec;
}
